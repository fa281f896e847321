import { doc, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { firebase } from '@/services/firebase/client';
import { readStored } from '@domain/stored-record';

type DocumentWatcher<T> = {
  /** Only what the server has confirmed. Null where the document is not there. */
  onValue: (value: T | null) => void;
  onError: (error: Error) => void;
  /** Whether the server is answering. */
  onReachable?: (isReachable: boolean) => void;
};

export function watchDocument<T>(
  path: string,
  schema: z.ZodType<T>,
  { onValue, onError, onReachable }: DocumentWatcher<T>,
) {
  return onSnapshot(
    doc(firebase().db, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      onReachable?.(!fromCache);
      if (!fromCache && !hasPendingWrites) onValue(readStored(schema, snapshot));
    },
    onError,
  );
}
