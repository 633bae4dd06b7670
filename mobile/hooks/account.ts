import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session, User } from '@tanawub/shared/accounts';
import type { Locale } from '@tanawub/shared/fields';
import { DELETE_ACCOUNT_MUTATION_KEY, isDeletingAccount } from '@/lib/account';
import {
  confirmEmail,
  correctEmail,
  deleteAccount,
  requestResetCode,
  resendCode,
  saveProfile,
} from '@/lib/api/accounts';
import type { Api } from '@/lib/api/client';
import { showToast } from '@/lib/feedback';
import { formatError } from '@/lib/i18n';
import { openLink } from '@/lib/links';
import { useLook } from './look';
import { useRuntime } from './runtime';
import { useApiMutation } from './server';

/** Any way of getting a session. The account then takes the phone's language, for its mail. */
export function useEnter<Input>(open: (api: Api, input: Input) => Promise<Session>) {
  const { account } = useRuntime();
  const { locale } = useLook();
  return useApiMutation(open, {
    quiet: true,
    async apply(session) {
      await account.enter(session);
      if (session.user.locale !== locale) account.prefer({ locale });
    },
  });
}

function useAccountChange<Input>(send: (api: Api, input: Input) => Promise<User>, success: string) {
  return useApiMutation(send, { apply: useRuntime().account.update, success });
}

export const useConfirmEmail = () =>
  useAccountChange(confirmEmail, useTranslation().t('account.confirmed'));

export const useCorrectEmail = () =>
  useAccountChange(correctEmail, useTranslation().t('account.checkInbox'));

export const useSaveProfile = () =>
  useAccountChange(saveProfile, useTranslation().t('account.profileSent'));

// Each request sends a new code, which invalidates the previous one.
const withoutRetry = { mutationOptions: { retry: false } } as const;

export const useResendCode = () =>
  useApiMutation(resendCode, {
    ...withoutRetry,
    success: useTranslation().t('account.checkInbox'),
  });

export function useRequestResetCode() {
  const { t } = useTranslation();
  const { locale } = useLook();
  return useApiMutation(
    (api, { email }: { email: string }) => requestResetCode(api, { email, locale }),
    {
      ...withoutRetry,
      success: t('account.checkInbox'),
    },
  );
}

/** `beforeSignOut` runs after the server has deleted the account, while its local data exists. */
export function useDeleteAccount(beforeSignOut: () => Promise<void>) {
  const { t } = useTranslation();
  const { account, api, session } = useRuntime();
  return useMutation({
    mutationKey: DELETE_ACCOUNT_MUTATION_KEY,
    async mutationFn() {
      const { user } = session.getState();
      await deleteAccount(api);
      await beforeSignOut();
      if (user) await account.clearLocalData(user);
    },
    onSuccess: () => showToast('success', t('deletion.done')),
    onError: (error) => showToast('error', formatError(error)),
  });
}

/** Says why the app has signed out, when the account was deleted on another phone. */
export function useRemoteDeletionToast(): void {
  const { apiErrors, queries } = useRuntime();
  useEffect(
    () =>
      apiErrors.subscribe(({ last }) => {
        if (last?.code === 'account_deleted' && !isDeletingAccount(queries))
          showToast('error', formatError(last));
      }),
    [apiErrors, queries],
  );
}

/** Returns a function that opens the server's privacy page in the system browser. */
export function useOpenPrivacyPage() {
  const { api } = useRuntime();
  const { locale } = useLook();
  return () => openLink(api.getSource(`/privacy?lang=${locale}`).uri);
}

export function useChooseLocale() {
  const { account, settings } = useRuntime();
  return (locale: Locale) => {
    account.prefer({ locale });
    settings.setState({ locale });
  };
}
