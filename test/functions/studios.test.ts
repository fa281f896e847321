import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';

import { createLocalPorts } from '@dev/functions/local-ports';
import { deleteAccount } from '@server/services/people/delete-account';
import { profileRef } from '@server/services/people/profiles';
import { listRecords, studioRef } from '@server/services/store/records';
import { loadStudio } from '@server/services/studio/context';
import { createNewcomer } from '@test/support/newcomer';
import { callApi, createStudio } from '@test/support/studio';

const ports = createLocalPorts(process.env);
const balanceOf = async ({ studioId }) => (await loadStudio(studioId)).studio.creditBalance;

test('a verified user creates a studio once for each request, and cannot choose its credits', async () => {
  const nell = await createNewcomer();
  await expect(nell.createStudio()).rejects.toThrow('Verify your email');
  await nell.verify();
  await expect(nell.createStudio({ timeZone: 'Mars/Olympus' })).rejects.toThrow(
    'Choose a time zone',
  );

  const request = { requestId: 'once', creditBalance: 9999, mailAllowed: true };
  const { studioId } = await nell.createStudio(request);
  expect(await nell.createStudio(request)).toEqual({ studioId });

  const { studio, members } = await loadStudio(studioId);
  expect(studio).toMatchObject({ name: 'Newman Design', creditBalance: 100, mailAllowed: false });
  expect(members).toMatchObject([{ id: nell.id, role: 'owner', name: 'Nell Newman' }]);
  expect(await listRecords({ studio }, 'creditEntries')).toMatchObject([{ delta: 100 }]);
  expect((await profileRef(nell.id).get()).get('studioIds')).toEqual([studioId]);
});

test('an address is welcomed once, even if its studio and account are made again', async () => {
  const first = await createNewcomer();
  await first.verify();
  const studios = [await first.createStudio(), await first.createStudio()];
  expect(await Promise.all(studios.map(balanceOf))).toEqual([100, 0]);

  for (const { studioId } of studios)
    await callApi(first.token, studioId, 'deleteStudio', { name: 'Newman Design' });
  await first.call('deleteAccount');
  await expect(first.call('saveProfile', { displayName: 'Ghost' })).rejects.toThrow('Sign in');

  const again = await createNewcomer(first.email.toUpperCase());
  await again.verify();
  expect(await balanceOf(await again.createStudio())).toBe(0);
});

test('a new name reaches the membership, and brings no studio or role with it', async () => {
  const { id, member, get } = await createStudio();
  await member.call('saveProfile', {
    displayName: ' Milo G ',
    studioIds: ['other'],
    role: 'owner',
  });
  expect(await get('members', member.id)).toMatchObject({ name: 'Milo G', role: 'member' });
  expect((await profileRef(member.id).get()).get('studioIds')).toEqual([id]);
});

test('an owner who types its name deletes a studio with its records and files', async () => {
  const { id, owner, member, add } = await createStudio();
  const file = `studios/${id}/${owner.id}/a/plan.pdf`;
  await Promise.all([
    add('leads', { name: 'Loft' }),
    ports.media.write(file, Buffer.from('x'), 'application/pdf'),
  ]);

  await expect(member.call('deleteStudio', { name: 'Hart Architects' })).rejects.toThrow(
    'Only studio owners',
  );
  await expect(owner.call('deleteStudio', { name: 'Hart' })).rejects.toThrow('Nothing was deleted');
  await owner.call('deleteStudio', { name: 'Hart Architects' });

  expect((await studioRef(id).get()).exists).toBe(false);
  expect(await studioRef(id).listCollections()).toEqual([]);
  expect((await profileRef(member.id).get()).get('studioIds')).toEqual([]);
  await expect(ports.media.read(file)).rejects.toThrow('ENOENT');
});

test('deleting an account hands over shared work and erases what was private', async () => {
  const { owner, member, add, addAll, get, list } = await createStudio();
  const lead = await add('leads', { name: 'Loft', ownerId: member.id });
  const talk = { createdBy: member.id, lastMessagePreview: '', ownersOnly: false };
  await addAll('conversations', [
    { ...talk, title: 'Private', participantIds: [member.id] },
    { ...talk, title: 'Shared', participantIds: [member.id, owner.id] },
  ]);

  await expect(owner.call('deleteAccount')).rejects.toThrow('only owner of Hart Architects');
  const anHourAgo = Date.now() / 1000 - 3600;
  await expect(
    deleteAccount({ ports, token: { uid: member.id, auth_time: anHourAgo } }),
  ).rejects.toThrow('Sign in again');
  await member.call('deleteAccount');

  await expect(getAuth().getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect((await profileRef(member.id).get()).exists).toBe(false);
  expect(await get('members', member.id)).toMatchObject({
    active: false,
    name: 'Milo Grant',
    email: '',
  });
  expect(await get('leads', lead.id)).toMatchObject({ ownerId: owner.id, createdBy: member.id });
  expect(await list('conversations')).toMatchObject([{ title: 'Shared' }]);
});
