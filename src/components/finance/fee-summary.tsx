import { View } from 'react-native';

import { FeeMeter } from '@/components/finance/fee-meter';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { feeWarning } from '@/utils/fee-warning';
import type { FeeReport } from '@domain/queries/fees';
import { formatMoney } from '@domain/rules/money';

type FeeSummaryProps = { report: FeeReport };

export function FeeSummary({ report }: FeeSummaryProps) {
  const { amount, currency } = report.fee;
  const warning = feeWarning(report);

  return (
    <View className="gap-2">
      {warning ? <Notice icon="warning-outline" message={warning} /> : null}
      <Card role="group" aria-label="Whole fee">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="figure">{amount > 0 ? formatMoney(amount, currency) : 'No fee set'}</Text>
          {report.toBill > 0 && (
            <Tag accent="gold" label={`${formatMoney(report.toBill, currency)} to bill`} />
          )}
        </View>
        <FeeMeter figures={report} fee={amount} currency={currency} />
      </Card>
    </View>
  );
}
