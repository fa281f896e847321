import { simulateReadableStream } from 'ai';
import { MockLanguageModelV3 } from 'ai/test';
import { expect, test } from 'vitest';

import { DEFAULT_STYLE_PROFILE, NO_LOGO } from '@domain/schemas/style-profile';
import { draftCaption } from '@server/services/marketing/draft-caption';
import { addPicture, logoPng, mediaOf, storeFile } from '@test/support/marketing';
import { createStudio } from '@test/support/studio';

const STYLE = { palette: ['14284b', '#f2f4f7', '#9DB8D9'], tone: 'bold', typeface: 'sans' };

test('only an owner sets the style, and a colour can only be a colour', async () => {
  const studio = await createStudio();
  await expect(studio.member.call('setStyleProfile', STYLE)).rejects.toThrow(/Only studio owners/);
  const markup = { ...STYLE, palette: ['#000000"/>', '#FFFFFF', '#FFFFFF'] };
  await expect(studio.owner.call('setStyleProfile', markup)).rejects.toThrow(/hex colour/);

  await studio.owner.call('setStyleProfile', { ...STYLE, logoPath: 'studios/other/logo.png' });
  expect((await studio.reload()).styleProfile).toEqual({
    ...STYLE,
    ...NO_LOGO,
    palette: ['#14284B', '#F2F4F7', '#9DB8D9'],
  });
});

test('a logo is trimmed and measured, a bad one changes nothing, and it can be removed', async () => {
  const studio = await createStudio();
  const setLogo = async (uploader, bytes) =>
    studio.owner.call('setStudioLogo', {
      uploadPath: (await storeFile(studio, uploader, 'logo.png', bytes)).path,
    });

  await setLogo(studio.owner, await logoPng());
  await expect(setLogo(studio.member, await logoPng())).rejects.toThrow(/not yours/);
  await expect(setLogo(studio.owner, Buffer.from('<svg width="9" height="9"/>'))).rejects.toThrow(
    /could not be read/,
  );
  const { styleProfile } = await studio.reload();
  expect(styleProfile).toMatchObject({ logoAspect: 2, logoColour: '#000000' });

  await studio.owner.call('setStudioLogo', { uploadPath: null });
  expect((await studio.reload()).styleProfile).toEqual(DEFAULT_STYLE_PROFILE);
  await expect((await mediaOf(studio)).read(styleProfile.logoPath)).rejects.toThrow(/ENOENT/);
});

test("a caption is drafted in the studio's tone from the project, and never from its address", async () => {
  const studio = await createStudio({
    styleProfile: { ...DEFAULT_STYLE_PROFILE, tone: 'refined' },
  });
  const phases = [{ id: 'one', name: 'Concept Design', percent: 40, share: 100 }];
  const project = await studio.add('projects', {
    name: 'Loft',
    siteAddress: '4 Wharf Road',
    phases,
  });
  const render = await addPicture(studio, 'red', { kind: 'render' });
  const piece = {
    title: 'Canal Loft',
    format: 'post',
    projectId: project.id,
    assetIds: [render.id],
    headlines: ['Oak and lime'],
    layouts: ['band'],
    caption: '',
  };

  expect((await studio.member.call('draftCaption', piece)).caption.split('\n\n')).toEqual([
    'Canal Loft.',
    'Oak and lime.',
    'In progress: Concept Design. Includes visualisations.',
    'Enquiries are welcome.',
    '#HartArchitects #Architecture #InteriorDesign',
  ]);

  const chunks = [
    { type: 'text-start', id: 'text' },
    { type: 'text-delta', id: 'text', delta: ' A loft by the water. ' },
    { type: 'text-end', id: 'text' },
    {
      type: 'finish',
      finishReason: { unified: 'stop' },
      usage: { inputTokens: {}, outputTokens: {} },
    },
  ];
  const model = new MockLanguageModelV3({
    doStream: { stream: simulateReadableStream({ chunks }) },
  });
  const context = await studio.contextOf(studio.member, {
    chatModel: { load: async () => model, timeoutMs: 60_000 },
  });
  expect(await draftCaption(context, piece)).toEqual({ caption: 'A loft by the water.' });
  const prompt = JSON.stringify(model.doStreamCalls[0].prompt);
  expect(prompt).toMatch(/Quiet and spare.*Concept Design/);
  expect(prompt).not.toContain('Wharf');
});
