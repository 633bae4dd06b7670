import { eq } from 'drizzle-orm';
import { DEFAULT_WEEKEND_DAYS } from '@tanawub/shared/association';
import type { ImportDraft, Period } from '@tanawub/shared/imports';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { association } from '../../db/schema/association';
import { groups } from '../../db/schema/members';
import { digest } from '../digest';
import { compareRows, toExistingShift } from './difference';
import { loadHistories } from './history';
import { buildInputRows, createChoiceReader } from './input-rows';
import { resolveLabels } from './labels';
import { loadMemory } from './memory';
import { identifyPeople } from './people';
import { isSkipped, readInputRows, type ReadRow } from './read-rows';
import { createDateReader } from './row-dates';
import { createHoursReader } from './row-hours';

async function loadGroupSettings(executor: Executor, groupId: string) {
  const { service, weekendDays } = getFirstOrThrow(
    await executor
      .select({ service: groups.service, weekendDays: association.weekendDays })
      .from(groups)
      .leftJoin(association, eq(association.only, true))
      .where(eq(groups.id, groupId)),
    'unknown_group',
  );
  return { service, weekendDays: weekendDays ?? DEFAULT_WEEKEND_DAYS };
}

function getPeriod(readRows: ReadRow[]): Period | undefined {
  const dates = readRows.flatMap(({ values }) => values.date ?? []).sort();
  const [first, last] = [dates.at(0), dates.at(-1)];
  return first && last ? { first, last } : undefined;
}

/** Works out all that an import would do. The preview shows this plan and the import applies it. */
export async function planImport(executor: Executor, draft: ImportDraft, now: string) {
  const { groupId, choices } = draft;
  const { service, weekendDays } = await loadGroupSettings(executor, groupId);
  const memory = await loadMemory(executor, draft);
  const labels = resolveLabels(draft, memory, service);
  const getChoice = createChoiceReader(draft, memory);
  const inputRows = buildInputRows(draft.fileRows, labels, getChoice);
  const people = await identifyPeople(executor, draft, inputRows, memory);

  const dateOrder = choices.dateOrder ?? memory.dateOrder;
  const readRows = readInputRows(inputRows, {
    dates: createDateReader(inputRows, dateOrder, now),
    readHours: createHoursReader([choices, memory.confirmedHours], weekendDays),
    getChoice,
    people,
  });

  const filePeriod = getPeriod(readRows);
  const period = getPeriod(readRows.filter((readRow) => !isSkipped(readRow)));
  const histories = filePeriod ? await loadHistories(executor, groupId, filePeriod) : [];
  const basis = digest(
    JSON.stringify([
      histories.map(({ shift, listings }) => [shift.id, shift.version, shift.imported, listings]),
      readRows.map(({ row }) => row.memberId),
      [memory.template?.choices.labels ?? {}, memory.confirmedHours, memory.dateOrder],
      readRows.flatMap(({ row }) => memory.rowChoices.get(row.key) ?? []),
      [service, weekendDays],
    ]),
  );
  const comparison = compareRows(draft, readRows, histories, period);
  const assigneeIds = new Set(
    [...comparison.results.keys()].map(({ values }) => values.assigneeId),
  );

  return {
    ...comparison,
    basis,
    period,
    dateOrder,
    memory,
    histories,
    people,
    readRows,
    labels: [...new Set(labels.values())],
    createdMembers: [...people.created.values()].filter(({ id }) => assigneeIds.has(id)),
    missing: comparison.missing.map((shift) => ({
      ...toExistingShift(shift),
      worked: shift.startsAt <= now,
    })),
  };
}

export type Plan = Awaited<ReturnType<typeof planImport>>;
