import nodemailer from 'nodemailer';
import type { User } from '@tanawub/shared/accounts';
import { SECOND } from '@tanawub/shared/time';
import { buildEmailLink } from './app-link';
import type { EmailMessage } from './message';
import { renderHtml, renderText } from './render';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export interface Mailer {
  /** Resolves when the SMTP server has accepted `message`. */
  send(recipient: Pick<User, 'email' | 'locale'>, message: EmailMessage): Promise<void>;
  /** Closes the pooled connections. */
  close(): void;
}

/** The SMTP server will never accept the recipient's address, so a retry is useless. */
export class RecipientRejectedError extends Error {}

interface SmtpFailure {
  command?: string;
  response?: string;
}

/** A 530 or 5.7.x reply is about our login or relay rights, which the operator can correct. */
function isRecipientRejection({ command, response = '' }: SmtpFailure): boolean {
  return (
    command === 'RCPT TO' && response.startsWith('5') && !/^(530|5\d\d[ -]5\.7\.)/.test(response)
  );
}

export function getTransportOptions(url: string) {
  const isLoopback = URL.canParse(url) && LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
  return {
    url,
    pool: true,
    requireTLS: !isLoopback,
    connectionTimeout: 15 * SECOND,
    socketTimeout: 30 * SECOND,
  } as const;
}

/** With `publicUrl`, each message ends with a link that opens the app. */
export function createSmtpMailer(smtpUrl: string, from: string, publicUrl?: string): Mailer {
  const transport = nodemailer.createTransport(getTransportOptions(smtpUrl));
  return {
    async send({ email, locale }, message) {
      const link = publicUrl
        ? buildEmailLink(publicUrl, message.appPath ?? '/', locale)
        : undefined;
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: message.subject,
          text: renderText(message, link),
          html: renderHtml(message, locale, link),
        });
      } catch (error) {
        // SMTP replies often quote the recipient, and the message is stored in the job and logged.
        const reason = `SMTP delivery failed: ${String(error).replace(/\S+@\S+/g, '<address>')}`;
        throw isRecipientRejection(error as SmtpFailure)
          ? new RecipientRejectedError(reason)
          : new Error(reason);
      }
    },
    close: () => transport.close(),
  };
}
