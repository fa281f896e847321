import { useLiveRecord } from '@/hooks/use-live-record';
import { useLoadState, useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { feeFromDeal } from '@domain/rules/billing';
import type { Fee } from '@domain/schemas/billing';
import type { Project } from '@domain/schemas/projects';

export function useFee(project: Project) {
  const { studio } = useStudio();
  const deal = useRecord('deals', project.dealId);
  const dealsLoad = useLoadState('deals');
  const { record, load } = useLiveRecord('fees', project.id);
  const fee: Fee = record ?? feeFromDeal(deal, studio.currency);
  return { fee, savedAt: record?.updatedAt, load: load.isLoaded ? dealsLoad : load };
}
