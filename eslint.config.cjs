const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A directory imports only from its own layer and the layers below it, and the route names.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['theme'],
  ['store'],
  ['photos', 'location', 'export', 'backup', 'merge'],
  ['archive'],
  ['storage', 'database'],
  ['models', 'epitaph', 'dates', 'search', 'plan'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths([...LAYERS.slice(0, index).flat(), 'services']),
  except: ['./routes.js'],
}));

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const NO_NETWORK = 'The app makes no network calls.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/extensions': ['error', 'ignorePackages'],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './App.js', from: './src/services' },
            {
              target: ['./src', './App.js', './index.js'],
              from: ['./dev', './test', './bench', './scripts'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NO_NETWORK,
        })),
        ...['crypto', 'Worker', 'Buffer'].map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^expo(-|$)', message: 'Use an adapter from src/services.' }] },
      ],
    },
  },
  {
    files: ['test/**', 'bench/**', 'scripts/**', 'plugins/**', '**/*.cjs', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
