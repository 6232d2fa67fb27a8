import type { ClubChange } from '../context';

export async function releaseSocialTies(change: ClubChange, userId: string) {}
