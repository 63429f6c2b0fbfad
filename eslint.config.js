const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import only from the groups after its own.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'hooks'],
  ['queries'],
  ['contexts'],
  ['services'],
  ['storage'],
  ['device'],
  ['theme', 'animations', 'i18n', 'data', 'types', 'utils'],
];

// A feature may import only from the groups after its own, and not from its own group.
const FEATURES = [
  ['settings'],
  ['search', 'backup', 'reminders'],
  ['dialogue', 'dreams', 'associationTest'],
  ['memory', 'dictation'],
  ['lock'],
  ['encryption', 'subscription', 'auth'],
  ['safety'],
];

// Type declarations that every layer may import.
const LAYER_EXCEPTIONS = { navigation: ['./routes'], services: ['./generated'] };

const layerZones = LAYERS.slice(0, -1).flatMap((group, index) =>
  group.map((directory) => ({
    from: `./src/${directory}`,
    except: LAYER_EXCEPTIONS[directory] ?? [],
    target: LAYERS.slice(index + 1)
      .flat()
      .map((name) => `./src/${name}`),
  })),
);

const featureZones = FEATURES.slice(0, -1).flatMap((group, index) =>
  group.map((feature) => ({
    from: `./src/features/${feature}`,
    target: FEATURES.slice(index)
      .flat()
      .filter((name) => name !== feature)
      .map((name) => `./src/features/${name}`),
  })),
);

const entryPointZones = [
  { from: ['./dev', './tests'], target: ['./src', './index.ts'] },
  { from: './src/device', target: ['./src/!(device)/**/*', './src/*.tsx'] },
];

module.exports = defineConfig([
  globalIgnores(['build', 'server', 'ios', 'android', 'src/services/generated', '**/.expo']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/internal-regex': '^@(dev|tests)?/',
    },
    rules: {
      curly: 'error',
      // TypeScript already checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,modules,benchmarks}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'Alert'],
          message: 'It would draw over the lock screen. Call useDialogs() instead.',
        },
        ...['zod', 'zod/mini'].map((name) => ({
          name,
          message: 'It adds 600 kB more bytecode than zod/v3.',
        })),
      ],
    },
  },
]);
