import { beforeAll, describe, expect, test } from 'vitest';

import { approveAction } from '@server/services/actions/decide-action';
import { guardMedia } from '@server/services/media/guard-media';
import { runJob } from '@server/services/visuals/run-job';
import { submitJob } from '@server/services/visuals/submit-job';
import { createAssistantStudio } from '@test/support/assistant';
import { startMailServer } from '@test/support/mail-server';
import { uniqueId } from '@test/support/studio';
import { checkedBalance, media, plantRender, renderOf, uploadPhoto } from '@test/support/visuals';

const refuse = () => Promise.reject(new Error('Access denied for key 1234'));
const hang = () => new Promise(() => {});

let studio, file, document;

beforeAll(async () => {
  studio = await createAssistantStudio();
  file = await studio.upload(studio.owner, 'Survey.txt', 'text/plain', 'Levels');
  document = await studio.add('documents', { name: 'Survey', projectId: studio.project.id, file });
});

async function expectRefundedJob(faulty, cause) {
  const { id } = await plantRender(studio, { state: 'queued' });
  await runJob({ ...studio.ports, media: faulty }, studio.id, id);

  const error = expect.stringMatching(cause);
  expect(await studio.get('assets', id)).toMatchObject({ state: 'failed', error });
  expect(await checkedBalance(studio)).toBe(100);
}

describe.each([
  ['refuses', refuse, 'refused the request'],
  ['hangs', hang, 'took too long'],
  ['answers nonsense', async () => Buffer.from('<html>Sign in</html>'), 'did not return Survey'],
])('where file storage %s', (_fault, read, cause) => {
  const faulty = guardMedia({ ...media, read }, 20);

  test('a render is refused before its charge, or else refunded', async () => {
    const job = renderOf(await uploadPhoto(studio, studio.owner));
    const context = await studio.contextOf(studio.owner, { media: faulty });
    const unusable = /^File storage|could not be read/;

    await expect(submitJob(context, { requestId: uniqueId(), job })).rejects.toThrow(unusable);
    await expectRefundedJob(faulty, unusable);
  });

  test('a mail does not leave without its document, and keeps its text', async () => {
    const { mailer, messages } = await startMailServer();
    const { id: actionId } = await studio.owner.act('mail.send', {
      collection: 'contacts',
      id: studio.contact.id,
      subject: 'Survey',
      body: 'Here it is',
      documentIds: [document.id],
    });

    await approveAction(await studio.contextOf(studio.owner, { media: faulty, mailer }), {
      actionId,
    });

    expect(await studio.get('actions', actionId)).toMatchObject({
      state: 'failed',
      error: expect.stringMatching(`^File storage ${cause}.* Nothing was sent.$`),
      mail: { body: 'Here it is' },
    });
    expect(messages).toEqual([]);
  });

  test('an attachment is not filed', async () => {
    const { ask } = await studio.chatAs(studio.owner, { media: faulty });

    expect(await ask('File this under Glebe House', { attachments: [file] })).toMatchObject({
      text: expect.stringContaining('nothing was filed'),
      actionIds: [],
    });
  });
});

test('a result that cannot be stored is refunded', () =>
  expectRefundedJob(guardMedia({ ...media, write: refuse }), /^File storage refused\D+$/));
