import { HOUR_MS } from '@bank/domain/calendar/durations';
import {
  buildLodgement,
  pullBalanceMinor,
  pullPage,
  pushChanges,
} from '../../test/support/changes';
import { runConcurrently } from '../../test/support/runConcurrently';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

async function createSchedule(fields?, familyFields?) {
  const family = await server.createFamily(familyFields);
  const ava = await family.addChild('Ava');
  const [scheduleId] = await family.upsertRows('schedules', [
    { childId: ava.id, amountMinor: 250, every: 'WEEK', startDate: '2024-06-22', ...fields },
  ]);
  return { family, scheduleId };
}

async function runDueWorkAt(timestamp) {
  server.clock.setTime(timestamp);
  await server.runDueWork();
}

/** Reads on a new device, because a test may move the clock past a session's idle timeout. */
async function listEntryDates({ email }) {
  const { transactions } = await pullPage(await server.signIn(email));
  return transactions
    .filter(({ deleted }) => !deleted)
    .map(({ date }) => date)
    .sort();
}

afterEach(() => server.database.query('delete from family_clocks'));

describe('pocket money', () => {
  test.each([
    ['Pacific/Auckland', '+12:00'],
    ['America/Los_Angeles', '-07:00'],
  ])('is due at midnight in %s', async (timeZone, offset) => {
    const { family } = await createSchedule({}, { timeZone });
    await runDueWorkAt(`2024-06-21T23:59:59${offset}`);
    expect(await listEntryDates(family)).toEqual([]);
    await runDueWorkAt(`2024-06-22T00:00:00${offset}`);
    expect(await listEntryDates(family)).toEqual(['2024-06-22']);
  });

  test('monthly from 31 January 2024 falls on the last day of shorter months', async () => {
    server.clock.setTime('2024-01-30T12:00:00Z');
    const { family } = await createSchedule({ every: 'MONTH', startDate: '2024-01-31' });
    await runDueWorkAt('2024-02-29T12:00:00Z');
    await runDueWorkAt('2024-04-30T12:00:00Z');
    expect(await listEntryDates(family)).toEqual([
      '2024-01-31',
      '2024-02-29',
      '2024-03-31',
      '2024-04-30',
    ]);
  });

  test('is paid once on the night when the clocks go back', async () => {
    const { family } = await createSchedule({ startDate: '2024-10-27' });
    server.clock.setTime('2024-10-26T22:00:00Z');
    for (let hour = 0; hour < 28; hour++) {
      await server.runDueWork();
      server.clock.advanceTime(HOUR_MS);
    }
    expect(await listEntryDates(family)).toEqual(['2024-10-27']);
  });

  test('simultaneous passes after weeks of downtime pay each week once', async () => {
    const { family } = await createSchedule();
    await runConcurrently(3, () => runDueWorkAt('2024-07-10T12:00:00Z'));
    expect(await listEntryDates(family)).toEqual(['2024-06-22', '2024-06-29', '2024-07-06']);
    expect(await family.pullRows('accounts')).toContainEqual(
      expect.objectContaining({ balanceMinor: 750 }),
    );
  });

  test('a deleted payment stays deleted on a new device', async () => {
    const { family } = await createSchedule();
    await runDueWorkAt('2024-06-22T12:00:00Z');
    const [{ id }] = await family.pullRows('transactions');
    await family.upsertRows('transactions', [{ id, deleted: true }]);
    await runDueWorkAt('2024-06-29T12:00:00Z');
    expect(await listEntryDates(family)).toEqual(['2024-06-29']);
  });

  test('a pause settles what is due, and paused weeks are not paid later', async () => {
    const { family, scheduleId } = await createSchedule();
    server.clock.setTime('2024-06-23T12:00:00Z');
    await family.upsertRows('schedules', [{ id: scheduleId, paused: true }]);
    await runDueWorkAt('2024-07-10T12:00:00Z');
    await family.upsertRows('schedules', [{ id: scheduleId, paused: false }]);
    await runDueWorkAt('2024-07-13T12:00:00Z');
    expect(await listEntryDates(family)).toEqual(['2024-06-22', '2024-07-13']);
  });

  test('failing families do not block another, and are paid by a later pass', async () => {
    const [failing] = await runConcurrently(5, () => createSchedule({ amountMinor: 13 }));
    const healthy = await createSchedule();
    await server.database.query(
      'alter table transactions add constraint injected_fault check (amount_minor <> 13)',
    );

    await runDueWorkAt('2024-06-22T12:00:00Z');
    await server.database.query('alter table transactions drop constraint injected_fault');

    expect(await listEntryDates(healthy.family)).toEqual(['2024-06-22']);
    expect(await listEntryDates(failing.family)).toEqual([]);
    await server.runDueWork();
    expect(await listEntryDates(failing.family)).toEqual(['2024-06-22']);
  });
});

describe('automatic interest', () => {
  async function createSaver(familyFields?) {
    const family = await server.createFamily(familyFields);
    const { savingsAccountId } = await family.addChild('Ava');
    await pushChanges(family, buildLodgement(savingsAccountId, 10_000, { date: '2024-06-10' }));
    return { family, savingsAccountId };
  }

  test('is off until a parent turns it on', async () => {
    const { family } = await createSaver();
    await runDueWorkAt('2024-08-10T12:00:00Z');
    expect(await family.pullRows('interestRuns')).toEqual([]);
  });

  test("pays a month three days after its end in the family's time zone", async () => {
    const { family, savingsAccountId } = await createSaver({ autoInterest: true });
    await runDueWorkAt('2024-07-03T23:59:59+01:00');
    expect(await pullBalanceMinor(family, savingsAccountId)).toBe(10_000);
    await runDueWorkAt('2024-07-04T00:00:00+01:00');
    expect(await pullBalanceMinor(family, savingsAccountId)).toBe(10_033);
  });

  test('does not at once close a month that a parent has reopened', async () => {
    const { family } = await createSaver({ autoInterest: true });
    await runDueWorkAt('2024-07-04T12:00:00Z');
    const [{ id }] = await family.pullRows('interestRuns');
    await family.upsertRows('interestRuns', [{ id, deleted: true }]);
    await runDueWorkAt('2024-07-05T12:00:00Z');
    expect(await family.pullRows('interestRuns')).toEqual([]);
  });
});
