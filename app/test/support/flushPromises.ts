import { setImmediate } from 'node:timers/promises';

/** Resolves once no promise callback is pending. In-memory ports use no other kind of task. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}
