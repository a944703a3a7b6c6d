import assert from 'node:assert/strict';
import { summariseHistory } from '@bank/domain/ledger/summaries';
import { calculateMonthlyInterest, shiftDate, sumTransactions, toThousandths } from './arithmetic';

function listLiveRows(rows, accountId: string) {
  return rows.filter((row) => row.accountId === accountId && !row.deleted);
}

const sumKind = (transactions, kind: string) =>
  Math.abs(sumTransactions(transactions.filter((row) => row.kind === kind)));

/** Balances are sums and never negative, and a month has at most one run, whose entries match it. */
export function checkLedgers(tables): void {
  for (const account of tables.accounts) {
    const transactions = listLiveRows(tables.transactions, account.id);
    const runs = listLiveRows(tables.interestRuns, account.id);
    const label = `accountId=${account.id}`;

    assert.equal(
      toThousandths(account.balanceMinor, account.scale),
      sumTransactions(transactions),
      `Wrong balance in ${label}`,
    );
    for (const date of new Set(transactions.map((row) => row.date))) {
      const balance = sumTransactions(transactions.filter((row) => row.date <= date));
      assert.ok(balance >= 0, `Negative balance on date=${date} in ${label}`);
    }

    assert.equal(
      new Set(runs.map((run) => run.month)).size,
      runs.length,
      `A month has two live runs in ${label}`,
    );
    for (const run of runs) {
      const posted = transactions.filter((row) => row.interestRunId === run.id);
      assert.deepEqual(
        [sumKind(posted, 'INTEREST'), sumKind(posted, 'BONUS')],
        [toThousandths(run.baseMinor, run.scale), toThousandths(run.bonusMinor, run.scale)],
        `The entries of month=${run.month} differ from its run in ${label}`,
      );
    }
    const orphans = transactions.filter(
      (row) => row.interestRunId && !runs.some((run) => run.id === row.interestRunId),
    );
    assert.deepEqual(orphans, [], `Interest without a live run in ${label}`);
  }
}

function checkInterestRule(run, accountType: string, transactionsToDate): void {
  const inMonth = transactionsToDate.filter((row) => row.date.startsWith(run.month));
  const balance = sumTransactions(transactionsToDate.filter((row) => row.interestRunId !== run.id));
  const isMoveToSavings = (row) => accountType === 'EVERYDAY' && row.counterpartId !== null;
  const earnsBonus =
    inMonth.some((row) => row.kind === 'LODGEMENT') &&
    !inMonth.some((row) => row.kind === 'WITHDRAWAL' && !isMoveToSavings(row));
  const cap = run.capMinor === null ? Infinity : toThousandths(run.capMinor, run.scale);

  assert.deepEqual(
    {
      run,
      base: toThousandths(run.baseMinor, run.scale),
      bonus: toThousandths(run.bonusMinor, run.scale),
    },
    {
      run,
      base: Math.min(cap, calculateMonthlyInterest(balance, run.baseRate, run.roundingScale)),
      bonus: earnsBonus ? calculateMonthlyInterest(balance, run.bonusRate, run.roundingScale) : 0,
    },
  );
}

/** The summaries that a device shows add up, and each run not shown as out of date follows the rule. */
export function checkSummaries({ bank, today }, tables): void {
  // After a move to an earlier time zone, an entry can be dated tomorrow.
  const lastMonth = shiftDate(today, 1).slice(0, 7);
  for (const ledger of bank.ledgers.values()) {
    const transactions = listLiveRows(tables.transactions, ledger.account.id);
    const summaries = summariseHistory(ledger, lastMonth);
    assert.equal(
      summaries.filter(({ run }) => run).length,
      listLiveRows(tables.interestRuns, ledger.account.id).length,
      'A live run is not shown',
    );

    for (const summary of summaries) {
      const toDate = transactions.filter((row) => row.date.slice(0, 7) <= summary.month);
      const inMonth = toDate.filter((row) => row.date.startsWith(summary.month));
      assert.deepEqual(summary, {
        ...summary,
        openingMills: sumTransactions(toDate) - sumTransactions(inMonth),
        lodgementsMills: sumKind(inMonth, 'LODGEMENT'),
        withdrawalsMills: sumKind(inMonth, 'WITHDRAWAL'),
        interestMills: sumKind(inMonth, 'INTEREST'),
        bonusMills: sumKind(inMonth, 'BONUS'),
        closingMills: sumTransactions(toDate),
      });
      if (summary.run && !summary.outOfDate)
        checkInterestRule(summary.run, ledger.account.type, toDate);
    }
  }
}
