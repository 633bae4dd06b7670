import { createHmac, timingSafeEqual } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import {
  messageOf,
  payloadOf,
  readPayload,
  windowAt,
  type CardCode,
} from '@tanawub/shared/card-code';
import type { Verdict } from '@tanawub/shared/cards';
import type { Context } from '../../context';
import { cards } from '../../db/schema/cards';
import { listTodaysSeats } from '../activities/read';
import { hasActiveHolder, selectHeldCards, toResponse } from './read';

function isSignedBy(secret: string, code: CardCode, payload: string): boolean {
  const digest = createHmac('sha256', Buffer.from(secret, 'hex'))
    .update(messageOf(code))
    .digest('hex');
  return timingSafeEqual(Buffer.from(payloadOf(code, digest)), Buffer.from(payload));
}

export async function verifyCard(context: Context, payload: string): Promise<Verdict> {
  const now = context.clock();
  const invalid = { valid: false, checkedAt: now.toISOString() } as const;

  const code = readPayload(payload);
  const [issued] = code
    ? await context.db.select().from(cards).where(eq(cards.id, code.cardId))
    : [];
  if (!code || !issued?.secret || !isSignedBy(issued.secret, code, payload))
    return { ...invalid, reason: 'unknown_card' };

  const [held] = await selectHeldCards(context.db).where(
    and(eq(cards.id, code.cardId), hasActiveHolder),
  );
  const card = toResponse(context, issued);
  if (!held || !card.userId || card.status === 'revoked') return { ...invalid, reason: 'revoked' };
  if (card.status !== 'active') return { ...invalid, reason: 'expired' };

  const age = windowAt(now.getTime()) - code.window;
  if (age !== 0 && age !== 1) return { ...invalid, reason: 'stale_code' };
  return {
    ...invalid,
    valid: true,
    card: { ...card, holder: held.holder, group: held.group },
    activities: await listTodaysSeats(context, card.userId),
  };
}
