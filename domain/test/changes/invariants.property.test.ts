import fc from 'fast-check';
import { EMPTY_BANK, listAllRows, putRows } from '../../src/bank/bank';
import { ROW_SCHEMAS } from '../../src/bank/rowSchemas';
import { mapTables } from '../../src/bank/tables';
import { addDays } from '../../src/calendar/day';
import { decideChange } from '../../src/changes/decideChange';
import {
  getCorrectionScope,
  getDependentScope,
  getDirectScope,
  RESIDENT_TABLES,
} from '../../src/changes/scope';
import { decideInterestCommand } from '../../src/interest/decideInterestCommand';
import { getBalanceMills } from '../../src/ledger/account';
import { summariseHistory } from '../../src/ledger/summaries';
import { getSignedMills } from '../../src/ledger/transaction';
import { applyEdits, buildChange, editArbitrary } from '../support/randomEdits';
import { OWNER, TestBank } from '../support/TestBank';

const OPTIONS = { seed: 1, numRuns: 60 };
const historyArbitrary = fc.array(editArbitrary, { minLength: 40, maxLength: 60 });

/** Two children, random edits before and after April is closed, and pocket money overdue. */
function buildFamily(history) {
  const family = new TestBank();
  family.addChild('Ben');
  applyEdits(family, history.slice(0, 25));
  family.catchUp('2024-04');
  applyEdits(family, history.slice(25));
  family.setToday(addDays(family.today, 10));
  return family;
}

function checkEachLedger(checkLedger) {
  fc.assert(
    fc.property(historyArbitrary, (history) =>
      buildFamily(history).bank.ledgers.forEach(checkLedger),
    ),
    OPTIONS,
  );
}

const sumMills = (transactions) => transactions.reduce((sum, row) => sum + getSignedMills(row), 0);

describe('after any sequence of changes', () => {
  test("an account's balance is the sum of its transactions", () => {
    checkEachLedger(({ account, transactions }) =>
      expect(getBalanceMills(account)).toBe(sumMills(transactions)),
    );
  });

  test('no end-of-day balance is negative', () => {
    checkEachLedger(({ transactions }) => {
      const balances = transactions.map(({ date }) =>
        sumMills(transactions.filter((row) => row.date <= date)),
      );
      expect(balances.filter((balance) => balance < 0)).toEqual([]);
    });
  });

  test('monthly summaries add up from zero to the balance', () => {
    checkEachLedger((ledger) => {
      let balance = 0;
      for (const summary of summariseHistory(ledger, '2024-06')) {
        balance +=
          summary.lodgementsMills -
          summary.withdrawalsMills +
          summary.interestMills +
          summary.bonusMills;
        expect(summary.closingMills).toBe(balance);
      }
      expect(balance).toBe(getBalanceMills(ledger.account));
    });
  });

  test('the rows pass their schemas and load into the same ledgers', () => {
    const property = fc.property(historyArbitrary, (history) => {
      const { bank } = buildFamily(history);
      const parsed = mapTables((table) =>
        bank[table].listAll().map((row) => ROW_SCHEMAS[table].parse(row)),
      );
      expect(putRows(EMPTY_BANK, parsed).ledgers).toEqual(bank.ledgers);
    });
    fc.assert(property, OPTIONS);
  });
});

describe('a bank loaded by scope decides like the whole bank', () => {
  function isInScope(table, row, { ids, liveTables, waitingRequests, ledgers }) {
    if (RESIDENT_TABLES.includes(table) || ids[table]?.includes(row.id)) return true;
    if (row.deleted) return false;
    if (liveTables.includes(table) || (waitingRequests && row.status === 'WAITING')) return true;
    const ledger = ledgers.find(({ accountIds }) => accountIds.includes(row.accountId));
    if (!ledger) return false;
    return table === 'transactions'
      ? row.date > ledger.afterDay
      : row.month >= ledger.afterDay.slice(0, 7);
  }

  function loadScopes(wholeBank, changes, getSecondScope) {
    const allRows = listAllRows(wholeBank);
    const selectRows = (scope) =>
      mapTables((table) => allRows[table]?.filter((row) => isInScope(table, row, scope)));
    const direct = putRows(EMPTY_BANK, selectRows(getDirectScope(changes)));
    return putRows(direct, selectRows(getSecondScope(direct)));
  }

  const getOutcome = (decision) => (decision.ok ? decision.rows : decision);

  // A cascade lists the same rows in the order in which each bank loaded them.
  const sortOutcome = (outcome) =>
    outcome.reason
      ? outcome
      : mapTables((table) =>
          outcome[table]?.toSorted((left, right) => left.id.localeCompare(right.id)),
        );

  test('for a batch of changes', () => {
    const property = fc.property(
      historyArbitrary,
      fc.array(fc.array(editArbitrary, { maxLength: 3 }), { minLength: 15 }),
      (history, batches) => {
        const family = buildFamily(history);
        for (const batch of batches) {
          const wholeBank = family.bank;
          const steps = applyEdits(family, batch);
          const changes = steps.map(({ change }) => change);
          let bank = loadScopes(wholeBank, changes, (direct) =>
            getDependentScope(direct, changes, family.nowMs),
          );
          for (const { change, decision: expected } of steps) {
            const decision = decideChange(bank, change, { actor: OWNER, nowMs: family.nowMs });
            expect(sortOutcome(getOutcome(decision))).toEqual(sortOutcome(getOutcome(expected)));
            bank = decision.bank ?? bank;
          }
        }
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('for a correction', () => {
    const decideCorrection = (bank, change, nowMs) => {
      let idCount = 0;
      const context = { actor: OWNER, nowMs, createId: () => `id-${++idCount}` };
      return sortOutcome(
        getOutcome(decideInterestCommand(bank, { type: 'CORRECT', change }, context)),
      );
    };
    const property = fc.property(
      historyArbitrary,
      fc.array(editArbitrary, { minLength: 10 }),
      (history, edits) => {
        const family = buildFamily(history);
        const { bank: wholeBank, nowMs } = family;
        for (const change of edits.map((edit) => buildChange(family, edit))) {
          const bank = loadScopes(wholeBank, [change], (direct) =>
            getCorrectionScope(direct, change, nowMs),
          );
          expect(decideCorrection(bank, change, nowMs)).toEqual(
            decideCorrection(wholeBank, change, nowMs),
          );
        }
      },
    );
    fc.assert(property, OPTIONS);
  });
});
