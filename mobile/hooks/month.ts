import { useState } from 'react';
import { getMonth } from '@tanawub/shared/time';
import { useRoster } from './roster';
import { useToday } from './time';

/** Returns the selection props of a MonthGrid. Until a day is chosen, the selection follows today. */
export function useDaySelection(initialDay?: string) {
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(initialDay);
  const selected = chosenDay ?? today;
  return {
    selected,
    month: getMonth(selected),
    onSelect: setChosenDay,
    onMonth: (month: string) => setChosenDay(month === getMonth(today) ? undefined : `${month}-01`),
  };
}

export type DaySelection = ReturnType<typeof useDaySelection>;

/** Queries a roster that covers `month`. It makes a request only for a month before the kept one. */
export function useMonthRoster(groupId: string | undefined, month: string) {
  const { data: recentRoster } = useRoster({ groupId });
  const isEarlier = recentRoster !== undefined && month < getMonth(recentRoster.from);
  const filter = { groupId, month: isEarlier ? month : undefined };
  return { filter, query: useRoster(filter) };
}
