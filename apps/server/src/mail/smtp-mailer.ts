import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
