import type { KeyValueStorage } from '@/services/services';

function getStorageKey(key: string): string {
  // expo-secure-store refuses the same keys on a device.
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key: ${key}`);
  return `secure:${key}`;
}

export const secureStorageStandIn: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
