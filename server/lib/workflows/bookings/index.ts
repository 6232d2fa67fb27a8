export { bookCourt, bookPlainly, isPlain, previewBooking } from './booking';
export { cancelAsAdmin, cancelBooking } from './cancelling';
export { changeBooking, previewMove } from './changing';
export { dropFromOwnBookings, joinBooking, leaveBooking, removePlayer } from './joining';
export { askRegulars } from './regulars';
export { releaseBookings } from './releasing';
