import { useTranslation } from 'react-i18next';
import type { Registration } from '@tanawub/shared/activities';
import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useRegistrations } from '@/hooks/activities';
import { useGroup } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function Registrant({ fullName, groupId }: Registration) {
  return (
    <Row
      title={fullName}
      detail={groupTitle(useGroup(groupId))}
      leading={<Avatar name={fullName} />}
    />
  );
}

export function RegistrationsScreen({ route }: ScreenProps<'Registrations'>) {
  const { t } = useTranslation();
  const query = useRegistrations(route.params.activityId);
  const empty = <EmptyState icon="people-outline" title={t('activities.noRegistration')} />;
  return (
    <StackPage title={t('activities.registrations')}>
      <Loaded query={query}>
        {(seats) => (
          <CardList
            items={seats}
            empty={empty}
            onRefresh={query.refetch}
            draw={(seat) => <Registrant {...seat} />}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
