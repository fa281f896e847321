import { mailsTo } from '@test/support/backend';
import { button, expect, field, signIn, test, text } from '@test/support/browser';
import { uniqueEmail } from '@test/support/studio';

test('a mail is edited on its card, approved, and listed on its contact @phone', async ({
  page,
  studio,
}) => {
  const { id, email } = await studio.add('contacts', { name: 'June Carver', email: uniqueEmail() });
  const draft = { collection: 'contacts', id, subject: 'Drawings', body: 'They are ready.' };
  const proposal = await studio.owner.act('mail.send', draft);
  await signIn(page, studio.owner, studio.path(`approvals/${proposal.id}`));

  await button(page, 'Edit email').click();
  await field(page, 'Subject').fill('');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a subject')).toBeVisible();
  await field(page, 'Subject').fill('Your drawings');
  await field(page, 'Email text').fill('They are ready to collect.');
  await button(page, 'Save').click();

  await expect(page).not.toHaveURL(new RegExp(proposal.id));
  await expect(text(page, 'They are ready to collect.')).toBeVisible();
  expect(await mailsTo(email)).toEqual([]);
  await button(page, 'Approve').click();
  await expect(text(page, 'Sent')).toBeVisible();
  expect(await mailsTo(email)).toMatchObject([{ subject: 'Your drawings' }]);

  await page.goto(studio.path(`crm/contacts/${id}`));
  await page.getByRole('button', { name: 'Your drawings' }).click();
  await expect(text(page, 'They are ready to collect.')).toBeVisible();
});
