import fc from 'fast-check';
import { addDays } from '../../src/calendar/day';
import { listMonths } from '../../src/calendar/month';
import { createId, TestBank } from '../support/TestBank';

const MONTHS = listMonths('2023-12', '2024-05');

const entryArbitrary = fc.record({
  account: fc.constantFrom('everyday', 'savings'),
  kind: fc.constantFrom('LODGEMENT', 'WITHDRAWAL'),
  isTransfer: fc.boolean(),
  amountMinor: fc.integer({ min: 1, max: 5000 }),
  date: fc.integer({ min: 0, max: 180 }).map((offset) => addDays('2023-12-02', offset)),
});

const rateArbitrary = fc.integer({ min: 0, max: 2000 }).map((basisPoints) => basisPoints / 100);
const ratesArbitrary = fc.record({
  everydayRate: rateArbitrary,
  savingsRate: rateArbitrary,
  bonusRate: rateArbitrary,
});

const historyArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { maxLength: 10 }),
  monthlyRates: fc.array(ratesArbitrary, { minLength: MONTHS.length, maxLength: MONTHS.length }),
});

function toRow(family, { account, isTransfer, ...fields }) {
  return {
    accountId: family.ava[account],
    counterpartId: isTransfer ? createId() : null,
    ...fields,
  };
}

/** Enters the history and `extraEntries`, then runs each month at that month's rates. */
function buildFamily({ entries, monthlyRates }, extraEntries) {
  const family = new TestBank();
  family.lodge(family.ava.everyday, 100_000, '2023-12-01');
  family.lodge(family.ava.savings, 100_000, '2023-12-01');
  const ids = [...extraEntries, ...entries].map((entry) =>
    family.save('transactions', toRow(family, entry)),
  );
  MONTHS.forEach((month, index) => {
    family.updateFamily(monthlyRates[index]);
    family.catchUp(month);
  });
  return { family, firstId: ids[0] };
}

function describeLedgers(family) {
  return [...family.bank.ledgers.values()].map(({ account, transactions, runs }) => ({
    balanceMinor: account.balanceMinor,
    transactions: transactions
      .map(({ date, kind, amountMinor }) => `${date} ${kind} ${amountMinor}`)
      .sort(),
    runs: MONTHS.map((month) => {
      const { openingMinor, closingBeforeMinor, baseRate, bonusRate, bonusApplied } =
        runs.get(month);
      return { openingMinor, closingBeforeMinor, baseRate, bonusRate, bonusApplied };
    }),
  }));
}

describe('a corrected ledger equals one that was right from the start', () => {
  const OPTIONS = { seed: 1, numRuns: 60 };

  test('when a forgotten entry is added', () => {
    const property = fc.property(historyArbitrary, entryArbitrary, (history, entry) => {
      const { family } = buildFamily(history, []);
      family.correct(toRow(family, entry));
      expect(describeLedgers(family)).toEqual(
        describeLedgers(buildFamily(history, [entry]).family),
      );
    });
    fc.assert(property, OPTIONS);
  });

  test('when a wrong entry is deleted', () => {
    const property = fc.property(historyArbitrary, entryArbitrary, (history, entry) => {
      const { family, firstId } = buildFamily(history, [entry]);
      family.correct({ id: firstId, deleted: true });
      expect(describeLedgers(family)).toEqual(describeLedgers(buildFamily(history, []).family));
    });
    fc.assert(property, OPTIONS);
  });

  test('when a kind, amount and date are edited', () => {
    const property = fc.property(
      historyArbitrary,
      entryArbitrary,
      entryArbitrary,
      (history, wrong, { kind, amountMinor, date }) => {
        const { family, firstId } = buildFamily(history, [wrong]);
        family.correct({ id: firstId, kind, amountMinor, date });
        const expected = buildFamily(history, [{ ...wrong, kind, amountMinor, date }]).family;
        expect(describeLedgers(family)).toEqual(describeLedgers(expected));
      },
    );
    fc.assert(property, OPTIONS);
  });
});
