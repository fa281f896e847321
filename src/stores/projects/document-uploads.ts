import { showErrorToast } from '@/services/feedback/toast';
import { describeError } from '@/services/firebase/describe-error';
import { newId } from '@/services/firebase/new-id';
import type { LocalFile } from '@/services/media/media-store';
import { pickDocuments } from '@/services/media/pick-files';
import { requireOnline } from '@/stores/connection-store';
import { findInCopy } from '@/stores/copy-store';
import { createOwnRecord } from '@/stores/record-writes';
import { discardUpload, uploadFile } from '@/stores/upload-file';
import { createUserStore } from '@/stores/user-store';
import { Refusal } from '@domain/contracts/errors';
import { NAME_MAX_CHARS } from '@domain/limits';
import { DOCUMENTS_PER_UPLOAD_MAX } from '@domain/limits/projects';
import type { StoredFile } from '@domain/schemas/fields';
import type { DocumentFields } from '@domain/schemas/projects';

export type DocumentUpload = {
  /** Becomes the document's id, so that a retry cannot make a second one. */
  id: string;
  projectId: string;
  file: LocalFile;
  fraction: number;
  stored?: StoredFile;
  error?: string;
};

/** Uploads that are under way or have failed. They carry on when their screen is left. */
export const useDocumentUploads = createUserStore<{ uploads: DocumentUpload[] }>({ uploads: [] });

function change(id: string, fields: Partial<DocumentUpload>) {
  useDocumentUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
  }));
}

function forget(id: string) {
  useDocumentUploads.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

export async function sendDocument({ id, projectId, file, stored }: DocumentUpload) {
  change(id, { error: undefined, fraction: stored ? 1 : 0 });
  try {
    const fields: DocumentFields = {
      projectId,
      name: file.name.slice(0, NAME_MAX_CHARS),
      file: stored ?? (await uploadFile(file, (fraction) => change(id, { fraction }))),
    };
    change(id, { stored: fields.file });
    await createOwnRecord('documents', id, fields);
    forget(id);
  } catch (error) {
    change(id, { error: describeError(error) });
    // The user may be on another screen by now.
    showErrorToast(new Refusal('unavailable', `${file.name} was not uploaded.`));
  }
}

export async function pickAndUploadDocuments(projectId: string) {
  requireOnline();
  const files = await pickDocuments({ multiple: true });
  if (files.length > DOCUMENTS_PER_UPLOAD_MAX)
    throw new Refusal(
      'invalid-argument',
      `Choose up to ${DOCUMENTS_PER_UPLOAD_MAX} files at a time.`,
    );

  const added = files.map((file) => ({ id: newId(), projectId, file, fraction: 0 }));
  useDocumentUploads.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
  for (const upload of added) await sendDocument(upload);
}

export function abandonDocument({ id, stored }: DocumentUpload) {
  forget(id);
  // A write that timed out shows in the copy, and may still land.
  if (stored && !findInCopy('documents', id)) discardUpload(stored.path);
}
