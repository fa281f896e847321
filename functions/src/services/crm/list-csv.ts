import { dayIn } from '@domain/rules/dates';
import { toMajorText } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import type { CrmList } from '@domain/schemas/crm';
import type { CrmRecords } from '@server/services/crm/load-list';
import { type CsvCell, writeCsv } from '@server/services/csv/write-csv';
import type { StudioContext } from '@server/services/studio/context';

type Columns<T> = Record<string, (record: T) => CsvCell>;

/** One list as a spreadsheet, under headers that an import reads back. */
export function listCsv(
  { studio, members }: Pick<StudioContext, 'studio' | 'members'>,
  list: CrmList,
  { leads, contacts, deals }: CrmRecords,
) {
  function write<T extends { ownerId: string; createdAt: number }>(
    records: readonly T[],
    ownColumns: Columns<T>,
  ) {
    const columns: Columns<T> = {
      ...ownColumns,
      Owner: ({ ownerId }) => members.find(({ id }) => id === ownerId)?.name,
      Created: ({ createdAt }) => dayIn(studio.timeZone, createdAt),
    };
    const rows = records.map((record) => Object.values(columns).map((cellOf) => cellOf(record)));
    return writeCsv(Object.keys(columns), rows);
  }

  if (list === 'leads') {
    return write(leads, {
      Name: (lead) => lead.name,
      Email: (lead) => lead.email,
      Phone: (lead) => lead.phone,
      Source: (lead) => lead.source,
      Status: (lead) => sentenceCase(lead.status),
      Notes: (lead) => lead.notes,
    });
  }
  if (list === 'contacts') {
    return write(contacts, {
      Name: (contact) => contact.name,
      Company: (contact) => contact.company,
      Email: (contact) => contact.email,
      Phone: (contact) => contact.phone,
      Address: (contact) => contact.address,
      Notes: (contact) => contact.notes,
    });
  }

  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  return write(
    deals.map((deal) => ({ ...deal, contact: contactsById.get(deal.contactId ?? '') })),
    {
      Title: (deal) => deal.title,
      Value: (deal) => toMajorText(deal.value, deal.currency),
      Currency: (deal) => deal.currency,
      Stage: (deal) => sentenceCase(deal.stage),
      'Expected close': (deal) => deal.expectedClose,
      Contact: ({ contact }) => contact?.name,
      Company: ({ contact }) => contact?.company,
      'Contact email': ({ contact }) => contact?.email,
      'Contact phone': ({ contact }) => contact?.phone,
    },
  );
}
