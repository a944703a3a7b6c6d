import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { buildChange, pullPage, pushChanges } from '../../../test/support/changes';
import { setUpTestServer } from '../support/setUpTestServer';
import { type AccessFixture, createAccessFixture, readFamilyState } from './createAccessFixture';
import { getRowId, TABLE_CASES } from './tableCases';

const PARENT_ROLES = ['owner', 'secondParent'];
const CASES = Object.entries(TABLE_CASES);
const CREATABLE_CASES = CASES.filter(([, { createRow }]) => createRow);

const server = setUpTestServer();
let fixture: AccessFixture;

async function resetFixture() {
  fixture = await createAccessFixture(server);
}

/** An update and a delete of Ava's row and of Ben's, and a new row for each of `createFor`. */
function createAllWrites(table: string, createFor = [fixture.ava, fixture.ben]) {
  const { patch, createRow } = TABLE_CASES[table];
  const ids = [fixture.ava, fixture.ben].map((child) => getRowId(fixture, table, child));
  const rows = [
    ...ids.map((id) => ({ id, ...patch })),
    ...ids.map((id) => ({ id, deleted: true })),
    ...(createRow ? createFor.map(createRow) : []),
  ];
  return rows.map((row) => buildChange(table, row));
}

test('the cases cover every synced table', () => {
  expect(new Set(Object.keys(TABLE_CASES))).toEqual(new Set(TABLE_NAMES));
});

describe('reading', () => {
  beforeAll(resetFixture);

  describe.each(CASES)('%s', (table, { rowCounts }) => {
    test.each([
      ['owner', rowCounts.parent],
      ['secondParent', rowCounts.parent],
      ['childDevice', rowCounts.child],
      ['otherOwner', 0],
      ['invitee', 0],
    ])("gives %s %d of the family's rows", async (role, expectedCount) => {
      const ownerPull = await pullPage(fixture.clients.owner);
      const familyRowIds = ownerPull[table].map(({ id }) => id);
      const pull = await pullPage(fixture.clients[role]);
      expect(pull[table].filter(({ id }) => familyRowIds.includes(id))).toHaveLength(expectedCount);
    });
  });
});

describe.each(PARENT_ROLES)('%s', (role) => {
  beforeAll(resetFixture);

  test.each(CASES)('changes a row of %s only if listed as a writer', async (table, tableCase) => {
    const { patch, writers = PARENT_ROLES } = tableCase;
    const change = buildChange(table, { id: getRowId(fixture, table, fixture.ava), ...patch });
    const { rejected } = await pushChanges(fixture.clients[role], change);
    expect(rejected).toHaveLength(writers.includes(role) ? 0 : 1);
  });

  test.each(CREATABLE_CASES)('creates a row of %s', async (table, { createRow }) => {
    const { rejected } = await pushChanges(
      fixture.clients[role],
      buildChange(table, createRow(fixture.ava)),
    );
    expect(rejected).toEqual([]);
  });
});

describe('childDevice', () => {
  beforeAll(resetFixture);

  test.each(TABLE_NAMES)(
    'gets FORBIDDEN for writes to %s, but for its own new request',
    async (table) => {
      const changes = createAllWrites(table, table === 'requests' ? [fixture.ben] : undefined);
      const stateBefore = await readFamilyState(server, fixture);
      const { rejected } = await pushChanges(fixture.clients.childDevice, ...changes);
      expect(rejected.map(({ reason }) => reason)).toEqual(changes.map(() => 'FORBIDDEN'));
      expect(await readFamilyState(server, fixture)).toEqual(stateBefore);
    },
  );

  test('creates its own request', async () => {
    const change = buildChange('requests', TABLE_CASES.requests.createRow(fixture.ava));
    const { accepted } = await pushChanges(fixture.clients.childDevice, change);
    expect(accepted).toMatchObject([{ row: { status: 'WAITING' } }]);
  });

  test('cannot create a request that is already approved', async () => {
    const row = { ...TABLE_CASES.requests.createRow(fixture.ava), status: 'APPROVED' };
    const { rejected } = await pushChanges(
      fixture.clients.childDevice,
      buildChange('requests', row),
    );
    expect(rejected).toMatchObject([{ reason: 'FORBIDDEN' }]);
  });

  test.each(TABLE_NAMES.filter((table) => table !== 'families'))(
    'cannot read a hidden row of %s by repeating an accepted changeId',
    async (table) => {
      const request = buildChange('requests', TABLE_CASES.requests.createRow(fixture.ava));
      await pushChanges(fixture.clients.childDevice, request);
      const probe = buildChange(table, { id: getRowId(fixture, table, fixture.ben) });
      const repeated = { ...probe, changeId: request.changeId };
      const { accepted } = await pushChanges(fixture.clients.childDevice, repeated);
      expect(accepted).toMatchObject([{ row: null }]);
    },
  );
});

describe.each([
  ['removedParent', 401],
  ['otherOwner', 200],
  ['invitee', 200],
])('%s', (role, expectedStatus) => {
  beforeAll(resetFixture);

  test.each(TABLE_NAMES)("neither changes nor reads the family's %s by writing", async (table) => {
    const stateBefore = await readFamilyState(server, fixture);
    const upserts = createAllWrites(table);
    const response = await fixture.clients[role].request('POST', '/sync', { upserts });
    expect(response.status).toBe(expectedStatus);
    expect(await response.text()).not.toMatch(/Ava|Ben|Maple|@/);
    expect(await readFamilyState(server, fixture)).toEqual(stateBefore);
  });
});
