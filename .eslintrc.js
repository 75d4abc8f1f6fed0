// A feature may import only the features before it.
const features = [
  'account',
  'premium',
  'weather',
  'borders',
  'routes',
  'costs',
  'trips',
  'navigation',
  'assistant',
  'community',
  'moderation',
];

const zones = [
  { target: './domain', from: ['./src', './backend', './scripts'] },
  { target: './src', from: ['./backend', './scripts'] },
  { target: './backend', from: ['./src', './scripts'] },
  { target: './scripts', from: './src' },
  {
    target: ['./src/shared', './src/store', './src/i18n', './src/device'],
    from: ['./src/features', './src/shell'],
  },
  { target: './src/features', from: './src/shell' },
  {
    target: ['./App.tsx', './src/!(device)/**'],
    from: './src/device',
    message: 'The entry point hands device services in.',
  },
  ...features.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: features.slice(index + 1).map(later => `./src/features/${later}`),
  })),
];

const shippedCodeZone = {
  target: [
    './index.js',
    './App.tsx',
    './src',
    './domain',
    './backend',
    './scripts',
  ],
  from: ['./dev', './__tests__'],
};

const firebase = {
  group: ['firebase/*'],
  message: "Only a feature's api and shared/services touch Firebase.",
};

const nativeOnly = {
  group: [
    '@mhpdev/react-native-speech',
    '@notifee/react-native',
    '@react-native-community/geolocation',
    '@sayem314/react-native-keep-awake',
    'react-native-config',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-maps',
    'react-native-pager-view',
    'react-native-permissions',
    'react-native-voicekit',
    'react-native-webview',
  ],
  message: 'Only src/device imports a native-only library.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'build/',
    'backend/lib/',
    'dev/functions/lib/',
    'android/',
    'ios/',
  ],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    curly: 'error',
    'no-empty': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      { zones: [...zones, shippedCodeZone] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: ['App.tsx', 'src/**'], rules: forbid(firebase, nativeOnly) },
    {
      files: ['src/features/*/api/**', 'src/shared/services/**'],
      rules: forbid(nativeOnly),
    },
    { files: ['src/device/**'], rules: forbid(firebase) },
    {
      files: ['domain/**'],
      rules: {
        ...forbid({
          group: ['react', 'react-*', 'firebase*', 'firebase*/*', 'node:*'],
          message: 'The domain is pure.',
        }),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'The domain has no clock: take the time as an argument.',
          },
        ],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', '__tests__/**'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
