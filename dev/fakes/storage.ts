import type { KeyValueStorage } from '@/lib/adapters/storage';

/** The browser's localStorage in the preview, and memory in Jest. */
export type StorageBackend = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createFakeStorage(backend: StorageBackend, prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => backend.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => backend.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => backend.removeItem(`${prefix}:${key}`),
  };
}
