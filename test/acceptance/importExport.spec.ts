import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { findAxeViolations } from '../support/accessibility/findAxeViolations';
import { signInOnPage } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';

const SHEET = [
  "Ava's money;;",
  'Date;What;Amount',
  '02/01/2024;Birthday;1.020,00',
  '03/02/2024;=1+1;-3,25',
  '01/03/2024;Interest;1,50',
  'Total;;1.018,25',
].join('\r\n');

async function chooseFile(page: Page, buttonName: string, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

async function previewSheet(page: Page) {
  await chooseFile(page, 'Choose a file', 'ava.csv', SHEET);
  await expect(getText(page, /Does the day or the month come first/)).toBeVisible();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(getText(page, '€1,018.25')).toBeVisible();
}

test('a parent imports, undoes, exports, deletes the bank and restores it', async ({
  family,
  backend,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const page = await openDevice({ email: family.email });

  await test.step('import', async () => {
    await page.goto(`/data/import?accountId=${ava.savingsAccountId}`);
    await previewSheet(page);
    await expect(getText(page, /Months up to March 2024/)).toBeVisible();
    expect(await findAxeViolations(page)).toEqual([]);
    await getButton(page, 'Import').click();
    await expect(getText(page, '3 entries imported')).toBeVisible();
  });

  await test.step('undo', async () => {
    await getButton(page, 'Undo ava.csv').click();
    await getButton(page, 'Undo import').click();
    await expect(getText(page, 'Import undone')).toBeVisible();
    expect(await family.pullRows('transactions')).toEqual([]);
  });

  await test.step('import again and export', async () => {
    await previewSheet(page);
    await getButton(page, 'Import').click();
    await expect(getButton(page, 'Undo ava.csv')).toBeVisible();
    await page.goto('/settings');
    await getButton(page, /^Export and backup/).click();
    const csv = await downloadFile(page, 'Export CSV');
    expect(csv.toString()).toContain("2024-02-03,Ava,Savings,Withdrawal,-3.25,'=1+1");
  });

  await test.step('back up, delete and restore', async () => {
    await page.goBack();
    await getButton(page, /^Delete all data/).click();
    const backup = await downloadFile(page, 'Save a backup');
    await getField(page, 'Bank name').fill('Maple Bank');
    await getButton(page, 'Delete all data').click();
    await signInOnPage(page, backend.inbox, family.email);
    await getButton(page, /^Restore a backup/).click();
    await chooseFile(page, 'Choose a backup', 'backup.jsonl.gz', backup);
    await getButton(page, 'Restore').click();
    await expect(getButton(page, /^Ava.*€1,018\.25/)).toBeVisible();
  });
});

test("a printed statement holds the figures, and users' text only as text", async ({
  family,
  openDevice,
}) => {
  const { id, savingsAccountId: accountId } = await family.addChild('Ava');
  const note = '<img src=x> & <b>Gran</b>';
  await family.addTransactions([
    { accountId, kind: 'LODGEMENT', amountMinor: 10_000, date: '2024-05-04', note },
  ]);
  await family.runInterest([accountId], '2024-05');
  const page = await openDevice({ email: family.email });
  await page.goto(`/child/${id}/statement`);
  await page.getByRole('radio', { name: 'A year' }).click();
  await page.getByRole('radio', { name: '2024' }).click();
  await getButton(page, 'Print or save as PDF').click();
  await page.emulateMedia({ media: 'print' });

  await expect(getText(page, note)).toBeVisible();
  await expect(getText(page, '€100.00 × 3% ÷ 12 = €0.25')).toBeVisible();
  await expect(page.getByRole('row', { name: 'At the end €0.00 €100.33 €100.33' })).toBeVisible();
  await expect(page.getByRole('img')).toHaveAccessibleName('Chart of the balance over time');
  await expect(getButton(page, 'Print or save as PDF')).toBeHidden();
});
