import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { ATTACHMENTS_MAX, MENTIONS_MAX, MESSAGE_MAX_CHARS } from '@domain/limits/conversations';
import { dbOf, isAllowed, plant, plantStudio, stamped, touched, whoCan } from '@test/support/rules';

const studio = await plantStudio();
const shared = `${studio}/conversations/shared`;
const finance = `${studio}/conversations/finance`;
const deleted = `${studio}/conversations/deleted`;

const conversationBy = (user) => ({
  title: 'Leads',
  createdBy: user,
  participantIds: [user],
  lastMessagePreview: '',
  ownersOnly: false,
  ...stamped(),
});
const messageBy = (user) => ({
  role: 'user',
  authorId: user,
  text: 'Hello',
  attachments: [],
  mentions: [],
  source: 'web',
  voiceReceipt: null,
  ...stamped(),
});
const file = {
  path: `${studio}/author/r1/plan.pdf`,
  name: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 10,
};
const mention = { type: 'member', id: 'colleague', label: 'Milo Grant' };

function start(db, user, conversationFields = {}, messageFields = {}) {
  const path = `${studio}/conversations/${crypto.randomUUID()}`;
  return writeBatch(db)
    .set(doc(db, path), { ...conversationBy(user), ...conversationFields })
    .set(doc(db, `${path}/messages/first`), { ...messageBy(user), ...messageFields })
    .commit();
}

const appendTo = (path, id) => (db, user) =>
  setDoc(doc(db, `${path}/messages/${id ?? crypto.randomUUID()}`), messageBy(user));
const readMessages = (path) => (db) => getDocs(collection(db, `${path}/messages`));

beforeAll(() =>
  plant({
    [shared]: { ...conversationBy('author'), participantIds: ['author', 'colleague', 'leaver'] },
    [`${shared}/messages/first`]: messageBy('author'),
    [finance]: {
      ...conversationBy('studioOwner'),
      participantIds: ['studioOwner', 'author'],
      ownersOnly: true,
    },
    [deleted]: { deleted: true },
  }),
);

test('any member starts a conversation together with its first message', async () => {
  expect(await whoCan(start)).toEqual(['author', 'colleague', 'studioOwner']);
});

test('only participants read and write, and a studio owner is no exception', async () => {
  expect(await whoCan((db) => getDoc(doc(db, shared)))).toEqual(['author', 'colleague']);
  expect(await whoCan(readMessages(shared))).toEqual(['author', 'colleague']);
  expect(await whoCan(appendTo(shared))).toEqual(['author', 'colleague']);
});

test("a member lists their own conversations and nobody else's", async () => {
  const listOf = (db, user) =>
    getDocs(
      query(
        collection(db, `${studio}/conversations`),
        where('participantIds', 'array-contains', user),
      ),
    );
  expect(await whoCan(listOf)).toEqual(['author', 'colleague', 'studioOwner']);
  expect(await whoCan((db) => listOf(db, 'author'))).toEqual(['author']);
});

test('finance messages are closed to a participant who is not a studio owner', async () => {
  expect(await whoCan(readMessages(finance))).toEqual(['studioOwner']);
  expect(await whoCan(appendTo(finance))).toEqual(['studioOwner']);
});

test('the creator changes the title and nothing else', async () => {
  const change = (db, fields) => updateDoc(doc(db, shared), { ...fields, ...touched() });
  expect(await whoCan((db) => change(db, { title: 'Renamed' }))).toEqual(['author']);
  for (const fields of [
    { title: ' ' },
    { participantIds: ['author'] },
    { ownersOnly: true },
    { lastMessagePreview: 'x' },
  ])
    expect(await isAllowed(change(dbOf('author'), fields))).toBe(false);
});

test.each([
  [
    'changes a message',
    (db) => updateDoc(doc(db, `${shared}/messages/first`), { text: 'x', ...touched() }),
  ],
  ['deletes a message', (db) => deleteDoc(doc(db, `${shared}/messages/first`))],
  ['deletes a conversation', (db) => deleteDoc(doc(db, shared))],
  ["takes a reply's id", appendTo(shared, 'reply-first')],
  ['writes into a deleted conversation', appendTo(deleted)],
  [
    'brings a deleted conversation back',
    (db, user) => setDoc(doc(db, deleted), conversationBy(user)),
  ],
  [
    'writes a voice receipt',
    (db, user) => setDoc(doc(db, `${studio}/voiceReceipts/r`), { userId: user }),
  ],
])('nobody %s', async (_, attempt) => {
  expect(await whoCan(attempt)).toEqual([]);
});

test('a message at every limit is accepted', async () => {
  const fullest = {
    text: 'x'.repeat(MESSAGE_MAX_CHARS),
    attachments: Array(ATTACHMENTS_MAX).fill(file),
    mentions: Array(MENTIONS_MAX).fill(mention),
    voiceReceipt: 'receipt',
  };
  expect(await isAllowed(start(dbOf('author'), 'author', {}, fullest))).toBe(true);
  expect(
    await isAllowed(start(dbOf('author'), 'author', {}, { text: '', attachments: [file] })),
  ).toBe(true);
});

test.each([
  ['other participants', { participantIds: ['author', 'colleague'] }, {}],
  ['another creator', { createdBy: 'colleague' }, {}],
  ["the assistant's role", {}, { role: 'assistant' }],
  ['another author', {}, { authorId: 'colleague' }],
  ['cards', {}, { actionIds: ['a'] }],
  ["the device's time", {}, { createdAt: new Date(0) }],
  ['no content', {}, { text: '' }],
  ['too much text', {}, { text: 'x'.repeat(MESSAGE_MAX_CHARS + 1) }],
  ['too many files', {}, { attachments: Array(ATTACHMENTS_MAX + 1).fill(file) }],
  [
    "a colleague's file",
    {},
    { attachments: [file, file, file, file, { ...file, path: `${studio}/colleague/r1/a.pdf` }] },
  ],
  ['too many mentions', {}, { mentions: Array(MENTIONS_MAX + 1).fill(mention) }],
])('a start with %s is refused', async (_, conversationFields, messageFields) => {
  expect(await isAllowed(start(dbOf('author'), 'author', conversationFields, messageFields))).toBe(
    false,
  );
});
