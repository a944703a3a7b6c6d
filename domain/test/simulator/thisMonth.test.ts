import { explainRun } from '../../src/simulator/explainRun';
import { countStreakMonths, forecastMonth } from '../../src/simulator/thisMonth';
import { getWithdrawalImpact } from '../../src/simulator/withdrawalImpact';
import { createSaver } from '../support/createSaver';
import { TestBank } from '../support/TestBank';

function forecastSavings(family) {
  return forecastMonth(family.bank, family.getLedger(family.ava.savings), family.today);
}

describe('forecastMonth', () => {
  test('includes the pocket money that is still to come this month', () => {
    expect(forecastSavings(createSaver())).toMatchObject({
      closingBeforeMills: 55_000,
      baseMills: 140,
      bonusMills: 50,
    });
  });

  test('names the payday that will earn the bonus', () => {
    const family = createSaver();
    family.setToday('2024-07-01');
    family.settleSchedules();
    expect(forecastSavings(family)).toMatchObject({
      bonusStatus: 'EARNED',
      qualifyingPayday: '2024-07-06',
    });
  });

  test('gives the bonus that a lodgement would earn', () => {
    const family = new TestBank();
    family.lodge(family.ava.savings, 120_000, '2024-05-10');
    expect(forecastSavings(family)).toMatchObject({
      bonusStatus: 'NO_LODGEMENT',
      bonusMills: 0,
      possibleBonusMills: 1_000,
    });
  });
});

describe('countStreakMonths on 15 June', () => {
  test.each([
    ['an unused account', [], [], 0],
    ['lodgements up to this month', ['04', '05', '06'], [], 3],
    ['no lodgement yet this month', ['04', '05'], [], 2],
    ['a month without a lodgement', ['03', '05', '06'], [], 2],
    ['an earlier withdrawal', ['04', '05', '06'], ['05'], 1],
    ['a withdrawal this month', ['04', '05', '06'], ['06'], 0],
  ])('with %s', (_title, lodgementMonths, withdrawalMonths, expectedCount) => {
    const family = new TestBank();
    const { savings } = family.ava;
    for (const month of lodgementMonths) family.lodge(savings, 500, `2024-${month}-01`);
    for (const month of withdrawalMonths) family.withdraw(savings, 100, `2024-${month}-02`);
    expect(countStreakMonths(family.getLedger(savings), family.today)).toBe(expectedCount);
  });
});

describe('getWithdrawalImpact', () => {
  function getImpact(family, fields) {
    const withdrawal = {
      accountId: family.ava.savings,
      mills: 5_000,
      date: family.today,
      ...fields,
    };
    return getWithdrawalImpact(family.bank, withdrawal, family.today);
  }

  test('knows the forfeited bonus before an amount is typed', () => {
    expect(getImpact(createSaver(), { mills: null }).forfeitedBonusMills).toBe(50);
  });

  test('a second withdrawal forfeits nothing more', () => {
    const family = createSaver();
    family.withdraw(family.ava.savings, 100);
    expect(getImpact(family, {}).forfeitedBonusMills).toBe(0);
  });

  test('a backdated withdrawal forfeits the bonus of its own month', () => {
    const family = new TestBank();
    family.lodge(family.ava.savings, 120_000, '2024-05-10');
    expect(getImpact(family, { date: '2024-05-20' }).forfeitedBonusMills).toBe(1_000);
  });

  test.each([
    [false, 1_000],
    [true, 0],
  ])('from Everyday with isTransfer=%s forfeits %d mills', (isTransfer, expectedMills) => {
    const family = new TestBank();
    family.lodge(family.ava.everyday, 120_000);
    const impact = getImpact(family, { accountId: family.ava.everyday, isTransfer });
    expect(impact.forfeitedBonusMills).toBe(expectedMills);
  });

  test('two weeks of saving delay the first unreached goal by two weeks', () => {
    const family = createSaver();
    family.addGoal('Ball', 1_000);
    family.addGoal('Bike', 6_000);
    expect(getImpact(family, {}).goalDelay).toMatchObject({ goal: { name: 'Bike' }, dayCount: 14 });
  });

  test('a withdrawal from Everyday delays no goal', () => {
    const family = createSaver();
    family.lodge(family.ava.everyday, 1_000);
    family.addGoal('Bike', 6_000);
    expect(getImpact(family, { accountId: family.ava.everyday }).goalDelay).toBeNull();
  });
});

describe('explainRun', () => {
  function runMay(childFields) {
    const family = new TestBank();
    family.save('children', { id: family.ava.id, teachingFrom: '2024-05', ...childFields });
    family.lodge(family.ava.savings, 13_000, '2024-05-10');
    family.withdraw(family.ava.savings, 1_000, '2024-05-12');
    family.catchUp('2024-05');
    return family;
  }

  function explainMay(family) {
    const ledger = family.getLedger(family.ava.savings);
    return explainRun(ledger, ledger.runs.get('2024-05'));
  }

  test('keeps the stored rate after the rate changes', () => {
    const family = runMay({ teachingRate: 5 });
    family.save('children', { id: family.ava.id, teachingRate: 1 });
    expect(explainMay(family)).toMatchObject({ terms: { teachingRate: 5 }, baseMills: 6_000 });
  });

  test('gives the amount before the cap', () => {
    const family = runMay({ teachingRate: 5, teachingCapMinor: 200 });
    expect(explainMay(family)).toMatchObject({ baseMills: 2_000, uncappedBaseMills: 6_000 });
  });

  test('names the withdrawal that forfeited the bonus', () => {
    expect(explainMay(runMay({ teachingRate: null }))).toMatchObject({
      possibleBonusMills: 100,
      forfeitingWithdrawal: { date: '2024-05-12' },
    });
  });
});
