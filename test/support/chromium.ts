import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findOnPath } from '@dev/stack/prerequisites';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

/** What this worker's microphone plays. */
export const MICROPHONE_FILE = join(tmpdir(), `lintel-microphone-${process.pid}.wav`);
export const FAKE_MICROPHONE = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}%noloop`,
  '--deny-permission-prompts',
];

const DISABLED_FEATURES = [
  // Each new window would start pages for its address bar and a spare one: a quarter of a test's work.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats what Playwright needs to have off.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  // These would call outside.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath)
    throw new Error('The browser tests need Chromium on the PATH, or its path in CHROMIUM_PATH.');

  // No name resolves but this machine's, so that nothing is requested from outside.
  const args = [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    ...extraArgs,
  ];
  return { executablePath, args };
}
