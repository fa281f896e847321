import type { Locator } from '@playwright/test';

/** Presses a button that opens a picker, and picks `files`. */
export async function chooseFiles(opener: Locator, files) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}
