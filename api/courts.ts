import { addCourt, addCourts, listCourts } from '@/server/lib/features/courts';
import { availabilityOf, type Grounds, groundsOf, nextFreeCourts } from '@/server/lib/features/grid';
import type { ClubReading } from '@/server/lib/platform/context';
import { RawReply, type Routes, serialise } from '@/server/lib/platform/http/routes';
import { clubMemory } from '@/server/lib/platform/live/memory';
import { previewSettings, updateSettings } from '@/server/lib/workflows/courts/clubSettings';
import { previewCourt, updateCourt } from '@/server/lib/workflows/courts/courtChanges';
import { clubSettingsEndpoints, courtEndpoints } from '@/types/endpoints/courts';

const REMEMBERED_DAYS = 500;
const REMEMBERED_CLUBS = 2000;

export function courtRoutes(routes: Routes) {
  const { database } = routes.services;
  // As bytes only, since the collector would copy a day's objects twice before it left them alone.
  const remembered = clubMemory<RawReply>(routes.feed, 'grid', REMEMBERED_DAYS);
  const rememberedGrounds = clubMemory<Grounds>(routes.feed, 'club', REMEMBERED_CLUBS);
  const recallDay = ({ db, club: { id } }: ClubReading, date: string) =>
    remembered(id, date, async () => {
      // The request's own copy of the club may be from before the change that made the day stale.
      const grounds = await rememberedGrounds(id, '', () => groundsOf(db, id));
      const day = await database.readTogether((connection) => availabilityOf(connection, grounds, date));
      return new RawReply(Buffer.from(serialise(courtEndpoints.availability, day)));
    });

  routes.clubRead(courtEndpoints.availability, (reading, { date }) => recallDay(reading, date));
  routes.clubRead(courtEndpoints.nextFree, (reading, input) =>
    nextFreeCourts(reading, input, async (date) => JSON.parse(String((await recallDay(reading, date)).body))),
  );

  routes.clubRead(courtEndpoints.list, listCourts);
  routes.clubWrite(courtEndpoints.create, addCourt);
  routes.clubWrite(courtEndpoints.createSeveral, async (change, { courts }) => ({
    items: await addCourts(change, courts),
    nextCursor: null,
  }));
  routes.clubWrite(courtEndpoints.update, updateCourt);
  routes.clubRead(courtEndpoints.preview, previewCourt);

  routes.clubRead(clubSettingsEndpoints.preview, previewSettings);
  routes.clubWrite(clubSettingsEndpoints.update, updateSettings);
}
