import { useRecords } from '@/hooks/use-records';
import type { Option } from '@/utils/options';
import { titleOf, type WholeCollection } from '@domain/collections';
import { compareText } from '@domain/queries/search';

/** A collection as a picker's choices, by name. Members who have left are not offered. */
export function useRecordOptions(name: WholeCollection): Option<string>[] {
  return useRecords(name)
    .filter((record) => !('active' in record) || record.active)
    .map((record) => ({
      value: record.id,
      label: titleOf(name, record),
      caption: 'email' in record ? record.email : undefined,
    }))
    .sort((a, b) => compareText(a.label, b.label));
}
