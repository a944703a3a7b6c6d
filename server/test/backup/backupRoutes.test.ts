import { gunzipSync, gzipSync } from 'node:zlib';
import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { uploadFile } from '../../../dev/api/uploadFile';
import { pullPage } from '../../../test/support/changes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let family;
let backup: Buffer;

beforeAll(async () => {
  family = await server.createFamily();
  const { id: childId, savingsAccountId } = await family.addChild('Ava');
  // More rows than one page of a backup holds.
  const csv = `Date,Amount,Note\n${'2024-01-02,1,\n'.repeat(250)}2024-01-31,2,Interest\n`;
  await uploadFile(family, `/imports?accountId=${savingsAccountId}`, csv);
  const schedule = { childId, amountMinor: 300, every: 'WEEK', startDate: '2024-06-08' };
  await family.upsertRows('schedules', [schedule]);
  await family.upsertRows('goals', [{ childId, name: 'Kite', emoji: '🪁', amountMinor: 900 }]);
  await family.upsertRows('jobs', [{ title: 'Dishes', amountMinor: 50, repeat: 'WEEKLY' }]);
  await family.upsertRows('requests', [{ childId, kind: 'SPEND', amountMinor: 100 }]);
  await family.runInterest([savingsAccountId], '2024-02');
  backup = Buffer.from(await (await family.request('GET', '/backup')).arrayBuffer());
});

async function restoreAsNewUser(file) {
  const user = await server.signIn();
  return { user, ...(await uploadFile(user, '/restore', file)) };
}

function listComparableRows(bank) {
  const omitOwner = ({ familyId, authorId, ...row }) => row;
  const { id, ownerUserId, ...settings } = bank.families[0];
  const tables = TABLE_NAMES.filter((table) => table !== 'families' && table !== 'members');
  return [settings, ...tables.map((table) => bank[table].map(omitOwner))];
}

test('a backup holds no e-mail address', () => {
  expect(gunzipSync(backup).toString()).not.toContain('@');
});

test('a backup is restored beside its original with every row the same', async () => {
  const { user } = await restoreAsNewUser(backup);
  expect(listComparableRows(await pullPage(user))).toEqual(
    listComparableRows(await pullPage(family)),
  );
});

test('the restoring user is the only current member, and the owner', async () => {
  const { user } = await restoreAsNewUser(backup);

  expect((await pullPage(user)).members).toMatchObject([
    { deleted: true },
    { role: 'OWNER', email: user.email, deleted: false },
  ]);
});

test('restored entries keep the name of their author', async () => {
  const { user } = await restoreAsNewUser(backup);
  const { members, transactions } = await pullPage(user);
  const [{ name }] = await family.pullRows('members');

  expect(members[0]).toMatchObject({ id: transactions[0].authorId, name });
});

test('a backup that was unpacked is restored too', async () => {
  expect((await restoreAsNewUser(gunzipSync(backup))).status).toBe(200);
});

test('a user who has a bank cannot restore over it', async () => {
  expect((await uploadFile(family, '/restore', backup)).status).toBe(409);
});

const alterBackup = (pattern, replacement) =>
  gunzipSync(backup).toString().replace(pattern, replacement);

function repeatRunUnderNewId(_match, prefix, run) {
  return `${prefix}${run},${JSON.stringify({ ...JSON.parse(run), id: family.id })}`;
}

test.each([
  ['a CSV file', () => 'Date,Amount\n', 'not a backup'],
  ['an empty file', () => '', 'not a backup'],
  ['an endless line', () => gzipSync(Buffer.alloc(8_000_000, 'x')), 'not a backup'],
  ['a truncated backup', () => backup.subarray(0, -200), 'cannot be unpacked'],
  ['an altered amount', () => alterBackup('"amountMinor":100,', '"amountMinor":9,'), 'balance'],
  ['a negative balance', () => alterBackup('"balanceMinor":', '"balanceMinor":-'), 'accounts'],
  [
    'a month with two runs',
    () => alterBackup(/("interestRuns","rows":\[)(\{.*?\})/, repeatRunUnderNewId),
    'calculated twice',
  ],
])('%s gets a 422 and leaves no bank', async (_name, createFile, cause) => {
  const { user, status, body } = await restoreAsNewUser(createFile());
  expect([status, body.message]).toEqual([422, expect.stringContaining(cause)]);
  expect((await pullPage(user)).families).toEqual([]);
});

test('pocket money continues after a restore without repeating a payday', async () => {
  const { user } = await restoreAsNewUser(backup);
  server.clock.setTime('2024-06-22T12:00:00Z');
  await server.runDueWork();
  const { transactions } = await pullPage(user);
  const paydays = transactions
    .filter(({ note }) => note === 'Pocket money')
    .map(({ date }) => date);
  expect(paydays).toEqual(['2024-06-08', '2024-06-15', '2024-06-22']);
});

test('a bank whose pocket money passed the balance limit can be restored', async () => {
  const owner = await server.createFamily();
  const { id: childId, savingsAccountId } = await owner.addChild('Ava');
  const csv = 'Date,Amount,Note\n2024-01-31,100000000000,Interest\n';
  await uploadFile(owner, `/imports?accountId=${savingsAccountId}`, csv);
  await owner.upsertRows('schedules', [
    { childId, amountMinor: 300, every: 'WEEK', startDate: '2024-06-15', savingsPercent: 100 },
  ]);
  const file = Buffer.from(await (await owner.request('GET', '/backup')).arrayBuffer());

  const { user } = await restoreAsNewUser(file);

  const { accounts } = await pullPage(user);
  expect(accounts.map(({ balanceMinor }) => balanceMinor)).toContain(10_000_000_000_300);
});
