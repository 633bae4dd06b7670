import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Activity } from '@tanawub/shared/activities';
import type { Locale } from '@tanawub/shared/fields';
import { readIn } from '@tanawub/shared/localized';
import { useRegistration } from '@/hooks/activities';
import { useLook } from '@/hooks/look';
import { useMember, useOffline, useUser } from '@/hooks/runtime';
import { useNow, useDateFormatter } from '@/hooks/time';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { Hint } from '../ui/notice';
import { Bar } from '../ui/progress';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';

const FEW_SEATS = 5;

interface SummaryProps {
  activity: Pick<Activity, 'title' | 'date' | 'time' | 'place'> & { registered?: boolean };
  locale: Locale;
}

export function ActivitySummary({
  activity: { title, date, time, place, registered },
  locale,
}: SummaryProps) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  return (
    <View className="flex-row items-start gap-3 px-4 py-3.5">
      <View
        className={`min-w-[52px] items-center rounded-tile px-1.5 py-2 ${registered ? 'bg-primary-soft' : 'bg-fill'}`}
      >
        <Text variant="eyebrow" tone="muted">
          {words.day(date, 'weekday')}
        </Text>
        <Text variant="title" direction="ltr">
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Passage variant="headline" className="shrink">
            {readIn(title, locale)}
          </Passage>
          {registered && <Chip tint="green" icon="checkmark" label={t('activities.registered')} />}
        </View>
        <Hint
          icon="time-outline"
          text={t('common.dayAt', { day: words.day(date, 'dayMonth'), time })}
        />
        <Hint icon="location-outline" text={place} />
      </View>
    </View>
  );
}

function SeatButton({
  activity: { id, registered, registeredCount, capacity, startsAt },
}: {
  activity: Activity;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [user, member, offline] = [useUser(), useMember(), useOffline()];
  const started = Date.parse(startsAt) <= useNow();
  const seat = useRegistration();
  if (user && !member) return null;

  const closed = started ? 'started' : !registered && registeredCount >= capacity && 'full';
  return (
    <Button
      compact
      kind={registered ? 'outlined' : 'primary'}
      icon={offline && !closed ? 'cloud-offline-outline' : undefined}
      label={t(`activities.${closed || (registered ? 'unregister' : 'register')}`)}
      disabled={offline || Boolean(closed)}
      busy={seat.isPending}
      onPress={() =>
        member ? seat.mutate({ id, registered: !registered }) : navigation.navigate('Access')
      }
      className="min-w-32 max-w-[60%]"
    />
  );
}

export function ActivityCard({ activity, onOpen }: { activity: Activity; onOpen?: () => void }) {
  const { t } = useTranslation();
  const { capacity, registeredCount } = activity;
  const left = capacity - registeredCount;
  const scarce = left > 0 && left < FEW_SEATS;
  const open = scarce ? 'accent' : 'primary';
  const summary = <ActivitySummary activity={activity} locale={useLook().locale} />;

  return (
    <RowCard testID="activity" stripe={activity.registered && 'yours'} className="mb-3">
      {onOpen ? <Touch onPress={onOpen}>{summary}</Touch> : summary}
      <View className="flex-row items-center gap-4 px-4 py-3">
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text
              variant="small"
              weight="medium"
              tone={scarce ? 'accentText' : 'text'}
              className="shrink"
            >
              {left > 0 ? t('activities.seatsLeft', { count: left }) : t('activities.noSeat')}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              direction="ltr"
            >{`${registeredCount}/${capacity}`}</Text>
          </View>
          <Bar share={registeredCount / capacity} tone={left > 0 ? open : 'control'} />
        </View>
        <SeatButton key={activity.id} activity={activity} />
      </View>
    </RowCard>
  );
}
