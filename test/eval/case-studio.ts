import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';

import { buildInvoice } from '@dev/seed/build-invoice';
import { addStudio, type StudioWriter } from '@dev/seed/studio-writer';
import { type Day, startOfDayIn } from '@domain/rules/dates';
import { toMinor } from '@domain/rules/money';
import type { Setting } from '@test/eval/case-file';

type Linked = 'members' | 'contacts' | 'projects';

export function noonOf({ timeZone }: Setting, day: Day) {
  return new TZDate(startOfDayIn(timeZone, day), timeZone).setHours(12);
}

export function idByName({ studio }: Setting, collection: Linked, name?: string | null) {
  if (!name) return null;
  const index = studio[collection].findIndex((record) => record.name === name);
  if (index < 0) throw new Error(`The studio's ${collection} have no "${name}".`);
  return `${collection}-${index}`;
}

/** The file's records in Lintel's own fields. */
function toRows(setting: Setting) {
  const { studio, today, currency } = setting;
  const firstOwner = studio.members.find(({ role }) => role === 'owner')?.name;

  function rows<T extends { owner?: string | null; created?: Day }, Own>(
    collection: string,
    records: T[],
    own: (record: T) => Own,
  ) {
    return records.map((record, index) => ({
      ...record,
      id: `${collection}-${index}`,
      ownerId: idByName(setting, 'members', record.owner ?? firstOwner) ?? '',
      createdAt: noonOf(setting, record.created ?? today),
      ...own(record),
    }));
  }

  return {
    members: studio.members.map((member, index) => ({
      id: `members-${index}`,
      email: `member${index}@studio.example`,
      active: true,
      maySendMail: false,
      acceptsEdits: false,
      ...member,
    })),
    leads: rows('leads', studio.leads, () => ({})),
    contacts: rows('contacts', studio.contacts, () => ({})),
    deals: rows('deals', studio.deals, (deal) => ({
      contactId: idByName(setting, 'contacts', deal.contact),
      value: toMinor(deal.value, deal.currency ?? currency),
    })),
    projects: rows('projects', studio.projects, (project) => ({
      clientId: idByName(setting, 'contacts', project.client),
      phases: project.phases.map((phase, index) => ({ id: `phase-${index}`, share: 0, ...phase })),
    })),
    deadlines: rows('deadlines', studio.deadlines, (deadline) => ({
      projectId: idByName(setting, 'projects', deadline.project),
    })),
  };
}

/** A paid invoice was paid on its due date, or today if that is still to come. */
async function addInvoices(writer: StudioWriter, setting: Setting) {
  const { studio, today, currency } = setting;
  const sketches = studio.invoices.map(({ project, amount, status, issued, dueAt }, index) => {
    const { client } = studio.projects.find(({ name }) => name === project) ?? {};
    const buyer = studio.contacts.find(({ name }) => name === client);
    return buildInvoice({
      project: { id: idByName(setting, 'projects', project) ?? '', name: project },
      amount: toMinor(amount, currency),
      status,
      issued: issued ?? today,
      dueAt: dueAt ?? today,
      sequence: index + 1,
      buyer: buyer && { name: buyer.name, email: buyer.email },
      currency,
    });
  });

  const paid = (await writer.addAll('invoices', sketches)).filter((invoice) => invoice.paid > 0);
  await writer.addAll(
    'payments',
    paid.map(({ id, amount, number, buyer, dueAt }) => ({
      amount,
      currency,
      paidOn: dueAt && dueAt < today ? dueAt : today,
      reference: '',
      invoiceId: id,
      invoiceNumber: number ?? '',
      buyerName: buyer.name,
    })),
  );
}

/** Writes a new studio as the file describes it, and returns its id. */
export async function seedCaseStudio(setting: Setting) {
  const { timeZone, currency } = setting;
  const id = randomUUID();
  const writer = await addStudio(
    { id, name: 'Case Studio', timeZone, currency, autonomy: 'auto_internal', creditBalance: 100 },
    'members-0',
  );

  const rows = toRows(setting);
  const names = Object.keys(rows) as (keyof typeof rows)[];
  await Promise.all([
    ...names.map((name) => writer.addAll(name, rows[name])),
    addInvoices(writer, setting),
  ]);
  return id;
}
