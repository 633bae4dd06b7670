import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { DAY, HOUR, MINUTE, plusDays, SECOND } from '@tanawub/shared/time';
import { formatDay, type DayStyle } from '@/lib/i18n/dates';
import { serverNow, wallTime } from '@/lib/stores/connection';
import { useLook } from './look';
import { useRuntime } from './runtime';

const watchers = new Set<() => void>();
let stopTicking: (() => void) | undefined;

/** One timer for the whole app, which runs while anything shows the time. */
function watchTime(watcher: () => void) {
  if (watchers.size === 0) {
    const tick = () => watchers.forEach((notify) => notify());
    const timer = setInterval(tick, SECOND / 4);
    const resume = AppState.addEventListener('change', tick);
    stopTicking = () => {
      clearInterval(timer);
      resume.remove();
    };
  }
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) stopTicking?.();
  };
}

/** The server's time, rounded down to a step. The component renders again at each step. */
export function useNow(step = MINUTE): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(
    watchTime,
    () => Math.floor(serverNow(clock.getState()) / step) * step,
  );
}

/** Today in the association's zone. */
export function useToday(): string {
  const { clock } = useRuntime();
  return useSyncExternalStore(watchTime, () => {
    const state = clock.getState();
    return wallTime(serverNow(state), state.utcOffset).day;
  });
}

/** Puts days, lengths of time and instants into the reader's language. */
export function useDateFormatter() {
  const { t } = useTranslation();
  const { locale } = useLook();
  const utcOffset = useStore(useRuntime().clock, (clock) => clock.utcOffset);

  return useMemo(() => {
    const day = (date: string, style: DayStyle) => formatDay(date, style, locale);
    const wall = (at: number | string) => wallTime(new Date(at).getTime(), utcOffset);

    function length(milliseconds: number): string {
      const count = Math.floor(milliseconds / HOUR);
      const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
      if (minutes === 0) return t('common.hours', { count });
      return t('common.hoursMinutes', {
        hours: String(count),
        minutes: String(minutes).padStart(2, '0'),
      });
    }

    function countdown(left: number): string {
      if (left < HOUR) return t('common.inMinutes', { count: Math.ceil(left / MINUTE) });
      if (left < 2 * DAY) return t('common.inHours', { count: Math.floor(left / HOUR) });
      return t('common.inDays', { count: Math.floor(left / DAY) });
    }

    /** A past instant: "Today at 09:38". */
    function moment(at: number | string, today: string): string {
      const { day: date, time } = wall(at);
      if (date === today) return t('common.todayAt', { time });
      if (date === plusDays(today, -1)) return t('common.yesterdayAt', { time });
      return t('common.dayAt', { day: day(date, 'dayMonth'), time });
    }

    const date = (at: string) => day(wall(at).day, 'date');

    return { day, date, wall, length, countdown, moment };
  }, [t, locale, utcOffset]);
}
