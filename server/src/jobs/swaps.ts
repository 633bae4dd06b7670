import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { expireOverdueSwaps } from '../services/swaps/expiry';
import { remindUnansweredSwaps } from '../services/swaps/reminders';

export const createSwapTasks = (context: Context): TaskList => ({
  expire_swaps: () => expireOverdueSwaps(context),
  remind_swaps: () => remindUnansweredSwaps(context),
});
