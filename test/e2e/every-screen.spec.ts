import { DEMO_LOGINS } from '@dev/logins';
import { DEMO_STUDIO_ID, isSeeded, seedDemo } from '@dev/seed/seed-demo';
import { studioPath } from '@domain/contracts/paths';
import { studioRef } from '@server/services/store/records';
import { button, expect, test } from '@test/support/browser';
import { VIEWPORTS } from '@test/support/chromium';
import { accessFaults, lostText } from '@test/support/page-faults';
import { saveDocuments } from '@test/support/saved-studio';
import { screenRoutes } from '@test/support/screen-routes';

const SMALL_PHONE = {
  name: 'small-phone',
  viewport: { width: 320, height: 700 },
  checks: [accessFaults, (page) => lostText(page, 1), (page) => lostText(page, 2)],
};
const TABLET = { name: 'tablet', viewport: VIEWPORTS.tablet, checks: [accessFaults] };
const DEAD_END =
  /is not here|does not exist|could not be loaded|Something went wrong|Page not found/;

/** As the browser's Forward does, which is far quicker than loading the app again. */
async function moveTo(page, path) {
  await page.evaluate(async (address) => {
    history.pushState({}, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  }, path);
  await test.step(path, () =>
    page.waitForFunction(() => {
      const shows = (selector) =>
        [...document.querySelectorAll(selector)].some((element) => element.checkVisibility());
      return shows('[role=heading]') && !shows('[aria-label=Loading]');
    }),
  );
}

test('every screen of the demo opens, passes axe, and fits a small phone with large text @tablet', async ({
  page,
}) => {
  test.setTimeout(600_000);
  if (!(await isSeeded())) await seedDemo({ pictureScale: process.env.LINTEL_SHOTS ? 1 : 0.25 });
  const documents = Object.entries(await saveDocuments(studioRef(DEMO_STUDIO_ID))).filter(
    ([, { readerIds, participantIds }]) => (readerIds ?? participantIds)?.includes('nora') ?? true,
  );
  const routes = screenRoutes(Object.fromEntries(documents));
  // Other screens are the same on a tablet, so they are opened there only for their pictures.
  const wideRoutes = routes.filter(
    (route) => process.env.LINTEL_SHOTS || /^(\w*|studio\/.*)$/.test(route),
  );
  const pathOf = (route) => studioPath(DEMO_STUDIO_ID, route);
  const faults = [];

  async function inspect({ name, viewport, checks }, paths) {
    await page.setViewportSize(viewport);
    for (const path of paths) {
      await moveTo(page, path);
      await expect(page.getByText(DEAD_END), path).toHaveCount(0);
      for (const check of checks)
        faults.push(...(await check(page)).map((fault) => `${name} ${path}: ${fault}`));
      if (process.env.LINTEL_SHOTS)
        await page.screenshot({
          path: `${process.env.LINTEL_SHOTS}/${name}${path.replaceAll('/', '_')}.png`,
        });
    }
  }

  await page.goto('/sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(SMALL_PHONE, ['/sign-up', '/reset-password', '/sign-in']);
  await page.getByRole('button', { name: DEMO_LOGINS.owner.label }).click();
  await expect(page.getByRole('navigation')).toBeVisible();
  await inspect(TABLET, wideRoutes.map(pathOf));
  await inspect(SMALL_PHONE, [
    ...routes.map(pathOf),
    '/studios',
    '/studios/new',
    '/delete-account',
  ]);

  expect(faults).toEqual([]);
});
