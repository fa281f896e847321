import { useIsFocused } from 'expo-router';

import { useIsOnline } from '@/hooks/use-is-online';
import { useLiveValue } from '@/hooks/use-live-value';
import { useStudio } from '@/hooks/use-studio';
import { watchWrites } from '@/services/finance/watch-writes';
import { call } from '@/stores/server-calls';
import type { CollectionName } from '@domain/collections';
import type { CallInput, CallOutput } from '@domain/contracts/calls';
import { formatMoment } from '@domain/rules/dates';

/** Panes that open together, or hear of the same write, ask within this time and share one call. */
const SHARE_WINDOW_MS = 5;
const unsent = new Map<string, Promise<unknown>>();

function callShared<T>(key: string, send: () => Promise<T>) {
  const answer =
    unsent.get(key) ??
    new Promise((resolve) => setTimeout(resolve, SHARE_WINDOW_MS)).then(() => {
      unsent.delete(key);
      return send();
    });
  unsent.set(key, answer);
  return answer as Promise<T>;
}

/**
 * Figures that the server works out. They are asked for whenever the screen comes into view and
 * after each write to `sources`. The last answer shows meanwhile, and offline with its age.
 */
export function useServerFigures<N extends 'kpis' | 'feeReports'>(
  name: N,
  input: CallInput<N>,
  sources: CollectionName[],
) {
  const { studio, today } = useStudio();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isActive = isOnline && isFocused;
  const key = `figures/${name}/${JSON.stringify(input)}`;

  type Answer = { figures: CallOutput<N>; atMs: number };
  const { value, load } = useLiveValue<Answer>(key, Number(isActive), ({ show, keep, onError }) => {
    if (!isActive) return () => {};

    let latest: Promise<unknown> | null = null;
    function refresh() {
      const asked = callShared(key, () => call(name, input));
      latest = asked;
      asked.then(
        (figures) => {
          if (asked !== latest) return;
          const answer = { figures, atMs: Date.now() };
          show(answer);
          keep(answer);
        },
        (error: Error) => asked === latest && onError(error),
      );
    }

    refresh();
    const stops = sources.map((source) =>
      watchWrites(studio.id, source, { onWrite: refresh, onError }),
    );
    return () => {
      latest = null;
      for (const stop of stops) stop();
    };
  });

  const asOf = value && !isOnline ? formatMoment(studio.timeZone, value.atMs, today) : undefined;
  return { value: value?.figures, load: { ...load, asOf } };
}
