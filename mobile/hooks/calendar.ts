import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRoster } from './roster';
import { useMember, useRuntime } from './runtime';

export const useCalendarState = () => useStore(useRuntime().calendar.store);

/** The phone's calendars. They are read again when the app returns from the system's settings. */
export function usePhoneCalendars() {
  const { ports } = useRuntime();
  return useQuery({
    queryKey: ['calendars'],
    queryFn: () => ports.calendar.calendars(),
    gcTime: 0,
  });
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
    ports.backgroundTask.setScheduled(isMember).catch(() => undefined);
  }, [ports, isMember]);
}
