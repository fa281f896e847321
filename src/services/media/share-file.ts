import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@domain/rules/file-name';

export type SharedFile = { name: string; mime: string } & ({ url: string } | { base64: string });

/** Hands a file to the user: the share sheet on a device, a download on web. */
export async function shareFile(shared: SharedFile) {
  const folder = new Directory(Paths.cache, `shared-${Date.now()}`);
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(shared.name));

  if ('base64' in shared) file.write(shared.base64, { encoding: 'base64' });
  else if (shared.url.startsWith('file:')) await new File(shared.url).copy(file);
  else await File.downloadFileAsync(shared.url, file);

  await shareAsync(file.uri, { mimeType: shared.mime });
}
