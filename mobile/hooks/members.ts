import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, groupBy } from '@tanawub/shared/collections';
import { getGroupKey, type Member } from '@tanawub/shared/members';
import { leftToRight } from '@tanawub/shared/spelling';
import { MINUTE } from '@tanawub/shared/time';
import { getGroups } from '@/lib/api/members';
import { createSearch, joinWithDots, formatGroupWithHospital, groupTitle } from '@/lib/names';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { useRuntime, useUser } from './runtime';

export function useGroups() {
  const runtime = useRuntime();
  const enabled = useUser() !== null;
  const query = createPersistedQuery(runtime, {
    key: ['groups'],
    fetch: () => getGroups(runtime.api),
  });
  return useQuery({ ...query, enabled, staleTime: MINUTE });
}

export const useGroup = (id: string | null | undefined) =>
  useGroups().data?.find((group) => group.id === id);

/** The ids of the groups that have the same name as another, which release 1.0 allowed. */
export function useDuplicateGroupIds(): Set<string> {
  const { data: groups } = useGroups();
  return useMemo(() => {
    const duplicates = [...groupBy(groups ?? [], getGroupKey).values()].filter(
      ({ length }) => length > 1,
    );
    return new Set(duplicates.flat().map(({ id }) => id));
  }, [groups]);
}

/** Returns a formatter that gives the title of a single group, or the count of several. */
export function useGroupsSummary() {
  const { t } = useTranslation();
  const { data: groups } = useGroups();
  return (groupIds: string[]) =>
    groupIds.length > 1
      ? t('members.groupCount', { count: groupIds.length })
      : groupTitle(groups?.find((group) => group.id === groupIds[0]));
}

/** Returns a formatter of a member's status, number and group. It omits `currentGroupId`. */
export function useMemberDetails(currentGroupId?: string) {
  const { t } = useTranslation();
  const { data: groups } = useGroups();
  return useMemo(() => {
    const groupsById = byId(groups ?? []);
    const statuses = {
      resident: t('members.residentShort'),
      assistant: t('members.assistantShort'),
    };
    const numberSign = t('members.numberSign');
    return ({ memberStatus, memberNumber, groupId }: Member) => {
      const firstLine = joinWithDots(
        statuses[memberStatus],
        memberNumber && `${numberSign}\u00A0${leftToRight(memberNumber)}`,
      );
      if (groupId === currentGroupId) return firstLine;
      return `${firstLine}\n${formatGroupWithHospital(groupsById.get(groupId))}`;
    };
  }, [t, groups, currentGroupId]);
}

/** Returns a formatter of what tells apart namesakes who have no number. */
export function useNamesakeDetail() {
  const { t } = useTranslation();
  return (memberId: string, email?: string) =>
    email
      ? leftToRight(email)
      : t('imports.recordCode', { code: memberId.slice(0, 4).toUpperCase() });
}

/** The groups and a search over them, as a searched list takes them. */
export function useGroupSearch() {
  const { data: groups, error, refetch } = useGroups();
  const [input, setInput] = useState('');
  const search = useMemo(() => groups && createSearch(groups, formatGroupWithHospital), [groups]);
  return {
    search: { value: input, onChange: setInput },
    query: { data: search?.(input), error, refetch },
  };
}
