import { create } from 'zustand';

import { useSession } from './useSession';

/** What a deletion did in the member's clubs. */
export interface Farewell {
  cancelledBookings: number;
  handovers: { club: string; name: string }[];
  closedClubs: string[];
  keptMatches: number;
}

/** For a deletion that was asked for on another device. */
const WITHOUT_DETAILS: Farewell = { cancelledBookings: 0, handovers: [], closedClubs: [], keptMatches: 0 };

/** Outlives the sign-out that a deletion ends in, and is held in memory only. */
export const useFarewell = create<{
  farewell: Farewell | 'deleting' | null;
  /** What the deletion that this phone asked for will have done, once the server says that it went through. */
  expected: Farewell | null;
}>(() => ({ farewell: null, expected: null }));

export const noteDeletion = () =>
  useFarewell.setState(({ expected }) => ({ farewell: expected ?? WITHOUT_DETAILS }));

export const dropFarewell = () => useFarewell.setState({ farewell: null, expected: null });

useSession.subscribe(({ token }, before) => token && !before.token && dropFarewell());
