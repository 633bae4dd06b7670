import { matchAny } from '../../db/rows';
import type { ShiftRow } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { expireChangedOffers } from '../offers/expiry';
import { expireIneligibleSwaps } from '../swaps/expiry';
import { isVisible, type ShiftChange } from './store';
import type { RosterWrite } from './write';

/**
 * Expires what depended on the previous state of the stored `changes`: the offers of those shifts,
 * and the requests of a visitor whom one of them kept on the roster.
 */
export async function expireDependents(write: RosterWrite, changes: ShiftChange<ShiftRow>[]) {
  const edits = changes.filter((change) => change.before && isVisible(change));
  if (edits.length === 0) return;
  await expireChangedOffers(write, edits);
  const groupIds = new Set(edits.map(({ after }) => after.groupId));
  await expireIneligibleSwaps(write, matchAny(swaps.groupId, groupIds));
}
