export { upcomingBookingsOf } from '../../features/booking';
export { releaseBookings } from '../bookings';
