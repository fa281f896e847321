import { View } from 'react-native';

import { SumRows } from '@/components/finance/sum-rows';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { lineNet } from '@domain/rules/invoice-totals';
import { formatPricing, settlementRows, totalRows } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import type { Invoice } from '@domain/schemas/invoice';

type InvoiceLinesProps = { invoice: Invoice };

export function InvoiceLines({ invoice }: InvoiceLinesProps) {
  const { lines, currency, note, corrects } = invoice;
  return (
    <Section title="Lines" accent="gold">
      <RowGroup>
        {lines.map((line, index) => (
          <GroupRow
            key={index}
            title={line.description}
            caption={formatPricing(line, currency)}
            trailing={<Text>{formatMoney(lineNet(line), currency)}</Text>}
          />
        ))}
        <View className="p-4">
          <SumRows
            rows={[...totalRows(invoice, currency), ...settlementRows(invoice)]}
            currency={currency}
          />
        </View>
        {note ? <GroupRow label={corrects ? 'Reason' : 'Note'} title={note} /> : null}
      </RowGroup>
    </Section>
  );
}
