import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { DEAL_ACCENTS } from '@/constants/crm';
import { useStudio } from '@/hooks/use-studio';
import { isOpenDeal } from '@domain/queries/deals';
import { formatDay, isOverdue } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import type { Deal } from '@domain/schemas/crm';

type DealValueProps = { deal: Deal };

export function DealValue({ deal }: DealValueProps) {
  const { today } = useStudio();
  const { value, currency, stage, expectedClose: dueAt } = deal;
  const isLate = dueAt !== null && isOverdue({ dueAt, done: !isOpenDeal(deal) }, today);

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text variant="eyebrow">Value</Text>
        <Tag label={sentenceCase(stage)} accent={DEAL_ACCENTS[stage]} />
      </View>
      <View className="-mt-2 gap-1">
        <Text variant="figure">{formatMoney(value, currency)}</Text>
        {dueAt && (
          <Text variant="caption" tone={isLate ? 'red' : 'soft'}>
            {isLate ? 'Was expected to close' : 'Expected close'} {formatDay(dueAt)}
          </Text>
        )}
      </View>
    </Card>
  );
}
