import { latinDigits, plainText } from '@tanawub/shared/spelling';
import { findMonth, MONTH_NAMES } from '../dates';

export interface TitleMonth {
  month: number;
  year?: number;
  /** The title names a later month too, so this is the month of the first date. */
  startsRange: boolean;
  /** Set if the month was part of a whole date. For "du 1er au 31 mars", it is 1. */
  day?: number;
}

type Mention = Omit<TitleMonth, 'startsRange'>;

const FULL_NAMES = new Set(MONTH_NAMES.flat());
const NUMERIC_FORMS = [
  /(?<![\d/.-])(?:(?<day>\d\d?)[/.-])?(?<month>0?[1-9]|1[0-2])[/.-](?<year>20\d\d)(?!\d)/g,
  /(?<!\d)(?<year>20\d\d)[/.-](?<month>0[1-9]|1[0-2])(?:[/.-](?<day>\d\d))?(?!\d)/g,
];
/** The day, or the range of days, before the name of a month. */
const LEADING_DAYS = /\b(\d\d?)(?:(?: \p{L}+){0,3} \d\d?)?(?: (?:er|st|nd|rd|th))?$/u;
const VERB_MAY = / may (?=\p{Ll})/gu;

function findMentions(title: string): Mention[] {
  const words = plainText(title.replace(VERB_MAY, ' ')).match(/\d+|\p{L}+/gu) ?? [];
  const named = words.flatMap((word, index): Mention[] => {
    const next = words[index + 1] ?? '';
    const name = FULL_NAMES.has(`${word} ${next}`) ? `${word} ${next}` : word;
    const month = findMonth(name);
    const year = /^(20)?[2-9]\d$|^20\d\d$/.test(next) ? 2000 + (Number(next) % 100) : undefined;
    if (!month || !(FULL_NAMES.has(name) || year || words.length === 1)) return [];
    // In "March 22, 2027" the next number is a day.
    const precedesDay = /^\d\d?$/.test(next) && (!year || index + 2 < words.length);
    const leadingDay = LEADING_DAYS.exec(words.slice(0, index).join(' '))?.[1];
    const day = Number(leadingDay ?? (precedesDay && next)) || undefined;
    return [{ month, year: precedesDay ? undefined : year, day }];
  });
  const numeric = NUMERIC_FORMS.flatMap((form) => [...latinDigits(title).matchAll(form)]).map(
    ({ groups = {} }) => ({
      month: Number(groups.month),
      year: Number(groups.year),
      day: Number(groups.day) || undefined,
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
  const monthsAlone = mentions.filter(({ day }) => !day);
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
