import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reviseProposal } from '@domain/rules/revise-proposal';

const IDS = ['ana', 'ben', 'cy'];

const memberOf = (id) =>
  fc.record({
    id: fc.constant(id),
    name: fc.constant(id),
    role: fc.constantFrom('owner', 'member'),
    active: fc.boolean(),
    maySendMail: fc.boolean(),
  });
const anyMembers = fc
  .tuple(...IDS.map(memberOf))
  .map((members) => [...members, { id: 'dee', name: 'dee', role: 'owner', active: true }]);
const anyProposal = fc
  .record({
    requesterId: fc.constantFrom(...IDS),
    approverIds: fc.subarray(IDS, { minLength: 1 }),
    external: fc.boolean(),
    ownersOnly: fc.boolean(),
  })
  .map((action) => ({ ...action, readerIds: IDS, state: 'proposed', inversePayload: [] }));

test('a proposal either ends, or waits on people who can see and decide it', () => {
  fc.assert(
    fc.property(anyProposal, anyMembers, (action, members) => {
      const revised = { ...action, ...reviseProposal(action, members, 'ask_all') };
      if (revised.state !== 'proposed') return void expect(revised.error).toMatch(/left|no longer/);

      const find = (id) => members.find((member) => member.id === id);
      expect(find(revised.requesterId).active).toBe(true);
      expect(revised.approverIds).not.toEqual([]);
      for (const approver of revised.approverIds.map(find)) {
        expect(approver.active).toBe(true);
        expect(revised.readerIds).toContain(approver.id);
        if (revised.external && approver.role !== 'owner')
          expect(approver).toMatchObject({ id: revised.requesterId, maySendMail: true });
      }
      expect(reviseProposal(revised, members, 'ask_all')).toEqual({});
    }),
  );
});
