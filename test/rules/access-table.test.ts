import { readFileSync } from 'node:fs';

import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { COLLECTION_NAMES, specOf } from '@domain/collections';
import { ownedBy, plant, plantStudio, stamped, touched, whoCan } from '@test/support/rules';

const MEMBERS = ['author', 'colleague', 'studioOwner'];
const AUTHOR = ['author'];
const OWNER = ['studioOwner'];

const studio = await plantStudio();
const file = {
  path: `${studio}/author/r1/plan.pdf`,
  name: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
};
const reach = { name: 'Ana', email: '', phone: '', notes: '' };

const readBy = (users) => ({ get: users, list: users });
const owned = (fields) => ({
  ...readBy(MEMBERS),
  create: AUTHOR,
  update: AUTHOR,
  data: { ...fields, ...ownedBy('author') },
});

/** Who may do what to a document of `author`'s. Whatever is left out, nobody may. `list` has no filter. */
const TABLE = {
  users: { path: 'users/author', get: AUTHOR, update: AUTHOR, data: { voiceOn: true } },
  pushTokens: {
    path: 'users/author/pushTokens/one',
    ...readBy(AUTHOR),
    create: AUTHOR,
    update: AUTHOR,
    delete: AUTHOR,
    data: { token: 't' },
  },
  studios: { path: studio, get: MEMBERS },
  members: { id: 'author', ...readBy(MEMBERS), data: { role: 'member', active: true } },
  actions: { get: AUTHOR, data: { readerIds: AUTHOR } },
  notifications: { get: AUTHOR, update: AUTHOR, data: { userId: 'author', read: false } },
  creditEntries: readBy(MEMBERS),
  invites: readBy(OWNER),
  leads: owned({ ...reach, source: '', status: 'new' }),
  contacts: owned({ ...reach, company: '', address: '' }),
  deals: owned({
    title: 'Loft',
    contactId: null,
    value: 0,
    currency: 'GBP',
    stage: 'won',
    expectedClose: null,
  }),
  imports: { get: AUTHOR, data: { userId: 'author' } },
  projects: owned({
    name: 'Loft',
    clientId: null,
    dealId: null,
    status: 'active',
    siteAddress: '',
    phases: [],
  }),
  deadlines: owned({ title: 'Survey', projectId: null, dueAt: '2027-05-01', done: false }),
  documents: owned({ name: 'Plan', projectId: 'loft', file }),
  notes: owned({ projectId: 'loft', day: '2027-05-01', text: 'Damp', photos: [] }),
  conversations: {
    get: AUTHOR,
    create: AUTHOR,
    update: AUTHOR,
    data: {
      title: 'Hello',
      createdBy: 'author',
      participantIds: AUTHOR,
      lastMessagePreview: '',
      ownersOnly: false,
    },
  },
  messages: {
    path: `${studio}/conversations/talk/messages/one`,
    ...readBy(AUTHOR),
    create: AUTHOR,
    data: {
      role: 'user',
      authorId: 'author',
      text: 'Hi',
      attachments: [],
      mentions: [],
      source: 'web',
      voiceReceipt: null,
    },
  },
  assets: readBy(MEMBERS),
  marketingPieces: owned({
    title: 'Loft',
    format: 'post',
    projectId: null,
    assetIds: ['a'],
    headlines: [''],
    layouts: ['cover'],
    caption: '',
  }),
  timeEntries: {
    ...owned({
      projectId: 'loft',
      phaseId: null,
      day: '2027-05-01',
      minutes: 60,
      billable: true,
      note: '',
    }),
    get: [...AUTHOR, ...OWNER],
    list: OWNER,
  },
  invoices: readBy(OWNER),
  payments: readBy(OWNER),
  fees: readBy(OWNER),
  billing: readBy(OWNER),
  lessonProgress: {
    id: 'author_one',
    get: AUTHOR,
    create: AUTHOR,
    update: AUTHOR,
    data: { userId: 'author', lessonId: 'one', done: true },
  },
  // The server's own books have no rule at all.
  allowances: {},
  snapshots: {},
  addresses: { path: 'addresses/one' },
};

beforeAll(() =>
  plant({
    [`${studio}/projects/loft`]: { name: 'Loft' },
    [`${studio}/conversations/talk`]: TABLE.conversations.data,
  }),
);

test('the table has every collection of the registry and of the rules', () => {
  const inRules = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g),
  ].map(([, name]) => name);
  expect(Object.keys(TABLE)).toEqual(expect.arrayContaining([...COLLECTION_NAMES, ...inRules]));
});

test("the registry's readers are the rules' readers", () => {
  const readers = {
    members: MEMBERS,
    studioOwners: OWNER,
    listed: AUTHOR,
    self: AUTHOR,
    selfAndStudioOwners: [...AUTHOR, ...OWNER],
  };
  for (const name of COLLECTION_NAMES)
    expect(TABLE[name].get, name).toEqual(readers[specOf(name).readers]);
});

test.each(Object.entries(TABLE))(
  '%s',
  async (
    name,
    { id = 'one', path = `${studio}/${name}/${id}`, data = ownedBy('author'), ...allowed },
  ) => {
    const record = { ...data, ...stamped() };
    const restore = () => plant({ [path]: record });
    const remove = () => plant({ [path]: null });

    await remove();
    const create = await whoCan((db) => setDoc(doc(db, path), record).then(remove));
    await restore();

    expect({
      create,
      get: await whoCan((db) => getDoc(doc(db, path))),
      list: await whoCan((db) => getDocs(collection(db, doc(db, path).parent.path))),
      update: await whoCan((db) => updateDoc(doc(db, path), touched())),
      delete: await whoCan((db) => deleteDoc(doc(db, path)).then(restore)),
    }).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...allowed });
  },
);
