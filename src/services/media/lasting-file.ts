import type { LocalFile } from '@/services/media/media-store';

/** A picked file in a form that outlasts a restart. The pickers have already copied it into the app's cache. */
export async function lastingFile(file: LocalFile) {
  return file;
}
