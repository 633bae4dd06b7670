import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PASSWORD_MIN, signInInput, signUpInput } from '@tanawub/shared/accounts';
import { useEnter } from '@/hooks/account';
import { useCheckedForm } from '@/hooks/form';
import { useLook } from '@/hooks/look';
import { signIn, signUp } from '@/lib/api/accounts';
import { explain } from '@/lib/i18n';
import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { AccessPage } from './access-page';
import { keyboards } from './keyboards';

/** Signs in or signs up. Switching between the two keeps what was typed. */
export function CredentialsStep({ startCreating }: { startCreating: boolean }) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const [creating, setCreating] = useState(startCreating);
  const { control, handleSubmit, setFocus, clearErrors } = useCheckedForm(
    creating ? signUpInput : signInInput,
    { email: '', password: '' },
  );
  const enter = useEnter(creating ? signUp : signIn);
  const submit = handleSubmit((typed) => enter.mutate({ ...typed, locale }));
  const [mode, other] = creating
    ? (['signUp', 'signIn'] as const)
    : (['signIn', 'signUp'] as const);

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
      {enter.error && <Notice tint="red" text={explain(enter.error)} />}
      <Button label={t(`account.${mode}`)} busy={enter.isPending} onPress={submit} />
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
