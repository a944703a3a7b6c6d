import { listChildren } from '../../src/bank/queries';
import { decideImport } from '../../src/import/decideImport';
import { readLines } from '../support/readLines';
import { createId, OWNER, TestBank } from '../support/TestBank';

const HEADER = 'Date|Amount|Note';
const IDENTICAL_ROWS = [HEADER, '2024-01-06|2|Pocket money', '2024-01-06|2|Pocket money'];
const WITH_INTEREST = [HEADER, '2024-01-06|1200|Gift', '2024-03-31|12|Interest'];

let family: TestBank;

beforeEach(() => {
  family = new TestBank();
});

function importLines(lines, overrides = {}) {
  const options = { accountId: family.ava.savings, ...overrides };
  const context = { actor: OWNER, nowMs: family.nowMs, createId };
  return family.applyDecision(
    decideImport(family.bank, readLines(lines, options), options, context),
  );
}

function undoImport({ importId }) {
  const change = family.createChange('imports', { id: importId, deleted: true });
  return family.execute({ type: 'CORRECT', change });
}

const getSavings = () => family.getLedger(family.ava.savings);
const getSavingsMinor = () => family.getBalanceMinor(family.ava.savings);

describe('duplicates', () => {
  test('identical rows of a file are both kept', () => {
    importLines(IDENTICAL_ROWS);
    expect(getSavingsMinor()).toBe(400);
  });

  test('the same file again writes nothing', () => {
    importLines(IDENTICAL_ROWS);
    expect(importLines(IDENTICAL_ROWS).rows).toEqual({});
  });

  test('the same file again reports no closed months, even on request', () => {
    importLines(IDENTICAL_ROWS);
    const { outcome } = importLines(IDENTICAL_ROWS, { interestPaidThrough: '2024-04' });
    expect(outcome.accounts).toMatchObject([{ interestPaidThrough: null }]);
  });

  test('a longer version adds only what is new, a third identical row included', () => {
    importLines(IDENTICAL_ROWS);
    const { outcome } = importLines([...IDENTICAL_ROWS, IDENTICAL_ROWS[1], '2024-01-13|5|Gift']);
    expect(outcome).toMatchObject({ newCount: 2, duplicateCount: 2 });
  });

  test('an entry typed in the app matches one row of the file', () => {
    family.lodge(family.ava.savings, 200, '2024-01-06');
    expect(importLines([HEADER, '2024-01-06|2|', '2024-01-06|2|']).outcome.newCount).toBe(1);
  });

  test.each([{ amountMinor: 300 }, { deleted: true }])(
    'an imported entry changed with %j does not come back',
    (fields) => {
      importLines(IDENTICAL_ROWS);
      family.save('transactions', { id: getSavings().transactions[0].id, ...fields });
      expect(importLines(IDENTICAL_ROWS).outcome.newCount).toBe(0);
    },
  );

  test('a file that already has the edit of one identical row adds nothing', () => {
    importLines(IDENTICAL_ROWS);
    family.save('transactions', { id: getSavings().transactions[0].id, amountMinor: 300 });
    importLines([HEADER, '2024-01-06|3|Pocket money', IDENTICAL_ROWS[2]]);
    expect(getSavingsMinor()).toBe(500);
  });

  test('an entry that was edited to equal another row does not come back', () => {
    const lines = [HEADER, '2024-01-06|3|Pocket money', IDENTICAL_ROWS[2]];
    importLines(lines);
    family.save('transactions', { id: getSavings().transactions[0].id, amountMinor: 200 });
    expect(importLines(lines).outcome.newCount).toBe(0);
  });
});

describe('checks against the bank', () => {
  test('an overdraft names the line of its withdrawal', () => {
    const { problems } = importLines([HEADER, '2024-01-09|9|', '2024-01-08|-6|', '2024-01-07|5|']);
    expect(problems).toEqual([
      {
        line: 3,
        message: 'Not enough money in this account: it would be 1.00 short on 8 Jan 2024',
      },
    ]);
  });

  test('a withdrawal that leaves too little for a later one is an overdraft', () => {
    family.lodge(family.ava.savings, 500, '2024-01-01');
    family.withdraw(family.ava.savings, 500, '2024-03-01');
    expect(importLines([HEADER, '2024-02-01|-1|']).problems).toMatchObject([{ line: 2 }]);
  });

  test('a row in a calculated month is refused', () => {
    family.runMonth(family.ava.savings, '2024-02');
    const { problems } = importLines([HEADER, '2024-01-01|1|', '2024-02-01|1|']);
    expect(problems).toEqual([{ line: 3, message: expect.stringMatching(/^Month closed/) }]);
  });
});

describe('the balance column', () => {
  const header = 'Date|Amount|Balance';
  const [first, second, third] = ['2024-01-01|10|10', '2024-01-02|-3|7', '2024-01-03|5|12'];

  test.each([
    ['oldest first', [first, second, third]],
    ['newest first', [third, second, first]],
    ['shuffled', [second, first, third]],
  ])('passes for rows that are %s', (_order, rows) => {
    expect(importLines([header, ...rows]).ok).toBe(true);
  });

  test('names the first line that does not add up', () => {
    expect(importLines([header, first, '2024-01-02|-3|8', third]).problems).toEqual([
      { line: 3, message: 'The balance says 8.00, but the entries add up to 7.00' },
    ]);
  });

  test('may continue from the balance that the account has', () => {
    importLines([header, first]);
    expect(importLines([header, second, third]).ok).toBe(true);
  });

  test('adds an implied opening balance only on request', () => {
    const lines = [header, second, third];
    expect(importLines(lines).problems).toMatchObject([{ fix: 'ADD_OPENING_BALANCE' }]);
    importLines(lines, { fixes: ['ADD_OPENING_BALANCE'] });
    expect(getSavingsMinor()).toBe(1200);
  });

  test('lodges an "Opening balance" row that has no amount', () => {
    importLines([`${header}|Note`, '2024-01-01||10|Opening balance', second]);
    expect(getSavingsMinor()).toBe(700);
  });
});

describe('interest that the file paid', () => {
  test('catching up pays only the months after it', () => {
    importLines(WITH_INTEREST);
    family.catchUp('2024-05');
    expect([...getSavings().runs.keys()]).toEqual(['2024-04', '2024-05']);
  });

  test('a later month can be confirmed', () => {
    importLines(WITH_INTEREST, { interestPaidThrough: '2024-05' });
    expect(getSavings().account.interestPaidThrough).toBe('2024-05');
  });

  test.each(['2024-01', '2024-06'])('%s cannot be confirmed', (interestPaidThrough) => {
    expect(importLines(WITH_INTEREST, { interestPaidThrough }).ok).toBe(false);
  });

  test('pocket money that is due is posted with the import', () => {
    const schedule = { amountMinor: 100, every: 'WEEK', startDate: '2024-06-20' };
    family.save('schedules', { childId: family.ava.id, ...schedule });
    family.setToday('2024-07-01');
    importLines(IDENTICAL_ROWS, { accountId: family.ava.everyday, interestPaidThrough: '2024-06' });
    expect(family.getBalanceMinor(family.ava.everyday)).toBe(600);
  });
});

describe('routing', () => {
  test('one account name throughout does not override the chosen account', () => {
    importLines(['Date|Amount|Account', '2024-01-01|1|Everyday']);
    expect(getSavingsMinor()).toBe(100);
  });

  test("two account names go to the chosen child's two accounts", () => {
    importLines(['Date|Amount|Account', '2024-01-01|1|Spending', '2024-01-01|2|SAVINGS']);
    expect([family.getBalanceMinor(family.ava.everyday), getSavingsMinor()]).toEqual([100, 200]);
  });

  test('a child that the bank lacks is added', () => {
    importLines(['Date|Amount|Child', '2024-01-01|1|ava', '2024-01-01|2|Ben']);
    expect(listChildren(family.bank).map(({ name }) => name)).toEqual(['Ava', 'Ben']);
  });
});

describe('undo', () => {
  test('removes the entries and the interest since, and reopens the months', () => {
    const imported = importLines(WITH_INTEREST);
    family.catchUp('2024-05');
    undoImport(imported);
    expect(getSavings().account).toMatchObject({ balanceMinor: 0, interestPaidThrough: null });
  });

  test('lets the same file be imported again', () => {
    undoImport(importLines(IDENTICAL_ROWS));
    importLines(IDENTICAL_ROWS);
    expect(getSavingsMinor()).toBe(400);
  });

  test('is refused once the money has been spent', () => {
    const imported = importLines(IDENTICAL_ROWS);
    family.withdraw(family.ava.savings, 100);
    expect(undoImport(imported).reason).toBe('NOT_ENOUGH_MONEY');
  });
});
