import { Query, Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';

import { addConversation } from '@dev/seed/conversation-writer';
import {
  BULK_MAX_RECORDS,
  MESSAGES_PER_USER_PER_MINUTE,
  REPLY_MAX_SEC,
} from '@domain/limits/assistant';
import { plainText } from '@domain/rules/message-text';
import { failStuckReplies } from '@server/services/assistant/reply/fail-stuck-replies';
import { blankReply, replyRef } from '@server/services/assistant/reply/reply-document';
import { collectionRef } from '@server/services/store/records';
import { createAssistantStudio } from '@test/support/assistant';

const manyLeads = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Plot ${index}` }));

test('the trigger answers a message, right after it, with a link to the record', async () => {
  const studio = await createAssistantStudio();
  const conversation = await addConversation(studio, studio.owner.id);

  const message = await conversation.say({ text: 'how many leads do I have?' });

  await expect
    .poll(() => conversation.replyTo(message.id))
    .toMatchObject({
      state: 'done',
      text: `You have 1 lead: [Tanyard Cottage](${studio.path(`crm/leads/${studio.lead.id}`)}).`,
      authorId: studio.owner.id,
      createdAt: message.createdAt + 1,
    });
});

test('a message that arrives three times at once is acted on once, and the asker is told', async () => {
  const studio = await createAssistantStudio();
  const { compose, answer } = await studio.chatAs(studio.owner);
  const message = compose('Add a lead called Boathouse');

  await Promise.all([answer(message), answer(message), answer(message)]);

  expect(await studio.list('leads')).toHaveLength(2);
  expect(await studio.list('notifications')).toMatchObject([
    { type: 'task_done', userId: studio.owner.id },
  ]);
});

test.each([
  ['ask_all', 'Mark Tanyard Cottage as lost', ['proposed']],
  ['ask_sensitive', 'Mark Tanyard Cottage as lost', ['executed']],
  ['ask_sensitive', 'Delete Tanyard Cottage', ['proposed']],
  [
    'ask_sensitive',
    'Add leads Alder Row, Birch Row and Cedar Row',
    ['proposed', 'proposed', 'proposed'],
  ],
  ['auto_internal', 'Delete Tanyard Cottage', ['executed']],
])('under %s, "%s" leaves its cards %j', async (autonomy, text, states) => {
  const studio = await createAssistantStudio({ autonomy });

  const { actionIds } = await (await studio.chatAs(studio.owner)).ask(text);

  const actions = await Promise.all(actionIds.map((id) => studio.get('actions', id)));
  expect(actions.map(({ state }) => state)).toEqual(states);
});

test('a mention pins one of two records with the same name, and a choice does too', async () => {
  const studio = await createAssistantStudio();
  const twin = await studio.add('contacts', { name: 'June Carver', phone: '01 555 0199' });
  const { ask } = await studio.chatAs(studio.owner);
  const mentions = [{ type: 'client', id: twin.id, label: 'June Carver' }];

  expect((await ask('@June Carver', { mentions })).text).toContain('01 555 0199');
  const { choices } = await ask('Delete June Carver');
  await ask(choices.find((choice) => choice.includes(studio.contact.email)));

  expect(await studio.list('contacts')).toMatchObject([{ id: twin.id }]);
});

test('a name that looks like markdown stays text', async () => {
  const studio = await createAssistantStudio();
  const name = '![a](https://x.example/a.png) *b* <i> `c`]';
  await studio.add('deals', { title: name });

  const { text } = await (await studio.chatAs(studio.owner)).ask('List the deals');

  expect(text).not.toMatch(/!\[|[^\\]<|[^\\]`/);
  expect(plainText(text)).toContain(name);
});

describe('finance', () => {
  test('closes the conversation to members', async () => {
    const studio = await createAssistantStudio();
    const { ask, conversationId } = await studio.chatAs(studio.owner);
    await ask('What is overdue?');
    expect((await studio.get('conversations', conversationId)).ownersOnly).toBe(false);

    await ask('Which invoices are overdue?');

    expect((await studio.get('conversations', conversationId)).ownersOnly).toBe(true);
  });

  test('is not answered where a member can read along', async () => {
    const studio = await createAssistantStudio();
    const { ask, conversationId } = await studio.chatAs(studio.owner, {}, [studio.member.id]);

    expect((await ask('What is our revenue?')).text).toMatch(
      /^Finance is for studio owners only[^£]*$/,
    );
    expect((await studio.get('conversations', conversationId)).ownersOnly).toBe(false);
  });
});

test('only the asker can stop or retry a reply', async () => {
  const studio = await createAssistantStudio();
  const participantIds = [studio.owner.id, studio.member.id];
  const conversation = await addConversation(studio, studio.owner.id, { participantIds });
  await conversation.addTurns([
    { question: { id: 'asked', text: 'How many leads?' }, reply: { text: '', state: 'failed' } },
  ]);
  const ref = { conversationId: conversation.id, messageId: 'asked' };

  await expect(studio.member.call('retryReply', ref)).rejects.toThrow('Only the person who asked');
  await expect(studio.member.call('stopReply', ref)).rejects.toThrow('Only the person who asked');
  await studio.owner.call('retryReply', ref);
  await studio.owner.call('stopReply', ref);

  expect((await conversation.replyTo('asked')).state).toBe('done');
});

test('the sweep fails a reply whose worker died, and leaves a young one', async () => {
  const studio = await createAssistantStudio();
  const chat = await studio.chatAs(studio.owner);
  const [stuck, young] = [chat.compose('One'), chat.compose('Two')];
  await replyRef(chat, stuck.id).create(blankReply(stuck, Date.now() - (REPLY_MAX_SEC + 1) * 1000));
  await replyRef(chat, young.id).create(blankReply(young, Date.now()));

  await failStuckReplies();

  expect(await chat.replyTo(stuck)).toMatchObject({
    state: 'failed',
    error: expect.stringContaining('stopped'),
  });
  expect((await chat.replyTo(young)).state).toBe('streaming');
});

test('messages beyond the minute’s limit fail until the next minute', async () => {
  const studio = await createAssistantStudio();
  let nowMs = Date.now();
  const { ask } = await studio.chatAs(studio.owner, { now: () => nowMs });
  for (let sent = 0; sent < MESSAGES_PER_USER_PER_MINUTE; sent += 1) await ask('Hello');

  expect((await ask('Hello')).error).toContain('in a minute');
  nowMs += 60_000;
  expect((await ask('Hello')).state).toBe('done');
});

test('too wide a change is refused whole', async () => {
  const studio = await createAssistantStudio();
  await studio.addAll('leads', manyLeads(BULK_MAX_RECORDS));

  const reply = await (await studio.chatAs(studio.owner)).ask('Delete all leads');

  expect(reply).toMatchObject({
    text: expect.stringContaining(`at most ${BULK_MAX_RECORDS}`),
    actionIds: [],
  });
});

test('a warm answer reads only the records that changed, and is right', async () => {
  const studio = await createAssistantStudio();
  const leads = [studio.lead, ...(await studio.addAll('leads', manyLeads(40)))];
  const leadsRef = collectionRef(studio.id, 'leads');
  const updatedAt = Timestamp.fromMillis(Date.now() - 86_400_000);
  await Promise.all(leads.map(({ id }) => leadsRef.doc(id).update({ updatedAt })));
  const { ask } = await studio.chatAs(studio.owner);
  expect((await ask('How many leads?')).text).toContain('41 leads');
  await studio.addAll('leads', manyLeads(2));
  await studio.owner.act('record.delete', { collection: 'leads', id: studio.lead.id });

  const queries = vi.spyOn(Query.prototype, 'get');
  const { text } = await ask('How many leads?');
  const read = queries.mock.settledResults.flatMap(({ value }) => value.docs);
  queries.mockRestore();

  expect(text).toContain('42 leads');
  expect(read.filter(({ ref }) => ref.parent.isEqual(leadsRef))).toHaveLength(3);
});
