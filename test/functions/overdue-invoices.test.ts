import { expect, test } from 'vitest';

import { markOverdueInvoices } from '@server/services/finance/mark-overdue';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

// The job covers every studio, so these days lie before those of any other test's invoices.
const runAt = (instant) => markOverdueInvoices({ now: () => Date.parse(instant) });

test("an invoice turns overdue at midnight in the studio's zone", async () => {
  const { addInvoice, get } = await addBooks(
    await createStudio({ timeZone: 'America/Los_Angeles' }),
  );
  const { id } = await addInvoice({ issued: '2011-03-01', dueAt: '2011-03-31' });

  await runAt('2011-03-31T23:59-07:00');
  expect((await get('invoices', id)).status).toBe('sent');
  await runAt('2011-04-01T00:00-07:00');
  expect((await get('invoices', id)).status).toBe('overdue');
});

test('after missed days, repeated runs and a part payment, only the owner is told, once', async () => {
  const { owner, addInvoice, list, path } = await addBooks(await createStudio());
  const dates = { issued: '2010-03-01', dueAt: '2010-03-31' };
  const { id } = await addInvoice(dates);
  await addInvoice({ ...dates, status: 'draft' });
  await addInvoice({ ...dates, status: 'paid' });

  await runAt('2010-04-04T12:00Z');
  await runAt('2010-04-04T12:01Z');
  await owner.act('payment.record', { invoiceId: id, amount: 100_00 });
  await runAt('2010-04-05T12:00Z');

  expect((await list('invoices')).map(({ status }) => status).sort()).toEqual([
    'draft',
    'overdue',
    'paid',
  ]);
  expect(await list('notifications')).toMatchObject([
    {
      userId: owner.id,
      ownersOnly: true,
      title: 'Invoice INV-0001 is overdue',
      targetPath: path(`management/invoices/${id}`),
    },
  ]);
});
