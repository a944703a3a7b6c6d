import { randomUUID } from 'node:crypto';
import { addDays } from '@bank/domain/calendar/day';
import fc from 'fast-check';
import { pairChildDevice } from '../../../dev/api/familyMembers';
import { uploadFile } from '../../../dev/api/uploadFile';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function exportCsv(client, query = '') {
  const response = await client.request('GET', `/export.csv${query}`);
  return Buffer.from(await response.arrayBuffer()).toString();
}

describe('a family with two children', () => {
  let family;
  let ben;

  beforeAll(async () => {
    family = await server.createFamily();
    const accountId = (await family.addChild('Ava')).savingsAccountId;
    ben = await family.addChild('Ben');
    await family.addTransactions([
      { accountId, kind: 'LODGEMENT', amountMinor: 123_450, date: '2024-05-01', note: '=1+1' },
      { accountId, kind: 'WITHDRAWAL', amountMinor: 500, date: '2024-05-03', note: 'A "b", c' },
      { accountId: ben.everydayAccountId, kind: 'LODGEMENT', amountMinor: 1, date: '2024-05-02' },
    ]);
  });

  const header = '\uFEFFDate,Child,Account,Kind,Amount,Note\r\n';
  const benRow = '2024-05-02,Ben,Everyday,Lodgement,0.01,\r\n';

  test('the export has ISO dates, signed amounts and guarded notes, oldest first', async () => {
    expect(await exportCsv(family)).toBe(
      header +
        "2024-05-01,Ava,Savings,Lodgement,1234.50,'=1+1\r\n" +
        benRow +
        '2024-05-03,Ava,Savings,Withdrawal,-5.00,"A ""b"", c"\r\n',
    );
  });

  test('accountId selects one account', async () => {
    expect(await exportCsv(family, `?accountId=${ben.everydayAccountId}`)).toBe(header + benRow);
  });

  test("a child's device gets no sibling's rows", async () => {
    expect(await exportCsv(await pairChildDevice(family, ben.id))).toBe(header + benRow);
  });
});

const entryArbitrary = fc.record({
  accountIndex: fc.nat(3),
  type: fc.constantFrom('LODGEMENT', 'WITHDRAWAL', 'TRANSFER'),
  amountMinor: fc.oneof(fc.constant(1234), fc.integer({ min: 1, max: 9999 })),
  dayOffset: fc.nat(100),
  note: fc.oneof(
    fc.constantFrom('', 'Total', 'Interest', 'Opening balance', '=1+1', "'=1", '007'),
    fc.string({ unit: fc.constantFrom(...'aé🪁"\',;|=- \n\t1') }).map((text) => text.trim()),
  ),
});

async function createRandomFamily(currency, entries) {
  const family = await server.createFamily({ currency });
  const children = [await family.addChild('Ava'), await family.addChild('=Ben, "Jr"')];
  const accountIds = children.flatMap((child) => [child.everydayAccountId, child.savingsAccountId]);
  const funding = { kind: 'LODGEMENT', amountMinor: 500_000, date: '2024-03-01' };
  await family.addTransactions([
    ...accountIds.map((accountId) => ({ accountId, ...funding })),
    ...entries.map(({ accountIndex, type, dayOffset, ...fields }) => ({
      ...fields,
      accountId: accountIds[accountIndex],
      date: addDays(funding.date, dayOffset),
      ...(type === 'TRANSFER'
        ? { kind: 'WITHDRAWAL', counterpartId: randomUUID() }
        : { kind: type }),
    })),
  ]);
  await family.requestJson('POST', '/interest-runs/catch-up', { accountIds, month: '2024-04' });
  return family;
}

// The export names each row's child, account, kind and amount, and says "Transfer" only for a
// linked pair, so equal exports mean equal balances and equal bonuses.
test('an export imports into an empty bank as the same ledgers, and adds nothing to its own', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('EUR', 'JPY', 'KWD'),
    fc.array(entryArbitrary, { minLength: 20, maxLength: 40 }),
    async (currency, entries) => {
      const original = await createRandomFamily(currency, entries);
      const csv = await exportCsv(original);
      const copy = await server.createFamily({ currency });
      expect((await uploadFile(copy, '/imports', csv)).body).toMatchObject({ skippedCount: 0 });
      const sortRows = (text) => text.split('\r\n').sort();
      expect(sortRows(await exportCsv(copy))).toEqual(sortRows(csv));
      expect((await uploadFile(original, '/imports', csv)).body.newCount).toBe(0);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 8, endOnFailure: true });
});
