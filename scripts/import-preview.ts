import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { requireImportSize } from '@domain/rules/import';
import { readImport } from '@server/services/import/read-import';

/** ISO 4217's code for no currency: contacts hold no amounts. */
const NO_CURRENCY = 'XXX';

async function previewContacts(file: string | undefined) {
  if (!file) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project's root, and says here where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  requireImportSize((await stat(path)).size);

  const { entries, refused } = await readImport(
    await readFile(path),
    { list: 'contacts' },
    NO_CURRENCY,
  );
  return {
    records: entries
      .filter((entry) => entry.list === 'contacts')
      .map(({ fields: { name, company, email, phone } }) => ({ name, company, email, phone })),
    refused: refused.map(({ row, reason }) => ({ row, reason })),
  };
}

previewContacts(process.argv[2]).then(
  (preview) => console.log(JSON.stringify(preview, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
