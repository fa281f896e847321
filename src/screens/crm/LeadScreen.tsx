import { CrmDetail } from '@/components/crm/crm-detail';
import { FactList } from '@/components/crm/fact-list';
import { LinkedRecords } from '@/components/crm/linked-records';
import { ReachButtons } from '@/components/crm/reach-buttons';
import { StagePicker } from '@/components/crm/stage-picker';
import { RecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { useLinkedRecords } from '@/hooks/crm/use-linked-records';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { choosableStatuses } from '@domain/rules/crm';
import type { Lead } from '@domain/schemas/crm';

type LeadDetailProps = { lead: Lead };

function LeadDetail({ lead }: LeadDetailProps) {
  const go = useGo();
  const { save, owner, needsApproval } = useSaveRecord('leads', lead);
  const contact = useRecord('contacts', lead.contactId);
  const deal = useRecord('deals', lead.dealId);
  const { projects } = useLinkedRecords({ dealId: lead.dealId });

  return (
    <CrmDetail list="leads" record={lead}>
      <ReachButtons email={lead.email} phone={lead.phone} />
      <StagePicker
        label="Status"
        values={choosableStatuses(lead)}
        value={lead.status}
        approverName={needsApproval ? owner?.name : undefined}
        onChoose={(status) => save({ status })}
      />
      {!deal && (
        <Button
          icon="git-branch-outline"
          label="Convert"
          onPress={() => go.to(`crm/leads/${lead.id}/convert`)}
        />
      )}
      <LinkedRecords contact={contact} deals={deal && [deal]} projects={projects} />
      <FactList
        createdAt={lead.createdAt}
        facts={[
          ['mail-outline', 'Email', lead.email],
          ['call-outline', 'Phone', lead.phone],
          ['compass-outline', 'Source', lead.source],
          ['document-text-outline', 'Notes', lead.notes],
        ]}
      />
    </CrmDetail>
  );
}

type LeadScreenProps = { id: string };

export function LeadScreen({ id }: LeadScreenProps) {
  return (
    <RecordGate collection="leads" id={id}>
      {(lead) => <LeadDetail lead={lead} />}
    </RecordGate>
  );
}
