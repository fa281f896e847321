import { expect, test } from 'vitest';

import { draftFields } from '@domain/schemas/invoice';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

const openBooks = async () => addBooks(await createStudio());

test('a stage is billed once, for what it has earned, and again after a credit note', async () => {
  const { owner, project, get } = await openBooks();
  const stage = { from: 'phase', projectId: project.id, phaseId: 'concept' };
  const fee = {
    projectId: project.id,
    amount: 48_000_00,
    currency: 'GBP',
    hourlyRate: null,
    billedBefore: { concept: 2000_00 },
  };
  await owner.call('saveFee', fee);

  const { targetId: invoiceId } = await owner.act('invoice.draft', stage);
  expect(await get('invoices', invoiceId)).toMatchObject({
    net: 2320_00,
    amount: 2784_00,
    number: null,
    buyer: { name: 'Jiří Müller' },
  });
  await expect(owner.act('invoice.draft', stage)).rejects.toThrow(
    'already on an invoice or a draft',
  );

  await owner.act('invoice.issue', { invoiceId });
  await expect(owner.call('saveFee', { ...fee, currency: 'EUR' })).rejects.toThrow(
    'must stay in GBP',
  );
  await owner.act('invoice.credit', { invoiceId, reason: 'Too early', amounts: [320_00] });
  const [{ phases }] = await owner.call('feeReports', { projectIds: [project.id] });
  expect(phases[0]).toMatchObject({ billed: 4000_00, drafted: 0, toBill: 320_00 });
});

test("numbers run from the owner's start, with no gap for a deleted draft and no repeat in a race", async () => {
  const { owner, billing, draft, issue, list } = await openBooks();
  await owner.call('saveBillingDetails', { ...billing, firstNumber: 23 });
  await issue();
  for (let count = 0; count < 3; count += 1)
    await owner.act('invoice.delete', { invoiceId: await draft() });
  await issue();

  const racers = [await draft(), await draft()];
  await Promise.all(racers.map((invoiceId) => owner.act('invoice.issue', { invoiceId })));
  expect((await list('invoices')).map(({ number }) => number).sort()).toEqual([
    'INV-0023',
    'INV-0024',
    'INV-0025',
    'INV-0026',
  ]);
  await expect(owner.call('saveBillingDetails', { ...billing, firstNumber: 1 })).rejects.toThrow(
    'a gap or a repeat',
  );
});

test('an issued invoice is frozen against edits, deletion, undo and new billing details', async () => {
  const { owner, project, billing, issue, get } = await openBooks();
  const invoiceId = await issue();
  const invoice = await get('invoices', invoiceId);

  for (const kind of ['invoice.change', 'invoice.delete', 'invoice.issue'])
    await expect(owner.act(kind, { invoiceId, ...draftFields.parse(invoice) })).rejects.toThrow(
      'frozen',
    );
  await expect(owner.call('undoAction', { actionId: invoiceId, anyway: true })).rejects.toThrow(
    'no longer be undone',
  );
  await expect(
    owner.act('record.delete', { collection: 'projects', id: project.id }),
  ).rejects.toThrow(/archive/i);
  await owner.call('saveBillingDetails', {
    ...billing,
    seller: { ...billing.seller, name: 'Renamed' },
  });
  expect(await get('invoices', invoiceId)).toEqual(invoice);
});

test('part payments, a credit note and a refund settle an invoice', async () => {
  const { owner, issue, get, list, day } = await openBooks();
  const invoiceId = await issue();
  const pay = (fields) => owner.act('payment.record', { invoiceId, ...fields });

  const first = await pay({ amount: 200_00 });
  await expect(pay({ amount: 1000_01 })).rejects.toThrow('Only £1,000.00 is left to pay');
  await expect(pay({ amount: -1 })).rejects.toThrow('Nothing is left to refund');
  await expect(pay({ paidOn: day(2) })).rejects.toThrow('future');

  const rest = await pay({});
  expect(await get('invoices', invoiceId)).toMatchObject({ status: 'paid', paid: 1200_00 });
  await expect(owner.call('undoAction', { actionId: first.id, anyway: true })).rejects.toThrow(
    'no longer be undone',
  );
  await owner.call('undoAction', { actionId: rest.id });
  expect(await get('invoices', invoiceId)).toMatchObject({ status: 'sent', paid: 200_00 });

  const removal = await owner.act('payment.remove', { paymentId: first.id });
  expect(await get('invoices', invoiceId)).toMatchObject({ paid: 0 });
  await owner.call('undoAction', { actionId: removal.id });

  const credit = await owner.act('invoice.credit', { invoiceId, reason: 'Cancelled' });
  expect(await get('invoices', credit.targetId)).toMatchObject({
    number: 'CN-0001',
    amount: -1200_00,
    corrects: { number: 'INV-0001' },
  });
  await pay({ amount: -200_00 });
  expect(await get('invoices', invoiceId)).toMatchObject({
    status: 'paid',
    paid: 0,
    credited: 1200_00,
  });
  expect((await list('payments')).map(({ amount }) => amount).sort()).toEqual([-200_00, 200_00]);
});

test('hours lock while an invoice holds them, and come free when it lets go', async () => {
  const { owner, member, project, logTime, get } = await openBooks();
  const entryId = await logTime(50);
  const extraId = await logTime(30, { phaseId: null });
  const freeId = await logTime(60, { billable: false });
  const lockOf = async (id) => (await get('timeEntries', id)).invoiceId;

  const { targetId: invoiceId } = await owner.act('invoice.draft', {
    from: 'hours',
    projectId: project.id,
  });
  expect([await lockOf(entryId), await lockOf(extraId), await lockOf(freeId)]).toEqual([
    invoiceId,
    invoiceId,
    null,
  ]);
  await expect(member.act('time.delete', { entryId })).rejects.toThrow('locked');
  await expect(member.call('undoAction', { actionId: entryId, anyway: true })).rejects.toThrow(
    'no longer be undone',
  );
  await expect(
    owner.act('invoice.draft', { from: 'hours', projectId: project.id }),
  ).rejects.toThrow('no unbilled hours');

  const deletion = await owner.act('invoice.delete', { invoiceId });
  expect(await lockOf(entryId)).toBeNull();
  await owner.call('undoAction', { actionId: deletion.id });

  const fields = draftFields.parse(await get('invoices', invoiceId));
  await owner.act('invoice.change', {
    invoiceId,
    ...fields,
    lines: fields.lines.filter((line) => line.phaseId),
  });
  expect([await lockOf(entryId), await lockOf(extraId)]).toEqual([invoiceId, null]);
  expect((await get('invoices', invoiceId)).net).toBe(83_33);

  await owner.act('invoice.issue', { invoiceId });
  await owner.act('invoice.credit', { invoiceId, reason: 'Wrong address' });
  await expect(owner.act('time.delete', { entryId })).rejects.toThrow('not yours');
  await member.act('time.delete', { entryId });
  expect(await get('timeEntries', entryId)).toBeNull();
});
