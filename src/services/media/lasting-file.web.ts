import type { LocalFile } from '@/services/media/media-store';
import { readBase64 } from '@/services/media/read-base64';

// A picker's `blob:` address dies with the page, so the bytes go into the address itself.
export async function lastingFile(file: LocalFile) {
  return { ...file, uri: `data:${file.mime};base64,${await readBase64(file.uri)}` };
}
