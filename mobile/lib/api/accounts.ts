import {
  session,
  user,
  type AppleSignInInput,
  type PasswordResetInput,
  type PreferencesInput,
  type ProfileInput,
  type ResetRequestInput,
  type SignInInput,
  type SignUpInput,
} from '@tanawub/shared/accounts';
import { nothing, type Api } from './client';

export const signIn = (api: Api, input: SignInInput) => api.post(session, '/auth/signin', input);

export const signUp = (api: Api, input: SignUpInput) => api.post(session, '/auth/signup', input);

export const signInWithApple = (api: Api, input: AppleSignInInput) =>
  api.post(session, '/auth/apple', input);

export const requestResetCode = (api: Api, input: ResetRequestInput) =>
  api.post(nothing, '/auth/forgot', input);

export const resetPassword = (api: Api, input: PasswordResetInput) =>
  api.post(session, '/auth/reset', input);

export const deleteAccount = (api: Api) => api.delete(nothing, '/account');

/** Ends the session of `token`, whoever is signed in now. */
export const signOut = (api: Api, token: string) =>
  api.post(nothing, '/auth/signout', undefined, { headers: { Authorization: `Bearer ${token}` } });

export const confirmEmail = (api: Api, input: { code: string }) =>
  api.post(user, '/auth/confirm', input);

export const resendCode = (api: Api) => api.post(nothing, '/auth/resend');

export const correctEmail = (api: Api, input: { email: string }) =>
  api.put(user, '/account/email', input);

export const getAccount = (api: Api) => api.get(user, '/account');

export const saveProfile = (api: Api, input: ProfileInput) =>
  api.put(user, '/account/profile', input);

export const savePreferences = (api: Api, input: PreferencesInput) =>
  api.patch(user, '/account', input);
