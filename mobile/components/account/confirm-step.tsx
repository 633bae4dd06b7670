import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeInput, emailInput } from '@tanawub/shared/accounts';
import { leftToRight } from '@tanawub/shared/spelling';
import { useConfirmEmail, useCorrectEmail, useResendCode } from '@/hooks/account';
import { useCheckedForm } from '@/hooks/form';
import { Button, LinkButton } from '../ui/button';
import { Card } from '../ui/card';
import { FormField } from '../ui/form-field';
import { Text } from '../ui/text';
import { AccessPage } from './access-page';
import { keyboards } from './keyboards';

function CorrectAddress({ email, onDone }: { email: string; onDone: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useCheckedForm(emailInput, { email });
  const correct = useCorrectEmail();
  const submit = handleSubmit((typed) => correct.mutate(typed, { onSuccess: onDone }));
  return (
    <AccessPage title={t('account.correctEmail')} text={t('account.correctEmailText')}>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        {...keyboards.email}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('account.sendCode')} busy={correct.isPending} onPress={submit} />
      <LinkButton label={t('common.back')} onPress={onDone} />
    </AccessPage>
  );
}

interface Props {
  email: string;
  /** Abandons this sign-up, for someone whose address already has an account. */
  onUseExistingAccount: (mode: 'signIn' | 'reset') => void;
}

export function ConfirmStep({ email, onUseExistingAccount }: Props) {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const { control, handleSubmit } = useCheckedForm(codeInput, { code: '' });
  const confirm = useConfirmEmail();
  const resend = useResendCode();
  const submit = handleSubmit((typed) => confirm.mutate(typed));

  if (correcting) return <CorrectAddress email={email} onDone={() => setCorrecting(false)} />;
  return (
    <AccessPage
      title={t('account.confirmTitle')}
      text={t('account.confirmText', { email: leftToRight(email) })}
    >
      <FormField
        control={control}
        name="code"
        label={t('account.code')}
        {...keyboards.code}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('account.confirm')} busy={confirm.isPending} onPress={submit} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <LinkButton label={t('account.resend')} onPress={resend.mutate} />
        <LinkButton label={t('account.correctEmail')} onPress={() => setCorrecting(true)} />
      </View>
      <Card className="px-4 pt-3">
        <Text weight="medium">{t('account.signInQuestion')}</Text>
        <Text variant="small" tone="muted">
          {t('account.noCodeIfTaken')}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <LinkButton label={t('account.signIn')} onPress={() => onUseExistingAccount('signIn')} />
          <LinkButton
            label={t('account.forgotPassword')}
            onPress={() => onUseExistingAccount('reset')}
          />
        </View>
      </Card>
    </AccessPage>
  );
}
