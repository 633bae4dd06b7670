import { sql } from 'drizzle-orm';
import { chunks } from '@tanawub/shared/collections';
import type { ImportDraft, RowChoice } from '@tanawub/shared/imports';
import { ROWS_PER_STATEMENT } from '../../db/rows';
import { importRowChoices, importSpellings, importTemplates } from '../../db/schema/imports';
import type { RosterWrite } from '../roster/write';
import { removeAnnotations } from './name-text';
import { isSpellingRemembered } from './people';
import type { Plan } from './plan';
import type { ReadRow } from './read-rows';
import { getContentKeys, getMainMonth } from './row-keys';

async function saveTemplate({ tx, now }: RosterWrite, draft: ImportDraft, plan: Plan) {
  const { template, signature } = plan.memory;
  const previous = template?.choices ?? {};
  const labels = { ...previous.labels };
  for (const { key, choice, origin } of plan.labels) if (origin !== 'file') labels[key] = choice;
  const [starts, ends] = [{ ...previous.starts }, { ...previous.ends }];
  for (const { row, values } of plan.readRows) {
    if (!row.hoursKey || !values.start || !values.end) continue;
    [starts[row.hoursKey], ends[row.hoursKey]] = [values.start, values.end];
  }

  const values = { ...signature, choices: { labels, starts, ends }, updatedAt: now };
  await tx
    .insert(importTemplates)
    .values({ ...values, id: template?.id, groupId: draft.groupId })
    .onConflictDoUpdate({ target: importTemplates.id, set: values });
}

async function saveSpellings({ tx, now }: RosterWrite, draft: ImportDraft, plan: Plan) {
  const { groupId, choices } = draft;
  const { people, createdMembers } = plan;
  const createdIds = createdMembers.map(({ id }) => id);

  for (const [nameKey, { action }] of Object.entries(choices.names ?? {})) {
    const name = people.open.get(nameKey);
    if (!name || !isSpellingRemembered(name.kind, action)) continue;
    // The new member has exactly this name.
    if (action === 'create' && removeAnnotations(name.name) === name.name) continue;
    const { assigneeId: memberId = null, isSkipped } = people.identify(nameKey);
    const member = people.known.get(memberId ?? '');
    if (!isSkipped && !member && !createdIds.includes(memberId ?? '')) continue;
    const values = {
      spelling: name.name,
      memberId,
      memberGroupId: memberId && (member?.groupId ?? groupId),
      candidateIds: [...name.candidateIds, ...createdIds],
      createdAt: now,
    };
    await tx
      .insert(importSpellings)
      .values({ ...values, groupId, nameKey })
      .onConflictDoUpdate({
        target: [importSpellings.groupId, importSpellings.nameKey],
        set: values,
      });
  }
}

/** Returns what must be remembered for this row alone, so that it is not asked about again. */
function getRowMemory(readRow: ReadRow, { people, shieldingRows }: Plan): RowChoice {
  // These two answers are about the roster's state, not about the row.
  const { shiftId, overwrite, ...choice } = readRow.choice;
  const { nameKey, outcome } = readRow.row;
  const kind = people.open.get(nameKey)?.kind;
  if (!kind || readRow.isExcluded) return choice;
  if (outcome === 'skipped') {
    const isForRowAlone = shieldingRows.has(readRow) || !isSpellingRemembered(kind, 'skip');
    return isForRowAlone ? { ...choice, skip: true } : choice;
  }
  const memberId = readRow.values.assigneeId;
  return isSpellingRemembered(kind, 'assign') ? choice : { ...choice, memberId };
}

async function saveRowChoices({ tx }: RosterWrite, { groupId, fileRows }: ImportDraft, plan: Plan) {
  const { dateOrder } = plan;
  const answered = plan.readRows
    .map((readRow) => ({
      row: readRow.row,
      // The date order is stored with the rows, since another file may use the other one.
      choice: { ...getRowMemory(readRow, plan), ...(readRow.row.readings && { dateOrder }) },
    }))
    .filter(
      ({ row, choice }) => Object.keys(choice).length > 0 || plan.memory.rowChoices.has(row.key),
    );
  if (answered.length === 0) return;

  const contentKeys = getContentKeys(fileRows, getMainMonth(fileRows));
  const values = answered.map(({ row, choice }) => ({
    groupId,
    rowKey: [contentKeys.get(row.line), ...row.key.split('.').slice(1)].join('.'),
    choice,
  }));
  for (const part of chunks(values, ROWS_PER_STATEMENT)) {
    await tx
      .insert(importRowChoices)
      .values(part)
      .onConflictDoUpdate({
        target: [importRowChoices.groupId, importRowChoices.rowKey],
        set: { choice: sql`excluded.choice` },
      });
  }
}

/** Stores the answers of a finished import for the group's next files. */
export async function saveMemory(write: RosterWrite, draft: ImportDraft, plan: Plan) {
  await saveTemplate(write, draft, plan);
  await saveSpellings(write, draft, plan);
  await saveRowChoices(write, draft, plan);
}
