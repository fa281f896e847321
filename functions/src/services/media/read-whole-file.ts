import { Refusal } from '@domain/contracts/errors';
import type { StoredFile } from '@domain/schemas/fields';
import type { Ports } from '@server/ports/ports';
import { requireMedia } from '@server/services/media/require-media';

/** For a file that is passed on unread, so that half of it or an error page cannot go in its place. */
export async function readWholeFile(ports: Ports, { path, name, sizeBytes }: StoredFile) {
  const bytes = await requireMedia(ports).read(path);
  if (bytes.length === sizeBytes) return bytes;
  throw new Refusal('unavailable', `File storage did not return ${name} as it was uploaded.`);
}
