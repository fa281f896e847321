import { ContactRow } from '@/components/crm/contact-row';
import { CrmList } from '@/components/crm/crm-list';
import { Text } from '@/components/ui/text';
import { useListFilter } from '@/hooks/crm/use-list-filter';
import { useRecords } from '@/hooks/use-records';
import { findContacts } from '@domain/queries/contacts';
import { countOf } from '@domain/rules/words';

export function ContactList() {
  const filter = useListFilter('contacts');
  const contacts = findContacts(useRecords('contacts'), filter);

  return (
    <CrmList
      list="contacts"
      filter={filter}
      records={contacts}
      header={
        <Text variant="eyebrow" className="-mb-2 pt-2">
          {countOf(contacts.length, 'contact')}
        </Text>
      }
      renderRow={(contact, isSelected) => <ContactRow contact={contact} isSelected={isSelected} />}
    />
  );
}
