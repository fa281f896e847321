import { beforeAll, expect, test } from 'vitest';

import { NOTES_MAX_CHARS } from '@domain/limits';
import { createPerson, createStudio } from '@test/support/studio';

let studio, owner, member;
beforeAll(async () => {
  studio = await createStudio();
  ({ owner, member } = studio);
});

const undo = (person, { id }) => person.call('undoAction', { actionId: id, anyway: true });
const remove = (collection, { id }) => owner.act('record.delete', { collection, id });
const noteOn = (projectId, fields = {}) => ({
  projectId,
  day: '2024-05-01',
  text: 'Damp',
  ...fields,
});

test('a note comes back only once its project has', async () => {
  const project = await studio.add('projects', { name: 'Mill' });
  const note = await studio.add('notes', noteOn(project.id));
  const noteDeleted = await remove('notes', note);
  const projectDeleted = await remove('projects', project);

  await expect(undo(owner, noteDeleted)).rejects.toThrow('Its project has since been deleted');
  await undo(owner, projectDeleted);
  await undo(owner, noteDeleted);
  expect(await studio.get('notes', note.id)).toMatchObject(noteOn(project.id));
});

test('an edit is undone without a link to a record that has gone', async () => {
  const [ana, ben] = await studio.addAll('contacts', [{ name: 'Ana' }, { name: 'Ben' }]);
  const { id } = await studio.add('deals', { title: 'Loft', contactId: ana.id });
  const edited = await owner.act('record.update', {
    collection: 'deals',
    id,
    fields: { contactId: ben.id },
  });
  await remove('contacts', ana);

  await undo(owner, edited);
  expect((await studio.get('deals', id)).contactId).toBeNull();
});

test('a record does not go back to someone who has left', async () => {
  const leaver = await studio.join(await createPerson('Lee Leaver'));
  const { id } = await studio.add('leads', { name: 'Loft', ownerId: leaver.id });
  const handedOver = await owner.act('record.assign', {
    collection: 'leads',
    id,
    ownerId: member.id,
  });
  await owner.call('removeMember', { userId: leaver.id, heirId: member.id });

  await undo(owner, handedOver);
  expect((await studio.get('leads', id)).ownerId).toBe(owner.id);
});

test("a project that was made for a colleague is not taken back with the colleague's notes", async () => {
  const made = await member.act('record.create', {
    collection: 'projects',
    fields: { name: 'Mill' },
    ownerId: owner.id,
  });
  const note = await studio.add('notes', noteOn(made.targetId));

  await expect(undo(member, made)).rejects.toThrow('belongs to a colleague');
  await remove('notes', note);
  expect(await undo(member, made)).toEqual({ conflicts: [] });
});

test('a delete that is too large to keep for Undo is refused with its reason', async () => {
  const project = await studio.add('projects', { name: 'Mill' });
  await studio.addAll(
    'notes',
    Array(35).fill(noteOn(project.id, { text: '壁'.repeat(NOTES_MAX_CHARS) })),
  );
  await expect(remove('projects', project)).rejects.toThrow('too much text');
});
