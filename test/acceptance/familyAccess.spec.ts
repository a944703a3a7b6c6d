import { createFamily } from '../../dev/api/familyClient';
import { issuePairingCode, joinFamily } from '../../dev/api/familyMembers';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';
import { generateEmail } from '../support/startBackend';

test("a typed code connects a child's device, until a parent signs it out", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const tablet = await openDevice();
  await getButton(tablet, /^Connect a child's device/).click();
  await getField(tablet, 'Code').fill('0000-0000-0000');
  await getButton(tablet, 'Connect').click();
  await expect(getText(tablet, 'Code incorrect or expired')).toBeVisible();
  await getField(tablet, 'Code').fill((await issuePairingCode(family, ava.id)).toLowerCase());
  await getButton(tablet, 'Connect').click();
  await expect(getScreenTitle(tablet)).toHaveText('Hi, Ava');

  const parent = await openDevice({ email: family.email });
  await getButton(parent, 'Settings').click();
  await getButton(parent, /^Devices/).click();
  await getButton(parent, /used by Ava$/).click();
  await getButton(parent, 'Sign out').click();
  await expect(getButton(tablet, /^Connect a child's device/)).toBeVisible();
});

test('an invited parent who is in a bank is told why not, and can leave it', async ({
  backend,
  family,
  openDevice,
}) => {
  const parent = await backend.signIn();
  await joinFamily(family, parent);
  const otherFamily = await createFamily(await backend.signIn(), { bankName: 'Oak Bank' });
  await otherFamily.requestJson('POST', '/invitations', { email: parent.email });

  const page = await openDevice({ email: parent.email });
  await expect(getText(page, 'because you already have a bank')).toBeVisible();
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');

  await getButton(page, 'Settings').click();
  await getButton(page, /^Grown-ups/).click();
  await getButton(page, 'Leave this bank').click();
  await getButton(page, 'Leave').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await family.pullRows('members')).toHaveLength(1);
});

test('a double tap on Approve does not approve the next request', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const request = { childId: ava.id, kind: 'GOAL', amountMinor: 500 };
  await family.upsertRows('requests', [{ ...request, note: 'Kite' }]);
  await family.upsertRows('requests', [{ ...request, note: 'Drum' }]);
  const page = await openDevice({ email: family.email });

  await getButton(page, 'Approve Kite for Ava').dblclick({ delay: 100 });
  await expect(getText(page, 'Kite')).toBeHidden();
  await expect(getButton(page, 'Approve Drum for Ava')).toBeEnabled();
});

test('declining an invitation that arrives during Setup keeps what was typed', async ({
  family,
  openDevice,
}) => {
  const email = generateEmail();
  const page = await openDevice({ email });
  await getField(page, 'Bank name').fill('Oak Bank');
  await family.requestJson('POST', '/invitations', { email });
  // Returning to the tab refetches at once, without waiting for the poll interval.
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));

  await getButton(page, 'No, start my own bank').click();
  await expect(getField(page, 'Bank name')).toHaveValue('Oak Bank');
});
