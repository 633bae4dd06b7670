// Officers' queries and mutations on groups and member records.
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { GroupInput, MemberEditInput, MemberFilter } from '@tanawub/shared/register';
import {
  createGroup,
  createMember,
  deleteGroup,
  deleteMember,
  deleteSpelling,
  getGroupMembers,
  getMember,
  getMemberOverview,
  getSimilarMembers,
  mergeMember,
  moveMembers,
  searchMembers,
  updateGroup,
  updateMember,
} from '@/lib/api/members';
import { getCacheScope } from '@/lib/stores/session';
import { useDebouncedValue, usePagedQuery, useSearchText } from './paging';
import { useRuntime, useUser } from './runtime';
import { useApiMutation, useLiveQuery, useNewId } from './server';

/** Returns the `search` and `query` props of a SearchedList of members. */
export function useMemberSearch(filter: Pick<MemberFilter, 'groupId' | 'account'>) {
  const { t } = useTranslation();
  const { q, field } = useSearchText();
  const query = usePagedQuery(['members', 'search', filter, q], (api, offset) =>
    searchMembers(api, { ...filter, q, offset }),
  );
  return { search: { ...field, label: t('members.search') }, query };
}

/** The query is disabled while `memberId` is empty. */
export function useMemberRecord(memberId: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['members', 'record', memberId, getCacheScope(useUser())],
    queryFn: memberId ? () => getMember(api, memberId) : skipToken,
  });
}

export const useMemberOverview = (memberId: string) =>
  useLiveQuery(['members', 'overview', memberId], (api) => getMemberOverview(api, memberId));

export function useSimilarMembers(fullName: string) {
  const name = useDebouncedValue(fullName.trim());
  return useLiveQuery(['members', 'similar', name], async (api) =>
    name ? getSimilarMembers(api, name) : [],
  );
}

export function useGroupMembers(groupId: string | undefined) {
  return useLiveQuery(['members', 'group', groupId], async (api) =>
    groupId ? getGroupMembers(api, groupId) : [],
  );
}

export function useSaveGroup(existingId?: string) {
  const { t } = useTranslation();
  const newId = useNewId();
  return useApiMutation(
    (api, input: GroupInput) =>
      existingId ? updateGroup(api, existingId, input) : createGroup(api, { id: newId, ...input }),
    { invalidates: ['groups'], success: t('common.saved') },
  );
}

export function useDeleteGroup() {
  const { t } = useTranslation();
  return useApiMutation(deleteGroup, {
    invalidates: ['groups'],
    success: t('register.groupDeleted'),
  });
}

export function useSaveMember(existingId?: string) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useApiMutation(
    (api, input: MemberEditInput) =>
      existingId ? updateMember(api, existingId, input) : createMember(api, input),
    // The record can be the officer's own.
    {
      invalidates: ['members', 'roster', 'swaps', 'cards'],
      apply: account.refresh,
      success: t('common.saved'),
    },
  );
}

export function useMoveMembers() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useApiMutation(moveMembers, {
    invalidates: ['members', 'roster', 'swaps', 'documents'],
    apply: account.refresh,
    success: (_result, { memberIds }) => t('register.moved', { count: memberIds.length }),
  });
}

export function useMergeMember() {
  const { t } = useTranslation();
  return useApiMutation(mergeMember, {
    invalidates: ['members', 'roster', 'swaps', 'cards'],
    success: t('register.merged'),
  });
}

export function useDeleteMember() {
  const { t } = useTranslation();
  return useApiMutation(deleteMember, {
    invalidates: ['members', 'roster'],
    success: t('register.memberDeleted'),
  });
}

export function useDeleteSpelling(memberId: string) {
  const { t } = useTranslation();
  return useApiMutation((api, spelling: string) => deleteSpelling(api, memberId, spelling), {
    invalidates: ['members'],
    success: t('register.spellingRemoved'),
  });
}
