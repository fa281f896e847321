import { addConversation } from '@dev/seed/conversation-writer';
import { replyIdFor } from '@domain/schemas/conversations';
import {
  button,
  expect,
  field,
  heading,
  NETWORK_ERRORS,
  openTab,
  signIn,
  test,
  text,
} from '@test/support/browser';
import { replies, send, thread } from '@test/support/chat';

test('a reply stays whole and in place through leaving, a disconnect, Stop and Retry @tablet', async ({
  page,
  context,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  await studio.addAll('leads', [{ name: 'Loft' }, { name: 'Barn' }, { name: 'Clinic' }]);
  await addConversation(studio, studio.owner.id, { title: 'Another matter' });
  const conversation = await addConversation(studio, studio.owner.id, { title: 'Our leads' });
  await conversation.addTurns([
    {
      question: { id: 'a', text: 'How many leads do we have?' },
      reply: { text: 'Let me', state: 'streaming' },
    },
  ]);
  const streamOn = (words) => conversation.replyRef('a').update({ text: words });
  await signIn(page, studio.owner, studio.path(`assistant/${conversation.id}`));
  await expect(text(replies(page), 'Let me')).toBeVisible();

  await field(page, 'Message').fill('half a thought');
  await button(page, /Another matter/).click();
  await streamOn('Let me count');
  await expect(field(page, 'Message')).toHaveValue('');
  await expect(replies(page)).toHaveCount(0);
  await button(page, /Draft.*Our leads/).click();
  await expect(text(replies(page), 'Let me count')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('half a thought');

  await context.setOffline(true);
  await expect(field(page, 'Message')).not.toBeEditable();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(replies(page)).toContainText('Let me count');
  await streamOn('Let me count [them](sms:1) ![all](/favicon.ico)');
  await context.setOffline(false);
  await expect(replies(page)).toContainText(['Let me count them Image not shown: all']);
  await expect(replies(page).locator('img, a')).toHaveCount(0);

  await field(page, 'Message').clear();
  await button(page, 'Stop').click();
  await button(page, 'Retry').click();
  await expect(replies(page)).toContainText(['3 leads']);

  await send(page, 'Delete all leads');
  await button(page.getByRole('group', { name: /Barn/ }), 'Reject').click();
  await expect(button(page, 'Approve')).toHaveCount(2);
  await button(page, 'Approve all').click();
  await expect(button(page, 'Undo')).toHaveCount(2);
  expect(await studio.list('leads')).toMatchObject([{ name: 'Barn' }]);
});

test('a file and a mention reach a colleague, and the conversation is renamed and deleted @phone', async ({
  page,
  studio,
  otherDevice,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  await signIn(page, studio.owner, studio.path('assistant/new'));
  const survey = { name: 'survey.txt', mimeType: 'text/plain', buffer: Buffer.from('Damp wall') };
  async function choose(files) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Documents').click();
    await (await chooser).setFiles(files);
  }

  await field(page, 'Message').press('@');
  await field(page, 'Search colleagues, projects and clients').fill('milo');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('please read');

  await button(page, 'Attach').click();
  await choose(Array(6).fill(survey));
  await expect(text(page, 'A message can carry up to 5 files.')).toBeVisible();
  await page.route(/survey\.txt/, (route) => route.abort(), { times: 1 });
  await choose([survey]);
  await button(page, 'Retry survey.txt').click();
  await expect(field(page, 'Message')).toHaveValue('@Milo Grant please read');
  await button(page, 'Send').click();
  await button(page, 'Add and send').click();
  await expect(text(page, 'With Milo')).toBeVisible();

  const milo = await otherDevice();
  await signIn(milo, studio.member, studio.path('assistant'));
  await button(milo, /please read/).click();
  await expect(thread(milo)).toContainText('Olive Hart');
  await expect(button(milo, 'Open survey.txt')).toBeVisible();
  await expect(replies(milo)).toHaveCount(0);

  await button(page, 'Conversation options').click();
  await field(page, 'Title').fill('Søren survey');
  await button(page, 'Rename').click();
  await expect(heading(milo, 'Søren survey')).toBeVisible();

  await addConversation(studio, studio.owner.id, { title: 'Another matter' });
  await openTab(page, 'Assistant');
  await expect(button(page, /Another matter/)).toBeVisible();
  await field(page, 'Search conversations').fill('soren');
  await expect(button(page, /Another matter/)).toBeHidden();
  await button(page, /Søren survey/).click();
  await button(page, 'Conversation options').click();
  await button(page, 'Delete conversation').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No conversation has that in its title.')).toBeVisible();
  await expect(button(milo, 'Open survey.txt')).toBeHidden();
});

test('a long thread opens at its end, and pages back to its start @tablet', async ({
  page,
  studio,
}) => {
  const conversation = await addConversation(studio, studio.owner.id);
  const answers = Array.from({ length: 90 }, (_, index) => ({
    id: replyIdFor(`m${index}`),
    role: 'assistant',
    authorId: studio.owner.id,
    source: 'web',
    text: `Answer ${index}`,
    choices: ['Brief me'],
    createdAt: Date.now() - (90 - index) * 1000,
  }));
  await studio.addAll('messages', answers, conversation.id);
  await signIn(page, studio.owner, studio.path(`assistant/${conversation.id}`));
  await expect(text(page, 'Answer 89')).toBeInViewport();

  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(text(page, 'Answer 0')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await replies(page).count()).toBeLessThan(answers.length / 2);

  await button(page, 'Jump to latest').click();
  await expect(text(page, 'Answer 89')).toBeInViewport();
  await button(page, 'Brief me').click();
  await expect(button(page, 'Brief me')).toBeHidden();
  await expect(text(thread(page), 'Brief me')).toBeInViewport();
});
