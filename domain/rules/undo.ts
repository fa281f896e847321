import isEqual from 'fast-deep-equal';

import type { Action, FieldValues } from '@domain/schemas/action';

export const UNDO_WINDOW_MS = 24 * 60 * 60 * 1000;

export function isUndoable(action: Action, nowMs: number) {
  return action.state === 'executed' && action.reversible && nowMs < (action.undoUntil ?? 0);
}

/**
 * Who is offered Undo: whoever gave the word for it, and the owner of a record that a colleague
 * edited under standing approval. A studio owner's reassignment is not the old owner's to reverse.
 */
export function isOfferedUndo(action: Action, userId: string) {
  if ((action.decidedBy ?? action.requesterId) === userId) return true;
  return action.inversePayload.some(({ ownerId, after }) => ownerId === userId && !after?.ownerId);
}

/** The entries of `next` that differ from `current`. */
export function changedFields<T extends FieldValues>(current: FieldValues, next: T) {
  const entries = Object.entries(next).filter(
    ([field, value]) => value !== undefined && !isEqual(current[field], value),
  );
  return Object.fromEntries(entries) as Partial<T>;
}
