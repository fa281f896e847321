import { expect, test } from 'vitest';

import { createLocalPorts } from '@dev/functions/local-ports';
import { INVITES_PER_SENDER_PER_DAY } from '@domain/limits/people';
import { acceptInvite, listMyInvites } from '@server/services/people/answer-invite';
import { checkInviteMail, sendInvite } from '@server/services/people/send-invite';
import { mailsTo } from '@test/support/backend';
import { createNewcomer } from '@test/support/newcomer';
import { createPerson, createStudio, uniqueEmail } from '@test/support/studio';

const DAY_MS = 86_400_000;
const GONE = 'expired or was revoked';

test('only the invited address, once verified, can accept, and gets the role that was offered', async () => {
  const { id: studioId, owner, member, get, list } = await createStudio();
  const [nell, stranger] = await Promise.all([createNewcomer(), createPerson('Sam Stranger')]);
  const invite = { email: ` ${nell.email.toUpperCase()} `, role: 'member' };

  await expect(member.call('sendInvite', invite)).rejects.toThrow('Only studio owners');
  expect(await owner.call('sendInvite', invite)).toEqual({ isMailed: true });
  expect(await mailsTo(nell.email)).toMatchObject([{ subject: 'Join Hart Architects on Lintel' }]);

  expect(await stranger.call('listMyInvites')).toEqual([]);
  await expect(stranger.call('acceptInvite', { studioId, email: nell.email })).rejects.toThrow(
    GONE,
  );
  await expect(nell.call('listMyInvites')).rejects.toThrow('Verify your email');
  await expect(nell.call('acceptInvite', { studioId })).rejects.toThrow('Verify your email');

  await nell.verify();
  expect(await nell.call('listMyInvites')).toEqual([
    { studioId, studioName: 'Hart Architects', inviterName: 'Olive Hart', role: 'member' },
  ]);
  await nell.call('acceptInvite', { studioId, role: 'owner' });
  await nell.call('acceptInvite', { studioId });

  expect(await get('members', nell.id)).toMatchObject({ role: 'member', active: true });
  expect(await list('invites')).toEqual([]);
  expect(await list('notifications')).toMatchObject([
    { userId: owner.id, title: 'Nell Newman joined the studio' },
  ]);
  await expect(owner.call('sendInvite', invite)).rejects.toThrow('already in the studio');

  await owner.call('removeMember', { userId: nell.id, heirId: owner.id });
  await expect(nell.call('acceptInvite', { studioId })).rejects.toThrow(GONE);
});

test('an invite ends after 14 days, when revoked or when declined, and can be sent again', async () => {
  const { id: studioId, owner, list } = await createStudio();
  const guest = await createPerson('Gus Guest');
  const send = () => owner.call('sendInvite', { email: guest.email, role: 'owner' });
  const accept = () => guest.call('acceptInvite', { studioId });
  const after = (days) => ({
    ports: { ...createLocalPorts(process.env), now: () => Date.now() + days * DAY_MS },
    token: { uid: guest.id },
  });

  await send();
  expect(await listMyInvites(after(13))).toHaveLength(1);
  expect(await listMyInvites(after(14))).toEqual([]);
  await expect(acceptInvite(after(14), { studioId })).rejects.toThrow(GONE);

  await send();
  const invites = await list('invites');
  expect(invites).toHaveLength(1);
  await owner.call('revokeInvite', { inviteId: invites[0].id });
  await expect(accept()).rejects.toThrow(GONE);

  await send();
  await guest.call('declineInvite', { studioId });
  await expect(accept()).rejects.toThrow(GONE);
  expect(await mailsTo(guest.email)).toHaveLength(3);
});

test('an invite stands without its mail, and the daily cap follows the sender to another studio', async () => {
  const { owner, contextOf, list } = await createStudio();
  const nowMs = Date.now();
  const context = await contextOf(owner, { mailer: undefined, now: () => nowMs });
  const invite = { email: uniqueEmail(), role: 'member' };

  await expect(checkInviteMail(context)).rejects.toThrow('Mail is not set up');
  for (let sent = 0; sent < INVITES_PER_SENDER_PER_DAY; sent += 1)
    expect(await sendInvite(context, invite)).toEqual({ isMailed: false });
  expect(await list('invites')).toMatchObject([invite]);

  const { studio } = await createStudio();
  await expect(sendInvite({ ...context, studio }, invite)).rejects.toThrow('invites for today');
});
