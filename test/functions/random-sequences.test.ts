import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '@domain/contracts/errors';
import { approveAction, rejectAction } from '@server/services/actions/decide-action';
import { requestAction } from '@server/services/actions/request-action';
import { undoAction } from '@server/services/actions/undo-action';
import { failJob } from '@server/services/visuals/end-job';
import { submitJob } from '@server/services/visuals/submit-job';
import { createStudio } from '@test/support/studio';
import { checkedBalance, media, renderOf, uploadPhoto } from '@test/support/visuals';

// Few ids, so that steps often meet the same request again.
const IDS = ['mail', 'lostMail', 'edit', 'render'];
const step = fc.record({
  verb: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('ask', 'approve', 'undo') },
    { weight: 1, arbitrary: fc.constantFrom('reject', 'submit', 'submitLost', 'fail') },
  ),
  id: fc.constantFrom(...IDS),
  by: fc.constantFrom('owner', 'owner', 'member'),
  isDoubled: fc.boolean(),
});
// Each sequence first takes one request all the way, so that any seed reaches every outcome.
const opening = (id) =>
  ['ask', 'approve', 'undo', 'submitLost'].map((verb) => ({ verb, id, by: 'owner' }));
const sequences = fc
  .sample(fc.array(step, { minLength: 30, maxLength: 30 }), { numRuns: IDS.length, unbiased: true })
  .map((steps, index) => [...opening(IDS[index]), ...steps]);

/** Checks each step against the invariants, and returns the outcomes that it came to. */
async function play(steps) {
  const studio = await createStudio({ autonomy: 'auto_internal', creditBalance: 17 });
  const lead = await studio.add('leads', { name: 'Canal Loft', email: 'canal@loft.example' });
  const job = renderOf(await uploadPhoto(studio, studio.owner));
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
      if (subject === 'lostMail') throw new Error('The connection closed after the mail was taken');
    },
  };
  const verbs = {
    ask: (context, id) => requestAction(context, { requestId: id, ...requests[id], assistant }),
    approve: (context, actionId) => approveAction(context, { actionId }),
    reject: (context, actionId) => rejectAction(context, { actionId }),
    undo: (context, actionId) => undoAction(context, { actionId, anyway: true }),
    submit: (context, id) => submitJob(context, { requestId: `job-${id}`, job }),
    // Its photo is never stored, so this job fails whether or not the worker gets to it first.
    submitLost: (context, id) =>
      verbs.submit(
        { ...context, ports: { ...context.ports, media: { ...media, write: async () => {} } } },
        `lost-${id}`,
      ),
    fail: async (context) =>
      Promise.all(
        (await studio.list('assets')).map((asset) => failJob(context, asset, 'The worker died.')),
      ),
  };

  const contexts = {
    owner: await studio.contextOf(studio.owner, { mailer }),
    member: await studio.contextOf(studio.member, { mailer }),
  };
  for (const { verb, id, by, isDoubled } of steps) {
    const wasWaiting = (await studio.get('actions', id))?.state === 'proposed';
    const sentBefore = sent.length;

    for (let count = isDoubled ? 2 : 1; count > 0; count -= 1) {
      await verbs[verb](contexts[by], id).catch((error) => expect(error).toBeInstanceOf(Refusal));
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
  const assets = await studio.list('assets');
  const finished = assets.filter(({ state }) => state === 'done');
  expect(await checkedBalance(studio)).toBe(17 - 5 * finished.length);
  return [...assets, ...(await studio.list('actions'))].map(
    ({ kind, state }) => `${kind} ${state}`,
  );
}

test('in random sequences nothing leaves unapproved, nothing happens twice, and the ledger sums', async () => {
  expect((await Promise.all(sequences.map(play))).flat()).toEqual(
    expect.arrayContaining([
      'mail.send executed',
      'mail.send failed',
      'record.update undone',
      'asset.generate executed',
      'render failed',
    ]),
  );
});
