import { nodeJestPreset } from '../test/nodeJestPreset.js';

const COMPILER_OPTIONS = {
  target: 'ES2022',
  module: 'CommonJS',
  esModuleInterop: true,
  isolatedModules: true,
};

export default {
  ...nodeJestPreset,
  displayName: 'domain',
  transform: {
    '\\.ts$': ['ts-jest', { diagnostics: false, tsconfig: COMPILER_OPTIONS }],
    ...nodeJestPreset.transform,
  },
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};
