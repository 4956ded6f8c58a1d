const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from itself and the layers after it.
const LAYERS = [
  ['navigations'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['servers'],
  ['store.ts'],
  ['sagas'],
  ['api'],
  ['reducers'],
  ['adapters'],
  ['i18n', 'theme', 'utils', 'constants'],
];

const toPaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  // The generated API types hold no code, so every layer may use them.
  except: ['./schema.ts'],
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/api/schema.ts', 'src/api/limits.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
    },
  },
]);
