import { ApiError } from '@tanawub/shared/api-errors';
import { chunks } from '@tanawub/shared/collections';
import { memberStatus as memberStatusSchema, type Member } from '@tanawub/shared/members';
import type {
  RegisterChange,
  RegisterDraft,
  RegisterImportInput,
  RegisterPreview,
} from '@tanawub/shared/register-import';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { ROWS_PER_STATEMENT } from '../../db/rows';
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

async function planImport(executor: Executor, { fileRows, answers }: RegisterDraft) {
  const register = {
    groups: await executor
      .select()
      .from(groups)
      .orderBy(groups.hospital, groups.service, groups.name),
    records: await selectMembers(executor).orderBy(members.searchText, members.id),
  };
  const questionnaire = createQuestionnaire(answers);
  const entries = removeRepeats(readEntries(fileRows, register, questionnaire), questionnaire);

  const changesById = new Map<string, RegisterChange>();
  let unchangedCount = 0;
  for (const [entry, identity] of identifyEntries(entries, register.records, questionnaire)) {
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
