import { useTranslation } from 'react-i18next';
import { calendarReminders } from '@tanawub/shared/accounts';
import { DAY, MINUTE } from '@tanawub/shared/time';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime, useUser } from '@/hooks/runtime';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';

export function ReminderChoice() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const unmigratedReminder = useCalendarState().reminder;
  const reminder = useUser()?.calendarReminder ?? unmigratedReminder;
  const choices = [null, ...calendarReminders];

  function formatReminder(minutes: number | null) {
    if (minutes === null) return t('calendar.noReminder');
    return minutes * MINUTE === DAY
      ? t('calendar.dayBefore')
      : t('calendar.hoursBefore', { hours: String(minutes / 60) });
  }

  return (
    <Section title={t('calendar.reminder')}>
      <Segmented
        label={t('calendar.reminder')}
        options={choices.map((value) => ({
          value,
          label: formatReminder(value),
        }))}
        value={choices.find((choice) => choice === reminder)}
        onChange={(chosen) => chosen !== reminder && void calendar.chooseReminder(chosen)}
      />
      <Hint icon="alarm-outline" text={t('calendar.reminderText')} className="pt-3" />
    </Section>
  );
}
