import { drawSitePicture } from '@dev/seed/site-pictures';
import { ports } from '@test/support/backend';
import { button, expect, field, NETWORK_ERRORS, signIn, test, text } from '@test/support/browser';
import { chooseFiles } from '@test/support/choose-files';

test('a site note outlasts no signal and a restart, and a failed upload offers Retry @phone', async ({
  page,
  context,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  const { id } = await studio.add('projects', { name: 'Canal House' });
  const photo = {
    name: 'roof.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawSitePicture('rafters'),
  };
  const failNextUpload = () =>
    page.route(`http://127.0.0.1:${ports.files}/files/**/*.{jpg,txt}`, (route) => route.abort(), {
      times: 1,
    });

  await signIn(page, studio.member, studio.path(`projects/${id}`));
  await button(page, 'New site note').click();
  await context.setOffline(true);
  await field(page, 'Note').fill('The roof is on');
  await chooseFiles(button(page, 'Library'), photo);
  await expect(button(page, 'Remove roof.jpg')).toBeVisible();
  await button(page, 'Close and keep draft').click();
  const draft = button(page, /Draft site note The roof is on.*1 photo/i);
  await expect(draft).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await draft.click();
  await failNextUpload();
  await button(page, 'Save').click();
  await expect(text(page, /not uploaded. The file server could not be reached/)).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('The roof is on');
  expect(await studio.list('notes')).toEqual([]);

  await button(page, 'Retry').click();
  const saved = button(page, /Milo Grant The roof is on/i);
  await expect(saved.getByRole('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(draft).toBeHidden();
  expect(await studio.list('notes')).toMatchObject([
    { projectId: id, photos: [{ name: 'roof.jpg' }] },
  ]);

  await failNextUpload();
  await chooseFiles(button(page, 'Upload'), {
    name: 'brief.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Brief'),
  });
  await button(page, 'Retry').click();
  await expect(button(page, /brief\.txt/)).toBeVisible();
  expect(await studio.list('documents')).toHaveLength(1);
});
