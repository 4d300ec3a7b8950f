import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// A folder may import only from the folders after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'stores', 'services', 'utils', 'constants'];
const APP_FILES = ['App.js', 'index.js', 'src/**'];
const JEST_FILES = ['**/__tests__/**', 'dev/jest/**'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: `Imports point down: ${APP_LAYERS.join(' > ')}.`,
  })),
  {
    target: ['./App.js', './index.js', './src', './supabase/functions'],
    from: ['./dev', './scripts', './bench', './e2e', './supabase/tests'],
    message: 'Shipped code imports no tooling.',
  },
  { target: './supabase/functions', from: './src', message: 'Functions deploy without the app.' },
  {
    target: './src',
    from: './supabase/functions',
    except: ['./_shared/catalog.js'],
    message: 'The app shares only the catalog with the server.',
  },
];

const DEVICE_AND_BACKEND_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@shopify/react-native-skia',
  '@supabase/supabase-js',
  'expo-crypto',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'idb-keyval',
];

export default [
  { ignores: ['.expo/', '.local/', 'dist/', 'supabase/functions/_shared/installed/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='admin'][object.property.name='auth']",
          message: 'Plinth needs auth.admin nowhere.',
        },
      ],
    },
  },
  {
    files: [...APP_FILES, 'supabase/functions/**'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  {
    files: [...APP_FILES, ...JEST_FILES, 'dev/app/**'],
    ignores: ['**/*.json'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'react-native/no-unused-styles': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/services/**', ...JEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_AND_BACKEND_PACKAGES.map((name) => ({ name, message: 'Go through src/services.' })),
      ],
    },
  },
  { files: ['**/*.web.js', 'e2e/**', 'bench/app/**'], languageOptions: { globals: globals.browser } },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['supabase/functions/**', 'dev/server/**'],
    languageOptions: { globals: globals.denoBuiltin },
  },
  {
    files: ['*.config.{js,cjs}', 'dev/*.cjs', 'scripts/**', 'bench/**', 'e2e/**', 'supabase/tests/**'],
    languageOptions: { globals: { ...globals.node, Deno: 'readonly' } },
  },
];
