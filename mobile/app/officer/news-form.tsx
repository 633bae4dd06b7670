import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ApiError } from '@tanawub/shared/api-errors';
import { TITLE_MAX, unwritten } from '@tanawub/shared/localized';
import {
  BODY_MAX,
  MAX_IMAGE_COUNT,
  newsInput,
  type NewsItem,
  type NewsKind,
} from '@tanawub/shared/news';
import { Article } from '@/components/news/article';
import { FormLoader } from '@/components/publishing/form-loader';
import { FormSection } from '@/components/publishing/form-section';
import { IMAGE_MAX_SIDE, ImagesField } from '@/components/publishing/images-field';
import { LanguageFields, useEditedLanguage } from '@/components/publishing/language-fields';
import { PublishPage } from '@/components/publishing/publish-page';
import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { Scroll } from '@/components/ui/page';
import { attachment } from '@/hooks/form';
import { useImagePicker } from '@/hooks/media';
import { usePublishForm } from '@/hooks/publishing';
import { useNow } from '@/hooks/time';
import { newsEndpoints } from '@/lib/api/news';
import { formatError } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';

const schema = newsInput
  .pick({ kind: true, title: true, body: true })
  .extend({
    date: newsInput.shape.date.unwrap(),
    place: newsInput.shape.place.unwrap(),
    images: z.array(attachment),
  })
  .refine(({ kind, images }) => kind !== 'gallery' || images.length > 0, {
    path: ['images'],
    error: () => formatError(new ApiError('gallery_empty')),
  });

const getInput = ({ images, ...values }: z.infer<typeof schema>) => ({
  ...values,
  imageKeys: images.map(({ key }) => key),
});

function NewsForm({ kind, initialItem }: { kind: NewsKind; initialItem?: NewsItem }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useEditedLanguage(initialItem?.title);
  const now = new Date(useNow()).toISOString();
  const { form, publication } = usePublishForm(
    {
      topic: 'news',
      endpoints: newsEndpoints,
      schema,
      getValues: (item) => ({
        kind,
        title: unwritten,
        body: unwritten,
        date: null,
        place: '',
        ...item,
        images: item?.imageKeys.map((key) => ({ key })) ?? [],
      }),
      getInput,
      getAttachments: ({ images }) => images,
    },
    initialItem,
  );
  const { control } = form;
  const picker = useImagePicker(IMAGE_MAX_SIDE, (image) =>
    form.setValue('images', [...form.getValues('images'), image], {
      shouldDirty: true,
      shouldValidate: true,
    }),
  );

  return (
    <PublishPage
      title={t(`news.${kind}`)}
      publication={publication}
      form={form}
      imagePicker={picker}
      renderPreview={(values) => (
        <Scroll>
          <Article
            item={{ ...getInput(values), publishedAt: initialItem?.publishedAt ?? now }}
            images={values.images}
            locale={locale}
          />
        </Scroll>
      )}
    >
      <LanguageFields
        control={control}
        heading={{ name: 'title', label: t('publish.title'), maxLength: TITLE_MAX }}
        body={{ name: 'body', label: t('publish.text'), maxLength: BODY_MAX }}
        locale={locale}
        onLocale={setLocale}
      />
      {kind === 'event' && (
        <FormSection title={t('publish.schedule')} aside={t('common.optional')}>
          <DayField
            control={control}
            name="date"
            label={t('roster.date')}
            clearLabel={t('publish.noDate')}
          />
          <FormField control={control} name="place" label={t('roster.location')} />
        </FormSection>
      )}
      <ImagesField control={control} name="images" picker={picker} maxCount={MAX_IMAGE_COUNT} />
    </PublishPage>
  );
}

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>) {
  const { t } = useTranslation();
  const { kind, newsId } = route.params;
  return (
    <FormLoader title={t(`news.${kind}`)} endpoints={newsEndpoints} id={newsId}>
      {(item) => <NewsForm kind={kind} initialItem={item} />}
    </FormLoader>
  );
}
