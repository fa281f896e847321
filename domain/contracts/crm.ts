import { z } from 'zod';

import { contactFields, dealFields } from '@domain/schemas/crm';
import { idField } from '@domain/schemas/fields';

export const crmCalls = {};

export const crmActions = {
  /** Whatever is left out comes from the lead. */
  'lead.convert': z.object({
    id: idField,
    contactId: idField.optional(),
    contact: contactFields.pick({ name: true, company: true }).partial().default({}),
    deal: dealFields.pick({ title: true, value: true, expectedClose: true }).partial().default({}),
  }),
};
