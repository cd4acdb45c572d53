import { useSyncExternalStore } from 'react';

const selectAll = (state) => state;

/** Subscribes to a store. `select` must return a primitive or a stable reference. */
export function useStore(store, select = selectAll) {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
