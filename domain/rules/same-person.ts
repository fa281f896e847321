import { foldText } from '@domain/queries/search';
import type { Contact, LeadFields } from '@domain/schemas/crm';

type Person = Pick<LeadFields, 'name' | 'email' | 'phone'>;

/** Equal for two records of one person: their email or, with none, their name and phone together. */
export function personKey({ name, email, phone }: Person) {
  return email || `${foldText(name)}\n${phone.replace(/\D/g, '')}`;
}

export function matchContact(contacts: readonly Contact[], person: Person) {
  const key = personKey(person);
  return contacts.find((contact) => personKey(contact) === key);
}
