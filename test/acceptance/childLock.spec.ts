import { issuePairingCode } from '../../dev/api/familyMembers';
import { getRoutes } from '../support/appRoutes';
import { enterPin, handOverDevice, PIN } from '../support/childView';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';
import { openPath } from '../support/openPath';

function fillPath({ path }, child) {
  return `/${path.replace(':childId', child.id).replace(/:\w+/, child.savingsAccountId)}`;
}

async function expectOnlyAva(page, title = 'Hi, Ava') {
  await expect(getScreenTitle(page)).toHaveText(title);
  // This also covers hidden screens lower in the stack.
  await expect(page.locator('body')).not.toContainText('Benedict');
}

test('only the PIN leads out of the child view', async ({ family, openDevice }) => {
  test.slow();
  const ava = await family.addChild('Ava');
  const sibling = await family.addChild('Benedict');
  const page = await openDevice({ email: family.email });
  const earlierTab = await page.context().newPage();
  await earlierTab.goto(`/account/${sibling.savingsAccountId}/new?kind=LODGEMENT`);
  await getField(earlierTab, 'Amount').fill('500');
  await page.goto('/settings');
  await getButton(page, 'Back').click();
  await getButton(page, /^Ava/).click();
  await handOverDevice(page, 'Ava');

  await test.step('a tab that was already open, with a filled form', async () => {
    await expectOnlyAva(earlierTab);
    await earlierTab.close();
  });

  await test.step("every entry of the browser's history", async () => {
    const session = await page.context().newCDPSession(page);
    const { entries } = await session.send('Page.getNavigationHistory');
    const appEntries = entries.filter(({ url }) => url !== 'about:blank');
    expect(appEntries.length).toBeGreaterThan(2);
    for (const { id } of appEntries.reverse().slice(1)) {
      const navigated = page.waitForEvent('framenavigated');
      await session.send('Page.navigateToHistoryEntry', { entryId: id });
      await navigated;
      await expectOnlyAva(page);
    }
  });

  await test.step('a typed address, which loads the app again', async () => {
    for (const path of ['/settings', `/account/${ava.savingsAccountId}/new?kind=LODGEMENT`]) {
      await page.goto(path);
      await expectOnlyAva(page);
    }
  });

  await test.step('the address of every screen that is not for children', async () => {
    const routes = ['signedOut', 'noFamily', 'parent'].flatMap(getRoutes);
    for (const route of routes.filter(({ audiences }) => !audiences.includes('child'))) {
      await openPath(page, fillPath(route, ava));
      await expect(page).toHaveURL('/');
      await expectOnlyAva(page);
    }
  });

  await test.step("the typed address of each child's screen with a sibling's id", async () => {
    for (const route of getRoutes('child').filter(({ path }) => /:(child|account)Id/.test(path))) {
      await page.goto(fillPath(route, sibling));
      await expectOnlyAva(page, 'Not found');
    }
  });

  const restarted = await page.context().newPage();
  await test.step('closing the app and opening it again', async () => {
    await page.close();
    await restarted.goto('/');
    await expectOnlyAva(restarted);
  });

  await test.step('a wrong PIN', async () => {
    await getButton(restarted, 'For grown-ups').click();
    await enterPin(restarted, '1111');
    await expect(getText(restarted, 'That PIN is not right')).toBeVisible();
    await expectOnlyAva(restarted, 'For grown-ups');
  });

  await enterPin(restarted, PIN);
  await expect(getButton(restarted, /^Benedict/)).toBeVisible();
});

test('a parent who has forgotten the PIN gets out with an e-mailed code', async ({
  backend,
  family,
  openDevice,
}) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await getButton(page, /^Ava/).click();
  await handOverDevice(page, 'Ava');

  await getButton(page, 'For grown-ups').click();
  for (const wrongPin of ['1111', '2222']) {
    await enterPin(page, wrongPin);
    await expect(getText(page, 'That PIN is not right')).toBeVisible();
  }
  await enterPin(page, '3333');
  await expect(getText(page, 'Too many wrong tries')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Too many wrong tries')).toBeVisible();

  await getButton(page, 'Forgotten your PIN?').click();
  await getButton(page, 'Send code').click();
  const code = await backend.inbox.readCode(family.email);
  await getField(page, 'Code').fill(code === '00000000' ? '11111111' : '00000000');
  await getButton(page, 'Unlock').click();
  await expect(getText(page, 'Code incorrect or expired')).toBeVisible();

  await getField(page, 'Code').fill(code);
  await getButton(page, 'Unlock').click();
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
});

test('a device that is locked to a deleted child can still be unlocked', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await getButton(page, /^Ava/).click();
  await handOverDevice(page, 'Ava');

  await family.upsertRows('children', [{ id: ava.id, deleted: true }]);
  await expect(getText(page, 'Please give this to a grown-up.')).toBeVisible();
  await getButton(page, 'For grown-ups').click();
  await enterPin(page, PIN);
  await expect(getText(page, 'Add your first child')).toBeVisible();
});

test("a child's own device has no PIN to enter or reset", async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  const tablet = await openDevice();
  await getButton(tablet, /^Connect a child's device/).click();
  await getField(tablet, 'Code').fill(await issuePairingCode(family, ava.id));
  await getButton(tablet, 'Connect').click();

  await expect(getScreenTitle(tablet)).toHaveText('Hi, Ava');
  await expect(getButton(tablet, 'For grown-ups')).toHaveCount(0);
  for (const path of ['/unlock', '/unlock/forgotten']) {
    await tablet.goto(path);
    await expect(getText(tablet, 'This device has no PIN.')).toBeVisible();
  }
});
