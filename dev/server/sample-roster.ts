import { utils, write } from '@e965/xlsx';
import type { RequestHandler } from 'express';
import { getMonth, plusDays, plusMonths } from '@tanawub/shared/time';

/** Members of the seeded "Cardiologie · Groupe A", as a service would write them. */
const SEEDED_NAMES = [
  'Yasmine Belkacem',
  'HADDAD K.',
  'Dr Trabelsi',
  'Lina Bouzid',
  'Nour Cherif',
  'Omar Tazi',
  'Tarek Ziani',
];

/** The seeded shifts end within two months. */
const SAMPLES = new Map([
  ['gardes.xlsx', { monthsAhead: 3, ward: 'Urgences' }],
  ['gardes-corrigees.xlsx', { monthsAhead: 3, ward: 'Déchocage' }],
  ['gardes-mois-suivant.xlsx', { monthsAhead: 4, ward: 'Urgences' }],
]);

const formatInFrench = (date: string, options: Intl.DateTimeFormatOptions) =>
  new Date(date).toLocaleDateString('fr', { ...options, timeZone: 'UTC' });

/** Builds a month's workbook with dates down and posts across. `ward` is where the day shift is. */
export function buildSampleRoster(month: string, names: string[], ward = 'Urgences'): Buffer {
  const days = Array.from({ length: 31 }, (_, index) => plusDays(`${month}-01`, index))
    .filter((date) => getMonth(date) === month)
    .map((date, index) => [
      formatInFrench(date, { weekday: 'long' }),
      index + 1,
      ...[0, 2, 4].map((offset) => names[(index + offset) % names.length]),
    ]);
  const sheet = utils.aoa_to_sheet([
    [`Liste de garde, ${formatInFrench(month, { month: 'long', year: 'numeric' })}`],
    [],
    ['Jour', 'Date', ward, 'Urgences', 'Réanimation'],
    ['', '', 'Jour\n8h-20h', 'Nuit\n20h-8h'],
    ...days,
    [],
    ['', '', '', '', 'Le chef de service'],
  ]);
  sheet['!merges'] = ['A1:E1', 'A3:A4', 'B3:B4', 'E3:E4'].map(utils.decode_range);
  sheet['!cols'] = [10, 6, 20, 20, 20].map((wch) => ({ wch }));
  return write(utils.book_new(sheet, 'Gardes'), { type: 'buffer', bookType: 'xlsx' });
}

export const sendSampleRoster: RequestHandler<{ name: string }> = (req, res, next) => {
  const sample = SAMPLES.get(req.params.name);
  if (!sample) return next();
  const month = plusMonths(getMonth(new Date().toISOString()), sample.monthsAhead);
  res.attachment(req.params.name).send(buildSampleRoster(month, SEEDED_NAMES, sample.ward));
};
