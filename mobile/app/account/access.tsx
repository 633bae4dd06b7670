import { useEffect, useState } from 'react';
import { ConfirmStep } from '@/components/account/confirm-step';
import { CredentialsStep, type CredentialsStepProps } from '@/components/account/credentials-step';
import { useRuntime, useUser } from '@/hooks/runtime';
import type { ScreenProps } from '@/lib/routes';
import { getNextSignUpStep } from '@/lib/stores/session';

/** Shows whichever step of getting in comes next, and closes when none is left. */
export function AccessScreen({ navigation, route }: ScreenProps<'Access'>) {
  const { account } = useRuntime();
  const user = useUser();
  const [credentialsProps, setCredentialsProps] = useState<CredentialsStepProps>({
    initialMode: route.params?.creating ? 'signUp' : 'signIn',
    initialEmail: '',
  });
  const step = user ? getNextSignUpStep(user) : 'credentials';

  useEffect(() => {
    if (step === 'profile') navigation.replace('Profile');
    if (step === undefined) navigation.goBack();
  }, [step, navigation]);

  if (!user || step === undefined) return <CredentialsStep {...credentialsProps} />;
  return (
    <ConfirmStep
      email={user.email}
      onUseExistingAccount={(initialMode) => {
        setCredentialsProps({ initialMode, initialEmail: user.email });
        void account.signOut();
      }}
    />
  );
}
