import fc from 'fast-check';
import { createBackupHeader } from '../../src/backup/backupFormat';
import { BackupReader } from '../../src/backup/BackupReader';
import { selectBackupRows } from '../../src/backup/selectBackupRows';
import { EMPTY_BANK, putRows } from '../../src/bank/bank';
import { TABLE_NAMES } from '../../src/bank/tables';
import { isRefusal } from '../../src/changes/refusal';
import { getJobPaymentId, getJobRequestId } from '../../src/jobs/job';
import { getNewScheduleId } from '../../src/schedules/scheduleRule';
import { applyEdits, editArbitrary } from '../support/randomEdits';
import { createId, TestBank } from '../support/TestBank';

function selectTables({ bank }: TestBank) {
  const selectTable = (table) => [table, selectBackupRows(table, bank[table].listAll(), bank)];
  return JSON.parse(JSON.stringify(Object.fromEntries(TABLE_NAMES.map(selectTable))));
}

function createLines(tables) {
  const pages = TABLE_NAMES.map((table) => ({ table, rows: tables[table] }));
  return [
    createBackupHeader('2024-06-15T12:00:00.000Z'),
    ...pages.filter(({ rows }) => rows.length > 0),
    { rowCount: pages.flatMap(({ rows }) => rows).length },
  ];
}

/** Returns the restored bank, and throws the message of a refusal. */
function restoreLines(lines, nowMs: number) {
  const reader = new BackupReader({ familyId: createId(), ownerUserId: createId() }, nowMs);
  let bank = EMPTY_BANK;
  for (const line of lines) {
    const rows = reader.readLine(line);
    if (isRefusal(rows)) throw new Error(rows.message);
    bank = putRows(bank, rows);
  }
  const refusal = reader.finish();
  if (refusal) throw new Error(refusal.message);
  return bank;
}

const restoreFamily = (family: TestBank) =>
  restoreLines(createLines(selectTables(family)), family.nowMs);

function listLiveRows(bank) {
  const omitOwner = ({ familyId, authorId, ...row }) => row;
  const tables = TABLE_NAMES.filter((table) => table !== 'families');
  return tables.map(
    (table) => new Map(bank[table].listLive().map((row) => [row.id, omitOwner(row)])),
  );
}

test('any bank that the rules can produce is restored with the same live rows', () => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 10, maxLength: 30 });
  const property = fc.property(editsArbitrary, editsArbitrary, (earlierEdits, laterEdits) => {
    const family = new TestBank();
    family.addChild('Ben');
    applyEdits(family, earlierEdits);
    family.catchUp('2024-04');
    applyEdits(family, laterEdits);
    expect(listLiveRows(restoreFamily(family))).toEqual(listLiveRows(family.bank));
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

test('a new schedule after a restore does not take the id of an ended one', () => {
  const family = new TestBank();
  const id = getNewScheduleId(family.bank, family.ava.id);
  const terms = { amountMinor: 100, every: 'WEEK', startDate: '2024-06-01' };
  family.save('schedules', { id, childId: family.ava.id, ...terms });
  family.save('schedules', { id, deleted: true });
  expect(getNewScheduleId(restoreFamily(family), family.ava.id)).not.toBe(id);
});

test("a job's deleted payment is restored as deleted, so that week cannot pay again", () => {
  const family = new TestBank();
  const job = { id: createId(), title: 'Dishes', amountMinor: 100, repeat: 'WEEKLY' };
  const [childId, week] = [family.ava.id, '2024-06-03'];
  const request = { childId, kind: 'JOB', jobId: job.id, week, status: 'APPROVED' };
  family.save('jobs', job);
  family.save('requests', { id: getJobRequestId(job, childId, week), ...request });
  const paymentId = family.save('transactions', { id: getJobPaymentId(job, week), deleted: true });
  expect(restoreFamily(family).transactions.get(paymentId)).toMatchObject({ deleted: true });
});

describe('an altered backup', () => {
  const family = new TestBank();
  family.lodge(family.ava.everyday, 90_000, '2024-04-02');
  family.transfer(family.ava.everyday, 50_000, '2024-04-03');
  family.catchUp('2024-04');
  const terms = { amountMinor: 100, every: 'WEEK', startDate: '2024-06-01' };
  family.save('schedules', { childId: family.ava.id, ...terms });

  test.each([
    ['accounts', { balanceMinor: 1 }, 'a balance does not match'],
    ['accounts', { type: 'SAVINGS' }, 'one Everyday and one Savings'],
    ['accounts', { childId: createId() }, '(accounts) is not valid'],
    ['families', { savingsRate: 21 }, '(families) is not valid'],
    ['children', { createdAt: '0000-01-01T00:00:00.000Z' }, '(children) is not valid'],
    ['interestRuns', { baseMinor: 999 }, 'an interest entry does not match'],
    ['transactions', { date: '2024-04-20' }, 'a balance is out of range'],
    ['transactions', { date: '2030-01-01' }, '(transactions) is not valid'],
    ['transactions', { kind: 'INTEREST' }, 'an interest entry does not match'],
    ['transactions', { counterpartId: createId() }, 'halves of a transfer'],
    ['schedules', { paidThrough: null, nextPayday: '2024-06-01' }, 'paid twice'],
  ])('is refused when a row of %s has %j', (table, fields, cause) => {
    const tables = selectTables(family);
    Object.assign(tables[table][0], fields);
    expect(() => restoreLines(createLines(tables), family.nowMs)).toThrow(cause);
  });

  test.each([
    ['is cut short', (lines) => lines.slice(0, -1), 'incomplete'],
    ['repeats a page', (lines) => lines.toSpliced(3, 0, lines[2]), '(children) is not valid'],
    ['lacks a page', (lines) => lines.toSpliced(-2, 1), 'records are missing'],
    ['has a later version', (lines) => lines.with(0, { ...lines[0], version: 2 }), 'newer version'],
    ['has no header', (lines) => lines.slice(1), 'not a backup'],
  ])('is refused when it %s', (_name, alterLines, cause) => {
    const lines = alterLines(createLines(selectTables(family)));
    expect(() => restoreLines(lines, family.nowMs)).toThrow(cause);
  });
});
