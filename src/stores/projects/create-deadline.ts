import { showToast } from '@/services/feedback/toast';
import { announceOutcome } from '@/stores/action-feedback';
import { requireOpenStudio } from '@/stores/copy-store';
import { createOwnRecord } from '@/stores/record-writes';
import { runAction } from '@/stores/server-calls';
import { deadlineNoun } from '@domain/rules/deadline-words';
import { sentenceCase } from '@domain/rules/words';
import type { DeadlineFields } from '@domain/schemas/projects';

/** Only the server can give a record to a colleague, and it tells them. */
export async function createDeadline(
  id: string,
  { ownerId, ...fields }: DeadlineFields & { ownerId: string },
) {
  const message = `${sentenceCase(deadlineNoun(fields))} added`;
  if (ownerId !== requireOpenStudio().userId)
    return announceOutcome(
      await runAction('record.create', { collection: 'deadlines', fields, ownerId }),
      message,
    );

  await createOwnRecord('deadlines', id, fields);
  showToast(message);
}
