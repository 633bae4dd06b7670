import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '@tanawub/shared/collections';
import {
  applicantStatuses,
  hasStatusConflict,
  type ApplicantFilter,
} from '@tanawub/shared/register';
import { ApplicantCard } from '@/components/members/applicant-card';
import { StatusSheet, type StatusesByUserId } from '@/components/members/status-sheet';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Hint } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOffline } from '@/hooks/runtime';
import { useAllApplicants, useApplicants, useLinkAccounts, useReviewCounts } from '@/hooks/users';
import { showToast } from '@/lib/feedback';
import { formatError } from '@/lib/i18n';

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [status, setStatus] = useState<ApplicantFilter['status']>('pending');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [statuses, setStatuses] = useState<StatusesByUserId>({});
  const [isResolvingStatuses, setIsResolvingStatuses] = useState(false);
  const pendingCount = useReviewCounts()?.applicantCount ?? 0;
  const linkMutation = useLinkAccounts();
  const pagedQuery = useApplicants(status);
  const completeQuery = useAllApplicants();
  const isComplete = status === 'pending' && completeQuery.data !== undefined;
  const query = isComplete ? completeQuery : pagedQuery;

  const selectedIdSet = new Set(selectedIds);
  const selection = (query.data ?? []).flatMap(({ exactMatch, ...applicant }) =>
    exactMatch && selectedIdSet.has(applicant.id) ? { ...applicant, exactMatch } : [],
  );
  const conflicts = selection.filter((applicant) =>
    hasStatusConflict(applicant, applicant.exactMatch),
  );
  const submitLabel = t('users.verifyCount', { count: selection.length });

  async function selectAllMatches() {
    const { data = [], error } = await completeQuery.refetch();
    const matches = data.filter((applicant) => applicant.exactMatch);
    if (error) showToast('error', formatError(error));
    else if (matches.length === 0) showToast('error', t('users.noExactMatch'));
    else setSelectedIds(matches.map(({ id }) => id));
  }

  function linkSelection() {
    const links = selection.map(({ id, exactMatch }) => ({
      userId: id,
      memberId: exactMatch.id,
      memberStatus: statuses[id],
    }));
    setIsResolvingStatuses(false);
    linkMutation.mutate(links, { onSuccess: () => setSelectedIds([]) });
  }

  const header = (
    <View className="flex-row items-center justify-between gap-1">
      <Hint text={t('users.checkIdentity')} />
      <Button
        compact
        kind="plain"
        label={t('common.selectAll')}
        busy={completeQuery.isFetching}
        onPress={selectAllMatches}
        className="-me-3"
      />
    </View>
  );
  const footer = selection.length > 0 && (
    <Button
      icon="link-outline"
      label={submitLabel}
      disabled={isOffline}
      busy={linkMutation.isPending}
      onPress={() => (conflicts.length > 0 ? setIsResolvingStatuses(true) : linkSelection())}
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
        options={applicantStatuses.map((value) => ({
          value,
          label: t(`users.${value}Tab`),
          count: value === 'pending' ? pendingCount : undefined,
        }))}
        value={status}
        onChange={setStatus}
        className="mx-4 mb-2 mt-1"
      />
      <Loaded query={query}>
        {(applicants) => (
          <List
            items={applicants}
            header={status === 'pending' && applicants.length > 1 ? header : undefined}
            empty={emptyState}
            onRefresh={query.refetch}
            onEndReached={isComplete ? undefined : pagedQuery.more}
            draw={(applicant) => (
              <ApplicantCard
                applicant={applicant}
                isSelected={applicant.exactMatch !== null && selectedIdSet.has(applicant.id)}
                onToggle={() => setSelectedIds(toggled(selectedIds, applicant.id))}
              />
            )}
          />
        )}
      </Loaded>
      {isResolvingStatuses && (
        <StatusSheet
          applicants={conflicts}
          submitLabel={submitLabel}
          statuses={statuses}
          onChange={setStatuses}
          onSubmit={linkSelection}
          onClose={() => setIsResolvingStatuses(false)}
        />
      )}
    </StackPage>
  );
}
