import fc from 'fast-check';
import { expect, test } from 'vitest';

import { COLLECTION_NAMES, specOf } from '@domain/collections';
import { recordPath } from '@domain/contracts/paths';
import { readLink } from '@domain/rules/read-link';

test("every record's path reads back as that record", () => {
  const anyId = fc.stringMatching(/^[\w-]{1,30}$/);
  const anyCollection = fc.constantFrom(...COLLECTION_NAMES.filter((name) => specOf(name).route));
  fc.assert(
    fc.property(anyId, anyCollection, anyId, (studioId, collection, id) => {
      expect(readLink(recordPath(studioId, collection, id))).toEqual({
        studioId,
        record: { collection, id },
      });
    }),
  );
});

test.each(['/s/hart', '/s/hart/settings/credits', '/s/hart/crm/leads/a/edit', '/s/hart?x=1'])(
  '%s leads into a studio, but to no record',
  (path) => expect(readLink(path)).toEqual({ studioId: 'hart', record: null }),
);

test.each([
  '',
  '/studios',
  '//elsewhere.example/s/hart',
  'https://elsewhere.example/s/hart',
  '/s/../x',
])('"%s" is not a link into a studio', (path) => expect(readLink(path)).toBeNull());
