import { runInContext } from 'node:vm';
import { TestEnvironment } from 'jest-environment-node';

/** Built-ins that no test or library replaces. Fake timers replace Date, so it is not listed. */
const BUILT_IN_NAMES = [
  'Array',
  'BigInt',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'Symbol',
  'Uint8Array',
  'WeakMap',
];

/**
 * Jest's Node environment, with the built-ins declared as constants. Otherwise each read of one
 * goes through the VM context's interceptor, which slows CPU-bound tests.
 */
export default class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    runInContext(`const { ${BUILT_IN_NAMES.join(', ')} } = globalThis;`, this.getVmContext());
  }
}
