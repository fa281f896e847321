import { readFile } from 'node:fs/promises';

import { button, expect, field, heading, signIn, test, text } from '@test/support/browser';
import { chooseFiles } from '@test/support/choose-files';

test('an enquiry becomes a project, on which two colleagues share a document and meet a deadline @phone', async ({
  page,
  studio,
  otherDevice,
}) => {
  await signIn(page, studio.owner, studio.path('crm/leads/new'));
  await field(page, 'Name').fill('Canal Loft');
  await button(page, 'Save').click();
  await button(page, 'Convert').click();
  await field(page, 'Contact name').fill('Ana Ruiz');
  await field(page, 'Deal title').fill('Canal Loft refit');
  await button(page, 'Convert lead').click();
  await button(page, /^Proposal/i).click();
  await page.getByRole('radio', { name: 'Won' }).click();
  await button(page, 'Create project').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Client Ana Ruiz')).toBeVisible();

  const [[lead], [project]] = await Promise.all([studio.list('leads'), studio.list('projects')]);
  expect(project).toMatchObject({
    name: 'Canal Loft refit',
    clientId: lead.contactId,
    dealId: lead.dealId,
  });

  const brief = {
    name: 'Küche brief.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Keep the hoist'),
  };
  await chooseFiles(button(page, 'Upload'), brief);
  await button(page, 'Add deadline').click();
  await field(page, 'Title').fill('Measured survey');
  await button(page, 'Save').click();

  const colleague = await otherDevice();
  await signIn(colleague, studio.member, studio.path(`projects/${project.id}`));
  await button(colleague, /Küche brief/).click();
  const [download] = await Promise.all([
    colleague.waitForEvent('download'),
    button(colleague, 'Open').click(),
  ]);
  expect(await readFile(await download.path())).toEqual(brief.buffer);

  await button(colleague, 'Back').click();
  await button(colleague, /^Measured survey/).click();
  await button(colleague, 'Edit').click();
  await field(colleague, 'Title').fill('Laser survey');
  await button(colleague, 'Suggest change').click();

  await button(page, /^Measured survey/).click();
  await button(page, 'Approve').click();
  await expect(heading(page, 'Laser survey')).toBeVisible();
  await button(page, 'Mark as done').click();
  await expect(text(colleague, 'Done')).toBeVisible();
  expect(await studio.list('deadlines')).toMatchObject([
    { title: 'Laser survey', projectId: project.id, done: true, ownerId: studio.owner.id },
  ]);
});
