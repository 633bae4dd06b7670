import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { TITLE_MAX, unwritten } from '@tanawub/shared/localized';
import {
  BODY_MAX,
  MOST_IMAGES,
  newsInput,
  type NewsItem,
  type NewsKind,
} from '@tanawub/shared/news';
import { Article } from '@/components/news/article';
import { ImagesField } from '@/components/publishing/images-field';
import { LanguageFields } from '@/components/publishing/language-fields';
import { PublishPage } from '@/components/publishing/publish-page';
import { StackPage } from '@/components/ui/page';
import { Loaded } from '@/components/ui/states';
import { attachment, useCheckedForm } from '@/hooks/form';
import { useLook } from '@/hooks/look';
import { useCurrentNewsItem, useNewsPublication } from '@/hooks/news';
import { useNow } from '@/hooks/time';
import type { ScreenProps } from '@/lib/routes';

const typedNews = newsInput
  .pick({ kind: true, title: true, body: true })
  .extend({ images: z.array(attachment) });

const prepare = ({ images, ...texts }: z.infer<typeof typedNews>) => ({
  input: { ...texts, imageKeys: images.map(({ key }) => key) },
  files: images,
});

function NewsForm({ kind, item }: { kind: NewsKind; item?: NewsItem }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useState(useLook().locale);
  const now = new Date(useNow()).toISOString();
  const images = item?.imageKeys.map((key) => ({ key })) ?? [];
  const form = useCheckedForm(typedNews, {
    kind,
    title: unwritten,
    body: unwritten,
    ...item,
    images,
  });

  return (
    <PublishPage
      title={t(`news.${kind}`)}
      publication={useNewsPublication(item?.id)}
      form={form}
      prepare={prepare}
      preview={(values) => (
        <Article
          item={{ ...prepare(values).input, publishedAt: item?.publishedAt ?? now }}
          images={values.images}
          locale={locale}
        />
      )}
    >
      <LanguageFields
        control={form.control}
        heading={{ name: 'title', label: t('publish.title'), maxLength: TITLE_MAX }}
        body={{ name: 'body', label: t('publish.text'), maxLength: BODY_MAX }}
        locale={locale}
        onLocale={setLocale}
      />
      <ImagesField control={form.control} name="images" most={MOST_IMAGES} />
    </PublishPage>
  );
}

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>) {
  const { t } = useTranslation();
  const { kind, itemId } = route.params;
  const query = useCurrentNewsItem(itemId);
  if (!itemId || query.data) return <NewsForm kind={kind} item={query.data} />;
  return (
    <StackPage title={t(`news.${kind}`)}>
      <Loaded query={query}>{() => null}</Loaded>
    </StackPage>
  );
}
