import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMarkRead, useUnseenShiftChanges } from '@/hooks/notifications';
import { DismissibleNotice } from '../ui/dismissible-notice';

export function ShiftChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const { changes, notificationIds } = useUnseenShiftChanges();
  if (changes.length === 0) return null;

  return (
    <DismissibleNotice
      text={t('notifications.shiftChanges', { count: changes.length })}
      actionLabel={t('notifications.viewChanges')}
      onPress={() => navigation.navigate('Notifications')}
      dismissLabel={t('notifications.dismissChanges')}
      onDismiss={() => markRead({ ids: notificationIds })}
    />
  );
}
