import fc from 'fast-check';
import { listChildLedgers, listChildren } from '../../src/bank/queries';
import { getSignedMills } from '../../src/ledger/transaction';
import { getCoinJars } from '../../src/simulator/coinJars';
import { addInterestToLayers, deductFromLayers, sumLayers } from '../../src/simulator/layers';
import { getStory } from '../../src/simulator/story';
import { applyEdits, editArbitrary } from '../support/randomEdits';
import { TestBank } from '../support/TestBank';

/** €100 at 10% a month for April and May: €10, and then €11. */
function createGrownSavings() {
  const family = new TestBank({ everydayRate: 0, bonusRate: 0 });
  family.save('children', { id: family.ava.id, teachingRate: 10, teachingFrom: '2024-04' });
  family.lodge(family.ava.savings, 10_000, '2024-04-10');
  family.catchUp('2024-05');
  return family;
}

function getLatestLayers(family) {
  const point = getStory(family.bank, family.ava.id, { through: family.today }).pop();
  return [point.putInMills, point.interestMills, point.compoundMills];
}

describe('getStory', () => {
  test('interest earned by earlier interest is interest on interest', () => {
    expect(getLatestLayers(createGrownSavings())).toEqual([100_000, 20_000, 1_000]);
  });

  test('a first bonus is plain interest, although it follows the interest row', () => {
    const family = new TestBank({ savingsRate: 20, bonusRate: 20 });
    family.lodge(family.ava.savings, 600_000, '2024-05-10');
    family.catchUp('2024-05');
    expect(getLatestLayers(family)).toEqual([6_000_000, 200_000, 0]);
  });

  test.each([
    [4_000, [60_000, 20_000, 1_000]],
    [10_500, [0, 15_000, 1_000]],
    [12_050, [0, 0, 500]],
  ])('a withdrawal of %d cents empties the layers from the bottom', (amountMinor, expected) => {
    const family = createGrownSavings();
    family.withdraw(family.ava.savings, amountMinor);
    expect(getLatestLayers(family)).toEqual(expected);
  });

  test('a transfer changes no layer, even when it moves interest', () => {
    const family = createGrownSavings();
    family.transfer(family.ava.savings, 12_100);
    expect(getLatestLayers(family)).toEqual([100_000, 20_000, 1_000]);
  });

  test('interest that is spent on the day it is paid leaves no negative layer', () => {
    const opening = { putInMills: 10_000, interestMills: 0, compoundMills: 0 };
    const closing = addInterestToLayers(deductFromLayers(opening, 10_400), 1_000, 2);
    expect(closing).toEqual({ putInMills: 0, interestMills: 600, compoundMills: 0 });
  });

  test('a short story has a point for each day, starting from zero', () => {
    const family = new TestBank();
    family.lodge(family.ava.savings, 500, '2024-06-14');
    const story = getStory(family.bank, family.ava.id, { through: '2024-06-15' });
    expect(story.map((point) => [point.day, point.putInMills])).toEqual([
      ['2024-06-13', 0],
      ['2024-06-14', 5_000],
      ['2024-06-15', 5_000],
    ]);
  });

  test('a long story has its first day, each month end and its last day', () => {
    const family = new TestBank();
    const story = getStory(family.bank, family.ava.id, {
      from: '2023-11-30',
      through: '2024-06-15',
    });
    expect(story.map(({ day }) => day.slice(5)).join(' ')).toBe(
      '11-30 12-31 01-31 02-29 03-31 04-30 05-31 06-15',
    );
  });
});

describe('the story of a random history', () => {
  function checkEachStory(checkStory) {
    const property = fc.property(fc.array(editArbitrary, { minLength: 40 }), (edits) => {
      const family = new TestBank({ everydayRate: 20, savingsRate: 20, bonusRate: 20 });
      applyEdits(family, edits.slice(0, 25));
      family.catchUp('2024-05');
      applyEdits(family, edits.slice(25));
      for (const { id } of listChildren(family.bank)) {
        const rows = listChildLedgers(family.bank, id).flatMap((ledger) => ledger.transactions);
        checkStory(getStory(family.bank, id, { through: family.today }), rows);
      }
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
  }

  test('sums to the balance on every day', () => {
    checkEachStory((story, rows) => {
      const balances = story.map(({ day }) =>
        rows.filter((row) => row.date <= day).reduce((sum, row) => sum + getSignedMills(row), 0),
      );
      expect(story.map(sumLayers)).toEqual(balances);
    });
  });

  test('has no negative layer', () => {
    checkEachStory((story) => {
      const amounts = story.flatMap(({ day, ...layers }) => Object.values(layers));
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    });
  });
});

describe('getCoinJars', () => {
  test('uses one round coin value for both jars, and marks the coins from interest', () => {
    const family = createGrownSavings();
    family.lodge(family.ava.everyday, 1_200);
    expect(getCoinJars(family.bank, family.ava.id)).toMatchObject({
      coinMills: 5_000,
      jars: { EVERYDAY: { coinCount: 2 }, SAVINGS: { coinCount: 24, interestCoinCount: 4 } },
    });
  });

  test('less than one coin is a remainder', () => {
    const family = createGrownSavings();
    family.lodge(family.ava.everyday, 1);
    expect(getCoinJars(family.bank, family.ava.id).jars.EVERYDAY).toMatchObject({
      coinCount: 0,
      hasRemainder: true,
    });
  });
});
