import { and, desc, eq, like } from 'drizzle-orm';
import type { DateOrder, ImportChoices, ImportDraft, RowChoice } from '@tanawub/shared/imports';
import type { Executor } from '../../db/connection';
import { importRowChoices, importSpellings, importTemplates } from '../../db/schema/imports';
import { getContentKeys, getMainMonth } from './row-keys';
import { findTemplate, getTemplateSignature } from './templates';

export const listTemplates = (executor: Executor, groupId: string) =>
  executor
    .select()
    .from(importTemplates)
    .where(eq(importTemplates.groupId, groupId))
    .orderBy(desc(importTemplates.updatedAt));

/** Returns the choices for the draft's unchanged rows, by `PreviewRow.key`, and their date order. */
async function loadRowChoices(executor: Executor, { groupId, fileRows }: ImportDraft) {
  const month = getMainMonth(fileRows);
  const stored = await executor
    .select()
    .from(importRowChoices)
    .where(and(eq(importRowChoices.groupId, groupId), like(importRowChoices.rowKey, `${month}:%`)));
  const rowChoices = new Map<string, RowChoice>();
  let dateOrder: DateOrder | undefined;
  if (stored.length === 0) return { rowChoices, dateOrder };

  const lines = new Map([...getContentKeys(fileRows, month)].map(([line, key]) => [key, line]));
  for (const { rowKey, choice } of stored) {
    const [contentKey = '', ...parts] = rowKey.split('.');
    const line = lines.get(contentKey);
    if (!line) continue;
    const { dateOrder: rowDateOrder, ...rowChoice } = choice;
    dateOrder ??= rowDateOrder;
    rowChoices.set([line, ...parts].join('.'), rowChoice);
  }
  return { rowChoices, dateOrder };
}

/** Loads the answers of the group's earlier imports that may apply to `draft`. */
export async function loadMemory(executor: Executor, draft: ImportDraft) {
  const templates = await listTemplates(executor, draft.groupId);
  const signature = getTemplateSignature(draft.fileRows);
  const template = findTemplate(templates, signature);

  // Confirmed hours hold for the whole group. The file's own template has the last word.
  const confirmedHours = [...templates.toReversed(), template].reduce<ImportChoices>(
    (merged, each) => ({
      starts: { ...merged.starts, ...each?.choices.starts },
      ends: { ...merged.ends, ...each?.choices.ends },
    }),
    {},
  );
  const spellings = await executor
    .select()
    .from(importSpellings)
    .where(eq(importSpellings.groupId, draft.groupId));

  return {
    signature,
    template,
    confirmedHours,
    spellings: new Map(spellings.map((spelling) => [spelling.nameKey, spelling])),
    ...(await loadRowChoices(executor, draft)),
  };
}

export type Memory = Awaited<ReturnType<typeof loadMemory>>;
