import { CrmDetail } from '@/components/crm/crm-detail';
import { DealValue } from '@/components/crm/deal-value';
import { LinkedRecords } from '@/components/crm/linked-records';
import { ReachButtons } from '@/components/crm/reach-buttons';
import { StagePicker } from '@/components/crm/stage-picker';
import { RecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { useLinkedRecords } from '@/hooks/crm/use-linked-records';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { type Deal, DEAL_STAGES } from '@domain/schemas/crm';

type DealDetailProps = { deal: Deal };

function DealDetail({ deal }: DealDetailProps) {
  const go = useGo();
  const { save, owner, needsApproval } = useSaveRecord('deals', deal);
  const contact = useRecord('contacts', deal.contactId);
  const { consequence, projects, leads } = useLinkedRecords({ dealId: deal.id });

  return (
    <CrmDetail list="deals" record={deal} consequence={consequence}>
      <DealValue deal={deal} />
      {contact && <ReachButtons email={contact.email} phone={contact.phone} />}
      <StagePicker
        label="Stage"
        values={DEAL_STAGES}
        value={deal.stage}
        approverName={needsApproval ? owner?.name : undefined}
        onChoose={(stage) => save({ stage })}
      />
      {deal.stage === 'won' && (
        <Button
          look={projects.length > 0 ? 'outline' : 'solid'}
          icon="business-outline"
          label={projects.length > 0 ? 'Create another project' : 'Create project'}
          onPress={() => go.to(`projects/new?dealId=${deal.id}`)}
        />
      )}
      <LinkedRecords contact={contact} projects={projects} leads={leads} />
    </CrmDetail>
  );
}

type DealScreenProps = { id: string };

export function DealScreen({ id }: DealScreenProps) {
  return (
    <RecordGate collection="deals" id={id}>
      {(deal) => <DealDetail deal={deal} />}
    </RecordGate>
  );
}
