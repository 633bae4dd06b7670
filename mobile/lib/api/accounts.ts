import {
  session,
  user,
  type PreferencesInput,
  type ProfileInput,
  type SignInInput,
  type SignUpInput,
} from '@tanawub/shared/accounts';
import { nothing, type Api } from './client';

export const signIn = (api: Api, input: SignInInput) => api.post(session, '/auth/signin', input);

export const signUp = (api: Api, input: SignUpInput) => api.post(session, '/auth/signup', input);

export const signOut = (api: Api) => api.post(nothing, '/auth/signout');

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
