import { ApiError } from '@tanawub/shared/api-errors';
import type { Cells } from '@tanawub/shared/imports';
import { plainWords } from '@tanawub/shared/spelling';

type Column = keyof Cells | 'firstName';

/** Drops hints such as "(jj/mm/aaaa)", and the spaces and underscores between words. */
const headerKey = (header: string) => plainWords(header.replace(/[([].*/s, '')).join('');

/** For each column: its plain titles, then those that count only when no plain one is there. */
const TITLES: Record<Column, string[]> = {
  date: [
    'date, dates, date de garde, date de la garde, shift date, التاريخ, تاريخ, تاريخ المناوبة',
    'start date, date début, date de début',
    'jour, day, اليوم',
  ],
  start: [
    'start, start time, début, heure début, heure de début, البداية, بداية, وقت البداية, ساعة البداية, وقت البدء',
    'from, starts, begin, de, من',
  ],
  end: [
    'end, end time, fin, heure fin, heure de fin, النهاية, نهاية, وقت النهاية, ساعة النهاية, وقت الانتهاء',
    'to, ends, finish, until, à, jusqu’à, إلى',
  ],
  location: [
    'location, place, lieu, lieu de garde, المكان, مكان, الموقع',
    'ward, unit, poste, unité, salle, secteur, emplacement, affectation, الوحدة',
    'service, site, department, القسم, المصلحة',
  ],
  memberName: [
    'member name, full name, nom complet, nom et prénom, nom prénom, prénom nom, prénom et nom, nom du membre, nom du médecin, nom du résident, doctor name, resident name, الاسم الكامل, اسم العضو, اسم الطبيب, الاسم واللقب, الاسم والنسب',
    'name, nom, last name, surname, nom de famille, الاسم, الاسم العائلي',
    'member, doctor, resident, assignee, membre, médecin, médecin de garde, interne, الطبيب, العضو, المقيم',
  ],
  firstName: ['first name, prénom, الاسم الشخصي, اللقب, النسب'],
};

const REQUIRED: Record<keyof Cells, string> = {
  date: 'date',
  start: 'start',
  end: 'end',
  location: 'location',
  memberName: 'member_name',
};

const meanings = new Map(
  Object.entries(TITLES).flatMap(([column, ranks]) =>
    ranks.flatMap((titles, rank) =>
      titles.split(',').map((title) => [headerKey(title), { column, rank }] as const),
    ),
  ),
);

/** How many different columns a row names. The header is the row that names the most. */
export const headerScore = (row: string[]) =>
  new Set(row.flatMap((cell) => meanings.get(headerKey(cell))?.column ?? [])).size;

function positionOf(header: string[], column: string): number | undefined {
  const found = header.flatMap((title, position) => {
    const meaning = meanings.get(headerKey(title));
    return meaning?.column === column ? { title, position, rank: meaning.rank } : [];
  });
  const bestRank = found.reduce((best, { rank }) => Math.min(best, rank), Infinity);
  const [best, rival] = found.filter(({ rank }) => rank === bestRank);
  if (best && rival)
    throw new ApiError('columns_ambiguous', { first: best.title, second: rival.title });
  return best?.position;
}

/** Returns the function that picks a row's five cells, or refuses a header that lacks one. */
export function cellPickerFor(header: string[]): (row: string[]) => Cells {
  const positions = new Map(
    Object.keys(TITLES).map((column) => [column, positionOf(header, column)]),
  );
  const missing = Object.entries(REQUIRED).filter(
    ([column]) => positions.get(column) === undefined,
  );
  if (missing.length > 0) {
    throw new ApiError('columns_missing', {
      columns: missing.map(([, title]) => title).join(', '),
    });
  }

  return (row) => {
    const cell = (column: Column) => row[positions.get(column) ?? -1] ?? '';
    return {
      date: cell('date'),
      start: cell('start'),
      end: cell('end'),
      location: cell('location'),
      memberName: `${cell('firstName')} ${cell('memberName')}`.trim(),
    };
  };
}
