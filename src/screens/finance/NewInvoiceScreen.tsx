import { useState } from 'react';

import { BillableWork } from '@/components/finance/billable-work';
import { Screen } from '@/components/layout/screen';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { SelectField } from '@/components/ui/select-field';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useGo } from '@/hooks/use-go';
import { useRecordOptions } from '@/hooks/use-record-options';

const NONE = '';

type NewInvoiceScreenProps = { projectId?: string };

export function NewInvoiceScreen(props: NewInvoiceScreenProps) {
  const go = useGo();
  const projects = useProjectOptions(props.projectId);
  const contacts = useRecordOptions('contacts');
  const [projectId, setProjectId] = useState(props.projectId);
  const [contactId, setContactId] = useState(NONE);
  const subject = projectId
    ? `projectId=${encodeURIComponent(projectId)}`
    : `contactId=${contactId}`;

  return (
    <Screen title="New invoice" backTo="management">
      <SelectField
        label="Project"
        hint={projectId === undefined ? 'Choose one to bill its stages or its hours.' : undefined}
        options={[...projects, { value: NONE, label: 'No project' }]}
        value={projectId}
        onChange={setProjectId}
      />
      {projectId ? <BillableWork projectId={projectId} /> : null}
      {!projectId && contacts.length > 0 && (
        <SelectField
          label="Or a contact"
          hint="With neither, you type the client's details on the next screen."
          options={contacts}
          value={contactId}
          onChange={setContactId}
        />
      )}
      <RowGroup>
        <GroupRow
          icon="create-outline"
          title="Write the lines yourself"
          caption="For a deposit, expenses or anything else"
          onPress={() => go.replace(`management/invoices/write?${subject}`)}
        />
      </RowGroup>
    </Screen>
  );
}
