import { createHmac, timingSafeEqual } from 'node:crypto';

import { notFound } from '../refusal';
import type { Settings } from '../services';

type Keyed = Pick<Settings, 'signingKey'>;

/** The subject is a roster entry's id, a language with an address's digest, or a user's id. */
type Purpose = 'roster welcome' | 'roster refusal' | 'unsubscribe';

const SEAL_LENGTH = 22;

/** Stands for a text in the database without giving it away. */
export const fingerprint = ({ signingKey }: Keyed, text: string) =>
  createHmac('sha256', signingKey).update(text).digest('base64url');

/** A token for a link in a mail. It is not stored, so the database alone lets nobody in. */
export const seal = (settings: Keyed, purpose: Purpose, subject: string) =>
  subject + fingerprint(settings, `${purpose} ${subject}`).slice(0, SEAL_LENGTH);

/** The subject of such a token. Any other text is not found. */
export function unseal(settings: Keyed, purpose: Purpose, token: string) {
  const subject = token.slice(0, -SEAL_LENGTH);
  const [given, right] = [Buffer.from(token), Buffer.from(seal(settings, purpose, subject))];
  if (given.length !== right.length || !timingSafeEqual(given, right)) throw notFound();
  return subject;
}
