import { randomUUID } from 'node:crypto';
import { ROW_SCHEMAS } from '@bank/domain/bank/rowSchemas';
import { pullResponseSchema } from '@bank/domain/protocol/sync';
import fc from 'fast-check';
import { buildChange, buildLodgement, pullPage, pushChanges } from '../../test/support/changes';
import { generateEmail } from '../../test/support/startBackend';
import { setUpTestServer } from './support/setUpTestServer';

const SEED = 20_240_615;
const ROW_FIELDS = [
  ...new Set(Object.values(ROW_SCHEMAS).flatMap(({ shape }) => Object.keys(shape))),
];

const BOUNDARY_NUMBERS = [0, -1, 0.001, 3, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, 5e-324];
const BOUNDARY_TEXTS = ['', ' ', '\u0000', '\ud83c', '%', "'; --", 'x'.repeat(5000), 'constructor'];
const BOUNDARY_DATES = [
  '0000-01-01',
  '1990-01-01',
  '2024-02-30',
  '9999-12-31',
  '0000-01',
  '9999-12',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
];
const boundaryValues = [
  null,
  true,
  [],
  {},
  ...BOUNDARY_NUMBERS,
  ...BOUNDARY_TEXTS,
  ...BOUNDARY_DATES,
];
const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...boundaryValues) },
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const server = setUpTestServer();

/** Generates copies of `valid` in which one or two of `fields` have arbitrary values. */
function generateMutations(valid, fields, count) {
  const overrides = fc.dictionary(fc.constantFrom(...fields), anyValue, { minKeys: 1, maxKeys: 2 });
  return fc
    .sample(overrides, { seed: SEED, numRuns: count })
    .map((override) => ({ ...valid, ...override }));
}

async function createFundedFamily() {
  const family = await server.createFamily();
  const ava = await family.addChild('Ava');
  await pushChanges(
    family,
    buildLodgement(ava.savingsAccountId, 100_000),
    buildLodgement(ava.everydayAccountId, 100_000),
  );
  return { family, ava };
}

function listValidRows(family, ava) {
  const owned = { childId: ava.id, amountMinor: 100, scale: 2 };
  return Object.entries({
    families: { id: family.id, bankName: 'Oak', currency: 'EUR', timeZone: 'UTC', savingsRate: 3 },
    children: {
      id: ava.id,
      name: 'Ava',
      teachingRate: 1,
      teachingFrom: '2024-06',
      teachingCapMinor: 500,
    },
    transactions: {
      accountId: ava.savingsAccountId,
      kind: 'LODGEMENT',
      amountMinor: 100,
      date: '2024-05-04',
      note: '',
    },
    schedules: {
      ...owned,
      every: 'MONTH',
      startDate: '2024-06-01',
      savingsPercent: 50,
      paused: true,
    },
    goals: { ...owned, name: 'Bike', emoji: '🚲', position: 1, boughtOn: null },
    jobs: { ...owned, title: 'Dishes', repeat: 'WEEKLY' },
    requests: {
      ...owned,
      kind: 'SPEND',
      note: 'Comic',
      status: 'APPROVED',
      decidedOn: '2024-06-01',
    },
  });
}

test('every mutated change gets a verdict, and leaves only valid rows', async () => {
  const { family, ava } = await createFundedFamily();
  for (const [table, row] of listValidRows(family, ava)) {
    const rows = [
      ...generateMutations(row, [...Object.keys(row), 'updatedAt'], 120),
      ...generateMutations(
        row,
        ROW_FIELDS.filter((field) => field !== 'deleted'),
        40,
      ),
    ];
    const { accepted, rejected } = await pushChanges(
      family,
      ...rows.map((fields) => buildChange(table, fields)),
    );
    expect(accepted.length + rejected.length).toBe(rows.length);
  }
  expect(pullResponseSchema.safeParse(await pullPage(family)).error).toBeUndefined();
});

test('an upsert of any shape gets a rejection', async () => {
  const upserts = fc.sample(anyValue, { seed: SEED, numRuns: 200 });
  const { rejected } = await pushChanges(await server.createFamily(), ...upserts);
  expect(rejected).toHaveLength(upserts.length);
});

function listOperations() {
  return Object.entries(server.fastify.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      method,
      path,
      parameterNames: parameters.map(({ name }) => name),
      bodyFields: Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
    })),
  );
}

function buildRequest({ method, path, parameterNames, bodyFields }, values, headers) {
  const pickValues = (names) =>
    names.filter((name) => name in values).map((name) => [name, values[name]]);
  const toText = (value) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  const query = new URLSearchParams(
    pickValues(parameterNames).map(([name, value]) => [name, toText(value)]),
  );
  const url = `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(toText(values[name])))}?${query}`;
  if (method === 'get') return { method, url, headers };

  const isRaw = 'rawBody' in values;
  const contentType = isRaw ? 'application/octet-stream' : 'application/json';
  const payload = toText(isRaw ? values.rawBody : Object.fromEntries(pickValues(bodyFields)));
  return { method, url, headers: { ...headers, 'content-type': contentType }, payload };
}

test('no mutated request to any documented route gets a 5xx', async () => {
  const failures = [];
  for (const operation of listOperations()) {
    const { family, ava } = await createFundedFamily();
    const validValues = {
      id: randomUUID(),
      email: generateEmail(),
      code: '12345678',
      childId: ava.id,
      accountId: ava.savingsAccountId,
      accountIds: [ava.savingsAccountId],
      month: '2024-05',
      period: '2024-05',
    };
    const fields = ['rawBody', ...operation.parameterNames, ...operation.bodyFields];
    for (const values of generateMutations(validValues, fields, 12 * fields.length)) {
      const request = buildRequest(operation, values, family.headers);
      const { statusCode } = await server.fastify.inject(request);
      if (statusCode >= 500) failures.push(request);
    }
  }
  expect(failures).toEqual([]);
}, 60_000);
