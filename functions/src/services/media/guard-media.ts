import { error as logError } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import { withinTime } from '@domain/contracts/within-time';
import { FILE_STORAGE_TIMEOUT_MS } from '@domain/limits';
import type { MediaFiles } from '@server/ports/media-files';

function refuse(error: unknown): never {
  logError('File storage failed', error);
  throw new Refusal('unavailable', 'File storage refused the request or could not be reached.');
}

/** The same storage, which refuses with its cause where it fails, and cannot hold a function for ever. */
export function guardMedia(media: MediaFiles, timeoutMs = FILE_STORAGE_TIMEOUT_MS): MediaFiles {
  const guard = <T>(request: Promise<T>) =>
    withinTime(request.catch(refuse), timeoutMs, 'File storage took too long to answer.');

  return {
    read: (path) => guard(media.read(path)),
    write: (path, bytes, mime) => guard(media.write(path, bytes, mime)),
    remove: (path) => guard(media.remove(path)),
  };
}
