import { readFile } from 'node:fs/promises';

import { validateBytes } from 'gltf-validator';

import { addPhoto } from '@server/services/visuals/photo-uploads';
import { submitJob } from '@server/services/visuals/submit-job';
import {
  button,
  expect,
  field,
  heading,
  NETWORK_ERRORS,
  signIn,
  test,
  text,
} from '@test/support/browser';
import { chooseFiles } from '@test/support/choose-files';
import { VIEWPORTS } from '@test/support/chromium';
import { heicPhoto, redOverBlue } from '@test/support/photos';
import { createStudio } from '@test/support/studio';
import { checkedBalance, media, renderOf, uploadPhoto } from '@test/support/visuals';

const JOB = { timeout: 60_000 };
const tile = (page, name) => page.getByRole('button', { name });
const slider = (page) => page.getByRole('slider', { name: 'Before and after' });

async function plantPhoto(studio, name, projectId = null) {
  const upload = await uploadPhoto(studio, studio.member, undefined, `${name}.jpg`);
  await addPhoto(await studio.contextOf(studio.member), { requestId: name, upload, projectId });
}

async function openRenderForm(page) {
  await button(page, 'New').click();
  await tile(page, 'Photo→Render').click();
}

test('acceptance 5: with 4 credits a render is not submitted', async ({ page }) => {
  const studio = await createStudio({ creditBalance: 4 });
  await plantPhoto(studio, 'Hall');
  await signIn(page, studio.member, studio.path('studio'));

  await openRenderForm(page);
  await button(page, 'Gallery').click();
  await page.getByRole('radio', { name: 'Hall' }).click();

  await expect(page.getByRole('img', { name: 'Chosen photo' })).toBeVisible();
  await expect(
    page.getByText('Not enough credits. This costs 5 and the studio has 4.'),
  ).toBeVisible();
  await expect(button(page, 'Create')).toBeDisabled();
  expect(await studio.list('assets')).toMatchObject([{ kind: 'photo' }]);
});

test('acceptance 6: a failed render refunds its 5 credits, and can be retried', async ({
  page,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  await signIn(page, studio.member, studio.path('studio'));
  await expect(button(page, 'Create a visual')).toBeVisible();

  // File storage loses the photo between the request and the worker.
  const lostWrites = [];
  const losing = { ...media, write: async (...file) => void lostWrites.push(file) };
  const job = renderOf(await uploadPhoto(studio, studio.member));
  await submitJob(await studio.contextOf(studio.member, { media: losing }), {
    requestId: 'hall',
    job,
  });

  await tile(page, 'Failed').click(JOB);
  await expect(
    text(
      page,
      'File storage refused the request or could not be reached. The 5 credits were refunded.',
    ),
  ).toBeVisible();
  expect(await studio.get('creditEntries', 'refund-hall')).toMatchObject({
    delta: 5,
    refId: 'hall',
  });
  expect(await checkedBalance(studio)).toBe(100);

  await media.write(...lostWrites[0]);
  await button(page, 'Retry for 5 credits').click();
  await expect(slider(page)).toBeVisible(JOB);
  await button(page, 'Back').click();
  await expect(text(page, '95 credits')).toBeVisible();
  await expect(tile(page, 'Japandi render')).toHaveCount(1);
});

test('acceptance 9: the gallery has 3 columns on a tablet and 2 on a phone @tablet', async ({
  page,
  studio,
}) => {
  const project = await studio.add('projects', { name: 'Canal Loft' });
  for (const name of ['Hall', 'Stair', 'Attic']) await plantPhoto(studio, name);
  await plantPhoto(studio, 'Yard', project.id);
  await signIn(page, studio.member, studio.path('studio'));

  const tiles = tile(page, /^\w+ Photo/);
  const columns = () =>
    tiles.evaluateAll((all) => new Set(all.map((one) => one.getBoundingClientRect().x)).size);
  await expect.poll(columns).toBe(3);
  await page.setViewportSize(VIEWPORTS.phone);
  await expect.poll(columns).toBe(2);

  await tile(page, 'Filter by project').click();
  await page.getByRole('radio', { name: 'Canal Loft' }).click();
  await expect(tiles).toHaveText([/Yard/]);
  await page.getByRole('radio', { name: 'Videos' }).click();
  await expect(text(page, 'Nothing in the gallery matches that filter.')).toBeVisible();
});

test('a HEIC photo becomes a render to compare, zoom, vary and delete @phone', async ({
  page,
  context,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  await signIn(page, studio.member, studio.path('studio'));
  await openRenderForm(page);
  await button(page, 'Create').click();
  await expect(text(page, 'Choose a photo to render')).toBeVisible();

  await chooseFiles(button(page, 'Files'), {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(
    page.getByText('notes.jpg was not added. That image could not be read.'),
  ).toBeVisible();
  await chooseFiles(button(page, 'Library'), {
    name: 'hall.heic',
    mimeType: 'image/heic',
    buffer: heicPhoto(),
  });
  await expect(page.getByRole('img', { name: 'Chosen photo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Golden hour' }).click();
  await field(page, 'Prompt').fill('Front hall, warmer');
  await expect(text(page, 'Costs 5 credits. The studio has 100 credits.')).toBeVisible();
  await button(page, 'Create').dblclick();

  await slider(page).press('ArrowRight', JOB);
  await expect(slider(page)).toHaveAttribute('aria-valuenow', '45');
  await slider(page).tap();
  await expect(slider(page)).toHaveAttribute('aria-valuenow', '50');
  expect(await checkedBalance(studio)).toBe(95);

  await button(page, 'Full screen').click();
  const picture = page.getByRole('group', { name: 'Picture' }).getByRole('img');
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(600);
  await button(page, 'Close').click();

  await button(page, 'Make a variation').click();
  await expect(field(page, 'Prompt')).toHaveValue('Front hall, warmer');
  await expect(page.getByRole('radio', { name: 'Golden hour' })).toBeChecked();
  await context.setOffline(true);
  await expect(page.getByText('Generation is off until you reconnect.')).toBeVisible();
  await expect(button(page, 'Create')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Create')).toBeEnabled();
  await button(page, 'Cancel').click();

  await button(page, 'Delete render').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Create a visual')).toBeVisible();
});

test('a photo becomes a video that plays and a world to look around in @tablet', async ({
  page,
  studio,
}) => {
  await signIn(page, studio.member, studio.path('studio'));
  await button(page, 'New').click();
  const buffer = await redOverBlue(512, 128).png().toBuffer();
  await chooseFiles(button(page, 'Library'), { name: 'hall.png', mimeType: 'image/png', buffer });
  await tile(page, 'Hall Photo').click();

  await button(page, 'Make video').click();
  await button(page, 'Create').click();
  const video = page.locator('video');
  await video.evaluate((player) => player.play(), undefined, JOB);
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0.2);
  expect(await video.evaluate((player) => [player.duration, player.videoWidth])).toEqual([5, 960]);

  await button(page, 'Back').click();
  await expect(heading(page, 'Hall')).toBeVisible();
  expect(await page.evaluate(() => '__THREE__' in window)).toBe(false);
  await button(page, 'Make 3D').click();
  await button(page, 'Create').click();
  await expect(text(page, 'Drag to look around')).toBeVisible(JOB);

  const world = page.getByRole('application');
  await world.focus();
  const ahead = await world.screenshot();
  await world.press('ArrowDown');
  await expect.poll(async () => ahead.equals(await world.screenshot())).toBe(false);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toBe('3D world.glb');
  const { issues } = await validateBytes(new Uint8Array(await readFile(await download.path())));
  expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
});
