const esModules = [
  'd3-.*',
  'internmap',
  'nanoid',
  'p-timeout',
  '(geo)?kdbush',
  'tinyqueue',
  '@rapideditor/country-coder',
];

const indexCheck = '<rootDir>/__tests__/support/indexes.ts';

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${esModules.join('|')})/)`],
};

const phoneModules = [
  ...esModules,
  '@?react-native.*',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  'color.*',
  'uuid',
];

const onPhone = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/testingLibrary.ts',
    indexCheck,
  ],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${phoneModules.join('|')})/)`],
};

module.exports = {
  // The flows share one emulated project, so files run one after another.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
  projects: [
    {
      ...onNode,
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      setupFilesAfterEnv: [indexCheck],
      testMatch: ['<rootDir>/(backend|scripts|dev|__tests__)/**/*.test.ts'],
    },
    {
      ...onPhone,
      displayName: 'app',
      testMatch: [
        '<rootDir>/src/**/*.test.ts?(x)',
        '<rootDir>/__tests__/**/*.test.tsx',
      ],
    },
  ],
};
