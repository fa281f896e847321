import { LEADS } from '@dev/seed/crm-leads';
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
  ['halloran', 'Niamh Halloran', 'Halloran Ceramics', '5 Catherine Hill, Frome', 'tomas'],
  ['banerjee', 'Arjun Banerjee', '', '22 Sydney Buildings, Bath', 'priya'],
  ['thorne', 'Gareth Thorne', 'Thorne Cider', 'Orchard Farm, Shepton Mallet', 'nora'],
  ['novak', 'Eliška Nováková', '', '3 Cornwallis Crescent, Bristol', 'tomas'],
] as const;

const DEALS = [
  ['tanner-row', 'Tanner Row House', 'whitlock', 64_000, 'won', -330, 'nora'],
  ['saltmarsh', 'Saltmarsh Hotel rooms', 'adeyemi', 118_000, 'won', -240, 'nora'],
  ['moreau-bakery', 'Moreau bakery fit-out', 'moreau', 26_500, 'won', -120, 'tomas'],
  ['mill-lane', 'Mill Lane Barn', 'kjaer', 82_000, 'won', -70, 'priya'],
  ['kiln-yard', 'Kiln Yard Gallery', 'castellan', 38_000, 'won', -380, 'nora'],
  ['sion-hill', 'Sion Hill extension', 'okoye', 31_000, 'proposal', 21, 'callum'],
  ['saltmarsh-spa', 'Saltmarsh spa pavilion', 'adeyemi', 74_500, 'negotiation', 12, 'nora'],
  ['halloran-shop', 'Catherine Hill pottery shop', 'halloran', 14_800, 'proposal', 9, 'tomas'],
  [
    'sydney-buildings',
    'Sydney Buildings refurbishment',
    'banerjee',
    46_000,
    'negotiation',
    -8,
    'priya',
  ],
  ['thorne-tasting', 'Thorne tasting room', 'thorne', 29_000, 'lost', -160, 'nora'],
  ['cornwallis', 'Cornwallis Crescent interiors', 'novak', 18_500, 'won', -25, 'tomas'],
] as const;

const DEAL_SOURCES = ['Referral', 'Press', 'Instagram', 'Referral', 'Website'];
const DAYS_TO_CLOSE = 30;
const DAYS_TO_CONVERT = 12;

function reach(name: string, index: number) {
  const [first, second] = foldText(name).split(' ');
  return { name, email: `${first}@${second}.example`, phone: `0117 496 0${100 + index}` };
}

export async function seedCrm({ addAll, ago, day }: Demo) {
  const contacts = await addAll(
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
  await addAll('leads', [
    ...LEADS.map(([name, enquirer, source, status, daysAgo, ownerId, notes = ''], index) => ({
      id: `lead-${index}`,
      ...reach(enquirer, 50 + index),
      name,
      source,
      status,
      notes: `From ${enquirer}. ${notes}`,
      ownerId,
      createdAt: ago(daysAgo),
    })),
    ...DEALS.map(([dealId, name, contactId, , , closesIn, ownerId], index) => ({
      ...contacts.find(({ id }) => id === contactId),
      id: `lead-${dealId}`,
      name,
      source: DEAL_SOURCES[index % DEAL_SOURCES.length],
      status: 'converted' as const,
      contactId,
      dealId,
      ownerId,
      createdAt: ago(DAYS_TO_CONVERT + DAYS_TO_CLOSE - closesIn),
    })),
  ]);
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
      createdAt: ago(DAYS_TO_CLOSE - closesIn),
    })),
  );
}
