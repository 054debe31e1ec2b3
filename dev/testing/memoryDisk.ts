import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The AsyncStorage databases of one phone. They outlive a runtime. */
export interface MemoryDisk {
  createAsyncStorage(databaseName: string): AsyncStorage;
  getEntries(databaseName: string): Map<string, string>;
  /** Called with the keys of each write before it happens. Throwing makes that write fail. */
  beforeWrite: ((keys: string[]) => void) | null;
}

export function createMemoryDisk(): MemoryDisk {
  const databases = new Map<string, Map<string, string>>();

  function getEntries(databaseName: string): Map<string, string> {
    const entries = databases.get(databaseName) ?? new Map();
    databases.set(databaseName, entries);
    return entries;
  }

  function createAsyncStorage(databaseName: string): AsyncStorage {
    const entries = getEntries(databaseName);

    async function setMany(values: Record<string, string>): Promise<void> {
      disk.beforeWrite?.(Object.keys(values));
      for (const [key, value] of Object.entries(values)) entries.set(key, value);
    }

    async function removeMany(keys: string[]): Promise<void> {
      disk.beforeWrite?.(keys);
      for (const key of keys) entries.delete(key);
    }

    return {
      getAllKeys: async () => [...entries.keys()],
      getItem: async (key) => entries.get(key) ?? null,
      async getMany(keys) {
        // For a plain object V8 derives a hidden class per key, which would dominate benchmarks.
        const values: Record<string, string | null> = Object.create(null);
        for (const key of keys) values[key] = entries.get(key) ?? null;
        return values;
      },
      setItem: (key, value) => setMany({ [key]: value }),
      setMany,
      removeItem: (key) => removeMany([key]),
      removeMany,
      clear: () => removeMany([...entries.keys()]),
    };
  }

  const disk: MemoryDisk = { createAsyncStorage, getEntries, beforeWrite: null };
  return disk;
}

export class InjectedStorageError extends Error {}

/** A `beforeWrite` hook that fails every write. */
export function failWrite(): never {
  throw new InjectedStorageError('The test made this write fail.');
}
