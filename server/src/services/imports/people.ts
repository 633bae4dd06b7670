import { randomUUID } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { ImportDraft, OpenName } from '@tanawub/shared/imports';
import { memberInput, type Member } from '@tanawub/shared/members';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { createNameSearch, nameKey } from '../members/names';
import { selectMembers } from '../members/read';
import { addDerivedColumns } from '../members/search';

const PLACEHOLDERS = new Set(
  ',x,xx,xxx,vacant,vacante,poste vacant,libre,à pourvoir,à définir,à confirmer,non attribué,personne,aucun,néant,férié,repos,total,tbd,tba,tbc,n/a,none,open,unassigned,locum,شاغر,شاغرة,غير محدد,لا أحد'
    .split(',')
    .map(nameKey),
);

const SEVERAL_NAMES = /[/+&;|،]| (et|and|ou|or|و) |\S \S+, \S+ \S/i;

function kindOf(name: string, key: string): OpenName['kind'] {
  if (PLACEHOLDERS.has(key)) return 'placeholder';
  return SEVERAL_NAMES.test(name) ? 'several' : 'person';
}

const byNameKey = (people: Member[]) => groupBy(people, (member) => nameKey(member.fullName));

/** Works out who each name of the file is, from the register and the officer's choices. */
export async function identifyPeople(
  executor: Executor,
  { groupId, fileRows, choices }: ImportDraft,
) {
  const nameChoices = new Map(Object.entries(choices.names ?? {}));
  const chosenIds = [...nameChoices.values(), ...Object.values(choices.rows ?? {})].flatMap(
    (choice) => ('memberId' in choice && choice.memberId) || [],
  );
  const loaded = await selectMembers(executor)
    .where(or(eq(members.groupId, groupId), matchAny(members.id, chosenIds)))
    .orderBy(members.memberNumber, members.id);
  const known = byId(loaded);
  const inGroup = loaded.filter((member) => member.groupId === groupId);
  const matches = byNameKey(inGroup);
  const suggest = createNameSearch(inGroup);

  const keys = new Map(
    [...new Set(fileRows.map((row) => row.memberName))].map((name) => [name, nameKey(name)]),
  );
  const unmatchedKeys = [...keys.values()].filter((key) => !matches.has(key));
  const otherGroupMembers = byNameKey(
    await selectMembers(executor).where(matchAny(members.nameKey, unmatchedKeys)),
  );
  const assignees = new Map<string, string>();
  const open = new Map<string, OpenName>();
  const created = new Map<string, typeof members.$inferSelect>();

  for (const [key, [[name]]] of groupBy(keys, ([, spelling]) => spelling)) {
    const namesakes = matches.get(key);
    if (namesakes?.length === 1) {
      assignees.set(key, namesakes[0].id);
      continue;
    }

    const otherGroupMatches = otherGroupMembers.get(key) ?? [];
    const candidates = namesakes ?? [...otherGroupMatches.slice(0, 3), ...suggest(name)];
    for (const candidate of candidates) known.set(candidate.id, candidate);
    const kind = namesakes ? 'namesakes' : kindOf(name, key);
    open.set(key, {
      key,
      name,
      kind,
      candidateIds: candidates.map(({ id }) => id),
      otherGroupMemberId: otherGroupMatches.length === 1 ? otherGroupMatches[0]?.id : undefined,
    });

    const choice = nameChoices.get(key);
    if (choice?.action === 'assign' && known.has(choice.memberId))
      assignees.set(key, choice.memberId);
    const record =
      choice?.action === 'create' &&
      memberInput.safeParse({ ...choice, groupId, fullName: name }).data;
    if (record && key) {
      const id = randomUUID();
      created.set(id, addDerivedColumns({ ...record, id }));
      assignees.set(key, id);
    }
  }

  return {
    /** Every existing member whom a row or a suggestion may name. */
    known,
    open,
    created,
    identify(name: string, chosenForRow?: string) {
      const key = keys.get(name) ?? '';
      const picked = chosenForRow && known.has(chosenForRow) ? chosenForRow : undefined;
      const assigneeId = picked ?? assignees.get(key);
      return { key, assigneeId, skipped: !assigneeId && nameChoices.get(key)?.action === 'skip' };
    },
  };
}

export type People = Awaited<ReturnType<typeof identifyPeople>>;
