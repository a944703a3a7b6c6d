import { randomUUID } from 'node:crypto';
import { INTEREST_PATHS } from '@bank/domain/protocol/interest';
import {
  buildChange,
  buildLodgement,
  buildWithdrawal,
  pullBalanceMinor,
  pushChanges,
} from '../../test/support/changes';
import { runConcurrently } from '../../test/support/runConcurrently';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let family;
let ava;
let savingsId;
let marchLodgement;

beforeEach(async () => {
  family = await server.createFamily();
  ava = await family.addChild('Ava');
  savingsId = ava.savingsAccountId;
  marchLodgement = buildLodgement(savingsId, 10_000, { date: '2024-03-10' });
  await pushChanges(family, marchLodgement);
});

async function postCommand(type, body) {
  const response = await family.request('POST', INTEREST_PATHS[type], {
    accountIds: [savingsId],
    ...body,
  });
  return { status: response.status, ...(await response.json()) };
}

describe('one month', () => {
  test('€100.00 at 3% with a 1% bonus earns €0.25 and €0.08', async () => {
    const { runs } = await postCommand('RUN', { month: '2024-03' });
    expect(runs).toMatchObject([{ baseMinor: 25, bonusMinor: 8 }]);
    expect(await family.pullRows('interestRuns')).toEqual(runs);
    expect(await pullBalanceMinor(family, savingsId)).toBe(10_033);
  });

  test('409 names the calculated accounts, and nothing is posted for the others', async () => {
    await postCommand('RUN', { month: '2024-03' });
    const response = await postCommand('RUN', {
      accountIds: [ava.everydayAccountId, savingsId],
      month: '2024-03',
    });
    expect(response).toMatchObject({ status: 409, accountIds: [savingsId] });
    expect(await family.pullRows('interestRuns')).toHaveLength(1);
  });

  test('an unknown account gets 404, and nothing is posted for the others', async () => {
    const response = await postCommand('RUN', {
      accountIds: [savingsId, randomUUID()],
      month: '2024-03',
    });
    expect(response).toMatchObject({ status: 404, field: 'accountIds' });
    expect(await pullBalanceMinor(family, savingsId)).toBe(10_000);
  });

  test('one of several simultaneous runs is posted', async () => {
    const responses = await runConcurrently(4, () => postCommand('RUN', { month: '2024-03' }));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('a repeated requestId gets its runs as they are now, and posts nothing', async () => {
    const body = { month: '2024-03', requestId: randomUUID() };
    const [{ id }] = (await postCommand('RUN', body)).runs;
    await family.upsertRows('interestRuns', [{ id, deleted: true }]);
    expect(await postCommand('RUN', body)).toMatchObject({
      status: 200,
      runs: [{ id, deleted: true }],
    });
    expect(await pullBalanceMinor(family, savingsId)).toBe(10_000);
  });

  test('pocket money that is due is posted before the month closes', async () => {
    await family.upsertRows('schedules', [
      {
        childId: ava.id,
        amountMinor: 500,
        every: 'MONTH',
        startDate: '2024-06-30',
        savingsPercent: 100,
      },
    ]);
    server.clock.setTime('2024-07-01T12:00:00Z');
    const { runs } = await postCommand('RUN', { month: '2024-06' });
    expect(runs).toMatchObject([{ closingBeforeMinor: 10_500, bonusApplied: true }]);
  });
});

describe("the family's calendar", () => {
  async function createFamilyAt(timestamp, timeZone) {
    server.clock.setTime(timestamp);
    family = await server.createFamily({ timeZone });
    savingsId = (await family.addChild('Ava')).savingsAccountId;
  }

  test('October cannot be run at 18:00 on 31 October in Los Angeles', async () => {
    await createFamilyAt('2024-10-31T18:00:00-07:00', 'America/Los_Angeles');
    expect(await postCommand('RUN', { month: '2024-10' })).toMatchObject({
      status: 422,
      reason: 'MONTH_NOT_COMPLETE',
    });
  });

  test('at 00:30 on 1 March in Auckland, an entry dated 1 March is accepted', async () => {
    await createFamilyAt('2024-03-01T00:30:00+13:00', 'Pacific/Auckland');
    const { accepted } = await pushChanges(
      family,
      buildLodgement(savingsId, 100, { date: '2024-03-01' }),
    );
    expect(accepted).toHaveLength(1);
  });

  test('at 00:30 on 1 March in Auckland, February can be run', async () => {
    await createFamilyAt('2024-03-01T00:30:00+13:00', 'Pacific/Auckland');

    expect((await postCommand('RUN', { month: '2024-02' })).status).toBe(200);
  });
});

describe('after catching up', () => {
  beforeEach(() => postCommand('CATCH_UP', { month: '2024-05' }));

  test('every month from the first entry has compounded', async () => {
    expect(await family.pullRows('interestRuns')).toMatchObject([
      { month: '2024-03', closingBeforeMinor: 10_000 },
      { month: '2024-04', closingBeforeMinor: 10_033 },
      { month: '2024-05', closingBeforeMinor: 10_058 },
    ]);
  });

  test('Recalculate redoes later months at their stored rates', async () => {
    const [march] = await family.pullRows('interestRuns');
    await family.upsertRows('interestRuns', [{ id: march.id, deleted: true }]);
    await family.upsertRows('transactions', [{ id: marchLodgement.row.id, amountMinor: 20_000 }]);
    await family.upsertRows('families', [{ id: family.id, savingsRate: 20 }]);

    const { runs } = await postCommand('RECALCULATE', { month: '2024-04' });

    expect(runs).toMatchObject([
      { baseRate: 3, baseMinor: 50 },
      { baseRate: 3, baseMinor: 50 },
    ]);
    expect(await pullBalanceMinor(family, savingsId)).toBe(20_100);
  });

  test('an entry refused for a closed month can be sent as a correction, once', async () => {
    const change = buildLodgement(savingsId, 10_000, { date: '2024-03-20' });
    expect((await pushChanges(family, change)).rejected).toMatchObject([
      { reason: 'MONTH_CLOSED' },
    ]);

    const first = await postCommand('CORRECT', { change });

    expect(await postCommand('CORRECT', { change })).toEqual(first);
    expect(await pullBalanceMinor(family, savingsId)).toBe(20_000 + 50 + 17 + 50 + 50);
  });

  test('a correction that would overdraw changes nothing', async () => {
    await pushChanges(family, buildWithdrawal(savingsId, 10_000, { date: '2024-06-01' }));
    const change = buildChange('transactions', { id: marchLodgement.row.id, amountMinor: 5000 });
    expect(await postCommand('CORRECT', { change })).toMatchObject({
      status: 422,
      reason: 'NOT_ENOUGH_MONEY',
    });
    expect(await pullBalanceMinor(family, savingsId)).toBe(83);
  });
});
