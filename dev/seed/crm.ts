import type { Demo } from '@dev/seed/demo';
import { foldText } from '@domain/queries/search';

const CONTACTS = [
  ['whitlock', 'Helen Whitlock', '', '14 Tanner Row, Bath', 'nora'],
  ['adeyemi', 'Daniel Adeyemi', 'Saltmarsh Hotels', '2 The Quay, Lymington', 'nora'],
  ['moreau', 'Inès Moreau', 'Moreau & Fille', '61 Corn Street, Bristol', 'tomas'],
  ['kjaer', 'Søren Kjær', '', 'Mill Lane, Bruton', 'priya'],
  ['castellan', 'Ruth Castellan', 'Kiln Yard Trust', 'Kiln Yard, Frome', 'nora'],
  ['okoye', 'Chidi Okoye', '', '8 Sion Hill, Bristol', 'callum'],
  ['brandt', 'Jürgen Brandt', 'Brandt Structures', '30 Queen Square, Bristol', 'priya'],
  ['ellery', 'Maya Ellery', 'Ellery Joinery', 'Unit 4, Station Yard, Wells', 'tomas'],
] as const;

const LEADS = [
  ['Larkhall loft conversion', 'Website', 'new', 0, 'nora'],
  ['Beacon Street dental clinic', 'Referral', 'new', 1, 'tomas'],
  ['Widcombe garden room', 'Instagram', 'contacted', 3, 'nora'],
  ['Old Dairy holiday lets', 'Referral', 'qualified', 9, 'priya'],
  ['Totterdown terrace kitchen', 'Instagram', 'contacted', 16, 'tomas'],
  ['Chew Valley boathouse', 'Press', 'qualified', 34, 'nora'],
  ['Redland nursery', 'Website', 'lost', 58, 'callum'],
] as const;

const DEALS = [
  ['tanner-row', 'Tanner Row House', 'whitlock', 64_000, 'won', -330, 'nora'],
  ['saltmarsh', 'Saltmarsh Hotel rooms', 'adeyemi', 118_000, 'won', -240, 'nora'],
  ['moreau-bakery', 'Moreau bakery fit-out', 'moreau', 26_500, 'won', -120, 'tomas'],
  ['mill-lane', 'Mill Lane Barn', 'kjaer', 82_000, 'won', -70, 'priya'],
  ['kiln-yard', 'Kiln Yard Gallery', 'castellan', 38_000, 'won', -380, 'nora'],
  ['sion-hill', 'Sion Hill extension', 'okoye', 31_000, 'proposal', 21, 'callum'],
  ['saltmarsh-spa', 'Saltmarsh spa pavilion', 'adeyemi', 74_500, 'negotiation', 12, 'nora'],
] as const;

function reach(name: string, index: number) {
  const [first, second] = foldText(name).split(' ');
  return { name, email: `${first}@${second}.example`, phone: `0117 496 0${100 + index}` };
}

export async function seedCrm({ addAll, ago, day }: Demo) {
  await addAll(
    'contacts',
    CONTACTS.map(([id, name, company, address, ownerId], index) => ({
      id,
      ...reach(name, index),
      company,
      address,
      ownerId,
      createdAt: ago(390 - index * 30),
    })),
  );
  await addAll(
    'leads',
    LEADS.map(([name, source, status, daysAgo, ownerId], index) => ({
      id: `lead-${index}`,
      ...reach(name, 50 + index),
      source,
      status,
      ownerId,
      createdAt: ago(daysAgo),
    })),
  );
  await addAll(
    'deals',
    DEALS.map(([id, title, contactId, pounds, stage, closesIn, ownerId]) => ({
      id,
      title,
      contactId,
      value: pounds * 100,
      stage,
      expectedClose: day(closesIn),
      ownerId,
      createdAt: ago(30 - closesIn),
    })),
  );
}
