import { endSession, sendCode, signIn, signInByCode, signUp } from '@/server/lib/features/accounts';
import { RawReply, type Routes, serialise } from '@/server/lib/platform/http/routes';
import { accountEndpoints } from '@/types/account';

export function authRoutes(routes: Routes) {
  const { services, limits } = routes;

  routes.anyone(accountEndpoints.signUp, (_, input) => signUp(services, input));

  routes.anyone(accountEndpoints.signIn, async (_, input, request) => {
    await limits.passwordTries(request, input.email);
    return signIn(services, input);
  });

  routes.anyone(accountEndpoints.code, async (_, { code, ...input }, request) => {
    if (code) return signInByCode(services, { ...input, code });
    await limits.codeMails(request, input.email);
    await sendCode(services, input.email, input.language ?? 'en');
    return new RawReply(serialise(accountEndpoints.code, { sent: true }), undefined, 202);
  });

  routes.userWrite(accountEndpoints.signOut, endSession);
}
