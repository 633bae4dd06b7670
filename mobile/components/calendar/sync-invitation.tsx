import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { DismissibleNotice } from '../ui/dismissible-notice';

/** Rendered until the member dismisses it or opens the calendar settings. */
export function SyncInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar } = useRuntime();
  if (useCalendarState().enabled !== null) return null;
  return (
    <View className="mt-3">
      <DismissibleNotice
        tint="green"
        icon="calendar-outline"
        text={t('calendar.introTitle')}
        actionLabel={t('calendar.setUp')}
        onPress={() => navigation.navigate('Calendar')}
        dismissLabel={t('calendar.dismiss')}
        onDismiss={calendar.dismissInvitation}
      />
    </View>
  );
}
