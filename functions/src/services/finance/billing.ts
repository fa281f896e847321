import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { defaultBilling } from '@domain/rules/billing';
import { type Billing, BILLING_ID, type BillingDetails, type Rates } from '@domain/schemas/billing';
import {
  collectionRef,
  created,
  findRecord,
  type Scope,
  type Writer,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function loadBilling(scope: Scope & Pick<StudioContext, 'studio'>): Promise<Billing> {
  const stored = await findRecord(scope, 'billing', BILLING_ID);
  if (!stored) return defaultBilling(scope.studio);

  const { id: _id, createdAt: _createdAt, updatedAt: _updatedAt, ...billing } = stored;
  return billing;
}

/** Only in the transaction that read it, since the document holds the counters. */
export function writeBilling(writer: Writer, { studio }: StudioContext, billing: Billing) {
  writer.set(collectionRef(studio.id, 'billing').doc(BILLING_ID), {
    ...billing,
    ...created(studio.createdAt),
  });
}

function changeBilling(context: StudioContext, change: (billing: Billing) => Partial<Billing>) {
  return getFirestore().runTransaction(async (transaction) => {
    const billing = await loadBilling({ ...context, transaction });
    writeBilling(transaction, context, { ...billing, ...change(billing) });
  });
}

export function saveBillingDetails(context: StudioContext, details: BillingDetails) {
  return changeBilling(context, ({ invoicesIssued, firstNumber }) => {
    if (invoicesIssued === 0 || details.firstNumber === firstNumber) return details;
    throw new Refusal(
      'failed-precondition',
      'Invoices have been issued, so a new first number would leave a gap or a repeat.',
    );
  });
}

export async function saveRates(context: StudioContext, rates: Rates) {
  const { members, studio } = context;
  if (Object.keys(rates.rates).some((userId) => !members.some(({ id }) => id === userId)))
    throw new Refusal('not-found', 'One of those people is not in the studio.');
  await changeBilling(context, () => ({ ...rates, ratesCurrency: studio.currency }));
}
