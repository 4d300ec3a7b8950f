import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '../services/savedState';

const savedStores = [];

/** A store that outlasts a relaunch. A change of its saved shape needs a higher `version` and a `migrate`. */
export function createSavedStore(name, initialState, options) {
  const store = create(
    persist(() => initialState, {
      name: `plinth.${name}`,
      storage: savedState,
      skipHydration: true,
      ...options,
    }),
  );
  savedStores.push(store);
  return store;
}

export const restoreSavedStores = () => Promise.all(savedStores.map((store) => store.persist.rehydrate()));

const reset = (store) => store.setState(store.getInitialState(), true);

export async function resetSavedStores({ last }) {
  await Promise.all(savedStores.filter((store) => store !== last).map(reset));
  await reset(last);
}
