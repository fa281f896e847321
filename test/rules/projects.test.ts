import { addDoc, collection, doc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { FILE_MAX_BYTES, NOTES_MAX_CHARS, PHASES_MAX } from '@domain/limits';
import { NOTE_PHOTOS_MAX } from '@domain/limits/projects';
import {
  deadlineFields,
  documentFields,
  noteFields,
  projectFields,
} from '@domain/schemas/projects';
import { describeOwnedRecords } from '@test/support/owned-record-rules';
import { dbOf, isAllowed, ownedBy, plant, plantStudio, touched } from '@test/support/rules';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const phase = (index, fields = {}) => ({
  id: `phase-${index}`,
  name: 'Concept',
  percent: 50,
  share: 2.5,
  ...fields,
});
const fileOf = (studio, user, name = 'plan.pdf') => ({
  path: `${studio}/${user}/abc/${name}`,
  name,
  mime: 'application/pdf',
  sizeBytes: 10,
});

describeOwnedRecords('projects', {
  schema: projectFields,
  // The longest project there can be, since a request may evaluate only so much.
  record: {
    name: 'Barn',
    clientId: 'client',
    dealId: 'deal',
    status: 'active',
    siteAddress: '',
    phases: times(PHASES_MAX, phase),
  },
  good: [
    { status: 'archived' },
    { clientId: null, dealId: null },
    { phases: [] },
    { phases: [phase(0, { percent: 100, share: 100 })] },
    { phases: times(PHASES_MAX, phase) },
  ],
  bad: [
    { name: ' ' },
    { status: 'paused' },
    { clientId: 'a/b' },
    { siteAddress: 'x'.repeat(501) },
    { phases: '' },
    { phases: times(PHASES_MAX + 1, phase) },
    ...[
      { percent: -1 },
      { percent: 0.5 },
      { share: -1 },
      { share: 101 },
      { share: '5' },
      { share: NaN },
      { name: '' },
      { id: '' },
    ].map((fields) => ({ phases: [phase(0, fields)] })),
    ...times(PHASES_MAX, (last) => ({
      phases: [...times(last, phase), phase(last, { percent: 101 })],
    })),
  ],
});

describeOwnedRecords('deadlines', {
  schema: deadlineFields,
  record: { title: 'Tender', projectId: 'barn', dueAt: '2027-05-01', done: false },
  good: [{ done: true }, { projectId: null }],
  bad: [{ title: '' }, { dueAt: '2027-04-31' }, { dueAt: '2027-05-01T00:00:00Z' }, { done: 'yes' }],
});

const documentOf = (file) => ({ name: 'Plan', projectId: 'barn', file });
const noteOf = (...photos) => ({
  projectId: 'barn',
  day: '2027-05-01',
  text: 'Roof is on',
  photos,
});

describeOwnedRecords('documents', {
  schema: documentFields,
  record: (studio, user) => documentOf(fileOf(studio, user)),
  good: [{ name: 'Plan, rev B' }, { projectId: 'loft' }],
  bad: [{ name: '' }, { projectId: null }, { file: null }],
});

describeOwnedRecords('notes', {
  schema: noteFields,
  record: (studio, user) =>
    noteOf(...times(NOTE_PHOTOS_MAX, (index) => fileOf(studio, user, `${index}.jpg`))),
  good: [{ text: 'Roof is on.\nGutters next.' }, { photos: [] }],
  bad: [
    { text: ' \n' },
    { text: '\u00a0' },
    { text: 'x'.repeat(NOTES_MAX_CHARS + 1) },
    { day: '' },
    { projectId: null },
    { photos: '' },
    { photos: [7] },
  ],
});

describe('files', () => {
  let studio;
  beforeAll(async () => void (studio = await plantStudio()));

  const create = (name, fields) =>
    isAllowed(
      addDoc(collection(dbOf('author'), studio, name), { ...fields, ...ownedBy('author') }),
    );
  const own = () => fileOf(studio, 'author');

  test('a document takes only a file of its writer’s, within the size limit', async () => {
    expect(await create('documents', documentOf({ ...own(), sizeBytes: FILE_MAX_BYTES }))).toBe(
      true,
    );
    for (const file of [
      fileOf(studio, 'colleague'),
      fileOf('studios/other', 'author'),
      fileOf(studio, 'author', '..'),
      { ...own(), path: 'https://files.example/plan.pdf' },
      { ...own(), sizeBytes: FILE_MAX_BYTES + 1 },
    ])
      expect(await create('documents', documentOf(file)), file.path).toBe(false);
  });

  test('every photo of a note is checked, and their number', async () => {
    for (let last = 0; last < NOTE_PHOTOS_MAX; last += 1)
      expect(await create('notes', noteOf(...times(last, own), fileOf(studio, 'colleague')))).toBe(
        false,
      );
    expect(await create('notes', noteOf(...times(NOTE_PHOTOS_MAX + 1, own)))).toBe(false);
  });

  test.each([
    ['documents', documentOf],
    ['notes', noteOf],
  ])(
    '%s that were handed over keep their files, and take no other of a colleague’s',
    async (name, recordOf) => {
      const path = `${studio}/${name}/given`;
      await plant({ [path]: { ...recordOf(fileOf(studio, 'colleague')), ...ownedBy('author') } });
      const update = (fields) =>
        isAllowed(updateDoc(doc(dbOf('author'), path), { ...fields, ...touched() }));

      expect(await update({ projectId: 'loft' })).toBe(true);
      expect(await update(recordOf(fileOf(studio, 'colleague', 'other.pdf')))).toBe(false);
    },
  );
});
