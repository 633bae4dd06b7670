import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '@tanawub/shared/collections';
import {
  applicantStatuses,
  type AccountLink,
  type ApplicantFilter,
} from '@tanawub/shared/register';
import { ApplicantCard } from '@/components/members/applicant-card';
import { Button, LinkButton } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Hint } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOffline } from '@/hooks/runtime';
import { useApplicants, useLinkAccounts } from '@/hooks/users';
import type { ScreenProps } from '@/lib/routes';

export function ApplicantsScreen({ navigation }: ScreenProps<'Applicants'>) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [status, setStatus] = useState<ApplicantFilter['status']>('pending');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useApplicants(status);
  const linkMutation = useLinkAccounts();

  const availableLinks = (query.data ?? []).flatMap(({ id, exactMatch }): AccountLink[] =>
    exactMatch ? [{ userId: id, memberId: exactMatch.id }] : [],
  );
  const selectedLinks = availableLinks.filter((link) => selectedIds.includes(link.userId));

  const header = (
    <View className="flex-row items-center justify-between gap-3">
      <Hint text={t('users.checkIdentity')} />
      <LinkButton
        label={t('common.selectAll')}
        onPress={() => setSelectedIds(availableLinks.map((link) => link.userId))}
      />
    </View>
  );
  const footer = selectedLinks.length > 0 && (
    <Button
      icon="link-outline"
      label={t('users.verifyCount', { count: selectedLinks.length })}
      disabled={isOffline}
      busy={linkMutation.isPending}
      onPress={() => linkMutation.mutate(selectedLinks, { onSuccess: () => setSelectedIds([]) })}
    />
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(status === 'pending' ? 'members.noApplicant' : 'users.noRefusedAccount')}
      text={status === 'pending' ? t('members.noApplicantText') : undefined}
    />
  );

  return (
    <StackPage title={t('members.applicants')} footer={footer}>
      <Segmented
        options={applicantStatuses.map((value) => ({ value, label: t(`users.${value}Tab`) }))}
        value={status}
        onChange={setStatus}
        className="mx-4 mb-2 mt-1"
      />
      <Loaded query={query}>
        {(applicants) => (
          <List
            items={applicants}
            header={availableLinks.length > 1 ? header : undefined}
            empty={emptyState}
            onRefresh={query.refetch}
            onEndReached={query.more}
            draw={(applicant) => (
              <ApplicantCard
                applicant={applicant}
                isSelected={selectedIds.includes(applicant.id)}
                onToggle={() => setSelectedIds(toggled(selectedIds, applicant.id))}
                onOpen={() =>
                  navigation.navigate('Applicant', {
                    account: applicant,
                  })
                }
              />
            )}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
