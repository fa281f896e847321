import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { createStudio, type TestStudio } from '@test/support/studio';

export { expect };

/** What the browser and the SDK log when a test cuts the network, or a request is refused on purpose. */
export const NETWORK_ERRORS = /Failed to load resource|Could not reach Cloud Firestore backend/;

/** Signs in through the form, and lands on `path`. */
export async function signIn(page: Page, person: { email: string; password: string }, path = '/') {
  await page.goto(path);
  await field(page, 'Email').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/sign-in/);
}

// A busy button ignores a press.
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).and(page.locator('button:not([aria-busy=true])'));
// Screens that lie under the current one stay in the page, hidden.
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const openTab = (page, name) =>
  button(page.getByRole('navigation'), new RegExp(`^${name}`)).click();

type Fixtures = {
  studio: TestStudio;
  /** A console error fails the test, unless it matches a pattern pushed here. */
  expectedErrors: RegExp[];
  watch: (context: BrowserContext) => void;
  /** A page in another browser, as on a second device. */
  otherDevice: () => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  studio: async ({}, provide) => provide(await createStudio()),
  expectedErrors: async ({}, provide) => provide([]),

  async watch({ expectedErrors }, provide) {
    const errors: string[] = [];
    await provide((context) => {
      context.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          errors.push(`${message.text()} (${message.location().url})`),
      );
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
    });
    expect(
      errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
    ).toEqual([]);
  },

  async context({ context, watch }, provide) {
    watch(context);
    await provide(context);
  },

  async otherDevice({ browser, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
