import { foldText } from '@domain/queries/search';
import type { Contact, LeadFields } from '@domain/schemas/crm';

export type Person = Pick<LeadFields, 'name' | 'email' | 'phone'> & { company?: string };

/** Equal for names that differ only in case, accents or spacing. */
export function nameKey(name: string) {
  return foldText(name).replace(/[\s\p{Cc}]/gu, '');
}

/** Equal for two records of one person: their email or, with none, their name and phone or company. */
export function personKey({ name, email, phone, company = '' }: Person) {
  return email || `${nameKey(name)}\n${phone.replace(/\D/g, '') || nameKey(company)}`;
}

export function matchContact(contacts: readonly Contact[], person: Person) {
  const key = personKey(person);
  return contacts.find((contact) => personKey(contact) === key);
}
