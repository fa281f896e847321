import type { Demo } from '@dev/seed/demo';
import { type BillSketch, extraBills, stageBills } from '@dev/seed/finance/bills';
import { keepBooks } from '@dev/seed/finance/books';
import { extraHours, recentHours, stageHours } from '@dev/seed/finance/hours';
import { stagesOf } from '@dev/seed/finance/stages';
import { buyerFrom, defaultBilling, feeFromDeal } from '@domain/rules/billing';
import { newDraft } from '@domain/rules/invoice-drafts';
import { hoursLines } from '@domain/rules/invoice-lines';
import { type Billing, BILLING_ID } from '@domain/schemas/billing';
import { listRecords, requireRecord } from '@server/services/store/records';

const BILLING = {
  seller: {
    name: 'Fieldstone Studio Ltd',
    address: '7 Walcot Yard\nBath BA1 5BG',
    email: 'accounts@fieldstone.example',
    taxId: 'GB 000 4471 20',
    bankDetails: 'Avon Mutual Bank\nSort code 00-14-27\nAccount 00731942',
  },
  taxPct: 20,
  firstNumber: 101,
  standardRate: 65_00,
  rates: { nora: 95_00, priya: 75_00, callum: 50_00 },
};

async function billExtraHours(demo: Demo, billing: Billing): Promise<BillSketch> {
  const id = 'tanner-row-hours';
  const project = await requireRecord(demo, 'projects', 'tanner-row');
  const entries = await demo.addAll(
    'timeEntries',
    extraHours(demo, 8, 'Party wall drawings').map((entry) => ({ ...entry, invoiceId: id })),
  );
  const fee = feeFromDeal(null, demo.studio.currency);
  const lines = hoursLines(entries, await listRecords(demo, 'members'), { project, fee, billing });
  return { id, projectId: project.id, lines, daysAgo: 6, fate: 'unpaid' };
}

export async function seedFinance(demo: Demo) {
  const { studio, add, addAll } = demo;
  const { currency } = studio;
  const billing = { ...defaultBilling(studio), ...BILLING };
  const [projects, deals, contacts] = await Promise.all([
    listRecords(demo, 'projects'),
    listRecords(demo, 'deals'),
    listRecords(demo, 'contacts'),
  ]);
  const jobs = projects
    .map((project) => ({
      project,
      fee: feeFromDeal(
        deals.find(({ id }) => id === project.dealId),
        currency,
      ),
    }))
    .filter(({ fee }) => fee.amount > 0);
  const stages = jobs.flatMap(({ project, fee }) => stagesOf(demo, project, fee, billing));

  const sketches = [
    ...stages.flatMap((stage) => stageBills(stage, billing)),
    ...extraBills(billing),
    await billExtraHours(demo, billing),
  ];
  const bills = sketches.map(({ projectId, lines, ...bill }) => {
    const clientId = projects.find(({ id }) => id === projectId)?.clientId;
    const buyer = buyerFrom(contacts.find(({ id }) => id === clientId));
    return { ...bill, draft: newDraft({ projectId, currency, buyer, lines }) };
  });
  const books = keepBooks(demo, bills, billing);

  await Promise.all([
    add('billing', { ...books.billing, id: BILLING_ID }),
    addAll(
      'fees',
      jobs.map(({ project, fee }) => ({ ...fee, id: project.id, projectId: project.id })),
    ),
    addAll('invoices', books.invoices),
    addAll('payments', books.payments),
    addAll('timeEntries', [
      ...stages.flatMap((stage) => stageHours(demo, stage)),
      ...recentHours(demo),
      ...extraHours(demo, 1, 'Garden studio options'),
    ]),
  ]);
}
