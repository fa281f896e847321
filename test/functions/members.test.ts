import { expect, test } from 'vitest';

import { removeMember, setRole } from '@server/services/people/change-membership';
import { sweepFollowUps } from '@server/services/people/follow-ups';
import { createPerson, createStudio } from '@test/support/studio';

async function createStudioOfThree() {
  const studio = await createStudio();
  const third = await createPerson('Thea Third', studio.id);
  await studio.join(third);
  return { ...studio, third };
}

test('a member cannot raise their own rights, and the last owner cannot go', async () => {
  const { owner, member } = await createStudio();
  for (const [name, input] of [
    ['setRole', { userId: member.id, role: 'owner' }],
    ['setMaySendMail', { userId: member.id, maySendMail: true }],
    ['removeMember', { userId: owner.id, heirId: member.id }],
  ])
    await expect(member.call(name, input)).rejects.toThrow('Only studio owners');

  for (const name of ['setRole', 'removeMember', 'leaveStudio']) {
    const input = { userId: owner.id, role: 'member', heirId: member.id };
    await expect(owner.call(name, input)).rejects.toThrow('only owner');
  }
  await expect(member.call('leaveStudio', { heirId: member.id })).rejects.toThrow(
    'someone who stays',
  );
});

test('of two owners who demote each other, one stays an owner', async () => {
  const { owner, member, contextOf, list } = await createStudio();
  await owner.call('setRole', { userId: member.id, role: 'owner' });
  const [asOwner, asMember] = await Promise.all([contextOf(owner), contextOf(member)]);

  const results = await Promise.allSettled([
    setRole(asOwner, { userId: member.id, role: 'member' }),
    setRole(asMember, { userId: owner.id, role: 'member' }),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await list('members')).map(({ role }) => role).sort()).toEqual(['member', 'owner']);
});

test('removal ends access and hands over the records, and hours and authorship stay', async () => {
  const { owner, member, third, add, addAll, get, list } = await createStudioOfThree();
  const ownerId = member.id;
  await addAll(
    'leads',
    Array.from({ length: 205 }, (_, index) => ({ name: `Lead ${index}`, ownerId })),
  );
  const project = await add('projects', { name: 'Loft', ownerId });
  const hours = await add('timeEntries', {
    ownerId,
    projectId: project.id,
    phaseId: null,
    day: '2027-03-02',
    minutes: 600,
    billable: true,
    note: '',
  });

  await owner.call('removeMember', { userId: member.id, heirId: third.id });

  await expect(member.call('markAllRead')).rejects.toThrow('not a member');
  expect(await get('members', member.id)).toMatchObject({ active: false, name: 'Milo Grant' });
  for (const record of [...(await list('leads')), ...(await list('projects'))])
    expect(record).toMatchObject({ ownerId: third.id, createdBy: member.id });
  expect(await get('timeEntries', hours.id)).toMatchObject({ ownerId, minutes: 600 });
  expect(await list('notifications')).toMatchObject([
    { userId: third.id, body: '205 leads · 1 project' },
  ]);
});

test('leaving ends the proposals that the leaver asked for or had to decide, and no others', async () => {
  const { owner, member, third, add, get, list } = await createStudioOfThree();
  async function suggest(asker, { id: ownerId }) {
    const { id } = await add('leads', { name: 'Loft', ownerId });
    return asker.act('record.update', { collection: 'leads', id, fields: { status: 'lost' } });
  }
  const proposals = [
    await suggest(member, owner),
    await suggest(third, member),
    await suggest(third, owner),
  ];

  await member.call('leaveStudio', { heirId: owner.id });

  expect(await Promise.all(proposals.map(({ id }) => get('actions', id)))).toMatchObject([
    { state: 'failed' },
    { state: 'failed', error: expect.stringContaining('Milo Grant left the studio') },
    { state: 'proposed' },
  ]);
  expect(await list('notifications')).toContainEqual(
    expect.objectContaining({ userId: third.id, title: 'Your request was not decided' }),
  );
});

test("the sweep hands over what was written in a leaver's name after they left", async () => {
  const { owner, member, add, get, contextOf } = await createStudio();
  // Long ago, so that the sweep finds no other test's work due.
  const context = await contextOf(owner, { now: () => 0 });
  await removeMember(context, { userId: member.id, heirId: owner.id });
  const late = await add('leads', { name: 'Late', ownerId: member.id });

  await sweepFollowUps({ ...context.ports, now: () => 3_600_000 });
  expect(await get('leads', late.id)).toMatchObject({ ownerId: owner.id });
});
