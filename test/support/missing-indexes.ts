import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { type LocalPorts, PROJECT_ID } from '@dev/ports';

/** The emulator enforces no index, but reports the one that each query would use in production. */
export async function missingIndexes(ports: LocalPorts) {
  const project = `projects/${PROJECT_ID}`;
  const usage = await fetch(
    `http://127.0.0.1:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await usage.json();

  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const singleField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );

  return (
    reports
      .map(({ index: { name, queryScope, fields } }) => ({
        collectionGroup: name.split('/').at(-3),
        queryScope,
        fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
      }))
      // Firestore makes the index on one field of one collection by itself.
      .filter(({ queryScope, fields }) => fields.length > (queryScope === 'COLLECTION' ? 1 : 0))
      .filter(
        (used) =>
          ![...indexes, ...singleField].some((declared) => isDeepStrictEqual(declared, used)),
      )
  );
}
