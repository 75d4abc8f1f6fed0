const esModules = ['d3-.*', 'internmap', 'nanoid'];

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
