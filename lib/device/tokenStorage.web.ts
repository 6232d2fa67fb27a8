import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

/** A browser has no keychain; the page's content security policy guards its storage. */
export const tokenStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
};
