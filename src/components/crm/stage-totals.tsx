import { View } from 'react-native';

import { FigureTile, HALF_ROW_CLASSES } from '@/components/ui/figure-tile';
import { DEAL_ACCENTS } from '@/constants/crm';
import { useStudio } from '@/hooks/use-studio';
import { findDeals } from '@domain/queries/deals';
import { formatDealTotal } from '@domain/rules/crm';
import { joinFacts, sentenceCase } from '@domain/rules/words';
import { type Deal, DEAL_STAGES, type DealStage } from '@domain/schemas/crm';

type StageTotalsProps = {
  deals: readonly Deal[];
  chosen?: DealStage;
  onChoose: (stage: DealStage | undefined) => void;
};

/** Each stage's count and sum. A tile also narrows the list to its stage. */
export function StageTotals({ deals, chosen, onChoose }: StageTotalsProps) {
  const { studio } = useStudio();

  return (
    <View role="group" aria-label="Totals by stage" className="flex-row flex-wrap gap-2">
      {DEAL_STAGES.map((stage) => {
        const inStage = findDeals(deals, { stage });
        return (
          <FigureTile
            key={stage}
            kind="checkbox"
            label={joinFacts(sentenceCase(stage), String(inStage.length))}
            figure={formatDealTotal(inStage, studio.currency)}
            accent={DEAL_ACCENTS[stage]}
            isOn={stage === chosen}
            onPress={() => onChoose(stage === chosen ? undefined : stage)}
            className={HALF_ROW_CLASSES}
          />
        );
      })}
    </View>
  );
}
