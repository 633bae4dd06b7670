import { createTitleReader } from '../column-titles';

/** For each field: its usual titles, then those that count only when no better one is there. */
const TITLES = {
  date: [
    'date, dates, date de garde, date de la garde, shift date, التاريخ, تاريخ, تاريخ المناوبة',
    'start date, date début, date de début, تاريخ البداية',
    'jour, jours, day, اليوم',
  ],
  endDate: ['end date, date fin, date de fin, finish date, تاريخ النهاية, تاريخ الانتهاء'],
  start: [
    'start, start time, début, heure début, heure de début, البداية, بداية, وقت البداية, ساعة البداية, وقت البدء',
    'from, starts, begin, de, du, من',
  ],
  end: [
    'end, end time, fin, heure fin, heure de fin, النهاية, نهاية, وقت النهاية, ساعة النهاية, وقت الانتهاء',
    'to, ends, finish, until, à, au, jusqu’à, إلى',
  ],
  hours: [
    'hours, time, times, horaire, horaires, heure, heures, plage horaire, التوقيت, الوقت, الساعات',
  ],
  label: [
    'shift, shift type, period, période, créneau, type de garde, vacation, الفترة, نوع المناوبة, الوردية',
    'type, code, duty, garde, المناوبة, النوع',
  ],
  location: [
    'location, place, lieu, lieu de garde, المكان, مكان, الموقع',
    'ward, unit, post, poste, unité, salle, secteur, emplacement, affectation, الوحدة',
    'service, site, department, القسم, المصلحة',
  ],
  memberName: [
    'member name, full name, nom complet, nom et prénom, noms et prénoms, nom prénom, prénom nom, prénom et nom, nom du membre, nom du médecin, nom du résident, doctor name, resident name, الاسم الكامل, اسم العضو, اسم الطبيب, الاسم واللقب, الاسم والنسب',
    'name, names, nom, noms, last name, surname, nom de famille, الاسم, الاسم العائلي',
    'member, doctor, resident, residents, assignee, staff, membre, médecin, médecins, médecin de garde, interne, الطبيب, العضو, المقيم',
  ],
  firstName: ['first name, prénom, الاسم الشخصي, اللقب, النسب'],
};

export type Field = keyof typeof TITLES;

/** The rank of the name titles that can also head a post in a grid, such as "Interne". */
export const ROLE_TITLE_RANK = 2;

export const { getTitleMeaning, findTitledColumns } = createTitleReader(TITLES);

export const getTitleField = (title: string) => getTitleMeaning(title)?.field;
