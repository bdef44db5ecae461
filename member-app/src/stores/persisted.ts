import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { type PersistStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** Its key in AsyncStorage. */
  name: string;
  /** Saved state that does not match gives way to `initial`. */
  schema: z.ZodType<State>;
  initial: State;
  /** Reads what version 0.1.0 saved, where that was not the state as JSON. */
  migrateText?: (text: string) => unknown;
}

const storage: PersistStorage<unknown> = {
  async getItem(name) {
    const text = await AsyncStorage.getItem(name);
    if (text === null) return null;
    // Version 0.1.0 saved the bare value.
    return text.startsWith('{"state":') ? JSON.parse(text) : { state: text, version: 0 };
  },
  // A full disk must not fail whatever changed the store.
  setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)).catch(() => {}),
  removeItem: AsyncStorage.removeItem,
};

/** A store that is saved on the phone. `useLaunch` restores it with `persist.rehydrate()`. */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>> {
  const { name, schema, initial, migrateText = JSON.parse } = options;
  return create<State>()(
    persist(() => initial, {
      name,
      storage,
      version: 1,
      skipHydration: true,
      migrate: (text) => migrateText(String(text)),
      merge: (saved) => schema.safeParse(saved).data ?? initial,
    }),
  );
}
