import type { TaskList } from 'graphile-worker';
import type { User } from '@tanawub/shared/accounts';
import type { Context } from '../context';
import type { MailKind } from '../db/queue';
import type { Letter } from '../mail/mailer';
import { findUser } from '../services/accounts/users';

type Written = Letter | undefined;

/** The worker's side of a kind of mail. `write` returns nothing when nothing should be sent. */
export function mailTask<Facts>(
  { db, mailer }: Context,
  kind: MailKind<Facts>,
  write: (reader: User, facts: Facts) => Written | Promise<Written>,
): TaskList {
  return {
    async [kind.name](payload) {
      const facts = payload as Facts & { userId: string };
      const reader = await findUser(db, facts.userId);
      const letter = reader && (await write(reader, facts));
      if (letter) await mailer.send(reader.email, letter);
    },
  };
}
