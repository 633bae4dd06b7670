import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { swapLetter } from '../mail/swap-letter';
import { expireStartedSwaps } from '../services/swaps/expiry';
import { getSwap } from '../services/swaps/read';
import { swapMail } from '../services/swaps/steps';
import { mailTask } from './mail-task';

export const swapTasks = (context: Context): TaskList => ({
  ...mailTask(context, swapMail, async (reader, { swapId, step }) =>
    reader.pushEnabled ? swapLetter(await getSwap(context, swapId), step, reader) : undefined,
  ),
  expire_swaps: () => expireStartedSwaps(context),
});
