import { Refusal } from '@domain/contracts/errors';
import type { MediaFiles } from '@server/ports/media-files';

/** `subject` names the file to the user: "The photo". */
export function readMedia(media: MediaFiles, path: string, subject: string) {
  return media.read(path).catch(() => {
    throw new Refusal('unavailable', `${subject} could not be fetched from file storage.`);
  });
}
