import { View } from 'react-native';

import { CrmDetail } from '@/components/crm/crm-detail';
import { FactList } from '@/components/crm/fact-list';
import { LinkedRecords } from '@/components/crm/linked-records';
import { ReachButtons } from '@/components/crm/reach-buttons';
import { RecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { useLinkedRecords } from '@/hooks/crm/use-linked-records';
import { useGo } from '@/hooks/use-go';
import type { Contact } from '@domain/schemas/crm';

type ContactDetailProps = { contact: Contact };

function ContactDetail({ contact }: ContactDetailProps) {
  const go = useGo();
  const { consequence, ...linked } = useLinkedRecords({ contactId: contact.id });

  return (
    <CrmDetail list="contacts" record={contact} consequence={consequence}>
      <ReachButtons email={contact.email} phone={contact.phone} />
      <FactList
        createdAt={contact.createdAt}
        facts={[
          ['business-outline', 'Company', contact.company],
          ['mail-outline', 'Email', contact.email],
          ['call-outline', 'Phone', contact.phone],
          ['location-outline', 'Address', contact.address],
          ['document-text-outline', 'Notes', contact.notes],
        ]}
      />
      <View className="flex-row gap-2">
        <Button
          look="outline"
          label="Add deal"
          onPress={() => go.to(`crm/deals/new?contactId=${contact.id}`)}
          className="flex-1"
        />
        <Button
          look="outline"
          label="Add project"
          onPress={() => go.to(`projects/new?clientId=${contact.id}`)}
          className="flex-1"
        />
      </View>
      <LinkedRecords {...linked} />
    </CrmDetail>
  );
}

type ContactScreenProps = { id: string };

export function ContactScreen({ id }: ContactScreenProps) {
  return (
    <RecordGate collection="contacts" id={id}>
      {(contact) => <ContactDetail contact={contact} />}
    </RecordGate>
  );
}
