import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain; the page's content security policy guards its storage. */
const secret = (key: string) => ({
  read: () => AsyncStorage.getItem(key),
  write: (value: string) => AsyncStorage.setItem(key, value),
  erase: () => AsyncStorage.removeItem(key),
});

export const tokenStorage = secret('token');
export const signedOutTokens = secret('signedOutTokens');
