import { randomUUID } from 'node:crypto';
import { DEFAULT_RATES } from '@bank/domain/family/family';
import { issuePairingCode, joinFamily, pairChildDevice } from '../../dev/api/familyMembers';
import { buildChange, buildLodgement, pullPage, pushChanges } from '../../test/support/changes';
import { runConcurrently } from '../../test/support/runConcurrently';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

function buildSetup(fields?) {
  return buildChange('families', {
    bankName: 'Oak Bank',
    currency: 'EUR',
    timeZone: 'UTC',
    ...DEFAULT_RATES,
    ...fields,
  });
}

function buildChild(name) {
  return buildChange('children', {
    name,
    colour: '#123456',
    everydayAccountId: randomUUID(),
    savingsAccountId: randomUUID(),
  });
}

describe('Setup', () => {
  test('a cursor from before Setup continues into the new family and its owner', async () => {
    const user = await server.signIn();
    const { cursor, families, actor } = await pullPage(user);
    await pushChanges(user, buildSetup(), buildChild('Ava'));

    expect(families).toEqual([]);
    expect(await pullPage(user, cursor)).toMatchObject({
      reset: false,
      families: [{ bankName: 'Oak Bank', ownerUserId: actor.id }],
      members: [{ id: actor.id, role: 'OWNER', email: user.email }],
      children: [{ name: 'Ava' }],
    });
  });

  test("a second Setup adopts the first one's family and keeps its queued changes", async () => {
    const family = await server.createFamily();
    const { accepted } = await pushChanges(family, buildSetup(), buildChild('Ben'));
    expect(accepted.map(({ row }) => row)).toMatchObject([
      { id: family.id, bankName: 'Maple Bank' },
      { familyId: family.id, name: 'Ben' },
    ]);
  });

  test('simultaneous Setups make one family', async () => {
    const user = await server.signIn();
    await runConcurrently(4, (index) =>
      pushChanges(user, buildSetup(), buildChild(`Child ${index}`)),
    );
    const { families, children } = await pullPage(user);
    expect([families.length, children.length]).toEqual([1, 4]);
  });

  test("a Setup with another family's id is refused, and gives no access to it", async () => {
    const family = await server.createFamily();
    const otherUser = await server.signIn();

    const { rejected } = await pushChanges(
      otherUser,
      buildSetup({ id: family.id }),
      buildChild('Eve'),
    );

    expect(rejected).toMatchObject([{ reason: 'INVALID', field: 'id' }, { reason: 'NOT_FOUND' }]);
    expect((await pullPage(otherUser)).families).toEqual([]);
    expect(await pullPage(family)).toMatchObject({
      families: [{ bankName: 'Maple Bank' }],
      children: [],
    });
  });

  test('refused Setups do not block a valid one behind them', async () => {
    const { id } = await server.createFamily();
    const valid = buildSetup();
    const { accepted } = await pushChanges(
      await server.signIn(),
      buildSetup({ currency: 'XAU' }),
      buildSetup({ id }),
      valid,
    );
    expect(accepted).toMatchObject([{ row: { id: valid.row.id } }]);
  });
});

describe('DELETE /family', () => {
  async function dumpAllTables() {
    const [{ dump }] = await server.database.query(
      `select schema_to_xml('public', true, false, '') as dump`,
    );
    return dump;
  }

  test('leaves no row in any table that names the family, its users or their addresses', async () => {
    const family = await server.createFamily();
    const secondParent = await server.signIn();
    await joinFamily(family, secondParent);
    const ava = await family.addChild('Ava');
    await pushChanges(family, buildLodgement(ava.savingsAccountId, 10_000));
    await family.runInterest([ava.savingsAccountId], '2024-05');
    await family.upsertRows('jobs', [
      { childId: null, title: 'Dishes', amountMinor: 100, repeat: 'ONCE' },
    ]);
    await pairChildDevice(family, ava.id);
    await issuePairingCode(family, ava.id);
    await (
      await server.createFamily()
    ).requestJson('POST', '/invitations', { email: family.email });
    const userIds = (await family.pullRows('members')).map(({ id }) => id);
    const identifiers = [
      family.id,
      family.email,
      secondParent.email,
      ava.id,
      ava.savingsAccountId,
      ...userIds,
    ];
    const dumpBefore = await dumpAllTables();

    await family.requestJson('DELETE', '/family');

    const dumpAfter = await dumpAllTables();
    expect(identifiers.filter((text) => dumpBefore.includes(text))).toEqual(identifiers);
    expect(identifiers.filter((text) => dumpAfter.includes(text))).toEqual([]);
  });

  test('deletes the address of a user who never completed Setup', async () => {
    const user = await server.signIn();
    await user.requestJson('DELETE', '/family');
    expect(await dumpAllTables()).not.toContain(user.email);
  });

  test('accepts a JSON content type without a body', async () => {
    const family = await server.createFamily();
    const headers = { ...family.headers, 'Content-Type': 'application/json' };
    const response = await fetch(`${server.url}/family`, { method: 'DELETE', headers });
    expect(response.status).toBe(204);
  });

  test('leaves other families as they are', async () => {
    const other = await server.createFamily();
    const before = await pullPage(other);
    await (await server.createFamily()).requestJson('DELETE', '/family');
    expect(await pullPage(other)).toEqual(before);
  });

  test("another device's queue cannot bring the bank back", async () => {
    const family = await server.createFamily();
    const otherDevice = await server.signIn(family.email);
    await family.requestJson('DELETE', '/family');

    const response = await otherDevice.request('POST', '/sync', {
      upserts: [buildSetup({ id: family.id })],
    });

    expect(response.status).toBe(401);
    expect((await pullPage(await server.signIn(family.email))).families).toEqual([]);
  });
});
