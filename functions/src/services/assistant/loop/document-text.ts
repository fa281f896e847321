import { ATTACHED_DOCX_MAX_UNPACKED_BYTES } from '@domain/limits/assistant';
import type { StoredFile } from '@domain/schemas/fields';
import { readPdf } from '@server/services/assistant/loop/pdf-text';

type Reader = (bytes: Uint8Array, maxChars: number) => Promise<string>;

const MOST_BYTES_PER_CHAR = 4;

const readDocx: Reader = async (bytes) => {
  const { unpackXml } = await import('@server/services/media/unpack-xml');
  const parts = unpackXml(bytes, ATTACHED_DOCX_MAX_UNPACKED_BYTES);
  if (!parts) throw new Error('It unpacks too large');

  // Packed again, so that the reader gets only what was measured.
  const { zipSync } = await import('fflate');
  const buffer = Buffer.from(zipSync(parts, { level: 0 }));
  const { default: mammoth } = await import('mammoth');
  return (await mammoth.extractRawText({ buffer })).value;
};

const readPlain: Reader = async (bytes, maxChars) => {
  const { default: iconv } = await import('iconv-lite');
  const { detect } = await import('chardet');
  const start = bytes.subarray(0, (maxChars + 1) * MOST_BYTES_PER_CHAR);
  return iconv.decode(start, detect(start) ?? 'utf-8');
};

/** Undefined for a kind of file whose text Lintel cannot read. */
export function textReaderFor({ name, mime }: StoredFile) {
  if (mime === 'application/pdf' || /\.pdf$/i.test(name)) return readPdf;
  if (/\.docx$/i.test(name)) return readDocx;
  return mime.startsWith('text/') || /\.(txt|md|csv)$/i.test(name) ? readPlain : undefined;
}
