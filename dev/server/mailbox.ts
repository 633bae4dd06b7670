import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on the loopback address that keeps what it receives. */
export async function openMailbox(onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  let down = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(down ? new Error('Out of service') : undefined),
    onData(stream, { envelope }, done) {
      void buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
          mails.push(mail);
          onMail?.(mail);
          done();
        }, done);
    },
  });
  // A sender that is killed mid-letter resets its connection.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    setDown: (value: boolean) => (down = value),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
