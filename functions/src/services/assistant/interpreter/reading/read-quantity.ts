import { parseAmount } from '@domain/rules/parse-amount';
import {
  form,
  type Found,
  matchForms,
  type Sense,
} from '@server/services/assistant/interpreter/reading/term';

export const COUNT = String.raw`(?:a )?couple(?: of)?|(?:a )?few|an?|another|one|\d{1,3}`;
export const UNIT = 'day|week|fortnight|month|year';

const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';
const CLOCK = String.raw`(\d\d?)(?:[:.]([0-5]\d))?(?: ?([ap])m)?`;
const CURRENCIES = {
  GBP: /£|gbp|pound|quid/,
  EUR: /€|eur/,
  USD: /usd/,
  AUD: /aud/,
  CAD: /cad/,
  CHF: /chf/,
  dollar: /\$|dollar|bucks/,
};
const CURRENCY = '[£$€]|gbp|eur|usd|aud|cad|chf|pounds?|quid|euros?|dollars?|bucks';
const MULTIPLES: Record<string, number> = {
  hundred: 100,
  k: 1e3,
  thousand: 1e3,
  grand: 1e3,
  m: 1e6,
  million: 1e6,
};

export function toCount(words = 'a') {
  if (words.includes('couple')) return 2;
  return words.includes('few') ? 3 : /\d/.test(words) ? Number(words) : 1;
}

function duration(hours: number, minutes = 0): Sense {
  return { cues: ['duration'], number: Math.round(hours * 60 + minutes) };
}

/** "9 to 11:30", "10am until 2pm". Unless both say which half of the day, it is under 12 hours. */
function timeBetween([, ...groups]: string[]): Sense {
  const minutesOf = ([hour, minute = '0', half]: string[]) =>
    ((Number(hour) % 12) + (half === 'p' ? 12 : 0)) * 60 + Number(minute);
  const dial = (groups[2] && groups[5] ? 24 : 12) * 60;
  const minutes = minutesOf(groups.slice(3)) - minutesOf(groups);
  return { cues: ['duration', 'clockTime'], number: (minutes + 2 * dial) % dial };
}

function amount([text, minus, digits = '', multiple = '']: string[]): Sense {
  // Two decimals are read whatever the currency; the tool rounds to the record's own.
  const hundredths = parseAmount(digits.replace(/^(a|one)$/, '1'), 'EUR');
  if (hundredths === null) return { cues: ['unknown'] };

  const number = ((minus ? -hundredths : hundredths) * (MULTIPLES[multiple] ?? 1)) / 100;
  const [currency] = Object.entries(CURRENCIES).find(([, sign]) => sign.test(text ?? '')) ?? [];
  const isMoney = currency !== undefined || multiple !== '' || /,\d{3}/.test(digits);
  return { cues: isMoney ? ['number', 'money'] : ['number'], number, currency };
}

const FORMS: [RegExp, (groups: string[]) => Sense][] = [
  [
    form(String.raw`(?:at |by )?\d\d?(?:[:.]\d\d)? ?[ap]m|(?:at|by) (?:\d\d?:\d\d|noon|midday)`),
    () => ({ cues: ['clockTime'] }),
  ],
  [
    form(String.raw`(?:from )?(?![\d.]+ \w+ [\d.]+ (?![ap]m ))${CLOCK} (?:to|until|till) ${CLOCK}`),
    timeBetween,
  ],
  [
    form(String.raw`(-?\d+(?:\.\d+)?|(?:a |one )?hundred) (?:%|percent|per cent|pc|pct)`),
    ([, digits = '']) => ({ cues: ['percent'], number: /\d/.test(digits) ? Number(digits) : 100 }),
  ],
  [form('halfway|half way|half'), () => ({ cues: ['percent'], number: 50 })],
  [form('3 quarters?'), () => ({ cues: ['percent'], number: 75 })],
  [form('(a|3) quarters? of an hour'), ([, count]) => duration(toCount(count) / 4)],
  [form(String.raw`(\d\d?):([0-5]\d)(?: ${HOURS})?`), ([, h, m]) => duration(Number(h), Number(m))],
  [form('half an hour|a half hour'), () => duration(0.5)],
  [
    form(`(${COUNT}) (?:and a half ${HOURS}|${HOURS} and a half)`),
    ([, count]) => duration(toCount(count) + 0.5),
  ],
  [
    form(String.raw`(\d+\.\d+|${COUNT}) ?${HOURS}(?:(\d\d)m?| (?:and )?(\d\d?) ?${MINUTES})?`),
    ([, hours, joined, apart]) => duration(toCount(hours), Number(joined ?? apart ?? 0)),
  ],
  [
    form(String.raw`(\d{1,3}|a|one) thousand (?:and )?(\d|one) hundred`),
    ([, thousands, hundreds]) => ({
      cues: ['number', 'money'],
      number: toCount(thousands) * 1000 + toCount(hundreds) * 100,
    }),
  ],
  // Nobody logs "2m" of work, so that is money.
  [form(String.raw`(?!\dm )(\d+) ?${MINUTES}`), ([, minutes]) => duration(0, Number(minutes))],
  [
    form(`(${COUNT}) (?:more |extra )?(${UNIT})s?`),
    ([, count, unit = '']) => ({ cues: ['span'], span: { count: toCount(count), unit } }),
  ],
  [
    form(
      String.raw`(minus |negative |-|[£$€]-)?(?:(?:${CURRENCY}) ?)?(\d[\d.,]*|(?:a|one)(?= (?:hundred|thousand|grand|million)))` +
        `(?: ?(${Object.keys(MULTIPLES).join('|')}))?(?: ?(?:${CURRENCY}))?`,
    ),
    amount,
  ],
];

/** An amount, a percentage, time worked or a length of time, at the start of the words. */
export function readQuantity(words: string[]): Found | undefined {
  const found = matchForms(words, FORMS);
  return found && { ...found.read(found.match), length: found.length };
}
