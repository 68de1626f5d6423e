import { createTransport } from 'nodemailer';
import { RecipientRejectedError, type Mail, type Mailer } from '../src/ports/mailer.ts';
import type { ServerSettings } from '../src/settings.ts';

// The app abandons a request after 15 s, and a sign-in code is sent within one.
const SMTP_TIMEOUT_MS = 8000;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function throwTranslatedError(error: SmtpError): never {
  const isRejected = error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
  throw isRejected ? new RecipientRejectedError(error.message) : error;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: ServerSettings): Mailer {
  // Given a URL, nodemailer reads its options from the query string only.
  const url = new URL(smtpUrl);
  const defaultOptions = {
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  async function send({ to, ...content }: Mail): Promise<void> {
    await transport
      .sendMail({ ...content, from: mailFrom, to: { name: '', address: to } })
      .catch(throwTranslatedError);
  }

  return { send, close: () => transport.close() };
}
