import { createTransport } from 'nodemailer';
import * as z from 'zod';

import { isLoopback } from '../loopback';
import type { Mailer } from '../services';
import { MailFailure } from './failure';
import { messageOf } from './message';

/** Short enough for the member to hear that mail is down before the app gives up on the request. */
const TIMEOUT_MS = 5000;

/** With one of these in its query, the URL decides. nodemailer verifies a certificate unless it says otherwise too. */
const TLS_CHOICES = ['requireTLS', 'ignoreTLS', 'opportunisticTLS'];

export const mustUseTls = ({ hostname, searchParams }: URL) =>
  !isLoopback(hostname) && !TLS_CHOICES.some((choice) => searchParams.has(choice));

const smtpErrorSchema = z.object({
  message: z.string(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

function failureOf(error: unknown) {
  const { message, command, responseCode } = smtpErrorSchema.parse(error);
  if (!responseCode || (command !== 'RCPT TO' && command !== 'DATA'))
    return new MailFailure('server', message);
  // The server's own words often repeat the recipient's address.
  return new MailFailure(responseCode < 500 ? 'later' : 'never', `SMTP ${responseCode} at ${command}`);
}

export function smtpMailer(url: string, from: string): Mailer & { verify(): Promise<unknown> } {
  const transport = createTransport({
    url,
    ...(mustUseTls(new URL(url)) && { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail(messageOf(mail, from)).catch((error) => Promise.reject(failureOf(error)));
    },
    verify: () => transport.verify(),
    // Sent mail leaves no copy here.
    forget: async () => {},
  };
}
