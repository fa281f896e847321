import { expect, test, vi } from 'vitest';

import { sentPushes } from '@dev/stand-ins/push/push-stand-ins';
import { pushNotification } from '@server/services/notifications/push-notification';
import { profileRef } from '@server/services/people/profiles';
import { created } from '@server/services/store/records';
import { createStudio } from '@test/support/studio';

const notice = {
  type: 'alert',
  title: 'Hello',
  body: '',
  targetPath: '/',
  ownersOnly: false,
  read: false,
};

const addDevice = ({ id }, token) =>
  profileRef(id)
    .collection('pushTokens')
    .add({ token, ...created(Date.now()) });

test("a new notification reaches the sender with its reader's tokens", async () => {
  const { owner, member, add } = await createStudio();
  await Promise.all([
    addDevice(member, 'phone'),
    addDevice(member, 'phone'),
    addDevice(owner, 'other'),
  ]);
  const { id } = await add('notifications', { ...notice, userId: member.id });

  await expect
    .poll(async () => (await sentPushes().doc(id).get()).data())
    .toMatchObject({ title: 'Hello', tokens: ['phone'] });
});

test('nothing is pushed to someone who may no longer read it', async () => {
  const { id, owner, member } = await createStudio();
  await addDevice(member, 'phone');
  const sender = { send: vi.fn() };
  const push = (fields) =>
    pushNotification(sender, id, { ...notice, userId: member.id, ...fields });

  await push({ title: 'For all' });
  await push({ ownersOnly: true });
  await owner.call('removeMember', { userId: member.id, heirId: owner.id });
  await push({});
  expect(sender.send.mock.calls).toMatchObject([[['phone'], { title: 'For all' }]]);
});

test("marking all read leaves a colleague's notifications alone", async () => {
  const { owner, member, addAll, list } = await createStudio();
  await addAll(
    'notifications',
    [member, member, owner].map(({ id }) => ({ ...notice, userId: id })),
  );
  await member.call('markAllRead');
  expect((await list('notifications')).filter(({ read }) => !read)).toMatchObject([
    { userId: owner.id },
  ]);
});
