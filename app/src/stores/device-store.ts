import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const PREFIX = 'dive.store.';

// A screen's module may load long after the start, and its store must be filled at once.
const stored = new Map<string, string | null>();
const storage: StateStorage = {
  getItem: (key) => stored.get(key) ?? null,
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
const restorers: (() => Promise<void> | void)[] = [];

/**
 * State that is kept on the device. Give each field of `schema` a `.catch()`: that is its value
 * at first, and whenever what was stored is damaged.
 */
export function createDeviceStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => schema.parse({}), {
      name: PREFIX + name,
      storage: createJSONStorage(() => storage),
      merge: (kept) => schema.safeParse(kept).data ?? schema.parse({}),
    }),
  );
  restorers.push(store.persist.rehydrate);
  return store;
}

/** Runs before the first screen, so that no screen ever sees a default that is then replaced. */
export async function restoreDeviceStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  stored.clear();
  for (const [key, value] of await AsyncStorage.multiGet(keys)) stored.set(key, value);
  await Promise.all(restorers.map((restore) => restore()));
}
