// Officers' queries and mutations on a group's shifts.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '@tanawub/shared/members';
import { getExportFileName } from '@tanawub/shared/month-totals';
import type { Shift, ShiftValues } from '@tanawub/shared/roster';
import type { Candidate, PlannedShift } from '@tanawub/shared/shift-candidates';
import { findOverlappingBookings } from '@tanawub/shared/shift-rules';
import { addShift, cancelShift, editShift, exportMonth, getCandidates } from '@/lib/api/roster';
import type { RosterIndex } from '@/lib/roster';
import { usePagedQuery } from './paging';
import { useRuntime } from './runtime';
import { useApiMutation, useLiveQuery } from './server';

/** Returns the bookings of `roster` that overlap another of the same person, in any group. */
export const useDoubleBookings = (roster: RosterIndex | undefined) =>
  useMemo(
    () => findOverlappingBookings(roster ? [...roster.service, ...roster.busy] : []),
    [roster],
  );

export function useGroupCandidates(plannedShift: PlannedShift, groupId: string) {
  const filter = { ...plannedShift, groupId };
  return useLiveQuery(['members', 'candidates', filter], (api) => getCandidates(api, filter));
}

export function useCandidateSearch(plannedShift: PlannedShift, q: string) {
  return usePagedQuery(['members', 'candidate search', plannedShift, q], (api, offset) =>
    getCandidates(api, { ...plannedShift, q, offset }),
  );
}

/** Returns undefined while an argument is missing or the candidate is loading. */
export function useCandidate(plannedShift: PlannedShift | undefined, memberId: string | undefined) {
  const filter = plannedShift && memberId ? { ...plannedShift, memberId } : undefined;
  const query = useLiveQuery(['members', 'candidates', filter], async (api) =>
    filter ? getCandidates(api, filter) : [],
  );
  return query.data?.[0];
}

export const hasOverlap = (candidate: Candidate | undefined) =>
  candidate?.conflict?.kind === 'overlap';

/** Edits the shift `id` if its `version` is given, and otherwise creates it. */
export function useSaveShift({
  id,
  groupId,
  version,
}: Pick<Shift, 'id' | 'groupId'> & { version?: number }) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, input: ShiftValues & { allowOverlap: boolean }) =>
      version
        ? editShift(api, id, { ...input, version })
        : addShift(api, { ...input, id, groupId }),
    {
      invalidates: ['roster', 'members'],
      success: (_shift, { allowOverlap }) =>
        t(allowOverlap ? 'manageShifts.savedWithOverlap' : 'roster.shiftSaved'),
    },
  );
}

export function useReassignShift({ id, version }: Shift) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, candidate: Candidate) =>
      editShift(api, id, {
        assigneeId: candidate.id,
        version,
        allowOverlap: hasOverlap(candidate),
      }),
    {
      invalidates: ['roster', 'members'],
      success: (_shift, { fullName }) => t('manageShifts.givenTo', { name: fullName }),
    },
  );
}

export function useCancelShift() {
  const { t } = useTranslation();
  return useApiMutation(cancelShift, {
    invalidates: ['roster', 'swaps', 'members'],
    success: t('roster.shiftCancelled'),
  });
}

export function useShareMonth(month: string) {
  const { shareFile } = useRuntime().ports;
  return useApiMutation(async (api, group: Group) =>
    shareFile({
      name: getExportFileName(group, month),
      mimeType: 'text/csv',
      bytes: await exportMonth(api, { groupId: group.id, month }),
    }),
  );
}
