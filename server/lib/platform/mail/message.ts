import type { SendMailOptions } from 'nodemailer';

import type { Mail } from '../services';

/** A mail as nodemailer takes it. The library encodes each header, so a line break in a name adds none. */
export const messageOf = (
  { to, subject, text, html, unsubscribeUrl }: Mail,
  from: string,
): SendMailOptions => ({
  from,
  to: { name: '', address: to },
  subject,
  text,
  html,
  textEncoding: 'quoted-printable',
  headers: {
    'Auto-Submitted': 'auto-generated',
    ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
  },
  ...(unsubscribeUrl && { list: { unsubscribe: unsubscribeUrl } }),
});
