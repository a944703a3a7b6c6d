import { goOffline, goOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';

async function saveEntry(page, buttonName, fields) {
  await getButton(page, buttonName).click();
  for (const [name, value] of Object.entries(fields)) {
    await getField(page, name).fill(value);
  }
  await getButton(page, 'Save').click();
}

test('each refused change says why, and its action resolves it', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  const ben = await family.addChild('Ben');
  const accountId = ava.everydayAccountId;
  await family.addTransactions([
    { accountId, kind: 'LODGEMENT', amountMinor: 1000, date: '2024-05-01' },
  ]);
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await expect(getButton(page, /^Ava, total/)).toContainText('€10.00');

  await goOffline(page);
  await saveEntry(page, 'Withdraw for Ava', { Amount: '6', Note: 'Comic' });
  await saveEntry(page, 'Lodge for Ava', { Amount: '2', Date: '4/5/2024' });
  await saveEntry(page, 'Lodge for Ben', { Amount: '30' });
  await saveEntry(page, 'Lodge for Ben', { Amount: '400' });
  await expect(getText(page, '4 changes saved to send later')).toBeVisible();
  await family.addTransactions([
    { accountId, kind: 'WITHDRAWAL', amountMinor: 900, date: '2024-06-01' },
  ]);
  await family.runInterest([accountId], '2024-05');
  await family.upsertRows('children', [{ id: ben.id, deleted: true }]);
  await goOnline(page);
  await getButton(page, '4 changes need your attention').click();

  const overdraft = page.getByRole('group', { name: 'Withdrawal of €6.00' });
  await expect(overdraft).toContainText('Not enough money in this account');
  await getButton(overdraft, 'Edit and try again').click();
  await expect(getField(page, 'Note')).toHaveValue('Comic');
  await getField(page, 'Amount').fill('0.50');
  await getButton(page, 'Save').click();

  const lateEntry = page.getByRole('group', { name: 'Lodgement of €2.00' });
  await expect(lateEntry).toContainText('Ava · Everyday · 4 May 2024');
  await expect(lateEntry).toContainText('Month closed');
  await getButton(lateEntry, 'Date it today').click();

  await getButton(
    page.getByRole('group', { name: 'Lodgement of €30.00' }),
    'Move it to another child',
  ).click();
  await getButton(page.getByRole('dialog'), 'Ava').click();
  await getButton(page, 'Back').click();
  await getButton(page, '1 change needs your attention').click();

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await getButton(page, 'Done').click();

  // 10.00 - 9.00 + May's bonus of 0.01 - 0.50 + 2.00 + 30.00
  await expect(getButton(page, /^Ava, total/)).toContainText('€32.51');
  await expect
    .poll(() => family.pullRows('accounts'))
    .toContainEqual(expect.objectContaining({ id: accountId, balanceMinor: 3251 }));
});
