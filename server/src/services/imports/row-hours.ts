import type { ImportChoices, RowProblem } from '@tanawub/shared/imports';
import { endsNextDay, type Hours } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';
import { getWeekday } from './dates';
import type { InputRow } from './input-rows';
import { memoize } from './memoize';
import { countDays } from './row-dates';

const MAX_SPLIT_DAYS = 31;

export interface RowHours extends Partial<Hours> {
  /** They are the label's, so they describe one day even if the row has an end date. */
  areDaily?: boolean;
  hoursKey?: string;
  problem?: RowProblem;
}

/** 20:00–08:00 is surely a night. 8:00–5:00 may mean 17:00, and 08:00–08:00 may be an error. */
const areDoubtful = (hours: Hours) =>
  endsNextDay(hours) && hours.end !== '00:00' && !(hours.start >= '12:00' && hours.end < '12:00');

/** Returns the function that reads a row's hours. The first of `answers` that confirms them wins. */
export function createHoursReader(answers: ImportChoices[], weekendDays: number[]) {
  const [readStart, readEnd] = [memoize(readStartTime), memoize(readEndTime)];

  function confirmHours(hours: Hours): RowHours {
    if (!areDoubtful(hours)) return hours;
    const hoursKey = `${hours.start}-${hours.end}`;
    const answer = answers.find(({ ends }) => ends?.[hoursKey]);
    return {
      hoursKey,
      start: answer?.starts?.[hoursKey] ?? hours.start,
      end: answer?.ends?.[hoursKey] ?? hours.end,
      problem: answer ? undefined : 'doubtful_hours',
    };
  }

  return ({ fileRow, choice, label }: InputRow, date?: string): RowHours => {
    if (label?.isDoubtful) return { problem: 'doubtful_label' };
    const { start: startText, end: endText, endDate } = { ...fileRow, ...choice };
    if (!startText && !endText && label?.choice.action === 'import') {
      const isWeekend = date && weekendDays.includes(getWeekday(date));
      const hours = (isWeekend && label.choice.weekendHours) || label.choice.hours;
      if (!hours) return { problem: 'unknown_hours' };
      return { ...(label.origin === 'file' ? confirmHours(hours) : hours), areDaily: true };
    }

    const [start, end] = [readStart(startText), readEnd(endText)];
    if (!start || !end) return { start, end, problem: 'bad_time' };
    const areConfirmed = endDate || (choice.start && choice.end);
    return areConfirmed ? { start, end } : confirmHours({ start, end });
  };
}

/**
 * Returns the shifts of at most 24 hours that cover `date` to `endDate`. Returns none if the end is
 * not after the start, or is too late to be meant.
 */
export function splitIntoDays(date: string, endDate: string, hours: Hours, areDaily = false) {
  const dayCount = countDays(date, endDate);
  const endsOnStartDay = !endsNextDay(hours) || (areDaily && dayCount !== 1);
  const shiftCount = dayCount > MAX_SPLIT_DAYS ? 0 : dayCount + (endsOnStartDay ? 1 : 0);
  return Array.from({ length: shiftCount }, (_, index) => ({
    date: plusDays(date, index),
    start: hours.start,
    end: areDaily || index === shiftCount - 1 ? hours.end : hours.start,
  }));
}
