import { addConversation } from '@dev/seed/conversation-writer';
import { openSetting } from '@test/support/accounts-browser';
import { button, expect, field, heading, openTab, signIn, test } from '@test/support/browser';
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

test('a link is followed once, also into another studio, and a dead or foreign link says so @tablet', async ({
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

  const second = await createStudio();
  await second.join(studio.member);
  const project = await second.add('projects', { name: 'Quay House' });
  const conversation = await addConversation(studio, studio.member.id);
  const reply = { text: `[Quay House](${second.path(`projects/${project.id}`)})` };
  await conversation.addTurns([{ question: { id: 'where', text: 'Where is it?' }, reply }]);
  await openTab(page, 'Assistant');
  await button(page, /Studio notes/).click();
  await page.getByRole('link', { name: 'Quay House' }).click();
  await expect(heading(page, 'Quay House')).toBeVisible();

  await page.goto('/s/someone-elses/crm');
  await expect(heading(page, 'No access to this studio')).toBeVisible();
  await page.goto('/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();
});
