import * as SecureStore from 'expo-secure-store';

const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key),
  write: (value: string) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const tokenStorage = secret('token');
export const signedOutTokens = secret('signedOutTokens');
