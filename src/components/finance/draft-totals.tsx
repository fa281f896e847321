import { type Control, useWatch } from 'react-hook-form';

import { SumRows } from '@/components/finance/sum-rows';
import { Card } from '@/components/ui/card';
import { invoiceTotals } from '@domain/rules/invoice-totals';
import { totalRows } from '@domain/rules/invoice-words';
import { completeLines, type DraftText } from '@domain/schemas/invoice-forms';

type DraftTotalsProps<Output> = { control: Control<DraftText, unknown, Output>; currency: string };

export function DraftTotals<Output>({ control, currency }: DraftTotalsProps<Output>) {
  const lines = completeLines(useWatch({ control, name: 'lines' }), currency);
  const { netMinor, taxes, totalMinor } = invoiceTotals(lines);
  return (
    <Card>
      <SumRows
        rows={totalRows({ net: netMinor, taxes, amount: totalMinor }, currency)}
        currency={currency}
      />
    </Card>
  );
}
