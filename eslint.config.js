const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers before it.
const LAYERS = [
  'theme',
  'utils',
  'domain',
  'store',
  'components',
  'context',
  'screens',
  'navigation',
];
const APP_FILES = ['src/**', 'App.js', 'index.js'];

const IMPORT_ZONES = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
  })),
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), './App.js'],
    from: ['./src/database', './src/device'],
    message: 'Entry points pass database/ and device/ in as dependencies.',
  },
  {
    target: './src/database',
    from: LAYERS.slice(LAYERS.indexOf('domain')).map((layer) => `./src/${layer}`),
    message: 'The repository stores records and holds no rule.',
  },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test', './benchmark', './scripts'],
  },
];

const NETWORK_MESSAGE = 'Dockslip makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
const NETWORK_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Linking', 'Networking'], message: NETWORK_MESSAGE },
];

const RESTRICTED_PROPERTIES = [
  ...[
    ...NETWORK_GLOBALS,
    'downloadFileAsync',
    'createDownloadTask',
    'createUploadTask',
    'upload',
  ].map((property) => ({ property, message: NETWORK_MESSAGE })),
  ...[
    'toSorted',
    'groupBy',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'formatToParts',
  ].map((property) => ({ property, message: 'Hermes lacks it on at least one platform.' })),
  ...['localeCompare', 'toLocaleString', 'toLocaleDateString'].map((property) => ({
    property,
    message: 'Hermes builds a formatter on every call.',
  })),
];

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS],
      'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use src/theme.' },
      ],
    },
  },
  {
    files: ['src/{utils,domain,store,database}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer runs in plain Node.' }] },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{benchmark,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
