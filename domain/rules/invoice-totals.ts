import Big from 'big.js';

type PricedLine = {
  /** May be fractional or negative. */
  quantity: Big.BigSource;
  unitPriceMinor: Big.BigSource;
  taxPct: Big.BigSource;
  /** How many of the quantity the price is for: 60 for minutes at an hourly rate. 1 unless given. */
  baseQuantity?: Big.BigSource;
};

function roundHalfAway(amount: Big) {
  // Adding zero turns -0 into 0.
  return amount.round(0, Big.roundHalfUp).toNumber() + 0;
}

/** A percentage of an amount, in whole minor units. */
export function percentOf(minor: number, pct: Big.BigSource) {
  return roundHalfAway(new Big(minor).times(pct).div(100));
}

/** A line's amount before tax, rounded as it is printed. */
export function lineNet({
  quantity,
  unitPriceMinor,
  baseQuantity = 1,
}: Omit<PricedLine, 'taxPct'>) {
  return roundHalfAway(new Big(quantity).times(unitPriceMinor).div(baseQuantity));
}

/** Tax is worked out on the sum of the lines at each rate, and rounded once, half away from zero. */
export function invoiceTotals(lines: readonly PricedLine[]) {
  const netByRate = new Map<number, number>();
  for (const line of lines) {
    const taxPct = Number(line.taxPct);
    netByRate.set(taxPct, (netByRate.get(taxPct) ?? 0) + lineNet(line));
  }

  const taxes = [...netByRate]
    .sort(([a], [b]) => b - a)
    .map(([taxPct, netMinor]) => ({ taxPct, netMinor, taxMinor: percentOf(netMinor, taxPct) }));
  const netMinor = taxes.reduce((sum, rate) => sum + rate.netMinor, 0);
  const taxMinor = taxes.reduce((sum, rate) => sum + rate.taxMinor, 0);
  return { netMinor, taxMinor, totalMinor: netMinor + taxMinor, taxes };
}
