import { LIMITS } from '../../src/limits';
import { countInterestOnlyDoublingMonths } from '../../src/simulator/doubling';
import {
  DEFAULT_SCENARIO,
  getInitialScenario,
  getScenarioBaseline,
} from '../../src/simulator/scenario';
import { listGuessStops, listSliderStops } from '../../src/simulator/sliderStops';
import { listTeachingCosts } from '../../src/simulator/teachingCost';
import { projectWhatIf } from '../../src/simulator/whatIf';
import { createSaver } from '../support/createSaver';
import { TestBank } from '../support/TestBank';

function getAvaBaseline(family) {
  return getScenarioBaseline(family.bank, family.ava.id, family.today);
}

function projectScenario(family, fields) {
  return projectWhatIf(getAvaBaseline(family), { ...DEFAULT_SCENARIO, ...fields });
}

function findDoubling(family, fields) {
  return projectScenario(family, fields).doubling;
}

/** Posts pocket money and interest through May 2025, and returns the Savings balance. */
function postTwelveMonths(family) {
  family.setToday('2025-06-01');
  family.settleSchedules();
  family.catchUp('2025-05');
  return family.getBalanceMinor(family.ava.savings) * 10;
}

describe('projectWhatIf', () => {
  test('the curve without interest is the balance and one payment for each real payday', () => {
    // June has two paydays left, July four and August five.
    const { curves } = projectScenario(createSaver(), { monthCount: 3 });
    expect(curves.withoutInterest).toEqual([50_000, 55_000, 65_000, 77_500]);
  });

  test('a weekly amount equal to the real one changes nothing', () => {
    const family = createSaver();
    expect(projectScenario(family, { weeklyMills: 2_500 })).toEqual(projectScenario(family, {}));
  });

  test('a scenario equals the ledger of a family that really makes its changes', () => {
    const family = createSaver();
    const scenario = { weeklyMills: 4_000, purchaseMills: 20_000, baseRate: 60, monthCount: 12 };
    const projectedMills = projectScenario(family, scenario).finalMills.withInterest;

    family.save('schedules', { id: family.bank.schedules.listLive()[0].id, amountMinor: 800 });
    family.withdraw(family.ava.savings, 2_000);
    family.save('children', { id: family.ava.id, teachingRate: 5 });
    expect(postTwelveMonths(family)).toBe(projectedMills);
  });

  test('pocket money and interest that are overdue count in their own months', () => {
    const family = createSaver({ teachingRate: 5 });
    family.setToday('2024-09-10');
    const projectedMills = projectScenario(family, { monthCount: 9 }).finalMills.withInterest;
    expect(postTwelveMonths(family)).toBe(projectedMills);
  });

  test('starting a year later keeps the balance unchanged for twelve months', () => {
    const { lateStart } = projectScenario(createSaver(), { monthCount: 13 }).curves;
    expect(lateStart).toEqual([...Array(13).fill(50_000), 60_200]);
  });

  test.each([
    [true, 56_050],
    [false, 60_550],
  ])('with keepsCap=%s, the first month closes at %d mills', (keepsCap, expectedMills) => {
    const family = createSaver({ teachingRate: 10, teachingCapMinor: 100 });
    expect(projectScenario(family, { keepsCap, monthCount: 1 })).toMatchObject({
      finalMills: { withInterest: expectedMills },
      reachesCap: keepsCap,
    });
  });

  test('interest stops exactly at the balance limit', () => {
    const whatIf = projectScenario(createSaver(), {
      weeklyMills: 0,
      baseRate: 120,
      monthCount: 240,
    });
    expect(whatIf).toMatchObject({
      finalMills: { withInterest: LIMITS.balanceMills },
      reachesBalanceLimit: true,
    });
  });
});

test('a child with no money and no pocket money starts from an example weekly saving', () => {
  expect(getInitialScenario(getAvaBaseline(new TestBank())).weeklyMills).toBe(2_000);
});

describe('countInterestOnlyDoublingMonths', () => {
  function countMonthsAtRate(baseRate) {
    const baseline = getAvaBaseline(createSaver());
    return countInterestOnlyDoublingMonths(baseline, { ...DEFAULT_SCENARIO, baseRate });
  }

  test('interest of 5% a month doubles money in 15 months', () => {
    expect(countMonthsAtRate(60)).toBe(15);
  });

  test('a rate of zero never doubles money', () => {
    expect(countMonthsAtRate(0)).toBeNull();
  });
});

describe('the doubling of a scenario', () => {
  test('with pocket money, the balance doubles on a payday, even beyond the horizon', () => {
    expect(findDoubling(createSaver(), { monthCount: 3 }).day).toBe('2024-11-02');
  });

  test('money never doubles without interest or payments', () => {
    expect(findDoubling(createSaver(), { baseRate: 0, weeklyMills: 0 }).day).toBeNull();
  });

  test('an empty account has nothing to double', () => {
    expect(findDoubling(new TestBank(), {})).toBeNull();
  });
});

describe('slider stops', () => {
  test("include the child's real rate", () => {
    const stops = listSliderStops(getAvaBaseline(createSaver({ teachingRate: 1.23 })));
    expect(stops.baseRate).toContain(14.76);
  });

  test('allow a purchase of at most the balance', () => {
    const family = createSaver();
    family.lodge(family.ava.savings, 37);
    expect(listSliderStops(getAvaBaseline(family)).purchaseMills.pop()).toBe(50_370);
  });

  test('allow a guess above the answer', () => {
    const family = createSaver();
    const whatIf = projectScenario(family, {});
    const largestGuess = listGuessStops(whatIf).pop();
    expect(largestGuess).toBeGreaterThan(whatIf.finalMills.withInterest);
  });
});

describe('listTeachingCosts', () => {
  function listCosts(family, fields) {
    const child = {
      ...family.bank.children.get(family.ava.id),
      teachingFrom: '2024-06',
      ...fields,
    };
    return listTeachingCosts(family.bank, child, family.today);
  }

  test("the first year's cost is the interest that the ledger then posts", () => {
    const family = createSaver();
    const [{ totalMills }] = listCosts(family, { teachingRate: 5 });
    family.save('children', { id: family.ava.id, teachingRate: 5 });
    const lodgedMills = 50_000 + 50 * 2_500;
    expect(postTwelveMonths(family) - lodgedMills).toBe(totalMills);
  });

  test('a cap bounds the cost over one and three years', () => {
    const family = createSaver();
    family.updateFamily({ bonusRate: 0 });
    const costs = listCosts(family, { teachingRate: 10, teachingCapMinor: 200 });
    expect(costs.map(({ totalMills }) => totalMills)).toEqual([24_000, 72_000]);
  });
});
