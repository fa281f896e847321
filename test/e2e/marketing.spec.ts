import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';
import { chooseFiles } from '@test/support/choose-files';
import { addPicture, logoPng } from '@test/support/marketing';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

test('a carousel goes from the gallery through approval to published, and back to draft @phone', async ({
  page,
  context,
  studio,
  otherDevice,
}) => {
  const { id: projectId } = await studio.add('projects', { name: 'Canal Loft' });
  const [red, blue] = await Promise.all(
    ['red', 'blue'].map((colour) => addPicture(studio, colour, { projectId })),
  );
  const slide = (number) => page.getByRole('group', { name: `Slide ${number}` });
  async function addSlide(name) {
    await button(page, 'Add from gallery').click();
    await page.getByRole('checkbox', { name }).click();
    await button(page, 'Add 1 picture').click();
  }

  await signIn(page, studio.member);
  await openTab(page, 'Studio');
  await button(page, /Marketing/).click();
  await button(page, 'Create a piece').click();
  await radio(page, 'Carousel').click();
  await addSlide('red');
  await button(page, 'Save').click();
  await expect(text(page, 'A carousel needs 2–10 slides')).toBeVisible();

  await addSlide('blue');
  await field(slide(2), 'Headline').fill('<b>Café</b> & light');
  await radio(slide(2), 'Arch').click();
  await button(slide(2), 'Move earlier').click();
  await expect(slide(1).locator('svg')).toContainText('<b>Café</b> & light');
  await button(page, 'Draft a caption').click();
  await expect(field(page, 'Caption')).toHaveValue(/Canal Loft/);
  await button(page, 'Save').click();
  await button(page, 'Ask for approval').click();
  await expect(text(page, 'Waiting')).toBeVisible();
  const [piece] = await studio.list('marketingPieces');
  expect(piece).toMatchObject({
    projectId,
    assetIds: [blue.id, red.id],
    layouts: ['arch', 'cover'],
  });

  const owner = await otherDevice();
  await signIn(owner, studio.owner);
  await button(owner, /^Approvals 1 /i).click();
  await expect(heading(owner, 'Approvals')).toBeVisible();
  await button(owner, /Carousel: Canal Loft/).click();
  await button(owner, 'Send back').click();
  await field(owner, 'What should change?').fill('Lead with the red one');
  await button(owner.getByRole('dialog'), 'Send back').click();
  await expect(text(page, 'Lead with the red one')).toBeVisible();
  await button(page, 'Ask for approval').click();
  await expect(text(owner, 'Waiting')).toBeVisible();
  await button(owner, 'Approve').click();

  const zip = page.waitForEvent('download');
  await button(page, 'Save all 2 as a zip').click();
  expect(Object.keys(unzipSync(await readFile(await (await zip).path())))).toEqual([
    'Canal Loft 01.jpg',
    'Canal Loft 02.jpg',
  ]);

  const download = page.waitForEvent('download');
  await button(page, 'Save or share Canal Loft 01.jpg').click();
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({
    width: 1080,
    height: 1350,
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy caption').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(piece.caption);
  await button(page, 'Mark as published').click();
  await expect(text(page, 'Published')).toBeVisible();

  await button(page, 'Edit').click();
  await field(slide(2), 'Headline').fill('Second thoughts');
  await button(page, 'Save').click();
  await expect(button(page, 'Ask for approval')).toBeVisible();
  await expect(button(page, /Save or share/)).toHaveCount(0);
});

test('an owner sets the style and sees it in the preview @tablet', async ({ page, studio }) => {
  await signIn(page, studio.owner, studio.path('marketing'));
  await button(page, 'Studio style').click();
  const sample = page.getByRole('img', { name: 'Sample post, band layout' });
  await expect(sample).toContainText('HART ARCHITECTS');

  await field(page, 'Dark').fill('navy');
  await button(page, 'Save').click();
  await expect(text(page, /Use a hex colour/)).toBeVisible();
  await radio(page, 'Blueprint').click();
  await expect(sample).toHaveCSS('background-color', 'rgb(20, 40, 75)');
  await radio(page, 'Bold').click();
  await expect(text(page, /Drawn\. Built\. Done\./)).toBeVisible();

  const logo = { name: 'logo.png', mimeType: 'image/png', buffer: await logoPng() };
  await chooseFiles(button(page, 'Add a logo'), logo);
  await expect(sample.getByAltText('Logo')).toBeVisible();

  await button(page, 'Save').click();
  await expect(text(page, 'Style saved')).toBeVisible();
  expect((await studio.reload()).styleProfile).toMatchObject({
    palette: ['#14284B', '#F2F4F7', '#9DB8D9'],
    tone: 'bold',
    logoAspect: 2,
  });
});
