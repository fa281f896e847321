import type { Day } from '@domain/rules/dates';
import { parseAmount } from '@domain/rules/parse-amount';
import {
  type ContactFields,
  type CrmList,
  type DealFields,
  dealFields,
  type LeadFields,
  leadFields,
} from '@domain/schemas/crm';
import { DAY_ORDERS, type DayOrder, type ImportField } from '@domain/schemas/import';
import { unreadable } from '@server/services/import/files/sheet';
import { currencyIn } from '@server/services/import/rows/read-currency';
import { readDay } from '@server/services/import/rows/read-day';
import { readPerson } from '@server/services/import/rows/read-person';
import { readDealStage, readLeadStatus } from '@server/services/import/rows/read-status';
import {
  type Cell,
  checked,
  oneLine,
  shortened,
  textsOf,
  valuesOf,
} from '@server/services/import/rows/row';

const TOTAL_ROW = /^((grand |sub)?total[es]?|(gesamt)?summe|gesamt|suma?) ?:?$/i;

/** What one row says. `unknownStatus` is a word of the file's that Lintel has no match for. */
export type Entry = { unknownStatus?: string } & (
  | { list: 'contacts'; fields: ContactFields }
  | { list: 'leads'; fields: LeadFields; created: Day | null }
  | { list: 'deals'; fields: DealFields; contact: ContactFields | null }
);

/** What holds for the whole file. */
type Conventions = { dayOrder?: DayOrder; currency: string };

function refuseTotal(name: string) {
  if (TOTAL_ROW.test(name)) throw unreadable('This row is a total.');
}

function requirePerson(cells: Cell[]) {
  const person = readPerson(cells);
  if (!person) throw unreadable('There is no name, company, email or phone.');
  // Suma is also a name, and Total a company.
  if (!person.email && !person.phone) refuseTotal(person.name);
  return person;
}

function dayOf(cells: Cell[], field: ImportField, { dayOrder }: Conventions) {
  const [text] = valuesOf(cells, field);
  if (!text) return null;

  const orders = dayOrder ? [dayOrder] : DAY_ORDERS;
  const [day, otherDay] = new Set(orders.flatMap((order) => readDay(text, order) ?? []));
  if (!day) throw unreadable(`“${shortened(text)}” is not a date.`);
  if (otherDay)
    throw unreadable(`Say whether the day or the month is first in “${shortened(text)}”.`);
  return day;
}

function moneyOf(cells: Cell[], { currency: usual }: Conventions) {
  const [amount = '0'] = textsOf(cells, 'value');
  const [named] = valuesOf(cells, 'currency');
  const own = named
    ? (currencyIn(named.toUpperCase().replace(/^EUROS?$/, 'EUR'), usual) ?? null)
    : currencyIn(amount, usual);

  const currency = own ?? usual;
  const value = parseAmount(amount, currency);
  if (value === null) throw unreadable(`“${shortened(amount)}” is not an amount.`);
  if (own === null)
    throw unreadable(`The currency of “${shortened(named ?? amount)}” is not known.`);
  if (currency !== (currencyIn(amount, currency) ?? currency))
    throw unreadable(`“${shortened(amount)}” is not in the row’s currency, ${currency}.`);
  return { value, currency };
}

function readLead(cells: Cell[], conventions: Conventions): Entry {
  const { name, company, email, phone, notes } = requirePerson(cells);
  const statusText = valuesOf(cells, 'status').join(', ');
  const status = readLeadStatus(statusText);

  return {
    list: 'leads',
    fields: checked('leads', leadFields, {
      name,
      email,
      phone,
      notes: company && company !== name ? `Company: ${company}\n${notes}` : notes,
      source: oneLine(textsOf(cells, 'source')[0]),
      status: status ?? 'new',
    }),
    created: dayOf(cells, 'created', conventions),
    unknownStatus: status ? '' : statusText,
  };
}

function readDeal(cells: Cell[], conventions: Conventions): Entry {
  const contact = readPerson(cells);
  const title = oneLine(textsOf(cells, 'title')[0] ?? contact?.name);
  refuseTotal(title);

  const stageText = valuesOf(cells, 'status').join(', ');
  const stage = readDealStage(stageText);

  return {
    list: 'deals',
    fields: checked('deals', dealFields, {
      title,
      contactId: null,
      ...moneyOf(cells, conventions),
      stage: stage ?? 'proposal',
      expectedClose: dayOf(cells, 'expectedClose', conventions),
    }),
    contact,
    unknownStatus: stage ? '' : stageText,
  };
}

/** Each throws a refusal that says what is wrong with the row. */
export const ENTRY_READERS: Record<CrmList, (cells: Cell[], conventions: Conventions) => Entry> = {
  leads: readLead,
  contacts: (cells) => ({ list: 'contacts', fields: requirePerson(cells) }),
  deals: readDeal,
};
