import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The first two stop each context from rendering a hidden address bar, which doubles a test's CPU
// time. Chromium reads only the last --disable-features flag, so the rest repeat Playwright's.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

function findChromium(executableNames: string[]): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = executableNames.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** The headless shell is Chromium without its user interface, which opens contexts faster. */
export function getLaunchOptions({ prefersHeadlessShell = false } = {}): LaunchOptions {
  const preferredNames = prefersHeadlessShell ? ['chromium-headless-shell'] : [];
  return {
    executablePath: findChromium([...preferredNames, ...EXECUTABLE_NAMES]),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-IE',
  timezoneId: 'Europe/Dublin',
} satisfies BrowserContextOptions;
