import {
  addWatch,
  listHeld,
  listOpenSessions,
  listWatches,
  readBooking,
  readSeries,
  removeWatch,
  stopBeingRegular,
} from '@/server/lib/features/booking';
import { calendarFileOf } from '@/server/lib/features/calendar';
import type { ClubChange } from '@/server/lib/platform/context';
import type { Admitted } from '@/server/lib/platform/http/clubWrites';
import type { Routes } from '@/server/lib/platform/http/routes';
import {
  bookCourt,
  bookPlainly,
  cancelBooking,
  changeBooking,
  isPlain,
  joinBooking,
  leaveBooking,
  previewBooking,
  previewMove,
  removePlayer,
} from '@/server/lib/workflows/bookings';
import type { NewBooking } from '@/types/bookings';
import { bookingEndpoints, watchEndpoints } from '@/types/endpoints/bookings';
import { seriesEndpoints } from '@/types/endpoints/bookingSeries';

/** Plain bookings that arrive together share a transaction. Any other can be refused halfway, so it goes alone. */
async function bookGroup(group: Admitted<NewBooking>[], change: ClubChange) {
  const alone = group.find(({ input }) => !isPlain(input));
  if (alone) return [await bookCourt({ ...change, ...alone.caller }, alone.input)];
  return bookPlainly(
    change,
    group.map(({ caller, input }) => ({ ownerId: caller.userId, input })),
  );
}

export function bookingRoutes(routes: Routes) {
  routes.groupedClubWrite(bookingEndpoints.create, bookGroup, (input) =>
    isPlain(input) ? input.courtId : undefined,
  );
  routes.clubRead(bookingEndpoints.get, readBooking);
  routes.clubRead(bookingEndpoints.held, listHeld);
  routes.clubWrite(bookingEndpoints.update, changeBooking);
  routes.clubWrite(bookingEndpoints.cancel, cancelBooking);
  routes.clubWrite(bookingEndpoints.join, joinBooking);
  routes.clubWrite(bookingEndpoints.leave, leaveBooking);
  routes.clubWrite(bookingEndpoints.removePlayer, removePlayer);
  routes.clubRead(bookingEndpoints.calendarFile, calendarFileOf);
  routes.clubRead(bookingEndpoints.openSessions, listOpenSessions);

  routes.clubRead(seriesEndpoints.preview, previewBooking);
  routes.clubRead(seriesEndpoints.previewMove, previewMove);
  routes.clubRead(seriesEndpoints.get, readSeries);
  routes.clubWrite(seriesEndpoints.stopBeingRegular, stopBeingRegular);

  routes.clubRead(watchEndpoints.list, listWatches);
  routes.clubWrite(watchEndpoints.add, addWatch);
  routes.clubWrite(watchEndpoints.remove, removeWatch);
}
