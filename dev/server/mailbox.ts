import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** An SMTP server on the loopback address that keeps what it receives. */
export async function openMailbox(
  onMail?: (mail: ReceivedMail) => void,
  serverOptions?: SMTPServerOptions,
) {
  const mails: ReceivedMail[] = [];
  const unknownAddresses = new Set<string>();
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    // Refused per message, because the sender keeps its connections open.
    onMailFrom: (_address, _session, done) =>
      done(isDown ? Object.assign(new Error('Out of service'), { responseCode: 451 }) : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(unknownAddresses.has(address) ? new Error(`No such user: ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      void buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '', html = '' }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join();
          const mail = { to, subject, text, html };
          mails.push(mail);
          onMail?.(mail);
          done();
        }, done);
    },
    ...serverOptions,
  });
  // A sender that is killed during a message resets its connection.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    /** Mail to these addresses is rejected permanently. */
    unknownAddresses,
    setDown: (value: boolean) => (isDown = value),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
