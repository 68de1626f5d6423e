import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// In each list, a directory may import only the ones before it.
const APP_LAYERS = ['services', 'hooks', 'components', 'screens', 'navigation'];
const SERVER_FEATURES = [
  'photos',
  'places',
  'accounts',
  'auth',
  'social',
  'follows',
  'teachers',
  'payments',
  'bookings',
  'events',
  'search',
  'schedule',
  'calendar',
  'studio',
  'messages',
  'feed',
  'notifications',
  'safety',
  'deletion',
  'sharing',
  'system',
];
const SCREEN_AREAS = [
  'welcome',
  'feed',
  'discover',
  'event',
  'checkout',
  'schedule',
  'studio',
  'payouts',
  'account',
];
const PHONE_ONLY_LIBRARIES = [
  '@bugsnag/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-calendar',
  'expo-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-share',
  'react-native-webview',
];

function forbidImports(target, from, message, except = []) {
  return { target, from, message, except };
}

function enforceImportOrder(parent, names) {
  const directories = names.map(name => `${parent}/${name}`);
  const message = `Imports in ${parent} point to earlier entries of: ${names.join(', ')}.`;
  return directories
    .slice(0, -1)
    .map((directory, index) => forbidImports(directory, directories.slice(index + 1), message));
}

const zones = [
  ...enforceImportOrder('src', APP_LAYERS),
  ...enforceImportOrder('server/src/features', SERVER_FEATURES),
  ...SCREEN_AREAS.map(area =>
    forbidImports(`src/screens/${area}`, 'src/screens', 'Share it through src/components.', [area]),
  ),
  forbidImports(
    ['src/theme', 'src/utils', 'src/config', 'src/types', 'src/device'],
    APP_LAYERS.map(layer => `src/${layer}`),
    'Base modules import no app layer.',
  ),
  forbidImports('src/components/common', 'src/components', 'common/ has no domain.', ['common']),
  forbidImports(
    ['App.tsx', 'dev', ...APP_LAYERS.map(layer => `src/${layer}`)],
    'src/device',
    'Only index.js imports src/device.',
  ),
  forbidImports('server/src', 'server/adapters', 'Only entry points import adapters.'),
  forbidImports(
    ['db', 'http', 'jobs', 'ports', 'views'].map(name => `server/src/${name}`),
    'server/src/features',
    'Infrastructure imports no feature.',
  ),
  forbidImports(
    ['App.tsx', 'index.js', 'src', 'server', 'contract'],
    ['dev', 'test', 'bench', 'scripts'],
    'The product imports no tooling.',
  ),
  forbidImports(['App.tsx', 'src', 'contract'], 'server', 'App and server meet in contract/.'),
  forbidImports(['server', 'contract'], 'src', 'App and server meet in contract/.'),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '.expo']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,server,contract,dev,bench,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/browser/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: PHONE_ONLY_LIBRARIES, message: 'Use it through useDevice().' }] },
      ],
    },
  },
  { files: ['*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
