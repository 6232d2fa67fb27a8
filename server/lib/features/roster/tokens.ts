import { createHash, timingSafeEqual } from 'node:crypto';

import { notFound } from '../../platform/refusal';
import type { Settings } from '../../platform/services';
import { fingerprint } from '../accounts';

const DIGEST_LENGTH = 22;

/** Recognises an address without holding it. It needs no key, so a refusal outlasts a change of the secret. */
export const digestOf = (email: string) =>
  createHash('sha256').update(email).digest('base64url').slice(0, DIGEST_LENGTH);

/** A `welcome` token names an entry, and a `refusal` token the digest of an address with a language. */
type Purpose = 'welcome' | 'refusal';

const sealOf = (settings: Settings, purpose: Purpose, subject: string) =>
  fingerprint(settings, `roster ${purpose} ${subject}`).slice(0, DIGEST_LENGTH);

/** Tokens are sealed, not stored, so the database alone lets nobody in. */
export const tokenFor = (settings: Settings, purpose: Purpose, subject: string) =>
  subject + sealOf(settings, purpose, subject);

export function subjectOf(settings: Settings, purpose: Purpose, token: string) {
  const subject = token.slice(0, -DIGEST_LENGTH);
  const [given, right] = [Buffer.from(token), Buffer.from(tokenFor(settings, purpose, subject))];
  if (given.length !== right.length || !timingSafeEqual(given, right)) throw notFound();
  return subject;
}
