import { Screen } from '@/components/layout/screen';
import { Ownership } from '@/components/records/ownership';
import { RecordGate } from '@/components/records/record-gate';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useGo } from '@/hooks/use-go';
import { sentenceCase } from '@domain/rules/words';
import type { Lead } from '@domain/schemas/crm';

type LeadDetailProps = { lead: Lead };

function LeadDetail({ lead }: LeadDetailProps) {
  const go = useGo();
  const deleting = useDeleteRecord('leads', lead, { onDeleted: () => go.back('crm') });

  return (
    <Screen
      eyebrow="Lead"
      title={lead.name}
      backTo="crm"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => go.to(`crm/leads/${lead.id}/edit`)}
        />
      }
    >
      <WaitingChanges recordId={lead.id} />
      <RowGroup>
        <GroupRow icon="flag-outline" label="Status" title={sentenceCase(lead.status)} />
        {lead.email ? <GroupRow icon="mail-outline" label="Email" title={lead.email} /> : null}
        {lead.phone ? <GroupRow icon="call-outline" label="Phone" title={lead.phone} /> : null}
        {lead.source ? (
          <GroupRow icon="compass-outline" label="Source" title={lead.source} />
        ) : null}
        {lead.notes ? (
          <GroupRow icon="document-text-outline" label="Notes" title={lead.notes} />
        ) : null}
      </RowGroup>
      <Ownership collection="leads" record={lead} />
      <Button look="danger" label="Delete lead" onPress={deleting.run} isBusy={deleting.isBusy} />
    </Screen>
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
