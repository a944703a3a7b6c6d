import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../../dev/api/uploadFile';
import { setUpTestServer } from '../support/setUpTestServer';

const CSV = 'Date,Amount,Note\n2024-03-02,120,Gift\n2024-03-20,-3.25,Kite\n';

const server = setUpTestServer();
let family;
let accountId: string;

beforeEach(async () => {
  family = await server.createFamily();
  accountId = (await family.addChild('Ava')).savingsAccountId;
});

function importFile(file, query = '') {
  return uploadFile(family, `/imports?accountId=${accountId}&${query}`, file);
}

test('a file is imported by its own reading', async () => {
  expect((await importFile(CSV)).status).toBe(200);
  expect(await family.pullRows('accounts')).toContainEqual(
    expect.objectContaining({ id: accountId, balanceMinor: 11_675 }),
  );
});

test('a dry run gives the closing balance and writes nothing', async () => {
  const { body } = await importFile(CSV, 'dryRun=true');
  expect(body).toMatchObject({ importId: null, accounts: [{ closingBalanceMinor: 11_675 }] });
  expect(await family.pullRows('transactions')).toEqual([]);
});

test('one bad row gets a 422 with its line, and nothing is written', async () => {
  expect(await importFile(`${CSV}2024-03-21,five,\n`)).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/^Line 4/), problems: [{ line: 4 }] },
  });
  expect(await family.pullRows('transactions')).toEqual([]);
});

test('query parameters change the reading', async () => {
  const query =
    'columns=date&columns=ignore&columns=amount&dateOrder=DAY_FIRST&fixes=ROUND_AMOUNTS';
  const { body } = await importFile('01/02/2024,7,0.125\n', query);
  expect(body.rows).toMatchObject([{ date: '2024-02-01', amountMinor: 13 }]);
});

test('simultaneous imports of one file add its entries once', async () => {
  await Promise.all([importFile(CSV), importFile(CSV), importFile(CSV)]);
  expect(await family.pullRows('transactions')).toHaveLength(2);
});

test.each([{ deleted: true }, { date: '2023-01-01' }])(
  'an imported entry changed with %j is not imported again',
  async (fields) => {
    const file = 'Date,Amount\n2024-03-02,5\n';
    await importFile(file);
    const [{ id }] = await family.pullRows('transactions');
    await family.upsertRows('transactions', [{ id, ...fields }]);
    expect((await importFile(file)).body.newCount).toBe(0);
  },
);

test('a correction undoes an import whose months were calculated since', async () => {
  const { importId } = (await importFile(CSV)).body;
  await family.runInterest([accountId], '2024-03');
  const row = { id: importId, deleted: true, updatedAt: new Date().toISOString() };
  await family.requestJson('POST', '/corrections', {
    change: { changeId: randomUUID(), table: 'imports', row },
  });
  expect(await family.pullRows('transactions')).toEqual([]);
});

test('a file over the size limit gets a 413 that states the limit', async () => {
  const response = await server.fastify.inject({
    method: 'POST',
    url: `/imports?accountId=${accountId}`,
    headers: { ...family.headers, 'content-type': 'application/octet-stream' },
    payload: Buffer.alloc(20 * 1024 * 1024 + 1),
  });
  expect([response.statusCode, response.json().message]).toEqual([
    413,
    expect.stringContaining('20 MB'),
  ]);
});
