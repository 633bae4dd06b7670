import { useEffect, useState } from 'react';
import type { ReceivedMail } from '../server/mailbox';

export function Mailbox({ address }: { address: string }) {
  const [mails, setMails] = useState<ReceivedMail[]>([]);

  useEffect(() => {
    const read = () =>
      fetch(`${address}/dev/mailbox`)
        .then((answer) => answer.json())
        .then(setMails, () => undefined);
    void read();
    const timer = setInterval(read, 1500);
    return () => clearInterval(timer);
  }, [address]);

  return (
    <section aria-label="Mailbox">
      <h2>Mailbox, for every address</h2>
      {mails.length === 0 && <small>No mail yet.</small>}
      <ul>
        {mails
          .map((mail, index) => (
            <li key={index}>
              <details open={index === mails.length - 1}>
                <summary>
                  <b>{mail.subject}</b> to {mail.to}
                </summary>
                <iframe title={mail.subject} sandbox="" srcDoc={mail.html} />
              </details>
            </li>
          ))
          .reverse()}
      </ul>
    </section>
  );
}
