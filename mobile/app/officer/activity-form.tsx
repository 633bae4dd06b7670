import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { activityInput, DESCRIPTION_MAX, type Activity } from '@tanawub/shared/activities';
import type { Locale } from '@tanawub/shared/fields';
import { TITLE_MAX, unwritten } from '@tanawub/shared/localized';
import { latinDigits } from '@tanawub/shared/spelling';
import { readStartTime } from '@tanawub/shared/typed-time';
import { ActivitySummary } from '@/components/activities/activity-card';
import { RegistrationsRow } from '@/components/activities/registrations-row';
import { FormLoader } from '@/components/publishing/form-loader';
import { FormSection } from '@/components/publishing/form-section';
import { IMAGE_MAX_SIDE, ImagesField } from '@/components/publishing/images-field';
import { LanguageFields, useEditedLanguage } from '@/components/publishing/language-fields';
import { PublishPage } from '@/components/publishing/publish-page';
import { Card } from '@/components/ui/card';
import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { LocalizedMarkdown } from '@/components/ui/localized-text';
import { Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { Poster } from '@/components/ui/poster';
import { SwitchRow } from '@/components/ui/row';
import { useFetchedActivity } from '@/hooks/activities';
import { attachment, typedTime } from '@/hooks/form';
import { useImagePicker } from '@/hooks/media';
import { usePublishForm } from '@/hooks/publishing';
import { activityEndpoints } from '@/lib/api/activities';
import type { ScreenProps } from '@/lib/routes';

const schema = activityInput.omit({ id: true, imageKey: true }).extend({
  time: typedTime(readStartTime),
  capacity: z
    .string()
    .min(1)
    .transform((input) => Number(latinDigits(input)))
    .pipe(activityInput.shape.capacity),
  images: z.array(attachment),
});

const getValues = (activity?: Activity) => ({
  title: unwritten,
  description: unwritten,
  date: '',
  time: '',
  place: '',
  public: false,
  ...activity,
  capacity: String(activity?.capacity ?? ''),
  images: activity?.imageKey ? [{ key: activity.imageKey }] : [],
});

function Preview({ values, locale }: { values: z.infer<typeof schema>; locale: Locale }) {
  const { t } = useTranslation();
  const image = values.images.at(-1);
  return (
    <Scroll>
      <View className="gap-3">
        {image && <Poster restricted image={image} label={t('publish.poster')} />}
        <Card>
          <ActivitySummary activity={values} locale={locale} />
        </Card>
        <LocalizedMarkdown text={values.description} locale={locale} />
      </View>
    </Scroll>
  );
}

/** Fetches the count again, since members can register while the form is open. */
function RemovalWarning({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const count = (useFetchedActivity(activity.id).data ?? activity).registeredCount;
  return (
    <Notice
      icon="people"
      tint={count > 0 ? 'gold' : 'neutral'}
      text={count > 0 ? t('activities.registeredCount', { count }) : t('activities.noRegistration')}
      className="mb-2"
    />
  );
}

function ActivityForm({ initialActivity }: { initialActivity?: Activity }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useEditedLanguage(initialActivity?.title);
  const { form, item, publication } = usePublishForm(
    {
      topic: 'activities',
      endpoints: activityEndpoints,
      schema,
      getValues,
      // A merge of two officers' edits can leave two images, of which the last is this officer's.
      getInput: ({ images, ...values }) => ({ ...values, imageKey: images.at(-1)?.key ?? null }),
      getAttachments: ({ images }) => images,
      errorFields: { activity_in_past: 'date', capacity_too_low: 'capacity' },
    },
    initialActivity,
  );
  const { control } = form;
  const picker = useImagePicker(IMAGE_MAX_SIDE, (image) =>
    form.setValue('images', [image], { shouldDirty: true }),
  );

  return (
    <PublishPage
      title={t('activities.one')}
      publication={publication}
      form={form}
      imagePicker={picker}
      renderPreview={(values) => <Preview values={values} locale={locale} />}
      removalWarning={item && <RemovalWarning activity={item} />}
    >
      {item && (
        <Card>
          <RegistrationsRow activity={item} />
        </Card>
      )}
      <LanguageFields
        control={control}
        heading={{ name: 'title', label: t('publish.title'), maxLength: TITLE_MAX }}
        body={{ name: 'description', label: t('publish.text'), maxLength: DESCRIPTION_MAX }}
        locale={locale}
        onLocale={setLocale}
      />
      <FormSection title={t('publish.schedule')}>
        <DayField control={control} name="date" label={t('roster.date')} />
        <View className="flex-row gap-3">
          <FormField
            control={control}
            name="time"
            label={t('roster.start')}
            placeholder="17:00"
            keyboardType="numbers-and-punctuation"
            className="flex-1"
          />
          <FormField
            control={control}
            name="capacity"
            label={t('activities.capacity')}
            inputMode="numeric"
            className="flex-1"
          />
        </View>
        <FormField control={control} name="place" label={t('roster.location')} />
        <Card>
          <Controller
            control={control}
            name="public"
            render={({ field }) => (
              <SwitchRow
                title={t('activities.public')}
                detail={t('activities.publicText')}
                on={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </FormSection>
      <ImagesField control={control} name="images" picker={picker} maxCount={1} />
    </PublishPage>
  );
}

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>) {
  const { t } = useTranslation();
  const { activityId } = route.params;
  return (
    <FormLoader title={t('activities.one')} endpoints={activityEndpoints} id={activityId}>
      {(activity) => <ActivityForm initialActivity={activity} />}
    </FormLoader>
  );
}
