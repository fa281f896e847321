import type { CollectionSpec } from '@domain/collections/spec';
import { formatDay } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import {
  type ContactFields,
  contactFields,
  contactSchema,
  type DealFields,
  dealFields,
  dealSchema,
  type LeadFields,
  leadFields,
  leadSchema,
} from '@domain/schemas/crm';
import { importSchema } from '@domain/schemas/import';

const BLANK_REACH = { name: '', email: '', phone: '', notes: '' };
const REACH_LABELS = { name: 'Name', email: 'Email', phone: 'Phone', notes: 'Notes' };

export const crmCollections = {
  leads: {
    schema: leadSchema,
    noun: 'lead',
    titleField: 'name',
    readers: 'members',
    caching: 'whole',
    route: 'crm/leads',
    links: [
      { field: 'contactId', to: 'contacts', onDelete: 'unlink' },
      { field: 'dealId', to: 'deals', onDelete: 'unlink' },
    ],
    editable: {
      fields: leadFields,
      blank: (): LeadFields => ({ ...BLANK_REACH, source: '', status: 'new' }),
      labels: { ...REACH_LABELS, source: 'Source', status: 'Status' },
      formats: { status: (lead: LeadFields) => sentenceCase(lead.status) },
    },
  },
  contacts: {
    schema: contactSchema,
    noun: 'contact',
    titleField: 'name',
    readers: 'members',
    caching: 'whole',
    route: 'crm/contacts',
    editable: {
      fields: contactFields,
      blank: (): ContactFields => ({ ...BLANK_REACH, company: '', address: '' }),
      labels: { ...REACH_LABELS, company: 'Company', address: 'Address' },
    },
  },
  deals: {
    schema: dealSchema,
    noun: 'deal',
    titleField: 'title',
    readers: 'members',
    caching: 'whole',
    route: 'crm/deals',
    links: [{ field: 'contactId', to: 'contacts', onDelete: 'unlink' }],
    editable: {
      fields: dealFields,
      blank: ({ currency }): DealFields => ({
        title: '',
        contactId: null,
        value: 0,
        currency,
        stage: 'proposal',
        expectedClose: null,
      }),
      labels: {
        title: 'Title',
        contactId: 'Contact',
        value: 'Value',
        currency: 'Currency',
        stage: 'Stage',
        expectedClose: 'Expected close',
      },
      formats: {
        value: (deal: DealFields) => formatMoney(deal.value, deal.currency),
        stage: (deal: DealFields) => sentenceCase(deal.stage),
        expectedClose: (deal: DealFields) =>
          deal.expectedClose ? formatDay(deal.expectedClose) : '',
      },
    },
  },
  imports: {
    schema: importSchema,
    noun: 'import',
    titleField: 'fileName',
    readers: 'self',
    caching: 'paged',
  },
} as const satisfies Record<string, CollectionSpec>;
