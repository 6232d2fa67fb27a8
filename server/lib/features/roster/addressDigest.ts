import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 22;

/** Recognises an address without holding it. It needs no key, so a refusal outlasts a change of the secret. */
export const digestOf = (email: string) =>
  createHash('sha256').update(email).digest('base64url').slice(0, DIGEST_LENGTH);
