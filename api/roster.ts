import { requesterOf } from '@/server/lib/features/accounts';
import {
  askAboutRefusing,
  listRoster,
  offersFor,
  previewRoster,
  readWelcome,
  refuseMail,
  remind,
  removeEntry,
  rosterProgress,
} from '@/server/lib/features/roster';
import { parseInput, readBody } from '@/server/lib/platform/http/input';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { refusal } from '@/server/lib/platform/refusal';
import { acceptWelcome, importRoster, joinByWelcome } from '@/server/lib/workflows/joining';
import { rosterEndpoints } from '@/types/endpoints/roster';
import { ROSTER } from '@/types/roster';

import { withStoredAddress } from './auth';

const MAX_BYTES = ROSTER.fileMegabytes * 1024 ** 2;
const tooLarge = () => refusal('roster_too_large', { megabytes: ROSTER.fileMegabytes });

const page = (html: string) => new RawReply(html, { 'content-type': 'text/html; charset=utf-8' });

export function rosterRoutes(routes: Routes) {
  const { services } = routes;
  const { settings } = services;
  routes.takeAnyBody(rosterEndpoints.preview);
  routes.takeAnyBody(rosterEndpoints.refuse);
  routes.takeLargeJson(rosterEndpoints.add, MAX_BYTES);

  routes.clubRead(rosterEndpoints.preview, async (admin, _, request) => {
    const file = await readBody(request, MAX_BYTES, tooLarge);
    return previewRoster(admin, file, parseInput(rosterEndpoints.preview.input, request.query));
  });
  routes.clubWrite(rosterEndpoints.add, (change, { rows, mail }) =>
    importRoster(change, services, { rows: rows.map(withStoredAddress), mail }),
  );
  routes.clubRead(rosterEndpoints.list, listRoster);
  routes.clubRead(rosterEndpoints.progress, rosterProgress);
  routes.clubWrite(rosterEndpoints.remind, (change, input) => remind(change, services, input));
  routes.clubWrite(rosterEndpoints.remove, removeEntry);

  routes.user(rosterEndpoints.offers, offersFor);
  routes.anyone(rosterEndpoints.welcome, (moment, { token }) => readWelcome(moment, settings, token));
  routes.anyone(rosterEndpoints.accept, (_, input, request) =>
    acceptWelcome(services, requesterOf(settings, request), input),
  );
  routes.userWrite(rosterEndpoints.join, (change, input) => joinByWelcome(change, settings, input));

  routes.anyone(rosterEndpoints.refusalPage, async (_, { token }) => page(askAboutRefusing(settings, token)));
  routes.anyone(rosterEndpoints.refuse, async (moment, { token }) =>
    page(await refuseMail(moment, settings, token)),
  );
}
