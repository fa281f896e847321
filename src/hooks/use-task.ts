import { useRef, useState } from 'react';

import { showErrorToast } from '@/services/feedback/toast';

/** Runs what a tap starts: one at a time, with a busy flag, and a toast if it fails. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  onError = showErrorToast,
) {
  const [isBusy, setIsBusy] = useState(false);
  // State would lag behind a double tap.
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await task(...args).catch(onError);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
