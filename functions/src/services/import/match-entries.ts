import { editableSpecOf, titleOf } from '@domain/collections';
import { formatDay, startOfDayIn } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { nameKey, type Person, personKey } from '@domain/rules/same-person';
import { joinFacts, sentenceCase } from '@domain/rules/words';
import type { FieldValues } from '@domain/schemas/action';
import type { ContactFields, DealFields, LeadFields } from '@domain/schemas/crm';
import type { RowReport } from '@domain/schemas/import';
import type { CrmRecords } from '@server/services/crm/load-list';
import { createMatcher, type Match } from '@server/services/import/matcher';
import type { Entry } from '@server/services/import/rows/read-entry';
import { shortened } from '@server/services/import/rows/row';
import type { StudioContext } from '@server/services/studio/context';

/** A row with no email can still find a record that has one. */
const personKeys = (person: Person): [string, string] => [
  personKey(person),
  personKey({ ...person, email: '' }),
];

const dealKeys = ({ title, value, currency, contactId }: DealFields): [string] => [
  [nameKey(title), value, currency, contactId].join('\n'),
];

function describeNew(entry: Entry) {
  const inPlaceOf = entry.unknownStatus ? ` (for “${shortened(entry.unknownStatus)}”)` : '';
  if (entry.list === 'deals') {
    const { value, currency, stage, expectedClose } = entry.fields;
    return joinFacts(
      formatMoney(value, currency),
      sentenceCase(stage) + inPlaceOf,
      expectedClose && formatDay(expectedClose),
      entry.contact?.name,
    );
  }
  const first =
    entry.list === 'leads' ? sentenceCase(entry.fields.status) + inPlaceOf : entry.fields.company;
  return joinFacts(first, entry.fields.email, entry.fields.phone);
}

function describeMatch({ me, members }: StudioContext, entry: Entry, match: Match<FieldValues>) {
  const { record, blanks } = match;
  const name = titleOf(entry.list, record);
  if (record.ownerId !== me.id) {
    const owner = members.find(({ id }) => id === record.ownerId);
    return `${name} belongs to ${owner?.name ?? 'a colleague'}, and is not changed.`;
  }
  if (blanks.length === 0) return `Same as ${name}. Nothing to fill in.`;

  const { labels } = editableSpecOf(entry.list);
  return `Fills in ${blanks.map((field) => labels[field]?.toLowerCase()).join(', ')} for ${name}.`;
}

/** What each entry comes to against the studio's records, and the changes that make it so. */
export function matchEntries(
  context: StudioContext,
  entries: (Entry & { row: number })[],
  known: CrmRecords,
) {
  const { me, studio, ports } = context;
  const leads = createMatcher<LeadFields & { createdAt: number }>(
    me.id,
    'leads',
    known.leads,
    personKeys,
  );
  const contacts = createMatcher<ContactFields>(me.id, 'contacts', known.contacts, personKeys);
  const deals = createMatcher<DealFields>(me.id, 'deals', known.deals, dealKeys);
  const namesakes = createMatcher<ContactFields>(me.id, 'contacts', known.contacts, ({ name }) => [
    nameKey(name),
  ]);

  function contactIdFor(deal: DealFields, contact: ContactFields) {
    // A list of deals often gives only the client's name, which is enough if just one contact has it.
    const byName = contact.email || contact.phone ? [] : namesakes.candidatesFor(contact);
    const ids = [...contacts.candidatesFor(contact), ...(byName.length === 1 ? byName : [])].map(
      ({ id }) => id,
    );
    const withDeal = ids.find(
      (contactId) => deals.candidatesFor({ ...deal, contactId }).length > 0,
    );
    return withDeal ?? ids[0] ?? contacts.place(contact).record.id;
  }

  function place(entry: Entry): Match<FieldValues> {
    if (entry.list === 'contacts') return contacts.place(entry.fields);
    if (entry.list === 'deals') {
      const { fields, contact } = entry;
      return deals.place({ ...fields, contactId: contact && contactIdFor(fields, contact) });
    }
    const createdAt = entry.created ? startOfDayIn(studio.timeZone, entry.created) : Infinity;
    return leads.place({ ...entry.fields, createdAt: Math.min(createdAt, ports.now()) });
  }

  const rows = entries.map((entry): RowReport => {
    const match = place(entry);
    return {
      row: entry.row,
      outcome: match.isNew ? 'added' : 'matched',
      title: titleOf(entry.list, entry.fields),
      note: match.isNew ? describeNew(entry) : describeMatch(context, entry, match),
    };
  });
  // Contacts come before their deals, so that an interruption leaves no link dangling.
  return { rows, changes: [...leads.changes(), ...contacts.changes(), ...deals.changes()] };
}
