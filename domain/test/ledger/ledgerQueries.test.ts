import { listMonthTransactions } from '../../src/ledger/listMonthTransactions';
import { listRecentNotes } from '../../src/ledger/listRecentNotes';
import { searchLedger } from '../../src/ledger/searchLedger';
import { TestBank } from '../support/TestBank';

/** Each entry is [date, signed amountMinor, note]. */
function createLedger(entries) {
  const testBank = new TestBank();
  const accountId = testBank.ava.everyday;
  for (const [date, signedMinor, note] of entries) {
    const kind = signedMinor > 0 ? 'LODGEMENT' : 'WITHDRAWAL';
    testBank.save('transactions', {
      accountId,
      kind,
      amountMinor: Math.abs(signedMinor),
      date,
      note,
    });
  }
  return testBank.getLedger(accountId);
}

const ledger = createLedger([
  ['2024-04-30', 120000, 'Gran’s gift'],
  ['2024-05-01', -1250, 'Lego castle'],
  ['2024-05-31', 1200, 'Sold Lego'],
  ['2024-06-01', -300, 'Café'],
]);

test('listMonthTransactions lists the first to the last day, newest first', () => {
  const notes = listMonthTransactions(ledger, '2024-05').map(({ note }) => note);
  expect(notes).toEqual(['Sold Lego', 'Lego castle']);
});

describe('searchLedger', () => {
  test.each([
    [' ', ['Café', 'Sold Lego', 'Lego castle', 'Gran’s gift']],
    ['LEGO', ['Sold Lego', 'Lego castle']],
    ['castle lego', ['Lego castle']],
    ['cafe', ['Café']],
    ["gran's", ['Gran’s gift']],
    ['withdrawal', ['Café', 'Lego castle']],
    ['12', ['Sold Lego', 'Lego castle']],
    ['12.00', ['Sold Lego']],
    ['€12,50', ['Lego castle']],
    ['-12', ['Lego castle']],
    ['1,200', ['Gran’s gift']],
    ['.*', []],
  ])('%j finds %j', (query, expectedNotes) => {
    const results = searchLedger(ledger, query, '.');
    expect(results.map(({ transaction }) => transaction.note)).toEqual(expectedNotes);
  });

  test('the running balance counts rows that did not match', () => {
    const balances = searchLedger(ledger, 'lego', '.').map(({ balanceMills }) => balanceMills);
    expect(balances).toEqual([1_199_500, 1_187_500]);
  });
});

describe('listRecentNotes', () => {
  const LODGEMENTS = { kind: 'LODGEMENT', isTransfer: false };

  test('offers only notes of the same kind', () => {
    expect(listRecentNotes(ledger, LODGEMENTS)).toEqual(['Sold Lego', 'Gran’s gift']);
  });

  test('offers the five newest, without blanks or repeats', () => {
    const notes = ['a', 'b', 'c', 'd', 'tooth', '', 'e', 'Tooth'];
    const entries = notes.map((note) => ['2024-06-01', 100, note]);
    expect(listRecentNotes(createLedger(entries), LODGEMENTS)).toEqual([
      'Tooth',
      'e',
      'd',
      'c',
      'b',
    ]);
  });
});
