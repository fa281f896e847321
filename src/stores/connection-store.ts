import { create } from 'zustand';

import { watchNetwork } from '@/services/device/network';
import { reconnectNow } from '@/services/firebase/reconnect';
import { Refusal } from '@domain/contracts/errors';

/** A connection that drops and comes straight back is not worth a banner. */
const OUTAGE_GRACE_MS = 2000;

type ConnectionState = { hasNetwork: boolean; isServerReachable: boolean };

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isOnline(state = useConnectionStore.getState()) {
  return state.hasNetwork && state.isServerReachable;
}

export function onReconnect(listener: () => void) {
  useConnectionStore.subscribe((state, earlier) => {
    if (isOnline(state) && !isOnline(earlier)) listener();
  });
}

export function requireOnline() {
  if (!isOnline())
    throw new Refusal(
      'unavailable',
      'You are offline. Changes cannot be saved until you reconnect.',
    );
}

let outageTimer: ReturnType<typeof setTimeout> | undefined;

export function reportServerReachable(isServerReachable: boolean) {
  clearTimeout(outageTimer);
  const report = () => useConnectionStore.setState({ isServerReachable });
  if (isServerReachable) report();
  else outageTimer = setTimeout(report, OUTAGE_GRACE_MS);
}

export function watchConnection() {
  watchNetwork((hasNetwork) => {
    if (hasNetwork && !useConnectionStore.getState().hasNetwork) void reconnectNow();
    useConnectionStore.setState({ hasNetwork });
  });
}
