import { calendarFileOf } from '@/server/lib/booking/calendarFile';
import { cancelOneBooking } from '@/server/lib/booking/cancelling';
import { createBookings, needsOwnTransaction } from '@/server/lib/booking/creating';
import { editSession, joinOpenSession, leaveSession, removePlayer } from '@/server/lib/booking/players';
import { listOpenSessions, readBooking } from '@/server/lib/booking/reading';
import { addWatch, listWatches, removeWatch } from '@/server/lib/booking/watches';
import type { Routes } from '@/server/lib/http/routes';
import { bookingEndpoints, watchEndpoints } from '@/types/bookings';

export function bookingRoutes(routes: Routes) {
  routes.groupedClubWrite(bookingEndpoints.create, createBookings, needsOwnTransaction);
  routes.clubRead(bookingEndpoints.get, readBooking);
  routes.clubWrite(bookingEndpoints.update, editSession);
  routes.clubWrite(bookingEndpoints.cancel, cancelOneBooking);
  routes.clubWrite(bookingEndpoints.join, joinOpenSession);
  routes.clubWrite(bookingEndpoints.leave, leaveSession);
  routes.clubWrite(bookingEndpoints.removePlayer, removePlayer);
  routes.clubRead(bookingEndpoints.calendarFile, calendarFileOf);
  routes.clubRead(bookingEndpoints.openSessions, listOpenSessions);

  routes.clubRead(watchEndpoints.list, listWatches);
  routes.clubWrite(watchEndpoints.add, addWatch);
  routes.clubWrite(watchEndpoints.remove, removeWatch);
}
