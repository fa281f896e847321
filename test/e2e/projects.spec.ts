import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';
import { VIEWPORTS } from '@test/support/chromium';

const ring = (page) => page.getByRole('progressbar', { name: 'Project progress' });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance 12: phases at 100 and 50 show a progress of 75%', async ({ page, studio }) => {
  await studio.add('projects', {
    name: 'Canal House',
    phases: [
      { id: 'a', name: 'Concept', percent: 100, share: 10 },
      { id: 'b', name: 'Building', percent: 50, share: 90 },
    ],
  });
  await signIn(page, studio.owner, studio.path('projects'));
  await button(page, /Canal House.*75/).click();
  await expect(ring(page)).toHaveText('75%');

  await button(page, /^Building 90% of fee/).click();
  await field(page, 'Per cent done').fill('101');
  await button(page, 'Save').click();
  await expect(text(page, 'Use a number from 0 to 100')).toBeVisible();
  await radio(page, '100%').click();
  await button(page, 'Save').click();
  await expect(ring(page)).toHaveText('100%');
});

test('acceptance 9: projects show list and detail side by side, and survive a rotation @tablet', async ({
  page,
  studio,
}) => {
  await studio.add('projects', { name: 'Canal House' });
  const [list, detail] = ['List', 'Detail'].map((name) => page.getByRole('region', { name }));
  const { width, height } = VIEWPORTS.tablet;

  await signIn(page, studio.owner);
  await openTab(page, 'Projects');
  await button(list, /Canal House/).click();
  await expect(heading(detail, 'Canal House')).toBeVisible();
  const [left, right] = await Promise.all([list.boundingBox(), detail.boundingBox()]);
  expect([right.x, right.y]).toEqual([left.x + left.width, left.y]);

  await button(detail, 'Archive project').click();
  await expect(button(list, /Canal House/)).toBeHidden();
  await radio(list, 'Archived').click();
  await page.setViewportSize({ width: height, height: width });
  await expect(list).toBeHidden();
  await expect(heading(page, 'Canal House')).toBeVisible();
  await page.setViewportSize({ width, height });
  await expect(button(list, /Canal House/)).toHaveAttribute('aria-current', 'true');

  await button(list, 'New project').click();
  await field(page, 'Name').fill('Haus am See');
  await button(page, 'Add a new client').click();
  await field(page.getByRole('dialog'), 'Name').fill('Lena Weiß');
  await button(page, 'Add client').click();
  await button(page, 'Share equally').click();
  await expect(text(page, 'The phases share out 100% of the fee.')).toBeVisible();
  await radio(page, 'HOAI interiors').click();
  await button(page, 'Replace').click();
  await field(page, 'Fee % of phase 1').fill('3,5');
  await page.setViewportSize({ width: height, height: width });
  await button(page, 'Save').click();
  await expect(text(page, 'The shares add up to over 100%')).toBeVisible();
  await button(page, 'Remove phase 9').click();
  await button(page, 'Move phase 2 up').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Haus am See')).toBeVisible();
  await expect(button(page, 'Client Lena Weiß')).toBeVisible();
  const made = (await studio.list('projects')).find(({ name }) => name === 'Haus am See');
  expect(made.phases.map(({ share }) => share)).toEqual([7, 3.5, 15, 2, 30, 7, 3, 32]);
  expect(made.phases[0].id).toBe('phase-1');
});
