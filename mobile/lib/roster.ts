import { byId, groupBy } from '@tanawub/shared/collections';
import type { Roster, RosterFilter, Shift } from '@tanawub/shared/roster';
import { overlaps } from '@tanawub/shared/shift-rules';
import type { Tagged } from './api/client';
import { getRoster } from './api/roster';
import type { Core } from './core';
import { createPersistedQuery } from './offline/persisted-query';

export const createRosterQuery = (core: Core, filter: RosterFilter = {}) =>
  createPersistedQuery<Tagged<Roster>>(core, {
    key: ['roster', filter.groupId, filter.month],
    fetch: (previous) => getRoster(core.api, filter, previous),
  });

function buildIndex(roster: Roster) {
  const members = byId(roster.members);
  const shifts = byId(roster.shifts);
  const service = roster.shifts.filter((shift) => shift.groupId === roster.groupId);
  const byAssignee = groupBy(roster.shifts, (shift) => shift.assigneeId);
  for (const own of byAssignee.values()) own.sort((a, b) => (a.startsAt < b.startsAt ? -1 : 1));

  return {
    ...roster,
    /** The group's own shifts, by start. */
    service,
    getName: (memberId: string) => members.get(memberId)?.fullName ?? '',
    getMemberShifts: (memberId: string): Shift[] => byAssignee.get(memberId) ?? [],
    find: (shiftId: string) => shifts.get(shiftId),
    alongside: (shift: Shift) =>
      service.filter(
        (other) =>
          other.groupId === shift.groupId && other.id !== shift.id && overlaps(other, shift),
      ),
  };
}

export type RosterIndex = ReturnType<typeof buildIndex>;

const indexes = new WeakMap<Roster, RosterIndex>();

/** A roster with its look-ups, built once however many screens show it. */
export function indexRoster(roster: Roster): RosterIndex {
  const index = indexes.get(roster) ?? buildIndex(roster);
  indexes.set(roster, index);
  return index;
}

/** Counts people, so a member with two of `shifts` counts once. */
export const countAssignees = (shifts: Shift[]) =>
  new Set(shifts.map((shift) => shift.assigneeId)).size;
