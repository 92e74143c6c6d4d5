import { createTransport } from 'nodemailer';
import type { SMTPError } from 'nodemailer/lib/smtp-connection/index.js';
import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/**
 * An SMTP reply, and nodemailer's own check of the envelope, can quote the recipient. Those errors
 * keep only their codes, and no `cause`, because the logger would print it.
 */
function removeRecipient(error: SMTPError): Error {
  const { code, command, response, responseCode } = error;
  if (response === undefined && code !== 'EENVELOPE') return error;
  const message = `SMTP command "${command}" failed with ${code}, reply code ${responseCode ?? 'none'}`;
  return Object.assign(new Error(message), { code });
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: config.MAIL_FROM, ...mail }).catch((error: SMTPError) => {
        throw removeRecipient(error);
      });
    },
  };
}
