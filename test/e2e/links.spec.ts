import { openSetting } from '@test/support/accounts-browser';
import { button, expect, field, heading, signIn, test } from '@test/support/browser';
import { createStudio } from '@test/support/studio';

test('acceptance 11: signed out, a project link asks for sign-in and then shows that project', async ({
  page,
  studio,
}) => {
  const second = await createStudio({ name: 'Second Studio' });
  await second.join(studio.member);
  const project = await second.add('projects', { name: 'Quay House' });

  await signIn(page, studio.member, second.path(`projects/${project.id}`));
  await expect(heading(page, 'Quay House')).toBeVisible();
  await expect(page).toHaveURL(second.path(`projects/${project.id}`));
});

test('a link is followed once, and a dead or foreign link says so @tablet', async ({
  page,
  studio,
}) => {
  const lead = await studio.add('leads', { name: 'Canal Loft' });
  await signIn(page, studio.member, studio.path(`crm/leads/${lead.id}`));
  await expect(heading(page, 'Canal Loft')).toBeVisible();

  await openSetting(page, 'Sign out');
  await field(page, 'Email').fill(studio.member.email);
  await field(page, 'Password').fill(studio.member.password);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(studio.path());

  await page.goto('/s/someone-elses/crm');
  await expect(heading(page, 'No access to this studio')).toBeVisible();
  await page.goto('/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();
});
