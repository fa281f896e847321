import { ATTACHED_DOCX_MAX_UNPACKED_BYTES, ATTACHED_PDF_MAX_PAGES } from '@domain/limits/assistant';
import type { StoredFile } from '@domain/schemas/fields';

type Reader = (bytes: Uint8Array, maxChars: number) => Promise<string>;

const MOST_BYTES_PER_CHAR = 4;

const readPdf: Reader = async (bytes, maxChars) => {
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    let text = '';
    const lastPage = Math.min(pdf.numPages, ATTACHED_PDF_MAX_PAGES);
    for (let page = 1; page <= lastPage && text.length <= maxChars; page += 1) {
      const { items } = await (await pdf.getPage(page)).getTextContent();
      text += `${items.map((item) => ('str' in item ? item.str : '')).join(' ')}\n`;
    }
    return text;
  } finally {
    await pdf.loadingTask.destroy();
  }
};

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
