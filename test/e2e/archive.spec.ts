import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { FILE_MAX_BYTES } from '@domain/limits';
import { button, expect, NETWORK_ERRORS, signIn, test, text } from '@test/support/browser';
import { storeFile } from '@test/support/marketing';

test('an owner gets one zip with more files than a call can carry, and is told of a lost one @tablet', async ({
  page,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  const { id: projectId } = await studio.add('projects', { name: 'Café Müller' });
  const large = Buffer.alloc(FILE_MAX_BYTES, 'plan');
  const photos = await Promise.all(
    ['../Süd.jpg', '../süd.jpg'].map((name) =>
      storeFile(studio, studio.member, name, large, 'image/jpeg'),
    ),
  );
  await studio.add('notes', { id: 'visit', projectId, text: 'Site', day: '2027-01-04', photos });
  await studio.add('documents', {
    id: 'lost',
    projectId,
    name: 'Plan',
    file: { ...photos[0], name: 'plan.pdf', path: `${photos[0].path}.gone` },
  });

  await signIn(page, studio.owner, studio.path('settings'));
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await button(page, /Export the studio/).click();
  const saved = await download;
  await expect(text(page, /lacks 1 file/)).toBeVisible();

  const zip = unzipSync(await readFile(await saved.path()));
  const files = Object.keys(zip).filter((name) => name.startsWith('files/'));
  expect(files.map((name) => name.split('/').slice(3))).toEqual([['_Süd.jpg'], ['_süd (2).jpg']]);
  expect(files.map((name) => large.equals(zip[name]))).toEqual([true, true]);
  expect(strFromU8(zip['csv/projects.csv'])).toContain('Café Müller');
  expect(JSON.parse(strFromU8(zip['json/studio.json'])).name).toBe('Hart Architects');
  expect(strFromU8(zip['missing-files.txt'])).toBe('files/documents/Plan lost/plan.pdf');
});
