import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';

test('acceptance 1: a new studio shows an empty CRM, and a created lead is listed', async ({
  page,
  studio,
}) => {
  await signIn(page, studio.owner);
  await openTab(page, 'CRM');
  await expect(text(page, /No leads yet/)).toBeVisible();

  await button(page, 'Add lead').click();
  await field(page, 'Name').fill('Sample Loft');
  await button(page, 'Save').click();
  await expect(heading(page, 'Sample Loft')).toBeVisible();

  await openTab(page, 'CRM');
  await expect(button(page, /Sample Loft/)).toBeVisible();
  expect(await studio.list('leads')).toMatchObject([
    { name: 'Sample Loft', ownerId: studio.owner.id },
  ]);
});
