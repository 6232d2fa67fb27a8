import { proveEmail } from '@/server/lib/accounts/codeSignIn';
import { setPassword } from '@/server/lib/accounts/passwordSignIn';
import { loadMe, updateUser } from '@/server/lib/accounts/users';
import { deleteAccount } from '@/server/lib/departure/deletion';
import { exportData } from '@/server/lib/departure/export';
import { previewDeparture } from '@/server/lib/departure/preview';
import type { Routes } from '@/server/lib/http/routes';
import { accountEndpoints } from '@/types/account';
import { departureEndpoints } from '@/types/departure';

export function meRoutes(routes: Routes) {
  const { services, limits } = routes;

  routes.user(accountEndpoints.me, loadMe);
  routes.user(departureEndpoints.preview, previewDeparture);
  routes.user(departureEndpoints.exportData, exportData);
  routes.user(departureEndpoints.deleteAccount, (caller, choices) =>
    deleteAccount(services, caller, choices),
  );
  routes.anyone(departureEndpoints.operator, async () => ({
    contact: services.settings.operatorContact ?? null,
  }));
  routes.userWrite(accountEndpoints.updateMe, updateUser);
  routes.user(accountEndpoints.proveEmail, (caller, { code }) => proveEmail(services, caller, code));
  routes.user(accountEndpoints.setPassword, async (caller, input, request) => {
    await limits.passwordTries(request, caller.userId);
    return setPassword(services, caller, input);
  });
}
