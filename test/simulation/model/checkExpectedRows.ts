import assert from 'node:assert/strict';
import { toThousandths } from './arithmetic';
import type { ExpectedBank } from './ExpectedBank';

/** The entries that people and schedules made, one line each, so that a double shows as a line too many. */
function describeEntries(transactions): string[] {
  return transactions
    .filter((row) => !row.deleted && !row.interestRunId)
    .map((row) =>
      [row.accountId, row.date, row.kind, toThousandths(row.amountMinor, row.scale), row.note].join(
        ' ',
      ),
    )
    .sort();
}

function checkFields(table: string, expectedRows, storedRows): void {
  assert.equal(storedRows.length, expectedRows.length, `Unexpected row count in table=${table}`);
  for (const expectedRow of expectedRows) {
    const storedRow = storedRows.find((row) => row.id === expectedRow.id);
    assert.deepEqual({ table, ...storedRow }, { table, ...storedRow, ...expectedRow });
  }
}

/** The database holds the effect of each accepted change exactly once, and nothing else. */
export function checkExpectedRows(expected: ExpectedBank, tables): void {
  assert.deepEqual(
    describeEntries(tables.transactions),
    describeEntries([...expected.transactions.values()]),
  );
  checkFields('families', [expected.family], tables.families);
  for (const table of ['children', 'schedules', 'goals', 'jobs', 'requests']) {
    checkFields(table, [...expected[table].values()], tables[table]);
  }
  for (const { id, deleted } of tables.interestRuns) {
    assert.ok(deleted || !expected.reopenedRunIds.has(id), `The reopened run id=${id} is live`);
  }
}
