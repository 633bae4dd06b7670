import { Router } from 'express';
import {
  codeInput,
  emailInput,
  preferencesInput,
  profileInput,
  signInInput,
  signUpInput,
} from '@tanawub/shared/accounts';
import type { Context } from '../context';
import { accountOf } from '../middleware/caller';
import { byAccount, byEmail, byNetwork, throttle } from '../middleware/rate-limits';
import { confirmAddress, correctAddress, resendCode } from '../services/accounts/address';
import { signIn, signUp } from '../services/accounts/passwords';
import { savePreferences, saveProfile } from '../services/accounts/profile';
import { closeSession } from '../services/accounts/sessions';

export function accountRoutes(context: Context): Router {
  const router = Router();
  // Shared by both routes, since a repeated sign-up checks the password too.
  const wrongPasswords = throttle(10, byEmail, { skipSuccessfulRequests: true });
  const signUps = [throttle(300, byNetwork), throttle(5, byEmail)];
  const codeMails = throttle(5, byAccount);

  router.post('/auth/signup', ...signUps, wrongPasswords, async (req, res) => {
    res.status(201).json(await signUp(context, signUpInput.parse(req.body)));
  });

  router.post('/auth/signin', wrongPasswords, async (req, res) => {
    res.json(await signIn(context, signInInput.parse(req.body)));
  });

  router.post('/auth/signout', async (req, res) => {
    if (req.caller) await closeSession(context, req.caller.token);
    res.status(204).end();
  });

  router.post('/auth/confirm', async (req, res) => {
    res.json(await confirmAddress(context, accountOf(req), codeInput.parse(req.body).code));
  });

  router.post('/auth/resend', codeMails, async (req, res) => {
    await resendCode(context, accountOf(req));
    res.status(204).end();
  });

  router.get('/account', (req, res) => {
    res.json(accountOf(req));
  });

  router.patch('/account', async (req, res) => {
    res.json(await savePreferences(context, accountOf(req), preferencesInput.parse(req.body)));
  });

  router.put('/account/email', codeMails, async (req, res) => {
    res.json(await correctAddress(context, accountOf(req), emailInput.parse(req.body).email));
  });

  router.put('/account/profile', async (req, res) => {
    res.json(await saveProfile(context, accountOf(req), profileInput.parse(req.body)));
  });

  return router;
}
