import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const tokenStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
