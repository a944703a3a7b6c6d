import { nodeJestPreset } from '../test/nodeJestPreset.js';

export default {
  ...nodeJestPreset,
  displayName: 'domain',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};
