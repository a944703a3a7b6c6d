import {
  createUndoEdit,
  createUpdateEdit,
  findEntry,
  findRefusedEntry,
} from '../../src/ledger/entry';
import { getEntryLock } from '../../src/ledger/getEntryLock';
import { TestBank } from '../support/TestBank';

let testBank;
let entry;

beforeEach(() => {
  testBank = new TestBank();
  const id = testBank.lodge(testBank.ava.everyday, 2000, '2024-05-10');
  entry = findEntry(testBank.bank, id);
});

describe('createUpdateEdit', () => {
  test('returns null when nothing changed', () => {
    expect(createUpdateEdit(entry, { ...entry, note: ' ' }, 2)).toBeNull();
  });

  test('sends a changed amount with its scale', () => {
    const { row } = createUpdateEdit(entry, { ...entry, mills: 5000 }, 2);
    expect(row).toEqual({ id: entry.id, amountMinor: 500, scale: 2 });
  });

  test('omits an unchanged amount after a change of currency scale', () => {
    const { row } = createUpdateEdit(entry, { ...entry, note: 'Gift' }, 0);
    expect(row).toEqual({ id: entry.id, note: 'Gift' });
  });
});

test('undoing one delete twice restores the entry once', () => {
  testBank.save('transactions', { id: entry.id, deleted: true });
  testBank.save('transactions', createUndoEdit(entry, 2).row);
  testBank.save('transactions', createUndoEdit(entry, 2).row);
  expect(testBank.getBalanceMinor(entry.accountId)).toBe(2000);
});

test('an undo behind a refused delete does not double the entry', () => {
  testBank.withdraw(entry.accountId, 500);
  testBank.submit('transactions', { id: entry.id, deleted: true });
  const { reason } = testBank.submit('transactions', createUndoEdit(entry, 2).row);
  expect([reason, testBank.getBalanceMinor(entry.accountId)]).toEqual(['NOT_DELETED', 1500]);
});

describe('findRefusedEntry', () => {
  test('completes a refused edit from the stored row', () => {
    const change = testBank.createChange('transactions', { id: entry.id, note: 'Gift' });
    expect(findRefusedEntry(testBank.bank, change)).toEqual({ ...entry, note: 'Gift' });
  });

  test('gives a new id to an entry that was deleted since', () => {
    const change = testBank.createChange('transactions', { id: entry.id, note: 'Gift' });
    testBank.save('transactions', { id: entry.id, deleted: true });
    const expectedEntry = { ...entry, id: createUndoEdit(entry, 2).row.id, note: 'Gift' };
    expect(findRefusedEntry(testBank.bank, change)).toEqual(expectedEntry);
  });
});

describe('getEntryLock', () => {
  const days = ['2024-05-10', '2024-06-01'];

  test.each([
    [false, null],
    [true, { month: '2024-05', isCorrectable: true }],
  ])('with the other account closed, isTransfer=%s gives %j', (isTransfer, expectedLock) => {
    testBank.runMonth(testBank.ava.savings, '2024-05');
    const ledger = testBank.getLedger(entry.accountId);
    expect(getEntryLock(testBank.bank, ledger, { days, isTransfer })).toEqual(expectedLock);
  });

  test('an imported month is not correctable', () => {
    const ledger = testBank.getLedger(entry.accountId);
    const imported = { ...ledger, account: { ...ledger.account, interestPaidThrough: '2024-05' } };
    const lock = getEntryLock(testBank.bank, imported, { days, isTransfer: false });
    expect(lock).toEqual({ month: '2024-05', isCorrectable: false });
  });
});
