import { beforeAll, expect, test } from 'vitest';

import { createAssistantStudio } from '@test/support/assistant';
import { mailsTo } from '@test/support/backend';
import { openDirectChat } from '@test/support/direct-chat';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

let books, late;
beforeAll(async () => {
  books = await addBooks(await createStudio({ autonomy: 'auto_internal' }));
  await books.addInvoice({ status: 'draft' });
  await books.addInvoice({ sequence: 1, status: 'paid' });
  await books.addInvoice({ sequence: 2, dueAt: books.day(10) });
  late = await books.addInvoice({ sequence: 3, amount: 140_00, taxPct: 9.975 });
});

async function ask(person, words) {
  const { ports } = await books.contextOf(person);
  return (await openDirectChat(ports, books.id, person.id)).ask(words);
}

test('chasing late invoices makes one card, and mails nothing before it is approved', async () => {
  const { owner, client, list } = books;
  await ask(owner, 'chase late invoices');
  const cards = await list('actions');
  expect(cards).toMatchObject([{ state: 'proposed', targetId: late.id }]);
  expect(await mailsTo(client.email)).toEqual([]);

  await owner.call('approveAction', { actionId: cards[0].id });
  expect(await mailsTo(client.email)).toHaveLength(1);
});

test("the assistant gives an owner an invoice's tax, and a member nothing", async () => {
  const question = 'Show invoice INV-0003';
  expect((await ask(books.owner, question)).text).toContain('£13.97');
  expect((await ask(books.member, question)).text).toMatch(/^\D*studio owners\D*$/);
});

test('hours logged by message go to the phase under way, as on the form', async () => {
  const studio = await createAssistantStudio();
  const phases = [100, 20, 0].map((percent) => ({
    id: `at${percent}`,
    name: 'Work',
    percent,
    share: 0,
  }));
  await studio.add('projects', { name: 'Mill Lane', phases });

  await (await studio.chatAs(studio.member)).ask('Log 2h on Mill Lane');

  expect(await studio.list('timeEntries')).toMatchObject([{ minutes: 120, phaseId: 'at20' }]);
});
