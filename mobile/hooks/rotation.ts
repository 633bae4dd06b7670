import { useQueries } from '@tanstack/react-query';
import type { RosterFilter } from '@tanawub/shared/roster';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { indexRoster, createRosterQuery, type RosterIndex } from '@/lib/roster';
import { useRoster } from './roster';
import { useMember, useRuntime } from './runtime';
import { useNow } from './time';

const collectRosters = (results: { data?: RosterIndex }[]) =>
  results.flatMap(({ data }) => data ?? []);

/** Returns the groups whose rosters the member is on, starting with their registered group. */
export function useRosterGroupIds(): string[] {
  const now = useNow();
  const member = useMember();
  const { data: roster } = useRoster();
  if (!member || !roster) return [];
  const heldShifts = roster
    .getMemberShifts(member.memberId)
    .filter((shift) => !hasEnded(shift, now));
  return [...new Set([roster.groupId, ...heldShifts.map((shift) => shift.groupId)])];
}

/** Returns the loaded rosters of `useRosterGroupIds`, and keeps them stored on the phone. */
export function useRosters(): RosterIndex[] {
  const runtime = useRuntime();
  const queries = useRosterGroupIds().map((groupId, index) => ({
    ...createRosterQuery(runtime, index === 0 ? {} : { groupId }),
    select: indexRoster,
  }));
  return useQueries({ queries, combine: collectRosters });
}

/** Returns a look-up of the roster of a shift's own group, among those that the member is on. */
export function useRosterFinder() {
  const rosters = useRosters();
  return (shiftId: string) =>
    rosters.find((roster) => roster.find(shiftId)?.groupId === roster.groupId);
}

/** Queries the roster that has `shiftId`. `filter` locates a shift of an earlier month. */
export function useShiftRoster(shiftId: string, { groupId, month }: RosterFilter = {}) {
  const [, ...visitedRosters] = useRosters();
  const visitedRoster = visitedRosters.find((roster) => roster.find(shiftId));
  return useRoster({ groupId: groupId ?? visitedRoster?.groupId, month });
}
