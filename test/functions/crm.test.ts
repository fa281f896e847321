import { expect, test } from 'vitest';

import { createStudio } from '@test/support/studio';

test('converting one lead twice at once makes one contact and one deal, and Undo removes both', async () => {
  const { owner, add, get, list } = await createStudio();
  const { id } = await add('leads', { name: 'Canal Loft', email: 'zoe@vidal.example' });
  const convert = () => owner.act('lead.convert', { id, contact: { name: 'Zoë Vidal' } });

  const results = await Promise.allSettled([convert(), convert()]);
  expect(results.find(({ reason }) => reason).reason.message).toBe(
    'Canal Loft is already converted.',
  );
  const [contacts, deals] = await Promise.all([list('contacts'), list('deals')]);
  expect(contacts).toMatchObject([{ name: 'Zoë Vidal', email: 'zoe@vidal.example' }]);
  expect(deals).toMatchObject([{ title: 'Canal Loft', contactId: contacts[0].id }]);
  expect(await get('leads', id)).toMatchObject({
    status: 'converted',
    contactId: contacts[0].id,
    dealId: deals[0].id,
  });

  await owner.call('undoAction', { actionId: results.find(({ value }) => value).value.id });
  expect([await list('contacts'), await list('deals')]).toEqual([[], []]);
  expect(await get('leads', id)).toMatchObject({ status: 'new', contactId: null, dealId: null });
});

test("a colleague's lead is converted on their approval, onto the contact with its email", async () => {
  const { owner, member, add, list } = await createStudio();
  const contact = await add('contacts', { name: 'Zoë Vidal', email: 'Zoe@Vidal.example' });
  const { id } = await add('leads', { name: 'Canal Loft', email: 'ZOE@vidal.example' });

  const outcome = await member.act('lead.convert', { id });
  expect([outcome.state, await list('deals')]).toEqual(['proposed', []]);

  await owner.call('approveAction', { actionId: outcome.id });
  expect(await list('contacts')).toHaveLength(1);
  expect(await list('deals')).toMatchObject([{ contactId: contact.id, ownerId: owner.id }]);
});

test('many records are handed over with one notification, but not taken without approval', async () => {
  const { owner, member, add, list } = await createStudio();
  const records = [
    { collection: 'leads', id: (await add('leads', { name: 'Canal Loft' })).id },
    { collection: 'contacts', id: (await add('contacts', { name: 'Zoë Vidal' })).id },
  ];
  const ownerIds = async () =>
    [...(await list('leads')), ...(await list('contacts'))].map(({ ownerId }) => ownerId);

  const taking = await member.act('record.assignMany', { records, ownerId: member.id });
  expect([taking.state, await ownerIds()]).toEqual(['proposed', [owner.id, owner.id]]);

  const giving = await owner.act('record.assignMany', { records, ownerId: member.id });
  expect(await ownerIds()).toEqual([member.id, member.id]);
  expect((await list('notifications')).filter(({ userId }) => userId === member.id)).toHaveLength(
    1,
  );

  await owner.call('undoAction', { actionId: giving.id });
  expect(await ownerIds()).toEqual([owner.id, owner.id]);
});
