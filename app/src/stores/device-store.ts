import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
      name: `dive.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, initial) => schema.safeParse(stored).data ?? initial,
      skipHydration: true,
    }),
  );
  restorers.push(store.persist.rehydrate);
  return store;
}

/** Runs before the first screen, so that no screen ever sees a default that is then replaced. */
export async function restoreDeviceStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}
