import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR, MINUTE } from '@tanawub/shared/time';
import { useCalendarState, usePhoneCalendars } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { useDateFormatter, useNow, useToday } from '@/hooks/time';
import { isSameCalendar, type Pause } from '@/lib/calendar/state';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

function SyncNowButton({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { calendar, queries } = useRuntime();
  const syncMutation = useMutation({
    mutationFn: () =>
      Promise.all([calendar.sync(), queries.invalidateQueries({ queryKey: ['calendars'] })]),
  });
  return (
    <Button
      compact
      kind="soft"
      icon="sync-outline"
      label={t('calendar.syncNow')}
      busy={syncMutation.isPending}
      onPress={syncMutation.mutate}
      className={className}
    />
  );
}

/** Suggests another calendar, from the target's account if it has one. */
function AlternativeTargetButton() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const { target } = useCalendarState();
  const candidates = (usePhoneCalendars().data ?? []).filter(
    (candidate) => candidate.state === 'usable' && !isSameCalendar(candidate, target),
  );
  const alternative =
    candidates.find(({ account }) => account === target?.account) ?? candidates[0];
  if (!alternative) return null;
  return (
    <Button
      compact
      label={t('calendar.useCalendar', { name: alternative.title })}
      onPress={() => calendar.chooseTarget(alternative)}
    />
  );
}

function PauseStatus({ pause }: { pause: Pause }) {
  const { t } = useTranslation();
  const { calendar, ports } = useRuntime();
  const { target } = useCalendarState();
  return (
    <View className="gap-2 px-4 py-3">
      <Notice text={t(`calendar.${pause}`, { name: target?.title ?? '' })} />
      {pause === 'unreadable' && <AlternativeTargetButton />}
      {pause === 'denied' ? (
        <>
          <Button compact label={t('common.openSettings')} onPress={ports.openSystemSettings} />
          <Button
            compact
            kind="outlined"
            label={t('calendar.leaveOff')}
            onPress={calendar.turnOff}
          />
        </>
      ) : (
        <SyncNowButton />
      )}
    </View>
  );
}

function LastCheck({ syncedAt }: { syncedAt: string }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const age = useNow() - Date.parse(syncedAt);

  function formatAge() {
    if (age < MINUTE) return t('calendar.checkedNow');
    if (age < HOUR) return t('calendar.checkedMinutesAgo', { count: Math.floor(age / MINUTE) });
    return formatter.moment(syncedAt, today);
  }

  return (
    <Text variant="small" tone="muted" className="ps-[22px]">
      {formatAge()}
    </Text>
  );
}

/** How many shifts are in sync and since when, or why sync is paused and how to resume it. */
export function SyncStatus() {
  const { t } = useTranslation();
  const { pause, syncedIds, syncedAt } = useCalendarState();
  if (pause) return <PauseStatus pause={pause} />;

  const count = syncedIds.length;
  const summary = count > 0 ? t('calendar.inSync', { count }) : t('calendar.nothingToSync');
  const tone = syncedAt ? 'primaryText' : 'muted';
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
      <View aria-live="polite" className="shrink grow-[100]">
        <View className="flex-row items-center gap-1.5">
          <Icon name={syncedAt ? 'checkmark-circle' : 'time-outline'} size={16} tone={tone} />
          <Text weight="medium" tone={tone} className="shrink">
            {syncedAt ? summary : t('calendar.syncing')}
          </Text>
        </View>
        {syncedAt && <LastCheck syncedAt={syncedAt} />}
      </View>
      <SyncNowButton className="grow" />
    </View>
  );
}
