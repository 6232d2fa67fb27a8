import { loadMe, proveEmail, setPassword, updateUser } from '@/server/lib/features/accounts';
import type { Routes } from '@/server/lib/platform/http/routes';
import { deleteAccount } from '@/server/lib/workflows/deletion/deletion';
import { exportData } from '@/server/lib/workflows/deletion/export';
import { previewDeparture } from '@/server/lib/workflows/leaving/preview';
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
