import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useApplicants } from '@/hooks/members';
import { dotted } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

export function ApplicantsScreen({ navigation }: ScreenProps<'Applicants'>) {
  const { t } = useTranslation();
  const query = useApplicants();
  return (
    <StackPage title={t('members.applicants')}>
      <Loaded query={query}>
        {(applicants) => (
          <CardList
            items={applicants}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                title={t('members.noApplicant')}
                text={t('members.noApplicantText')}
              />
            }
            draw={(applicant) => (
              <LinkRow
                title={applicant.fullName}
                detail={dotted(applicant.service, applicant.hospital)}
                leading={<Avatar name={applicant.fullName} />}
                onPress={() => navigation.navigate('Applicant', { applicant })}
              />
            )}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
