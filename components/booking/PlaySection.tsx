export const PlaySection = (_: { bookingId: string }) => null;
