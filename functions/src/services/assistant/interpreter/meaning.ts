import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import type { Memory, Ref } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';

export type Query = { kind: 'query'; calls: ToolCall[] };

export type Change = {
  kind: 'change';
  calls: ToolCall[];
  /** Plain text that follows "Shall I". */
  summary: string;
  targets: Ref[];
  /**
   * How its records were picked: `named` by their exact names, `implied` by part of one or a pronoun,
   * `bulk` by a filter, which bears no unread word in the message. `confirm` is always asked first.
   */
  care: 'named' | 'implied' | 'bulk' | 'confirm';
};

export type Saying = {
  kind: 'saying';
  text: string;
  choices?: string[];
  question?: Pick<NonNullable<Memory['question']>, 'span' | 'options' | 'takesSentence'>;
};

export type Meaning = Query | Change | Saying;

/** Undefined where the clause is not of the pattern's kind. */
export type Pattern = (clause: Clause, scene: Scene) => Meaning | undefined;

export function query(...calls: ToolCall[]): Query {
  return { kind: 'query', calls };
}

export function say(text: string, choices?: string[]): Saying {
  return { kind: 'saying', text, choices };
}

/** The answer is added to the end of the request, which is then read again. */
export function askForMore(text: string, choices?: string[]): Saying {
  return { ...say(text, choices), question: { span: null, options: [] } };
}

/** The same for the text of a mail, a note or a prompt, which may be a whole sentence. */
export function askForText(text: string): Saying {
  return { ...say(text), question: { span: null, options: [], takesSentence: true } };
}

/** Whether it only adds the user's own words: a new record, a note or a mail. */
export function isWritten({ calls }: Change) {
  return calls.every(({ tool }) => ['createRecords', 'addNote', 'sendEmail'].includes(tool));
}

export function isSaying(value: object | undefined): value is Saying {
  return value !== undefined && 'kind' in value && value.kind === 'saying';
}
