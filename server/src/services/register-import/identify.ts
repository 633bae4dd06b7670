import { randomUUID } from 'node:crypto';
import { distance } from 'fastest-levenshtein';
import { byId, groupBy } from '@tanawub/shared/collections';
import { id as idSchema } from '@tanawub/shared/fields';
import type { Member } from '@tanawub/shared/members';
import { createNameSearch, nameKey } from '../members/names';
import { getNameInGroup, type Entry } from './entries';
import type { Questionnaire } from './questions';

/** With the same number, names that differ by this many letters are one person's. */
const MAX_CORRECTION_DISTANCE = 2;
const MAX_CANDIDATES = 5;

/** The record that an entry describes. `record` is absent if it is new. */
export interface Identity {
  id: string;
  record?: Member;
}

const toIdentity = (record?: Member): Identity | undefined => record && { id: record.id, record };

const hasCompatibleNumber = (entry: Entry, record: Member) =>
  !entry.memberNumber || !record.memberNumber;

function identifyByNumber(entry: Entry, owner: Member, { askQuestion }: Questionnaire) {
  if (distance(entry.nameKey, nameKey(owner.fullName)) <= MAX_CORRECTION_DISTANCE)
    return toIdentity(owner);
  return askQuestion(
    entry.rowIndex,
    { kind: 'number_taken', subject: entry.rowIndex, candidates: [owner] },
    (answer) => (answer === owner.id ? toIdentity(owner) : undefined),
  );
}

/** Pairs an entry and a record when each is the only one with its name in its group. */
function pairByName(entries: Entry[], records: Member[]): Map<Entry, Member> {
  const recordsByName = groupBy(records, ({ groupId, fullName }) =>
    getNameInGroup({ groupId, nameKey: nameKey(fullName) }),
  );
  const pairs = new Map<Entry, Member>();
  for (const [key, [entry, ...otherEntries]] of groupBy(entries, getNameInGroup)) {
    const [record, ...otherRecords] = recordsByName.get(key) ?? [];
    const isUnique = otherEntries.length === 0 && otherRecords.length === 0;
    if (record && isUnique && hasCompatibleNumber(entry, record)) pairs.set(entry, record);
  }
  return pairs;
}

/** Returns a function that finds an entry's namesakes in any group, and similar names in its own. */
function createCandidateFinder(records: Member[]) {
  const recordsByName = groupBy(records, (record) => nameKey(record.fullName));
  const searchesByGroup = new Map(
    [...groupBy(records, (record) => record.groupId)].map(([groupId, groupRecords]) => [
      groupId,
      createNameSearch(groupRecords),
    ]),
  );
  return (entry: Entry): Member[] => {
    const similarRecords = searchesByGroup.get(entry.groupId)?.(entry.fullName) ?? [];
    const candidatesById = byId([
      ...similarRecords.filter((record) => hasCompatibleNumber(entry, record)),
      ...(recordsByName.get(entry.nameKey) ?? []).slice(0, MAX_CANDIDATES),
    ]);
    return [...candidatesById.values()];
  };
}

/** Returns the identity of each entry, by number, then by name, then by the officer's answer. */
export function identifyEntries(
  entries: Entry[],
  records: Member[],
  questionnaire: Questionnaire,
): Map<Entry, Identity | undefined> {
  const recordsById = byId(records);
  const usedIds = new Set(entries.flatMap((entry) => entry.numberOwner?.id ?? []));
  const isUnused = (record: Member) => !usedIds.has(record.id);
  const pairs = pairByName(
    entries.filter((entry) => !entry.numberOwner),
    records.filter(isUnused),
  );
  for (const record of pairs.values()) usedIds.add(record.id);
  const findCandidates = createCandidateFinder(records.filter(isUnused));

  function identifyByAnswer(entry: Entry): Identity | undefined {
    const candidates = findCandidates(entry).filter(isUnused);
    const [candidate, ...otherCandidates] = candidates;
    if (!candidate) return { id: randomUUID() };

    const isLikely = otherCandidates.length === 0 && hasCompatibleNumber(entry, candidate);
    const suggestion = isLikely ? candidate.id : undefined;
    return questionnaire.askQuestion(
      entry.rowIndex,
      { kind: 'identity', subject: entry.rowIndex, candidates, suggestion },
      (answer) => {
        const id = idSchema.safeParse(answer).data;
        if (!id || usedIds.has(id)) return undefined;
        return { id, record: recordsById.get(id) };
      },
    );
  }

  const identities = new Map<Entry, Identity | undefined>();
  for (const entry of entries) {
    const identity = entry.numberOwner
      ? identifyByNumber(entry, entry.numberOwner, questionnaire)
      : (toIdentity(pairs.get(entry)) ?? identifyByAnswer(entry));
    if (identity) usedIds.add(identity.id);
    identities.set(entry, identity);
  }
  return identities;
}
