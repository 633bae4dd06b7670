import { groupBy } from '@tanawub/shared/collections';
import { memberStatuses, type Group, type MemberStatus } from '@tanawub/shared/members';
import { plainWords } from '@tanawub/shared/spelling';

const STATUS_WORDS: Record<MemberStatus, string[]> = {
  resident: plainWords('resident residents résidente intern interne مقيم مقيمة داخلي داخلية'),
  assistant: plainWords('assistant assistants assistante مساعد مساعدة'),
};

const GROUP_FILLER_WORDS = plainWords('group groupe service de مجموعة المجموعة قسم مصلحة');

/** Reads labels such as "Médecin résidente" or "Assistant doctor". */
export function parseStatus(label: string): MemberStatus | undefined {
  const words = plainWords(label);
  const statuses = memberStatuses.filter((status) =>
    STATUS_WORDS[status].some((word) => words.includes(word)),
  );
  return statuses.length === 1 ? statuses[0] : undefined;
}

/** Equal for "Cardiologie A" and "groupe A, CARDIOLOGIE". */
export function getGroupLabelKey(parts: string[]): string {
  const words = plainWords(parts.join(' ')).filter((word) => !GROUP_FILLER_WORDS.includes(word));
  return [...new Set(words)].sort().join(' ');
}

/** Returns a function that gives the ids of the groups that a label key can name. */
export function createGroupFinder(groups: Group[]) {
  const entries = groups.flatMap(({ id, hospital, service, name }) => {
    const labels = [[name], [service], [service, name]].flatMap((parts) => [
      parts,
      [hospital, ...parts],
    ]);
    return [...new Set(labels.map(getGroupLabelKey))].flatMap((key) => (key ? { key, id } : []));
  });
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return (key: string) => entriesByKey.get(key)?.map(({ id }) => id) ?? [];
}
