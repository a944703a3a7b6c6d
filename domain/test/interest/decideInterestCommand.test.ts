import { getAutoInterestMonth, getInterestBacklog } from '../../src/interest/backlog';
import { summariseMonths } from '../../src/ledger/summaries';
import { createId, TestBank } from '../support/TestBank';

let family;
let everyday;
let savings;

beforeEach(() => {
  family = new TestBank();
  ({ everyday, savings } = family.ava);
});

const getRun = (accountId, month) => family.getLedger(accountId).runs.get(month);
const getBacklog = () => getInterestBacklog(family.bank, '2024-05');
const reopenMonth = (month) =>
  family.submit('interestRuns', { id: getRun(savings, month).id, deleted: true });

describe('a run', () => {
  test('posts 0.25 interest and 0.08 bonus on 100.00, dated the last day', () => {
    family.lodge(savings, 10_000, '2024-05-04');
    const posted = { date: '2024-05-31', note: 'Interest for May 2024' };
    expect(family.runMonth(savings, '2024-05').rows.transactions).toMatchObject([
      { kind: 'INTEREST', amountMinor: 25, ...posted },
      { kind: 'BONUS', amountMinor: 8, ...posted },
    ]);
  });

  test("appears in the month's summary", () => {
    family.lodge(savings, 10_000, '2024-05-04');
    family.lodge(savings, 2000, '2024-06-01');
    family.runMonth(savings, '2024-05');
    expect(summariseMonths(family.getLedger(savings), '2024-05', '2024-05')).toMatchObject([
      {
        openingMills: 0,
        lodgementsMills: 100_000,
        interestMills: 250,
        bonusMills: 80,
        closingMills: 100_330,
        calculated: true,
      },
    ]);
  });

  test('is stored even when it pays nothing', () => {
    expect(Object.keys(family.runMonth(savings, '2024-05').rows)).toEqual(['interestRuns']);
  });

  test('needs a completed month', () => {
    expect(family.runMonth(savings, '2024-06').reason).toBe('MONTH_NOT_COMPLETE');
  });

  test('needs an account of this family', () => {
    expect(family.runMonth(createId(), '2024-05').reason).toBe('NOT_FOUND');
  });

  test('is refused whole when one account already has it', () => {
    family.runMonth(savings, '2024-05');
    expect(
      family.execute({ type: 'RUN', accountIds: [everyday, savings], month: '2024-05' }).reason,
    ).toBe('ALREADY_CALCULATED');
  });

  test('is posted once for an account that is listed twice', () => {
    expect(
      family.execute({ type: 'RUN', accountIds: [savings, savings], month: '2024-05' }).runChanges,
    ).toHaveLength(1);
  });

  test('is forbidden to a child', () => {
    const command = { type: 'RUN', accountIds: [savings], month: '2024-05' };
    expect(family.execute(command, { id: family.ava.id, role: 'CHILD' }).reason).toBe('FORBIDDEN');
  });
});

describe('the bonus', () => {
  const isBonusApplied = (accountId) =>
    family.runMonth(accountId, '2024-05').runChanges[0].after.bonusApplied;

  test('needs a lodgement in the month', () => {
    family.lodge(savings, 10_000, '2024-04-30');
    expect(isBonusApplied(savings)).toBe(false);
  });

  test('is forfeited by a withdrawal', () => {
    family.lodge(everyday, 10_000, '2024-05-01');
    family.withdraw(everyday, 1, '2024-05-31');
    expect(isBonusApplied(everyday)).toBe(false);
  });

  test('is earned by both accounts after a transfer into Savings', () => {
    family.lodge(everyday, 10_000, '2024-05-01');
    family.transfer(everyday, 5000, '2024-05-02');
    expect([isBonusApplied(everyday), isBonusApplied(savings)]).toEqual([true, true]);
  });

  test('is forfeited by a transfer out of Savings', () => {
    family.lodge(savings, 10_000, '2024-05-01');
    family.transfer(savings, 5000, '2024-05-02');
    expect(isBonusApplied(savings)).toBe(false);
  });
});

describe('with 1,000.00 lodged in March', () => {
  let lodgementId;

  beforeEach(() => {
    lodgementId = family.lodge(savings, 100_000, '2024-03-10');
  });

  test('months with a balance and no transactions are waiting too', () => {
    expect(getBacklog().waitingMonths).toEqual(['2024-03', '2024-04', '2024-05']);
  });

  test('catching up compounds oldest first, and skips the unused account', () => {
    const runs = family.catchUp('2024-05').runChanges.map(({ after }) => after);
    expect(runs).toMatchObject([
      { month: '2024-03', closingBeforeMinor: 100_000, baseMinor: 250, bonusMinor: 83 },
      { month: '2024-04', closingBeforeMinor: 100_333, baseMinor: 251, bonusMinor: 0 },
      { month: '2024-05', closingBeforeMinor: 100_584, baseMinor: 251, bonusMinor: 0 },
    ]);
  });

  test('catching up twice writes nothing the second time', () => {
    family.catchUp('2024-05');
    expect(family.catchUp('2024-05').rows).toEqual({});
  });

  test('running March after May puts May out of date', () => {
    family.runMonth(savings, '2024-05');
    family.runMonth(savings, '2024-03');
    expect(getBacklog()).toEqual({ waitingMonths: ['2024-04'], outOfDateMonths: ['2024-05'] });
  });

  test('recalculating uses the stored rate, not the current one', () => {
    family.runMonth(savings, '2024-05');
    family.lodge(savings, 100_000, '2024-04-01');
    family.updateFamily({ savingsRate: 12 });
    family.execute({ type: 'RECALCULATE', accountIds: [savings], month: '2024-05' });
    expect(getRun(savings, '2024-05')).toMatchObject({ baseRate: 3, baseMinor: 500 });
  });

  test('reopening a month removes its interest and bonus', () => {
    family.runMonth(savings, '2024-03');
    reopenMonth('2024-03');
    expect(family.getBalanceMinor(savings)).toBe(100_000);
  });

  test('a month whose interest was spent cannot be reopened', () => {
    family.runMonth(savings, '2024-03');
    family.withdraw(savings, 100_333);
    expect(reopenMonth('2024-03').reason).toBe('NOT_ENOUGH_MONEY');
  });

  test('a correction reports each month before and after', () => {
    family.catchUp('2024-04');
    const { runChanges } = family.correct({ id: lodgementId, amountMinor: 200_000 });
    expect(runChanges.map(({ before, after }) => [before.baseMinor, after.baseMinor])).toEqual([
      [250, 500],
      [251, 502],
    ]);
  });

  test('a correction of a note replaces no run', () => {
    family.catchUp('2024-05');
    expect(family.correct({ id: lodgementId, note: 'Gift' }).runChanges).toEqual([]);
  });

  test('a correction may replace interest that was spent, if the final balances hold', () => {
    family.runMonth(savings, '2024-03');
    family.withdraw(savings, 100_333);
    family.correct({ id: lodgementId, amountMinor: 120_000 });
    expect(family.getBalanceMinor(savings)).toBe(120_400 - 100_333);
  });

  test('a correction is refused when the lower interest overdraws a later day', () => {
    family.runMonth(savings, '2024-03');
    family.withdraw(savings, 50_300);
    expect(family.correct({ id: lodgementId, amountMinor: 50_000 }).reason).toBe(
      'NOT_ENOUGH_MONEY',
    );
  });

  test('a teaching rate starts this month by default, so catching up uses the family rate', () => {
    family.save('children', { id: family.ava.id, teachingRate: 5 });
    expect(family.catchUp('2024-05').runChanges.map(({ after }) => after.baseRate)).toEqual([
      3, 3, 3,
    ]);
  });

  test('a run records the teaching rate and cap that it used', () => {
    family.save('children', {
      id: family.ava.id,
      teachingRate: 5,
      teachingFrom: '2024-03',
      teachingCapMinor: 2000,
    });
    family.runMonth(savings, '2024-03');
    expect(getRun(savings, '2024-03')).toMatchObject({
      teachingRate: 5,
      baseRate: 60,
      capMinor: 2000,
      baseMinor: 2000,
    });
  });
});

test.each([
  ['2024-06-03', '2024-04'],
  ['2024-06-04', '2024-05'],
])('on %s automatic interest may pay through %s', (today, month) => {
  expect(getAutoInterestMonth(today)).toBe(month);
});
