const { compilerOptions } = require('./tsconfig.json');

const aliases = Object.entries(compilerOptions.paths).map(([name, [folder]]) => [
  `^${name.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

/** Packages that are published as source or as ES modules. */
const UNCOMPILED = [
  '.*react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'markdown-it',
  'entities',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/client', '<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: Object.fromEntries(aliases),
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/native-modules.ts',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
