import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendarState } from '@/hooks/calendar';
import { joinWithDots } from '@/lib/names';
import { Icon } from '../ui/icon';
import { LinkRow } from '../ui/row';
import { Text } from '../ui/text';

/** The row of Settings that leads to calendar sync, and says where it writes. */
export function CalendarRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enabled, target } = useCalendarState();
  const where =
    enabled &&
    target &&
    joinWithDots(t(`calendar.${target.provider}`), !target.title.includes('@') && target.title);
  return (
    <LinkRow
      title={t('calendar.title')}
      leading={<Icon name="calendar-outline" tone="primaryText" />}
      trailing={
        <Text tone="muted" align="end" className="shrink">
          {where || t('calendar.off')}
        </Text>
      }
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
