import { useState } from 'react';

import { showErrorToast } from '@/services/feedback/toast';
import { describeError } from '@/services/firebase/describe-error';
import type { LocalFile } from '@/services/media/media-store';
import { uploadFile } from '@/stores/upload-file';
import { Refusal } from '@domain/contracts/errors';
import { PHOTOS_PER_PICK } from '@domain/limits/visuals';
import type { StoredFile } from '@domain/schemas/fields';

type Upload = { file: LocalFile; fraction: number; error?: string };

/** Uploads photos and hands each to `deliver`. One that fails stays listed, to be tried again. */
export function usePhotoUploads(
  deliver: (upload: StoredFile, file: LocalFile) => Promise<unknown>,
) {
  const [uploads, setUploads] = useState<Upload[]>([]);

  const dismiss = (file: LocalFile) =>
    setUploads((earlier) => earlier.filter((upload) => upload.file !== file));
  const report = (next: Upload) =>
    setUploads((earlier) => earlier.map((upload) => (upload.file === next.file ? next : upload)));

  function send(file: LocalFile) {
    report({ file, fraction: 0 });
    return uploadFile(file, (fraction) => report({ file, fraction }))
      .then((upload) => deliver(upload, file))
      .then(
        () => dismiss(file),
        (error: unknown) => report({ file, fraction: 0, error: describeError(error) }),
      );
  }

  async function add(files: LocalFile[]) {
    if (files.length > PHOTOS_PER_PICK) {
      const message = `Choose up to ${PHOTOS_PER_PICK} photos at a time.`;
      return showErrorToast(new Refusal('invalid-argument', message));
    }
    setUploads((earlier) => [...earlier, ...files.map((file) => ({ file, fraction: 0 }))]);
    for (const file of files) await send(file);
  }

  return { uploads, isSending: uploads.some(({ error }) => !error), add, retry: send, dismiss };
}

export type PhotoUploader = ReturnType<typeof usePhotoUploads>;
