import { desc, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Swap } from '@tanawub/shared/swaps';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { swaps, type RecordedShift } from '../../db/schema/swaps';
import type { Caller } from '../accounts/sessions';
import { createRevisionCache, encodeResponse, type TaggedResponse } from '../revision-cache';

const CACHE_MEGABYTES = 1;
const MAX_SWAP_COUNT = 200;

const requester = alias(members, 'requester');
const colleague = alias(members, 'colleague');

const selectSwaps = (executor: Executor) =>
  executor
    .select({ request: swaps, fromName: requester.fullName, toName: colleague.fullName })
    .from(swaps)
    .innerJoin(requester, eq(requester.id, swaps.fromMemberId))
    .innerJoin(colleague, eq(colleague.id, swaps.toMemberId));

type Row = Awaited<ReturnType<typeof selectSwaps>>[number];

function toResponse(
  zone: Zone,
  { request: { groupId, remindedAt, ...request }, ...names }: Row,
): Swap {
  const toSlot = (shift: RecordedShift) => ({ ...shift, ...zone.getSpan(shift) });
  return {
    ...request,
    ...names,
    fromShift: toSlot(request.fromShift),
    toShift: request.toShift && toSlot(request.toShift),
  };
}

export async function findSwaps(executor: Executor, zone: Zone, ids: string[]): Promise<Swap[]> {
  const rows = await selectSwaps(executor).where(matchAny(swaps.id, ids));
  return rows.map((row) => toResponse(zone, row));
}

export async function getSwap({ db, zone }: Context, id: string): Promise<Swap> {
  return getFirstOrThrow(await findSwaps(db, zone, [id]));
}

export function createSwapsReader(context: Context) {
  const cache = createRevisionCache(CACHE_MEGABYTES);
  const viewerId = sql.placeholder('userId');
  const statement = selectSwaps(context.db)
    .where(or(eq(swaps.fromUserId, viewerId), eq(swaps.toUserId, viewerId)))
    // Descending order puts nulls first: the pending requests, then the latest responses.
    .orderBy(desc(swaps.respondedAt), desc(swaps.createdAt), swaps.id)
    .limit(MAX_SWAP_COUNT)
    .prepare('list_swaps');

  async function encodeSwaps(userId: string) {
    const rows = await statement.execute({ userId });
    return encodeResponse({ swaps: rows.map((row) => toResponse(context.zone, row)) });
  }

  return async ({ user, revision }: Caller, clientTag?: string): Promise<TaggedResponse> => {
    const cachedTag = cache.findTag(user.id, String(revision));
    if (cachedTag && cachedTag === clientTag) return { tag: cachedTag };
    return cache.loadValue(user.id, String(revision), () => encodeSwaps(user.id));
  };
}
