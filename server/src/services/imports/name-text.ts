import { nameKey, readInitials } from '../members/names';

const PLACEHOLDERS = new Set(
  (
    ',x,xx,xxx,vacant,vacante,poste vacant,libre,à pourvoir,à définir,à confirmer,non attribué,' +
    'personne,aucun,néant,férié,jour férié,fermé,repos,récup,récupération,congé,congés,congé annuel,' +
    'vacances,absent,absente,maladie,formation,total,error,tbd,tba,tbc,none,open,closed,unassigned,' +
    'idem,ditto,same,locum,off,leave,annual leave,holiday,bank holiday,sick,شاغر,شاغرة,غير محدد,لا أحد,عطلة,إجازة,راحة'
  )
    .split(',')
    .map(nameKey),
);

const NAME_SEPARATOR = /[\n/\\+&;|،؛]| (?:et|and|و|[-–]) /i;
const PROSE =
  /[:?()→]|\d ?(h|[ap]m)\b|\dh\d|(^|\s)(ou|or|puis|then|from|until|for|pour|jusqu\S+|remplac\S+|أو|ثم|بدل)\s/i;
/** A grade such as "(R2)", or a telephone number. */
const ANNOTATION = /\(\p{Lu}{1,3}[ -]?\d\)|\+?\d[\d .]{7,}/gu;

export const removeAnnotations = (name: string) => name.replace(ANNOTATION, '').trim();

/** Like `nameKey`, except that initials keep their order: A.B. is not B.A. */
export const getSpellingKey = (name: string) => readInitials(name) ?? nameKey(name);

export const isPlaceholder = (name: string) =>
  PLACEHOLDERS.has(getSpellingKey(name)) || /^n\/a$/i.test(name);

export const isProse = (cell: string) => PROSE.test(removeAnnotations(cell));

const splitAt = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((part) => part.replace(/^[\s'"[•*-]+|[\s'"\],]+$/g, ''))
    .filter(Boolean);

/**
 * Splits a cell into its names. "Benali, Amina" and a name wrapped over two lines are one name, so
 * `areDifferentPeople` decides for a comma or a line break beside a single word.
 */
export function splitNames(cell: string, areDifferentPeople = (_parts: string[]) => true) {
  if (isProse(cell) || isPlaceholder(cell)) return [cell];
  const splitIfCertain = (text: string, separator: RegExp) => {
    const parts = splitAt(text, separator);
    const isCertain = parts.length === 1 || areDifferentPeople(parts);
    return isCertain ? parts : [text.replaceAll('\n', ' ')];
  };
  return splitIfCertain(cell, /\n/)
    .flatMap((line) => splitAt(line, NAME_SEPARATOR))
    .flatMap((part) => splitIfCertain(part, /,/));
}
