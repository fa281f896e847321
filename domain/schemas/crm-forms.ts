import { z } from 'zod';

import { amountTextField } from '@domain/schemas/amount-text';
import { contactFields, dealFields } from '@domain/schemas/crm';

/** A deal's value is often not known at first, so it may be left blank. */
export function dealFormSchema(currency: string) {
  const value = z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(amountTextField(currency));
  return dealFields.extend({ value });
}

/** Name and company count only for a new contact, since the form hides them for a known one. */
export function conversionFormSchema(currency: string) {
  const newContact = contactFields.pick({ name: true, company: true });
  return dealFormSchema(currency)
    .omit({ currency: true, stage: true })
    .extend({ name: z.string(), company: z.string() })
    .superRefine((form, context) => {
      const issues = form.contactId ? [] : newContact.safeParse(form).error?.issues;
      issues?.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
    });
}
