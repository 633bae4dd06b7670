import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { buildAccountEmail } from '../mail/account-email';
import { codeLetter } from '../mail/code-letter';
import { codeMail, issueCode } from '../services/accounts/codes';
import { REVOKE_APPLE_TOKEN_TASK, type AppleRevocation } from '../services/accounts/deletion';
import { accountMail } from '../services/members/account-actions';
import { mailTask } from './mail-task';

export function createAccountTasks(context: Context): TaskList {
  return {
    // The code is generated at send time, so the queue never stores it and retries do not age it.
    ...mailTask(context, codeMail, async (recipient, { purpose }) =>
      purpose === 'confirm' && recipient.emailConfirmed
        ? undefined
        : codeLetter(await issueCode(context, recipient, purpose), purpose, recipient.locale),
    ),

    ...mailTask(context, accountMail, (recipient, { event }) =>
      recipient.pushEnabled ? buildAccountEmail(event, recipient.locale) : undefined,
    ),

    async [REVOKE_APPLE_TOKEN_TASK](payload) {
      if (!context.apple) throw new Error('Cannot revoke an Apple token: APPLE_* settings unset');
      await context.apple.revokeRefreshToken((payload as AppleRevocation).refreshToken);
    },
  };
}
