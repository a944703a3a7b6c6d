import { nodeJestPreset } from './nodeJestPreset.js';

export default {
  ...nodeJestPreset,
  displayName: 'system',
  testMatch: ['<rootDir>/**/*.test.ts'],
};
