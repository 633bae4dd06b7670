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
      await transport.sendMail({ from, to: { name: '', address }, subject, text });
    },
  };
}
