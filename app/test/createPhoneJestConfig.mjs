/** Packages that publish JSX, Flow or only ES modules, as regular expressions. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-native-community',
  'react-native-paper-dates',
  '@react-navigation',
  '@noble/hashes',
  '@exodus/bytes',
  'color(-[a-z]+)?',
  'cookie',
  'd3-[^/]+',
  'dinero.js',
  'internmap',
  'jose',
  'nanoid',
  'standard-navigation',
  'uuid',
];

/** Returns the Jest project that renders the flows as `platform` ('ios' or 'android'). */
export function createPhoneJestConfig(platform) {
  return {
    preset: '@react-native/jest-preset',
    displayName: platform,
    testEnvironment: '<rootDir>/../test/NodeEnvironment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/test/flows/*.test.tsx', `<rootDir>/test/flows/${platform}/*.test.tsx`],
    // The app and React Native go through Babel, as on a phone. Sucrase is faster for the rest.
    transform: { '/node_modules/(?!@?react-native).*\\.m?js$': '@sucrase/jest-plugin' },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}
