import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkRead, useUnseenShiftChanges } from '@/hooks/notifications';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

export function ShiftChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const { changes, notificationIds } = useUnseenShiftChanges();
  if (changes.length === 0) return null;

  return (
    <View className="flex-row items-center rounded-control bg-accent-soft">
      <Touch
        onPress={() => navigation.navigate('Notifications')}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-1.5"
      >
        <Icon name="alert-circle" size={18} tone="accentText" />
        <Text weight="medium" tone="accentText" className="flex-1">
          {t('notifications.shiftChanges', { count: changes.length })}
        </Text>
        <Text variant="small" weight="bold" tone="accentText">
          {t('notifications.viewChanges')}
        </Text>
      </Touch>
      <View className="h-5 w-px bg-accent opacity-50" />
      <IconButton
        icon="close"
        tone="accentText"
        label={t('notifications.dismissChanges')}
        onPress={() => markRead({ ids: notificationIds })}
      />
    </View>
  );
}
