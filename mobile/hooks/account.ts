import { useTranslation } from 'react-i18next';
import type { Session, User } from '@tanawub/shared/accounts';
import type { Locale } from '@tanawub/shared/fields';
import { confirmEmail, correctEmail, resendCode, saveProfile } from '@/lib/api/accounts';
import type { Api } from '@/lib/api/client';
import { useLook } from './look';
import { useRuntime } from './runtime';
import { useAction } from './server';

/** Any way of getting a session. The account then takes the phone's language, for its mail. */
export function useEnter<Input>(open: (api: Api, input: Input) => Promise<Session>) {
  const { account } = useRuntime();
  const { locale } = useLook();
  return useAction(open, {
    quiet: true,
    async apply(session) {
      await account.enter(session);
      if (session.user.locale !== locale) account.prefer({ locale });
    },
  });
}

function useAccountChange<Input>(send: (api: Api, input: Input) => Promise<User>, success: string) {
  return useAction(send, { apply: useRuntime().account.update, success });
}

export const useConfirmEmail = () =>
  useAccountChange(confirmEmail, useTranslation().t('account.confirmed'));

export const useCorrectEmail = () =>
  useAccountChange(correctEmail, useTranslation().t('account.codeSent'));

export const useSaveProfile = () =>
  useAccountChange(saveProfile, useTranslation().t('account.profileSent'));

export const useResendCode = () =>
  useAction(resendCode, { success: useTranslation().t('account.codeSent') });

export function useChooseLocale() {
  const { account, settings } = useRuntime();
  return (locale: Locale) => {
    account.prefer({ locale });
    settings.setState({ locale });
  };
}
