import { buildStatement } from '../../src/statements/buildStatement';
import { TestBank } from '../support/TestBank';

const family = new TestBank({ everydayRate: 0, bonusRate: 0 });
family.lodge(family.ava.everyday, 15_000, '2024-04-30');
family.lodge(family.ava.everyday, 2_000, '2024-05-01');
family.transfer(family.ava.everyday, 10_000, '2024-05-02');
family.withdraw(family.ava.everyday, 500, '2024-05-31');
family.lodge(family.ava.savings, 700, '2024-06-01');
family.catchUp('2024-05');

function buildPeriod(from, to) {
  const child = family.bank.children.get(family.ava.id);
  return buildStatement(family.bank, child, { from, to }, family.today);
}

test('a transfer counts as neither put in nor taken out', () => {
  expect(buildPeriod('2024-05', '2024-05').totals).toEqual({
    openingMills: 150_000,
    putInMills: 20_000,
    takenOutMills: 5_000,
    movedMills: 0,
    interestMills: 250,
    closingMills: 165_250,
  });
});

test("running balances start from the account's opening balance", () => {
  const [everyday] = buildPeriod('2024-05', '2024-05').accounts;
  expect(everyday.entries.map((entry) => entry.balanceMills)).toEqual([170_000, 70_000, 65_000]);
});

test("the current year's statement ends today", () => {
  expect(buildPeriod('2024-01', '2024-12')).toMatchObject({
    lastDay: '2024-06-15',
    totals: { closingMills: 172_250 },
  });
});
