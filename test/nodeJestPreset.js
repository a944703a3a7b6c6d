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
  testEnvironment: 'node',
  transform: {
    '\\.(ts|m?js)$': [
      'ts-jest',
      {
        diagnostics: false,
        tsconfig: {
          target: 'ES2022',
          module: 'CommonJS',
          allowJs: true,
          esModuleInterop: true,
          isolatedModules: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
