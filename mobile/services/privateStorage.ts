import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface Store {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** For the session token, which no backup carries to another phone. */
export const secretStorage: Store = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** For an account's cached lists and drafts. */
export const privateStorage: Store = AsyncStorage;

/** Only a browser may be a shared computer; a phone always keeps its session. */
export const keepAfterClosing: ((keep: boolean) => void) | undefined = undefined;
