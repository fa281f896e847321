import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Spool } from '@/services/archive/spool';

/** Photos, videos and PDFs are compressed already. */
const COMPRESSIBLE = /\.(csv|json|txt)$/;

export function createZipWriter(append: Spool['append']) {
  const takenNames = new Set<string>();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });

  /** Most file systems ignore case, so names that differ only in case count as the same. */
  function unique(wanted: string) {
    let name = wanted;
    for (let copy = 2; takenNames.has(name.toLowerCase()); copy += 1)
      name = wanted.replace(/(\.\w+)?$/, ` (${copy})$1`);
    takenNames.add(name.toLowerCase());
    return name;
  }

  function addBytes(name: string, bytes: Uint8Array) {
    const file = new (COMPRESSIBLE.test(name) ? ZipDeflate : ZipPassThrough)(unique(name));
    zip.add(file);
    file.push(bytes, true);
  }

  return {
    addBytes,
    addText: (name: string, text: string) => addBytes(name, strToU8(text)),
    addBase64: (name: string, base64: string) => addBytes(name, strToU8(atob(base64), true)),
    end: () => zip.end(),
  };
}
