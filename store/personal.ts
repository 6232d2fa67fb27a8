import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

const PREFIX = 'personal.';

const wipes = new Set<() => unknown>();

/** Options for zustand's `persist`, for a store whose saved copy is erased at sign-out. */
export const personalStorage = <Saved>(name: string) => ({
  name: PREFIX + name,
  storage: createJSONStorage<Saved>(() => AsyncStorage),
});

/** Registers what a feature must forget at sign-out, such as a draft in memory. */
export function onSignOut(wipe: () => unknown) {
  wipes.add(wipe);
}

export async function wipePersonalData() {
  // One wipe that fails must not spare the others.
  await Promise.allSettled([...wipes].map(async (wipe) => wipe()));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
