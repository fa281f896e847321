import { mkdir } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { COLORS } from '@/constants/theme';
import { DEMO_LOGINS } from '@dev/logins';
import { DEMO_STUDIO_ID, isSeeded, seedDemo } from '@dev/seed/seed-demo';
import { studioPath } from '@domain/contracts/paths';
import { chromiumOptions, VIEWPORTS } from '@test/support/chromium';
import { buildWebApp, runWithBackend, serveWebApp } from '@test/support/test-backend';

const SETTLE_MS = 5000;
const ROUTES = {
  phone: ['', 'assistant/mail-to-helen', 'projects/tanner-row', 'studio'],
  tablet: ['management', 'crm/contacts/whitlock'],
};

runWithBackend('screenshots', async (ports) => {
  await Promise.all([
    buildWebApp(),
    serveWebApp(ports),
    (await isSeeded()) || seedDemo(),
    mkdir('docs/images', { recursive: true }),
  ]);
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ baseURL: `http://127.0.0.1:${ports.app}` });
  await page.goto('/');
  await page.getByRole('button', { name: DEMO_LOGINS.owner.label }).click();
  await page.getByRole('navigation').waitFor();

  for (const [size, routes] of Object.entries(ROUTES)) {
    await page.setViewportSize(VIEWPORTS[size]);
    const shots = [];
    for (const route of routes) {
      await page.goto(studioPath(DEMO_STUDIO_ID, route));
      await page.waitForTimeout(SETTLE_MS);
      shots.push(await page.screenshot());
    }
    await sharp(shots, { join: { across: shots.length, shim: 12, background: COLORS.hairline } })
      .webp({ quality: 85 })
      .toFile(`docs/images/${size}.webp`);
  }
  await browser.close();
  return true;
});
