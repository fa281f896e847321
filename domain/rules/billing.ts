import { type Billing, CREDIT_NOTE_PREFIX, type Fee } from '@domain/schemas/billing';
import type { Contact, Deal } from '@domain/schemas/crm';
import type { Party } from '@domain/schemas/finance-fields';
import type { Studio } from '@domain/schemas/studio';

const NUMBER_MIN_DIGITS = 4;

/** What holds until an owner saves the studio's own. */
export function defaultBilling({ name, currency }: Pick<Studio, 'name' | 'currency'>): Billing {
  return {
    seller: { name, address: '', email: '', taxId: '', bankDetails: '' },
    taxPct: 0,
    termsDays: 30,
    numberPrefix: 'INV-',
    firstNumber: 1,
    standardRate: null,
    rates: {},
    ratesCurrency: currency,
    invoicesIssued: 0,
    creditNotesIssued: 0,
  };
}

/** A project's fee until an owner sets it: the value of its deal. */
export function feeFromDeal(deal: Deal | null | undefined, studioCurrency: string): Fee {
  return {
    amount: deal?.value ?? 0,
    currency: deal?.currency ?? studioCurrency,
    hourlyRate: null,
    billedBefore: {},
  };
}

/** What an hour of someone's time bills at, in the fee's currency. Null where no rate is set in it. */
export function hourlyRateOf(userId: string, fee: Fee, billing: Billing) {
  if (fee.hourlyRate !== null) return fee.hourlyRate;
  if (fee.currency !== billing.ratesCurrency) return null;
  return billing.rates[userId] ?? billing.standardRate;
}

export function buyerFrom(contact: Contact | null | undefined): Party {
  return {
    name: contact?.company || (contact?.name ?? ''),
    address: contact?.address ?? '',
    email: contact?.email ?? '',
    taxId: '',
  };
}

function numbered(prefix: string, sequence: number) {
  return prefix + String(sequence).padStart(NUMBER_MIN_DIGITS, '0');
}

export function nextInvoiceNumber({ numberPrefix, firstNumber, invoicesIssued }: Billing) {
  return numbered(numberPrefix, firstNumber + invoicesIssued);
}

export function nextCreditNoteNumber({ creditNotesIssued }: Billing) {
  return numbered(CREDIT_NOTE_PREFIX, creditNotesIssued + 1);
}
