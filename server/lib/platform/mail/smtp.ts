import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';

/** Short enough for the member to hear that mail is down before the app gives up on the request. */
const TIMEOUT_MS = 5000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    // Sent mail leaves no copy here.
    forget: async () => {},
  };
}
