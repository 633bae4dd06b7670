import { Router } from 'express';
import { codeInput, emailInput, preferencesInput, profileInput } from '@tanawub/shared/accounts';
import type { Context } from '../context';
import { requireAccount } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import { byAccount, throttle } from '../middleware/rate-limits';
import { confirmAddress, correctAddress, resendCode } from '../services/accounts/address';
import { savePreferences, saveProfile } from '../services/accounts/profile';
import { deleteAccount } from '../services/membership/account-deletion';

/** The routes on the caller's own account. */
export function createAccountRouter(context: Context): Router {
  const router = Router();
  const codeMailLimiter = throttle(5, byAccount);

  router.post('/auth/confirm', async (req, res) => {
    res.json(
      await confirmAddress(context, requireAccount(req), parseInput(codeInput, req.body).code),
    );
  });

  router.post('/auth/resend', codeMailLimiter, async (req, res) => {
    await resendCode(context, requireAccount(req));
    res.status(204).end();
  });

  router.get('/account', (req, res) => {
    res.json(requireAccount(req));
  });

  router.patch('/account', async (req, res) => {
    res.json(
      await savePreferences(context, requireAccount(req), parseInput(preferencesInput, req.body)),
    );
  });

  router.put('/account/email', codeMailLimiter, async (req, res) => {
    res.json(
      await correctAddress(context, requireAccount(req), parseInput(emailInput, req.body).email),
    );
  });

  router.put('/account/profile', async (req, res) => {
    res.json(await saveProfile(context, requireAccount(req), parseInput(profileInput, req.body)));
  });

  router.delete('/account', async (req, res) => {
    if (!req.isAccountDeleted) await deleteAccount(context, requireAccount(req).id);
    res.status(204).end();
  });

  return router;
}
