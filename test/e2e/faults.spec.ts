import { studioRef } from '@server/services/store/records';
import { openSetting, savedKeys } from '@test/support/accounts-browser';
import { ports } from '@test/support/backend';
import {
  button,
  expect,
  field,
  heading,
  NETWORK_ERRORS,
  openTab,
  signIn,
  test,
  text,
} from '@test/support/browser';
import { chooseFiles } from '@test/support/choose-files';
import { uniqueId } from '@test/support/studio';

const BRIEF = { name: 'brief.txt', mimeType: 'text/plain', buffer: Buffer.from('Keep the hoist') };

/** Rewrites every saved value whose key holds `keyPart`. */
function damageCopy(page, keyPart, pattern, replacement) {
  return page.evaluate(
    async ([part, from, to]) => {
      const opening = indexedDB.open('keyval-store');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').openCursor().onsuccess = ({ target: { result } }) => {
        if (result?.key.includes(part)) result.update(result.value.replace(from, to));
        result?.continue();
      };
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    [keyPart, pattern, replacement],
  );
}

test('a save and an upload that are cut short lose nothing and happen once @tablet', async ({
  page,
  context,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  await studio.add('projects', { name: 'Canal House' });
  /** Resolves once `answer` has dealt with the next such request. */
  async function meetNext(url, answer, trigger) {
    let isMet = false;
    await page.route(
      url,
      async (route) => {
        await answer(route);
        isMet = true;
      },
      { times: 1 },
    );
    await trigger();
    await expect.poll(() => isMet).toBe(true);
  }
  async function cutNetwork(route) {
    await context.setOffline(true);
    await route.abort();
  }
  /** Waits for news from the server, since the banner goes before the listeners are back. */
  async function reconnect() {
    await context.setOffline(false);
    const name = uniqueId();
    await studioRef(studio.id).update({ name });
    await expect(page.getByRole('navigation')).toContainText(name);
    await expect(text(page, /^Offline/)).toBeHidden();
  }

  await page.clock.install();
  await signIn(page, studio.member, studio.path('crm/leads/new'));
  await field(page, 'Name').fill('Canal Loft');
  await meetNext(/Firestore\/Write/, cutNetwork, () => button(page, 'Save').click());
  await page.clock.fastForward(12_000);
  await expect(text(page, /has not confirmed this yet/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Canal Loft');
  await reconnect();
  await field(page, 'Name').fill('Canal Lofts');
  await button(page, 'Save').click();
  await expect(heading(page, 'Canal Lofts')).toBeVisible();
  expect(await studio.list('leads')).toMatchObject([{ name: 'Canal Lofts' }]);

  const upload = `http://127.0.0.1:${ports.files}/files/**`;
  const retry = () => button(page, 'Retry').click();
  await openTab(page, 'Projects');
  await button(page, /Canal House/).click();
  await meetNext(upload, cutNetwork, () => chooseFiles(button(page, 'Upload'), BRIEF));
  await expect(text(page, /file server could not be reached/)).toBeVisible();
  await reconnect();
  await meetNext(upload, () => {}, retry);
  await page.clock.fastForward(20_000);
  await expect(text(page, /file server stopped answering/)).toBeVisible();
  await meetNext(upload, (route) => route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }), retry);
  await expect(text(page, /file server did not answer properly/)).toBeVisible();
  await retry();
  await expect(button(page, /brief\.txt/)).toBeVisible();
  expect(await studio.list('documents')).toHaveLength(1);
});

test('a damaged or full device copy gives way to the server, and signing out wipes it @tablet', async ({
  page,
  studio,
}) => {
  await studio.add('leads', { name: 'Canal Loft' });
  await signIn(page, studio.owner, studio.path('crm/leads'));
  await expect.poll(() => savedKeys(page)).toMatch(/\/leads[^]*\/members/);

  await damageCopy(page, '/members', /.{20}$/, '');
  await damageCopy(page, '/leads', '"Canal Loft"', 'null');
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.name === 'keyval') throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, args);
    };
  });
  await page.reload();
  await button(page, /Canal Loft/).click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Quay Loft');
  await button(page, 'Save').click();
  await expect(heading(page, 'Quay Loft')).toBeVisible();

  await openSetting(page, 'Sign out');
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await expect.poll(() => savedKeys(page)).toBe('');
});
