import fc from 'fast-check';
import { expect, test } from 'vitest';

import { AMOUNT_MAX_MINOR } from '@domain/limits';
import { addDays } from '@domain/rules/dates';
import { contactFields, CRM_LISTS, DEAL_STAGES, LEAD_STATUSES } from '@domain/schemas/crm';
import { listCsv } from '@server/services/crm/list-csv';
import { matchEntries } from '@server/services/import/match-entries';
import { readImport } from '@server/services/import/read-import';

const me = { id: 'olive', name: 'Olive Hart' };
const context = {
  me,
  members: [me],
  studio: { currency: 'GBP', timeZone: 'Pacific/Auckland' },
  ports: { now: () => Date.UTC(2027, 5) },
};

// Few and awkward pieces, so that namesakes, formulas and separators come up often.
const PIECES = [
  'Jiří',
  'Müller',
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\n',
  '\t',
  ' ',
  '007',
  '🏠',
  '王',
];
const text = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 4 })
  .map((parts) => parts.join('').trim());
const name = text.filter(Boolean);
const stored = {
  id: fc.uuid(),
  ownerId: fc.constant(me.id),
  createdAt: fc.constant(Date.UTC(2027, 1)),
};
const reach = {
  name,
  email: fc.constantFrom('', '', 'a@x.example', "o'neil+b@müller.example", '-c@x.example'),
  phone: fc.constantFrom('', '+39 02 1234567', '07700900418', '555-0100 ext 4', '-'),
  notes: text,
};
const contact = fc.record({ ...stored, ...reach, company: text, address: text });
const studios = fc.array(contact, { minLength: 1 }).chain((contacts) =>
  fc.record({
    contacts: fc.constant(contacts),
    leads: fc.array(
      fc.record({ ...stored, ...reach, source: text, status: fc.constantFrom(...LEAD_STATUSES) }),
      { minLength: 1 },
    ),
    deals: fc.array(
      fc.record({
        ...stored,
        title: name,
        contactId: fc.constantFrom(null, ...contacts.map(({ id }) => id)),
        value: fc.integer({ min: 0, max: AMOUNT_MAX_MINOR }),
        currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
        stage: fc.constantFrom(...DEAL_STAGES),
        expectedClose: fc.option(fc.nat(900).map((days) => addDays('2026-01-01', days))),
      }),
      { minLength: 1 },
    ),
  }),
);

const readExport = (list, records) => readImport(listCsv(context, list, records), { list }, 'GBP');

test.each(CRM_LISTS)('exporting %s and importing the file changes nothing', async (list) => {
  await fc.assert(
    fc.asyncProperty(studios, async (records) => {
      const { entries, refused } = await readExport(list, records);
      const { rows, changes } = matchEntries(context, entries, records);
      expect({ refused, changes }).toEqual({ refused: [], changes: [] });
      expect(rows).toHaveLength(records[list].length);
    }),
    { numRuns: 60 },
  );
});

test('an exported contact arrives whole in another studio', async () => {
  const onOneLine = contact.filter(({ name, company }) => !/[\n\t]| {2}/.test(name + company));
  await fc.assert(
    fc.asyncProperty(onOneLine, async (record) => {
      fc.pre(record.phone !== '-');
      const { entries } = await readExport('contacts', { contacts: [record] });
      expect(entries[0].fields).toEqual(contactFields.parse(record));
    }),
  );
});
