import { EMPTY_BANK, putRows } from '@bank/domain/bank/bank';
import { getLedger } from '@bank/domain/bank/queries';
import { addDays } from '@bank/domain/calendar/day';
import { addMonths, getMonth } from '@bank/domain/calendar/month';
import { summariseMonths } from '@bank/domain/ledger/summaries';
import { getCurrencyScale } from '@bank/domain/money/currencies';
import { toMills } from '@bank/domain/money/mills';
import { DEFAULT_SCENARIO, getScenarioBaseline } from '@bank/domain/simulator/scenario';
import { projectWhatIf } from '@bank/domain/simulator/whatIf';
import fc from 'fast-check';
import { pullPage } from '../../../test/support/changes';
import { startTestServer, TEST_START_TIME } from '../support/startTestServer';

const TODAY = TEST_START_TIME.slice(0, 10);
const THIS_MONTH = getMonth(TODAY);
const TIMEOUT_MS = 120_000;

function createRateArbitrary(minBasisPoints, maxBasisPoints) {
  return fc
    .noBias(fc.integer({ min: minBasisPoints, max: maxBasisPoints }))
    .map((points) => points / 100);
}

const caseArbitrary = fc.record({
  familyFields: fc.record({
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    savingsRate: createRateArbitrary(0, 2000),
    bonusRate: createRateArbitrary(0, 2000),
  }),
  teaching: fc.option(
    fc.record({
      teachingRate: createRateArbitrary(1, 1000),
      teachingFrom: fc.integer({ min: -3, max: 3 }).map((offset) => addMonths(THIS_MONTH, offset)),
      teachingCapMinor: fc.option(fc.integer({ min: 1, max: 5_000 }), { freq: 2 }),
    }),
    { nil: {}, freq: 3 },
  ),
  schedules: fc.array(
    fc.record({
      amountMinor: fc.integer({ min: 1, max: 2_000 }),
      every: fc.constantFrom('WEEK', 'FORTNIGHT', 'MONTH'),
      startDate: fc.integer({ min: -90, max: 60 }).map((offset) => addDays(TODAY, offset)),
      savingsPercent: fc.integer({ min: 0, max: 100 }),
      paused: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 3 },
  ),
  // An opening lodgement in an earlier month leaves that month's interest waiting.
  opening: fc.record({
    amountMinor: fc.integer({ min: 1_000, max: 100_000 }),
    date: fc.nat(90).map((daysAgo) => addDays(TODAY, -daysAgo)),
  }),
  purchaseMinor: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 1_000 })),
  monthCount: fc.integer({ min: 3, max: 14 }),
});

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function pullBank(client) {
  const page = await pullPage(client);
  if (page.more) throw new Error('Expected the family to fit in one page of GET /sync');
  return putRows(EMPTY_BANK, page);
}

async function seedFamily({ familyFields, teaching, schedules, opening }) {
  server.clock.setTime(TEST_START_TIME);
  const family = await server.createFamily(familyFields);
  const ava = await family.addChild('Ava', teaching);
  await family.addTransactions([
    { accountId: ava.savingsAccountId, kind: 'LODGEMENT', ...opening },
  ]);
  await family.upsertRows(
    'schedules',
    schedules.map((schedule) => ({ childId: ava.id, ...schedule })),
  );
  return { family, ava };
}

async function projectClosingBalances(
  { family, ava },
  { familyFields, purchaseMinor, monthCount },
) {
  const baseline = getScenarioBaseline(await pullBank(family), ava.id, TODAY);
  const purchaseMills = toMills(purchaseMinor, getCurrencyScale(familyFields.currency));
  const { curves } = projectWhatIf(baseline, { ...DEFAULT_SCENARIO, purchaseMills, monthCount });
  return curves.withInterest.slice(1);
}

/** Makes the purchase, and then lets the scheduler post each month's pocket money and interest. */
async function postClosingBalances({ family, ava }, { purchaseMinor, monthCount }) {
  const accountId = ava.savingsAccountId;
  if (purchaseMinor > 0) {
    await family.addTransactions([
      { accountId, kind: 'WITHDRAWAL', amountMinor: purchaseMinor, date: TODAY },
    ]);
  }
  await family.upsertRows('families', [{ id: family.id, autoInterest: true }]);

  const closingBalances = [];
  for (let offset = 0; offset < monthCount; offset++) {
    const month = addMonths(THIS_MONTH, offset);
    server.clock.setTime(`${addMonths(month, 1)}-04T12:00:00Z`);
    await server.runDueWork();
    const [summary] = summariseMonths(getLedger(await pullBank(family), accountId), month, month);
    closingBalances.push(summary.closingMills);
  }
  return closingBalances;
}

test(
  'a projection equals what the server posts in each of its months',
  async () => {
    const property = fc.asyncProperty(caseArbitrary, async (testCase) => {
      const seeded = await seedFamily(testCase);
      const projected = await projectClosingBalances(seeded, testCase);
      const posted = await postClosingBalances(seeded, testCase);
      await seeded.family.request('DELETE', '/family');
      expect(projected).toEqual(posted);
    });
    await fc.assert(property, { seed: 5, numRuns: 20, endOnFailure: true });
  },
  TIMEOUT_MS,
);
