import { readSheets } from '@bank/domain/import/readSheets';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import { readFileSheets } from '../../src/imports/readFileSheets';

const CSV = 'Date,Note,Amount\n2024-03-02,"Tante Zoé, €",1020.30\n2024-03-20,Kite,-3.25\n';
const EXPECTED_ENTRIES = [
  { date: '2024-03-02', note: 'Tante Zoé, €', mills: 1_020_300 },
  { date: '2024-03-20', note: 'Kite', mills: -3_250 },
];

async function readFile(file) {
  const sheets = await readFileSheets(Buffer.from(file));
  return readSheets(sheets, {}, { scale: 2, today: '2024-06-15' });
}

async function createWorkbook() {
  const createDateCell = (day) => ({ value: new Date(day), type: Date, format: 'dd/mm/yyyy' });
  const data = [
    ['Date', 'Note', 'Amount'],
    [createDateCell('2024-03-02'), 'Tante Zoé, €', 1020.1 + 0.2],
    [createDateCell('2024-03-20'), 'Kite', -3.25],
  ];
  const sheets = [
    { sheet: 'Cover', data: [['Our bank']] },
    { sheet: 'Ava', data },
  ];
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

async function alterWorkbook(pattern, replacement) {
  const parts = unzipSync(await createWorkbook());
  const path = 'xl/worksheets/sheet2.xml';
  parts[path] = strToU8(strFromU8(parts[path]).replace(pattern, replacement));
  return zipSync(parts);
}

describe('text files', () => {
  test.each(
    Object.entries({
      'UTF-8 with a byte-order mark': `\uFEFF${CSV}`,
      'UTF-16, little-endian': Buffer.from(`\uFEFF${CSV}`, 'utf16le'),
      'UTF-16, big-endian': Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16(),
      'decomposed accents': CSV.normalize('NFD'),
      'mixed line ends': CSV.replace('\n', '\r').replace('\n', '\r\n'),
      'spaces before quotes': CSV.replace(',"', ', "'),
      'a second column of notes': CSV.replace('Amount', 'Amount,Remarks').replace('.30', '.30,ok'),
      tabs: 'Date\tNote\tAmount\n2024-03-02\tTante Zoé, €\t1,020.30\n2024-03-20\tKite\t-3.25',
      'semicolons under a title with commas':
        'Ava, 2024\nDatum;Text;Betrag\n2.3.2024;Tante Zoé, €;1.020,30\n20.3.2024;Kite;-3,25',
    }),
  )('reads %s', async (_name, file) => {
    expect(await readFile(file)).toMatchObject({ entries: EXPECTED_ENTRIES, problems: [] });
  });

  test('line numbers count blank lines and line breaks within a cell', async () => {
    const { problems } = await readFile('Date,Note,Amount\n\n2024-03-02,"a\nb",1\n2024-03-03,c,x');
    expect(problems).toMatchObject([{ line: 5 }]);
  });

  test.each([
    ['a legacy encoding', Buffer.from(CSV, 'latin1'), 'Line 2: This is not UTF-8 text'],
    ['an unclosed quote', CSV.replace('Kite', '"Kite'), 'Line 3: A quotation mark'],
    ['an empty file', '', 'This file is empty'],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls file'],
    ['too many rows', 'a,b\n'.repeat(150_002), 'too many rows'],
    ['an endless row', ','.repeat(6_000_001), 'too many cells'],
    ['too many columns', CSV.replace('\n', `${',x'.repeat(100)}\n`), 'too many columns'],
  ])('refuses %s', async (_name, file, cause) => {
    await expect(readFile(file)).rejects.toThrow(cause);
  });
});

describe('workbooks', () => {
  test('reads the dates and numbers of the first sheet that has a table', async () => {
    expect(await readFile(await createWorkbook())).toMatchObject({
      entries: EXPECTED_ENTRIES,
      reading: { sheetNames: ['Cover', 'Ava'], sheet: 1 },
    });
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await createWorkbook();
    await expect(readFile(workbook.subarray(0, 500))).rejects.toThrow('damaged');
  });

  test('refuses a workbook that unpacks beyond the limit', async () => {
    const archive = zipSync(
      { 'xl/media/image.bmp': new Uint8Array(65 * 1024 * 1024) },
      { level: 1 },
    );
    await expect(readFile(archive)).rejects.toThrow('64 MB once unpacked');
  });

  test('refuses a small workbook with a cell in its last column', async () => {
    const workbook = await alterWorkbook('r="C3"', 'r="XFD3"');
    await expect(readFile(workbook)).rejects.toThrow('too many columns');
  });

  test('names a formula error in an amount', async () => {
    const workbook = await alterWorkbook(/r="C3".*?<\/v>/, 'r="C3" t="e"><v>#REF!</v>');
    const { problems } = await readFile(workbook);
    expect(problems).toMatchObject([{ line: 3, message: expect.stringContaining('#REF!') }]);
  });
});
