import { or } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { chunks } from '@tanawub/shared/collections';
import { id as idSchema } from '@tanawub/shared/fields';
import {
  memberInput,
  memberStatus as memberStatusSchema,
  type Member,
} from '@tanawub/shared/members';
import type {
  RegisterChange,
  RegisterDraft,
  RegisterImportInput,
  RegisterPreview,
  RegisterRow,
} from '@tanawub/shared/register-import';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny, ROWS_PER_STATEMENT } from '../../db/rows';
import { groups, members } from '../../db/schema/members';
import { digest } from '../digest';
import { nameKey } from '../members/names';
import { selectMembers } from '../members/read';
import { addDerivedColumns } from '../members/search';
import { hasSameValues, updateRecords, type RecordValues } from '../members/store';
import { writeRegister } from '../members/write';
import { readEntries, removeRepeats, type Entry } from './entries';
import { identifyEntries } from './identify';
import { parseStatus } from './labels';
import { createQuestionnaire, type Questionnaire } from './questions';

/** An empty cell keeps the value of `record`, and so does another way to write the same name. */
function resolveValues(
  entry: Entry,
  record: Member | undefined,
  { askQuestion }: Questionnaire,
): RecordValues | undefined {
  const memberStatus =
    (entry.statusLabel ? parseStatus(entry.statusLabel) : record?.memberStatus) ??
    askQuestion(
      entry.rowIndex,
      { kind: 'status', subject: entry.statusLabel },
      (answer) => memberStatusSchema.safeParse(answer).data,
    );
  if (!memberStatus) return undefined;
  return {
    fullName:
      record && nameKey(record.fullName) === entry.nameKey ? record.fullName : entry.fullName,
    memberNumber: entry.memberNumber ?? record?.memberNumber ?? null,
    memberStatus,
    groupId: entry.groupId,
  };
}

async function loadEntries(executor: Executor, rows: RegisterRow[], questionnaire: Questionnaire) {
  const numbers = rows.flatMap(
    (row) => memberInput.shape.memberNumber.safeParse(row.memberNumber).data ?? [],
  );
  const register = {
    groups: await executor
      .select()
      .from(groups)
      .orderBy(groups.hospital, groups.service, groups.name),
    records: await selectMembers(executor).where(matchAny(members.memberNumber, numbers)),
  };
  return removeRepeats(readEntries(rows, register, questionnaire), questionnaire);
}

/** Loads the records that share a group or a name with one of `entries`, or that an answer names. */
function loadCandidates(executor: Executor, entries: Entry[], answers: RegisterDraft['answers']) {
  const groupIds = new Set(entries.map((entry) => entry.groupId));
  const nameKeys = new Set(entries.map((entry) => entry.nameKey));
  const answeredIds = Object.values(answers).flatMap(
    (answer) => idSchema.safeParse(answer).data ?? [],
  );
  return selectMembers(executor)
    .where(
      or(
        matchAny(members.groupId, groupIds),
        matchAny(members.nameKey, nameKeys),
        matchAny(members.id, answeredIds),
      ),
    )
    .orderBy(members.searchText, members.id);
}

async function planImport(executor: Executor, { fileRows, answers }: RegisterDraft) {
  const questionnaire = createQuestionnaire(answers);
  const entries = await loadEntries(executor, fileRows, questionnaire);
  const candidates = await loadCandidates(executor, entries, answers);

  const changesById = new Map<string, RegisterChange>();
  let unchangedCount = 0;
  for (const [entry, identity] of identifyEntries(entries, candidates, questionnaire)) {
    const after = identity && resolveValues(entry, identity.record, questionnaire);
    if (!after) continue;
    if (identity.record && hasSameValues(identity.record, after)) unchangedCount += 1;
    else changesById.set(identity.id, { rowIndex: entry.rowIndex, before: identity.record, after });
  }

  const changes = [...changesById.values()];
  const preview: RegisterPreview = {
    questions: questionnaire.listQuestions(),
    changes,
    unchangedCount,
    skippedCount: questionnaire.skippedIndexes.size,
    basis: digest(JSON.stringify(changes)),
  };
  return { preview, changesById };
}

export async function previewRegisterImport(
  { db }: Context,
  draft: RegisterDraft,
): Promise<RegisterPreview> {
  return (await planImport(db, draft)).preview;
}

/** Applies all of the previewed changes, or none. */
export function applyRegisterImport(context: Context, input: RegisterImportInput): Promise<void> {
  return writeRegister(context, async (write) => {
    const { preview, changesById } = await planImport(write.tx, input);
    // A retry has nothing left to change, and succeeds.
    if (changesById.size > 0 && preview.basis !== input.basis)
      throw new ApiError('register_outdated');
    if (preview.questions.some((question) => !question.isAnswered))
      throw new ApiError('import_unresolved');

    const changes = [...changesById];
    await updateRecords(
      write,
      changes.flatMap(([id, { before, after }]) => (before ? { ...after, id } : [])),
    );
    const newRecords = changes.flatMap(([id, { before, after }]) =>
      before ? [] : addDerivedColumns({ ...after, id }),
    );
    for (const batch of chunks(newRecords, ROWS_PER_STATEMENT))
      await write.tx.insert(members).values(batch);
    for (const { id } of newRecords) write.touchedMemberIds.add(id);
  });
}
