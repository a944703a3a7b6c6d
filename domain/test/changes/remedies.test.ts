import { createChange } from '../../src/changes/createChange';
import {
  createMoveEdit,
  createRedateEdit,
  createRetryEdit,
  listRemedies,
} from '../../src/changes/remedies';
import { createId, TestBank } from '../support/TestBank';

function createEntryChange(testBank, fields) {
  const defaults = {
    accountId: testBank.ava.savings,
    kind: 'LODGEMENT',
    amountMinor: 500,
    scale: 2,
    date: testBank.today,
  };
  return testBank.createChange('transactions', { ...defaults, ...fields });
}

/** Submits `change`, which must be refused, and lists the remedies for the actual reason. */
function listRemediesAfterRefusal(testBank, change) {
  const decision = testBank.submit(change.table, change.row);
  expect(decision.ok).toBe(false);
  return listRemedies(testBank.bank, change, decision.reason, testBank.today);
}

describe('listRemedies', () => {
  test("offers only editing for today's overdraft", () => {
    const testBank = new TestBank();
    const change = createEntryChange(testBank, { kind: 'WITHDRAWAL' });
    expect(listRemediesAfterRefusal(testBank, change)).toEqual(['EDIT']);
  });

  test('offers a new date, a correction and editing for a new entry in a closed month', () => {
    const testBank = new TestBank();
    testBank.runMonth(testBank.ava.savings, '2024-05');
    const change = createEntryChange(testBank, { date: '2024-05-04' });
    expect(listRemediesAfterRefusal(testBank, change)).toEqual(['DATE_TODAY', 'CORRECT', 'EDIT']);
  });

  test('offers only a correction for a delete in a closed month', () => {
    const testBank = new TestBank();
    const id = testBank.lodge(testBank.ava.savings, 500, '2024-05-04');
    testBank.runMonth(testBank.ava.savings, '2024-05');
    const change = testBank.createChange('transactions', { id, deleted: true });
    expect(listRemediesAfterRefusal(testBank, change)).toEqual(['CORRECT']);
  });

  test("offers another child for a deleted child's entry", () => {
    const testBank = new TestBank();
    testBank.addChild('Ben');
    testBank.save('children', { id: testBank.ava.id, deleted: true });
    expect(listRemediesAfterRefusal(testBank, createEntryChange(testBank, {}))).toEqual([
      'MOVE_TO_CHILD',
    ]);
  });

  test('offers nothing for an edit of a deleted entry', () => {
    const testBank = new TestBank();
    const id = testBank.lodge(testBank.ava.savings, 500);
    testBank.save('transactions', { id, deleted: true });
    const change = testBank.createChange('transactions', { id, note: 'Birthday' });
    expect(listRemediesAfterRefusal(testBank, change)).toEqual([]);
  });
});

test('createRetryEdit gives a superseded change a timestamp that wins', () => {
  const testBank = new TestBank();
  const change = testBank.createChange('children', { id: testBank.ava.id, name: 'Eva' });
  testBank.setToday('2024-06-16');
  testBank.save('children', { id: testBank.ava.id, name: 'Ada' });
  expect(listRemediesAfterRefusal(testBank, change)).toEqual(['RETRY']);

  const retry = createChange(testBank.bank, createRetryEdit(change), createId(), testBank.nowMs);
  testBank.save(retry.table, retry.row);

  expect(testBank.bank.children.get(testBank.ava.id).name).toBe('Eva');
});

test.each([
  ['requests', { kind: 'SAVE', status: 'APPROVED', decidedOn: '2024-05-31' }, 600],
  ['goals', { name: 'Kite', emoji: '🪁', boughtOn: '2024-05-31' }, 400],
  ['schedules', { every: 'WEEK', savingsPercent: 100, startDate: '2024-05-31' }, 600],
])('a change to %s in a closed month can be dated today', (table, fields, expectedMinor) => {
  const testBank = new TestBank({ savingsRate: 0, bonusRate: 0 });
  const { id: childId, everyday, savings } = testBank.ava;
  testBank.lodge(everyday, 500, '2024-05-04');
  testBank.lodge(savings, 500, '2024-05-04');
  testBank.runMonth(savings, '2024-05');
  const change = testBank.createChange(table, { childId, amountMinor: 100, ...fields });
  expect(listRemediesAfterRefusal(testBank, change)).toEqual(['DATE_TODAY', 'RETRY']);

  testBank.save(table, createRedateEdit(change, testBank.today).row);

  expect(testBank.getBalanceMinor(savings)).toBe(expectedMinor);
});

test('createMoveEdit keeps the account type', () => {
  const testBank = new TestBank();
  const ben = testBank.addChild('Ben');
  const change = createEntryChange(testBank, {});
  testBank.save('children', { id: testBank.ava.id, deleted: true });

  const edit = createMoveEdit(testBank.bank, change, ben.id);
  testBank.save(edit.table, edit.row);

  expect(testBank.getBalanceMinor(ben.savings)).toBe(500);
});
