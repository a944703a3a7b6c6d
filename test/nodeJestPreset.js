const ESM_ONLY_PACKAGES = [
  'd3-[^/]+',
  'internmap',
  'dinero.js',
  'uuid',
  'jose',
  'cookie',
  '@noble/hashes',
  '@exodus/bytes',
];

/** Jest options shared by every project that runs in Node. Tests are transpiled, not type-checked. */
export const nodeJestPreset = {
  testEnvironment: '<rootDir>/../test/NodeEnvironment.js',
  transform: { '\\.(ts|m?js)$': '@sucrase/jest-plugin' },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
