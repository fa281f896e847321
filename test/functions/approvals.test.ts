import { beforeAll, describe, expect, test } from 'vitest';

import { undoAction } from '@server/services/actions/undo-action';
import { createPerson, createStudio, uniqueId } from '@test/support/studio';

let studio, owner, member;
beforeAll(async () => {
  studio = await createStudio();
  ({ owner, member } = studio);
});

const addLead = (fields = {}) => studio.add('leads', { name: 'Canal Loft', ...fields });
const change = (person, { id }, fields) =>
  person.act('record.update', { collection: 'leads', id, fields });
const decide = (person, verb, action, more = {}) =>
  person.call(`${verb}Action`, { actionId: action.id, ...more });

describe('requests', () => {
  test('a repeated request acts once', async () => {
    const request = {
      requestId: uniqueId(),
      kind: 'record.create',
      payload: { collection: 'contacts', fields: { name: 'Only once' } },
    };
    expect(await owner.call('runAction', request)).toEqual(await owner.call('runAction', request));
    expect((await studio.list('contacts')).filter(({ name }) => name === 'Only once')).toHaveLength(
      1,
    );
  });

  test("a request id cannot be used to overwrite a colleague's record", async () => {
    const lead = await addLead();
    const request = {
      requestId: lead.id,
      kind: 'record.create',
      payload: { collection: 'leads', fields: { name: 'Mine now' } },
    };
    await expect(member.call('runAction', request)).rejects.toThrow('already exists');
  });

  test.each([{ name: '' }, { email: 'nobody' }, { ownerId: 'someone' }, { createdAt: 1 }])(
    'refuses the change %j',
    async (fields) => {
      await expect(change(owner, await addLead(), fields)).rejects.toMatchObject({
        status: 'INVALID_ARGUMENT',
      });
    },
  );
});

describe("a colleague's record", () => {
  test('changes only once its owner approves, even when a studio owner asks', async () => {
    const lead = await addLead({ ownerId: member.id });
    const action = await change(owner, lead, { status: 'qualified' });
    expect((await studio.get('actions', action.id)).preview).toEqual([
      { label: 'Status', before: 'New', after: 'Qualified' },
    ]);

    await expect(decide(owner, 'approve', action)).rejects.toThrow('not yours to decide');
    expect((await studio.get('leads', lead.id)).status).toBe('new');

    await decide(member, 'approve', action);
    expect((await studio.get('leads', lead.id)).status).toBe('qualified');
    await expect(decide(owner, 'undo', action)).rejects.toThrow('not yours to undo');
  });

  test('a proposal that has gone stale is refused, but a change to another field is no bar', async () => {
    const lead = await addLead();
    const [stale, fresh] = [
      await change(member, lead, { status: 'lost' }),
      await change(member, lead, { phone: '123' }),
    ];
    await change(owner, lead, { status: 'contacted' });

    expect(await decide(owner, 'approve', stale)).toMatchObject({
      state: 'failed',
      error: expect.stringContaining('changed after'),
    });
    await decide(owner, 'approve', fresh);
    expect(await studio.get('leads', lead.id)).toMatchObject({ status: 'contacted', phone: '123' });
  });

  test('a withdrawn proposal cannot be approved, and a bystander cannot decide', async () => {
    const bystander = await createPerson('Bea Stander', studio.id);
    await studio.join(bystander);
    const action = await change(member, await addLead(), { status: 'lost' });

    await expect(decide(bystander, 'reject', action)).rejects.toMatchObject({
      status: 'NOT_FOUND',
    });
    await decide(member, 'reject', action);
    expect((await decide(owner, 'approve', action)).state).toBe('rejected');
  });

  test('standing approval runs an edit, tells the owner and lets them undo it; a delete still asks', async () => {
    const easy = await createPerson('Eve Easy', studio.id);
    await studio.join(easy);
    await easy.call('setAcceptsEdits', { acceptsEdits: true });
    const lead = await addLead({ ownerId: easy.id });

    const action = await change(member, lead, { status: 'lost' });
    expect(action.state).toBe('executed');
    expect(
      (await studio.list('notifications')).filter(({ userId }) => userId === easy.id),
    ).toMatchObject([{ type: 'changed' }]);
    await decide(easy, 'undo', action);
    expect((await studio.get('leads', lead.id)).status).toBe('new');
    expect((await member.act('record.delete', { collection: 'leads', id: lead.id })).state).toBe(
      'proposed',
    );
  });

  test('only a studio owner takes over, and the old owner cannot reverse it', async () => {
    const takeOver = (person, { id }) =>
      person.act('record.takeOver', { collection: 'leads', id, fields: { status: 'lost' } });
    await expect(takeOver(member, await addLead())).rejects.toThrow('Only studio owners');

    const lead = await addLead({ ownerId: member.id });
    await expect(decide(member, 'undo', await takeOver(owner, lead))).rejects.toThrow(
      'not yours to undo',
    );
    expect(await studio.get('leads', lead.id)).toMatchObject({
      ownerId: owner.id,
      createdBy: member.id,
      status: 'lost',
    });
  });
});

describe('undo', () => {
  test('restores only the fields that the action changed', async () => {
    const lead = await addLead();
    const action = await change(owner, lead, { status: 'lost', name: lead.name });
    await change(owner, lead, { name: 'Renamed' });

    expect(await decide(owner, 'undo', action)).toEqual({ conflicts: [] });
    expect(await studio.get('leads', lead.id)).toMatchObject({ status: 'new', name: 'Renamed' });
  });

  test('names a later change, and overwrites it only when told to', async () => {
    const lead = await addLead();
    const action = await change(owner, lead, { status: 'lost' });
    await change(owner, lead, { status: 'qualified' });

    expect(await decide(owner, 'undo', action)).toEqual({
      conflicts: ['Status of Canal Loft is now “Qualified”.'],
    });
    expect((await studio.get('leads', lead.id)).status).toBe('qualified');
    await decide(owner, 'undo', action, { anyway: true });
    expect((await studio.get('leads', lead.id)).status).toBe('new');
  });

  test("brings back a deleted contact with its date and a colleague's link to it", async () => {
    const contact = await studio.add('contacts', { name: 'Ana Ruiz', createdAt: 1000 });
    const deal = await studio.add('deals', {
      title: 'Loft',
      contactId: contact.id,
      ownerId: member.id,
    });

    const action = await owner.act('record.delete', { collection: 'contacts', id: contact.id });
    expect([
      await studio.get('contacts', contact.id),
      (await studio.get('deals', deal.id)).contactId,
    ]).toEqual([null, null]);

    await decide(owner, 'undo', action);
    expect(await studio.get('contacts', contact.id)).toEqual({
      ...contact,
      updatedAt: expect.any(Number),
    });
    expect((await studio.get('deals', deal.id)).contactId).toBe(contact.id);
  });

  test('does not reach a record that has since become a colleague’s', async () => {
    const lead = await addLead({ ownerId: member.id });
    const action = await change(member, lead, { status: 'lost' });
    await member.act('record.assign', { collection: 'leads', id: lead.id, ownerId: owner.id });
    await expect(decide(member, 'undo', action, { anyway: true })).rejects.toThrow(
      'belongs to a colleague',
    );
  });

  test('ends 24 hours after the action', async () => {
    const { id: actionId } = await change(owner, await addLead(), { status: 'lost' });
    const { undoUntil, createdAt } = await studio.get('actions', actionId);
    const undoAt = async (nowMs) =>
      undoAction(await studio.contextOf(owner, { now: () => nowMs }), { actionId, anyway: false });

    expect(undoUntil - createdAt).toBeCloseTo(86_400_000, -4);
    await expect(undoAt(undoUntil)).rejects.toThrow('no longer be undone');
    expect(await undoAt(undoUntil - 1)).toEqual({ conflicts: [] });
  });
});
