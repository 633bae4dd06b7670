import type { Context } from '@tanawub/server/context';
import { HOUR } from '@tanawub/shared/time';

/** The same server some hours ago, so that seeded history is made by the real services. */
export const earlier = (context: Context, hours: number): Context => ({
  ...context,
  clock: () => new Date(context.clock().getTime() - hours * HOUR),
});
