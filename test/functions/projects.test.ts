import { describe, expect, test } from 'vitest';

import { mediaPath } from '@domain/contracts/paths';
import { notifyOverdueDeadlines } from '@server/services/projects/notify-overdue';
import { removeReleasedFiles } from '@server/services/projects/remove-released-files';
import { forEachStudio } from '@server/services/studio/for-each-studio';
import { createStudio, uniqueId } from '@test/support/studio';

const HOUR_MS = 3_600_000;

/** The owner's project, with a document, a note with two photos, and the member's deadline. */
async function createProject() {
  const studio = await createStudio();
  const { ports } = await studio.contextOf(studio.owner);
  const files = await Promise.all(
    ['plan', 'roof', 'wall'].map(async (name) => {
      const path = mediaPath(studio.id, studio.owner.id, uniqueId(), name);
      await ports.media.write(path, Buffer.from(name), 'text/plain');
      return { path, name, mime: 'text/plain', sizeBytes: 4 };
    }),
  );
  const projectId = 'barn';
  await Promise.all([
    studio.add('projects', { id: projectId, name: 'Barn' }),
    studio.add('documents', { id: 'plan', projectId, name: 'Plan', file: files[0] }),
    studio.add('notes', {
      id: 'visit',
      projectId,
      day: '2027-05-01',
      text: 'Roof is on',
      photos: files.slice(1),
    }),
    studio.add('deadlines', {
      id: 'tender',
      projectId,
      title: 'Tender',
      dueAt: '2099-05-01',
      ownerId: studio.member.id,
    }),
  ]);

  async function filesLeftAfter(hours) {
    await removeReleasedFiles({ ...ports, now: () => Date.now() + hours * HOUR_MS }, studio.studio);
    return (
      await Promise.all(files.map(({ path }) => ports.media.read(path).then(String, () => [])))
    ).flat();
  }
  const remove = (collection, id) => studio.owner.act('record.delete', { collection, id });
  return { studio, files, filesLeftAfter, remove };
}

describe('deleting a project', () => {
  test('takes its documents and notes, leaves its deadlines as tasks, and is undone whole', async () => {
    const { studio, files, filesLeftAfter, remove } = await createProject();
    const contents = () =>
      Promise.all(['projects', 'documents', 'notes', 'deadlines'].map(studio.list));

    const { id } = await remove('projects', 'barn');
    expect(await contents()).toMatchObject([[], [], [], [{ projectId: null }]]);

    await studio.owner.call('undoAction', { actionId: id });
    expect(await contents()).toMatchObject([
      [{ name: 'Barn' }],
      [{ projectId: 'barn', file: files[0] }],
      [{ projectId: 'barn', photos: files.slice(1) }],
      [{ projectId: 'barn', ownerId: studio.member.id }],
    ]);
    expect(await filesLeftAfter(25)).toEqual(['plan', 'roof', 'wall']);
  });

  test('is refused while a colleague has a note on it', async () => {
    const { studio, remove } = await createProject();
    await studio.add('notes', {
      projectId: 'barn',
      day: '2027-05-02',
      text: 'Damp',
      ownerId: studio.member.id,
    });

    await expect(remove('projects', 'barn')).rejects.toThrow('Archive it instead');
    expect(await studio.list('notes')).toHaveLength(2);
  });

  test('removes its files once Undo has run out, and not before', async () => {
    const { filesLeftAfter, remove } = await createProject();
    await remove('projects', 'barn');

    expect(await filesLeftAfter(23.9)).toEqual(['plan', 'roof', 'wall']);
    expect(await filesLeftAfter(96)).toEqual([]);
  });
});

test('a photo taken off a note is removed, but not the file of a delete that is only proposed', async () => {
  const { studio, files, filesLeftAfter } = await createProject();
  await studio.owner.act('record.update', {
    collection: 'notes',
    id: 'visit',
    fields: { photos: [files[2]] },
  });
  await studio.member.act('record.delete', { collection: 'documents', id: 'plan' });

  expect(await filesLeftAfter(25)).toEqual(['plan', 'wall']);
});

test('after three missed days and two runs, each person hears once of what became overdue', async () => {
  const studio = await createStudio({ timeZone: 'America/Los_Angeles' });
  const runAt = (time) =>
    notifyOverdueDeadlines({ now: () => Date.parse(`2037-${time}-07:00`) }, studio.studio);
  await studio.addAll('deadlines', [
    { id: 'tender', title: 'Tender', dueAt: '2037-03-31' },
    { title: 'Finished', dueAt: '2037-03-31', done: true },
    { title: 'Not yet', dueAt: '2037-04-04' },
    { title: 'Survey', dueAt: '2037-04-01', ownerId: studio.member.id },
    { title: 'Samples', dueAt: '2037-04-03', ownerId: studio.member.id },
  ]);

  await runAt('03-31T23:59');
  expect(await studio.list('notifications')).toEqual([]);

  await runAt('04-04T05:00');
  await runAt('04-04T05:01');
  const sent = await studio.list('notifications');
  expect(sent.map(({ title, userId, targetPath }) => [title, userId, targetPath]).sort()).toEqual([
    ['2 of your deadlines have passed', studio.member.id, studio.path('planning')],
    ['Tender is overdue', studio.owner.id, studio.path('planning/tender')],
  ]);
});

test('a chore reaches every studio even where one fails, and then reports the failure', async () => {
  const ids = (await Promise.all([createStudio(), createStudio()])).map(({ id }) => id).sort();
  const reached = [];
  const chore = forEachStudio(async (_ports, { id }) => {
    if (id === ids[0]) throw new Error('Broken');
    reached.push(id);
  });

  await expect(chore({})).rejects.toMatchObject({ errors: [{ message: 'Broken' }] });
  expect(reached).toContain(ids[1]);
});
