import { nodeJestPreset } from '../test/nodeJestPreset.js';

export default {
  ...nodeJestPreset,
  displayName: 'app',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};
