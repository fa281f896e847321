import { getFirestore } from 'firebase-admin/firestore';

import { recordPath, studioPath } from '@domain/contracts/paths';
import { formatDay, isOverdue } from '@domain/rules/dates';
import { groupBy } from '@domain/rules/group-by';
import type { Deadline } from '@domain/schemas/projects';
import type { Studio } from '@domain/schemas/studio';
import type { Ports } from '@server/ports/ports';
import { notify } from '@server/services/notifications/notify';
import { listRecords, studioRef } from '@server/services/store/records';
import { todayOf } from '@server/services/studio/today';

function describeOverdue(studioId: string, first: Deadline, count: number) {
  return count === 1
    ? {
        title: `${first.title} is overdue`,
        body: `It was due on ${formatDay(first.dueAt)}`,
        targetPath: recordPath(studioId, 'deadlines', first.id),
      }
    : {
        title: `${count} of your deadlines have passed`,
        body: `${first.title} and ${count - 1} more`,
        targetPath: studioPath(studioId, 'planning'),
      };
}

/** Tells each person, once, which of their deadlines have passed since this last ran. */
export function notifyOverdueDeadlines(ports: Ports, studio: Studio) {
  const cursor = studioRef(studio.id).collection('chores').doc('overdueDeadlines');
  const today = todayOf({ studio, ports });

  return getFirestore().runTransaction(async (transaction) => {
    const since: string = (await transaction.get(cursor)).get('day') ?? '';
    if (since >= today) return;

    const passed = await listRecords({ studio, transaction }, 'deadlines', (query) =>
      query.where('dueAt', '>=', since).where('dueAt', '<', today),
    );
    const overdue = passed.filter((deadline) => isOverdue(deadline, today));

    for (const theirs of groupBy(overdue, ({ ownerId }) => ownerId)) {
      notify(transaction, { studio, ports }, [theirs[0].ownerId], {
        type: 'alert',
        ...describeOverdue(studio.id, theirs[0], theirs.length),
      });
    }
    transaction.set(cursor, { day: today });
  });
}
