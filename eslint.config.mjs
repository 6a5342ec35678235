import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

/** A layer of the app imports only the layers after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'context', 'services', 'models'];

const layerZones = APP_LAYERS.flatMap((layer, index) =>
  APP_LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./mobile-app/src/${layer}`,
    from: `./mobile-app/src/${higherLayer}`,
    except: ['./api/generated'],
  })),
);

export default defineConfig(
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    'content/',
    'dev/.data/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: 'mobile-app/**', group: 'external' }],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, { target: './mobile-app', from: './dev' }],
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['services/api/src/**/*.js'],
    languageOptions: { globals: { $: 'readonly', StarletteAdmin: 'readonly' } },
  },
  {
    files: ['mobile-app/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmationSheet.' },
        ...['date-fns', 'date-fns/locale', 'date-fns-tz', '@expo/vector-icons'].map((name) => ({
          name,
          message:
            'Import the single module; tree shaking does not remove all that an index exports.',
        })),
        ...['date-fns-tz/format', 'date-fns-tz/formatInTimeZone'].map((name) => ({
          name,
          message: 'Use models/time; this module imports all of date-fns.',
        })),
        {
          name: 'react-hook-form',
          allowTypeImports: true,
          message: 'Use hooks/reactHookForm; this import bundles a second copy.',
        },
        {
          name: '@hookform/resolvers/valibot',
          message: 'Use useApiForm; this resolver bundles a second copy of Valibot.',
        },
        { name: 'zod', message: 'Use Valibot; zod adds over 500 kB to the bundle.' },
      ],
    },
  },
);
