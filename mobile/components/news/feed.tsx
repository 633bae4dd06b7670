import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectLanguage } from '@tanawub/shared/localized';
import type { NewsItem, NewsKind } from '@tanawub/shared/news';
import { useLook } from '@/hooks/look';
import { useNewsFeed } from '@/hooks/news';
import { Card, CardSlice } from '../ui/card';
import { Chevron } from '../ui/icon';
import { List } from '../ui/list';
import { LocalizedPassage } from '../ui/localized-text';
import { Mark } from '../ui/mark';
import { getExcerpt } from '../ui/markdown';
import { MediaPicture } from '../ui/picture';
import { EmptyState, Loaded } from '../ui/states';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { Dateline, EventSchedule, usePublicationDate } from './article';

export const newsIcons = {
  announcement: 'newspaper-outline',
  event: 'calendar-outline',
  gallery: 'images-outline',
} as const;

function Cover({ item: { kind, imageKeys } }: { item: NewsItem }) {
  const [first, ...others] = imageKeys;
  if (!first) return null;
  return (
    <View className={`flex-row gap-0.5 ${kind === 'gallery' ? 'h-44' : 'h-[140px]'}`}>
      <MediaPicture mediaKey={first} size="medium" className="flex-[2] bg-fill" />
      {kind === 'gallery' && others.length > 0 && (
        <View className="flex-1 gap-0.5">
          {others.slice(0, 2).map((key) => (
            <MediaPicture key={key} mediaKey={key} size="thumb" className="flex-1 bg-fill" />
          ))}
        </View>
      )}
    </View>
  );
}

function Lead({ item }: { item: NewsItem }) {
  const language = selectLanguage(item.body, useLook().locale);
  const excerpt = getExcerpt(item.body[language]);
  return (
    <Card className="mb-3">
      <Cover item={item} />
      <View className="gap-1 px-4 py-3">
        <Dateline item={item} />
        <LocalizedPassage variant="headline" text={item.title} />
        <EventSchedule item={item} />
        {excerpt ? (
          <Passage variant="small" tone="muted" numberOfLines={2} language={language}>
            {excerpt}
          </Passage>
        ) : null}
      </View>
    </Card>
  );
}

function Brief({ item }: { item: NewsItem }) {
  const publicationDate = usePublicationDate(item);
  const [cover] = item.imageKeys;
  return (
    <View className="flex-row items-center gap-3 px-3 py-2.5">
      {cover ? (
        <MediaPicture mediaKey={cover} size="thumb" className="h-16 w-16 rounded-tile bg-fill" />
      ) : (
        <View className="h-16 w-16 items-center justify-center rounded-tile bg-hero">
          <Mark width={36} />
        </View>
      )}
      <View className="flex-1">
        <LocalizedPassage weight="medium" text={item.title} />
        <EventSchedule item={item} />
        {!item.date && (
          <Text variant="small" tone="muted">
            {publicationDate}
          </Text>
        )}
      </View>
      <Chevron />
    </View>
  );
}

/** The newest item leads, and the rest are rows. In the gallery every album leads. */
export function NewsFeed({ kind, onOpen }: { kind: NewsKind; onOpen: (item: NewsItem) => void }) {
  const { t } = useTranslation();
  const feed = useNewsFeed(kind);
  const leads = (index: number) => index === 0 || kind === 'gallery';

  return (
    <Loaded query={feed}>
      {(items) => (
        <List
          items={items}
          kindOf={(_item, index) => String(leads(index))}
          onRefresh={feed.refetch}
          onEndReached={feed.more}
          empty={
            <EmptyState icon={newsIcons[kind]} title={t('news.none')} text={t('news.noneText')} />
          }
          draw={(item, index) => (
            <Touch testID="news-item" onPress={() => onOpen(item)}>
              {leads(index) ? (
                <Lead item={item} />
              ) : (
                <CardSlice first={index === 1} last={index === items.length - 1}>
                  <Brief item={item} />
                </CardSlice>
              )}
            </Touch>
          )}
        />
      )}
    </Loaded>
  );
}
