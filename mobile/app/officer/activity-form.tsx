import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { activityInput, DESCRIPTION_MAX } from '@tanawub/shared/activities';
import { readIn, TITLE_MAX, unwritten } from '@tanawub/shared/localized';
import { latinDigits } from '@tanawub/shared/spelling';
import { readStartTime } from '@tanawub/shared/typed-time';
import { ActivitySummary } from '@/components/activities/activity-card';
import { ImagesField } from '@/components/publishing/images-field';
import { LanguageFields } from '@/components/publishing/language-fields';
import { PublishPage } from '@/components/publishing/publish-page';
import { IconTile } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Badge } from '@/components/ui/chip';
import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { Markdown } from '@/components/ui/markdown';
import { AttachedPicture } from '@/components/ui/picture';
import { LinkRow, SwitchRow } from '@/components/ui/row';
import { useActivityPublication } from '@/hooks/activities';
import { attachment, typedTime, useCheckedForm } from '@/hooks/form';
import { useLook } from '@/hooks/look';
import type { ScreenProps } from '@/lib/routes';

const typedActivity = activityInput.omit({ id: true, imageKey: true }).extend({
  time: typedTime(readStartTime),
  capacity: z
    .string()
    .min(1)
    .transform((typed) => Number(latinDigits(typed)))
    .pipe(activityInput.shape.capacity),
  images: z.array(attachment),
});

const blank = {
  title: unwritten,
  description: unwritten,
  date: '',
  time: '',
  place: '',
  public: false,
};

const prepare = ({ images, ...values }: z.infer<typeof typedActivity>) => ({
  input: { ...values, imageKey: images[0]?.key ?? null },
  files: images,
});

export function ActivityFormScreen({ navigation, route }: ScreenProps<'ActivityForm'>) {
  const { t } = useTranslation();
  const { activity } = route.params;
  const [locale, setLocale] = useState(useLook().locale);
  const images = activity?.imageKey ? [{ key: activity.imageKey }] : [];
  const form = useCheckedForm(typedActivity, {
    ...blank,
    ...activity,
    capacity: String(activity?.capacity ?? ''),
    images,
  });
  const { control } = form;

  return (
    <PublishPage
      title={t('activities.one')}
      publication={useActivityPublication(activity?.id)}
      form={form}
      prepare={prepare}
      preview={(values) => (
        <View className="gap-3">
          {values.images[0] && (
            <AttachedPicture
              restricted
              image={values.images[0]}
              size="medium"
              className="aspect-[2] rounded-card"
            />
          )}
          <Card>
            <ActivitySummary activity={values} locale={locale} />
          </Card>
          <Markdown>{readIn(values.description, locale)}</Markdown>
        </View>
      )}
    >
      {activity && (
        <Card>
          <LinkRow
            title={t('activities.registrations')}
            leading={<IconTile icon="people-outline" />}
            trailing={<Badge count={activity.registeredCount} />}
            onPress={() => navigation.navigate('Registrations', { activityId: activity.id })}
          />
        </Card>
      )}
      <LanguageFields
        control={control}
        heading={{ name: 'title', label: t('publish.title'), maxLength: TITLE_MAX }}
        body={{ name: 'description', label: t('publish.text'), maxLength: DESCRIPTION_MAX }}
        locale={locale}
        onLocale={setLocale}
      />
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
      <ImagesField control={control} name="images" most={1} />
    </PublishPage>
  );
}
