import { DEMO_LOGINS } from '@dev/logins';
import { DEMO_STUDIO_ID, isSeeded, seedDemo } from '@dev/seed/seed-demo';
import { studioPath } from '@domain/contracts/paths';
import { studioRef } from '@server/services/store/records';
import { button, expect, test } from '@test/support/browser';
import { VIEWPORTS } from '@test/support/chromium';
import { accessFaults, lostText } from '@test/support/page-faults';
import { saveDocuments } from '@test/support/saved-studio';
import { screenRoutes } from '@test/support/screen-routes';

const SIZES = [
  { name: 'tablet', viewport: VIEWPORTS.tablet, check: accessFaults },
  {
    name: 'small-phone',
    viewport: { width: 320, height: 700 },
    check: async (page) => [...(await lostText(page, 1)), ...(await lostText(page, 2))],
  },
];

/** As the browser's Forward does, which is far quicker than loading the app again. */
function moveTo(page, path) {
  return page.evaluate(async (address) => {
    history.pushState({}, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  }, path);
}

test('every screen of the demo opens, passes axe, and fits a small phone with large text @tablet', async ({
  page,
}) => {
  test.setTimeout(600_000);
  if (!(await isSeeded())) await seedDemo();
  const routes = screenRoutes(await saveDocuments(studioRef(DEMO_STUDIO_ID)));
  const faults = [];

  async function inspect(paths) {
    for (const { name, viewport, check } of SIZES) {
      await page.setViewportSize(viewport);
      for (const path of paths) {
        await moveTo(page, path);
        await expect(page.locator('[role=heading]:visible, h1:visible').last(), path).toBeVisible();
        await expect(page.locator('[aria-label=Loading]:visible'), path).toHaveCount(0);
        await expect(
          page.getByText(/is not here|Something went wrong|Page not found/),
          path,
        ).toHaveCount(0);

        if (process.env.LINTEL_SHOTS)
          await page.screenshot({
            path: `${process.env.LINTEL_SHOTS}/${name}${path.replaceAll('/', '_')}.png`,
          });
        faults.push(...(await check(page)).map((fault) => `${path}: ${fault}`));
      }
    }
  }

  await page.goto('/sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(['/sign-up', '/reset-password', '/sign-in']);
  await page.getByRole('button', { name: DEMO_LOGINS.owner.label }).click();
  await expect(page.getByRole('navigation')).toBeVisible();
  await inspect([
    ...routes.map((route) => studioPath(DEMO_STUDIO_ID, route)),
    '/studios',
    '/studios/new',
    '/delete-account',
  ]);

  expect(faults).toEqual([]);
});
