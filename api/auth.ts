import {
  endSession,
  requesterOf,
  sendCode,
  signIn,
  signInByCode,
  signUp,
  storedAddress,
} from '@/server/lib/features/accounts';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { accountEndpoints } from '@/types/endpoints/account';

export const codeSent = () => new RawReply(JSON.stringify({ sent: true }), undefined, 202);

export const withStoredAddress = <Input extends { email: string }>(input: Input) => ({
  ...input,
  email: storedAddress(input.email),
});

export function authRoutes(routes: Routes) {
  const { services } = routes;

  routes.anyone(accountEndpoints.signUp, (_, input, request) =>
    signUp(services, requesterOf(services.settings, request), withStoredAddress(input)),
  );
  routes.anyone(accountEndpoints.signIn, (_, input, request) =>
    signIn(services, requesterOf(services.settings, request), withStoredAddress(input)),
  );
  routes.anyone(accountEndpoints.code, (_, input, request) => {
    const requester = requesterOf(services.settings, request);
    const { code, ...holder } = withStoredAddress(input);
    return code
      ? signInByCode(services, requester, { ...holder, code })
      : sendCode(services, requester, holder).then(codeSent);
  });
  routes.userWrite(accountEndpoints.signOut, endSession);
}
