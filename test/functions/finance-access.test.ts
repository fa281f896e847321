import { expect, test } from 'vitest';

import { financeActions, financeCalls } from '@domain/contracts/finance';
import { draftFields } from '@domain/schemas/invoice';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

const DENIED = { status: 'PERMISSION_DENIED' };

test('a member reaches no finance by call, action or notification, even for their own hours', async () => {
  const { owner, member, project, logTime, get, list } = await addBooks(await createStudio());
  await logTime(60);
  const hours = { from: 'hours', projectId: project.id };
  const { targetId: invoiceId } = await owner.act('invoice.draft', hours);
  await owner.act('invoice.issue', { invoiceId });
  const mail = await owner.act('invoice.email', { invoiceId });

  for (const name of Object.keys(financeCalls))
    await expect(member.call(name)).rejects.toMatchObject(DENIED);

  const payload = {
    ...hours,
    ...draftFields.parse(await get('invoices', invoiceId)),
    invoiceId,
    paymentId: 'any',
    reason: 'Any',
  };
  for (const kind of Object.keys(financeActions).filter((name) => !name.startsWith('time.')))
    await expect(member.act(kind, payload)).rejects.toMatchObject(DENIED);
  await expect(member.call('approveAction', { actionId: mail.id })).rejects.toMatchObject({
    status: 'NOT_FOUND',
  });

  const readable = (await list('actions')).filter((action) => action.readerIds.includes(member.id));
  expect(readable.map((action) => action.kind)).toEqual(['time.log']);
  expect((await list('notifications')).filter(({ userId }) => userId === member.id)).toEqual([]);
});

test("a leaver's hours stay in the month, and are billed under their name", async () => {
  const { owner, member, project, logTime, get, day } = await addBooks(await createStudio());
  await logTime(600);
  await owner.call('removeMember', { userId: member.id, heirId: owner.id });

  await expect(logTime(60)).rejects.toMatchObject(DENIED);
  expect((await owner.call('kpis', { unit: 'month', day: day() })).current.billableHours).toBe(10);
  const { targetId } = await owner.act('invoice.draft', { from: 'hours', projectId: project.id });
  expect((await get('invoices', targetId)).lines).toMatchObject([
    { description: expect.stringContaining('Milo Grant'), quantity: 600 },
  ]);
});
