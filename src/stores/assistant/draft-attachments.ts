import { describeError } from '@/services/firebase/describe-error';
import { newId } from '@/services/firebase/new-id';
import type { LocalFile } from '@/services/media/media-store';
import { changeDraft, type DraftAttachment, readDraft } from '@/stores/assistant/draft-store';
import { discardUpload, uploadFile } from '@/stores/upload-file';
import { Refusal } from '@domain/contracts/errors';
import { ATTACHMENTS_MAX } from '@domain/limits/conversations';

export const TOO_MANY_FILES_MESSAGE = `A message can carry up to ${ATTACHMENTS_MAX} files.`;

/** False where the attachment has been taken off the draft. */
function changeAttachment(key: string, id: string, change: Partial<DraftAttachment>) {
  const { attachments } = readDraft(key);
  if (!attachments.some((attachment) => attachment.id === id)) return false;

  changeDraft(key, {
    attachments: attachments.map((held) => (held.id === id ? { ...held, ...change } : held)),
  });
  return true;
}

export async function uploadAttachment(key: string, { id, file }: DraftAttachment) {
  changeAttachment(key, id, { progress: 0, error: null });
  try {
    const stored = await uploadFile(file, (progress) => changeAttachment(key, id, { progress }));
    if (!changeAttachment(key, id, { stored })) discardUpload(stored.path);
  } catch (error) {
    changeAttachment(key, id, { error: describeError(error) });
  }
}

/** Uploads start at once, while the message is still being typed. */
export function attachFiles(key: string, files: LocalFile[]) {
  const { attachments } = readDraft(key);
  if (attachments.length + files.length > ATTACHMENTS_MAX)
    throw new Refusal('invalid-argument', TOO_MANY_FILES_MESSAGE);

  const added = files.map((file) => ({
    id: newId(),
    file,
    progress: 0,
    stored: null,
    error: null,
  }));
  changeDraft(key, { attachments: [...attachments, ...added] });
  for (const attachment of added) void uploadAttachment(key, attachment);
}

export function removeAttachment(key: string, { id, stored }: DraftAttachment) {
  changeDraft(key, { attachments: readDraft(key).attachments.filter((held) => held.id !== id) });
  if (stored) discardUpload(stored.path);
}
