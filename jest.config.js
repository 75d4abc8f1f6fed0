const esModules = [
  'd3-.*',
  'internmap',
  'nanoid',
  '(geo)?kdbush',
  'tinyqueue',
  '@rapideditor/country-coder',
];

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
      testMatch: ['<rootDir>/(backend|scripts|dev|__tests__)/**/*.test.ts'],
    },
  ],
};
