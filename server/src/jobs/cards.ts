import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { cardLetter } from '../mail/card-letter';
import { cardMail } from '../services/cards/decide';
import { mailTask } from './mail-task';

export const cardTasks = (context: Context): TaskList =>
  mailTask(context, cardMail, (reader, decision) =>
    reader.pushEnabled ? cardLetter(decision, reader.locale) : undefined,
  );
