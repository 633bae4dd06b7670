import nodemailer from 'nodemailer';
import { SECOND } from '@tanawub/shared/time';

/** Mail is plain text, so what users typed can never become markup. */
export interface Letter {
  subject: string;
  paragraphs: string[];
}

export interface Mailer {
  send(address: string, letter: Letter): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: 15 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  return {
    async send(address, { subject, paragraphs }) {
      const text = [...paragraphs, 'Tanawub'].join('\n\n');
      try {
        await transport.sendMail({ from, to: { name: '', address }, subject, text });
      } catch (error) {
        // SMTP replies often quote the recipient, and the message is stored in the job and logged.
        throw new Error(`SMTP delivery failed: ${String(error).replace(/\S+@\S+/g, '<address>')}`);
      }
    },
  };
}
