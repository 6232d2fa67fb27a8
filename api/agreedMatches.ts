import {
  chooseTime,
  giveOwnBooking,
  leaveAgreedMatch,
  listAgreedMatches,
  readAgreedMatch,
} from '@/server/lib/features/invitations';
import type { Routes } from '@/server/lib/platform/http/routes';
import { agreedMatchEndpoints } from '@/types/endpoints/agreedMatches';

export function agreedMatchRoutes(routes: Routes) {
  routes.clubRead(agreedMatchEndpoints.list, listAgreedMatches);
  routes.clubRead(agreedMatchEndpoints.get, readAgreedMatch);
  routes.clubWrite(agreedMatchEndpoints.chooseTime, async (change, input) => {
    await chooseTime(change, input);
    return readAgreedMatch(change, input);
  });
  routes.clubWrite(agreedMatchEndpoints.giveCourt, async (change, input) => {
    await giveOwnBooking(change, input);
    return readAgreedMatch(change, { agreedMatchId: input.agreedMatchId });
  });
  routes.clubWrite(agreedMatchEndpoints.leave, leaveAgreedMatch);
}
