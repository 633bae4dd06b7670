import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendarState } from '@/hooks/calendar';
import { useMember, useRuntime } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import { Button } from '../ui/button';
import { Hint, Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** How many shifts are in sync and since when, or why none are and the way out. */
export function SyncStatus() {
  const { t } = useTranslation();
  const { calendar, ports } = useRuntime();
  const words = useDateFormatter();
  const today = useToday();
  const { pause, syncedIds, syncedAt, unexplainedIds } = useCalendarState();

  return (
    <View className="gap-2 px-4 py-2.5">
      {pause && <Notice text={t(`calendar.${pause}`)} />}
      {pause === 'denied' && (
        <Button
          compact
          kind="soft"
          label={t('common.openSettings')}
          onPress={ports.openSystemSettings}
        />
      )}
      {!pause && !syncedAt && <Hint icon="sync" text={t('calendar.syncing')} />}
      {!pause && syncedAt && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Hint
            icon="checkmark-circle"
            tone="primaryText"
            text={t('calendar.inSync', { count: syncedIds.length })}
          />
          <Text variant="small" tone="muted">
            {words.moment(syncedAt, today)}
          </Text>
        </View>
      )}
      {unexplainedIds.length > 0 && (
        <>
          <Notice text={t('calendar.unexplained', { count: unexplainedIds.length })} />
          <Button
            compact
            kind="danger"
            label={t('calendar.removeThem')}
            onPress={() => calendar.settleUnexplained('remove')}
          />
          <Button
            compact
            kind="outlined"
            label={t('calendar.keepThem')}
            onPress={() => calendar.settleUnexplained('keep')}
          />
        </>
      )}
    </View>
  );
}

/** On the Roster tab: a sync that needs the user, or one that they had on another phone. */
export function SyncAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wanted = useMember()?.calendarSync;
  const { pause, enabled, unexplainedIds } = useCalendarState();
  const open = () => navigation.navigate('Calendar');

  const stuck = pause === 'denied' ? wanted : pause !== null && pause !== 'offline';
  if (stuck || unexplainedIds.length > 0)
    return <Notice text={t(stuck ? 'calendar.paused' : 'calendar.needsAnswer')} onPress={open} />;
  return (
    wanted &&
    enabled === null && (
      <Notice tint="green" icon="calendar-outline" text={t('calendar.offer')} onPress={open} />
    )
  );
}
