import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '@/hooks/notifications';
import { IconButton } from '../ui/button';
import { Badge } from '../ui/chip';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        shape="round"
        icon="notifications-outline"
        label={count > 0 ? t('notifications.titleWithCount', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden className="pointer-events-none absolute -end-1 -top-1">
        <Badge count={count} />
      </View>
    </View>
  );
}
