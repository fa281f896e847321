import { RowCard } from '@/components/ui/row-card';
import { CRM_ICONS, LEAD_ACCENTS } from '@/constants/crm';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { dayIn, formatNearDay } from '@domain/rules/dates';
import { firstName, joinFacts, sentenceCase } from '@domain/rules/words';
import type { Lead } from '@domain/schemas/crm';

type LeadRowProps = { lead: Lead; isSelected?: boolean };

export function LeadRow({ lead, isSelected }: LeadRowProps) {
  const { studio, today } = useStudio();
  const owner = useRecord('members', lead.ownerId);
  const go = useGo();

  return (
    <RowCard
      icon={CRM_ICONS.leads}
      accent={LEAD_ACCENTS[lead.status]}
      eyebrow={sentenceCase(lead.status)}
      title={lead.name}
      caption={joinFacts(
        lead.source,
        formatNearDay(dayIn(studio.timeZone, lead.createdAt), today),
        owner && firstName(owner.name),
      )}
      isSelected={isSelected}
      onPress={() => go.toRecord('leads', lead.id)}
    />
  );
}
