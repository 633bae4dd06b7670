import type { Context } from '@tanawub/server/context';
import { publishActivity } from '@tanawub/server/services/activities/publish';
import { setRegistered } from '@tanawub/server/services/activities/seats';
import { saveAssociation } from '@tanawub/server/services/association';
import { storeMedia } from '@tanawub/server/services/media/store';
import { publishNews } from '@tanawub/server/services/news';
import { newsInput } from '@tanawub/shared/news';
import { plusDays } from '@tanawub/shared/time';
import activities from './activities.json' with { type: 'json' };
import association from './association.json' with { type: 'json' };
import { cover } from './drawings';
import { earlier } from './earlier';
import news from './news.json' with { type: 'json' };
import type { People } from './people';

export async function seedPublishing(context: Context, { named, officer }: People): Promise<void> {
  const upload = async (number: number) =>
    [
      number,
      (await storeMedia(context, officer, { purpose: 'image' }, await cover(number))).key,
    ] as const;
  const keys = new Map(
    await Promise.all([...new Set(news.flatMap(({ covers }) => covers))].map(upload)),
  );

  const today = context.zone.getDay(context.clock());

  await saveAssociation(context, association);
  for (const { daysAgo, inDays, covers, ...item } of news) {
    await publishNews(
      earlier(context, daysAgo * 24),
      newsInput.parse({
        ...item,
        date: inDays && plusDays(today, inDays),
        imageKeys: covers.map((number) => keys.get(number)),
      }),
    );
  }
  // Today's activity may have started by now.
  const yesterday = earlier(context, 24);
  for (const [index, { inDays, attendees, ...activity }] of activities.entries()) {
    const date = plusDays(today, inDays);
    const { id } = await publishActivity(yesterday, officer, {
      ...activity,
      date,
      imageKey: keys.get(2 + 4 * index) ?? null,
    });
    for (const name of attendees) await setRegistered(yesterday, named(name), id, true);
  }
}
