import { currencyDigits, toMinor } from '@domain/rules/money';

const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})`;
const AMOUNT = new RegExp(
  String.raw`^(-?)(?:${CURRENCY} ?)?(-?)([\d.,' ]+?)(?:[.,]-{1,2})? ?${CURRENCY}?$`,
  'u',
);
/** Digits, bare or grouped by one kind of mark: in threes, or in twos as in India. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;
const AMOUNT_MAX_CHARS = 40;

function joinDigits(whole: string, fraction: string) {
  if (!WHOLE_PART.test(whole) || whole + fraction === '') return null;
  return `0${whole.replace(/\D/g, '')}.${fraction}0`;
}

/**
 * Minor units from an amount as people write it: "12,500.50", "12.500,50", "CHF 1'200.-", "−40 €".
 * Null for anything else, never 0.
 */
export function parseAmount(text: string, currency: string) {
  const plain = text.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-').replaceAll('’', "'");
  const [, signBefore, signAfter, digits] =
    (plain.length <= AMOUNT_MAX_CHARS && AMOUNT.exec(plain)) || [];
  if (!digits) return null;

  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const asDecimal = mark && !whole.includes(mark) ? joinDigits(whole, fraction) : null;
  const asGrouped = joinDigits(digits, '');
  // "12.500" can be twelve and a half only in a currency with three decimals.
  const prefersDecimal = mark === '.' && currencyDigits(currency) >= 3;
  const major = prefersDecimal ? (asDecimal ?? asGrouped) : (asGrouped ?? asDecimal);
  if (major === null) return null;

  const minor = toMinor(major, currency);
  return signBefore || signAfter ? 0 - minor : minor;
}
