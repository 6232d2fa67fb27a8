import { create } from 'zustand';

import { onSignOut } from './personal';

interface PushStatus {
  permission: 'unknown' | 'granted' | 'denied';
}

const initial: PushStatus = { permission: 'unknown' };

export const usePushStatus = create<PushStatus>(() => initial);

onSignOut(() => usePushStatus.setState(initial));
