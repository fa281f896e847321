const KNOWN_CODES = new Set(Intl.supportedValuesOf('currency'));

/** The currencies that share a symbol, the likeliest first. */
const SYMBOLS: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP'],
  '₹': ['INR'],
  '¥': ['JPY', 'CNY'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  S$: ['SGD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  R$: ['BRL'],
};

/**
 * The currency that a text names by code or symbol: "$" is the `usual` one where that is a dollar.
 * Undefined where it names none, and null where its symbol is not known.
 */
export function currencyIn(text: string, usual: string) {
  const code = /(?<![A-Z])[A-Z]{3}(?![A-Z])/.exec(text)?.[0];
  if (code) return KNOWN_CODES.has(code) ? code : null;

  const symbol = /[A-Z]{0,2}\p{Sc}/u.exec(text)?.[0];
  if (!symbol) return undefined;
  const codes = SYMBOLS[symbol] ?? [];
  return codes.includes(usual) ? usual : (codes[0] ?? null);
}
