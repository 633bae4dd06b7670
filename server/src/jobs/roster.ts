import type { TaskList } from 'graphile-worker';
import { isActiveMember } from '@tanawub/shared/accounts';
import type { Context } from '../context';
import { rosterLetter } from '../mail/roster-letter';
import { rosterMail } from '../services/roster/notices';
import { mailTask } from './mail-task';

export const rosterTasks = (context: Context): TaskList =>
  mailTask(context, rosterMail, (reader, { changes }) =>
    reader.pushEnabled && isActiveMember(reader) ? rosterLetter(changes, reader.locale) : undefined,
  );
