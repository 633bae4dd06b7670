import { desc, eq } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { chunks } from '@tanawub/shared/collections';
import {
  countUnresolved,
  type ImportBatch,
  type ImportInput,
  type PreviewRow,
} from '@tanawub/shared/imports';
import type { Context } from '../../context';
import { getFirstOrThrow, ROWS_PER_STATEMENT } from '../../db/rows';
import { importBatches } from '../../db/schema/imports';
import { members } from '../../db/schema/members';
import { publishShifts } from '../roster/edit';
import { writeRoster } from '../roster/write';
import { planImport } from './plan';

export function listImports({ db }: Context): Promise<ImportBatch[]> {
  return db.select().from(importBatches).orderBy(desc(importBatches.createdAt)).limit(30);
}

export function applyImport(
  context: Context,
  officer: Officer,
  input: ImportInput,
): Promise<ImportBatch> {
  return writeRoster(context, [input.groupId], async (write) => {
    const { tx } = write;
    const [repeated] = input.id
      ? await tx.select().from(importBatches).where(eq(importBatches.id, input.id))
      : [];
    if (repeated) return repeated;

    const plan = await planImport(tx, input);
    if (plan.basis !== input.basis) throw new ApiError('import_outdated');
    if (countUnresolved(plan, input.choices) > 0) throw new ApiError('import_unresolved');

    const written = [...plan.results.values()].filter(({ before, after }) => before !== after);
    const dropped = plan.missing.filter(({ id }) => input.choices.missing?.[id] === 'cancel');
    const count = (outcome: PreviewRow['outcome']) =>
      plan.rows.filter((row) => row.outcome === outcome).length;
    const batch = getFirstOrThrow(
      await tx
        .insert(importBatches)
        .values({
          id: input.id,
          groupId: input.groupId,
          fileName: input.fileName,
          rowCount: plan.results.size,
          added: count('added'),
          changed: count('changed'),
          cancelled: dropped.length,
          createdBy: officer.id,
          createdAt: write.now,
        })
        .returning(),
    );

    const assigneeIds = new Set(written.map(({ after }) => after.assigneeId));
    const newcomers = [...plan.people.created.values()].filter(({ id }) => assigneeIds.has(id));
    for (const part of chunks(newcomers, ROWS_PER_STATEMENT)) await tx.insert(members).values(part);

    await publishShifts(write, [
      ...written.map(({ before, after }) => ({
        before,
        after: { ...after, importBatchId: batch.id },
      })),
      // Forgetting its row lets a later file that lists the shift again offer to restore it.
      ...dropped.map((before) => ({
        before,
        after: { ...before, cancelled: true, imported: null },
      })),
    ]);
    return batch;
  });
}
