import type { ImportField } from '@domain/schemas/import';

/** As long as the server allows, since one call carries a whole file or undoes all of it. */
export const IMPORT_TIMEOUT_MS = 300_000;

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  street: 'Street',
  city: 'Town or city',
  region: 'Region',
  postcode: 'Postcode',
  country: 'Country',
  notes: 'Notes',
  detail: 'A line in notes',
  source: 'Source',
  status: 'Status or stage',
  created: 'Date added',
  title: 'Deal title',
  value: 'Value',
  currency: 'Currency',
  expectedClose: 'Expected close',
};
