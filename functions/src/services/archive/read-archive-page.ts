import { type CollectionName, titleOf } from '@domain/collections';
import type { ArchiveCursor, ArchivePage } from '@domain/contracts/archive';
import type { CallInput } from '@domain/contracts/calls';
import { Refusal } from '@domain/contracts/errors';
import { ARCHIVE_PAGE_MAX_BYTES, ARCHIVE_PAGE_MAX_PDFS } from '@domain/limits/archive';
import { safeFileName } from '@domain/rules/file-name';
import type { FieldValues } from '@domain/schemas/action';
import type { Invoice } from '@domain/schemas/invoice';
import { archiveGuide } from '@server/services/archive/archive-guide';
import { readableRecords } from '@server/services/archive/readable-records';
import { recordFiles } from '@server/services/archive/record-files';
import { recordsCsv } from '@server/services/archive/records-csv';
import { invoicePdf, invoicePdfName } from '@server/services/finance/pdf/invoice-pdf';
import type { StudioContext } from '@server/services/studio/context';

const FOLDER_TITLE_MAX_CHARS = 36;

function entry(name: string, content: string | Uint8Array) {
  return { name, base64: Buffer.from(content).toString('base64') };
}

function studioPage(context: StudioContext): ArchivePage {
  const { studio } = context;
  return {
    entries: [
      entry('README.txt', archiveGuide(context)),
      entry('json/studio.json', JSON.stringify(studio)),
    ],
    files: recordFiles(studio.id, 'studio', studio.styleProfile),
    next: null,
  };
}

async function recordsPage(
  context: StudioContext,
  name: CollectionName,
  after: ArchiveCursor | null,
) {
  const result: ArchivePage = { entries: [], files: [], next: null };
  const page = (after?.page ?? 0) + 1;
  const records: FieldValues[] = [];
  let bytes = 0;

  for await (const { parentId, record } of readableRecords(context, name, after)) {
    const folder = safeFileName(
      `${titleOf(name, record).slice(0, FOLDER_TITLE_MAX_CHARS)} ${record.id}`,
    );
    result.files.push(...recordFiles(context.studio.id, `${name}/${folder}`, record));
    records.push(parentId ? { parentId, ...record } : record);
    bytes += Buffer.byteLength(JSON.stringify(record));
    if (bytes < ARCHIVE_PAGE_MAX_BYTES) continue;

    result.next = { parentId, id: record.id, page };
    break;
  }

  const stem = page === 1 ? name : `${name}-${page}`;
  if (records.length > 0)
    result.entries = [
      entry(`csv/${stem}.csv`, recordsCsv(name, records)),
      entry(`json/${stem}.json`, JSON.stringify(records)),
    ];
  return result;
}

/** One invoice that cannot be printed must not keep a studio from taking the rest. */
async function invoiceFile(context: StudioContext, invoice: Invoice) {
  try {
    return await invoicePdf(context, invoice);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { name: `${invoicePdfName(invoice)}.txt`, bytes: Buffer.from(error.message) };
  }
}

async function invoicePdfsPage(
  context: StudioContext,
  after: ArchiveCursor | null,
): Promise<ArchivePage> {
  const entries = [];
  let bytes = 0;

  for await (const { parentId, record } of readableRecords(context, 'invoices', after)) {
    if (record.status === 'draft') continue;

    const file = await invoiceFile(context, record);
    entries.push(entry(`invoices/${safeFileName(file.name)}`, file.bytes));
    bytes += file.bytes.length;
    if (bytes >= ARCHIVE_PAGE_MAX_BYTES || entries.length === ARCHIVE_PAGE_MAX_PDFS)
      return {
        entries,
        files: [],
        next: { parentId, id: record.id, page: (after?.page ?? 0) + 1 },
      };
  }
  return { entries, files: [], next: null };
}

/** As much of one section as fits a call. Nothing is kept on the server between pages. */
export async function readArchivePage(
  context: StudioContext,
  { section, after }: CallInput<'readArchivePage'>,
) {
  if (section === 'studio') return studioPage(context);
  if (section === 'invoicePdfs') return invoicePdfsPage(context, after);
  return recordsPage(context, section, after);
}
