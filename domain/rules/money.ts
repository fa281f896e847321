import Big from 'big.js';

const formats = new Map<string, Intl.NumberFormat>();

function formatFor(currency: string) {
  const format =
    formats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formats.set(currency, format);
  return format;
}

/** Decimal places of a currency: 2 for GBP, 0 for JPY. */
export function currencyDigits(currency: string) {
  return formatFor(currency).resolvedOptions().maximumFractionDigits ?? 2;
}

/** Rounds half away from zero. */
export function toMinor(major: Big.BigSource, currency: string) {
  return new Big(major)
    .times(10 ** currencyDigits(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();
}

/** "12500.50", as a field or a spreadsheet takes it. */
export function toMajorText(minor: number, currency: string) {
  const digits = currencyDigits(currency);
  return new Big(minor).div(10 ** digits).toFixed(digits);
}

/** "£12,500.50". */
export function formatMoney(minor: number, currency: string) {
  return formatFor(currency).format(Number(toMajorText(minor, currency)));
}

/** Minor units by currency, since amounts in different currencies are never added. */
export type MoneyTotals = Record<string, number>;

export function totalByCurrency<T extends { currency: string }>(
  items: readonly T[],
  amountOf: (item: T) => number,
) {
  const totals: MoneyTotals = {};
  for (const item of items) totals[item.currency] = (totals[item.currency] ?? 0) + amountOf(item);
  return totals;
}

export function addTotals(all: readonly MoneyTotals[]) {
  const amounts = all.flatMap((totals) =>
    Object.entries(totals).map(([currency, minor]) => ({ currency, minor })),
  );
  return totalByCurrency(amounts, ({ minor }) => minor);
}

/** "£12,500.50 + €800.00", with the home currency first. With nothing, zero in the home currency. */
export function formatTotals(totals: MoneyTotals, homeCurrency: string) {
  const amounts = Object.entries({ [homeCurrency]: 0, ...totals })
    .filter(([, minor]) => minor !== 0)
    .map(([currency, minor]) => formatMoney(minor, currency));
  return amounts.join(' + ') || formatMoney(0, homeCurrency);
}
