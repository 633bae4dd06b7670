import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { expireStartedOffers } from '../services/offers/expiry';
import { remindOfferOwners } from '../services/offers/reminders';
import { expireOverdueSwaps } from '../services/swaps/expiry';
import { remindUnansweredSwaps } from '../services/swaps/reminders';

export const createSwapTasks = (context: Context): TaskList => ({
  expire_swaps: () => expireOverdueSwaps(context),
  remind_swaps: () => remindUnansweredSwaps(context),
  async sweep_offers() {
    // Expiry comes first, so that after an outage nobody is warned of a shift that has started.
    await expireStartedOffers(context);
    await remindOfferOwners(context);
  },
});
