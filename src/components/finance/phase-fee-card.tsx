import { View } from 'react-native';

import { FeeMeter } from '@/components/finance/fee-meter';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useDraftInvoice } from '@/hooks/finance/use-draft-invoice';
import type { PhaseReport } from '@domain/queries/fees';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';

type PhaseFeeCardProps = { projectId: string; phase: PhaseReport; currency: string };

export function PhaseFeeCard({ projectId, phase, currency }: PhaseFeeCardProps) {
  const drafting = useDraftInvoice('to');
  const money = (minor: number) => formatMoney(minor, currency);
  const hasBegun = phase.earned > 0 || phase.billed !== 0 || phase.minutes > 0;

  return (
    <Card role="group" aria-label={phase.name} className="shrink grow basis-[300px]">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title" className="shrink">
            {phase.name}
          </Text>
          {phase.overBy > 0 && <Tag accent="red" label="Over its fee" />}
        </View>
        <Text variant="caption">
          {joinFacts(money(phase.fee), `${phase.share}% of the fee`, `${phase.percent}% done`)}
        </Text>
      </View>
      {hasBegun && <FeeMeter figures={phase} fee={phase.fee} currency={currency} />}
      {phase.drafted > 0 && (
        <Text variant="caption">{money(phase.drafted)} is on a draft, not yet issued.</Text>
      )}
      {phase.toBill > 0 && (
        <Button
          label={`Bill ${money(phase.toBill)}`}
          onPress={() => drafting.run({ from: 'phase', projectId, phaseId: phase.id })}
          isBusy={drafting.isBusy}
        />
      )}
    </Card>
  );
}
