import { nodeJestPreset } from '../test/nodeJestPreset.js';

export default {
  ...nodeJestPreset,
  displayName: 'server',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};
