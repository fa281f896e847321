import { type CollectionName, titleOf } from '@domain/collections';
import { recordPath } from '@domain/contracts/paths';
import { LISTED_MAX_RECORDS } from '@domain/limits/assistant';
import type { AnyRecord } from '@server/services/actions/changes';
import type { Scope } from '@server/services/store/records';

const ALL = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const EITHER = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export const allOf = (parts: string[]) => ALL.format(parts);
export const eitherOf = (parts: string[]) => EITHER.format(parts);

/** Users' text for the middle of a line, where it must not become a link, an image or a block. */
export function escapeMarkdown(text: string) {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>|~#]|&(?=#?\w+;)/g, '\\$&');
}

export function linkTo(
  { studio }: Scope,
  collection: CollectionName,
  record: AnyRecord,
  label = titleOf(collection, record),
) {
  return `[${escapeMarkdown(label)}](${recordPath(studio.id, collection, record.id)})`;
}

export function paragraphs(...blocks: (string | false | null | undefined)[]) {
  return blocks.filter(Boolean).join('\n\n');
}

/** One line for each of the first items, and a count of the rest. */
export function bullets<T>(
  items: readonly T[],
  lineOf: (item: T) => string,
  max = LISTED_MAX_RECORDS,
) {
  const lines = items.slice(0, max).map((item) => `- ${lineOf(item)}`);
  const restCount = items.length - max;
  return paragraphs(
    lines.join('\n'),
    restCount > 0 && `And ${restCount.toLocaleString('en')} more.`,
  );
}
