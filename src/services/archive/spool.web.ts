import type { Spool } from '@/services/archive/spool';

export function createSpool(): Spool {
  // Unlike arrays, blobs can be moved to disk by the browser.
  const pieces: Blob[] = [];
  let url = '';
  return {
    append: (bytes) => void pieces.push(new Blob([bytes])),
    toUrl: () => (url = URL.createObjectURL(new Blob(pieces))),
    discard: () => URL.revokeObjectURL(url),
  };
}
