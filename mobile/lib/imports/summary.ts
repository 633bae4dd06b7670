import { byId, groupBy } from '@tanawub/shared/collections';
import type { ImportPreview, MissingShift, PreviewRow } from '@tanawub/shared/imports';

export function countOutcomes(rows: PreviewRow[]) {
  const groups = groupBy(rows, (row) => row.outcome);
  const countRows = (outcome: PreviewRow['outcome']) => groups.get(outcome)?.length ?? 0;
  return {
    added: countRows('added'),
    changed: countRows('changed'),
    unchanged: countRows('unchanged'),
  };
}

/** Lists the people whose unended shifts the import changes, and whether it can notify them. */
export function listAffected({ affected, members }: ImportPreview, cancelled: MissingShift[]) {
  const membersById = byId(members);
  const losingShifts = cancelled
    .filter(({ worked }) => !worked)
    .map(({ assigneeId: id, date }) => ({
      id,
      date,
      fullName: membersById.get(id)?.fullName ?? '',
    }));
  return [...byId([...losingShifts, ...affected]).values()]
    .map((person) => ({ ...person, isNotified: Boolean(membersById.get(person.id)?.isNotified) }))
    .sort((a, b) => a.fullName.localeCompare(b.fullName));
}
