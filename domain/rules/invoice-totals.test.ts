import fc from 'fast-check';
import { expect, test } from 'vitest';

import { invoiceTotals, lineNet } from '@domain/rules/invoice-totals';

const line = (quantity, unitPriceMinor, taxPct) => ({ quantity, unitPriceMinor, taxPct });

test.each([
  ['rounds tax once, not on each line', Array(50).fill(line(1, 241_67, 20)), 12_083_50, 2416_70],
  ['takes a rate with three decimals', [line(1, 140_00, 9.975)], 140_00, 13_97],
  ['rounds a negative half away from zero', [line(-1, 625_743_54, 25)], -625_743_54, -156_435_89],
  ['is not misled by binary fractions', [line(1.005, 1_00, 0)], 1_01, 0],
  ['takes a price below the minor unit', [line(16_000, 0.101, 21)], 16_16, 3_39],
  ['rounds each rate by itself', [line(1, 10, 5), line(1, 10, 15), line(-2, 5, 0)], 10, 3],
  ['never gives minus zero', [line(-1, 1, 5), line(1, 1, 0)], 0, 0],
  ['is zero with no lines', [], 0, 0],
])('%s', (_name, lines, netMinor, taxMinor) => {
  expect(invoiceTotals(lines)).toMatchObject({
    netMinor,
    taxMinor,
    totalMinor: netMinor + taxMinor,
  });
});

test.each([
  [50, 100_00, 83_33],
  [5, 60_00, 5_00],
  [5, 90_06, 7_51],
])('%i minutes at %i an hour are %i', (quantity, unitPriceMinor, net) => {
  expect(lineNet({ quantity, unitPriceMinor, baseQuantity: 60 })).toBe(net);
});

test('agrees with integer arithmetic, and negating the lines negates the total', () => {
  const divide = (top, bottom) => (2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom);
  const wholeLine = fc.record({
    thousandths: fc.bigInt(-99_999n, 99_999n),
    price: fc.bigInt(0n, 99_999_999n),
    rate: fc.constantFrom(0n, 5500n, 9975n, 20_000n),
  });

  fc.assert(
    fc.property(fc.array(wholeLine), (wholeLines) => {
      let expected = 0n;
      for (const rate of new Set(wholeLines.map((each) => each.rate))) {
        const net = wholeLines
          .filter((each) => each.rate === rate)
          .reduce((sum, each) => sum + divide(each.thousandths * each.price, 1000n), 0n);
        expected += net + divide(net * rate, 100_000n);
      }
      const totalOf = (sign) =>
        invoiceTotals(
          wholeLines.map((each) =>
            line(
              (sign * Number(each.thousandths)) / 1000,
              Number(each.price),
              Number(each.rate) / 1000,
            ),
          ),
        ).totalMinor;
      expect([totalOf(1), totalOf(-1)]).toEqual([Number(expected), Number(-expected)]);
    }),
  );
});
