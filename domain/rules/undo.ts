import isEqual from 'fast-deep-equal';

import type { Action, FieldValues } from '@domain/schemas/action';

export const UNDO_WINDOW_MS = 24 * 60 * 60 * 1000;

export function isUndoable(action: Action, nowMs: number) {
  return action.state === 'executed' && action.reversible && nowMs < (action.undoUntil ?? 0);
}

/**
 * Who is offered Undo: the owners of the records that changed, and the requester unless a
 * colleague had to approve, since taking that back would change the colleague's record.
 */
export function isOfferedUndo(action: Action, userId: string) {
  if (action.inversePayload.some((change) => change.ownerId === userId)) return true;
  return action.requesterId === userId && (action.decidedBy ?? userId) === userId;
}

/** The entries of `next` that differ from `current`. */
export function changedFields<T extends FieldValues>(current: FieldValues, next: T) {
  const entries = Object.entries(next).filter(
    ([field, value]) => value !== undefined && !isEqual(current[field], value),
  );
  return Object.fromEntries(entries) as Partial<T>;
}
