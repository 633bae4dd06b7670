import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { REVOKE_APPLE_TOKEN_TASK, type AppleRevocation } from '../services/accounts/apple';
import { MAIL_CODE_TASK, sendCodeEmail, type CodeJob } from '../services/accounts/codes';

export function createAccountTasks(context: Context): TaskList {
  return {
    [MAIL_CODE_TASK]: (payload) => sendCodeEmail(context, payload as CodeJob),

    async [REVOKE_APPLE_TOKEN_TASK](payload) {
      if (!context.apple) throw new Error('Cannot revoke an Apple token: APPLE_* settings unset');
      await context.apple.revokeRefreshToken((payload as AppleRevocation).refreshToken);
    },
  };
}
