import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Locale } from '@tanawub/shared/fields';
import type { NewsItem } from '@tanawub/shared/news';
import { useDateFormatter } from '@/hooks/time';
import type { Attachment } from '@/lib/api/upload';
import { Card } from '../ui/card';
import { DateTile } from '../ui/date-tile';
import { LocalizedMarkdown, LocalizedPassage } from '../ui/localized-text';
import { Hint } from '../ui/notice';
import { AttachedPicture } from '../ui/picture';
import { PlaceHint } from '../ui/place-hint';
import { Poster } from '../ui/poster';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

type NewsContent = Omit<NewsItem, 'id' | 'version'>;

/** An event's publication date is labelled, so that it is not read as the event's own date. */
export function usePublicationDate({ kind, publishedAt }: NewsContent): string {
  const { t } = useTranslation();
  const date = useDateFormatter().date(publishedAt);
  return kind === 'event' ? t('news.publishedOn', { date }) : date;
}

export function Dateline({ item }: { item: NewsContent }) {
  const { t } = useTranslation();
  const publicationDate = usePublicationDate(item);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="eyebrow" tone="accentText">
        {item.kind === 'gallery'
          ? t('news.photos', { count: item.imageKeys.length })
          : t(`news.${item.kind}`)}
      </Text>
      {!item.date && (
        <Text variant="caption" tone="muted">
          {publicationDate}
        </Text>
      )}
    </View>
  );
}

/** Both fields are undefined in a feed that release 1.0 stored on the phone. */
export function EventSchedule({ item: { date, place } }: { item: NewsContent }) {
  const formatter = useDateFormatter();
  return (
    <>
      {date ? (
        <Hint icon="calendar-outline" tone="primaryText" text={formatter.day(date, 'longDate')} />
      ) : null}
      {place ? <PlaceHint place={place} /> : null}
    </>
  );
}

interface Props {
  item: NewsContent;
  locale?: Locale;
  /** In a preview, the images that have not been uploaded yet. */
  images?: Attachment[];
  onOpenImage?: (index: number) => void;
}

export function Article({
  item,
  locale,
  images = item.imageKeys.map((key) => ({ key })),
  onOpenImage,
}: Props) {
  const { t } = useTranslation();
  const cover = item.kind === 'gallery' ? undefined : images[0];
  const getImageLabel = (index: number) =>
    t('news.photoOf', { place: String(index + 1), total: String(images.length) });

  const thumbnails = images.map((image, index) => (
    <Touch
      key={image.key}
      aria-label={getImageLabel(index)}
      disabled={!onOpenImage}
      onPress={() => onOpenImage?.(index)}
      className="w-1/3 p-1"
    >
      <AttachedPicture image={image} size="thumb" className="aspect-square rounded-tile bg-fill" />
    </Touch>
  ));

  return (
    <View className="gap-2">
      {cover && (
        <View className="pb-2">
          <Poster
            image={cover}
            label={getImageLabel(0)}
            onOpen={onOpenImage && (() => onOpenImage(0))}
          />
        </View>
      )}
      <Dateline item={item} />
      <LocalizedPassage role="heading" variant="title" text={item.title} locale={locale} />
      {item.date || item.place ? (
        <Card className="my-1 flex-row items-center gap-3 px-4 py-3">
          {item.date ? <DateTile highlighted date={item.date} /> : null}
          <View className="flex-1 gap-0.5">
            <EventSchedule item={item} />
          </View>
        </Card>
      ) : null}
      <LocalizedMarkdown text={item.body} locale={locale} />
      <View className="-mx-1 flex-row flex-wrap">{thumbnails.slice(cover ? 1 : 0)}</View>
    </View>
  );
}
