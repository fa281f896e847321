import { create } from 'zustand';

import { useCopyStore } from '@/stores/copy-store';

/** A store that empties when its user signs out. */
export function createUserStore<State>(empty: State) {
  const store = create<State>(() => empty);
  useCopyStore.subscribe(({ userId }, earlier) => {
    if (userId !== earlier.userId) store.setState(empty, true);
  });
  return store;
}
