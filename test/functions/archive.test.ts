import { expect, test } from 'vitest';

import { ARCHIVE_SECTIONS } from '@domain/contracts/archive';
import { addBooks } from '@test/support/finance';
import { storeFile } from '@test/support/marketing';
import { createStudio } from '@test/support/studio';

async function readArchive(studio, sections = ARCHIVE_SECTIONS) {
  const [texts, files] = [{}, []];
  for (const section of sections) {
    let after = null;
    do {
      const page = await studio.owner.call('readArchivePage', { section, after });
      for (const { name, base64 } of page.entries)
        texts[name] = Buffer.from(base64, 'base64').toString();
      files.push(...page.files);
      after = page.next;
    } while (after);
  }
  return { texts, files };
}

async function addConversation(studio, person, title, messages) {
  const { id } = await studio.add('conversations', {
    title,
    createdBy: person.id,
    participantIds: [person.id],
    lastMessagePreview: '',
    ownersOnly: false,
  });
  // Replies, since a user's message would start the assistant.
  const reply = { role: 'assistant', authorId: person.id, source: 'web', text: title };
  await studio.addAll(
    'messages',
    messages.map((fields) => ({ ...reply, ...fields })),
    id,
  );
  return id;
}

async function addPersonalThings(studio, person, word) {
  const attachments = [await storeFile(studio, person, `${word}.txt`, Buffer.from(word))];
  const userId = person.id;
  const { targetId } = await person.act('record.create', {
    collection: 'leads',
    fields: { name: word },
  });
  await person.act('record.delete', { collection: 'leads', id: targetId });
  await studio.add('lessonProgress', { userId, lessonId: word, done: true });
  await studio.add('notifications', {
    userId,
    type: 'alert',
    title: word,
    body: '',
    targetPath: '/s',
    ownersOnly: false,
    read: false,
  });
  return addConversation(studio, person, word, [{ attachments }]);
}

test("the archive holds the studio and its owner's own things, and nothing private of others", async () => {
  const studio = await addBooks(await createStudio());
  const [privateId] = await Promise.all([
    addPersonalThings(studio, studio.member, 'secret'),
    addPersonalThings(studio, studio.owner, 'mine'),
    studio.add('leads', { name: '=SUM(A1)' }),
    studio.addInvoice({}),
    studio.draft(),
    studio.logTime(90),
  ]);

  const archive = await readArchive(studio);
  const { texts, files } = archive;
  expect(JSON.stringify(archive)).not.toContain('secret');
  for (const name of ['conversations', 'messages', 'actions', 'notifications', 'lessonProgress'])
    expect(texts[`json/${name}.json`]).toContain('mine');
  expect(files).toMatchObject([
    { name: expect.stringMatching(/^files\/messages\/[^/]+\/mine\.txt$/) },
  ]);
  expect(JSON.parse(texts['json/leads.json'])).toMatchObject([{ name: '=SUM(A1)' }]);
  expect(texts['csv/leads.csv']).toContain(`"'=SUM(A1)"`);
  expect(JSON.parse(texts['json/timeEntries.json'])).toMatchObject([{ minutes: 90 }]);
  expect(Object.entries(texts).filter(([name]) => name.startsWith('invoices/'))).toEqual([
    ['invoices/Invoice-INV-0001.pdf', expect.stringMatching(/^%PDF/)],
  ]);

  const intoPrivate = { section: 'messages', after: { parentId: privateId, id: '-', page: 1 } };
  const { entries } = await studio.owner.call('readArchivePage', intoPrivate);
  expect(entries.map(({ base64 }) => atob(base64)).join()).not.toContain('secret');
  await expect(studio.member.call('readArchivePage', intoPrivate)).rejects.toThrow(
    /Only studio owners/,
  );
});

test('a list too long for one call arrives in numbered files, with each record once', async () => {
  const studio = await createStudio();
  const long = { text: 'x'.repeat(900_000) };
  await addConversation(studio, studio.owner, 'One', [long, long, long]);
  await addConversation(studio, studio.owner, 'Two', [long, long, long]);
  await studio.addAll('leads', Array(301).fill({ name: 'Loft' }));

  const { texts } = await readArchive(studio, ['messages', 'leads']);
  const idsIn = (...stems) =>
    stems.flatMap((stem) => JSON.parse(texts[`json/${stem}.json`])).map(({ id }) => id);
  const messageIds = idsIn('messages', 'messages-2');
  expect([messageIds.length, new Set(messageIds).size, idsIn('leads').length]).toEqual([6, 6, 301]);
});
