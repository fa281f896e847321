import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import {
  ATTACHED_PDF_MAX_MEMORY_BYTES,
  ATTACHED_PDF_MAX_PAGES,
  ATTACHED_PDF_MAX_READ_MS,
} from '@domain/limits/assistant';

// As text, since the functions deploy as one file.
const READER = `
const { parentPort, workerData: { library, bytes, maxChars } } = require('node:worker_threads');
require(library).getDocumentProxy(bytes, { verbosity: 0 }).then(async (pdf) => {
  let text = '';
  const lastPage = Math.min(pdf.numPages, ${ATTACHED_PDF_MAX_PAGES});
  for (let page = 1; page <= lastPage && text.length <= maxChars; page += 1) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    text += items.map((item) => item.str).join(' ') + '\\n';
  }
  parentPort.postMessage(text);
});`;

const MEMORY_CHECK_INTERVAL_MS = 20;

/** A PDF does not say how large it unpacks, so it is read in a thread that can be stopped. */
async function readInThread(bytes: Uint8Array, maxChars: number) {
  // A thread's own memory limits leave out buffers, which is where a PDF unpacks.
  const memoryLimit = process.memoryUsage.rss() + ATTACHED_PDF_MAX_MEMORY_BYTES;
  const deadline = Date.now() + ATTACHED_PDF_MAX_READ_MS;
  const limits = new AbortController();
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > memoryLimit || Date.now() > deadline) limits.abort();
  }, MEMORY_CHECK_INTERVAL_MS);

  const workerData = { library: require.resolve('unpdf'), bytes, maxChars };
  const worker = new Worker(READER, { eval: true, execArgv: [], workerData });
  try {
    const [text] = await once(worker, 'message', { signal: limits.signal });
    return text as string;
  } finally {
    clearInterval(watch);
    await worker.terminate();
  }
}

let lastReading: Promise<unknown> = Promise.resolve();

/** One at a time, since the memory that each takes is measured on the whole process. */
export function readPdf(bytes: Uint8Array, maxChars: number) {
  const reading = lastReading.then(() => readInThread(bytes, maxChars));
  lastReading = Promise.allSettled([reading]);
  return reading;
}
