import { EDIT_GENERATORS } from './editGenerators';
import { runEpisode } from './runEpisode';
import { ENVIRONMENT_EVENTS } from './runStep';
import { NETWORK_EVENT_NAMES } from './SimulatedNetwork';
import { type SimulationServer, startSimulationServer } from './startSimulationServer';
import type { BugInjector } from './World';

const SEEDS = [1, 2];
/** The ids of runs and imports, which the server chooses without the seed. */
const SERVER_ID_PATTERN = /\b(?!0{8})\w{8}-\w{4}-7\w{3}-\w{4}-\w{12}/g;

jest.setTimeout(240_000);

let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server.stop());

test('every guarantee holds through every kind of change and fault', async () => {
  const eventNames = new Set();
  for (const seed of SEEDS) {
    for (const { name } of await runEpisode(server, seed)) eventNames.add(name);
  }

  const expectedNames = [
    ...Object.keys(EDIT_GENERATORS).map((name) => `save:${name}`),
    ...['', '/catch-up', '/recalculate'].map((suffix) => `post:/interest-runs${suffix}`),
    'post:/corrections',
    'post:/imports',
    ...NETWORK_EVENT_NAMES,
    ...Object.keys(ENVIRONMENT_EVENTS),
    'kill',
    'failStorage:read',
    'failStorage:write',
    'openApp:signedOut',
  ];
  expect(expectedNames.filter((name) => !eventNames.has(name))).toEqual([]);
});

test('a seed replays the same events', async () => {
  async function recordTrace() {
    const events = await runEpisode(server, 4, { stepCount: 300 });
    return events.map(({ name, detail }) => `${name} ${detail.replace(SERVER_ID_PATTERN, 'id')}`);
  }

  const firstTrace = await recordTrace();
  expect(await recordTrace()).toEqual(firstTrace);
});

describe('the simulation fails', () => {
  async function runWithInjectedBug(injectBug: BugInjector) {
    for (const seed of SEEDS) await runEpisode(server, seed, { injectBug });
  }

  test('when receipts are ignored', async () => {
    const deleteReceipts = () => server.db.deleteFrom('receipts').execute();
    await expect(runWithInjectedBug(deleteReceipts)).rejects.toThrow(
      /^Simulation failed with seed=\d+/,
    );
  });

  test('when the outbox is trimmed before the rows are stored', async () => {
    const trimOnAcceptance: BugInjector = (world, _request, response) => {
      for (const { changeId } of JSON.parse(response.body || '{}').accepted ?? []) {
        for (const device of world.devices)
          device.hardware.disk.delete(device.findStoredKey(changeId));
      }
    };
    await expect(runWithInjectedBug(trimOnAcceptance)).rejects.toThrow(
      /seed=\d+ .* A saved change is missing/,
    );
  });
});
