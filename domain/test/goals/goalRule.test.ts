import { listOpenGoals } from '../../src/bank/queries';
import { goalSchema, MAX_GOAL_POSITION } from '../../src/goals/goal';
import { TestBank } from '../support/TestBank';

let family;

beforeEach(() => {
  family = new TestBank();
  family.lodge(family.ava.savings, 5000);
});

const buyGoal = (id) => family.submit('goals', { id, boughtOn: family.today });

test('a new goal comes last in priority', () => {
  family.addGoal('Kite', 2000);
  family.addGoal('Bike', 20_000);
  expect(listOpenGoals(family.bank, family.ava.id).map(({ name }) => name)).toEqual([
    'Kite',
    'Bike',
  ]);
});

test('a goal added after the highest position is a row that devices can read', () => {
  family.save('goals', { id: family.addGoal('Kite', 2000), position: MAX_GOAL_POSITION });
  const id = family.addGoal('Bike', 20_000);
  expect(goalSchema.safeParse(family.bank.goals.get(id)).success).toBe(true);
});

test('two parents recording the purchase withdraw once', () => {
  const id = family.addGoal('Kite', 2000);
  buyGoal(id);
  buyGoal(id);
  expect(family.getBalanceMinor(family.ava.savings)).toBe(3000);
});

test('a goal cannot be bought before Savings covers it', () => {
  expect(buyGoal(family.addGoal('Bike', 20_000)).reason).toBe('NOT_ENOUGH_MONEY');
});
