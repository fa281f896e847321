import { RowCard } from '@/components/ui/row-card';
import { CRM_ICONS, DEAL_ACCENTS } from '@/constants/crm';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { isOpenDeal } from '@domain/queries/deals';
import { formatDealTotal } from '@domain/rules/crm';
import { formatNearDay } from '@domain/rules/dates';
import { firstName, joinFacts, sentenceCase } from '@domain/rules/words';
import type { Deal } from '@domain/schemas/crm';

type DealRowProps = { deal: Deal; isSelected?: boolean };

export function DealRow({ deal, isSelected }: DealRowProps) {
  const { studio, today } = useStudio();
  const contact = useRecord('contacts', deal.contactId);
  const owner = useRecord('members', deal.ownerId);
  const go = useGo();
  const closing = isOpenDeal(deal) && deal.expectedClose;

  return (
    <RowCard
      icon={CRM_ICONS.deals}
      accent={DEAL_ACCENTS[deal.stage]}
      eyebrow={joinFacts(
        sentenceCase(deal.stage),
        deal.value > 0 && formatDealTotal([deal], studio.currency),
      )}
      title={deal.title}
      caption={joinFacts(
        contact?.name,
        closing && formatNearDay(closing, today),
        owner && firstName(owner.name),
      )}
      isSelected={isSelected}
      onPress={() => go.toRecord('deals', deal.id)}
    />
  );
}
