import { unzipSync } from 'fflate';

/**
 * The XML parts of an Office file, which is a zip and so can expand without bound. Null where they
 * claim more than `maxBytes`. No part comes out larger than it claims.
 */
export function unpackXml(bytes: Uint8Array, maxBytes: number) {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      return unpackedBytes <= maxBytes;
    },
  });
  return unpackedBytes <= maxBytes ? parts : null;
}
