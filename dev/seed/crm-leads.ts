import type { DemoPerson } from '@dev/seed/demo';
import type { LeadStatus } from '@domain/schemas/crm';

type DemoLead = [
  name: string,
  enquirer: string,
  source: string,
  status: LeadStatus,
  daysAgo: number,
  owner: DemoPerson,
  notes?: string,
];

/** A year of enquiries that have no deal. Each deal adds its own converted lead. */
// prettier-ignore
export const LEADS: DemoLead[] = [
  ['Larkhall loft conversion', 'Amy Prentice', 'Website', 'new', 0, 'nora', 'Two bedrooms and a shower room. Hopes to start on site in autumn.'],
  ['Beacon Street dental clinic', 'Farid Haddad', 'Referral', 'new', 1, 'tomas', 'Four surgeries in a former bank. The lease starts in three months.'],
  ['Widcombe garden room', 'Joan Ashby', 'Instagram', 'contacted', 3, 'nora', 'Conservation area. Liked the oak frame at Tanner Row.'],
  ['Old Dairy holiday lets', 'Will Garrod', 'Referral', 'qualified', 9, 'priya', 'Three units, with about £450,000 to build. Wants a fee proposal.'],
  ['Totterdown terrace kitchen', 'Álvaro Peña', 'Instagram', 'contacted', 16, 'tomas', 'Sent photos. A site visit is still to be agreed.'],
  ['Chew Valley boathouse', 'Meg Tolland', 'Press', 'qualified', 34, 'nora', 'The sailing club votes on the budget at its next meeting.'],
  ['Redland nursery', 'Dina Rowe', 'Website', 'lost', 58, 'callum', 'Chose a design and build contractor.'],
  ['Bear Flat basement', 'Owen Pryce', 'Website', 'new', 6, 'callum'],
  ['Harbourside wine bar', 'Carla Neri', 'Referral', 'qualified', 24, 'tomas'],
  ['Bradford mill apartment', 'Lena Weiß', 'Instagram', 'contacted', 45, 'priya'],
  ['Cotham coach house', 'Peter Lyle', 'Website', 'lost', 67, 'nora', 'The purchase fell through.'],
  ['Wells bookshop', 'Hana Sato', 'Referral', 'qualified', 79, 'tomas'],
  ['Corsham village hall', 'Alan Birch', 'Open studio', 'contacted', 92, 'priya', 'Waiting for a grant decision.'],
  ['Southville side return', 'Kit Mercer', 'Instagram', 'lost', 112, 'callum'],
  ['Lansdown orangery', 'Fay Denholm', 'Press', 'lost', 131, 'nora'],
  ['Portishead physio studio', 'Ravi Nair', 'Website', 'lost', 143, 'tomas'],
  ['Mells cottage retrofit', 'Beth Carrow', 'Referral', 'lost', 168, 'priya'],
  ['Stokes Croft workspace', 'Leo Marsh', 'Instagram', 'lost', 186, 'tomas'],
  ['Bathampton annexe', 'Sue Okafor', 'Website', 'lost', 199, 'callum'],
  ['Clevedon seafront café', 'Gino Russo', 'Open studio', 'lost', 207, 'nora'],
  ['Dundry stable block', 'Tess Hanley', 'Referral', 'lost', 236, 'priya'],
  ['Oldfield Park attic', 'Ben Achebe', 'Website', 'lost', 258, 'callum'],
  ['Tetbury showroom', 'Clare Voss', 'Press', 'lost', 284, 'tomas'],
  ['Freshford pool house', 'Ian Sellick', 'Referral', 'lost', 298, 'nora'],
  ['Easton community kitchen', 'Noor Rahman', 'Open studio', 'lost', 322, 'priya'],
  ['Keynsham bungalow', 'Rob Tanner', 'Website', 'lost', 346, 'callum'],
];
