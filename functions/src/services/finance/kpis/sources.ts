import { type Query, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { unpaidByAge } from '@domain/queries/invoices';
import { addDays, type Day, dayIn, type DayRange, startOfDayIn } from '@domain/rules/dates';
import { UNPAID_STATUSES } from '@domain/rules/invoice-state';
import type { KpiReport } from '@domain/rules/kpis';
import { type MoneyTotals, totalByCurrency } from '@domain/rules/money';
import { monthsOf, periodOf } from '@domain/rules/periods';
import type { Studio } from '@domain/schemas/studio';
import { datedWithin } from '@server/services/finance/dated-within';
import type { SnapshotSource } from '@server/services/finance/snapshot';
import { sumMinutes } from '@server/services/finance/sum-minutes';
import { collectionRef, listRecords } from '@server/services/store/records';

/** A month's bucket is named by its first day. */
function monthOf(day: Day) {
  return [periodOf('month', day).from];
}

function isDeleted(record: QueryDocumentSnapshot) {
  return record.get('deleted') === true;
}

/** Measures months, given in order, as one range, unless some between them are left out. */
function acrossMonths(measure: (range: DayRange) => Promise<number>) {
  return async (months: Day[]) => {
    const range = { from: String(months[0]), to: periodOf('month', String(months.at(-1))).to };
    return monthsOf(range).length === months.length ? measure(range) : null;
  };
}

async function sumMoney(records: Query, field: string) {
  const { docs } = await records.select('currency', field).get();
  const amounts = docs.map((record) => ({
    currency: String(record.get('currency')),
    minor: Number(record.get(field)),
  }));
  return totalByCurrency(amounts, ({ minor }) => minor);
}

export function leadsByMonth({
  id,
  timeZone,
}: Studio): SnapshotSource<{ leads: number; converted: number }> {
  const records = collectionRef(id, 'leads');
  const startOf = (day: Day) => Timestamp.fromMillis(startOfDayIn(timeZone, day));
  const count = async (query: Query) => (await query.count().get()).data().count;
  const createdIn = ({ from, to }: DayRange) =>
    records
      .where('createdAt', '>=', startOf(from))
      .where('createdAt', '<', startOf(addDays(to, 1)));
  return {
    name: 'leads',
    records,
    spoils: (lead) =>
      monthOf(dayIn(timeZone, (lead.get('createdAt') ?? lead.createTime).toMillis())),
    checksum: {
      isNeeded: (changed) => changed.some(isDeleted),
      partOf: ({ leads }) => leads,
      measure: acrossMonths((range) => count(createdIn(range))),
    },
    async measure(month) {
      const created = createdIn(periodOf('month', month));
      const leads = await count(created);
      return {
        leads,
        converted: leads && (await count(created.where('status', '==', 'converted'))),
      };
    },
  };
}

export function revenueByMonth({ id }: Studio): SnapshotSource<MoneyTotals> {
  const records = collectionRef(id, 'invoices');
  return {
    name: 'revenue',
    records,
    // An issued invoice is never deleted and never moves to another month.
    spoils: (invoice) => (invoice.get('issuedOn') ? monthOf(invoice.get('issuedOn')) : []),
    measure: (month) => sumMoney(datedWithin(records, 'issuedOn', periodOf('month', month)), 'net'),
  };
}

export function collectedByMonth({ id }: Studio): SnapshotSource<MoneyTotals> {
  const records = collectionRef(id, 'payments');
  return {
    name: 'collected',
    records,
    spoils: (payment) => (isDeleted(payment) ? 'all' : monthOf(payment.get('paidOn'))),
    measure: (month) =>
      sumMoney(datedWithin(records, 'paidOn', periodOf('month', month)), 'amount'),
  };
}

export function billableMinutesByMonth({ id, timeZone }: Studio): SnapshotSource<number> {
  const records = collectionRef(id, 'timeEntries');
  const minutesIn = (range: DayRange) =>
    sumMinutes(datedWithin(records.where('billable', '==', true), 'day', range));
  return {
    name: 'billable',
    records,
    spoils: (entry) => monthOf(entry.get('day') ?? dayIn(timeZone, entry.createTime.toMillis())),
    checksum: {
      // An entry that was edited or deleted does not say which month it was in.
      isNeeded: (changed) => changed.some((entry) => !entry.createTime.isEqual(entry.updateTime)),
      partOf: (minutes) => minutes,
      measure: acrossMonths(minutesIn),
    },
    measure: (month) => minutesIn(periodOf('month', month)),
  };
}

/** Its bucket is the day that ages are counted to. */
export function unpaidByDay(studio: Studio): SnapshotSource<KpiReport['unpaid']> {
  return {
    name: 'unpaid',
    records: collectionRef(studio.id, 'invoices'),
    spoils: (invoice) => (invoice.get('issuedOn') ? 'all' : []),
    async measure(today) {
      const unpaid = await listRecords({ studio }, 'invoices', (query) =>
        query.where('status', 'in', UNPAID_STATUSES),
      );
      return unpaidByAge(unpaid, today);
    },
  };
}
