import { z } from 'zod';

import {
  ADDRESS_MAX_CHARS,
  NAME_MAX_CHARS,
  NOTES_MAX_CHARS,
  PHONE_MAX_CHARS,
} from '@domain/limits';
import {
  amountField,
  currencyField,
  dayField,
  idField,
  nameField,
  optionalEmailField,
  ownedRecordShape,
  textField,
  titleField,
} from '@domain/schemas/fields';

export const CRM_LISTS = ['leads', 'contacts', 'deals'] as const;
export type CrmList = (typeof CRM_LISTS)[number];

const reachShape = {
  name: nameField,
  /** In lower case, so that a query can match it. */
  email: optionalEmailField.toLowerCase(),
  phone: textField(PHONE_MAX_CHARS),
  notes: textField(NOTES_MAX_CHARS),
};

export const LEAD_STATUSES = ['new', 'contacted', 'qualified', 'lost', 'converted'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const leadFields = z.object({
  ...reachShape,
  source: textField(NAME_MAX_CHARS),
  status: z.enum(LEAD_STATUSES),
});
export const leadSchema = leadFields.extend({
  ...ownedRecordShape,
  contactId: idField.nullable().default(null),
  dealId: idField.nullable().default(null),
});
export type LeadFields = z.infer<typeof leadFields>;
export type Lead = z.infer<typeof leadSchema>;

export const contactFields = z.object({
  ...reachShape,
  company: textField(NAME_MAX_CHARS),
  address: textField(ADDRESS_MAX_CHARS),
});
export const contactSchema = contactFields.extend(ownedRecordShape);
export type ContactFields = z.infer<typeof contactFields>;
export type Contact = z.infer<typeof contactSchema>;

export const DEAL_STAGES = ['proposal', 'negotiation', 'won', 'lost'] as const;
export type DealStage = (typeof DEAL_STAGES)[number];

export const dealFields = z.object({
  title: titleField,
  contactId: idField.nullable(),
  /** In the currency's minor units. */
  value: amountField,
  currency: currencyField,
  stage: z.enum(DEAL_STAGES),
  expectedClose: dayField.nullable(),
});
export const dealSchema = dealFields.extend(ownedRecordShape);
export type DealFields = z.infer<typeof dealFields>;
export type Deal = z.infer<typeof dealSchema>;
