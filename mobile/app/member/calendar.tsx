import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CopiesCard, OrphansCard } from '@/components/calendar/problem-cards';
import { ReminderChoice } from '@/components/calendar/reminder-choice';
import { SyncIntro } from '@/components/calendar/sync-intro';
import { SyncSwitch } from '@/components/calendar/sync-switch';
import { TargetChoice } from '@/components/calendar/target-choice';
import { Hint } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { isActive } from '@/lib/calendar/state';

function PrivacyHint() {
  const { t } = useTranslation();
  return <Hint icon="lock-closed-outline" text={t('calendar.whatIsCopied')} className="pt-3" />;
}

/** Only the introduction scrolls, so that the switch is visible on a small screen. */
function InactiveContent() {
  return (
    <>
      <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="px-4 pt-1">
        <SyncIntro />
      </ScrollView>
      <View className="px-4 py-3">
        <SyncSwitch />
        <PrivacyHint />
      </View>
    </>
  );
}

function ActiveContent() {
  const { enabled, pause, orphans, copies } = useCalendarState();
  return (
    <Scroll>
      <SyncSwitch />
      {orphans.length > 0 && <OrphansCard orphans={orphans} />}
      {copies.map((report) => (
        <CopiesCard key={report.calendar.id} report={report} />
      ))}
      {pause !== 'denied' && <TargetChoice />}
      {enabled ? <ReminderChoice /> : <SyncIntro className="mt-3" />}
      <PrivacyHint />
    </Scroll>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const state = useCalendarState();

  useEffect(() => {
    calendar.dismissInvitation();
    void calendar.sync();
  }, [calendar]);

  return (
    <StackPage title={t('calendar.title')}>
      {isActive(state) ? <ActiveContent /> : <InactiveContent />}
    </StackPage>
  );
}
