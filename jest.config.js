import { availableParallelism } from 'node:os';

export default {
  projects: ['<rootDir>/{domain,server,app,test}/jest*.config.{js,cjs,mjs}'],
  // The default, one less than the core count, would leave half of a two-core machine idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold cache, the test that first opens a lazy screen also waits for its transpilation.
  testTimeout: 60_000,
};
