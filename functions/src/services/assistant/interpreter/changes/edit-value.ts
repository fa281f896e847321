import { formatMoney, toMajorText, toMinor } from '@domain/rules/money';
import { type EditReader, takeFormer } from '@server/services/assistant/interpreter/changes/edit';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { say } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { takeAmount } from '@server/services/assistant/interpreter/slots/amount';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';

/** An amount this many times a deal's value, or as small a part of it, may be of something else. */
const UNLIKELY_FACTOR = 5;
const ONE_AT_A_TIME = 'I can raise or lower one deal at a time.';

function toValue(minor: number, currency: string) {
  return {
    fields: { value: Number(toMajorText(minor, currency)) },
    words: `to ${formatMoney(minor, currency)}`,
  };
}

/** 1 or -1 where the number is a step ("up by 10", "knock 500 off"), and 0 where it is the result. */
export function takeDirection(clause: Clause, number: Term) {
  const isResult = says(clause.before(number), 'to', 'at', 'up to', 'worth', 'now');
  const has = (cue: 'more' | 'less') => clause.terms.some((term) => is(term, cue));
  clause.takeAll('more', 'less', 'moved');
  clause.use(clause.all('below').find((term) => says(term, 'up to')));
  if (isResult && !is(clause.after(number), 'more', 'less')) return 0;
  return has('less') ? -1 : Number(has('more'));
}

/** "Take 10% off", "raise it by 5%". */
export const readShareEdit: EditReader = (clause, { deals }) => {
  const term =
    clause.mood === 'order' && !clause.has('above', 'below') ? clause.find('percent') : undefined;
  const direction =
    term &&
    clause.terms.some((other) => says(other, 'by', 'off', 'add')) &&
    takeDirection(clause, term);
  if (!direction) return undefined;
  clause.use(term);
  clause.takeAll('value');

  return {
    types: ['deals'],
    applyTo({ ids }) {
      const deal = deals.find(({ id }) => id === ids[0]);
      if (!deal || ids.length > 1) return say(ONE_AT_A_TIME);
      return toValue(
        Math.round(deal.value * (1 + (direction * (term.number ?? 0)) / 100)),
        deal.currency,
      );
    },
  };
};

export const readValueEdit: EditReader = (clause, { deals, studio }) => {
  takeFormer(clause, 'number');
  const term = clause.find('money') ?? clause.find('number');
  // A project's fee is finance, and no deal's value.
  const fee = clause
    .all('fees')
    .find((one) => says(one, 'fee') && namesOf(clause, 'projects').length === 0);
  const isLabelled = clause.has('value') || fee !== undefined;
  const lead = term && clause.before(term, 'filler');
  const isNewLevel =
    says(lead, 'up to') || (lead && says(lead, 'to') && says(clause.before(lead), 'down'));
  const isNews =
    isLabelled ||
    clause.has('moved') ||
    (is(term, 'money') && (is(lead, 'be') || isNewLevel)) ||
    clause.terms.some((other) => says(other, 'now') || is(other, 'won'));
  if (!term || (clause.mood === 'statement' && !isNews)) return undefined;
  if (is(clause.before(term), 'above', 'below') && !says(clause.before(term), 'up to'))
    return undefined;

  clause.use(term, fee);
  clause.takeAll('value');
  const direction = takeDirection(clause, term);
  return {
    types: ['deals'],
    applyTo({ ids }) {
      const { value: current = 0, currency = studio.currency } =
        deals.find(({ id }) => id === ids[0]) ?? {};
      const amount = takeAmount(clause, currency, term);
      if (amount === undefined)
        return say(`That deal is in ${currency}, so give the amount in ${currency}.`);
      if (direction && ids.length > 1) return say(ONE_AT_A_TIME);

      const minor = direction
        ? current + direction * toMinor(amount, currency)
        : toMinor(amount, currency);
      // "The hotel is £200" is a price, and "make the porch 4m" a length.
      const isUnlikely =
        !isLabelled &&
        !says(clause.verb, 'set', 'change', 'update') &&
        (!clause.verb || /^[\d.]+ ?m$/.test(term.words)) &&
        current > 0 &&
        Math.max(minor / current, current / minor) > UNLIKELY_FACTOR;
      return {
        ...toValue(minor, currency),
        isUnsure:
          isUnlikely ||
          (!direction && says(clause.before(term), 'by')) ||
          !(isLabelled || is(term, 'money') || amount > 100),
      };
    },
  };
};
