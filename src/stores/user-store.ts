import { create } from 'zustand';

import { useSessionStore } from '@/stores/session-store';

/** A store that empties when its user signs out. */
export function createUserStore<State>(empty: State) {
  const store = create<State>(() => empty);
  useSessionStore.subscribe(({ account }, earlier) => {
    if (account?.id !== earlier.account?.id) store.setState(empty, true);
  });
  return store;
}
