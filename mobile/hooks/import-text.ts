import { useTranslation } from 'react-i18next';
import { clockTime, day } from '@tanawub/shared/fields';
import type { Cells, ImportBatch, Period, PreviewRow } from '@tanawub/shared/imports';
import { hoursText, type Hours } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { getMonth } from '@tanawub/shared/time';
import type { DayStyle } from '@/lib/i18n/dates';
import { isArabic, joinWithDots } from '@/lib/names';
import { useDateFormatter } from './time';

const MAX_LISTED_REFERENCES = 4;

/** Keeps hours or a member number left to right, and on one line. */
export const keepTogether = (text: string) =>
  leftToRight(text.replace(/[-–]/g, '$&\u2060').replace(/ /g, '\u00A0'));

/** Keeps the dot of "BENALI A." at its end in an Arabic layout. */
export const isolateLatin = (text: string) => (isArabic(text) ? text : leftToRight(text));

/** Returns a formatter of what an import did: "12 added, 1 changed". */
export function useBatchSummary() {
  const { t } = useTranslation();
  return (batch: ImportBatch) =>
    (['added', 'changed', 'cancelled'] as const)
      .filter((effect) => batch[effect] > 0)
      .map((effect) => t(`imports.${effect}Count`, { count: batch[effect] }))
      .join(t('common.comma')) || t('imports.noChange');
}

/** Returns formatters for a preview's values. One that could not be read is shown as it was typed. */
export function useImportFormatter() {
  const { t } = useTranslation();
  const dates = useDateFormatter();

  const formatDate = (date: string, style: DayStyle = 'short') =>
    day.safeParse(date).success ? dates.day(date, style) : date && leftToRight(date);

  function formatHours({ start, end }: Hours): string {
    if (!start && !end) return '';
    const areValid = [start, end].every((time) => clockTime.safeParse(time).success);
    return areValid ? keepTogether(hoursText({ start, end })) : leftToRight(`${start}–${end}`);
  }

  return {
    formatDate,
    formatHours,
    quoteText: (text: string) =>
      text ? t('common.quoted', { text: isolateLatin(text) }) : t('imports.emptyCell'),
    formatSlot: (slot: Omit<Cells, 'memberName'>) =>
      joinWithDots(formatDate(slot.date), formatHours(slot), slot.location),

    formatPeriod({ first, last }: Period): string {
      if (first === last) return formatDate(last, 'longDate');
      const to = formatDate(last, 'longDate');
      if (getMonth(first) === getMonth(last))
        return t('imports.dayRange', { from: String(Number(first.slice(8))), to });
      const isSameYear = first.slice(0, 4) === last.slice(0, 4);
      return t('imports.dateRange', {
        from: formatDate(first, isSameYear ? 'dayMonth' : 'date'),
        to,
      });
    },

    /** Says where `rows` are in the file: "Cells C6, C7". */
    formatReferences(rows: PreviewRow[]): string {
      const references = [...new Set(rows.map((row) => row.cell ?? String(row.line)))];
      const list =
        references.slice(0, MAX_LISTED_REFERENCES).join(t('common.comma')) +
        (references.length > MAX_LISTED_REFERENCES ? '…' : '');
      const key = /^\d/.test(list) ? 'imports.atLines' : 'imports.atCells';
      return t(key, { count: references.length, list });
    },
  };
}
