import { useEffect, useEffectEvent, useState } from 'react';

import type { LoadState } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { accountKnown } from '@/services/auth/watch-account';
import { loadCopy, saveCopy } from '@/services/copy/copied-values';
import { afterPaint } from '@/services/device/after-paint';
import { removeValues, studioKeyPrefix } from '@/services/device/saved-values';
import { describeError } from '@/services/firebase/describe-error';
import { useCopyStore } from '@/stores/copy-store';

type Sink<T> = {
  show: (value: T) => void;
  /** Keeps a value on the device, for offline and for the next start. */
  keep: (value: T) => void;
  onError: (error: Error) => void;
};

type Held<T> = { key: string; value?: T; error?: string };

/** Shows the value kept under `name`, then what `watch` brings. A new `revision` watches again and keeps what shows. */
export function useLiveValue<T>(
  name: string,
  revision: number,
  watch: (sink: Sink<T>) => () => void,
) {
  const { studio, me } = useStudio();
  // The role is in the key, so that nothing kept as a studio owner shows after a demotion.
  const key = `${studioKeyPrefix(me.id, studio.id)}live/${me.role}/${studio.epoch}/${name}/`;
  const [held, setHeld] = useState<Held<T>>();
  const [attempt, setAttempt] = useState(0);
  const startWatching = useEffectEvent(watch);

  useEffect(() => {
    let isStopped = false;
    let stop: (() => void) | undefined;

    void loadCopy<T>(key).then((value) => {
      if (value !== null && !isStopped)
        setHeld((earlier) => (earlier?.key === key ? earlier : { key, value }));
    });
    // Starting a listener takes long enough to hold up the screen that has just opened.
    void afterPaint()
      .then(accountKnown)
      .then(() => {
        if (isStopped) return;
        stop = startWatching({
          show: (value) => setHeld({ key, value }),
          keep(value) {
            if (useCopyStore.getState().studio) void saveCopy(key, value);
          },
          onError(error) {
            const isDenied = 'code' in error && error.code === 'permission-denied';
            if (isDenied) void removeValues(key);
            setHeld({
              key,
              error: isDenied
                ? 'This does not exist, or you do not have access to it.'
                : describeError(error),
            });
          },
        });
      });

    return () => {
      isStopped = true;
      stop?.();
    };
  }, [key, revision, attempt]);

  const current = held?.key === key ? held : undefined;
  const load: LoadState = {
    isLoaded: current?.value !== undefined,
    error: current?.error ?? null,
    retry() {
      setHeld(undefined);
      setAttempt(attempt + 1);
    },
  };
  return { value: current?.value, load };
}
