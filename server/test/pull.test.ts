import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { pullResponseSchema } from '@bank/domain/protocol/sync';
import { pairChildDevice } from '../../dev/api/familyMembers';
import { buildLodgement, pullPage, pushChanges } from '../../test/support/changes';
import { runConcurrently } from '../../test/support/runConcurrently';
import { formatCursor, parseCursor } from '../src/sync/cursor';
import { setUpTestServer } from './support/setUpTestServer';

const ROWS_PER_PAGE = 10;
const server = setUpTestServer({ limits: { rowsPerPage: ROWS_PER_PAGE } });
let family;
let ava;

beforeEach(async () => {
  family = await server.createFamily();
  ava = await family.addChild('Ava');
});

const listRows = (page) => TABLE_NAMES.flatMap((table) => page[table]);
const buildLodgements = (count, { savingsAccountId }) =>
  Array.from({ length: count }, () => buildLodgement(savingsAccountId, 100));

async function pullAllPages(client, since?) {
  const page = await pullPage(client, since);
  return page.more ? [page, ...(await pullAllPages(client, page.cursor))] : [page];
}

test('a cursor keeps its microseconds', () => {
  expect(formatCursor(1_718_452_800_000_007)).toBe('2024-06-15T12:00:00.000007Z');
  expect(parseCursor('2024-06-15T13:00:00.999007+01:00')).toBe(1_718_452_800_999_007);
});

test('a pull has exactly the fields of its schema', async () => {
  await pushChanges(family, buildLodgement(ava.savingsAccountId, 10_000));
  await family.runInterest([ava.savingsAccountId], '2024-05');
  const page = await pullPage(family);
  expect(pullResponseSchema.parse(page)).toEqual(page);
});

test('a pull returns only what changed after its cursor', async () => {
  const { cursor } = await pullPage(family);
  const change = buildLodgement(ava.savingsAccountId, 100);
  await pushChanges(family, change);
  const rows = listRows(await pullPage(family, cursor));
  expect(rows.map(({ id }) => id)).toEqual([ava.savingsAccountId, change.row.id]);
});

test('a pull with nothing new keeps its cursor', async () => {
  const { cursor } = await pullPage(family);
  const page = await pullPage(family, cursor);
  expect(page).toMatchObject({ cursor, more: false, reset: false });
  expect(listRows(page)).toEqual([]);
});

test('a page can end inside the rows of one write', async () => {
  await pushChanges(family, ...buildLodgements(25, ava));
  const pages = await pullAllPages(family);
  expect(pages.map((page) => listRows(page).length)).toEqual([10, 10, 10]);
  expect(new Set(pages.flatMap(listRows).map(({ id }) => id)).size).toBe(30);
});

test('only the first page lists the cursors of the later pages', async () => {
  await pushChanges(family, ...buildLodgements(25, ava));
  const [first, second, third] = await pullAllPages(family);
  expect(first.pageCursors).toEqual([first.cursor, second.cursor]);
  expect([second.pageCursors, third.pageCursors]).toEqual([[], []]);
});

test('a note with quotes, backslashes and line ends arrives unchanged', async () => {
  const note = '"},\\ \n\t🚲';
  await pushChanges(family, buildLodgement(ava.savingsAccountId, 100, { note }));
  expect(await family.pullRows('transactions')).toMatchObject([{ note }]);
});

test("a child's device pages past a sibling's rows", async () => {
  await pushChanges(
    family,
    ...buildLodgements(25, await family.addChild('Ben')),
    ...buildLodgements(1, ava),
  );
  const pages = await pullAllPages(await pairChildDevice(family, ava.id));
  expect(pages.flatMap((page) => page.transactions)).toMatchObject([
    { accountId: ava.savingsAccountId },
  ]);
});

test('during simultaneous writes, every finished pull has the entries of its balance', async () => {
  const writes = runConcurrently(3, async () => {
    for (const change of buildLodgements(20, ava)) await pushChanges(family, change);
  });
  let entryCount = 0;
  let balanceMinor = 0;
  let cursor;

  while (balanceMinor < 6000) {
    for (const page of await pullAllPages(family, cursor)) {
      entryCount += page.transactions.length;
      balanceMinor =
        page.accounts.find(({ type }) => type === 'SAVINGS')?.balanceMinor ?? balanceMinor;
      cursor = page.cursor;
    }
    expect(balanceMinor).toBe(entryCount * 100);
  }
  await writes;
});

test("a write reaches a device after the database's clock was set back", async () => {
  await server.database.query(
    'update family_clocks set last_stamp = last_stamp + 86400e6 where family_id = $1',
    [family.id],
  );
  await pushChanges(family, ...buildLodgements(1, ava));
  const { cursor } = await pullPage(family);
  await pushChanges(family, ...buildLodgements(1, ava));
  expect((await pullPage(family, cursor)).transactions).toHaveLength(1);
});

test.each(['2020-01-01T00:00:00Z', '2999-01-01T00:00:00Z'])(
  'the cursor %s, which the server never issued, restarts the pull',
  async (cursor) => {
    expect(await pullPage(family, cursor)).toMatchObject({
      reset: true,
      children: [{ id: ava.id }],
    });
  },
);

test('an entry made at 20:24 on 31 August in Kolkata stays in August', async () => {
  server.clock.setTime('2024-08-31T20:24:00+05:30');
  await family.upsertRows('families', [{ id: family.id, timeZone: 'Asia/Kolkata' }]);
  await pushChanges(family, buildLodgement(ava.savingsAccountId, 100, { date: '2024-08-31' }));
  expect(await family.pullRows('transactions')).toMatchObject([{ date: '2024-08-31' }]);
});
