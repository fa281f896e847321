import { expect, test } from 'vitest';

import { changedLines } from '@domain/rules/changed-lines';

test.each([
  ['a new value', null, 'a\nb', null, 'a\nb', 0],
  ['one line', 'a', 'b', 'a', 'b', 0],
  ['a filled blank', '', 'a\nb', '', 'a\nb', 0],
  ['two records with one name', 'a', 'a', 'a', 'a', 0],
  ['edits far apart', 'a\nb\nc\nd', 'A\nb\nc\nD', 'a\nd', 'A\nD', 2],
  ['a swap', 'a\nb\nc', 'a\nc\nb', 'b\nc', 'c\nb', 1],
  ['an added line', 'a\nc', 'a\nb\nc', null, 'b', 2],
  ['a removed line', 'a\nb\nc', 'a\nc', 'b', null, 2],
  ['a removed repeat', 'a\na\na', 'a\na', 'a', null, 2],
])('%s', (_name, earlier, later, before, after, keptCount) => {
  expect(changedLines(earlier, later)).toEqual({ before, after, keptCount });
});
