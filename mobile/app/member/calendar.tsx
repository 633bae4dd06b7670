import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY, MINUTE } from '@tanawub/shared/time';
import { useRemovalOffer } from '@/components/calendar/removal-offer';
import { SyncStatus } from '@/components/calendar/sync-status';
import { TargetChoice } from '@/components/calendar/target-choice';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Hint } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { isActive, reminders } from '@/lib/calendar/state';

function ReminderChoice() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const { reminder } = useCalendarState();

  function labelOf(minutes: number | null) {
    if (minutes === null) return t('calendar.noReminder');
    return minutes * MINUTE === DAY
      ? t('calendar.dayBefore')
      : t('calendar.hoursBefore', { hours: String(minutes / 60) });
  }

  return (
    <Section title={t('calendar.reminder')}>
      <Segmented
        label={t('calendar.reminder')}
        options={reminders.map((value) => ({ value, label: labelOf(value) }))}
        value={reminder}
        onChange={(chosen) => chosen !== reminder && void calendar.chooseReminder(chosen)}
      />
      <Hint icon="alarm-outline" text={t('calendar.reminderText')} className="pt-3" />
    </Section>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const { calendar, queries } = useRuntime();
  const state = useCalendarState();
  const { offer, removeIfAsked } = useRemovalOffer();
  const [turningOff, setTurningOff] = useState(false);
  const syncNow = useMutation({
    mutationFn: () =>
      Promise.all([calendar.sync(), queries.invalidateQueries({ queryKey: ['calendars'] })]),
  });
  const active = isActive(state);
  useEffect(() => calendar.acknowledge(), [calendar]);

  return (
    <StackPage
      title={t('calendar.title')}
      footer={
        active && (
          <Button
            icon="sync-outline"
            label={t('calendar.syncNow')}
            busy={syncNow.isPending}
            onPress={syncNow.mutate}
          />
        )
      }
    >
      <Scroll>
        <RowCard>
          <SwitchRow
            title={t('calendar.sync')}
            detail={t('calendar.syncText')}
            on={state.enabled === true}
            onChange={(on) => (on ? calendar.turnOn() : setTurningOff(true))}
            className="my-1"
          />
          {(active || state.pause) && <SyncStatus />}
        </RowCard>
        {active && <TargetChoice />}
        {state.enabled && <ReminderChoice />}
        <Hint icon="lock-closed-outline" text={t('calendar.whatIsCopied')} className="pt-4" />
      </Scroll>
      {turningOff && (
        <ConfirmSheet
          title={t('calendar.turnOff')}
          text={t('calendar.turnOffText')}
          actions={[
            { label: t('calendar.turnOff'), onPress: () => removeIfAsked().then(calendar.turnOff) },
          ]}
          onClose={() => setTurningOff(false)}
        >
          {offer}
        </ConfirmSheet>
      )}
    </StackPage>
  );
}
