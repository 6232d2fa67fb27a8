import type { ClubChange } from '../context';

export async function releaseBookings(change: ClubChange, userId: string) {}
