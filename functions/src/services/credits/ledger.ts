import type { DocumentSnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { studioPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { LOW_BALANCE_CREDITS, notEnoughCreditsMessage } from '@domain/rules/credits';
import { countOf } from '@domain/rules/words';
import type { CreditEntry } from '@domain/schemas/credit-entry';
import type { Member } from '@domain/schemas/studio';
import type { Ports } from '@server/ports/ports';
import { notify } from '@server/services/notifications/notify';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import {
  collectionRef,
  created,
  studioRef,
  touched,
  type Writer,
} from '@server/services/store/records';

type LedgerContext = { studio: { id: string }; members: Member[]; ports: Pick<Ports, 'now'> };
type NewEntry = Omit<CreditEntry, 'createdAt' | 'updatedAt'>;

export function requireCredits(balance: number, cost: number) {
  if (balance < cost)
    throw new Refusal('resource-exhausted', notEnoughCreditsMessage(cost, balance));
}

/** Writes the entry, and returns the studio's fields that must change with it. */
function addEntry(
  writer: Writer,
  context: LedgerContext,
  studio: DocumentSnapshot,
  { id, ...entry }: NewEntry,
) {
  const before = Number(studio.get('creditBalance'));
  const creditBalance = before + entry.delta;
  requireCredits(before, -entry.delta);

  writer.create(collectionRef(studio.id, 'creditEntries').doc(id), {
    ...entry,
    ...created(context.ports.now()),
  });
  if (before >= LOW_BALANCE_CREDITS && creditBalance < LOW_BALANCE_CREDITS) {
    notify(writer, context, studioOwnerIds(context.members), {
      type: 'alert',
      title: 'Credits are running low',
      body: `The studio has ${countOf(creditBalance, 'credit')} left. Ask your Lintel operator for more.`,
      targetPath: studioPath(studio.id, 'settings/credits'),
    });
  }
  return { creditBalance, ...touched() };
}

/**
 * Changes balance and ledger in one write, together with whatever `alongside` adds.
 * Returns false, and writes nothing, where an entry with that id is already there.
 */
export function postCreditEntry(
  context: LedgerContext,
  entry: NewEntry,
  alongside?: (batch: WriteBatch) => unknown,
) {
  return commitOptimistically(async (batch) => {
    // In this order: a balance that already holds the entry must not be taken for too low.
    const studio = await studioRef(context.studio.id).get();
    if (!studio.exists) throw new Refusal('not-found', 'That studio does not exist.');
    const earlier = await collectionRef(studio.id, 'creditEntries').doc(entry.id).get();
    if (earlier.exists) return false;

    batch.update(studio.ref, addEntry(batch, context, studio, entry), {
      lastUpdateTime: studio.updateTime,
    });
    await alongside?.(batch);
    return true;
  });
}

/** The same inside a transaction: reads and checks the balance now, and returns the write. */
export async function prepareCreditEntry(
  context: LedgerContext & { transaction: Transaction },
  entry: NewEntry,
) {
  const { transaction } = context;
  const studio = await transaction.get(studioRef(context.studio.id));
  requireCredits(Number(studio.get('creditBalance')), -entry.delta);
  return () => void transaction.update(studio.ref, addEntry(transaction, context, studio, entry));
}
