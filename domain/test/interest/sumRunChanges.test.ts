import { sumRunChanges, sumRunChangesByMonth } from '../../src/interest/sumRunChanges';
import { TestBank } from '../support/TestBank';

/** Savings gets a new April and a redone May; Everyday gets a new May. */
function catchUpAfterSkippedMonth() {
  const testBank = new TestBank();
  testBank.lodge(testBank.ava.everyday, 12000, '2024-05-10');
  testBank.lodge(testBank.ava.savings, 100000, '2024-04-10');
  testBank.runMonth(testBank.ava.savings, '2024-05');
  return testBank.catchUp('2024-05').runChanges;
}

test('a redone run counts only by its difference', () => {
  expect(sumRunChanges(catchUpAfterSkippedMonth())).toEqual({
    newRunCount: 2,
    bonusCount: 2,
    baseMills: 2550,
    bonusMills: 930,
    redoneRunCount: 1,
    adjustmentMills: 10,
    totalMills: 3490,
  });
});

test('months are summed over all accounts, oldest first', () => {
  expect(sumRunChangesByMonth(catchUpAfterSkippedMonth())).toMatchObject([
    { month: '2024-04', totalMills: 3330 },
    { month: '2024-05', totalMills: 160 },
  ]);
});
