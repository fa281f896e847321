import { formatDayHeading } from '@domain/rules/calendar';
import { addDays, dayIn } from '@domain/rules/dates';
import { periodOf } from '@domain/rules/periods';
import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';

test('Home opens what needs attention, Planning assigns a task, and one search finds records @phone', async ({
  page,
  studio,
}) => {
  const today = dayIn(studio.studio.timeZone, Date.now());
  const projectId = 'barn';
  await Promise.all([
    studio.add('projects', { id: projectId, name: 'Søren’s Barn' }),
    studio.add('contacts', { name: 'Søren Weiß' }),
    studio.add('leads', { id: 'loft', name: 'Canal Loft' }),
    studio.add('notes', { projectId, day: today, text: 'Søren chose the slate' }),
    studio.addAll('deadlines', [
      { title: 'Joinery details', projectId, dueAt: addDays(today, -2) },
      { title: 'Planning submission', projectId, dueAt: addDays(today, 3) },
      { title: 'Tender', projectId, dueAt: addDays(today, 90) },
    ]),
  ]);
  await studio.member.act('record.update', {
    collection: 'leads',
    id: 'loft',
    fields: { source: 'Press' },
  });
  await signIn(page, studio.owner);

  for (const figure of [/^Approvals 1 /i, /^Deadlines 1 /i, /^Leads 1 /i, /^Credits 100 /i])
    await expect(button(page, figure)).toBeVisible();
  await expect(button(page, /^Next.*Planning submission/i)).toBeVisible();
  await button(page, /Joinery details/).click();
  await button(page, 'Mark as done').click();
  await expect(button(page, 'Reopen')).toBeEnabled();
  await openTab(page, 'Home');
  await expect(button(page, 'Planning')).toBeVisible();
  await expect(heading(page, /overdue/i)).toBeHidden();

  const dueAt = addDays(periodOf('month', today, 1).from, 14);
  await button(page, 'Planning').click();
  await button(page, 'Next month').click();
  await button(page, formatDayHeading(dueAt, today)).click();
  await button(page, 'Add deadline or task').click();
  await field(page, 'Title').fill('Order samples');
  await button(page, /^Assigned to/).click();
  await page.getByRole('radio', { name: 'Milo Grant' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Order samples.*Task · Milo/)).toBeVisible();
  expect(await studio.list('deadlines')).toContainEqual(
    expect.objectContaining({ dueAt, projectId: null, ownerId: studio.member.id }),
  );
  await button(page, /^Person/).click();
  await page.getByRole('radio', { name: 'Olive Hart' }).click();
  await expect(button(page, 'Add deadline or task')).toBeVisible();

  await openTab(page, 'Home');
  await field(page, 'Search the studio').fill('slater');
  await expect(text(page, 'Nothing matches that search.')).toBeVisible();
  await field(page, 'Search the studio').fill('slate');
  await expect(heading(page, /^1 site note$/i)).toBeVisible();
  await expect(text(page, 'Nothing matches that search.')).toBeHidden();
  await field(page, 'Search the studio').fill('soren');
  for (const group of [/^1 project$/i, /^1 contact$/i, /^1 site note$/i])
    await expect(heading(page, group)).toBeVisible();
  await button(page, /Søren’s Barn/).click();
  await expect(heading(page, 'Søren’s Barn')).toBeVisible();
});
