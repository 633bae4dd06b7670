import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { emailInput, PASSWORD_MIN, passwordResetInput } from '@tanawub/shared/accounts';
import { leftToRight } from '@tanawub/shared/spelling';
import { useEnter, useRequestResetCode } from '@/hooks/account';
import { useCheckedForm } from '@/hooks/form';
import { resetPassword } from '@/lib/api/accounts';
import { formatError } from '@/lib/i18n';
import { Button, LinkButton } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Hint, Notice } from '../ui/notice';
import { AccessPage } from './access-page';
import { keyboards } from './keyboards';

interface Props {
  email: string;
  onBack: () => void;
}

function NewPasswordForm({ email, onBack }: Props) {
  const { t } = useTranslation();
  const resetMutation = useEnter(resetPassword);
  const codeMutation = useRequestResetCode();
  const { control, handleSubmit } = useCheckedForm(passwordResetInput, {
    email,
    code: '',
    password: '',
  });
  const submitForm = handleSubmit((values) => resetMutation.mutate(values));

  return (
    <AccessPage
      title={t('account.resetTitle')}
      text={t('account.resetText', { email: leftToRight(email) })}
    >
      <FormField control={control} name="code" label={t('account.code')} {...keyboards.code} />
      <FormField
        control={control}
        name="password"
        label={t('account.newPassword')}
        hint={t('common.tooShort', { limit: String(PASSWORD_MIN) })}
        {...keyboards.newPassword}
        onSubmitEditing={() => void submitForm()}
      />
      <Hint text={t('account.resetSignsOut')} />
      {resetMutation.error && <Notice tint="red" text={formatError(resetMutation.error)} />}
      <Button
        label={t('account.savePassword')}
        busy={resetMutation.isPending}
        onPress={submitForm}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <LinkButton label={t('account.resend')} onPress={() => codeMutation.mutate({ email })} />
        <LinkButton label={t('account.correctEmail')} onPress={onBack} />
      </View>
    </AccessPage>
  );
}

/** Asks for the address, then for the e-mailed code and a new password. */
export function PasswordResetStep({ email, onBack }: Props) {
  const { t } = useTranslation();
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const codeMutation = useRequestResetCode();
  const { control, handleSubmit } = useCheckedForm(emailInput, { email });
  const submitForm = handleSubmit((values) =>
    codeMutation.mutate(values, { onSuccess: () => setRecipientEmail(values.email) }),
  );

  if (recipientEmail) {
    return <NewPasswordForm email={recipientEmail} onBack={() => setRecipientEmail(undefined)} />;
  }
  return (
    <AccessPage title={t('account.forgotPassword')} text={t('account.forgotPasswordText')}>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        {...keyboards.email}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('account.sendCode')} busy={codeMutation.isPending} onPress={submitForm} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <LinkButton label={t('common.back')} onPress={onBack} />
        <LinkButton
          label={t('account.haveCode')}
          onPress={handleSubmit((values) => setRecipientEmail(values.email))}
        />
      </View>
    </AccessPage>
  );
}
