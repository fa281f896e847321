import type { ActionOutcome } from '@domain/contracts/core';
import type { Day } from '@domain/rules/dates';
import type { Conversation, Message } from '@domain/schemas/conversations';
import type { Memory } from '@server/services/assistant/memory';
import type { RecordReader } from '@server/services/assistant/records/record-cache';
import type { StudioContext } from '@server/services/studio/context';

/** The work of answering one message. `me` is its author, whose rights every tool has. */
export type Turn = StudioContext & {
  conversation: Conversation;
  message: Message;
  /** The messages before it, oldest first. */
  history: Message[];
  today: Day;
  records: RecordReader;
  /** Aborted by Stop. */
  signal: AbortSignal;
  /** Comes before whatever must happen once. Throws where another worker has the message. */
  claim: () => Promise<void>;
  /** What the reply carries beside its text. It fills up as tools run. */
  draft: { actions: ActionOutcome[]; choices: string[]; memory: Memory; holdsFinance: boolean };
};
