import { openAccountLink, savedKeys } from '@test/support/accounts-browser';
import { ports } from '@test/support/backend';
import {
  button,
  expect,
  field,
  heading,
  NETWORK_ERRORS,
  openTab,
  test,
  text,
} from '@test/support/browser';

// The page itself still loads, as an installed app would.
const isBackend = (url) => url.port !== String(ports.app);

test('sign-in survives an outage and a lost password, and the app then starts offline @phone', async ({
  page,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  const { email } = studio.member;
  await studio.add('leads', { name: 'Canal Loft' });
  async function trySignIn() {
    await expect(heading(page, 'Welcome back')).toBeVisible();
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill('a new password');
    await button(page, 'Sign in').click();
  }

  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await expect(field(page, 'Your name')).toHaveValue('Gil Okafor');
  await button(page, 'Sign out').click();

  await trySignIn();
  await expect(text(page, 'Wrong email or password.')).toBeVisible();
  await button(page, 'Forgot password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'Email').fill(email);
  await button(page, 'Send reset link').click();
  const { inbox, card } = await openAccountLink(page, email);
  await card.getByLabel('New password').fill('a new password');
  await button(card, 'Set password').click();
  await expect(inbox.getByText(/successfully updated/)).toBeVisible();
  await inbox.close();
  await button(page, 'Back to sign-in').click();

  await page.route(/signInWithPassword/, (route) => route.abort(), { times: 1 });
  await trySignIn();
  await expect(text(page, /could not be reached.*try again/)).toBeVisible();
  await button(page, 'Sign in').click();
  await expect.poll(() => savedKeys(page)).toMatch(/\/leads[^]*\/members/);

  await page.route(isBackend, (route) => route.abort());
  await page.goto('/');
  await openTab(page, 'CRM');
  await expect(button(page, /Canal Loft/)).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();
});
