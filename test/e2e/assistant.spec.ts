import { addConversation } from '@dev/seed/conversation-writer';
import { mailsTo } from '@test/support/backend';
import { button, expect, openTab, signIn, test, text } from '@test/support/browser';
import { replies, send, thread } from '@test/support/chat';
import { createStudio, uniqueEmail } from '@test/support/studio';

test('acceptance 2: asked how many leads there are, the assistant says 3', async ({
  page,
  studio,
}) => {
  await studio.addAll('leads', [{ name: 'Loft' }, { name: 'Barn' }, { name: 'Clinic' }]);
  await signIn(page, studio.owner);
  await openTab(page, 'Assistant');
  await button(page, 'Start a conversation').click();

  await send(page, 'how many leads do I have?');
  await expect(replies(page)).toContainText('3 leads');

  await openTab(page, 'Assistant');
  await expect(button(page, /How many leads do I have\?.*3 leads/)).toBeVisible();
});

test('acceptance 3: under auto_internal, a mail waits on its card until Approve', async ({
  page,
}) => {
  const studio = await createStudio({ autonomy: 'auto_internal' });
  const email = uniqueEmail('ana');
  await studio.add('contacts', { name: 'Ana Ruiz', email });
  await signIn(page, studio.owner, studio.path('assistant/new'));

  await send(page, 'Email Ana Ruiz saying the drawings are ready');
  await expect(button(replies(page), 'Approve')).toBeVisible();
  await expect(replies(page)).toContainText(email);
  expect(await mailsTo(email)).toEqual([]);

  await button(page, 'Approve').click();
  await expect(text(replies(page), 'Sent')).toBeVisible();
  expect(await mailsTo(email)).toMatchObject([
    { text: expect.stringMatching(/drawings are ready/) },
  ]);
});

test('acceptance 4: Undo puts the record back, and the card shows undone', async ({
  page,
  studio,
}) => {
  const lead = await studio.add('leads', { name: 'Sample Loft', status: 'new' });
  await signIn(page, studio.owner, studio.path('assistant/new'));

  await send(page, 'Mark Sample Loft as qualified');
  await expect(button(page, 'Undo')).toBeVisible();
  expect((await studio.get('leads', lead.id)).status).toBe('qualified');

  await button(page, 'Undo').click();
  await expect(text(replies(page), 'Undone')).toBeVisible();
  expect((await studio.get('leads', lead.id)).status).toBe('new');
});

test('acceptance 7: a message sent on one device shows on another within 5 seconds', async ({
  page,
  studio,
  otherDevice,
}) => {
  const conversation = await addConversation(studio, studio.owner.id);
  const path = studio.path(`assistant/${conversation.id}`);
  const desktop = await otherDevice();
  await Promise.all([signIn(page, studio.owner, path), signIn(desktop, studio.owner, path)]);
  await expect(thread(page)).toBeVisible();

  await send(desktop, 'How many projects do we have?');
  await expect(text(thread(page), 'How many projects do we have?')).toBeVisible({ timeout: 5000 });
  await expect(replies(page)).toContainText('projects');
});
