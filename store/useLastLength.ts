import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSignOut, personalStorage } from './personal';

interface LastLength {
  minutes: number;
}

/** Until a member has booked, an hour is the likeliest length. */
const AT_FIRST: LastLength = { minutes: 60 };

/** How long the member's last booking on this phone was. The next one is proposed at that length. */
export const useLastLength = create<LastLength>()(
  persist(() => AT_FIRST, personalStorage<LastLength>('lastLength')),
);

onSignOut(() => useLastLength.setState(AT_FIRST));
