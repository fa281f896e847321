import { expect, test } from 'vitest';

import { mailsTo } from '@test/support/backend';
import { createPerson, createStudio, uniqueEmail } from '@test/support/studio';

async function proposeMail(studio, asker) {
  const { id, email } = await studio.add('contacts', { name: 'Cleo Client', email: uniqueEmail() });
  const mail = { collection: 'contacts', id, subject: 'Drawings', body: 'They are ready.' };
  return { actionId: (await asker.act('mail.send', mail)).id, email };
}

test('a new owner can approve mail that is already waiting, and a demoted one cannot', async () => {
  const studio = await createStudio();
  const { owner, member, get } = studio;
  const heir = await createPerson('Hana Heir', studio.id);
  await studio.join(heir);
  const { actionId, email } = await proposeMail(studio, member);

  await owner.call('setRole', { userId: heir.id, role: 'owner' });
  await owner.call('setRole', { userId: owner.id, role: 'member' });

  expect(await get('actions', actionId)).toMatchObject({
    state: 'proposed',
    approverIds: [heir.id],
  });
  for (const name of ['approveAction', 'rejectAction'])
    await expect(owner.call(name, { actionId })).rejects.toThrow('not yours to decide');
  expect(await heir.call('approveAction', { actionId })).toMatchObject({ state: 'executed' });
  expect(await mailsTo(email)).toHaveLength(1);
});

test('"May send mail" applies to mail that is already waiting', async () => {
  const studio = await createStudio();
  const { owner, member, get } = studio;
  const { actionId } = await proposeMail(studio, member);

  await owner.call('setMaySendMail', { userId: member.id, maySendMail: true });
  expect((await get('actions', actionId)).approverIds).toEqual([member.id, owner.id]);
  await owner.call('setMaySendMail', { userId: member.id, maySendMail: false });
  expect((await get('actions', actionId)).approverIds).toEqual([owner.id]);
});

test('demotion takes someone out of whatever holds finance, and revokes their invites', async () => {
  const studio = await createStudio();
  const { owner, member, addAll, get, list } = studio;
  await studio.join(member, { role: 'owner' });
  const both = [member.id, owner.id];
  const twins = (record) => [
    { ...record, id: 'finance', ownersOnly: true },
    { ...record, id: 'plain', ownersOnly: false },
  ];
  const { actionId } = await proposeMail(studio, member);
  await addAll('actions', twins(await get('actions', actionId)));
  await addAll(
    'conversations',
    twins({ title: 'Talk', participantIds: both, lastMessagePreview: '' }),
  );
  await addAll('notifications', twins({ ...(await list('notifications'))[0], userId: member.id }));
  await member.call('sendInvite', { email: uniqueEmail(), role: 'owner' });

  await owner.call('setRole', { userId: member.id, role: 'member' });

  const getTwins = (name) => Promise.all([get(name, 'finance'), get(name, 'plain')]);
  expect(await getTwins('conversations')).toMatchObject([
    { participantIds: [owner.id] },
    { participantIds: both },
  ]);
  expect(await getTwins('actions')).toMatchObject([
    { state: 'failed', readerIds: [owner.id], approverIds: [owner.id] },
    { state: 'proposed', readerIds: both, approverIds: [owner.id] },
  ]);
  expect(await getTwins('notifications')).toMatchObject([null, { userId: member.id }]);
  expect(await list('invites')).toEqual([]);
});
