import { expect, test } from 'vitest';

import { UNDO_WINDOW_MS } from '@domain/rules/undo';
import { runImport } from '@server/services/import/run-import';
import { undoImport } from '@server/services/import/undo-import';
import { createStudio, uniqueId } from '@test/support/studio';

const TWO_RECORDS_BYTES = 10_000;

const request = (list, ...lines) => ({
  importId: uniqueId(),
  fileName: `${list}.csv`,
  base64: Buffer.from(lines.join('\n')).toString('base64'),
  choices: { list },
});
const outcomes = ({ rows }) => rows.map(({ outcome }) => outcome);
const names = (records) => records.map(({ name, title }) => name ?? title).sort();

test("an import matches by email, fills only one's own blanks, and is undone whole", async () => {
  const { owner, member, add, get, list } = await createStudio();
  const mine = await add('contacts', { name: 'Front desk', email: 'desk@inn.example' });
  const theirs = await add('contacts', {
    name: 'Bo Lund',
    email: 'bo@inn.example',
    ownerId: member.id,
  });
  const file = request(
    'contacts',
    'Name,Email,Phone',
    'Reception, DESK@INN.EXAMPLE ,0101',
    'Bo Lund,bo@inn.example,0102',
    'Sam Lee,sam@one.example,',
    'Sam Lee,sam@two.example,',
    'S. Lee,sam@two.example,0103',
    'Kim,not an address,',
  );

  const preview = await owner.call('previewImport', file);
  expect(await list('contacts')).toHaveLength(2);
  const result = await owner.call('runImport', file);
  expect(result.rows).toEqual(preview.rows);
  expect(outcomes(result)).toEqual(['matched', 'matched', 'added', 'added', 'matched', 'refused']);
  expect(result.rows[1].note).toBe('Bo Lund belongs to Milo Grant, and is not changed.');

  const contacts = await list('contacts');
  expect(names(contacts)).toEqual(['Bo Lund', 'Front desk', 'Sam Lee', 'Sam Lee']);
  expect(contacts.map(({ phone }) => phone).sort()).toEqual(['', '', '0101', '0103']);
  expect((await get('contacts', theirs.id)).phone).toBe('');

  await expect(member.call('undoImport', file)).rejects.toThrow(/not yours/);
  expect(await owner.call('undoImport', file)).toEqual({ kept: [] });
  expect(names(await list('contacts'))).toEqual(['Bo Lund', 'Front desk']);
  expect((await get('contacts', mine.id)).phone).toBe('');
});

test('deals find or add their contacts, and Undo keeps what has been worked on', async () => {
  const { owner, add, list } = await createStudio();
  const known = await add('contacts', {
    name: 'Zoë Vidal',
    email: 'zoe@vidal.example',
    phone: '0612',
  });
  const file = request(
    'deals',
    'Title,Client,Fee',
    'Roof,Zoe Vidal,900',
    'Deck,Al Berg,800',
    'Barn,Bo Lund,700',
    'Shed,Cy Moss,600',
  );
  await owner.call('runImport', file);
  const deals = Object.fromEntries((await list('deals')).map((deal) => [deal.title, deal]));
  expect(deals.Roof.contactId).toBe(known.id);
  expect(outcomes(await owner.call('previewImport', file))).toEqual(Array(4).fill('matched'));

  await owner.act('record.update', {
    collection: 'deals',
    id: deals.Deck.id,
    fields: { stage: 'won' },
  });
  await add('projects', { name: 'Barn', dealId: deals.Barn.id });
  const { kept } = await owner.call('undoImport', file);
  expect(kept).toEqual(['Deck', 'Barn', 'Al Berg', 'Bo Lund']);
  expect(names(await list('deals'))).toEqual(['Barn', 'Deck']);
  expect(names(await list('contacts'))).toEqual(['Al Berg', 'Bo Lund', 'Zoë Vidal']);
});

test('running an interrupted import again adds nothing twice, and one Undo takes back both runs', async () => {
  const studio = await createStudio();
  const file = request('contacts', 'Name', ...Array.from({ length: 5 }, (_, n) => `Client ${n}`));
  // The clock is read for each new record, so this one fails in the second batch.
  let readings = 0;
  const now = () => {
    if ((readings += 1) > 5) throw new Error('The server stopped');
    return Date.now();
  };
  await expect(
    runImport(await studio.contextOf(studio.owner, { now }), file, TWO_RECORDS_BYTES),
  ).rejects.toThrow('stopped');
  expect(await studio.get('imports', file.importId)).toMatchObject({
    state: 'interrupted',
    written: 2,
  });

  await studio.owner.call('runImport', file);
  expect(await studio.list('contacts')).toHaveLength(5);

  const tomorrow = await studio.contextOf(studio.owner, { now: () => Date.now() + UNDO_WINDOW_MS });
  await expect(undoImport(tomorrow, file)).rejects.toThrow(/cannot be undone/);
  await studio.owner.call('undoImport', file);
  expect(await studio.list('contacts')).toEqual([]);
});

test('an import waits for one that is running, but not for one that has stalled', async () => {
  const studio = await createStudio();
  const other = {
    userId: studio.member.id,
    fileName: 'a.csv',
    list: 'leads',
    total: 9,
    written: 0,
  };
  await studio.add('imports', { ...other, state: 'running' });
  const file = request('leads', 'Name,Created', 'Canal Loft,2025-03-04');
  await expect(studio.owner.call('runImport', file)).rejects.toThrow(/still running/);

  await runImport(await studio.contextOf(studio.owner, { now: () => Date.now() + 120_000 }), file);
  expect(await studio.list('leads')).toMatchObject([{ createdAt: Date.parse('2025-03-04') }]);
  await studio.owner.call('undoImport', file);
  expect(await studio.list('leads')).toEqual([]);
});

test('an exported list is marked as UTF-8, and importing it adds nothing', async () => {
  const { member, add, list } = await createStudio();
  await add('contacts', { name: 'Jiří Müller' });
  const { base64 } = await member.call('exportList', { list: 'contacts' });
  expect(Buffer.from(base64, 'base64').toString()).toMatch(/^\ufeff"Name",.*\r\n"Jiří Müller",/);

  const result = await member.call('runImport', { ...request('contacts'), base64 });
  expect([outcomes(result), names(await list('contacts'))]).toEqual([['matched'], ['Jiří Müller']]);
});
