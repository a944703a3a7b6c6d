import assert from 'node:assert/strict';
import type { HttpRequest, HttpResponse } from '../../app/test/support/createHttpAdapter';
import { flushPromises } from '../../app/test/support/flushPromises';
import { ServerObserver } from './model/ServerObserver';
import { Random } from './Random';
import { type DeviceProfile, SimulatedDevice } from './SimulatedDevice';
import { SimulatedNetwork } from './SimulatedNetwork';
import type { SimulationServer } from './startSimulationServer';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_DRAINED_MESSAGES = 1000;

const DEVICE_PROFILES: DeviceProfile[] = [
  { name: 'ownerPhone', email: 'owner@example.com', tabCount: 1 },
  { name: 'ownerBrowser', email: 'owner@example.com', tabCount: 2 },
  { name: 'partnerPhone', email: 'partner@example.com', tabCount: 1 },
  { name: 'childTablet', email: null, tabCount: 1 },
];

/** Breaks a mechanism from the outside, after each request that the server handles. */
export type BugInjector = (world: World, request: HttpRequest, response: HttpResponse) => unknown;

/** The state of one episode: one family, its devices, the network and the model. */
export class World {
  readonly random: Random;
  readonly network: SimulatedNetwork;
  readonly devices: SimulatedDevice[];
  readonly observer = new ServerObserver((name) => this.recordEvent(name));
  /** It holds no id or cursor made by the server, so it is the same in every run of a seed. */
  readonly trace: { name: string; detail: string }[] = [];
  readonly pairedChildId: string;

  constructor(
    readonly server: SimulationServer,
    seed: number,
    injectBug?: BugInjector,
  ) {
    this.random = new Random(seed);
    this.pairedChildId = this.random.createId();
    const startMs = Date.UTC(
      2023,
      0,
      this.random.pickInteger(1, 730),
      0,
      this.random.pickInteger(0, 1439),
    );
    server.clock.setTime(new Date(startMs).toISOString());
    this.network = new SimulatedNetwork(this.random, async (request) => {
      const response = await server.handleRequest(request);
      this.observer.observeExchange(request, response, this.getNowMs());
      await injectBug?.(this, request, response);
      return response;
    });
    this.devices = DEVICE_PROFILES.map((profile) => new SimulatedDevice(profile, this));
  }

  getNowMs(): number {
    return this.server.clock.now().getTime();
  }

  recordEvent(name: string, detail = ''): void {
    this.trace.push({ name, detail });
  }

  advanceTime(durationMs: number): void {
    this.server.clock.advanceTime(durationMs);
    for (const device of this.devices) {
      if (durationMs >= REQUEST_TIMEOUT_MS) this.network.abandonMessages(device.profile.name);
      device.hardware.clock.advanceTime(durationMs);
    }
  }

  async runScheduler(): Promise<void> {
    await this.server.runScheduler();
    this.observer.expected.payPocketMoney(this.getNowMs());
  }

  /** Runs the devices until each waits for the network or a timer, and restarts the killed ones. */
  async runDevices(): Promise<void> {
    await flushPromises();
    const killedDevices = this.devices.filter((device) => device.isKilled);
    for (const device of killedDevices) device.restart();
    if (killedDevices.length > 0) await this.runDevices();
  }

  /** Delivers messages without faults until none is left. */
  async drainNetwork(): Promise<void> {
    await this.runDevices();
    for (let count = 0; this.network.hasMessages(); count++) {
      assert.ok(count < MAX_DRAINED_MESSAGES, 'The devices never stop sending requests');
      await this.network.moveMessage({ hasFaults: false });
      await this.runDevices();
    }
  }
}
