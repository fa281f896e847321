import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, fresh enough for dates and for the Undo window. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
