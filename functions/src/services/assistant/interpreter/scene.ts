import type { RecordOf } from '@domain/collections';
import type { Day } from '@domain/rules/dates';
import type { Member, Studio } from '@domain/schemas/studio';
import { type Memory, RECORD_TYPES, type StoredCall } from '@server/services/assistant/memory';
import { type ToolCall, TOOLS } from '@server/services/assistant/tools/all-tools';

export const NAMED_COLLECTIONS = [...RECORD_TYPES, 'documents'] as const;

export type NamedRecords = {
  [N in (typeof NAMED_COLLECTIONS)[number]]: readonly RecordOf<N>[];
};

/** All that the interpreter knows. It reads nothing else, and writes nothing. */
export type Scene = NamedRecords & {
  studio: Pick<Studio, 'id' | 'name' | 'timeZone' | 'currency'>;
  me: Member;
  members: readonly Member[];
  today: Day;
  memory: Memory;
  hasAttachments: boolean;
};

export function isChange(step: StoredCall | string | null): step is StoredCall {
  return step instanceof Object && TOOLS[step.tool as ToolCall['tool']]?.effect === 'changes';
}

/** The change that was last asked for, unless a question has been answered since. */
export function lastChange({ memory: { lastQuery } }: Scene) {
  return isChange(lastQuery) ? (lastQuery as ToolCall) : undefined;
}
