import { WriteBatch } from 'firebase-admin/firestore';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { MAIL_BODY_MAX_CHARS, MAILS_PER_STUDIO_PER_DAY } from '@domain/limits';
import { approveAction } from '@server/services/actions/decide-action';
import { studioRef } from '@server/services/store/records';
import { startMailServer } from '@test/support/mail-server';
import { createStudio } from '@test/support/studio';

let studio, lead;
beforeAll(async () => {
  studio = await createStudio();
  lead = await studio.add('leads', { name: 'Canal Loft', email: 'canal@loft.example' });
});

const propose = (wording = {}) =>
  studio.member.act('mail.send', {
    collection: 'leads',
    id: lead.id,
    subject: 'Plans',
    body: 'Hello',
    ...wording,
  });

async function waitingMail(answers = {}, ports = {}) {
  const { mailer, messages } = await startMailServer(answers);
  const { id: actionId } = await propose();
  const context = await studio.contextOf(studio.owner, { mailer, ...ports });
  return { actionId, messages, approve: () => approveAction(context, { actionId }) };
}

test('two approvals at once, and a third later, send one mail', async () => {
  const { approve, messages } = await waitingMail();
  await Promise.all([approve(), approve()]);
  expect((await approve()).state).toBe('executed');
  expect(messages).toHaveLength(1);
});

test('a mail that was accepted is not sent again after the next write fails', async () => {
  const commit = vi.spyOn(WriteBatch.prototype, 'commit');
  onTestFinished(() => commit.mockRestore());
  const { approve, messages } = await waitingMail({
    message(socket) {
      commit.mockRejectedValueOnce(new Error('The database is away'));
      socket.write('250 taken\r\n');
    },
  });

  await expect(approve()).rejects.toThrow('The database is away');
  expect((await approve()).state).toBe('approved');
  expect(messages).toHaveLength(1);
});

test.each([
  ['Nothing was sent', { RCPT: '550 no such user' }, 0],
  ['may have been sent', { message: (socket) => socket.destroy() }, 1],
])(
  'after "%s" the text is kept, its writer is told, and nothing is repeated',
  async (words, answers, count) => {
    const { actionId, approve, messages } = await waitingMail(answers);
    await approve();
    await approve();

    const error = expect.stringContaining(words);
    expect(await studio.get('actions', actionId)).toMatchObject({
      state: 'failed',
      error,
      mail: { body: 'Hello' },
    });
    const alerts = (await studio.list('notifications')).filter(
      ({ type, targetPath }) => type === 'alert' && targetPath.endsWith(actionId),
    );
    expect(alerts).toMatchObject([{ userId: studio.member.id, body: error }]);
    expect(messages).toHaveLength(count);
  },
);

test("the day's last mail leaves, and the next does not", async () => {
  const counter = studioRef(studio.id).collection('allowances').doc('mail');
  await counter.set({ window: 0, used: MAILS_PER_STUDIO_PER_DAY - 1 });
  const send = async () => (await waitingMail({}, { now: () => 0 })).approve();

  expect((await send()).state).toBe('executed');
  expect((await send()).error).toContain('mails for today');
});

test('no mail leaves a studio that the operator has not allowed', async () => {
  const { approve, messages } = await waitingMail({}, { allStudiosMayMail: false });
  expect((await approve()).error).toContain('cannot mail clients yet');
  expect(messages).toEqual([]);
});

test('a second subject line and an overlong text are refused', async () => {
  await expect(propose({ subject: 'Hi\nBcc: a@b.example' })).rejects.toThrow('one line');
  await expect(propose({ body: 'x'.repeat(MAIL_BODY_MAX_CHARS + 1) })).rejects.toThrow('at most');
});
