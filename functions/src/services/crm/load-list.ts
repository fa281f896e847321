import { findContacts } from '@domain/queries/contacts';
import { findDeals } from '@domain/queries/deals';
import { findLeads } from '@domain/queries/leads';
import type { CrmList } from '@domain/schemas/crm';
import { listRecords, type Scope } from '@server/services/store/records';

/** One whole list, in its screen's order. Deals come with the contacts that they name. */
export async function loadList(scope: Scope, list: CrmList) {
  const [leads, contacts, deals] = await Promise.all([
    list === 'leads' ? listRecords(scope, 'leads') : [],
    list === 'leads' ? [] : listRecords(scope, 'contacts'),
    list === 'deals' ? listRecords(scope, 'deals') : [],
  ]);
  return {
    leads: findLeads(leads, {}),
    contacts: findContacts(contacts, {}),
    deals: findDeals(deals, {}),
  };
}

export type CrmRecords = Awaited<ReturnType<typeof loadList>>;
