import { useEffect } from 'react';
import { ConfirmStep } from '@/components/account/confirm-step';
import { CredentialsStep } from '@/components/account/credentials-step';
import { useUser } from '@/hooks/runtime';
import type { ScreenProps } from '@/lib/routes';
import { getNextSignUpStep } from '@/lib/stores/session';

/** Shows whichever step of getting in comes next, and closes when none is left. */
export function AccessScreen({ navigation, route }: ScreenProps<'Access'>) {
  const user = useUser();
  const step = user ? getNextSignUpStep(user) : 'credentials';

  useEffect(() => {
    if (step === 'profile') navigation.replace('Profile');
    if (step === undefined) navigation.goBack();
  }, [step, navigation]);

  if (user && step !== undefined) return <ConfirmStep email={user.email} />;
  return <CredentialsStep startCreating={route.params?.creating ?? false} />;
}
