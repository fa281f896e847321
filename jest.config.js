const { compilerOptions } = require('./tsconfig.json');

const aliases = Object.entries(compilerOptions.paths).map(([name, [folder]]) => [
  `^${name.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

// Packages that are published as source or as ES modules. Those that need neither Flow nor Expo's
// plugins go through esbuild, since Babel takes a minute over them for each platform.
const FOR_ESBUILD = [
  '@?firebase',
  '@gorhom',
  'expo-router',
  'react-native-(reanimated|redash|gesture-handler|svg|screens)',
  'standard-navigation',
  'markdown-it',
  'entities',
];
const FOR_BABEL = ['@?react-native', '@?expo', 'nativewind'];

const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  const esbuildPattern = `/node_modules/(${FOR_ESBUILD.join('|')})/`;
  const transform = ['<rootDir>/test/native/transform.js', { babelOptions, esbuildPattern }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/client', '<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: Object.fromEntries(aliases),
    transform: { [SCRIPTS]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [`/node_modules/(?!${[...FOR_ESBUILD, ...FOR_BABEL].join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/native-modules.ts',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 1, testTimeout: 120_000 };
