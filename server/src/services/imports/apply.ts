import { desc, eq } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { byId, chunks } from '@tanawub/shared/collections';
import {
  importBatch,
  needsCancellationConfirmed,
  type ImportBatch,
  type ImportInput,
  type PreviewRow,
} from '@tanawub/shared/imports';
import type { Context, DatabaseContext } from '../../context';
import { getFirstOrThrow, ROWS_PER_STATEMENT } from '../../db/rows';
import { importBatches } from '../../db/schema/imports';
import { members } from '../../db/schema/members';
import { digest } from '../digest';
import { publishShifts } from '../roster/edit';
import { writeImport } from '../roster/write';
import { planImport, type Plan } from './plan';
import { saveMemory } from './save-memory';
import { saveSeries } from './save-series';

export async function listImports({ db }: Context): Promise<ImportBatch[]> {
  const rows = await db
    .select()
    .from(importBatches)
    .orderBy(desc(importBatches.createdAt))
    .limit(30);
  return rows.map((row) => importBatch.parse(row));
}

/** Returns the shifts to cancel. Throws unless `plan` is what was previewed and is fully answered. */
function requireResolved(plan: Plan, { basis, choices }: ImportInput) {
  if (plan.basis !== basis) throw new ApiError('import_outdated');
  const isUnresolved =
    plan.readRows.some(({ row }) => row.problems.length > 0) ||
    plan.missing.some(({ id }) => !choices.missing?.[id]);
  if (isUnresolved) throw new ApiError('import_unresolved');

  const cancelled = plan.missing.filter(({ id }) => choices.missing?.[id] === 'cancel');
  if (needsCancellationConfirmed(cancelled) && choices.confirmedCancellations !== cancelled.length)
    throw new ApiError('cancellations_unconfirmed', { total: cancelled.length });
  const cancelledById = byId(cancelled);
  return plan.histories.map(({ shift }) => shift).filter(({ id }) => cancelledById.has(id));
}

export function applyImport(
  context: DatabaseContext,
  officer: Officer,
  input: ImportInput,
): Promise<ImportBatch> {
  // Once the import is applied, a retry that follows a new preview has nothing left to confirm.
  const { confirmedCancellations, ...answers } = input.choices;
  const requestHash = digest(JSON.stringify([input.groupId, input.fileRows, answers]));

  return writeImport(context, input.groupId, async (write) => {
    const { tx, now } = write;
    const [earlier] = input.id
      ? await tx.select().from(importBatches).where(eq(importBatches.id, input.id))
      : [];
    if (earlier && earlier.requestHash !== requestHash)
      throw new ApiError('import_already_applied');
    if (earlier) return importBatch.parse(earlier);

    const plan = await planImport(tx, input, now);
    const cancelled = requireResolved(plan, input);
    const countRows = (outcome: PreviewRow['outcome']) =>
      plan.readRows.filter(({ row }) => row.outcome === outcome).length;
    const batch = getFirstOrThrow(
      await tx
        .insert(importBatches)
        .values({
          id: input.id,
          groupId: input.groupId,
          fileName: input.fileName,
          rowCount: plan.results.size,
          added: countRows('added'),
          changed: countRows('changed'),
          cancelled: cancelled.length,
          requestHash,
          createdBy: officer.id,
          createdAt: now,
        })
        .returning(),
    );

    for (const part of chunks(plan.createdMembers, ROWS_PER_STATEMENT))
      await tx.insert(members).values(part);
    await publishShifts(write, [
      ...[...plan.results.values()]
        .filter(({ before, after }) => before !== after)
        .map(({ before, after }) => ({ before, after: { ...after, importBatchId: batch.id } })),
      // Clearing `imported` lets a later file that lists the shift again offer to restore it.
      ...cancelled.map((before) => ({
        before,
        after: { ...before, cancelled: true, imported: null, importBatchId: batch.id },
      })),
    ]);
    await saveSeries(tx, batch.id, plan, input.choices);
    await saveMemory(write, input, plan);
    return importBatch.parse(batch);
  });
}
