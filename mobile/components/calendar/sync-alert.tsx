import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { isActive, isPaused } from '@/lib/calendar/state';
import { DismissibleNotice } from '../ui/dismissible-notice';
import { Notice } from '../ui/notice';

/** On the Roster tab: the most urgent sync problem, if there is one. */
export function SyncAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar } = useRuntime();
  const state = useCalendarState();
  const openSettings = () => navigation.navigate('Calendar');

  // A user who declined the first permission prompt has no events that could be outdated.
  if (state.pause === 'denied' && !state.target) return null;
  if (isPaused(state)) return <Notice text={t('calendar.paused')} onPress={openSettings} />;
  if (state.orphans.length > 0)
    return <Notice text={t('calendar.needsAnswer')} onPress={openSettings} />;
  if (isActive(state) && state.copies.length > 0 && !state.areCopiesDismissed) {
    return (
      <DismissibleNotice
        icon="copy-outline"
        text={t('calendar.copiesAlert')}
        actionLabel={t('calendar.view')}
        onPress={openSettings}
        dismissLabel={t('calendar.dismiss')}
        onDismiss={calendar.dismissCopies}
      />
    );
  }
  return null;
}
