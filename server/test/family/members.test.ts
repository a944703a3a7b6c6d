import { DAY_MS } from '@bank/domain/calendar/durations';
import { LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { issuePairingCode, joinFamily, pairChildDevice } from '../../../dev/api/familyMembers';
import { pullPage } from '../../../test/support/changes';
import { openLiveSocket } from '../support/openLiveSocket';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let owner;
let parent;
let ava;

async function addParent() {
  const user = await server.signIn();
  await joinFamily(owner, user);
  return { ...user, userId: (await pullPage(user)).actor.id };
}

beforeEach(async () => {
  owner = await server.createFamily();
  ava = await owner.addChild('Ava');
  parent = await addParent();
});

const removeMember = (client, userId) => client.request('DELETE', `/members/${userId}`);

describe('removing a parent', () => {
  test('ends all their sessions', async () => {
    const secondDevice = await server.signIn(parent.email);
    await removeMember(owner, parent.userId);
    for (const device of [parent, secondDevice]) {
      expect((await device.request('GET', '/sync')).status).toBe(401);
    }
  });

  test('closes their open socket', async () => {
    const { readMessage, closeCode } = await openLiveSocket(parent);
    await readMessage();
    await removeMember(owner, parent.userId);
    expect(await closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
  });

  test('keeps their name and erases their address', async () => {
    await removeMember(owner, parent.userId);
    const { members } = await pullPage(owner);
    expect(members.find(({ id }) => id === parent.userId)).toMatchObject({
      deleted: true,
      name: parent.email.split('@')[0],
      email: null,
    });
  });

  test('invalidates their unused pairing code', async () => {
    const code = await issuePairingCode(parent, ava.id);
    await removeMember(owner, parent.userId);
    const response = await server.createClient().request('POST', '/auth/pairing', { code });
    expect(response.status).toBe(401);
  });

  test('makes their next sign-in a new user without a family', async () => {
    await removeMember(owner, parent.userId);
    const pull = await pullPage(await server.signIn(parent.email));
    expect(pull.families).toEqual([]);
    expect(pull.actor.id).not.toBe(parent.userId);
  });

  test('lets the owner invite them again', async () => {
    await removeMember(owner, parent.userId);
    await joinFamily(owner, await server.signIn(parent.email));
    expect(await owner.pullRows('members')).toHaveLength(2);
  });

  test('is forbidden to another second parent', async () => {
    expect((await removeMember(await addParent(), parent.userId)).status).toBe(403);
  });

  test('is forbidden to everyone when that parent is the owner', async () => {
    const [{ ownerUserId }] = await owner.pullRows('families');
    for (const client of [owner, parent]) {
      expect((await removeMember(client, ownerUserId)).status).toBe(403);
    }
  });
});

test('a second parent can leave', async () => {
  await removeMember(parent, parent.userId);
  expect(await owner.pullRows('members')).toMatchObject([{ role: 'OWNER' }]);
});

describe('the list of devices', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await pairChildDevice(owner, ava.id, 'Blue tablet');
  });

  const listDevices = async (client) => (await client.requestJson('GET', '/devices')).devices;
  const listRoles = async (client) =>
    (await listDevices(client)).map(({ actor }) => actor.role).sort();
  const findDevice = async (role) =>
    (await listDevices(owner)).find(({ actor }) => actor.role === role);

  test("gives the owner everyone's", async () => {
    expect(await listRoles(owner)).toEqual(['CHILD', 'OWNER', 'PARENT']);
  });

  test("gives a second parent their own and the children's", async () => {
    expect(await listDevices(parent)).toMatchObject([
      { actor: { id: parent.userId }, isCurrent: true },
      { actor: { id: ava.id }, isCurrent: false, name: 'Blue tablet' },
    ]);
  });

  test('omits the sessions that were idle for 90 days', async () => {
    server.clock.advanceTime(45 * DAY_MS);
    await pullPage(owner);
    server.clock.advanceTime(45 * DAY_MS);
    expect(await listRoles(owner)).toEqual(['OWNER']);
  });

  test('loses only the device that is signed out', async () => {
    await owner.requestJson('DELETE', `/devices/${(await findDevice('CHILD')).id}`);
    expect(await listRoles(owner)).toEqual(['OWNER', 'PARENT']);
  });

  test('closes the socket of the device that is signed out', async () => {
    const { readMessage, closeCode } = await openLiveSocket(tablet);
    await readMessage();
    await parent.requestJson('DELETE', `/devices/${(await findDevice('CHILD')).id}`);
    expect(await closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
  });

  test("does not let a second parent sign out the owner's device", async () => {
    const response = await parent.request('DELETE', `/devices/${(await findDevice('OWNER')).id}`);
    expect(response.status).toBe(403);
  });
});
