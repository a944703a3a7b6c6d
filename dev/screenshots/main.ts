import { chromium, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { enterPin, handOverDevice, PIN } from '../../test/support/childView';
import { getLaunchOptions } from '../../test/support/chromium';
import { disableTransitions, setColourScheme } from '../../test/support/colourScheme';
import { openDevice } from '../../test/support/device';
import { getPastMonth } from '../../test/support/familyCalendar';
import { getButton, getField, getText } from '../../test/support/locators';
import { openPath } from '../../test/support/openPath';
import { startBackend } from '../../test/support/startBackend';
import { createSampleFamily } from '../sample/createSampleFamily';

type SampleFamily = Awaited<ReturnType<typeof createSampleFamily>>;

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);
const DARK_SCREENSHOT_NAMES = ['account', 'story', 'goals'];

async function saveScreenshot(page: Page, name: string, expectedText: string): Promise<void> {
  await getText(page, expectedText).first().waitFor();
  // A control under the pointer would be drawn in its hover colour.
  await page.mouse.move(0, 0);
  await setColourScheme(page, DARK_SCREENSHOT_NAMES.includes(name) ? 'dark' : 'light');
  const path = fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY));
  await page.screenshot({ path });
  console.log(`Wrote ${path}`);
}

async function reopenLastMonth(family: SampleFamily): Promise<void> {
  const runs = await family.pullRows('interestRuns');
  const lastRuns = runs.filter(({ month }) => month === getPastMonth(1));
  await family.upsertRows(
    'interestRuns',
    lastRuns.map(({ id }) => ({ id, deleted: true })),
  );
}

async function captureParentScreens(page: Page, family: SampleFamily): Promise<void> {
  const accountPath = `/account/${family.ava.savingsAccountId}`;
  await getButton(page, 'Hide next steps').click();
  await getButton(page, 'Hide next steps').waitFor({ state: 'hidden' });
  await disableTransitions(page);
  await page.reload();
  await saveScreenshot(page, 'home', 'Waiting for you');

  await openPath(page, `${accountPath}?month=${getPastMonth(1)}`);
  await saveScreenshot(page, 'account', 'Pocket money');

  await getButton(page, 'Withdraw').click();
  await getField(page, 'Amount').fill('24.99');
  await getField(page, 'Note').fill('Board game');
  await saveScreenshot(page, 'entry', 'Mountain bike');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await reopenLastMonth(family);
  await openPath(page, '/interest');
  await getButton(page, 'Post interest').click({ trial: true });
  await saveScreenshot(page, 'interest', 'To pay in all');
  await getButton(page, 'Post interest').click();
  await getText(page, 'Interest posted').waitFor();
}

async function captureChildScreens(page: Page, { ava }: SampleFamily): Promise<void> {
  await openPath(page, `/child/${ava.id}`);
  await handOverDevice(page, 'Ava');
  await getButton(page, 'Hooray!').click();
  await saveScreenshot(page, 'child-view', 'All my money');
  await openPath(page, `/child/${ava.id}/story`);
  await saveScreenshot(page, 'story', 'Today I have');
  await openPath(page, `/child/${ava.id}/what-if`);
  await saveScreenshot(page, 'what-if', 'I save each week');
  await openPath(page, `/child/${ava.id}/goals`);
  await saveScreenshot(page, 'goals', 'Telescope');
  await openPath(page, '/unlock');
  await enterPin(page, PIN);
  await getButton(page, 'Settings').waitFor();
}

async function captureSimpleMode(page: Page, { ben }: SampleFamily): Promise<void> {
  await openPath(page, `/child/${ben.id}/hand-over`);
  await page.getByRole('switch', { name: 'Simple mode' }).click();
  await getButton(page, 'Lock and hand over').click();
  await saveScreenshot(page, 'simple-mode', 'Hi, Ben');
}

const backend = await startBackend();
const browser = await chromium.launch(getLaunchOptions());
try {
  const user = await backend.signIn();
  const family = await createSampleFamily(user);
  const page = await openDevice(browser, backend, {
    email: user.email,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  await captureParentScreens(page, family);
  await captureChildScreens(page, family);
  await captureSimpleMode(page, family);
} finally {
  await browser.close();
  await backend.stop();
}
