import { sql } from 'drizzle-orm';
import type { Context } from '@tanawub/server/context';
import { users } from '@tanawub/server/db/schema/accounts';
import { seedCards } from './cards';
import { seedDocuments } from './documents';
import { seedNotifications } from './notifications';
import { seedOffers } from './offers';
import { seedPeople } from './people';
import { seedPublishing } from './publishing';
import { seedRegister } from './register';
import { seedRoster } from './roster';
import { seedSwaps } from './swaps';

/** Fills a database that has no account with a sample association, dated from today. */
export async function seedOnce(context: Context): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  const people = await seedPeople(context);
  await seedRoster(context, people);
  await seedRegister(context, people);
  await seedCards(context, people);
  await seedSwaps(context, people);
  await seedNotifications(context, people);
  await seedOffers(context, people);
  await seedPublishing(context, people);
  await seedDocuments(context, people);
  // Made-up history sends no mail.
  await context.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}
