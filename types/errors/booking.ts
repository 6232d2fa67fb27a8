export const bookingErrors = {
  slot_taken: 'Slot just taken',
  session_full: 'Session full',
};
