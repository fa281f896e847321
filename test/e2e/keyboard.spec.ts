import { button, expect, field, heading, test, text } from '@test/support/browser';
import { replies } from '@test/support/chat';
import { createStudio } from '@test/support/studio';

const TABS_MAX = 60;

test('by keyboard alone: sign in, add a lead, ask and approve, with the focus in view @tablet', async ({
  page,
}) => {
  const studio = await createStudio({ autonomy: 'ask_all' });
  const rail = page.getByRole('navigation');

  async function tabTo(target) {
    const element = await target.elementHandle();
    const read = () =>
      element.evaluate((node) => ({
        hasFocus: node === document.activeElement,
        look: [node, node.parentElement]
          .map((part) => getComputedStyle(part))
          .map(({ outlineStyle, borderColor }) => `${outlineStyle} ${borderColor}`),
      }));
    const atRest = await read();
    for (let tabs = 0; tabs < TABS_MAX && !(await read()).hasFocus; tabs += 1)
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    expect((await read()).look).not.toEqual(atRest.look);
  }
  async function press(target) {
    await tabTo(target);
    await page.keyboard.press('Enter');
  }
  async function type(label, words) {
    await tabTo(field(page, label));
    await page.keyboard.insertText(words);
  }

  await page.goto('/');
  await type('Email', studio.owner.email);
  await type('Password', studio.owner.password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Home · Lintel');

  await press(button(rail, 'CRM'));
  await press(button(page, 'Add lead'));
  await type('Name', 'Sample Loft');
  await press(button(page, 'Save'));
  await expect(heading(page, 'Sample Loft')).toBeVisible();
  await expect(page).toHaveTitle('Sample Loft · Lintel');

  await press(button(rail, 'Assistant'));
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.insertText('Mark Sample Loft as qualified');
  await page.keyboard.press('Enter');
  await press(button(replies(page), 'Approve'));
  await expect(text(replies(page), 'Done')).toBeVisible();
  expect(await studio.list('leads')).toMatchObject([{ status: 'qualified' }]);

  // More than the list draws at once, so that Tab has to pass through recycled rows.
  const plots = Array.from({ length: 32 }, (_, at) => ({
    name: `Plot ${at}.`,
    createdAt: 1e6 - at,
  }));
  await studio.addAll('leads', plots);
  await button(rail, 'CRM').click();
  await button(page, /Plot 0\./).focus();
  for (const { name } of plots.slice(1)) {
    const nextRow = page.locator(':focus').locator('xpath=following::*[@role="button"][1]');
    await expect(nextRow).toContainText(name);
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(name);
  }
});
