import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendarState } from '@/hooks/calendar';
import { isPaused } from '@/lib/calendar/state';
import { joinWithDots } from '@/lib/names';
import { Icon } from '../ui/icon';
import { LinkRow } from '../ui/row';
import { Text } from '../ui/text';

/** The row of Settings that opens calendar sync, and shows its status or its target. */
export function CalendarRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useCalendarState();

  function formatStatus() {
    const { enabled, target } = state;
    if (isPaused(state)) return t('calendar.pausedShort');
    if (!enabled) return t('calendar.off');
    if (!target) return t('calendar.on');
    // A primary calendar is named after its account's address, which is too long for the row.
    return joinWithDots(
      t(`calendar.${target.provider}`),
      !target.title.includes('@') && target.title,
    );
  }

  return (
    <LinkRow
      title={t('calendar.title')}
      leading={<Icon name="calendar-outline" tone="primaryText" />}
      trailing={
        <Text tone={isPaused(state) ? 'accentText' : 'muted'} align="end" className="shrink">
          {formatStatus()}
        </Text>
      }
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
