import { specOf } from '@domain/collections';
import { LISTED_MAX_RECORDS } from '@domain/limits/assistant';
import { countOf } from '@domain/rules/words';
import type { AnyRecord } from '@server/services/actions/changes';
import type { RecordType } from '@server/services/assistant/memory';
import type { ToolResult } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { allOf, bullets, linkTo, paragraphs } from '@server/services/assistant/wording/markdown';

const NAMED_IN_COUNT_MAX = 3;

type Listing<T> = {
  type: RecordType;
  records: readonly T[];
  /** Before the noun: "qualified". */
  adjective?: string;
  /** After it: "from Instagram", "added today". */
  qualifiers: (string | false | undefined)[];
  onlyCounts: boolean;
  lineOf: (record: T) => string;
};

/** Says how many records fit and by which filter, so that a misread question shows in its answer. */
export function listing<T extends AnyRecord>(turn: Turn, list: Listing<T>): ToolResult {
  const { type, records, adjective, qualifiers, onlyCounts, lineOf } = list;
  const noun = [adjective, specOf(type).noun].filter(Boolean).join(' ');
  const count = countOf(records.length, noun);
  const headline = ['You have', onlyCounts ? count : count.replace(/^0/, 'no'), ...qualifiers]
    .filter(Boolean)
    .join(' ');

  const isNamed = records.length <= (onlyCounts ? NAMED_IN_COUNT_MAX : LISTED_MAX_RECORDS);
  const focus = isNamed ? records.map(({ id }) => ({ type, id })) : [];

  if (!onlyCounts || records.length === 0)
    return { text: paragraphs(`${headline}.`, bullets(records, lineOf)), focus };
  if (!isNamed) return { text: `${headline}.`, focus, choices: ['List them'] };
  return { text: `${headline}: ${allOf(records.map((one) => linkTo(turn, type, one)))}.`, focus };
}

/** The record that a superlative asks for, or the first few. */
export function singledOut<T extends AnyRecord>(
  { type, lineOf }: Listing<T>,
  superlative: string,
  ranked: readonly T[],
  top = 1,
): ToolResult {
  const records = ranked.slice(0, Math.min(Math.max(top, 1), LISTED_MAX_RECORDS));
  const noun = `${superlative} ${specOf(type).noun}`;
  return {
    text:
      records.length === 1
        ? `The ${noun} is ${allOf(records.map(lineOf))}.`
        : paragraphs(
            `These are the ${countOf(records.length, noun)}, in order.`,
            bullets(records, lineOf),
          ),
    focus: records.map(({ id }) => ({ type, id })),
  };
}
