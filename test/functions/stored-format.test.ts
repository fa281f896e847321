import { expect, test } from 'vitest';

import { COLLECTION_NAMES } from '@domain/collections';
import { userSchema } from '@domain/schemas/studio';
import { FORMAT_VERSION, readStored } from '@domain/stored-record';
import { memorySchema } from '@server/services/assistant/memory';
import { studioRef, toRecord } from '@server/services/store/records';
import { loadStudio } from '@server/services/studio/context';
import saved from '@test/fixtures/studio-v1.json';
import { restoreDocuments } from '@test/support/saved-studio';

// The fixture is never edited or made again: a release that cannot open it needs a migration.
test('a studio saved in format version 1 opens whole, with every kind of record', async () => {
  // Under ids of its own, since the demo studio has the same.
  const documents = Object.fromEntries(
    Object.entries(saved).map(([path, data]) => [path.replace('/', '/v1-'), data]),
  );
  await restoreDocuments(documents);

  const ref = studioRef('v1-fieldstone');
  expect((await loadStudio(ref.id)).studio).toMatchObject({
    ...documents[ref.path],
    formatVersion: FORMAT_VERSION,
  });

  const paths = Object.keys(documents).filter((path) => path !== ref.path);
  const stored = await ref.firestore.getAll(...paths.map((path) => ref.firestore.doc(path)));
  for (const document of stored) {
    const name = document.ref.parent.id;
    const record = name === 'users' ? readStored(userSchema, document) : toRecord(name, document);
    // A reply also holds its worker's claim, and a memory that only the server reads.
    const { attempt, startedAt, memory, ...fields } = documents[document.ref.path];
    expect(record, document.ref.path).toMatchObject(fields);
    if (memory) expect(memorySchema.parse(document.get('memory'))).toMatchObject(memory);
  }
  expect(stored.map((document) => document.ref.parent.id)).toEqual(
    expect.arrayContaining(COLLECTION_NAMES),
  );
});
