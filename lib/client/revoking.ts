import { signedOutTokens } from '@/lib/device/tokenStorage';
import { accountEndpoints } from '@/types/endpoints/account';

import { problemOf } from './ApiError';
import { send } from './call';

const RETRY_MS = 5000;
let retry: ReturnType<typeof setTimeout> | undefined;

const keptTokens = async () => (await signedOutTokens.read().catch(() => null))?.split(' ') ?? [];
const keep = (tokens: string[]) =>
  tokens.length > 0 ? signedOutTokens.write(tokens.join(' ')) : signedOutTokens.erase();

export const keepForRevoking = async (token: string) => keep([...(await keptTokens()), token]);

function revoke(token: string) {
  const { method, path } = accountEndpoints.signOut;
  return send({ method, url: path, data: {} }, token).then(
    () => true,
    (error) => problemOf(error).code === 'signed_out',
  );
}

/** Until its token is revoked, a phone that was signed out still gets the member's alerts. */
export async function revokeKeptTokens() {
  clearTimeout(retry);
  for (const token of await keptTokens()) {
    if (!(await revoke(token))) return void (retry = setTimeout(revokeKeptTokens, RETRY_MS));
    await keep((await keptTokens()).filter((kept) => kept !== token));
  }
}
