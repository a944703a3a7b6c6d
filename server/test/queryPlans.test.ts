import { getDependentScope, getDirectScope } from '@bank/domain/changes/scope';
import { buildLodgement, pushChanges } from '../../test/support/changes';
import { claimReceipts } from '../src/bank/receipts';
import { withFamilyLock } from '../src/bank/withFamilyLock';
import { executeSql } from '../src/database/executeSql';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

/** Returns how many table rows and index entries this connection has scanned. */
async function countScannedTuples(db) {
  const statement = `
    select sum(pg_stat_get_xact_tuples_returned(oid)) as count
    from pg_class where relnamespace = 'public'::regnamespace`;
  const [{ count }] = await executeSql(db, statement, []);
  return count;
}

test("the reads for a new entry do not scan the family's history", async () => {
  const client = await server.createFamily();
  const { savingsAccountId } = await client.addChild('Ava');
  await pushChanges(
    client,
    ...Array.from({ length: 500 }, () => buildLodgement(savingsAccountId, 1)),
  );
  const [{ id: actorId }] = await client.pullRows('members');
  const change = buildLodgement(savingsAccountId, 1, { date: '2024-06-15' });

  const scannedCount = await withFamilyLock(server.context, client.id, async (family) => {
    const countBefore = await countScannedTuples(family.db);
    await claimReceipts(family, { actorId, kind: 'CHANGE' }, [change.changeId]);
    const bank = await family.loadBank(getDirectScope([change]));
    await family.loadBank(getDependentScope(bank, [change], server.clock.now().getTime()), bank);
    return (await countScannedTuples(family.db)) - countBefore;
  });

  expect(scannedCount).toBeGreaterThan(0);
  expect(scannedCount).toBeLessThan(20);
});

test("an old date in a batch loads only that child's history", async () => {
  const client = await server.createFamily();
  const { savingsAccountId: avaAccountId } = await client.addChild('Ava');
  const { savingsAccountId: benAccountId } = await client.addChild('Ben');
  await pushChanges(client, buildLodgement(avaAccountId, 1), buildLodgement(benAccountId, 1));
  const changes = [
    buildLodgement(avaAccountId, 1, { date: '2020-01-01' }),
    buildLodgement(benAccountId, 1, { date: '2024-06-15' }),
  ];

  const { transactions } = await withFamilyLock(server.context, client.id, async (family) => {
    const bank = await family.loadBank(getDirectScope(changes));
    return family.loadBank(getDependentScope(bank, changes, server.clock.now().getTime()), bank);
  });

  expect(transactions.listAll()).toMatchObject([{ accountId: avaAccountId }]);
});

test('no statement uses parallel workers, however cheap the planner thinks them', async () => {
  const plan = await server.context.db.transaction().execute(async (db) => {
    for (const setting of [
      'parallel_setup_cost',
      'parallel_tuple_cost',
      'min_parallel_table_scan_size',
    ]) {
      await executeSql(db, `set local ${setting} = 0`, []);
    }
    await executeSql(db, 'set local enable_seqscan = on', []);
    return executeSql(db, 'explain select sum(amount_minor) from transactions', []);
  });

  expect(JSON.stringify(plan)).not.toContain('Gather');
});
