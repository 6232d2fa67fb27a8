import { findOccasion, settledReads } from '@/server/lib/features/matches';
import {
  changeRotation,
  confirmGames,
  enterScore,
  finishRotation,
  listRotationsUnderWay,
  playOn,
  readRotation,
  rotationsPlayedIn,
  startRotation,
} from '@/server/lib/features/rotations';
import type { Routes } from '@/server/lib/platform/http/routes';
import { notFound } from '@/server/lib/platform/refusal';
import { occasionEndpoints, rotationEndpoints } from '@/types/endpoints/rotations';

export function rotationRoutes(routes: Routes) {
  routes.clubWrite(rotationEndpoints.start, startRotation);
  routes.clubRead(rotationEndpoints.underWay, listRotationsUnderWay);
  settledReads(routes)(rotationEndpoints.get, readRotation);
  routes.clubWrite(rotationEndpoints.change, changeRotation);
  routes.clubWrite(rotationEndpoints.enterScore, enterScore);
  routes.clubWrite(rotationEndpoints.confirm, confirmGames);
  routes.clubWrite(rotationEndpoints.finish, finishRotation);
  routes.clubWrite(rotationEndpoints.playOn, playOn);

  routes.clubRead(occasionEndpoints.get, async (reading, key) => {
    const occasion = await findOccasion(reading, key);
    if (!occasion) throw notFound();
    return { ...occasion, rotations: await rotationsPlayedIn(reading, occasion) };
  });
}
