import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { codeLetter } from '../mail/code-letter';
import { codeMail, issueCode } from '../services/accounts/codes';
import { mailTask } from './mail-task';

export const accountTasks = (context: Context): TaskList =>
  // The code is drawn as it is sent, so the queue never holds one and it arrives with all its time.
  mailTask(context, codeMail, async (reader, { purpose }) =>
    purpose === 'confirm' && reader.emailConfirmed
      ? undefined
      : codeLetter(await issueCode(context, reader, purpose), purpose, reader.locale),
  );
