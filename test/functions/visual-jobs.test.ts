import { expect, test, vi } from 'vitest';

import { isUnderWay } from '@domain/rules/assets';
import { voiceCost } from '@domain/rules/credits';
import { createRenderEngine } from '@server/adapters/imaging-engines';
import { requestAction } from '@server/services/actions/request-action';
import { postCreditEntry } from '@server/services/credits/ledger';
import { finishJob } from '@server/services/visuals/end-job';
import { runJob } from '@server/services/visuals/run-job';
import { submitJob } from '@server/services/visuals/submit-job';
import { sweepJobs } from '@server/services/visuals/sweep-jobs';
import { serve } from '@test/support/serve';
import { createStudio, uniqueId } from '@test/support/studio';
import { checkedBalance, media, plantRender, renderOf, uploadPhoto } from '@test/support/visuals';

async function endedAssets(studio) {
  await expect
    .poll(async () => (await studio.list('assets')).some(isUnderWay), {
      timeout: 80_000,
      interval: 300,
    })
    .toBe(false);
  return studio.list('assets');
}

test('a repeated request makes one job, which ends done and tells its maker', async () => {
  const studio = await createStudio();
  const request = {
    requestId: uniqueId(),
    job: renderOf(await uploadPhoto(studio, studio.member)),
  };
  await Promise.all([1, 2].map(() => studio.member.call('submitJob', request)));

  expect(await endedAssets(studio)).toMatchObject([
    { state: 'done', title: 'Japandi render', isPreview: true, aspect: 12, expiresAt: null },
  ]);
  expect(await checkedBalance(studio)).toBe(95);
  expect(await studio.list('notifications')).toMatchObject([
    {
      userId: studio.member.id,
      title: 'Your render is ready',
      targetPath: studio.path(`studio/${request.requestId}`),
    },
  ]);
});

test('50 renders at once against 100 credits make exactly 20 jobs', async () => {
  const studio = await createStudio();
  const context = await studio.contextOf(studio.member);
  const job = renderOf(await uploadPhoto(studio, studio.member));

  const outcomes = await Promise.allSettled(
    Array.from({ length: 50 }, () => submitJob(context, { requestId: uniqueId(), job })),
  );

  const refusals = outcomes.flatMap(({ reason }) => reason?.message ?? []);
  expect(refusals).toEqual(Array(30).fill(expect.stringContaining('Not enough credits')));
  expect((await endedAssets(studio)).map(({ state }) => state)).toEqual(Array(20).fill('done'));
  expect(await checkedBalance(studio)).toBe(0);
});

test('whatever is refused is refused before any charge', async () => {
  const studio = await createStudio({ creditBalance: 5 });
  const { member, owner } = studio;
  const photo = await uploadPhoto(studio, member);
  const submit = async (job, ports = {}) =>
    submitJob(await studio.contextOf(member, ports), { requestId: uniqueId(), job });

  await expect(submit(renderOf(photo, { kind: 'video' }))).rejects.toThrow('Not enough credits');
  await expect(
    submit(renderOf(await uploadPhoto(studio, member, Buffer.from('text')))),
  ).rejects.toThrow('could not be read');
  await expect(submit(renderOf(await uploadPhoto(studio, owner)))).rejects.toThrow('not yours');
  await expect(submit(renderOf({ assetId: 'gone' }))).rejects.toThrow('no longer exists');
  await expect(submit(renderOf(photo, { projectId: 'gone' }))).rejects.toThrow('no longer exists');
  await expect(submit(renderOf(photo), { renderEngine: undefined })).rejects.toThrow(
    'engine is not set up',
  );
  await expect(submit(renderOf(photo), { media: undefined })).rejects.toThrow(
    'storage is not set up',
  );

  expect(await studio.list('assets')).toEqual([]);
  expect(await checkedBalance(studio)).toBe(5);
});

test('61 s of voice, an image and a failed render leave 96 of 100; a retry is charged once', async () => {
  const studio = await createStudio();
  const { member } = studio;
  const engine = vi.fn((_request, response) => response.writeHead(503).end());
  const renderEngine = createRenderEngine({ url: await serve(engine), model: 'atelier' });
  const context = await studio.contextOf(member, { renderEngine });

  await postCreditEntry(context, {
    id: 'voice',
    delta: -voiceCost(61),
    reason: 'Voice',
    refId: '',
    userId: member.id,
  });
  await member.call('submitJob', {
    requestId: 'image',
    job: renderOf(null, { kind: 'image', prompt: 'Gallery' }),
  });
  const { id } = await plantRender(studio, { state: 'queued' });
  await Promise.all([1, 2, 3].map(() => runJob(context.ports, studio.id, id)));
  await endedAssets(studio);

  expect(engine).toHaveBeenCalledTimes(1);
  expect(await studio.get('assets', id)).toMatchObject({
    state: 'failed',
    error: 'The render engine answered with error 503.',
  });
  expect(await checkedBalance(studio)).toBe(96);

  const retry = await member.call('retryJob', { assetId: id });
  expect(await member.call('retryJob', { assetId: id })).toEqual(retry);
  expect(await endedAssets(studio)).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect(await checkedBalance(studio)).toBe(91);
});

test('a job whose worker died is swept and refunded once, and a late result changes nothing', async () => {
  const studio = await createStudio();
  const context = await studio.contextOf(studio.member);
  const dead = await plantRender(studio, { expiresAt: Date.now() - 1 });
  const alive = await plantRender(studio, { expiresAt: Date.now() + 3_600_000 });

  await Promise.all([sweepJobs(context.ports), sweepJobs(context.ports)]);
  await finishJob(context, dead, { aspect: 1 });

  expect(await studio.get('assets', dead.id)).toMatchObject({
    state: 'failed',
    error: 'The job was interrupted on the server.',
  });
  expect(await studio.get('assets', alive.id)).toMatchObject({ state: 'running' });
  expect(await checkedBalance(studio)).toBe(95);
  expect(await studio.list('notifications')).toMatchObject([{ title: 'Your render failed' }]);
  await expect(studio.member.call('deleteAsset', { assetId: alive.id })).rejects.toThrow(
    'Wait for this job',
  );
});

test("the assistant's job waits for approval, and keeps its own copy of the photo", async () => {
  const studio = await createStudio({ autonomy: 'auto_internal' });
  const { member } = studio;
  const attachment = await uploadPhoto(studio, member);
  const { id, state } = await requestAction(await studio.contextOf(member), {
    requestId: uniqueId(),
    kind: 'asset.generate',
    payload: renderOf(attachment),
    assistant: { conversationId: 'chat', messageId: 'reply', participantIds: [], inBulk: false },
  });
  expect(state).toBe('proposed');
  expect(await checkedBalance(studio)).toBe(100);

  await member.call('approveAction', { actionId: id });
  const [asset] = await endedAssets(studio);
  await media.remove(attachment.path);

  expect(asset).toMatchObject({ id, state: 'done' });
  expect((await media.read(asset.sourcePath)).length).toBeGreaterThan(0);
  expect(await checkedBalance(studio)).toBe(95);
});
