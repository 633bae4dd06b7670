import { desc, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Swap } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { members } from '../../db/schema/members';
import { swaps, type RecordedShift } from '../../db/schema/swaps';
import type { Caller } from '../accounts/sessions';
import { digest } from '../digest';
import { createRevisionCache, type TaggedResponse } from '../revision-cache';

const CACHE_MEGABYTES = 1;
const MOST_LISTED = 200;

const requester = alias(members, 'requester');
const colleague = alias(members, 'colleague');

const selectSwaps = ({ db }: Context) =>
  db
    .select({ request: swaps, fromName: requester.fullName, toName: colleague.fullName })
    .from(swaps)
    .innerJoin(requester, eq(requester.id, swaps.fromMemberId))
    .innerJoin(colleague, eq(colleague.id, swaps.toMemberId));

type Row = Awaited<ReturnType<typeof selectSwaps>>[number];

function present({ zone }: Context, { request: { groupId, ...request }, ...names }: Row): Swap {
  const slotOf = (shift: RecordedShift) => ({ ...shift, ...zone.spanOf(shift) });
  return {
    ...request,
    ...names,
    fromShift: slotOf(request.fromShift),
    toShift: request.toShift && slotOf(request.toShift),
  };
}

export async function getSwap(context: Context, id: string): Promise<Swap> {
  return present(context, getFirstOrThrow(await selectSwaps(context).where(eq(swaps.id, id))));
}

export function createSwapsReader(context: Context) {
  const cache = createRevisionCache<TaggedResponse & { size: number }>(CACHE_MEGABYTES);
  const reader = sql.placeholder('userId');
  const statement = selectSwaps(context)
    .where(or(eq(swaps.fromUserId, reader), eq(swaps.toUserId, reader)))
    // Descending order puts nulls first: the pending requests, then the latest answers.
    .orderBy(desc(swaps.respondedAt), desc(swaps.createdAt), swaps.id)
    .limit(MOST_LISTED)
    .prepare('list_swaps');

  async function encodeSwaps(userId: string) {
    const rows = await statement.execute({ userId });
    const json = JSON.stringify({ swaps: rows.map((row) => present(context, row)) });
    return { tag: digest(json), size: json.length, chunks: [Buffer.from(json)] };
  }

  return async ({ user, revision }: Caller, clientTag?: string): Promise<TaggedResponse> => {
    const cachedTag = cache.findTag(user.id, String(revision));
    if (cachedTag && cachedTag === clientTag) return { tag: cachedTag };
    return cache.loadValue(user.id, String(revision), () => encodeSwaps(user.id));
  };
}
