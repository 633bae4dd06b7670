import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@tanawub/shared/activities';
import { IconTile } from '../ui/avatar';
import { Badge } from '../ui/chip';
import { LinkRow } from '../ui/row';

/** An officer's link to the registrations of `activity`. */
export function RegistrationsRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={t('activities.registrations')}
      leading={<IconTile icon="people-outline" />}
      trailing={<Badge count={activity.registeredCount} />}
      onPress={() => navigation.navigate('Registrations', { activityId: activity.id })}
    />
  );
}
