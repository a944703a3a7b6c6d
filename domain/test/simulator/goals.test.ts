import { listOpenGoals } from '../../src/bank/queries';
import { createReorderEdits, createPurchaseUndoEdits } from '../../src/goals/goalEdits';
import { listGoalProgress } from '../../src/simulator/goalProgress';
import { createSaver } from '../support/createSaver';
import { createId, TestBank } from '../support/TestBank';

function listProgress(family) {
  return listGoalProgress(family.bank, family.ava.id, family.today);
}

test('the same money never counts towards two goals', () => {
  const family = createSaver();
  family.addGoal('Kite', 3_000);
  family.addGoal('Book', 2_500);
  family.addGoal('Ball', 500);
  expect(listProgress(family).map(({ savedMills, isReached }) => [savedMills, isReached])).toEqual([
    [30_000, true],
    [20_000, false],
    [0, false],
  ]);
});

test("a goal's date is the payday that covers it and all goals before it", () => {
  const family = createSaver();
  family.addGoal('Kite', 5_200);
  family.addGoal('Book', 500);
  expect(listProgress(family).map(({ targetDay }) => targetDay)).toEqual([
    '2024-06-22',
    '2024-07-06',
  ]);
});

test('interest day can reach a goal weeks before pocket money alone would', () => {
  const family = createSaver({ teachingRate: 10 });
  family.addGoal('Kite', 6_050);
  expect(listProgress(family)).toMatchObject([
    { targetDay: '2024-06-30', targetDayWithoutInterest: '2024-07-20' },
  ]);
});

test('a goal that is not reached within 20 years has no date', () => {
  const family = new TestBank();
  family.addGoal('Bike', 20_000);
  expect(listProgress(family)).toMatchObject([{ targetDay: null }]);
});

test('a goal moves past another that has the same position', () => {
  const family = new TestBank();
  family.addGoal('Kite', 100);
  family.save('goals', { id: family.addGoal('Book', 100), position: 1 });
  const goals = listOpenGoals(family.bank, family.ava.id);

  for (const { table, row } of createReorderEdits(goals, goals[1], 0)) family.save(table, row);
  expect(listOpenGoals(family.bank, family.ava.id).map(({ name }) => name)).toEqual([
    'Book',
    'Kite',
  ]);
});

test('undoing a purchase restores the money and the priority of the goal', () => {
  const family = createSaver();
  family.addGoal('Kite', 3_000);
  family.addGoal('Book', 2_500);
  const [kite] = listOpenGoals(family.bank, family.ava.id);
  family.save('goals', { id: kite.id, boughtOn: family.today });

  for (const { table, row } of createPurchaseUndoEdits(kite, createId())) family.save(table, row);
  expect(listProgress(family).map(({ goal, savedMills }) => [goal.name, savedMills])).toEqual([
    ['Kite', 30_000],
    ['Book', 20_000],
  ]);
});
