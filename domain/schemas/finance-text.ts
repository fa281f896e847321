import { z } from 'zod';

import { parseDuration } from '@domain/rules/duration';
import { toMajorText } from '@domain/rules/money';
import { parseAmount } from '@domain/rules/parse-amount';
import { bookDayField } from '@domain/schemas/finance-fields';

export const AMOUNT_MESSAGE = 'Enter an amount, such as 1,250.50';
const DURATION_MESSAGE = 'Enter a time, such as 1:30, 1.5 or 90m';

/** "9.975" or "-2,5". Null for anything else. */
function parseDecimal(text: string) {
  const plain = text.trim().replace(',', '.');
  return /^-?(\d{1,12}(\.\d{0,12})?|\.\d{1,12})$/.test(plain) ? Number(plain) : null;
}

// The fields of a form: text in, a value out.

export const numberText = z.string().transform(parseDecimal).pipe(z.number('Enter a number'));
export const durationText = z.string().transform(parseDuration).pipe(z.number(DURATION_MESSAGE));

/** A date field is null while it is empty. */
export const chosenDay = z.string().nullable().pipe(bookDayField);

/** Null where it is left empty. */
export function optionalAmountText(currency: string) {
  return z
    .string()
    .transform((text) => (text.trim() ? (parseAmount(text, currency) ?? NaN) : null))
    .pipe(z.number(AMOUNT_MESSAGE).nullable());
}

export function toOptionalText(minor: number | null | undefined, currency: string) {
  return typeof minor === 'number' ? toMajorText(minor, currency) : '';
}

/** A row for each person or phase in, and the amounts that are filled in out, by id. */
export function amountsByIdText(currency: string, field: z.ZodNumber) {
  return z
    .array(
      z.object({ id: z.string(), amount: optionalAmountText(currency).pipe(field.nullable()) }),
    )
    .transform((rows) =>
      Object.fromEntries(
        rows.flatMap(({ id, amount }) => (amount === null ? [] : [[id, amount] as const])),
      ),
    );
}
