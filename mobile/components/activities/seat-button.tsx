import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@tanawub/shared/activities';
import { useRegistration } from '@/hooks/activities';
import { useMember, useOffline, useUser } from '@/hooks/runtime';
import { useNow } from '@/hooks/time';
import { Button } from '../ui/button';
import { ConfirmedButton } from '../ui/confirmed-button';

export function SeatButton({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { id, registered, registeredCount, capacity, startsAt } = activity;
  const navigation = useNavigation();
  const [user, member, isOffline] = [useUser(), useMember(), useOffline()];
  const hasStarted = Date.parse(startsAt) <= useNow();
  const registration = useRegistration();
  if (user && !member) return null;

  const isFull = !registered && registeredCount >= capacity;
  const closedReason = hasStarted ? 'started' : isFull && 'full';
  const buttonProps = {
    compact: true,
    icon: isOffline && !closedReason ? 'cloud-offline-outline' : undefined,
    disabled: isOffline || Boolean(closedReason),
    busy: registration.isPending,
    className: 'min-w-32 max-w-[60%]',
  } as const;

  if (registered && !hasStarted) {
    return (
      <ConfirmedButton
        {...buttonProps}
        kind="outlined"
        label={t('activities.unregister')}
        warning={t('activities.unregisterText')}
        onPress={() => registration.mutate({ id, registered: false })}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      label={t(`activities.${closedReason || 'register'}`)}
      onPress={() =>
        member ? registration.mutate({ id, registered: true }) : navigation.navigate('Access')
      }
    />
  );
}
