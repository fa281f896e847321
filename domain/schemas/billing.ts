import { z } from 'zod';

import {
  BANK_DETAILS_MAX_CHARS,
  FIRST_NUMBER_MAX,
  NUMBER_PREFIX_MAX_CHARS,
  TERMS_MAX_DAYS,
} from '@domain/limits/finance';
import {
  amountField,
  currencyField,
  idField,
  nameField,
  recordShape,
  textField,
} from '@domain/schemas/fields';
import { hourlyRateField, partySchema, taxPctField } from '@domain/schemas/finance-fields';

/** The one document of the `billing` collection. */
export const BILLING_ID = 'settings';
export const CREDIT_NOTE_PREFIX = 'CN-';

const TERMS_MESSAGE = `Use a whole number from 0 to ${TERMS_MAX_DAYS}`;
const NUMBER_MESSAGE = 'Use a whole number from 1, of up to nine digits';

export const sellerSchema = partySchema.extend({
  name: nameField,
  bankDetails: textField(BANK_DETAILS_MAX_CHARS),
});

export const billingDetailsFields = z.object({
  seller: sellerSchema,
  taxPct: taxPctField,
  termsDays: z.int(TERMS_MESSAGE).min(0, TERMS_MESSAGE).max(TERMS_MAX_DAYS, TERMS_MESSAGE),
  numberPrefix: textField(NUMBER_PREFIX_MAX_CHARS)
    .regex(/^[A-Za-z0-9/.-]*$/, 'Use letters, digits, hyphens, slashes and dots')
    .refine(
      (prefix) => prefix.toUpperCase() !== CREDIT_NOTE_PREFIX,
      'Credit notes use that prefix',
    ),
  firstNumber: z.int(NUMBER_MESSAGE).min(1, NUMBER_MESSAGE).max(FIRST_NUMBER_MAX, NUMBER_MESSAGE),
});
export type BillingDetails = z.infer<typeof billingDetailsFields>;

export const ratesFields = z.object({
  standardRate: hourlyRateField.nullable(),
  /** By member, for those who do not bill at the standard rate. */
  rates: z.record(idField, hourlyRateField),
});
export type Rates = z.infer<typeof ratesFields>;

const billingFields = z.object({
  ...billingDetailsFields.shape,
  ...ratesFields.shape,
  /** The studio's currency when the rates were saved. */
  ratesCurrency: currencyField,
  invoicesIssued: z.int(),
  creditNotesIssued: z.int(),
});
export const billingSchema = billingFields.extend(recordShape);
export type Billing = z.infer<typeof billingFields>;

export const feeFields = z.object({
  amount: amountField,
  currency: currencyField,
  /** One rate for everyone on this project, in place of the studio's. */
  hourlyRate: hourlyRateField.nullable(),
  /** By phase: what was billed before the studio used Lintel. */
  billedBefore: z.record(idField, amountField),
});
/** Its id is the project's. */
export const feeSchema = feeFields.extend({ ...recordShape, projectId: idField });
export type Fee = z.infer<typeof feeFields>;
