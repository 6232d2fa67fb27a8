import {
  addWatch,
  cancelOneBooking,
  createBookings,
  editSession,
  joinOpenSession,
  leaveSession,
  listOpenSessions,
  listWatches,
  needsOwnTransaction,
  readBooking,
  removePlayer,
  removeWatch,
} from '@/server/lib/features/booking';
import { calendarFileOf } from '@/server/lib/features/calendar';
import type { Routes } from '@/server/lib/platform/http/routes';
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
