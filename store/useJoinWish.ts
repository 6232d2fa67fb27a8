import { create } from 'zustand';

import { onSignOut } from './personal';

/** The club link that a visitor accepted before they had signed in. Not in the URL, where anyone could put it. */
export const useJoinWish = create<{ wish: { token: string; clubName: string } | null }>(() => ({
  wish: null,
}));

export const dropJoinWish = () => useJoinWish.setState({ wish: null });

onSignOut(dropJoinWish);
