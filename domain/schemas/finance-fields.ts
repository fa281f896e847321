import Big from 'big.js';
import { z } from 'zod';

import { ADDRESS_MAX_CHARS, AMOUNT_MAX_MINOR, NAME_MAX_CHARS } from '@domain/limits';
import {
  BOOKS_FIRST_YEAR,
  BOOKS_LAST_YEAR,
  HOURLY_RATE_MAX_MINOR,
  TAX_ID_MAX_CHARS,
  TAX_MAX_DECIMALS,
} from '@domain/limits/finance';
import { amountField, dayField, optionalEmailField, textField } from '@domain/schemas/fields';

const TAX_MESSAGE = 'Use a rate from 0 to 100';

export function withDecimals(field: z.ZodNumber, most: number) {
  return field.refine(
    (value) => new Big(value).round(most).eq(value),
    `Use at most ${most} decimals`,
  );
}

/** Catches a mistyped year, which would put a record in a period that nobody looks at. */
export const bookDayField = dayField.refine(
  (day) => day >= `${BOOKS_FIRST_YEAR}-01-01` && day <= `${BOOKS_LAST_YEAR}-12-31`,
  `Use a year from ${BOOKS_FIRST_YEAR} to ${BOOKS_LAST_YEAR}`,
);

export const signedAmountField = z
  .int('Enter an amount')
  .refine((minor) => Math.abs(minor) <= AMOUNT_MAX_MINOR, 'That amount is too large');

export const hourlyRateField = amountField.max(HOURLY_RATE_MAX_MINOR, 'That rate is too large');

export const taxPctField = withDecimals(
  z.number(TAX_MESSAGE).min(0, TAX_MESSAGE).max(100, TAX_MESSAGE),
  TAX_MAX_DECIMALS,
);

/** The seller or the buyer, as an invoice prints them. */
export const partySchema = z.object({
  name: textField(NAME_MAX_CHARS),
  address: textField(ADDRESS_MAX_CHARS),
  email: optionalEmailField,
  taxId: textField(TAX_ID_MAX_CHARS),
});
export type Party = z.infer<typeof partySchema>;
