import type { Option } from '@/utils/options';
import { joinFacts, sentenceCase } from '@domain/rules/words';

/** By the start of a time zone's name; the first match wins. These also head the picker. */
const LIKELY_CURRENCIES = [
  ['Europe/London', 'GBP'],
  ['Europe/Zurich', 'CHF'],
  ['Europe/', 'EUR'],
  ['America/Toronto', 'CAD'],
  ['America/Vancouver', 'CAD'],
  ['America/', 'USD'],
  ['Australia/', 'AUD'],
] as const;

export function likelyCurrency(timeZone: string): string {
  return LIKELY_CURRENCIES.find(([zone]) => timeZone.startsWith(zone))?.[1] ?? 'USD';
}

export function currencyOptions(): Option<string>[] {
  const likely = LIKELY_CURRENCIES.map(([, currency]) => currency).sort();
  return [...new Set([...likely, ...Intl.supportedValuesOf('currency')])].map((currency) => {
    const amount = (2).toLocaleString('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
    });
    const name = sentenceCase(amount.replace(/^[\d.]+\s/, ''));
    return { value: currency, label: joinFacts(currency, name) };
  });
}

/** `current` is included, since engines list a zone such as Kolkata under different names. */
export function timeZoneOptions(current: string): Option<string>[] {
  return [...new Set([current, ...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
}
