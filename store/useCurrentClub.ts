import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Me } from '@/types/account';
import type { Club, Role } from '@/types/clubs';

import { onSignOut, personalStorage } from './personal';

export type CurrentClub = Club & { role: Role };

/** Who is signed in and where. The three always change together. */
interface Whereabouts {
  me: Me | null;
  /** The club on screen, or the one that a visitor waits to join. */
  clubId: string | null;
  /** Null until the membership is active. */
  club: CurrentClub | null;
}

const nowhere: Whereabouts = { me: null, clubId: null, club: null };

export const useCurrentClub = create<Whereabouts>()(
  persist(() => nowhere, {
    ...personalStorage<Pick<Whereabouts, 'clubId'>>('club'),
    partialize: ({ clubId }) => ({ clubId }),
    skipHydration: true,
  }),
);

onSignOut(() => useCurrentClub.setState(nowhere));
