export default {
  projects: ['<rootDir>/{domain,server,app,test}/jest*.config.{js,cjs,mjs}'],
  // With a cold cache, the test that first opens a lazy screen also waits for its transpilation.
  testTimeout: 60_000,
};
