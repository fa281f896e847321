import { DealRow } from '@/components/crm/deal-row';
import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { findDeals } from '@domain/queries/deals';
import { sentenceCase } from '@domain/rules/words';
import type { DealStage } from '@domain/schemas/crm';

type PipelineScreenProps = { stage: DealStage };

export function PipelineScreen({ stage }: PipelineScreenProps) {
  const deals = findDeals(useRecords('deals'), { stage });
  const load = useLoadState('deals');
  return (
    <Screen eyebrow="Pipeline" title={sentenceCase(stage)} backTo="management" scrolls={false}>
      <RecordList
        records={deals}
        load={load}
        renderRow={(deal) => <DealRow deal={deal} />}
        empty={<EmptyState icon="briefcase-outline" message="No deal is at this stage." />}
      />
    </Screen>
  );
}
