import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { personalStorage } from './personal';

interface Session {
  /** Whether what the phone had saved has been read. */
  restored: boolean;
  /** Saved apart from the rest, in secure storage. */
  token: string | null;
  userId: string | null;
  /** The server ended the last sign-in, rather than the member. */
  wasRevoked: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ restored: false, token: null, userId: null, wasRevoked: false }), {
    ...personalStorage<Pick<Session, 'userId'>>('session'),
    partialize: ({ userId }) => ({ userId }),
    skipHydration: true,
  }),
);
