import type { ClubChange } from '../context';

export async function releaseEventsAndTeams(change: ClubChange, userId: string) {}
