import type { ApiClient } from '../../../dev/api/apiClient';
import type { FamilyClient } from '../../../dev/api/familyClient';
import { joinFamily, pairChildDevice } from '../../../dev/api/familyMembers';
import { pullPage } from '../../../test/support/changes';
import { TABLE_SQL } from '../../src/bank/tableSql';
import { executeSql } from '../../src/database/executeSql';
import type { TestServer } from '../support/startTestServer';

export const CLOSED_MONTH = '2024-04';
export const OPEN_MONTH = '2024-05';
export const OPEN_DAY = '2024-06-03';

export interface TestRequest {
  path: string;
  body?: unknown;
  /** Sent as the raw body, instead of `body`. */
  file?: string;
}

export function sendRequest(client: ApiClient, method: string, { path, body, file }: TestRequest) {
  if (file === undefined) return client.request(method, path, body);
  const headers = { ...client.headers, 'Content-Type': 'application/octet-stream' };
  return fetch(`${client.serverUrl}${path}`, { method, headers, body: file });
}

async function getActorId(client: ApiClient): Promise<string> {
  return (await pullPage(client)).actor.id;
}

/** Adds a child with rows in every table that holds a child's data. All their texts hold `name`. */
async function addChildWithRows(family: FamilyClient, name: string) {
  const child = await family.addChild(name);
  const accountId = child.savingsAccountId;
  const fields = { childId: child.id, amountMinor: 500 };
  const lodgement = { accountId, kind: 'LODGEMENT', amountMinor: 10_000, note: name } as const;
  const [closedTransactionId, transactionId] = await family.addTransactions([
    { ...lodgement, date: `${CLOSED_MONTH}-01` },
    { ...lodgement, date: OPEN_DAY },
  ]);
  const { runs } = await family.requestJson('POST', '/interest-runs', {
    accountIds: [accountId],
    month: CLOSED_MONTH,
  });
  const importResponse = await sendRequest(family, 'POST', {
    path: `/imports?accountId=${child.everydayAccountId}`,
    file: `Date,Amount,Note\n${OPEN_DAY},5,${name}\n`,
  });
  const [scheduleId] = await family.upsertRows('schedules', [
    { ...fields, every: 'WEEK', startDate: '2024-07-01', savingsPercent: 0, paused: false },
  ]);
  const [goalId] = await family.upsertRows('goals', [{ ...fields, name, emoji: '🚲' }]);
  const [jobId] = await family.upsertRows('jobs', [{ ...fields, title: name, repeat: 'ONCE' }]);
  const [requestId] = await family.upsertRows('requests', [
    { ...fields, kind: 'SPEND', note: name },
  ]);

  const rowIds = {
    children: child.id,
    accounts: accountId,
    transactions: transactionId,
    interestRuns: runs[0].id,
    imports: (await importResponse.json()).importId,
    schedules: scheduleId,
    goals: goalId,
    jobs: jobId,
    requests: requestId,
  };
  return { ...child, closedTransactionId, rowIds };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** Creates a family with the children Ava and Ben, and a client for each role. */
export async function createAccessFixture(server: TestServer) {
  const [owner, otherOwner, secondParent, removedParent, invitee] = await Promise.all([
    server.createFamily(),
    server.createFamily({ bankName: 'Other Bank' }),
    server.signIn(),
    server.signIn(),
    server.signIn(),
  ]);
  const ava = await addChildWithRows(owner, 'Ava');
  const ben = await addChildWithRows(owner, 'Ben');
  const childDevice = await pairChildDevice(owner, ava.id);
  await joinFamily(owner, secondParent);
  await joinFamily(owner, removedParent);
  await owner.requestJson('DELETE', `/members/${await getActorId(removedParent)}`);
  const invitation = await owner.requestJson('POST', '/invitations', { email: invitee.email });
  const { devices } = await owner.requestJson('GET', '/devices');

  return {
    /** `otherOwner` owns another family. `invitee` has no family, and has not answered yet. */
    clients: { owner, secondParent, childDevice, removedParent, otherOwner, invitee },
    familyId: owner.id,
    secondParentId: await getActorId(secondParent),
    invitationId: invitation.id,
    childSessionId: devices.find(({ actor }) => actor.role === 'CHILD').id,
    ava,
    ben,
  };
}

const FAMILY_STATE_SQL = [
  ...Object.values(TABLE_SQL).map(({ name }) => `${name} t where family_id = $1`),
  'invitations t where family_id = $1',
  'pairings t where family_id = $1',
  'sessions t where family_id = $1 or user_id in (select id from members where family_id = $1)',
]
  .map((source) => `select t::text as row from ${source}`)
  .join(' union all ');

/** Returns the family's stored rows, for comparing them before and after a request. */
export function readFamilyState(server: TestServer, { familyId }: AccessFixture) {
  return executeSql(server.context.db, `${FAMILY_STATE_SQL} order by 1`, [familyId]);
}
