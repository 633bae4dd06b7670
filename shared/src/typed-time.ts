import { latinDigits } from './spelling';

const NAMED = new Map(Object.entries({ midi: '12', noon: '12', minuit: '24', midnight: '24' }));

const TIME = new RegExp(
  '^(\\d{1,2}?)(?:[:.,h]?(\\d\\d)(?::\\d\\d(?:\\.0+)?)?)?' +
    '(?:h|hrs?|heures?|mi?n)?(?:(a\\.?m\\.?|ص|صباحا)|(p\\.?m\\.?|م|مساء))?$',
);

/**
 * Reads a time as people and spreadsheets write it (8h, 20.00, 0800, 8:00:00 PM, ٢٠:٠٠) as `HH:mm`.
 * The end of the day is `24:00`, which only `readEndTime` accepts.
 */
function readTime(typed: string): string | undefined {
  const text = latinDigits(typed)
    .toLowerCase()
    .replace(/[\s\p{M}]/gu, '');
  // In a spreadsheet these are a quarter and a half of a day.
  if (/^0[.,](25|50)$/.test(text)) return undefined;
  const match = TIME.exec(NAMED.get(text) ?? text);
  if (!match) return undefined;

  const [, typedHour, minutes = '00', morning, afternoon] = match;
  let hour = Number(typedHour);
  if (morning && hour > 12) return undefined;
  if (morning) hour %= 12;
  if (afternoon && hour < 12) hour += 12;
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return minutes < '60' && time <= '24:00' ? time : undefined;
}

/** A start at 24:00 would belong to the next day, so it is not guessed at. */
export function readStartTime(typed: string): string | undefined {
  const time = readTime(typed);
  return time === '24:00' ? undefined : time;
}

export const readEndTime = (typed: string) => readTime(typed)?.replace('24:00', '00:00');
