import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PASSWORD_MIN, signInInput, signUpInput } from '@tanawub/shared/accounts';
import { useEnter, useOpenPrivacyPage } from '@/hooks/account';
import { useCheckedForm } from '@/hooks/form';
import { useLook } from '@/hooks/look';
import { useRuntime } from '@/hooks/runtime';
import { signIn, signUp } from '@/lib/api/accounts';
import { formatError } from '@/lib/i18n';
import { Button, LinkButton } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { AccessPage } from './access-page';
import { AppleButton } from './apple-button';
import { keyboards } from './keyboards';
import { PasswordResetStep } from './password-reset-step';

export interface CredentialsStepProps {
  initialMode: 'signIn' | 'signUp' | 'reset';
  initialEmail: string;
}

/** Signs in or signs up. Switching between the two keeps what was typed. */
export function CredentialsStep({ initialMode, initialEmail }: CredentialsStepProps) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const [creating, setCreating] = useState(initialMode === 'signUp');
  const [resetEmail, setResetEmail] = useState(initialMode === 'reset' ? initialEmail : undefined);
  const { appleSignIn } = useRuntime().ports;
  const openPrivacyPage = useOpenPrivacyPage();
  const { control, handleSubmit, setFocus, clearErrors, getValues } = useCheckedForm(
    creating ? signUpInput : signInInput,
    { email: initialEmail, password: '' },
  );
  const enter = useEnter(creating ? signUp : signIn);
  const submit = handleSubmit((typed) => enter.mutate({ ...typed, locale }));
  const [mode, other] = creating
    ? (['signUp', 'signIn'] as const)
    : (['signIn', 'signUp'] as const);

  if (resetEmail !== undefined) {
    return <PasswordResetStep email={resetEmail} onBack={() => setResetEmail(undefined)} />;
  }
  return (
    <AccessPage title={t(`account.${mode}Title`)} text={t(`account.${mode}Text`)}>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        {...keyboards.email}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        hint={creating ? t('common.tooShort', { limit: String(PASSWORD_MIN) }) : undefined}
        {...(creating ? keyboards.newPassword : keyboards.password)}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {creating ? (
        <LinkButton
          icon="lock-closed-outline"
          label={t('account.privacyLink')}
          onPress={openPrivacyPage}
          className="-my-3 self-start"
        />
      ) : (
        <LinkButton
          label={t('account.forgotPassword')}
          onPress={() => setResetEmail(getValues('email'))}
          className="-my-3 self-end"
        />
      )}
      {enter.error && <Notice tint="red" text={formatError(enter.error)} />}
      <Button label={t(`account.${mode}`)} busy={enter.isPending} onPress={submit} />
      {appleSignIn && <AppleButton appleSignIn={appleSignIn} />}
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text tone="muted">{t(`account.${other}Question`)}</Text>
        <Touch
          className="min-h-11 justify-center"
          onPress={() => {
            enter.reset();
            clearErrors();
            setCreating(!creating);
          }}
        >
          <Text weight="bold" tone="primaryText">
            {t(`account.${other}`)}
          </Text>
        </Touch>
      </View>
    </AccessPage>
  );
}
