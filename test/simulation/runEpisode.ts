import { HOUR_MS } from '@bank/domain/calendar/durations';
import { DEFAULT_RATES } from '@bank/domain/family/family';
import * as z from 'zod';
import { EDIT_GENERATORS } from './editGenerators';
import { checkConvergence, checkSavedChangesAreKept, checkVerdicts } from './model/checkDevices';
import { checkExpectedRows } from './model/checkExpectedRows';
import { checkLedgers, checkSummaries } from './model/checkLedgers';
import { runStep } from './runStep';
import type { SimulationServer } from './startSimulationServer';
import { type BugInjector, World } from './World';

export const STEPS_PER_EPISODE = 2000;

const STEPS_PER_LEDGER_CHECK = 400;

const REPORTED_EVENT_COUNT = 25;

/** Both of the owner's devices complete Setup, a second parent joins and a child's device is paired. */
async function setUpFamily(world: World): Promise<void> {
  const { random, pairedChildId } = world;
  const [ownerPhone, ownerBrowser, partnerPhone, childTablet] = world.devices;

  async function signIn(device) {
    device.restart();
    await world.runDevices();
    await device.signIn(device.tabs[0]);
    await world.drainNetwork();
  }

  async function postRequest(device, path, body?) {
    const request = device.tabs[0].api.request({
      method: 'POST',
      path,
      body: body ?? {},
      schema: z.any(),
    });
    const [result] = await Promise.all([request, world.drainNetwork()]);
    return result;
  }

  for (const device of [ownerPhone, ownerBrowser, partnerPhone]) await signIn(device);
  for (const [device, childId] of [
    [ownerPhone, pairedChildId],
    [ownerBrowser, random.createId()],
  ]) {
    const setup = {
      bankName: device.profile.name,
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
      ...DEFAULT_RATES,
    };
    await device.saveEdit(device.tabs[0], {
      table: 'families',
      row: { id: random.createId(), ...setup },
    });
    const { row } = EDIT_GENERATORS.addChild({ random });
    await device.saveEdit(device.tabs[0], { table: 'children', row: { ...row, id: childId } });
  }
  await world.drainNetwork();

  const invitation = await postRequest(ownerPhone, '/invitations', {
    email: partnerPhone.profile.email,
  });
  await postRequest(partnerPhone, `/invitations/${invitation.id}/accept`);
  partnerPhone.nudges.emit();
  await signIn(childTablet);
}

/** Ends every fault. Users only sign in and retry a failed start; the engines do the rest unprompted. */
async function endAllFaults(world: World): Promise<void> {
  for (const device of world.devices) {
    device.writesUntilKill = Infinity;
    device.operationsUntilFailure = Infinity;
    device.hardware.setOnline(true);
    for (const tab of device.tabs) {
      if (tab.store.getState().status === 'storageFailed') await tab.session.reload();
    }
  }
  await world.drainNetwork();
  // Lets the limits on sign-in codes expire.
  world.advanceTime(HOUR_MS);
  await world.drainNetwork();
  for (const device of world.devices) {
    const signedOutTab = device.tabs.find((tab) => tab.store.getState().status === 'signedOut');
    if (signedOutTab) await device.signIn(signedOutTab);
    await world.drainNetwork();
  }
  await world.runScheduler();
  world.advanceTime(HOUR_MS);
  await world.drainNetwork();
}

async function checkServer(world: World) {
  const tables = await world.server.readTables();
  checkExpectedRows(world.observer.expected, tables);
  checkLedgers(tables);
  return tables;
}

async function checkFinalState(world: World): Promise<void> {
  const tables = await checkServer(world);
  for (const device of world.devices) {
    checkConvergence(device, tables);
    checkVerdicts(device, world.observer);
    checkSummaries(device.tabs[0].store.getState(), tables);

    device.hardware.setOnline(false);
    device.restart();
    await world.runDevices();
    checkConvergence(device, tables);
    checkVerdicts(device, world.observer);
  }
}

/** Plays one family's history under faults, checks it, and returns its trace. */
export async function runEpisode(
  server: SimulationServer,
  seed: number,
  {
    stepCount = STEPS_PER_EPISODE,
    injectBug,
  }: { stepCount?: number; injectBug?: BugInjector } = {},
) {
  await server.clearDatabase();
  const world = new World(server, seed, injectBug);
  let stepNumber = 0;
  try {
    await setUpFamily(world);
    while (stepNumber < stepCount) {
      stepNumber += 1;
      await runStep(world);
      for (const device of world.devices) checkSavedChangesAreKept(device);
      if (stepNumber % STEPS_PER_LEDGER_CHECK === 0) await checkServer(world);
    }
    await endAllFaults(world);
    await checkFinalState(world);
    return world.trace;
  } catch (error) {
    const lines = [
      `Simulation failed with seed=${seed} after step=${stepNumber}: ${error.message}`,
      `Replay it with: npm run simulate -- --seed ${seed} --steps ${STEPS_PER_EPISODE}`,
      'Last events:',
      ...world.trace.slice(-REPORTED_EVENT_COUNT).map(({ name, detail }) => `  ${name} ${detail}`),
    ];
    throw new Error(lines.join('\n'), { cause: error });
  } finally {
    for (const device of world.devices) device.stop();
  }
}
