import type { Query } from 'firebase-admin/firestore';

import type { FieldValues } from '@domain/schemas/action';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { touched } from '@server/services/store/records';

const PAGE_SIZE = 200;

/** Changes or deletes every match, and counts them. The change must take a document out of the query. */
export async function drainQuery(query: Query, change: FieldValues | 'delete') {
  for (let count = 0; ; count += PAGE_SIZE) {
    const size = await commitOptimistically(async (batch) => {
      const page = await query.select().limit(PAGE_SIZE).get();
      for (const { ref, updateTime } of page.docs) {
        if (change === 'delete') batch.delete(ref);
        else batch.update(ref, { ...change, ...touched() }, { lastUpdateTime: updateTime });
      }
      return page.size;
    });
    if (size < PAGE_SIZE) return count + size;
  }
}
