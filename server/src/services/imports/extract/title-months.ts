import { latinDigits, plainText } from '@tanawub/shared/spelling';
import { findMonth, MONTH_NAMES } from '../dates';

export interface TitleMonth {
  month: number;
  year?: number;
  /** The title names a later month too, so this is the month of the first date. */
  startsRange: boolean;
  /** It was part of a whole date, which may be the day on which the roster was signed. */
  isFromDate: boolean;
}

type Mention = Omit<TitleMonth, 'startsRange'>;

const FULL_NAMES = new Set(MONTH_NAMES.flat());
const NUMERIC_FORMS = [
  /(?<![\d/.-])(?:(?<day>\d\d?)[/.-])?(?<month>0?[1-9]|1[0-2])[/.-](?<year>20\d\d)(?!\d)/g,
  /(?<!\d)(?<year>20\d\d)[/.-](?<month>0[1-9]|1[0-2])(?:[/.-](?<day>\d\d))?(?!\d)/g,
];

function findMentions(title: string): Mention[] {
  const words = plainText(title).match(/\d+|\p{L}+/gu) ?? [];
  const named = words.flatMap((word, index): Mention[] => {
    const [previous = '', next = ''] = [words[index - 1], words[index + 1]];
    const name = FULL_NAMES.has(`${word} ${next}`) ? `${word} ${next}` : word;
    const month = findMonth(name);
    const year = /^(20)?[2-9]\d$|^20\d\d$/.test(next) ? 2000 + (Number(next) % 100) : undefined;
    if (!month || !(FULL_NAMES.has(name) || year || words.length === 1)) return [];
    // In "March 22, 2027" the next number is a day.
    const precedesDay = /^\d\d?$/.test(next) && (!year || index + 2 < words.length);
    const isFromDate = precedesDay || /^(\d\d?|er)$/.test(previous);
    return [{ month, year: precedesDay ? undefined : year, isFromDate }];
  });
  const numeric = NUMERIC_FORMS.flatMap((form) => [...latinDigits(title).matchAll(form)]).map(
    ({ groups = {} }) => ({
      month: Number(groups.month),
      year: Number(groups.year),
      isFromDate: Boolean(groups.day),
    }),
  );
  return [...named, ...numeric];
}

/** Returns the year that `titles` name, if they name exactly one. */
export function findTitleYear(titles: string[]): number | undefined {
  const years = new Set(latinDigits(titles.join(' ')).match(/(?<!\d)20[1-9]\d(?!\d)/g));
  return years.size === 1 ? Number([...years][0]) : undefined;
}

/** Finds the month in the cells above a table, or in a sheet's name. */
export function findTitleMonth(titles: string[]): TitleMonth | undefined {
  const mentions = titles.flatMap(findMentions);
  const monthsAlone = mentions.filter(({ isFromDate }) => !isFromDate);
  const [first, ...others] = monthsAlone.length > 0 ? monthsAlone : mentions;
  if (!first) return undefined;
  const last = others.find(({ month }) => month !== first.month);
  // "Décembre – janvier 2028" starts in 2027.
  const rangeYear = last?.year && last.year - (last.month < first.month ? 1 : 0);
  return {
    ...first,
    year: first.year ?? rangeYear ?? findTitleYear(titles),
    startsRange: Boolean(last),
  };
}
