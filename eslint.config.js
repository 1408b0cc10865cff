import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const featureNames = readdirSync(new URL('mobile-app/features', import.meta.url));
const sharedAppDirectories = ['components', 'constants', 'context', 'hooks', 'i18n', 'services'];

/** Each zone forbids imports of `from` in files under `target`. */
const importZones = [
  { target: 'domain', from: ['backend', 'mobile-app', 'dev'] },
  { target: 'backend', from: ['mobile-app', 'dev'] },
  { target: 'mobile-app', from: ['backend', 'dev'] },
  { target: 'mobile-app/features', from: ['mobile-app/app'] },
  {
    target: sharedAppDirectories.map((name) => `mobile-app/${name}`),
    from: ['mobile-app/app', 'mobile-app/features'],
  },
  ...featureNames.map((featureName) => ({
    target: featureNames
      .filter((name) => name !== featureName)
      .map((name) => `mobile-app/features/${name}`),
    from: `mobile-app/features/${featureName}`,
    except: ['./index.js'],
    message: 'Import another feature through its index.js.',
  })),
];

const forbiddenPackages = {
  domain: ['@kinpurse/*', 'node:*', 'react*', 'expo', 'expo-*', 'firebase*'],
  backend: ['@kinpurse/dev', '@kinpurse/mobile-app'],
  'mobile-app': ['@kinpurse/dev', '@kinpurse/backend'],
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'benchmarks/results/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.js',
      '**/*.mjs',
      '**/*.config.js',
      '{backend,benchmarks,e2e,rules,dev/functions}/**',
    ],
    languageOptions: { globals: globals.node },
    // A Playwright fixture destructures its first parameter and names its second `use`.
    rules: {
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    files: ['**/*.test.{js,jsx}', '**/testing/**', '**/__mocks__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['domain/**', 'mobile-app/**'],
    ignores: ['**/*.test.{js,jsx}', '**/testing/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          { property: 'toSorted' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  ...Object.entries(forbiddenPackages).map(([directoryName, patterns]) => ({
    files: [`${directoryName}/**`],
    ignores: ['**/*.test.{js,jsx}', '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  })),
]);
