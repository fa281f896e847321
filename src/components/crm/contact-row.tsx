import { Avatar } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { firstName, joinFacts } from '@domain/rules/words';
import type { Contact } from '@domain/schemas/crm';

type ContactRowProps = { contact: Contact; isSelected?: boolean };

export function ContactRow({ contact, isSelected }: ContactRowProps) {
  const owner = useRecord('members', contact.ownerId);
  const go = useGo();
  const { name, company, email, phone } = contact;

  return (
    <RowCard
      icon={<Avatar name={name} />}
      title={name}
      caption={joinFacts(
        [company, email, phone].find((fact) => fact && fact !== name),
        owner && firstName(owner.name),
      )}
      isSelected={isSelected}
      onPress={() => go.toRecord('contacts', contact.id)}
    />
  );
}
