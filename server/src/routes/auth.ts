import { Router } from 'express';
import {
  appleSignInInput,
  passwordResetInput,
  resetRequestInput,
  signInInput,
  signUpInput,
} from '@tanawub/shared/accounts';
import { DAY } from '@tanawub/shared/time';
import type { Context } from '../context';
import { parseInput } from '../middleware/input';
import { byEmail, byNetwork, throttle } from '../middleware/rate-limits';
import { signInWithApple } from '../services/accounts/apple';
import { requestPasswordReset, resetPassword } from '../services/accounts/password-reset';
import { signIn, signUp } from '../services/accounts/passwords';
import { closeSession } from '../services/accounts/sessions';

/** A whole hospital can sign up from one address on launch day, and some requests are retries. */
const NETWORK_LIMIT = 3000;

const failuresOnly = { skipSuccessfulRequests: true };

/** The routes that open and close sessions. None of them requires a session. */
export function createAuthRouter(context: Context): Router {
  const router = Router();
  // Shared by sign-in and sign-up, because a repeated sign-up also checks the password.
  const passwordLimiter = throttle(10, byEmail, failuresOnly);
  const signUpLimiters = [
    throttle(NETWORK_LIMIT, byNetwork),
    throttle(5, byEmail),
    passwordLimiter,
  ];
  // Each code allows five attempts, so the daily limit bounds the guesses per address.
  const resetMailLimiters = [
    throttle(NETWORK_LIMIT, byNetwork),
    throttle(5, byEmail),
    throttle(10, byEmail, { windowMs: DAY }),
  ];

  router.post('/auth/signup', ...signUpLimiters, async (req, res) => {
    res.status(201).json(await signUp(context, parseInput(signUpInput, req.body)));
  });

  router.post('/auth/signin', passwordLimiter, async (req, res) => {
    res.json(await signIn(context, parseInput(signInInput, req.body)));
  });

  router.post('/auth/apple', throttle(NETWORK_LIMIT, byNetwork, failuresOnly), async (req, res) => {
    res.json(await signInWithApple(context, parseInput(appleSignInInput, req.body)));
  });

  router.post('/auth/forgot', ...resetMailLimiters, async (req, res) => {
    await requestPasswordReset(context, parseInput(resetRequestInput, req.body));
    res.status(204).end();
  });

  router.post('/auth/reset', throttle(10, byEmail, failuresOnly), async (req, res) => {
    const session = await resetPassword(context, parseInput(passwordResetInput, req.body));
    passwordLimiter.resetKey(byEmail(req));
    res.json(session);
  });

  router.post('/auth/signout', async (req, res) => {
    if (req.caller) await closeSession(context, req.caller.token);
    res.status(204).end();
  });

  return router;
}
