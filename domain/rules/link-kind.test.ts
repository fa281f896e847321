import { expect, test } from 'vitest';

import { linkKind } from '@domain/rules/link-kind';

test.each([
  ['/s/studio/crm/leads/a-1', 'lintel'],
  ['https://example.com/a?b', 'web'],
  ['mailto:ana@x.example', 'contact'],
  ['tel:+441174960100', 'contact'],
  ['javascript:alert(1)', null],
  ['data:text/html,x', null],
  ['file:///plans/a.pdf', null],
  ['intent://scan', null],
  ['//example.com', null],
  ['/s/../sign-in', null],
])('%s opens as %s', (href, kind) => {
  expect(linkKind(href)).toBe(kind);
});
