import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';

import { loadKpis } from '@server/services/finance/kpis/load-kpis';
import { collectionRef, studioRef, touched } from '@server/services/store/records';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

test("leads and conversion count by the studio's zone, against the period before", async () => {
  const { owner, addAll } = await createStudio({ timeZone: 'America/Los_Angeles' });
  const lead = (instant, status) => ({ name: 'Lead', status, createdAt: Date.parse(instant) });
  const [lastOfMarch, , , open] = await addAll('leads', [
    lead('2024-04-01T06:59Z', 'converted'),
    lead('2024-04-01T07:00Z', 'converted'),
    lead('2024-05-10T12:00Z', 'lost'),
    lead('2024-06-10T12:00Z', 'new'),
  ]);
  const secondQuarter = () => owner.call('kpis', { unit: 'quarter', day: '2024-05-01' });

  const report = await secondQuarter();
  expect(report).toMatchObject({
    current: { period: 'Q2 2024', leads: 3, conversionPct: 33.3 },
    previous: { period: 'Q1 2024', leads: 1, conversionPct: 100 },
  });
  expect(report.months.map((month) => month.leads)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 1]);

  await owner.act('lead.convert', { id: open.id });
  expect((await secondQuarter()).current.conversionPct).toBe(66.7);
  await owner.act('record.delete', { collection: 'leads', id: lastOfMarch.id });
  expect((await secondQuarter()).previous).toMatchObject({ leads: 0, conversionPct: null });
});

test('revenue is net of tax and credit notes, by currency, with collected and unpaid following', async () => {
  const { owner, draft, issue, day } = await addBooks(await createStudio());
  async function figures() {
    const { current, unpaid } = await owner.call('kpis', { unit: 'year', day: day() });
    return [current.revenue, current.collected, unpaid[0].owed];
  }
  await draft();
  expect(await figures()).toEqual([{}, {}, {}]);

  const invoiceId = await issue();
  await issue({ unitPriceMinor: 50_00 }, 'EUR');
  await owner.act('invoice.credit', { invoiceId, reason: 'Goodwill', amounts: [100_00] });
  const payment = await owner.act('payment.record', { invoiceId, amount: 80_00 });
  expect(await figures()).toEqual([
    { GBP: 900_00, EUR: 50_00 },
    { GBP: 80_00 },
    { GBP: 1000_00, EUR: 60_00 },
  ]);

  await owner.act('payment.remove', { paymentId: payment.id });
  expect(await figures()).toEqual([{ GBP: 900_00, EUR: 50_00 }, {}, { GBP: 1080_00, EUR: 60_00 }]);
});

test('hours follow an entry that is added, moved or deleted, and an idle open measures nothing', async () => {
  const { id, owner, member, project, add, logTime } = await addBooks(await createStudio());
  const other = await add('projects', { name: 'Boathouse' });
  const change = (entryId, fields) => collectionRef(id, 'timeEntries').doc(entryId).update(fields);
  async function minutes() {
    const { previous, current } = await owner.call('kpis', { unit: 'month', day: '2024-05-01' });
    const [report] = await owner.call('feeReports', { projectIds: [project.id] });
    return {
      april: previous.billableMinutes,
      may: current.billableMinutes,
      project: report.minutes,
    };
  }

  const entryId = await logTime(90, { day: '2024-05-31' });
  await logTime(15, { day: '2024-05-02', billable: false });
  expect(await minutes()).toEqual({ april: 0, may: 90, project: 105 });
  const laterId = await logTime(30, { day: '2024-05-01' });
  expect(await minutes()).toEqual({ april: 0, may: 120, project: 135 });
  await change(entryId, { day: '2024-04-30', projectId: other.id, ...touched() });
  expect(await minutes()).toEqual({ april: 90, may: 30, project: 45 });
  await member.act('time.delete', { entryId: laterId });
  expect(await minutes()).toEqual({ april: 90, may: 0, project: 15 });

  // A change that hides from the cursor shows only if the month is measured again.
  await change(entryId, { minutes: 1, updatedAt: new Date(0) });
  expect((await minutes()).april).toBe(90);
  await studioRef(id).update({ epoch: 'restored' });
  expect((await minutes()).april).toBe(1);
});

test('an edit within a month measures that month and one total, and no other view stays stale', async () => {
  const { id, owner, logTime, contextOf } = await addBooks(await createStudio());
  const entry = collectionRef(id, 'timeEntries').doc(await logTime(90, { day: '2020-05-04' }));
  const context = await contextOf(owner);
  const minutesIn = async (day) =>
    (await loadKpis(context, { unit: 'month', day })).current.billableMinutes;
  expect([await minutesIn('2020-05-01'), await minutesIn('2024-05-01')]).toEqual([90, 0]);

  const sums = vi.spyOn(Query.prototype, 'aggregate');
  onTestFinished(() => sums.mockRestore());
  await entry.update({ minutes: 60, ...touched() });
  expect(await minutesIn('2020-05-01')).toBe(60);
  expect(sums).toHaveBeenCalledTimes(2);

  await entry.update({ day: '2024-05-04', ...touched() });
  expect([await minutesIn('2024-05-01'), await minutesIn('2020-05-01')]).toEqual([60, 0]);
});
