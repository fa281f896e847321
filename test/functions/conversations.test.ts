import { expect, test } from 'vitest';

import { addConversation } from '@dev/seed/conversation-writer';
import { mediaPath } from '@domain/contracts/paths';
import { admitMentioned } from '@server/services/conversations/admit-mentioned';
import { previewMessage, previewReply } from '@server/services/conversations/update-preview';
import { collectionRef } from '@server/services/store/records';
import { addBooks } from '@test/support/finance';
import { createStudio, uniqueId } from '@test/support/studio';

async function setUp(fields) {
  const studio = await createStudio();
  const { owner, member } = studio;
  const conversation = await addConversation(studio, owner.id, fields);
  const context = await studio.contextOf(owner);
  const mentions = [{ type: 'member', id: member.id, label: member.name }];

  return {
    studio,
    conversation,
    context,
    stored: () => studio.get('conversations', conversation.id),
    admit: (text, createdAt = 1000) =>
      admitMentioned(context, conversation.id, {
        id: `message-${createdAt}`,
        role: 'user',
        authorId: owner.id,
        text,
        createdAt,
        attachments: [],
        mentions: text.includes('@') ? mentions : [],
      }),
  };
}

test('a mentioned member joins, is told once, and can read the earlier cards', async () => {
  const { studio, conversation, admit, stored } = await setUp();
  const { owner, member } = studio;
  const action = await owner.act('record.create', {
    collection: 'leads',
    fields: { name: 'Loft' },
  });
  await collectionRef(studio.id, 'actions')
    .doc(action.id)
    .update({ conversationId: conversation.id });

  await Promise.all([1, 2, 3].map(() => admit('@Milo Grant can you look?')));

  expect((await stored()).participantIds).toEqual([owner.id, member.id]);
  expect(await studio.list('notifications')).toMatchObject([
    { userId: member.id, type: 'mention', targetPath: studio.path(`assistant/${conversation.id}`) },
  ]);
  expect((await studio.get('actions', action.id)).readerIds).toContain(member.id);
});

test('bringing in a colleague does not let Undo delete an invoice that has since been issued', async () => {
  const { studio, conversation, context } = await setUp({ ownersOnly: true });
  const actionId = await (await addBooks(studio)).issue();
  await collectionRef(studio.id, 'actions')
    .doc(actionId)
    .update({ conversationId: conversation.id });
  const partner = await studio.join(studio.member, { role: 'owner' });
  await admitMentioned({ ...context, members: [context.me, partner] }, conversation.id, {
    id: 'mention',
    authorId: studio.owner.id,
    text: '@Milo Grant',
    mentions: [{ type: 'member', id: partner.id, label: partner.name }],
  });

  expect((await studio.get('actions', actionId)).readerIds).toContain(partner.id);
  await expect(studio.owner.call('undoAction', { actionId, anyway: true })).rejects.toThrow(
    'no longer be undone',
  );
});

test('a member cannot be mentioned into a finance conversation', async () => {
  const { studio, admit, stored } = await setUp({ ownersOnly: true });
  await admit('@Milo Grant look at our revenue');

  expect((await stored()).participantIds).toEqual([studio.owner.id]);
  expect(await studio.list('notifications')).toMatchObject([
    { userId: studio.owner.id, title: 'Milo Grant was not added' },
  ]);
});

test('the preview is of the latest message, whatever the order of the triggers', async () => {
  const { context, conversation, stored } = await setUp();
  const preview = (text, createdAt) =>
    previewMessage(context, conversation.id, { role: 'user', text, attachments: [], createdAt });
  await preview('Second', 2000);
  await preview('First', 1000);
  await previewReply(context, conversation.id, { createdAt: 1000 }, 'To the first');
  expect((await stored()).lastMessagePreview).toBe('Second');

  await previewReply(context, conversation.id, { createdAt: 2000 }, 'You have **3** leads.');
  expect((await stored()).lastMessagePreview).toBe('You have 3 leads.');
});

test('the creator deletes a conversation with its messages and files; others can only leave', async () => {
  const { studio, context, conversation, admit, stored } = await setUp();
  const { owner, member } = studio;
  const ref = { conversationId: conversation.id };
  const path = mediaPath(studio.id, owner.id, uniqueId(), 'plan.txt');
  await context.ports.media.write(path, Buffer.from('plan'), 'text/plain');
  const attachments = [{ path, name: 'plan.txt', mime: 'text/plain', sizeBytes: 4 }];
  await conversation.addTurns([
    { question: { id: 'a', text: '', attachments }, reply: { text: 'Got it' } },
  ]);
  await admit('@Milo Grant see this');

  await expect(member.call('deleteConversation', ref)).rejects.toThrow('Only whoever started');
  await expect(owner.call('leaveConversation', ref)).rejects.toThrow('Delete it instead');
  await member.call('leaveConversation', ref);
  expect((await stored()).participantIds).toEqual([owner.id]);

  await owner.call('deleteConversation', ref);
  expect(await stored()).toBeNull();
  expect((await collectionRef(studio.id, 'messages', conversation.id).get()).size).toBe(0);
  await expect(context.ports.media.read(path)).rejects.toThrow();
  expect(await admit('Late')).toBeNull();
});
