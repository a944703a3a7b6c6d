import { createSampleFamily } from '../../dev/sample/createSampleFamily';
import { findAxeViolations } from '../support/accessibility/findAxeViolations';
import { findKeyboardViolations } from '../support/accessibility/findKeyboardViolations';
import { findLayoutViolations } from '../support/accessibility/findLayoutViolations';
import { getRoutes } from '../support/appRoutes';
import { handOverDevice } from '../support/childView';
import { disableTransitions, setColourScheme } from '../support/colourScheme';
import { signInOnPage } from '../support/device';
import { getDayInPastMonth } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { closeMonths, createLodgement } from '../support/ledgerSteps';
import { getButton, getField, getScreenTitle } from '../support/locators';
import { openPath } from '../support/openPath';

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Tall, because axe cannot measure the contrast of text that is scrolled out of view. */
const TALL_VIEWPORT = { width: 320, height: 1400 };
const DEFAULT_FONT_SIZE_PX = 16;
const COLOUR_RULES = ['color-contrast'];
const FALLBACK_HEADINGS = /Loading|Not found|Something went wrong/;

const QUERIES_BY_ROUTE = { NewTransaction: ['?kind=WITHDRAWAL'], WhatIf: ['', '?mode=guess'] };

const DIALOG_BUTTONS_BY_ROUTE = {
  Setup: /^Currency/,
  EditChild: 'Delete child',
  NewTransaction: 'Open calendar',
  Story: 'Show the numbers',
};

async function setBrowserFontSize(page, sizePx) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: sizePx } });
  await page.goto('/');
  await getScreenTitle(page).waitFor();
}

function readScreenState(page) {
  return page.evaluate(() => {
    const heading = [...document.querySelectorAll('h1')].find((h1) => h1.checkVisibility());
    return {
      title: document.title,
      heading: heading?.textContent,
      isLoading: !heading || document.querySelector('[role=progressbar]') !== null,
    };
  });
}

async function checkLayout(page, screenName) {
  expect.soft(await findLayoutViolations(page), `${screenName}: layout`).toEqual([]);
}

async function checkAllRules(page, screenName) {
  const violations = { layout: await findLayoutViolations(page) };
  // Starting in the current scheme saves one render of the whole app.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const scheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await setColourScheme(page, scheme);
    violations[scheme] = await findAxeViolations(
      page,
      scheme === 'dark' ? COLOUR_RULES : undefined,
    );
  }
  violations.keyboard = await findKeyboardViolations(page);
  expect.soft(violations, screenName).toEqual({ layout: [], light: [], dark: [], keyboard: [] });
}

async function checkRoute(page, route, params, checkScreen) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => params[name]);
  for (const query of QUERIES_BY_ROUTE[route.name] ?? ['']) {
    await openPath(page, `/${path}${query}`);
    await expect
      .poll(() => readScreenState(page))
      .toEqual({
        title: route.title,
        heading: expect.not.stringMatching(FALLBACK_HEADINGS),
        isLoading: false,
      });
    await checkScreen(page, route.name + query);
  }

  const dialogButtonName = DIALOG_BUTTONS_BY_ROUTE[route.name];
  if (dialogButtonName) {
    await getButton(page, dialogButtonName).press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkScreen(page, `${route.name} dialog`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

async function checkSimpleMode(page, checkScreen) {
  await openPath(page, '/');
  await getButton(page, 'Show jars of coins').press('Enter');
  await getButton(page, 'Show words and charts').waitFor();
  await checkScreen(page, 'Simple mode');
  await getButton(page, 'Show words and charts').press('Enter');
  await getButton(page, 'Show jars of coins').waitFor();
}

async function checkAudience(page, audience, params = {}) {
  const passes = [
    { fontScale: 2, viewport: SMALL_VIEWPORT, checkScreen: checkLayout },
    { fontScale: 1, viewport: TALL_VIEWPORT, checkScreen: checkAllRules },
  ];
  for (const { fontScale, viewport, checkScreen } of passes) {
    await test.step(`${audience} routes at ${fontScale * 100}% text`, async () => {
      await page.setViewportSize(viewport);
      await setBrowserFontSize(page, fontScale * DEFAULT_FONT_SIZE_PX);
      for (const route of getRoutes(audience)) {
        await checkRoute(page, route, params, checkScreen);
      }
      if (audience === 'child') await checkSimpleMode(page, checkScreen);
    });
  }
}

/** Adds a child with months of interest waiting, and returns the id of a refused change. */
async function createRefusedChange(page, family) {
  const child = await family.addChild('Dara');
  const date = getDayInPastMonth(3);
  await family.addTransactions([
    createLodgement(child.everydayAccountId, 1000, date),
    createLodgement(child.savingsAccountId, 123_456, date),
  ]);
  await getButton(page, 'Lodge for Dara').click();
  await getField(page, 'Amount').fill('2');
  await getField(page, 'Date').fill(date);

  await page.route(
    '/sync',
    async (route) => {
      await closeMonths(family, child.everydayAccountId);
      await route.continue();
    },
    { times: 1 },
  );
  const request = page.waitForRequest('/sync');
  await getButton(page, 'Save').click();
  await getButton(page, '1 change needs your attention').waitFor();
  return (await request).postDataJSON().upserts[0].changeId;
}

test('every route passes axe, fits 320 px at 200% text and is keyboard-operable', async ({
  backend,
  openDevice,
}) => {
  test.slow();
  const user = await backend.signIn();
  const page = await openDevice({
    reducedMotion: 'reduce',
  });
  await disableTransitions(page);
  await checkAudience(page, 'signedOut');

  await openPath(page, '/');
  await signInOnPage(page, backend.inbox, user.email);
  await checkAudience(page, 'noFamily');

  const family = await createSampleFamily(user);
  await page.goto('/');
  const [job] = await family.pullRows('jobs');
  const [request] = await family.pullRows('requests');
  const transactions = await family.pullRows('transactions');
  const params = {
    childId: family.ava.id,
    accountId: family.ava.savingsAccountId,
    transactionId: transactions.find(({ kind }) => kind === 'WITHDRAWAL').id,
    changeId: await createRefusedChange(page, family),
    jobId: job.id,
    requestId: request.id,
    kind: 'GOAL',
  };
  await checkAudience(page, 'parent', params);

  await openPath(page, `/child/${family.ava.id}`);
  await handOverDevice(page, 'Ava');
  await getButton(page, 'Hooray!').waitFor();
  await checkAllRules(page, 'Goal celebration');
  await getButton(page, 'Hooray!').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkAudience(page, 'child', params);
});

test("the browser's text-size setting enlarges text", async ({ openDevice }) => {
  const page = await openDevice();

  await setBrowserFontSize(page, 2 * DEFAULT_FONT_SIZE_PX);

  await expect(page.getByText('Send code')).toHaveCSS('font-size', '32px');
  await expect(getField(page, 'E-mail')).toHaveCSS('font-size', '32px');
});
