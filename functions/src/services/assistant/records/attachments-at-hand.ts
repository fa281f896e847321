import { isOwnMediaPath } from '@domain/contracts/paths';
import type { Turn } from '@server/services/assistant/turn';

/** The files that "this" means: the message's own, or else the last that its author sent. */
export function attachmentsAtHand({ message, history, studio, me }: Turn) {
  const carrier = [...history, message].findLast(
    ({ authorId, attachments }) => authorId === me.id && attachments.length > 0,
  );
  return (carrier?.attachments ?? []).filter(({ path }) => isOwnMediaPath(path, studio.id, me.id));
}
