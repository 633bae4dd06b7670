import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Locale } from '@tanawub/shared/fields';
import { readIn } from '@tanawub/shared/localized';
import type { NewsItem } from '@tanawub/shared/news';
import { useDateFormatter } from '@/hooks/time';
import type { Attachment } from '@/lib/api/upload';
import { Markdown } from '../ui/markdown';
import { AttachedPicture } from '../ui/picture';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';

export function Dateline({ item }: { item: Omit<NewsItem, 'id' | 'version' | 'date' | 'place'> }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="eyebrow" tone="accentText">
        {item.kind === 'gallery'
          ? t('news.photos', { count: item.imageKeys.length })
          : t(`news.${item.kind}`)}
      </Text>
      <Text variant="caption" tone="muted">
        {useDateFormatter().date(item.publishedAt)}
      </Text>
    </View>
  );
}

interface Props {
  item: Omit<NewsItem, 'id' | 'version' | 'date' | 'place'>;
  locale: Locale;
  /** In a preview, the images that have not been uploaded yet. */
  images?: Attachment[];
  onImage?: (index: number) => void;
}

export function Article({
  item,
  locale,
  images = item.imageKeys.map((key) => ({ key })),
  onImage,
}: Props) {
  const { t } = useTranslation();
  const covered = item.kind !== 'gallery';
  const pictures = images.map((image, index) => {
    const cover = covered && index === 0;
    return (
      <Touch
        key={image.key}
        aria-label={t('news.photoOf', { place: String(index + 1), total: String(images.length) })}
        disabled={!onImage}
        onPress={() => onImage?.(index)}
        className={cover ? 'pb-2' : 'w-1/3 p-1'}
      >
        <AttachedPicture
          image={image}
          size={cover ? 'medium' : 'thumb'}
          className={
            cover ? 'aspect-[16/10] rounded-card bg-fill' : 'aspect-square rounded-tile bg-fill'
          }
        />
      </Touch>
    );
  });

  return (
    <View className="gap-2">
      {covered && pictures[0]}
      <Dateline item={item} />
      <Passage role="heading" variant="title">
        {readIn(item.title, locale)}
      </Passage>
      <Markdown>{readIn(item.body, locale)}</Markdown>
      <View className="-mx-1 flex-row flex-wrap">{pictures.slice(covered ? 1 : 0)}</View>
    </View>
  );
}
