import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Activity } from '@tanawub/shared/activities';
import type { Locale } from '@tanawub/shared/fields';
import { useDateFormatter } from '@/hooks/time';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { DateTile } from '../ui/date-tile';
import { LocalizedPassage } from '../ui/localized-text';
import { Hint } from '../ui/notice';
import { PlaceHint } from '../ui/place-hint';
import { Bar } from '../ui/progress';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { SeatButton } from './seat-button';

const FEW_SEATS = 5;

interface SummaryProps {
  activity: Pick<Activity, 'title' | 'date' | 'time' | 'place'> & { registered?: boolean };
  locale?: Locale;
}

export function ActivitySummary({
  activity: { title, date, time, place, registered },
  locale,
}: SummaryProps) {
  const { t } = useTranslation();
  const day = useDateFormatter().day(date, 'dayMonth');
  return (
    <View className="flex-row items-start gap-3 px-4 py-3.5">
      <DateTile date={date} highlighted={registered} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <LocalizedPassage variant="headline" className="shrink" text={title} locale={locale} />
          {registered && <Chip tint="green" icon="checkmark" label={t('activities.registered')} />}
        </View>
        <Hint icon="time-outline" text={t('common.dayAt', { day, time })} />
        <PlaceHint place={place} />
      </View>
    </View>
  );
}

interface CardProps {
  activity: Activity;
  onOpen?: () => void;
  /** Replaces the Register button. */
  action?: ReactNode;
}

export function ActivityCard({ activity, onOpen, action }: CardProps) {
  const { t } = useTranslation();
  const { capacity, registeredCount } = activity;
  const freeCount = capacity - registeredCount;
  const isAlmostFull = freeCount > 0 && freeCount < FEW_SEATS;
  const barTone = isAlmostFull ? 'accent' : 'primary';
  const summary = <ActivitySummary activity={activity} />;

  return (
    <RowCard testID="activity" stripe={activity.registered && 'yours'} className="mb-3">
      {onOpen ? <Touch onPress={onOpen}>{summary}</Touch> : summary}
      <View className="flex-row items-center gap-4 px-4 py-3">
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text
              variant="small"
              weight="medium"
              tone={isAlmostFull ? 'accentText' : 'text'}
              className="shrink"
            >
              {freeCount > 0
                ? t('activities.seatsLeft', { count: freeCount })
                : t('activities.noSeat')}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              direction="ltr"
            >{`${registeredCount}/${capacity}`}</Text>
          </View>
          <Bar share={registeredCount / capacity} tone={freeCount > 0 ? barTone : 'control'} />
        </View>
        {action ?? <SeatButton key={activity.id} activity={activity} />}
      </View>
    </RowCard>
  );
}
