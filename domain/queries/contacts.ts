import { compareText, searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import type { Contact } from '@domain/schemas/crm';

type ContactFilter = { search?: string; ownerId?: string };

const byName = sortedOnce<Contact>((a, b) => compareText(a.name, b.name));

/** By name. */
export function findContacts(
  contacts: readonly Contact[],
  { search = '', ownerId }: ContactFilter,
) {
  return searchRecords(byName(contacts), search).filter(
    (contact) => !ownerId || contact.ownerId === ownerId,
  );
}
