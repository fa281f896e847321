import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { CallInput } from '@domain/contracts/calls';
import { Refusal } from '@domain/contracts/errors';
import { IMPORTS_PER_STUDIO_PER_DAY } from '@domain/limits/import';
import { importState } from '@domain/rules/import';
import { changedFields } from '@domain/rules/undo';
import type { Change } from '@domain/schemas/action';
import { writeChanges } from '@server/services/actions/changes';
import { BATCH_MAX_BYTES, inBatches } from '@server/services/import/in-batches';
import { journalRef, readCurrent, writeJournalPage } from '@server/services/import/journal';
import { planImport } from '@server/services/import/plan-import';
import {
  collectionRef,
  created,
  findRecord,
  listRecords,
  touched,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';

type ImportRequest = CallInput<'runImport'>;

/** One import at a time, or two runs of a file would each find its rows missing and add them. */
function claim(context: StudioContext, { importId, fileName, choices }: ImportRequest) {
  const { studio, me, ports } = context;
  return getFirestore().runTransaction(async (transaction) => {
    const scope = { studio, transaction };
    const earlier = await findRecord(scope, 'imports', importId);
    if (earlier && (earlier.userId !== me.id || earlier.state === 'undone'))
      throw new Refusal('already-exists', 'That import is over. Choose the file again.');

    const running = await listRecords(scope, 'imports', (query) =>
      query.where('state', '==', 'running'),
    );
    if (running.some((other) => importState(other, ports.now()) === 'running'))
      throw new Refusal('unavailable', 'An import is still running. Try again in a minute.');

    const written = earlier?.written ?? 0;
    transaction.set(collectionRef(studio.id, 'imports').doc(importId), {
      userId: me.id,
      fileName,
      list: choices.list,
      state: 'running',
      total: earlier?.total ?? 0,
      written,
      ...created(ports.now()),
    });
    return written;
  });
}

function writeBatch(context: StudioContext, importId: string, planned: Change[]) {
  const { studio, me } = context;
  return getFirestore().runTransaction(async (transaction) => {
    const fills = planned.filter(({ before }) => before);
    const current = await readCurrent({ studio, transaction }, fills);
    // A record may have been edited, deleted or handed over since the plan was made.
    const changes = planned.filter(({ id, before }) => {
      const expected = { ...before, ownerId: me.id };
      return !before || Object.keys(changedFields(current.get(id) ?? {}, expected)).length === 0;
    });

    writeChanges({ ...context, transaction }, changes);
    transaction.create(journalRef(studio.id, importId).doc(), {
      entries: writeJournalPage(changes),
      ...touched(),
    });
    transaction.update(collectionRef(studio.id, 'imports').doc(importId), {
      written: FieldValue.increment(planned.length),
      ...touched(),
    });
  });
}

export async function runImport(
  context: StudioContext,
  request: ImportRequest,
  batchBytes = BATCH_MAX_BYTES,
) {
  await spendAllowance(context, {
    key: 'imports',
    max: IMPORTS_PER_STUDIO_PER_DAY,
    per: 'day',
    refusal: `A studio can run ${IMPORTS_PER_STUDIO_PER_DAY} imports a day. Try again tomorrow.`,
  });
  const writtenBefore = await claim(context, request);
  const ref = collectionRef(context.studio.id, 'imports').doc(request.importId);

  try {
    const { preview, changes } = await planImport(context, request);
    await ref.update({ total: writtenBefore + changes.length, ...touched() });
    for (const batch of inBatches(changes, batchBytes))
      await writeBatch(context, request.importId, batch);

    await ref.update({ state: 'done', ...touched() });
    return { rows: preview.rows };
  } catch (error) {
    await ref.update({ state: 'interrupted', ...touched() });
    throw error;
  }
}
