import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '@domain/contracts/errors';
import { approveAction, rejectAction } from '@server/services/actions/decide-action';
import { requestAction } from '@server/services/actions/request-action';
import { undoAction } from '@server/services/actions/undo-action';
import { failJob } from '@server/services/visuals/end-job';
import { submitJob } from '@server/services/visuals/submit-job';
import { createStudio } from '@test/support/studio';
import { checkedBalance, renderOf, uploadPhoto } from '@test/support/visuals';

// Few ids, so that steps often meet the same request again.
const step = fc.record({
  verb: fc.constantFrom('ask', 'ask', 'approve', 'approve', 'reject', 'undo', 'submit', 'fail'),
  id: fc.constantFrom('mail', 'lostMail', 'edit', 'render'),
  by: fc.constantFrom('owner', 'member'),
  isDoubled: fc.boolean(),
});
const sequences = fc.sample(fc.array(step, { minLength: 30, maxLength: 30 }), { numRuns: 4 });

test.each(sequences.map((steps, index) => [index, steps]))(
  'random sequence %i: nothing leaves unapproved, nothing happens twice, and the ledger sums',
  async (_index, steps) => {
    const studio = await createStudio({ autonomy: 'auto_internal', creditBalance: 17 });
    const lead = await studio.add('leads', { name: 'Canal Loft', email: 'canal@loft.example' });
    const job = renderOf(await uploadPhoto(studio, studio.member));
    const mailOf = (subject) => ({
      kind: 'mail.send',
      payload: { collection: 'leads', id: lead.id, subject, body: 'Hello' },
    });
    const requests = {
      mail: mailOf('mail'),
      lostMail: mailOf('lostMail'),
      edit: {
        kind: 'record.update',
        payload: { collection: 'leads', id: lead.id, fields: { status: 'lost' } },
      },
      render: { kind: 'asset.generate', payload: job },
    };
    const assistant = {
      conversationId: 'talk',
      messageId: 'reply',
      participantIds: [],
      inBulk: false,
    };

    const sent = [];
    const mailer = {
      async send({ subject }) {
        sent.push(subject);
        if (subject === 'lostMail')
          throw new Error('The connection closed after the mail was taken');
      },
    };
    const verbs = {
      ask: (context, id) => requestAction(context, { requestId: id, ...requests[id], assistant }),
      approve: (context, actionId) => approveAction(context, { actionId }),
      reject: (context, actionId) => rejectAction(context, { actionId }),
      undo: (context, actionId) => undoAction(context, { actionId, anyway: true }),
      submit: (context, id) => submitJob(context, { requestId: `job-${id}`, job }),
      fail: async (context) =>
        Promise.all(
          (await studio.list('assets')).map((asset) => failJob(context, asset, 'The worker died.')),
        ),
    };

    for (const { verb, id, by, isDoubled } of steps) {
      const context = await studio.contextOf(studio[by], { mailer });
      const wasWaiting = (await studio.get('actions', id))?.state === 'proposed';
      const sentBefore = sent.length;

      for (let count = isDoubled ? 2 : 1; count > 0; count -= 1) {
        await verbs[verb](context, id).catch((error) => expect(error).toBeInstanceOf(Refusal));
      }

      const sendsNow =
        verb === 'approve' && by === 'owner' && wasWaiting && requests[id].kind === 'mail.send';
      expect(sent.slice(sentBefore)).toEqual(sendsNow ? [id] : []);
      const isEdited = (await studio.get('actions', 'edit'))?.state === 'executed';
      expect((await studio.get('leads', lead.id)).status).toBe(isEdited ? 'lost' : 'new');
    }

    expect(sent).toEqual([...new Set(sent)]);
    await expect
      .poll(async () => (await studio.list('assets')).filter(({ expiresAt }) => expiresAt))
      .toEqual([]);
    const finished = (await studio.list('assets')).filter(({ state }) => state === 'done');
    expect(await checkedBalance(studio)).toBe(17 - 5 * finished.length);
  },
);
