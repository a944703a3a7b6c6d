import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';

test('a save is written with strict durability', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  const durabilities = await page.evaluateHandle(() => {
    const recorded: string[] = [];
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes('/outbox/')) recorded.push(this.transaction.durability);
      return put.call(this, value, key);
    };
    return recorded;
  });

  await getButton(page, 'Lodge for Ava').click();
  await getField(page, 'Amount').fill('5');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Can spend €5.00')).toBeVisible();

  expect(await durabilities.jsonValue()).toEqual(['strict']);
});
