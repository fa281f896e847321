import { expect, test } from 'vitest';

import { readImport } from '@server/services/import/read-import';
import { readDay } from '@server/services/import/rows/read-day';
import { workbook } from '@test/support/workbook';

const read = (file, choices = {}) =>
  readImport(Buffer.from(file), { list: 'deals', ...choices }, 'GBP');
const column = ({ entries }, field) => entries.map(({ fields }) => fields[field]);

test('amounts take decimal commas, and words are refused instead of becoming 0', async () => {
  const result = await read(
    'Projekt;Betrag\nBad;980,45\nHaus;48.200,00\nHof;Auf Anfrage\n---;---\nSumme;49.180,45',
  );
  expect(column(result, 'value')).toEqual([98_045, 4_820_000]);
  expect(result.refused).toEqual([
    { row: 4, title: 'Hof', reason: '“Auf Anfrage” is not an amount.' },
    { row: 6, title: 'Summe', reason: 'This row is a total.' },
  ]);
});

test('only an empty amount is 0', async () => {
  const result = await read('Title,Fee\nRoof,\nDeck,n/a');
  expect([column(result, 'value'), result.refused]).toMatchObject([[0], [{ title: 'Deck' }]]);
});

test('bare amounts follow the one currency that the file names, unless told otherwise', async () => {
  const file = 'Deal Name,Amount\nRoof,"$1,200.00"\nDeck,800';
  expect(column(await read(file), 'currency')).toEqual(['USD', 'USD']);
  expect(column(await read(file, { currency: 'GBP' }), 'currency')).toEqual(['USD', 'GBP']);
  expect(column(await read(file, { currency: 'CAD' }), 'currency')).toEqual(['CAD', 'CAD']);
});

test('the order of day and month is asked for, unless a date in the file proves it', async () => {
  const file = 'Title,Close Date\nRoof,03/04/2027';
  expect(await read(file)).toMatchObject({
    entries: [],
    ambiguousDay: { text: '03/04/2027', dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
  });
  expect(column(await read(file, { dayOrder: 'dayFirst' }), 'expectedClose')).toEqual([
    '2027-04-03',
  ]);

  const proven = await read(`${file}\nDeck,3/14/27`);
  expect(proven.ambiguousDay).toBeNull();
  expect(column(proven, 'expectedClose')).toEqual(['2027-03-04', '2027-03-14']);
});

test.each([
  '2027-03-04T23:30:00-08:00',
  '4.3.2027 10:15',
  '46450',
  '4 Mar 2027',
  '04-Mar-27',
  'Thursday, March 4, 2027',
  '4. März 2027',
  '4 de marzo de 2027',
  '4 mars 2027',
  '4 marzo 2027',
])('%s is 4 March', (text) => expect(readDay(text, 'dayFirst')).toBe('2027-03-04'));

test.each(['30/02/2027', 'March 2027', 'tomorrow', '2027', 'due by 3/4/2027'])(
  '%s is no day',
  (text) => expect(readDay(text, 'dayFirst')).toBeNull(),
);

test('a closed status outranks the last stage, and the contact comes along', async () => {
  const result = await read(
    [
      'Deal - Title,Deal - Value,Deal - Currency of Value,Deal - Stage,Deal - Status,Deal - Contact person,Person - Email - Work,Deal - Owner',
      'Roof,1200,EUR,Negotiations Started,Won,Zoë Vidal,zoe@vidal.example,Al Berg',
    ].join('\n'),
  );
  expect(result.entries).toMatchObject([
    {
      fields: { title: 'Roof', value: 120_000, currency: 'EUR', stage: 'won' },
      contact: { name: 'Zoë Vidal', email: 'zoe@vidal.example' },
    },
  ]);
});

test("a workbook's numbers and dates keep their values", async () => {
  const file = workbook({
    Deals: [
      ['Name', 'Fee', 'Close date'],
      ['Roof', 12.125, new Date('2027-03-04')],
    ],
  });
  expect((await read(file)).entries).toMatchObject([
    { fields: { title: 'Roof', value: 1213, expectedClose: '2027-03-04' }, contact: null },
  ]);
});

test("leads take other products' words for their status", async () => {
  const file =
    'Name,Lead Status\nA,Unqualified\nB,Attempted to Contact\nC,Not contacted\nD,Qualifié\nE,Warm';
  const result = await read(file, { list: 'leads' });
  expect(column(result, 'status')).toEqual(['lost', 'contacted', 'new', 'qualified', 'new']);
  expect(result.entries.at(-1).unknownStatus).toBe('Warm');
});

test.each(['Not accepted', "Won't proceed", 'Contract to be signed', 'Nicht beauftragt'])(
  'a deal marked “%s” is not won',
  async (stage) =>
    expect(column(await read(`Title,Stage\nRoof,${stage}\nDeck,closedwon`), 'stage')).toEqual([
      expect.not.stringMatching('won'),
      'won',
    ]),
);

test('a lead is converted only by words that say so', async () => {
  const file = 'Name,Status\nA,Potential client\nB,Not converted\nC,Client contacted\nD,Customer';
  const statuses = column(await read(file, { list: 'leads' }), 'status');
  expect(statuses).toEqual(['new', 'new', 'contacted', 'converted']);
});

test('an amount that contradicts its currency column is refused', async () => {
  const result = await read('Title,Fee,Currency\nRoof,€500,GBP\nDeck,$500,CAD');
  expect([column(result, 'currency'), result.refused]).toMatchObject([
    ['CAD'],
    [{ title: 'Roof' }],
  ]);
});
