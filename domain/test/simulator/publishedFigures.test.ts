import { countMonthsBetween, getMonth } from '../../src/calendar/month';
import { getBaseline } from '../../src/simulator/baseline';
import { listGoalProgress } from '../../src/simulator/goalProgress';
import { projectPlan } from '../../src/simulator/projection';
import { TestBank } from '../support/TestBank';

// `balances` maps a month count to the ledger's balance. The ledger rounds every month, so it can
// differ by cents from a source that uses the closed formula.
const CASES = [
  {
    // https://github.com/wwu-cs/MathInSocietyWWU, src/chap_two_simple_compound.ptx
    source: 'Math in Society (WWU edition), monthly table',
    account: { opening: 1000, annualRate: 3 },
    balances: {
      1: 1002.5,
      2: 1005.01,
      3: 1007.52,
      4: 1010.04,
      5: 1012.57,
      6: 1015.1,
      7: 1017.64,
      8: 1020.18,
      9: 1022.73,
      10: 1025.29,
      11: 1027.85,
      12: 1030.42,
    },
  },
  {
    source: 'Math in Society (WWU edition), certificate of deposit',
    account: { opening: 3000, annualRate: 6 },
    balances: {
      60: 4046.55,
      120: 5458.17,
      180: 7362.23,
      240: 9930.56,
      300: 13394.85,
      360: 18067.67,
      420: 24370.58,
    },
  },
  {
    // https://www.phroogal.com/terms/annual-percentage-yield/
    source: 'Phroogal glossary, APY example 2',
    account: { opening: 1000, annualRate: 6 },
    balances: { 12: 1061.68 },
  },
  {
    // https://www.ochosincoche.com/2019/11/15/bank-of-dad/
    source: 'Bank of Dad blog post, 2% a year',
    account: { opening: 50, annualRate: 2 },
    balances: { 1: 50.08, 12: 50.96 },
  },
  {
    source: 'Bank of Dad blog post, 5% a month',
    account: { opening: 50, teachingRate: 5 },
    balances: { 1: 52.5, 12: 89.79 },
  },
  {
    // https://github.com/MicrosoftDocs/query-docs, query-languages/dax/fv-function-dax.md
    source: 'Microsoft DAX FV docs',
    account: { opening: 500, annualRate: 6, monthlyDeposit: 200 },
    balances: { 10: 2581.4 },
  },
];

function createFamily({ opening, annualRate = 0, teachingRate = null, monthlyDeposit = 0 }) {
  const family = new TestBank({ savingsRate: annualRate, bonusRate: 0 });
  family.save('children', { id: family.ava.id, teachingRate });
  family.lodge(family.ava.savings, opening * 100);
  if (monthlyDeposit > 0) {
    family.save('schedules', {
      childId: family.ava.id,
      amountMinor: monthlyDeposit * 100,
      every: 'MONTH',
      startDate: '2024-06-16',
      savingsPercent: 100,
    });
  }
  return family;
}

test.each(CASES)('a projection reproduces $source', ({ account, balances }) => {
  const family = createFamily(account);
  const savings = family.getLedger(family.ava.savings);
  const projection = projectPlan(getBaseline(family.bank, savings, family.today, 420));

  const projected = Object.keys(balances).map(
    (monthCount) => projection[Number(monthCount) - 1].closingMills / 1000,
  );
  expect(projected).toEqual(Object.values(balances));
});

// https://github.com/MicrosoftDocs/query-docs, query-languages/dax/nper-function-dax.md
test('a goal is reached in month 60, as in the Microsoft DAX NPER docs', () => {
  const family = createFamily({ opening: 1000, annualRate: 12, monthlyDeposit: 100 });
  family.save('goals', {
    childId: family.ava.id,
    name: 'Car',
    emoji: '🚗',
    amountMinor: 1_000_000,
  });

  const [{ targetDay }] = listGoalProgress(family.bank, family.ava.id, family.today);
  expect(countMonthsBetween(getMonth(family.today), getMonth(targetDay)) + 1).toBe(60);
});
