import { randomUUID } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { ImportDraft, NameChoice, OpenName } from '@tanawub/shared/imports';
import { memberInput, type Member } from '@tanawub/shared/members';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import type { importSpellings } from '../../db/schema/imports';
import { members } from '../../db/schema/members';
import { createNameMatcher, getSignificantWords, nameKey } from '../members/names';
import { selectMembers } from '../members/read';
import { addDerivedColumns } from '../members/search';
import type { InputRow } from './input-rows';
import type { Memory } from './memory';
import { isPlaceholder, isProse, removeAnnotations, splitNames } from './name-text';

/** A file with more unknown names was read in the wrong layout. Comparing them all would be slow. */
const MAX_COMPARED_NAMES = 300;

type NewMember = typeof members.$inferInsert & { id: string };

/** False for a name that can mean another person in each row. */
export const isSpellingRemembered = (kind: OpenName['kind'], action: NameChoice['action']) =>
  action === 'skip' ? kind !== 'namesakes' : kind === 'person';

const groupByNameKey = (people: Member[]) => groupBy(people, (member) => nameKey(member.fullName));

function getNameKind(name: string, fitCount: number): OpenName['kind'] {
  if (fitCount > 1) return 'namesakes';
  if (fitCount === 1) return 'person';
  if (isPlaceholder(name)) return 'placeholder';
  if (isProse(name)) return 'prose';
  const areFullNames = (parts: string[]) => parts.every((part) => part.includes(' '));
  return splitNames(name, areFullNames).length > 1 ? 'several' : 'person';
}

/** Returns the stored answer, unless its member has moved or the name has a new candidate. */
function getRememberedChoice(
  { kind, candidateIds }: OpenName,
  { memberId, memberGroupId, candidateIds: earlierIds }: typeof importSpellings.$inferSelect,
  known: Map<string, Member>,
): NameChoice | undefined {
  const choice: NameChoice = memberId ? { action: 'assign', memberId } : { action: 'skip' };
  const hasMoved = memberId && known.get(memberId)?.groupId !== memberGroupId;
  const hasNewCandidate = candidateIds.some((id) => id !== memberId && !earlierIds.includes(id));
  const isValid = isSpellingRemembered(kind, choice.action) && !hasMoved && !hasNewCandidate;
  return isValid ? choice : undefined;
}

/** Sets `similarKey` on each unknown name that resembles a fuller or an earlier one. */
function linkSimilarNames(names: OpenName[]): void {
  const newNames = names
    .filter(({ kind, candidateIds }) => kind === 'person' && candidateIds.length === 0)
    .filter(({ remembered }) => !remembered)
    .slice(0, MAX_COMPARED_NAMES)
    .sort((a, b) => getSignificantWords(b.name).length - getSignificantWords(a.name).length)
    .map((openName, rank) => ({ fullName: openName.name, openName, rank }));
  const matchName = createNameMatcher(newNames);
  for (const { fullName, openName, rank } of newNames) {
    const { fits, similar } = matchName(fullName);
    openName.similarKey = [...fits, ...similar].find(
      (other) => other.rank < rank && !other.openName.similarKey,
    )?.openName.key;
  }
}

/** Works out who each name of the file is, from the register and the answers. */
export async function identifyPeople(
  executor: Executor,
  { groupId, choices }: ImportDraft,
  rows: InputRow[],
  { spellings }: Memory,
) {
  const nameChoices = new Map(Object.entries(choices.names ?? {}));
  const includedRows = rows.filter(({ isExcluded }) => !isExcluded);
  const names = [...groupBy(includedRows, (row) => row.nameKey)].map(([key, [{ fileRow }]]) => ({
    key,
    name: fileRow.memberName,
    exactKey: nameKey(fileRow.memberName),
  }));
  const answeredIds = [...nameChoices.values(), ...spellings.values()]
    .map((answer) => 'memberId' in answer && answer.memberId)
    .concat(rows.map(({ choice }) => choice.memberId ?? null))
    .flatMap((id) => id || []);
  const loaded = await selectMembers(executor)
    .where(
      or(
        eq(members.groupId, groupId),
        matchAny(members.id, new Set(answeredIds)),
        matchAny(
          members.nameKey,
          names.map(({ exactKey }) => exactKey),
        ),
      ),
    )
    .orderBy(members.memberNumber, members.id);
  const known = byId(loaded);
  const exactMatches = groupByNameKey(loaded);
  const isInGroup = (member: Member) => member.groupId === groupId;
  const matchName = createNameMatcher(loaded.filter(isInGroup));

  const assigneeIds = new Map<string, string>();
  const open = new Map<string, OpenName>();
  for (const { key, name, exactKey } of names) {
    const exact = (exactKey && exactMatches.get(exactKey)) || [];
    const [member, ...namesakes] = exact.filter(isInGroup);
    if (member && namesakes.length === 0) {
      assigneeIds.set(key, member.id);
      continue;
    }
    const { fits, similar } = member
      ? { fits: [member, ...namesakes], similar: [] }
      : matchName(open.size < MAX_COMPARED_NAMES ? removeAnnotations(name) : '');
    const inOtherGroups = member ? [] : exact;
    const candidates = [...inOtherGroups.slice(0, 3), ...(fits.length > 0 ? fits : similar)];
    const openName: OpenName = {
      key,
      name,
      kind: getNameKind(name, fits.length),
      candidateIds: candidates.map(({ id }) => id),
      isSplittable: splitNames(name).length > 1,
    };
    if (openName.kind === 'placeholder') openName.candidateIds = [];
    const spelling = spellings.get(key);
    if (spelling) openName.remembered = getRememberedChoice(openName, spelling, known);
    if (spelling?.memberId && !openName.candidateIds.includes(spelling.memberId))
      openName.candidateIds.push(spelling.memberId);
    open.set(key, openName);
  }
  linkSimilarNames([...open.values()]);

  const getChoice = (key: string) =>
    open.has(key) ? (nameChoices.get(key) ?? open.get(key)?.remembered) : undefined;
  const created = new Map<string, NewMember>();
  for (const { key, name } of open.values()) {
    const choice = getChoice(key);
    if (choice?.action === 'assign' && known.has(choice.memberId))
      assigneeIds.set(key, choice.memberId);
    const record =
      choice?.action === 'create' &&
      memberInput.safeParse({ ...choice, groupId, fullName: removeAnnotations(name) }).data;
    if (record && key) {
      const id = randomUUID();
      created.set(id, addDerivedColumns({ ...record, id }));
      assigneeIds.set(key, id);
    }
  }

  return {
    /** Every existing member whom a row or a suggestion may name. */
    known,
    open,
    created,
    identify(key: string, rowMemberId = '') {
      const choice = getChoice(key);
      const targetKey = choice?.action === 'alias' ? choice.nameKey : key;
      const assigneeId = known.has(rowMemberId) ? rowMemberId : assigneeIds.get(targetKey);
      const isSkipped = !assigneeId && getChoice(targetKey)?.action === 'skip';
      // "Vacant", or someone known not to be a member, says that no member has the shift.
      const isVacant =
        isSkipped && (open.get(key)?.kind === 'placeholder' || !nameChoices.has(key));
      return { assigneeId, isSkipped, isVacant };
    },
  };
}

export type People = Awaited<ReturnType<typeof identifyPeople>>;
