import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A module imports only from modules listed before it, so modules form no cycle. */
const MODULE_ORDER = [
  'settings',
  'audit',
  'notifications',
  'auth',
  'children',
  'catalogue',
  'billing',
  'enrolments',
  'water-polo',
  'match-day',
  'scoring',
  'progress',
  'coaching',
  'events',
  'news',
  'notices',
  'staff',
  'accounts',
  'administration',
  'reports',
  'home',
];

const moduleZones = MODULE_ORDER.slice(0, -1).map((name, index) => ({
  target: `./src/modules/${name}`,
  from: MODULE_ORDER.slice(index + 1).map((laterName) => `./src/modules/${laterName}`),
  message: `Module "${name}" imports only from modules before it in MODULE_ORDER.`,
}));

export default defineConfig(
  { ignores: ['dist', 'src/database/tables.generated.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['src/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './src', from: ['./dev', './test', './benchmark', './scripts'] },
            { target: ['./src/http', './src/database', './src/gateways'], from: './src/modules' },
            { target: './src/modules/*/*queries.ts', from: './src/modules/*/*routes.ts' },
            ...moduleZones,
          ],
        },
      ],
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
