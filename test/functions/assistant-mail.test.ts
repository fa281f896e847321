import { expect, test } from 'vitest';

import { createAssistantStudio } from '@test/support/assistant';
import { mailsTo } from '@test/support/backend';
import { uniqueId } from '@test/support/studio';

const WORDING = { subject: 'Drawings', body: 'They are ready to collect.' };

async function proposeMail(asker: 'owner' | 'member') {
  const studio = await createAssistantStudio();
  const chat = await studio.chatAs(studio[asker]);
  const message = chat.compose('Email June that her drawings are ready');
  const [actionId] = (await chat.answer(message)).actionIds;
  return { ...studio, actionId, cards: async () => (await chat.replyTo(message)).actionIds };
}

test('a member’s mail leaves once an owner approves, in the member’s name', async () => {
  const { owner, member, contact, actionId } = await proposeMail('member');
  await expect(member.call('approveAction', { actionId })).rejects.toThrow('not yours');
  expect(await mailsTo(contact.email)).toEqual([]);

  await owner.call('approveAction', { actionId });
  await owner.call('approveAction', { actionId });

  expect(await mailsTo(contact.email)).toMatchObject([
    {
      from: expect.stringContaining('Milo Grant'),
      replyTo: expect.stringContaining(member.email),
      subject: 'Your drawings are ready',
      text: expect.stringMatching(
        /^Dear June,\s+Your drawings are ready\.\s+Best regards,\sMilo Grant/,
      ),
    },
  ]);
});

test('a mail can carry a project document', async () => {
  const studio = await createAssistantStudio();
  const file = await studio.upload(studio.member, 'Roof plan.pdf', 'application/pdf', 'drawing');
  await studio.add('documents', { name: file.name, projectId: studio.project.id, file });

  const { actionIds } = await (await studio.chatAs(studio.owner)).ask('Send the roof plan to June');
  await studio.owner.call('approveAction', { actionId: actionIds[0] });

  const [mail] = await mailsTo(studio.contact.email);
  expect(JSON.stringify(mail.attachments)).toContain('Roof plan.pdf');
});

test('no mail is proposed to someone without an address', async () => {
  const studio = await createAssistantStudio();
  const reply = await (
    await studio.chatAs(studio.owner)
  ).ask('Email Tanyard Cottage that we are free');
  expect(reply).toMatchObject({ text: 'Tanyard Cottage has no email address yet.', actionIds: [] });
});

test('an edit replaces the proposal, so only the new words can leave', async () => {
  const { owner, contact, actionId, cards, get } = await proposeMail('owner');
  const edit = { actionId, requestId: uniqueId(), ...WORDING };

  const revised = await owner.call('reviseMail', edit);
  expect(await owner.call('reviseMail', edit)).toEqual(revised);

  expect(await cards()).toEqual([revised.actionId]);
  expect((await get('actions', revised.actionId)).state).toBe('proposed');
  await owner.call('approveAction', { actionId });
  await owner.call('approveAction', revised);
  expect(await mailsTo(contact.email)).toMatchObject([{ subject: 'Drawings' }]);
});

test('an edit is refused from a bystander, with a second header line, and once the mail has left', async () => {
  const { owner, member, actionId, list } = await proposeMail('owner');
  const edit = { actionId, requestId: uniqueId(), ...WORDING };

  await expect(member.call('reviseMail', edit)).rejects.toThrow('not yours to edit');
  await expect(
    owner.call('reviseMail', { ...edit, subject: 'Hi\nBcc: a@b.example' }),
  ).rejects.toThrow('one line');
  await owner.call('approveAction', { actionId });
  await expect(owner.call('reviseMail', edit)).rejects.toThrow('already been decided');

  expect(await list('actions')).toMatchObject([{ state: 'executed' }]);
});

test('a first name reaches a lead, and its contact once it is converted', async () => {
  const own = await createAssistantStudio();
  const lead = await own.add('leads', { name: 'April Marsh', email: 'april@marsh.example' });
  const { ask } = await own.chatAs(own.owner);
  const propose = async () =>
    own.get('actions', (await ask('Email April that the samples are here')).actionIds[0]);

  expect((await propose()).targetType).toBe('leads');
  await own.owner.act('lead.convert', { id: lead.id });
  expect((await propose()).targetType).toBe('contacts');
});

test('deciding a mail marks its requests for approval as read', async () => {
  const own = await createAssistantStudio();
  const { actionIds } = await (await own.chatAs(own.member)).ask('Email June that we are late');
  expect(await own.list('notifications')).toMatchObject([{ userId: own.owner.id, read: false }]);

  await own.member.call('rejectAction', { actionId: actionIds[0] });

  expect(await own.list('notifications')).toMatchObject([{ read: true }]);
});
