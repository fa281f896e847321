import { z } from 'zod';

import { amountTextField } from '@domain/schemas/amount-text';
import { billingDetailsFields } from '@domain/schemas/billing';
import { amountField } from '@domain/schemas/fields';
import { hourlyRateField, taxPctField } from '@domain/schemas/finance-fields';
import {
  amountsByIdText,
  chosenDay,
  durationText,
  numberText,
  optionalAmountText,
} from '@domain/schemas/finance-text';
import { timeEntryFields } from '@domain/schemas/time-entry';

export const timeEntryForm = timeEntryFields.extend({
  projectId: z.string().min(1, 'Choose a project'),
  day: chosenDay,
  minutes: durationText.pipe(timeEntryFields.shape.minutes),
});

export const billingDetailsForm = billingDetailsFields.extend({
  taxPct: numberText.pipe(taxPctField),
  termsDays: numberText.pipe(billingDetailsFields.shape.termsDays),
  firstNumber: numberText.pipe(billingDetailsFields.shape.firstNumber),
});

function rateText(currency: string) {
  return optionalAmountText(currency).pipe(hourlyRateField.nullable());
}

export function ratesForm(currency: string) {
  return z.object({
    standardRate: rateText(currency),
    rates: amountsByIdText(currency, hourlyRateField),
  });
}

export function feeForm(currency: string) {
  return z.object({
    amount: amountTextField(currency),
    hourlyRate: rateText(currency),
    billedBefore: amountsByIdText(currency, amountField),
  });
}
