import type { Config } from './config';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

// A diver waits for the answer, and nodemailer's own limits run to ten minutes.
const TIMEOUTS = ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const TIMEOUT_MS = 15_000;

/** Resolves once the SMTP server has taken the mail. With no SMTP_URL, it prints the mail. */
export async function sendMail({ SMTP_URL, MAIL_FROM }: Config, mail: Mail): Promise<void> {
  if (!SMTP_URL) return console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
  const url = new URL(SMTP_URL);
  for (const name of TIMEOUTS.filter((one) => !url.searchParams.has(one)))
    url.searchParams.set(name, String(TIMEOUT_MS));
  const { createTransport } = await import('nodemailer');
  await createTransport(url.href).sendMail({ from: MAIL_FROM, ...mail });
}
