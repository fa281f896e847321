import { randomBytes } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { addConversation } from '@dev/seed/conversation-writer';
import { FILE_MAX_BYTES } from '@domain/limits';
import { MAIL_DOCUMENTS_MAX, MODEL_TURNS_PER_STUDIO_PER_DAY } from '@domain/limits/assistant';
import {
  RECORDING_MAX_BYTES,
  RECORDINGS_PER_USER_PER_MINUTE,
  SPOKEN_REPLIES_PER_USER_PER_DAY,
} from '@domain/limits/conversations';
import {
  IMPORT_MAX_BYTES,
  IMPORTS_PER_STUDIO_PER_DAY,
  WORKBOOK_MAX_UNPACKED_BYTES,
} from '@domain/limits/import';
import { MEMBERS_PER_STUDIO_MAX, STUDIOS_PER_USER_MAX } from '@domain/limits/people';
import { PHOTOS_PER_STUDIO_PER_DAY, PROMPT_MAX_CHARS } from '@domain/limits/visuals';
import { handleCall } from '@server/handlers/handle-call';
import { profileRef } from '@server/services/people/profiles';
import { sendInvite } from '@server/services/people/send-invite';
import { studioRef } from '@server/services/store/records';
import { createAssistantStudio } from '@test/support/assistant';
import { says, serveModel } from '@test/support/model-server';
import { uniqueEmail, uniqueId } from '@test/support/studio';
import { checkedBalance, renderOf, uploadPhoto } from '@test/support/visuals';
import { workbook } from '@test/support/workbook';

// A clock that stands still keeps each count in one window.
const now = () => 0;
const choices = { list: 'contacts' };
const zeros = (count) => Buffer.alloc(count).toString('base64');

/** A workbook of about 100 kB whose index says how large its last part unpacks. */
function workbookClaiming(unpackedBytes) {
  const zip = workbook({ People: [[randomBytes(100_000).toString('hex')]] });
  zip.writeUInt32LE(unpackedBytes, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip.toString('base64');
}

let studio;
beforeAll(async () => void (studio = await createAssistantStudio()));

function call(name, input) {
  const { id: uid } = studio.owner;
  const data = { name, studioId: studio.id, input: { requestId: uniqueId(), ...input } };
  return handleCall({ auth: { uid, token: { uid } }, data }, { ...studio.ports, now });
}

const useUp = (key, used) =>
  studioRef(studio.id).collection('allowances').doc(key).set({ window: 0, used });

test('whatever is too large or too long is refused, and costs nothing', async () => {
  const file = { ...(await uploadPhoto(studio, studio.owner)), sizeBytes: FILE_MAX_BYTES };
  const plan = await studio.add('documents', { name: 'Plan', projectId: studio.project.id, file });
  const mail = { collection: 'contacts', id: studio.contact.id, subject: 'Plans', body: 'Hello' };
  const mailOf = (count) => ({
    kind: 'mail.send',
    payload: { ...mail, documentIds: Array(count).fill(plan.id) },
  });
  const prompt = 'x'.repeat(PROMPT_MAX_CHARS + 1);

  for (const [name, input, reason] of [
    ['transcribe', { audioBase64: zeros(RECORDING_MAX_BYTES + 3) }, 'too large'],
    ['previewImport', { base64: zeros(IMPORT_MAX_BYTES + 1), choices }, '10 MB'],
    [
      'previewImport',
      { base64: workbookClaiming(WORKBOOK_MAX_UNPACKED_BYTES), choices },
      'too large once opened',
    ],
    ['submitJob', { job: renderOf(null, { kind: 'image', prompt }) }, 'at most'],
    ['runAction', mailOf(2), '25 MB of documents'],
    ['runAction', mailOf(MAIL_DOCUMENTS_MAX + 1), `up to ${MAIL_DOCUMENTS_MAX} documents`],
  ])
    await expect(call(name, input), name).rejects.toThrow(reason);

  expect(await checkedBalance(studio)).toBe(100);
});

test('a call beyond its rate is refused, and costs nothing', async () => {
  const { id } = studio.owner;
  const conversation = await addConversation(studio, id);
  const [, reply] = await conversation.addTurns([
    { question: { id: 'a', text: 'Brief me' }, reply: { text: 'All quiet', voiceReceipt: 'paid' } },
  ]);
  await Promise.all([
    useUp(`recordings-${id}`, RECORDINGS_PER_USER_PER_MINUTE),
    useUp(`spoken-${id}`, SPOKEN_REPLIES_PER_USER_PER_DAY),
    useUp('photos', PHOTOS_PER_STUDIO_PER_DAY),
    useUp('imports', IMPORTS_PER_STUDIO_PER_DAY),
  ]);

  for (const [name, input] of [
    ['transcribe', { audioBase64: '' }],
    ['replyAudio', { conversationId: conversation.id, replyId: reply.id }],
    ['addPhoto', { upload: await uploadPhoto(studio, studio.owner), projectId: null }],
    ['runImport', { base64: btoa('Name\nAda Finch'), importId: 'one', fileName: 'a.csv', choices }],
  ])
    await expect(call(name, input), name).rejects.toMatchObject({ code: 'resource-exhausted' });

  expect(await checkedBalance(studio)).toBe(100);
});

test("once the day's model turns are used, only the interpreter answers", async () => {
  const { chatModel, requests } = await serveModel([says('Hello.')]);
  const { ask } = await studio.chatAs(studio.owner, { chatModel, now });
  await useUp('model-turns', MODEL_TURNS_PER_STUDIO_PER_DAY);

  expect((await ask('Sort out the boathouse')).error).toContain('used up its language model');
  expect((await ask('How many leads do I have?')).text).toContain('1 lead');
  expect(requests).toEqual([]);
});

test('a full studio invites nobody, and a person in too many studios creates no more', async () => {
  const context = await studio.contextOf(studio.owner);
  const members = Array(MEMBERS_PER_STUDIO_MAX).fill(context.me);
  await expect(
    sendInvite({ ...context, members }, { email: uniqueEmail(), role: 'member' }),
  ).rejects.toThrow(`at most ${MEMBERS_PER_STUDIO_MAX} members`);

  await profileRef(studio.owner.id).update({
    studioIds: Array.from({ length: STUDIOS_PER_USER_MAX }, uniqueId),
  });
  await expect(
    call('createStudio', { name: 'Annex', timeZone: 'Europe/London', currency: 'GBP' }),
  ).rejects.toThrow(`at most ${STUDIOS_PER_USER_MAX} studios`);
});
