import { DAY_MS, HOUR_MS } from '@bank/domain/calendar/durations';
import type { SimulatedDevice } from './SimulatedDevice';
import { performUserAction } from './userActions';
import type { World } from './World';

const STEP_WEIGHTS = { moveMessage: 56, userAction: 33, environment: 11 };

/** By device name. A child acts less often than a parent. */
const USER_WEIGHTS = { ownerPhone: 3, ownerBrowser: 3, partnerPhone: 3, childTablet: 1 };

const ENVIRONMENT_WEIGHTS = {
  nudge: 2,
  foreground: 1,
  goOffline: 1.2,
  goOnline: 3,
  exceedTimeout: 0.6,
  skipDays: 1.2,
  runScheduler: 0.8,
  setClockError: 1,
  endSessions: 0.2,
  restart: 0.6,
  scheduleKill: 1.5,
  scheduleStorageFailure: 1.5,
};

export const ENVIRONMENT_EVENTS: Record<
  string,
  (world: World, device: SimulatedDevice) => unknown
> = {
  nudge: (_world, device) => device.nudges.emit(),
  foreground: (_world, device) => device.hardware.foreground.emit(),
  goOffline: (_world, device) => device.hardware.setOnline(false),
  goOnline: (_world, device) => device.hardware.setOnline(true),
  exceedTimeout: (world) => world.advanceTime(world.random.pickInteger(15_000, 60_000)),
  skipDays: (world) => world.advanceTime(world.random.pickInteger(HOUR_MS, 25 * DAY_MS)),
  runScheduler: (world) => world.runScheduler(),
  setClockError(world, device) {
    device.hardware.clock.setTime(world.getNowMs() + world.random.pickItem([-DAY_MS, 0, DAY_MS]));
  },
  async endSessions(world, device) {
    const { actor } = device.tabs[0].store.getState();
    if (actor) await world.server.endSessions(actor.id);
  },
  restart: (_world, device) => device.restart(),
  scheduleKill(world, device) {
    device.writesUntilKill = world.random.pickInteger(0, 12);
  },
  scheduleStorageFailure(world, device) {
    device.operationsUntilFailure = world.random.pickInteger(0, 25);
  },
};

/** One step is one user action, one move of a network message, or one event in the environment. */
export async function runStep(world: World): Promise<void> {
  const { random, network, devices } = world;
  const kind = random.pickWeighted({
    ...STEP_WEIGHTS,
    moveMessage: network.hasMessages() ? STEP_WEIGHTS.moveMessage : 0,
  });

  if (kind === 'moveMessage') {
    const { name, detail } = await network.moveMessage({ hasFaults: true });
    world.recordEvent(name, detail);
  } else if (kind === 'userAction') {
    const name = random.pickWeighted(USER_WEIGHTS);
    await performUserAction(
      world,
      devices.find((device) => device.profile.name === name),
    );
  } else {
    const name = random.pickWeighted(ENVIRONMENT_WEIGHTS);
    const device = random.pickItem(devices);
    world.recordEvent(name, device.profile.name);
    await ENVIRONMENT_EVENTS[name](world, device);
  }
  world.advanceTime(random.pickInteger(0, 100));
  await world.runDevices();
}
