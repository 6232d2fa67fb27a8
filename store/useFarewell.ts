import { create } from 'zustand';

import { useSession } from './useSession';

/** What a deletion did in the member's clubs. */
export interface Farewell {
  cancelledBookings: number;
  handovers: { club: string; name: string }[];
  closedClubs: string[];
  keptMatches: number;
}

/** Outlives the sign-out that a deletion ends in, and is held in memory only. */
export const useFarewell = create<{ farewell: Farewell | 'deleting' | null }>(() => ({ farewell: null }));

export const dropFarewell = () => useFarewell.setState({ farewell: null });

useSession.subscribe(({ token }, before) => token && !before.token && dropFarewell());
