import fc from 'fast-check';
import { expect, test } from 'vitest';

import { feeReport } from '@domain/queries/fees';
import { defaultBilling, feeFromDeal } from '@domain/rules/billing';

const billing = {
  ...defaultBilling({ name: 'Hart', currency: 'GBP' }),
  standardRate: 60_00,
  rates: { olive: 100_00 },
};
const phase = (share, percent, id = 'concept') => ({ id, name: id, share, percent });
const worked = (ownerId, hours, phaseId = 'concept') => ({
  ownerId,
  phaseId,
  minutes: hours * 60,
  unbilledMinutes: 0,
});

function report(fee, phases, hours = []) {
  const project = { id: 'loft', name: 'Loft', phases };
  return feeReport({
    project,
    fee: { ...feeFromDeal(null, 'GBP'), ...fee },
    billing,
    hours,
    invoices: [],
  });
}

test('a stage is billed for what it has earned, less what was billed before', () => {
  const { phases } = report({ amount: 48_000_00, billedBefore: { concept: 2000_00 } }, [
    phase(15, 60),
  ]);
  expect(phases).toMatchObject([
    { fee: 7200_00, earned: 4320_00, billed: 2000_00, toBill: 2320_00 },
  ]);
});

test("hours are valued at each person's rate, and a phase can outrun its fee before the project does", () => {
  const hours = [worked('olive', 8), worked('milo', 5), worked('milo', 1, 'removed')];
  expect(report({ amount: 10_000_00 }, [phase(10, 50)], hours)).toMatchObject({
    spent: 1160_00,
    overBy: 0,
    phases: [{ spent: 1100_00, overBy: 100_00 }],
    outside: { spent: 60_00 },
  });
});

test("the studio's rates do not value a fee in another currency", () => {
  const inEuros = (hourlyRate) =>
    report({ amount: 100_00, currency: 'EUR', hourlyRate }, [], [worked('olive', 2)]);
  expect(inEuros(null)).toMatchObject({ spent: 0, unratedMinutes: 120 });
  expect(inEuros(70_00)).toMatchObject({ spent: 140_00, unratedMinutes: 0, overBy: 40_00 });
});

test('finished phases whose shares make 100% earn the fee exactly', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.array(fc.nat(10_000), { maxLength: 11 }), (amount, cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b), 10_000];
      const phases = edges
        .slice(1)
        .map((edge, index) => phase((edge - edges[index]) / 100, 100, `p${index}`));
      return report({ amount }, phases).toBill === amount;
    }),
  );
});
