import { createTitleReader } from '../imports/column-titles';

/** For each field: its usual titles, then those that count only when no better one is there. */
const TITLES = {
  name: [
    'member name, full name, nom complet, nom et prénom, noms et prénoms, nom prénom, prénom nom, prénom et nom, nom du membre, nom du médecin, nom du résident, الاسم الكامل, اسم العضو, اسم الطبيب, الاسم واللقب, الاسم والنسب',
    'name, names, nom, noms, last name, surname, nom de famille, الاسم, الاسم العائلي',
    'member, doctor, membre, adhérent, médecin, العضو, المنخرط, الطبيب',
  ],
  firstName: ['first name, given name, prénom, prénoms, الاسم الشخصي'],
  lastName: ['اللقب, النسب'],
  number: [
    'member number, member no, member id, membership number, card number, matricule, n° de membre, n° membre, numéro de membre, n° d’adhérent, n° adhérent, numéro d’adhérent, n° d’adhésion, n° de carte, numéro de carte, رقم العضوية, رقم الانخراط, رقم البطاقة',
    'number, numéro, id, identifiant',
    'n°, no, num, الرقم, رقم',
  ],
  status: ['status, member status, statut, الصفة', 'grade, qualité, fonction, catégorie, الرتبة'],
  hospital: ['hospital, hôpital, établissement, CHU, المستشفى, المؤسسة'],
  service: ['service, department, القسم, المصلحة', 'specialty, spécialité, التخصص'],
  group: ['group, group name, groupe, المجموعة', 'team, équipe, الفوج'],
};

export type Field = keyof typeof TITLES;

/** The rank of the name titles whose column needs no first or last name added. */
export const FULL_NAME_TITLE_RANK = 0;

/** The rank of the number titles that often head a mere count of the rows. */
export const COUNTER_TITLE_RANK = 2;

export const { findTitledColumns } = createTitleReader(TITLES);
