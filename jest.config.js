import { fileURLToPath } from 'node:url';

const configFile = fileURLToPath(new URL('mobile/babel.config.cjs', import.meta.url));

/** Packages that ship code which only a bundler would understand. */
const untranspiled = [
  '.*react-native',
  '@?expo',
  'jest-expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { configFile, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
      '/(nativewind|react-native-css-interop)/(dist/)?babel',
    ],
    moduleNameMapper: {
      '\\.html$': '<rootDir>/tests/native/asset-stub.ts',
      '^@/(.*)$': '<rootDir>/mobile/$1',
      'global\\.css$': '<rootDir>/tests/native/compiled-styles.ts',
    },
  })),
};
