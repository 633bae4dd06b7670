import nodemailer from 'nodemailer';
import type { User } from '@tanawub/shared/accounts';
import { SECOND } from '@tanawub/shared/time';
import type { EmailMessage, Paragraph } from './message';

export interface Mailer {
  send(recipient: Pick<User, 'email' | 'locale'>, message: EmailMessage): Promise<void>;
}

function renderParagraph(paragraph: Paragraph): string {
  if (typeof paragraph === 'string') return paragraph;
  if ('code' in paragraph) return paragraph.code;
  return paragraph.details.map(({ label, value }) => `${label} ${value}`).join('\n');
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: 15 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  return {
    async send({ email: address }, { subject, paragraphs }) {
      const text = [...paragraphs.map(renderParagraph), 'Tanawub'].join('\n\n');
      try {
        await transport.sendMail({ from, to: { name: '', address }, subject, text });
      } catch (error) {
        // SMTP replies often quote the recipient, and the message is stored in the job and logged.
        throw new Error(`SMTP delivery failed: ${String(error).replace(/\S+@\S+/g, '<address>')}`);
      }
    },
  };
}
