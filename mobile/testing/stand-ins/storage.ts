import { device } from '../device';

export const secureStore = {
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};

export const asyncStorage = {
  getItem: async (key: string) => device.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => void device.storage.set(key, value),
  removeItem: async (key: string) => void device.storage.delete(key),
};
