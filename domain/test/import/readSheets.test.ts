import { readSheets } from '../../src/import/readSheets';
import { readLines } from '../support/readLines';

function listEntries(lines, options?, scale?) {
  const { entries, problems } = readLines(lines, options, scale);
  expect(problems).toEqual([]);
  return entries.map(({ date, kind, mills }) => [date, kind, mills]);
}

const EXPECTED_ENTRIES = [
  ['2024-03-02', 'LODGEMENT', 1_020_000],
  ['2024-03-20', 'WITHDRAWAL', -3_250],
];

describe('layouts that give the same two entries', () => {
  test.each(
    Object.entries({
      'a signed amount': ['Date|Amount', '2024-03-02|1020', '2024-03-20|-3.25'],
      'units in headers': ['AMOUNT (€)|date', '1020|2024-03-02', '(3.25)|2024-03-20'],
      'a currency in a header': ['Date|Amount in EUR', '2 Mar 24|1020', '20 Mar 24|3.25-'],
      'no header': ['2024-03-02|Aunt|1020', '2024-03-20|Kite|-3.25'],
      'unknown headers': ['Päivä|Summa', '2.3.2024|1 020,00', '20.3.2024|−3,25'],
      'in and out columns': ['Date|Out|In', '3/2/2024|-|1,020', '3/20/2024|3.25|0'],
      'a negative out column': ['Date|Debit|Credit', '2024-03-02||1020', '2024-03-20|-3.25|'],
      'a kind column': ['Date|Type|Amount', '2024-03-02|Deposit|1020', '2024-03-20|DEBIT|3.25'],
      'an unnamed kind column': ['2024-03-02|in|1020', '2024-03-20|out|3.25'],
      'categories as kinds': ['Date|Type|Amount', '2024-03-02|Gift|1020', '2024-03-20|Toy|-3.25'],
      'a net column': ['Date|In|Out|Net', '2024-03-02|1020||1020', '2024-03-20||3.25|-3.25'],
      'CR and DR': ['Date|Amount', '2024-03-02|1,020.00 CR', '2024-03-20|3.25DR'],
      'a guarded minus': ['Date|Amount', '2024-03-02|1020 IDR', "2024-03-20|'-3.25"],
      'serial dates': ['Date|Amount', '45353|1020', '45371|-3.25'],
      'scientific notation': ['Date|Amount', '2024-03-02|1.02E+03', '2024-03-20|-3.25E+00'],
      'full-width digits': ['Date|Amount', '2024-03-02|１０２０．００', '2024-03-20|-3.25'],
      'a title': ['Bank|2024', 'Date|Amount', '|€', '2024-03-02|1020', '2024-03-20|-3.25'],
      'a repeated header': ['Date|Amount', '2024-03-02|1020', 'Date|Amount', '2024-03-20|-3.25'],
    }),
  )('%s', (_name, lines) => {
    expect(listEntries(lines)).toEqual(EXPECTED_ENTRIES);
  });

  test.each([
    'Total|1016.75|',
    '|1016.75|March total',
    '|1016.75|',
    '|1016.75|Balance at end of March',
    'Net change|-3.25|',
    '2024-03-31|1016.75|Closing balance',
    '2024-04-01|1016.75|Brought forward',
    '2024-04-01||',
  ])('the final row "%s" is skipped and reported', (row) => {
    const lines = ['Date|Amount|Note', '2024-03-02|1020|', '2024-03-20|-3.25|', row];
    expect(listEntries(lines)).toEqual(EXPECTED_ENTRIES);
    expect(readLines(lines).skippedRows).toMatchObject([{ line: 4 }]);
  });
});

describe('interest', () => {
  test.each([
    ['Monthly interest', 'INTEREST'],
    ['Bonus interest for March', 'BONUS'],
    ['Bonus for tidying', 'LODGEMENT'],
    ['Sold an interesting rock', 'LODGEMENT'],
    ['Interest-free loan', 'LODGEMENT'],
  ])('money in with the note "%s" is %s', (note, kind) => {
    const entries = listEntries(['Date|Amount|Note', `2024-03-31|1|${note}`]);
    expect(entries).toEqual([['2024-03-31', kind, 1000]]);
  });

  test.each([
    ['Deposit', 'LODGEMENT'],
    ['Interest', 'BONUS'],
  ])('beside the kind "%s", the kind "Bonus" is %s', (otherKind, expectedKind) => {
    const lines = ['Date|Amount|Type', `2024-03-31|1|${otherKind}`, '2024-03-31|5|Bonus'];
    expect(listEntries(lines)[1]).toEqual(['2024-03-31', expectedKind, 5000]);
  });

  test('an interest column adds an entry beside the deposit of its row', () => {
    expect(listEntries(['Date|Deposit|Interest', '2024-03-31|10|0.10'])).toEqual([
      ['2024-03-31', 'LODGEMENT', 10_000],
      ['2024-03-31', 'INTEREST', 100],
    ]);
  });

  test('a column of interest rates is not money', () => {
    expect(listEntries(['Date|Amount|Interest (%)', '2024-03-31|10|5'])).toHaveLength(1);
  });
});

describe('questions', () => {
  test.each([
    [
      'dateOrder',
      ['Date|Amount', '01/02/2024|5'],
      'MONTH_FIRST',
      ['2024-01-02', 'LODGEMENT', 5000],
    ],
    ['decimalMark', ['Date|Amount', '2024-01-02|1.234'], ',', ['2024-01-02', 'LODGEMENT', 1234000]],
    [
      'outKinds',
      ['Date|Amount|Type', '2024-01-02|5|Toy'],
      ['toy'],
      ['2024-01-02', 'WITHDRAWAL', -5000],
    ],
    [
      'columns',
      ['2024-01-02|7|5'],
      ['date', 'ignore', 'amount'],
      ['2024-01-02', 'LODGEMENT', 5000],
    ],
  ])('%s is asked for when ambiguous, and then obeyed', (option, lines, answer, expected) => {
    expect(readLines(lines).problems).toMatchObject([{ option }]);
    expect(listEntries(lines, { [option]: answer })).toEqual([expected]);
  });

  test('an unrecognised column of numbers beside money in is not dropped', () => {
    const lines = ['Date|Received|Frittered', '2024-01-02|5|', '2024-01-03||2'];
    expect(readLines(lines).problems).toMatchObject([{ option: 'columns' }]);
  });

  test('dates that start with a two-digit year are not read as day first', () => {
    const lines = ['Date|Amount', '24-01-04|1', '24-01-18|1', '24-02-01|1'];
    expect(readLines(lines).problems).toMatchObject([{ option: 'dateOrder' }]);
  });

  test('"1,234" needs no question in a currency without decimals', () => {
    expect(listEntries(['Date|Amount', '2024-01-02|1,234'], {}, 0)[0][2]).toBe(1_234_000);
  });
});

describe('bad rows', () => {
  test.each([
    ['2024-02-30|5|', 'The date "2024-02-30" cannot be read'],
    ['|5|Sweets', 'The date is missing'],
    ['|-5|Fishing net', 'The date is missing'],
    ['2024-02-30|-5|Balance bike', 'The date "2024-02-30" cannot be read'],
    ['1989-12-31|5|', 'is before 1 Jan 1990'],
    ['2024-06-16|5|', 'is in the future'],
    ['2024-03-02||Sweets', 'The amount is missing'],
    ['2024-03-02|#REF!|', 'The amount "#REF!" cannot be read'],
    ['2024-03-02|0.125|', 'Too many decimals'],
    ['2024-03-02|1000000.01|', 'at most 1,000,000'],
    ['2024-03-02|5|a\u0000', 'control characters'],
    [`2024-03-02|5|${'x'.repeat(101)}`, 'longer than 100 characters'],
    ['2024-03-02|1|020.00|Unquoted separator', 'more cells'],
  ])('%j is refused with its line and cause', (row, cause) => {
    const { problems } = readLines(['Date|Amount|Note', '2024-03-01|1.50|Gift', row]);
    expect(problems).toMatchObject([{ line: 3, message: expect.stringContaining(cause) }]);
  });

  test.each(['5|Purchase', '-5|Deposit'])('"%s" contradicts itself in a signed file', (cells) => {
    const { problems } = readLines(['Date|Amount|Type', '2024-03-01|-1|', `2024-03-02|${cells}`]);
    expect(problems).toMatchObject([{ line: 3, message: expect.stringContaining('sign') }]);
  });

  test('a bad first row of a file without a header is not taken for the header', () => {
    expect(readLines(['2024-02-30|5', '2024-03-01|5', '2024-03-02|5']).problems).toMatchObject([
      { line: 1 },
    ]);
  });
});

describe('fixes', () => {
  test.each([
    ['ROUND_AMOUNTS', '2024-03-02|-1.005|', [{ mills: -1010 }]],
    ['SHORTEN_NOTES', `2024-03-02|5|${'x'.repeat(101)}`, [{ note: 'x'.repeat(100) }]],
    ['SKIP_FUTURE', '2024-06-16|5|', []],
  ])('%s is offered, and applied on request', (fix, row, expected) => {
    const lines = ['Date|Amount|Note', '2024-03-01|1.50|', row];
    expect(readLines(lines).problems).toMatchObject([{ fix }]);
    expect(readLines(lines, { fixes: [fix] }).entries.slice(1)).toMatchObject(expected);
  });
});

test('"1.234" from a comma-separated file is asked about in a currency without decimals', () => {
  const rows = [{ line: 1, cells: ['2024-01-02', '1.234'] }];
  const sheet = { name: '', rows, impliedDecimalMark: '.' };
  const { problems } = readSheets([sheet], {}, { scale: 0, today: '2024-06-15' });
  expect(problems).toMatchObject([{ option: 'decimalMark' }]);
});
