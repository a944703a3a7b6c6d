import type { Clock, Unsubscribe } from '../ports';
import { createMutex } from './createMutex';
import { getBackoffMs } from './getBackoffMs';

const POLL_INTERVAL_MS = 25_000;
const FIRST_RETRY_MS = 1000;

/** Runs one sync at a time: on request, at the poll interval, and with backoff after a failure. */
export class SyncLoop {
  private readonly runExclusive = createMutex();
  private nextRun: Promise<boolean> | null = null;
  private cancelTimer: Unsubscribe | null = null;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly syncReplica: () => Promise<void>,
  ) {}

  /** Resolves to the success of a run that starts after this call. Waiting callers share one run. */
  requestSync(): Promise<boolean> {
    this.nextRun ??= this.runExclusive(() => this.run());
    return this.nextRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async run(): Promise<boolean> {
    this.nextRun = null;
    if (this.isStopped) return false;
    this.cancelTimer?.();
    try {
      await this.syncReplica();
      this.failureCount = 0;
      this.scheduleRun(POLL_INTERVAL_MS);
      return true;
    } catch {
      this.failureCount += 1;
      this.scheduleRun(getBackoffMs(this.failureCount, FIRST_RETRY_MS, POLL_INTERVAL_MS));
      return false;
    }
  }

  private scheduleRun(delayMs: number): void {
    if (!this.isStopped) this.cancelTimer = this.clock.setTimer(() => this.requestSync(), delayMs);
  }
}
