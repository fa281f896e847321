import type { Query } from 'firebase-admin/firestore';

import type { DayRange } from '@domain/rules/dates';

export function datedWithin(query: Query, dayField: string, { from, to }: DayRange) {
  return query.where(dayField, '>=', from).where(dayField, '<=', to);
}
