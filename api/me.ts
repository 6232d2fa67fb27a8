import type { FastifyRequest } from 'fastify';

import {
  askToProve,
  loadMe,
  proveAddress,
  requesterOf,
  setPassword,
  updateUser,
} from '@/server/lib/features/accounts';
import type { Routes } from '@/server/lib/platform/http/routes';
import { deleteAccount } from '@/server/lib/workflows/deletion/deletion';
import { exportData } from '@/server/lib/workflows/deletion/export';
import { previewDeparture } from '@/server/lib/workflows/leaving/preview';
import { accountEndpoints } from '@/types/endpoints/account';
import { departureEndpoints } from '@/types/endpoints/departure';

import { codeSent, withStoredAddress } from './auth';

export function meRoutes(routes: Routes) {
  const { services } = routes;
  const from = (request: FastifyRequest) => requesterOf(services.settings, request);

  routes.user(accountEndpoints.me, loadMe);
  routes.userWrite(accountEndpoints.updateMe, updateUser);
  routes.user(accountEndpoints.setPassword, (caller, input, request) =>
    setPassword(services, caller, from(request), input),
  );
  routes.user(accountEndpoints.changeEmail, (caller, input, request) => {
    const { code, ...address } = withStoredAddress(input);
    return code
      ? proveAddress(services, caller, from(request), { ...address, code })
      : askToProve(services, caller, from(request), address).then(codeSent);
  });
  routes.user(accountEndpoints.proveEmail, (caller, input, request) =>
    proveAddress(services, caller, from(request), input),
  );

  routes.user(departureEndpoints.preview, previewDeparture);
  routes.user(departureEndpoints.exportData, exportData);
  routes.user(departureEndpoints.deleteAccount, (caller, choices, request) =>
    deleteAccount(services, caller, from(request), choices),
  );
  routes.anyone(departureEndpoints.operator, async () => ({
    contact: services.settings.operatorContact ?? null,
    sendsMail: services.mailer !== null,
  }));
}
