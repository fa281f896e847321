import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decideApproval } from '@domain/rules/approval';
import { AUTONOMY_LEVELS } from '@domain/schemas/studio';

const person = (id, more = {}) => ({
  id,
  role: 'member',
  active: true,
  maySendMail: false,
  acceptsEdits: false,
  ...more,
});
const members = [
  person('boss', { role: 'owner' }),
  person('me'),
  person('strict'),
  person('easy', { acceptsEdits: true }),
  person('gone', { role: 'owner', active: false }),
];
const edit = (ownerId) => ({ ownerId, before: { name: 'a' }, after: { name: 'b' } });
const removal = (ownerId) => ({ ownerId, before: { name: 'a' }, after: null });
const handOver = (ownerId) => ({ ownerId, before: { ownerId }, after: { ownerId: 'me' } });
const usual = {
  origin: 'assistant',
  requester: members[1],
  members,
  external: false,
  reversible: true,
  inBulk: false,
  changes: [edit('me')],
};

test.each([
  ['one own record', {}, [true, false, false], ['me']],
  [
    'one own record, with links mended',
    { changes: [edit('me'), edit(null)] },
    [true, false, false],
    ['me'],
  ],
  ['a delete', { changes: [removal('me')] }, [true, true, false], ['me']],
  ['several records', { changes: [edit('me'), edit('me')] }, [true, true, false], ['me']],
  ['one of a bulk request', { inBulk: true }, [true, true, false], ['me']],
  ["a colleague's record", { changes: [edit('strict')] }, [true, true, true], ['strict']],
  [
    "a colleague's record, asked by a studio owner",
    { requester: members[0], changes: [edit('strict')] },
    [true, true, true],
    ['strict'],
  ],
  ['an edit under standing approval', { changes: [edit('easy')] }, [true, false, false], ['me']],
  [
    'a delete under standing approval',
    { changes: [removal('easy')] },
    [true, true, true],
    ['easy'],
  ],
  [
    'taking a record under standing approval',
    { changes: [handOver('easy')] },
    [true, true, true],
    ['easy'],
  ],
  [
    "a studio owner's reassignment",
    { requester: members[0], changes: [handOver('strict')] },
    [true, false, false],
    ['boss'],
  ],
  ['something irreversible', { reversible: false }, [true, true, true], ['me']],
  ['mail', { external: true }, [true, true, true], ['boss']],
  [
    'mail by someone who may send it',
    { external: true, requester: person('me', { maySendMail: true }) },
    [true, true, true],
    ['me', 'boss'],
  ],
])('%s', (_name, action, asks, approverIds) => {
  expect(
    AUTONOMY_LEVELS.map((autonomy) => decideApproval({ ...usual, ...action, autonomy })),
  ).toEqual(asks.map((isAsked) => ({ asks: isAsked, approverIds })));
});

test("mail and a strict colleague's record wait, whoever asks and however", () => {
  const change = fc
    .tuple(fc.constantFrom(edit, removal), fc.constantFrom('me', 'easy', 'strict', null))
    .map(([make, ownerId]) => make(ownerId));
  const action = fc.record({
    autonomy: fc.constantFrom(...AUTONOMY_LEVELS),
    origin: fc.constantFrom('screen', 'assistant'),
    requester: fc.constantFrom(members[0], members[1]),
    external: fc.boolean(),
    reversible: fc.boolean(),
    inBulk: fc.boolean(),
    changes: fc.array(change, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(action, (asked) => {
      fc.pre(asked.external || asked.changes.some(({ ownerId }) => ownerId === 'strict'));
      expect(decideApproval({ ...asked, members }).asks).toBe(true);
    }),
  );
});
