import { ports } from '@test/support/backend';
import { button, expect, openTab } from '@test/support/browser';

/** Opens the local inbox in a browser of its own, and returns its card of an address's newest account link. */
export async function openAccountLink(page, email) {
  const inbox = await page.context().browser().newPage();
  const card = inbox
    .locator('article', { hasText: /^(Verify|Reset) your/ })
    .filter({ hasText: email });
  await expect(async () => {
    await inbox.goto(`http://127.0.0.1:${ports.inbox}`);
    expect(await card.count()).toBe(1);
  }).toPass();
  return { inbox, card };
}

/** The keys of everything that the app keeps in this browser. */
export function savedKeys(page) {
  return page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(...(await answer(database.transaction(store).objectStore(store).getAllKeys())));
      database.close();
    }
    return keys.filter((key) => key.startsWith('lintel/')).join('\n');
  });
}

/** From the side rail. */
export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}
