import { useState } from 'react';

import { showErrorToast } from '@/services/feedback/toast';
import { describeError } from '@/services/firebase/describe-error';
import type { LocalFile } from '@/services/media/media-store';
import { call, withRequestId } from '@/stores/server-calls';
import { uploadFile } from '@/stores/upload-file';
import { Refusal } from '@domain/contracts/errors';
import { PHOTOS_PER_PICK } from '@domain/limits/visuals';

type Upload = { file: LocalFile; fraction: number; error?: string };

/** Adds the studio's own photos to the gallery. One that fails stays listed, to be tried again. */
export function useAddPhotos(projectId: string | null) {
  const [uploads, setUploads] = useState<Upload[]>([]);

  const dismiss = (file: LocalFile) =>
    setUploads((earlier) => earlier.filter((upload) => upload.file !== file));
  const report = (next: Upload) =>
    setUploads((earlier) => earlier.map((upload) => (upload.file === next.file ? next : upload)));

  function send(file: LocalFile) {
    report({ file, fraction: 0 });
    return withRequestId(['addPhoto', file.uri], async (requestId) => {
      const upload = await uploadFile(file, (fraction) => report({ file, fraction }));
      await call('addPhoto', { requestId, upload, projectId });
    }).then(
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

  return { uploads, add, retry: send, dismiss };
}
