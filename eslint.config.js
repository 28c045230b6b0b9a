const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/stores'],
  ['./src/services'],
  ['./rules'],
];
// The resources that others import, in order. Any other comes before these, so none is in a circle.
const SHARED_RESOURCES = [
  'audiences.js',
  'restores',
  'tickets',
  'records',
  'jobs',
  'notices',
  'invoices',
  'unavailability',
  'proof',
  'companies',
  'accounts',
  'memberships',
  'pictures',
  'lists.js',
];
const RESOURCE_LAYERS = [
  ...new Set([
    'index.js',
    ...readdirSync(`${__dirname}/server/resources`).filter(
      (name) => !SHARED_RESOURCES.includes(name),
    ),
    ...SHARED_RESOURCES,
  ]),
].map((name) => [`./server/resources/${name}`]);
const SERVER_LAYERS = [
  ['./server/cli', './server/demo'],
  [
    './server/app.js',
    './server/opening.js',
    './server/start.js',
    './server/upkeep.js',
    './server/api.js',
    './server/healthChecks.js',
    './server/readers.js',
    './server/readerThread.js',
    './server/readRoute.js',
    './server/client',
  ],
  ['./server/pages'],
  ['./server/feed'],
  ...RESOURCE_LAYERS,
  ['./server/sync'],
  ['./server/files'],
  ['./server/http'],
  ['./server/db'],
];
const downwards = (layers) =>
  layers.slice(1).map((target, at) => ({ target, from: layers.slice(0, at + 1).flat() }));

// These run in plain Node too.
const PORTABLE_SERVICES = 'access api drafts photos pictures push session storage sync tasks'.split(
  ' ',
);
const atomic = (level) => `./src/components/${level}`;

const zones = [
  ...downwards(LAYERS),
  ...downwards(SERVER_LAYERS),
  { target: './src/components', from: ['./src/stores', './src/services'] },
  // A component may use the hooks that only word, time or check what it was given.
  { target: './src/components', from: './src/hooks', except: ['./view'] },
  { target: './src/hooks/view', from: ['./src/stores', './src/services'] },
  { target: './src/hooks', from: './src/components' },
  { target: './src/screens', from: ['./src/stores', './src/services'] },
  { target: atomic('atoms'), from: [atomic('molecules'), atomic('organisms'), './rules'] },
  { target: atomic('molecules'), from: atomic('organisms') },
  { target: ['./src/core', './src/helpers', './src/styles'], from: LAYERS.slice(0, -1).flat() },
  {
    target: PORTABLE_SERVICES.map((name) => `./src/services/${name}`),
    from: './src/services/device',
  },
  { target: ['./server', './rules'], from: './src' },
  { target: ['./src', './rules'], from: './server' },
];

module.exports = [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These parse every dependency's source, which is slow, and the bundler checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'rules/**', 'App.js'],
    rules: {
      'no-console': 'error',
      // Node and Chromium have these, so no test would tell.
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted'].map((property) => ({
          property,
          message: 'A phone does not have this.',
        })),
      ],
    },
  },
  {
    files: [`src/services/{${PORTABLE_SERVICES}}/**`, 'src/stores/selectors/**', 'rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|zustand(?!/vanilla))',
              message: 'This code also runs in plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{server,scripts,simulation,e2e,bench,test}/**', 'eslint.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // An installed server has only `dependencies`.
    files: ['{server,rules}/**'],
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { devDependencies: ['**/test/**'], packageDir: '.' },
      ],
    },
  },
  // The peers are installed only by `npm run bench`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
];
