import type { CollectionSpec } from '@domain/collections/spec';
import { billingSchema, feeSchema } from '@domain/schemas/billing';
import { invoiceSchema, paymentSchema } from '@domain/schemas/invoice';
import { timeEntrySchema } from '@domain/schemas/time-entry';

// None is `editable`: the cards of the `record.*` actions would show them to any member.
export const financeCollections = {
  timeEntries: {
    schema: timeEntrySchema,
    noun: 'time entry',
    readers: 'selfAndStudioOwners',
    caching: 'paged',
    route: 'hours',
    links: [
      { field: 'projectId', to: 'projects', onDelete: 'refuse' },
      { field: 'invoiceId', to: 'invoices', onDelete: 'unlink' },
    ],
  },
  invoices: {
    schema: invoiceSchema,
    noun: 'invoice',
    titleField: 'number',
    readers: 'studioOwners',
    caching: 'paged',
    route: 'management/invoices',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'refuse' }],
  },
  payments: { schema: paymentSchema, noun: 'payment', readers: 'studioOwners', caching: 'paged' },
  // No link to its project, since a member's action to delete that would then hold the fee.
  fees: {
    schema: feeSchema,
    noun: 'fee',
    readers: 'studioOwners',
    caching: 'paged',
    route: 'management/fees',
  },
  billing: {
    schema: billingSchema,
    noun: 'billing setting',
    readers: 'studioOwners',
    caching: 'paged',
  },
} as const satisfies Record<string, CollectionSpec>;
