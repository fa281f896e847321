import { z } from 'zod';

import { parseAmount } from '@domain/rules/parse-amount';
import { amountField } from '@domain/schemas/fields';

/** A form's amount: text in, minor units out. */
export function amountTextField(currency: string) {
  return z
    .string()
    .transform((text) => parseAmount(text, currency))
    .pipe(z.number('Enter an amount, such as 12,500.50'))
    .pipe(amountField);
}
