import { useState } from 'react';

import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { announceOutcome } from '@/stores/action-feedback';
import { findInCopy } from '@/stores/copy-store';
import { runAction } from '@/stores/server-calls';
import { ACTION_MAX_CHANGES } from '@domain/limits';
import { countOf } from '@domain/rules/words';

export const HANDED_COLLECTIONS = ['leads', 'contacts', 'deals', 'projects', 'deadlines'] as const;
type HandedCollection = (typeof HANDED_COLLECTIONS)[number];

/** Records ticked across several lists, and the task that hands them to a colleague. */
export function useHandOver() {
  const [ticked, setTicked] = useState<Partial<Record<HandedCollection, Set<string>>>>({});
  const refs = HANDED_COLLECTIONS.flatMap((collection) =>
    [...(ticked[collection] ?? [])].map((id) => ({ collection, id })),
  );

  function tick(collection: HandedCollection, ids: string[], isOn: boolean) {
    const next = new Set(ticked[collection]);
    ids.forEach((id) => (isOn ? next.add(id) : next.delete(id)));
    setTicked({ ...ticked, [collection]: next });
  }

  const handing = useTask(async (ownerId: string) => {
    // After a failure halfway, trying again sends only the rest.
    const records = refs.filter(
      ({ collection, id }) => (findInCopy(collection, id)?.ownerId ?? ownerId) !== ownerId,
    );
    const outcomes = [];
    for (let start = 0; start < records.length; start += ACTION_MAX_CHANGES) {
      const part = records.slice(start, start + ACTION_MAX_CHANGES);
      outcomes.push(await runAction('record.assignMany', { records: part, ownerId }));
    }

    const message = `${countOf(records.length, 'record')} handed over`;
    const [first, second] = outcomes;
    if (first && !second) announceOutcome(first, message);
    else showToast(`${message}. Undo is in the history of Approvals.`);
    setTicked({});
  });

  return { ticked, count: refs.length, tick, clear: () => setTicked({}), handing };
}
