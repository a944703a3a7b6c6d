import { randomUUID } from 'node:crypto';
import { pushResponseSchema } from '@bank/domain/protocol/sync';
import {
  buildChange,
  buildLodgement,
  buildWithdrawal,
  pullBalanceMinor,
  pushChanges,
} from '../../test/support/changes';
import { runConcurrently } from '../../test/support/runConcurrently';
import { waitUntil } from '../../test/support/waitUntil';
import { lockFamily } from '../src/bank/withFamilyLock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let family;
let ava;
let accountId;

beforeEach(async () => {
  family = await server.createFamily();
  ava = await family.addChild('Ava');
  accountId = ava.everydayAccountId;
});

const listReasons = ({ rejected }) => rejected.map(({ reason }) => reason);

test('an accepted change returns the row exactly as a pull does', async () => {
  const change = buildLodgement(accountId, 2000, { note: 'Birthday 🎂 "quoted" \\ \'' });
  const { accepted } = await pushChanges(family, change);
  const [row] = await family.pullRows('transactions');
  expect(accepted).toEqual([{ changeId: change.changeId, table: 'transactions', row }]);
});

test('an accepted changeId is returned in the case in which it was sent', async () => {
  const changeId = '0190A1C2-7D10-7C3E-9A55-1F2E3D4C5B6A';
  const { accepted } = await pushChanges(family, { ...buildLodgement(accountId, 100), changeId });
  expect(accepted).toMatchObject([{ changeId }]);
});

test('a refused or malformed change does not block those behind it', async () => {
  const response = await pushChanges(
    family,
    null,
    { changeId: 'first', table: 'users', row: { id: 7 } },
    buildLodgement(accountId, 100, { note: 'nul \u0000' }),
    buildLodgement(accountId, 100, { note: 'half an emoji \ud83c' }),
    buildLodgement(accountId, 100, { date: '2024-06-16' }),
    buildLodgement(randomUUID(), 100),
    buildWithdrawal(accountId, 1),
    buildLodgement(accountId, 500),
  );

  expect(listReasons(pushResponseSchema.parse(response))).toEqual([
    'INVALID',
    'INVALID',
    'INVALID',
    'INVALID',
    'FUTURE_DATE',
    'NOT_FOUND',
    'NOT_ENOUGH_MONEY',
  ]);
  expect(await pullBalanceMinor(family, accountId)).toBe(500);
});

test('a rejection names the change, the row and the field', async () => {
  const change = buildLodgement(accountId, 1.5);
  const { rejected } = await pushChanges(family, change);
  expect(rejected).toMatchObject([
    { changeId: change.changeId, id: change.row.id, field: 'amountMinor' },
  ]);
});

describe('receipts', () => {
  test('a change sent many times, at once and within one batch, is applied once', async () => {
    const change = buildLodgement(accountId, 500);
    const responses = await runConcurrently(5, () => pushChanges(family, change, change));
    expect(responses.flatMap(({ accepted }) => accepted)).toHaveLength(10);
    expect(await pullBalanceMinor(family, accountId)).toBe(500);
  });

  test('a repeated change keeps its refusal, although it would now succeed', async () => {
    const withdrawal = buildWithdrawal(accountId, 500);
    await pushChanges(family, withdrawal, buildLodgement(accountId, 500));
    expect(listReasons(await pushChanges(family, withdrawal))).toEqual(['NOT_ENOUGH_MONEY']);
  });

  test('a typo from a fast clock can be corrected, and its retry does not bring it back', async () => {
    const typo = buildLodgement(accountId, 50_000, { updatedAt: '2024-06-16T12:00:00Z' });
    const edit = { id: typo.row.id, amountMinor: 500, updatedAt: '2024-06-15T12:00:00Z' };
    await pushChanges(family, typo, buildChange('transactions', edit));

    const { accepted } = await pushChanges(family, typo);

    expect(accepted[0].row.amountMinor).toBe(500);
    expect(await pullBalanceMinor(family, accountId)).toBe(500);
  });

  test('a receipt holds the verdict and never the row', async () => {
    const change = buildLodgement(accountId, 500, { note: 'Birthday' });
    await pushChanges(family, change);
    const receipts = await server.database.query('select verdict from receipts where id = $1', [
      change.changeId,
    ]);
    expect(receipts).toEqual([{ verdict: { ok: true } }]);
  });
});

describe('stored rows that a rule reads', () => {
  test('simultaneous withdrawals never overdraw', async () => {
    await pushChanges(family, buildLodgement(accountId, 500));
    const responses = await runConcurrently(30, () =>
      pushChanges(family, buildWithdrawal(accountId, 100)),
    );
    expect(responses.flatMap(({ accepted }) => accepted)).toHaveLength(5);
    expect(await pullBalanceMinor(family, accountId)).toBe(0);
  });

  test('a spent lodgement cannot be deleted, although later money covers it', async () => {
    const spent = buildLodgement(accountId, 800, { date: '2023-01-10' });
    await pushChanges(
      family,
      spent,
      buildWithdrawal(accountId, 800, { date: '2023-02-10' }),
      buildLodgement(accountId, 5000),
    );
    const response = await pushChanges(
      family,
      buildChange('transactions', { id: spent.row.id, deleted: true }),
    );
    expect(listReasons(response)).toEqual(['NOT_ENOUGH_MONEY']);
  });

  test('an edit of a deleted row is refused', async () => {
    const { row } = (await pushChanges(family, buildLodgement(accountId, 800))).accepted[0];
    await family.upsertRows('transactions', [{ id: row.id, deleted: true }]);
    const response = await pushChanges(
      family,
      buildChange('transactions', { id: row.id, note: 'Late' }),
    );
    expect(listReasons(response)).toEqual(['DELETED']);
  });

  test('editing a transfer changes both accounts', async () => {
    const transfer = buildWithdrawal(accountId, 300, { counterpartId: randomUUID() });
    await pushChanges(family, buildLodgement(accountId, 1000), transfer);
    await family.upsertRows('transactions', [{ id: transfer.row.id, amountMinor: 400 }]);
    expect(await pullBalanceMinor(family, accountId)).toBe(600);
    expect(await pullBalanceMinor(family, ava.savingsAccountId)).toBe(400);
  });

  test('deleting a child deletes the whole history', async () => {
    await pushChanges(family, buildLodgement(accountId, 10_000, { date: '1990-01-01' }));
    await family.runInterest([accountId], '1990-01');
    await family.upsertRows('children', [{ id: ava.id, deleted: true }]);
    for (const table of ['children', 'accounts', 'transactions', 'interestRuns']) {
      expect(await family.pullRows(table)).toEqual([]);
    }
  });

  test('a full family accepts edits but no new rows', async () => {
    await server.database.query(
      'update family_clocks set row_count = 999999 where family_id = $1',
      [family.id],
    );
    const last = buildLodgement(accountId, 100);
    await pushChanges(family, last);
    const edit = buildChange('transactions', { id: last.row.id, amountMinor: 200 });

    const response = await pushChanges(family, buildLodgement(accountId, 100), edit);

    expect(listReasons(response)).toEqual(['LIMIT_REACHED']);
    expect(await pullBalanceMinor(family, accountId)).toBe(200);
  });
});

test('writes that wait for a locked family do not block another family', async () => {
  const other = await server.createFamily();
  const enqueueForFamily = jest.spyOn(server.context, 'enqueueForFamily');
  const transaction = await server.context.db.startTransaction().execute();
  await lockFamily(transaction, family.id);
  const waitingWrites = runConcurrently(20, () =>
    pushChanges(family, buildLodgement(accountId, 1)),
  );
  await waitUntil(() => enqueueForFamily.mock.calls.length === 20);

  await other.addChild('Ben');

  expect(await pullBalanceMinor(family, accountId)).toBe(0);
  await transaction.commit().execute();
  await waitingWrites;
  expect(await pullBalanceMinor(family, accountId)).toBe(20);
});

test("another family's use of the same row id and changeId changes only its own rows", async () => {
  const change = buildLodgement(accountId, 500);
  await pushChanges(family, change);
  const other = await server.createFamily();
  const { everydayAccountId } = await other.addChild('Ben');

  await pushChanges(other, {
    ...change,
    row: { ...change.row, accountId: everydayAccountId, amountMinor: 1 },
  });

  expect(await family.pullRows('transactions')).toMatchObject([{ amountMinor: 500 }]);
  expect(await other.pullRows('transactions')).toMatchObject([{ amountMinor: 1 }]);
});

test('back pay past the limit of a batch is refused, and does not block other changes', async () => {
  // Each schedule reaches back 12,584 days.
  const fields = { childId: ava.id, amountMinor: 1, every: 'MONTH', startDate: '1990-01-01' };
  const schedules = Array.from({ length: 8 }, () => buildChange('schedules', fields));
  const { rejected } = await pushChanges(family, ...schedules, buildLodgement(accountId, 100));
  expect(rejected).toMatchObject([{ changeId: schedules[7].changeId, reason: 'LIMIT_REACHED' }]);
});

test('an undo is accepted in a later batch than its delete', async () => {
  const original = buildLodgement(accountId, 2000);
  const { id } = original.row;
  await pushChanges(family, original, buildChange('transactions', { id, deleted: true }));
  await pushChanges(family, buildLodgement(accountId, 2000, { copyOfId: id }));
  expect(await pullBalanceMinor(family, accountId)).toBe(2000);
});

describe('the only new change in a resent batch is checked against the history', () => {
  async function pushAfterRepeat(change) {
    const repeated = buildLodgement(accountId, 1, { date: '2024-06-10' });
    await pushChanges(family, repeated);
    return pushChanges(family, repeated, change);
  }

  test('for an overdraft', async () => {
    await pushChanges(family, buildLodgement(accountId, 1000, { date: '2024-06-05' }));
    const { rejected } = await pushAfterRepeat(
      buildWithdrawal(accountId, 500, { date: '2024-06-01' }),
    );
    expect(rejected).toMatchObject([{ reason: 'NOT_ENOUGH_MONEY' }]);
  });

  test('for a closed month', async () => {
    await family.runInterest([accountId], '2024-05');
    const { rejected } = await pushAfterRepeat(
      buildLodgement(accountId, 500, { date: '2024-05-04' }),
    );
    expect(rejected).toMatchObject([{ reason: 'MONTH_CLOSED' }]);
  });
});
