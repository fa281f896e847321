import { getFirestore } from 'firebase-admin/firestore';

import { recordPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { dayIn } from '@domain/rules/dates';
import { groupBy } from '@domain/rules/group-by';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { formatMoney } from '@domain/rules/money';
import type { Ports } from '@server/ports/ports';
import { notify } from '@server/services/notifications/notify';
import { collectionRef, findRecord, touched } from '@server/services/store/records';
import { loadStudio, type StudioContext } from '@server/services/studio/context';
import { todayOf } from '@server/services/studio/today';

/** The zone in which each day begins first. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** The mark and the notification are one write, so a repeated run tells nobody twice. */
function markIfOverdue(context: Omit<StudioContext, 'me'>, invoiceId: string) {
  const { studio, members } = context;
  return getFirestore().runTransaction(async (transaction) => {
    const invoice = await findRecord({ studio, transaction }, 'invoices', invoiceId);
    if (invoice?.status !== 'sent' || invoiceState(invoice, todayOf(context)) !== 'overdue') return;

    transaction.update(collectionRef(studio.id, 'invoices').doc(invoiceId), {
      status: 'overdue',
      ...touched(),
    });
    notify(transaction, context, studioOwnerIds(members), {
      type: 'alert',
      title: `Invoice ${invoice.number} is overdue`,
      body: `${invoice.buyer.name} owes ${formatMoney(balanceOf(invoice), invoice.currency)}`,
      targetPath: recordPath(studio.id, 'invoices', invoiceId),
      ownersOnly: true,
    });
  });
}

/** Marks whatever is past due in its studio's zone, however many runs were missed. */
export async function markOverdueInvoices(ports: Ports) {
  const { docs } = await getFirestore()
    .collectionGroup('invoices')
    .where('status', '==', 'sent')
    .where('dueAt', '<', dayIn(EARLIEST_ZONE, ports.now()))
    .select()
    .get();
  const candidates = docs.map(({ id, ref }) => ({ id, studioId: ref.parent.parent?.id ?? '' }));

  for (const invoices of groupBy(candidates, ({ studioId }) => studioId)) {
    const { studio, members } = await loadStudio(invoices[0].studioId);
    if (studio)
      await Promise.all(invoices.map(({ id }) => markIfOverdue({ ports, studio, members }, id)));
  }
}
