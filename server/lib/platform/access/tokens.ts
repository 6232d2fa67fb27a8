import jwt from 'jsonwebtoken';

import type { SignedIn } from '../context';
import type { Settings } from '../services';

/** A token only names a session row. The row decides whether it has expired or been revoked. */
export const issueToken = ({ signingKey }: Pick<Settings, 'signingKey'>, { userId, sessionId }: SignedIn) =>
  jwt.sign({}, signingKey, { subject: userId, jwtid: sessionId, noTimestamp: true });

export function readToken({ signingKey }: Settings, token = ''): SignedIn | null {
  try {
    const claims = jwt.verify(token, signingKey, { algorithms: ['HS256'] });
    if (typeof claims === 'string' || !claims.sub || !claims.jti) return null;
    return { userId: claims.sub, sessionId: claims.jti };
  } catch {
    return null;
  }
}
