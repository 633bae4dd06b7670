import type { TaskList } from 'graphile-worker';
import type { NotificationContent, ShiftSnapshot } from '@tanawub/shared/notifications';
import type { SwapStatus } from '@tanawub/shared/swaps';
import type { Context } from '../context';
import { getSwap } from '../services/swaps/read';
import { buildSwapContent } from '../services/swaps/steps';
import { sendNotificationEmail } from './notifications';

type LegacyJob<Fields> = Omit<Fields, 'type'> & { userId: string };
type LegacySwapJob = LegacyJob<{ swapId: string; step: SwapStatus }>;
type LegacyRosterJob = LegacyJob<{ changes: { was?: ShiftSnapshot; now?: ShiftSnapshot }[] }>;

/** Sends the mail that release 1.0 left in the queue. Nothing adds these jobs any more. */
export function createLegacyMailTasks(context: Context): TaskList {
  return {
    async mail_account(payload) {
      const { userId, event } = payload as LegacyJob<NotificationContent<'account'>>;
      await sendNotificationEmail(context, userId, { type: 'account', event });
    },

    async mail_card(payload) {
      const { userId, ...decision } = payload as LegacyJob<NotificationContent<'card'>>;
      await sendNotificationEmail(context, userId, { type: 'card', ...decision });
    },

    async mail_roster(payload) {
      const { userId, changes } = payload as LegacyRosterJob;
      await sendNotificationEmail(context, userId, {
        type: 'roster',
        // These jobs have no shift ids, and the e-mail uses none.
        changes: changes.map(({ was = null, now = null }) => ({
          shiftId: '',
          before: was,
          after: now,
        })),
      });
    },

    async mail_swap(payload) {
      const { userId, swapId, step } = payload as LegacySwapJob;
      const swap = await getSwap(context, swapId);
      if (swap.status === step)
        await sendNotificationEmail(context, userId, buildSwapContent(swap, step, userId));
    },
  };
}
