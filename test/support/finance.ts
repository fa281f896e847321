import { buildInvoice } from '@dev/seed/build-invoice';
import { defaultBilling } from '@domain/rules/billing';
import { addDays, dayIn } from '@domain/rules/dates';
import { BILLING_ID } from '@domain/schemas/billing';
import { type TestStudio, uniqueEmail } from '@test/support/studio';

/** Gives a studio 20% tax, a rate of 100, and Canal Loft: a fee of 48,000, with 15% of it 60% done. */
export async function addBooks(studio: TestStudio) {
  const day = (offset = 0) => addDays(dayIn(studio.studio.timeZone, Date.now()), offset);
  const [client, project, billing] = await Promise.all([
    studio.add('contacts', { id: 'client', name: 'Jiří Müller', email: uniqueEmail('client') }),
    studio.add('projects', {
      name: 'Canal Loft',
      clientId: 'client',
      dealId: 'deal',
      phases: [
        { id: 'concept', name: 'Concept', share: 15, percent: 60 },
        { id: 'build', name: 'Build', share: 85, percent: 0 },
      ],
    }),
    studio.add('billing', {
      ...defaultBilling(studio.studio),
      id: BILLING_ID,
      taxPct: 20,
      standardRate: 100_00,
    }),
    studio.add('deals', { id: 'deal', title: 'Canal Loft', value: 48_000_00, stage: 'won' }),
  ]);

  async function draft(line = {}, currency = 'GBP') {
    const lines = [
      { description: 'Survey', quantity: 1, unitPriceMinor: 1000_00, taxPct: 20, ...line },
    ];
    return (
      await studio.owner.act('invoice.draft', {
        from: 'lines',
        projectId: project.id,
        currency,
        lines,
      })
    ).targetId;
  }

  return {
    ...studio,
    client,
    project,
    billing,
    day,
    draft,
    async issue(line = {}, currency = 'GBP') {
      const invoiceId = await draft(line, currency);
      await studio.owner.act('invoice.issue', { invoiceId });
      return invoiceId;
    },
    addInvoice: (fields) =>
      studio.add(
        'invoices',
        buildInvoice({
          project,
          buyer: client,
          amount: 500_00,
          status: 'sent',
          issued: day(-40),
          dueAt: day(-10),
          ...fields,
        }),
      ),
    logTime: async (minutes, fields = {}) =>
      (
        await studio.member.act('time.log', {
          projectId: project.id,
          phaseId: 'concept',
          minutes,
          ...fields,
        })
      ).targetId,
  };
}
