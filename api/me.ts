import { proveEmail } from '@/server/lib/accounts/codeSignIn';
import { setPassword } from '@/server/lib/accounts/passwordSignIn';
import { loadMe, updateUser } from '@/server/lib/accounts/users';
import type { Routes } from '@/server/lib/http/routes';
import { accountEndpoints } from '@/types/account';

export function meRoutes(routes: Routes) {
  const { services, limits } = routes;

  routes.user(accountEndpoints.me, loadMe);
  routes.userWrite(accountEndpoints.updateMe, updateUser);
  routes.user(accountEndpoints.proveEmail, (caller, { code }) => proveEmail(services, caller, code));
  routes.user(accountEndpoints.setPassword, async (caller, input, request) => {
    await limits.passwordTries(request, caller.userId);
    return setPassword(services, caller, input);
  });
}
