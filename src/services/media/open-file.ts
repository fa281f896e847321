import { shareFile } from '@/services/media/share-file';

export type OpenedFile = { name: string; mime: string; url: string };

/** The share sheet previews a file and lists the apps that can open it. */
export function openFile(file: OpenedFile) {
  return shareFile(file);
}
