import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { logError } from '@/lib/log';
import { useRoster } from './roster';
import { useMember, useRuntime } from './runtime';
import { useNow } from './time';

export const useCalendarState = () => useStore(useRuntime().calendar.store);

/** The phone's calendars. They are read again when the app returns from the system's settings. */
export function usePhoneCalendars() {
  const { ports } = useRuntime();
  return useQuery({
    queryKey: ['calendars'],
    queryFn: () => ports.calendar.getCalendars(),
    gcTime: 0,
  });
}

/** Undefined until the permission has been read. */
export function useHasCalendarAccess(): boolean | undefined {
  const { ports } = useRuntime();
  return useQuery({
    queryKey: ['calendars', 'access'],
    queryFn: () => ports.calendar.hasAccess(),
    gcTime: 0,
  }).data;
}

/** The member's unended shifts, from the cached roster. */
export function useUpcomingShifts() {
  const member = useMember();
  const { data: roster } = useRoster();
  const now = useNow();
  if (!member || !roster) return [];
  return roster.getMemberShifts(member.memberId).filter((shift) => !hasEnded(shift, now));
}

/** Runs a pass on each new roster, and keeps the background task scheduled for a member. */
export function useCalendarFollowing(): void {
  const { calendar, ports } = useRuntime();
  const isMember = useMember() !== undefined;
  const { data: roster } = useRoster();

  useEffect(() => {
    if (roster) void calendar.sync();
  }, [calendar, roster]);

  useEffect(() => {
    // The system may forbid background work. The app then syncs whenever it is opened.
    ports.backgroundTask
      .setScheduled(isMember)
      .catch((error: unknown) => logError('schedule the background task', error));
  }, [ports, isMember]);
}
