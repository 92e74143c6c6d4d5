const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const layerZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
  { target: './src/theme', from: './src', except: ['./theme'] },
  { target: './src/domain', from: './src', except: ['./domain', './services/api/types.ts'] },
  { target: './src/services', from: ['./src/components', './src/screens', './src/navigation'] },
  { target: ['./src/components', './src/contexts'], from: './src/screens' },
  { target: './src/screens', from: './src/services/api/client.ts' },
];

module.exports = defineConfig([
  { ignores: ['server', 'dist', '.expo', 'test-results', 'src/services/api/schema.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Take colours from src/theme/tokens.ts.',
        },
      ],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
