const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory imports only from those after it. The generated API types are open to all.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'domain', 'constants'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const restrictImports = (files, directories) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@|\\.)/(${directories.join('|')})/(?!api/schema$)`,
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'dev/public/', 'services/api/schema.ts', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/order': ['error', { groups: ['builtin', 'external', 'internal', ['parent', 'sibling']] }],
      // The type check already resolves every import, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'Root.tsx', 'modules/**/*.ts'], ['dev', 'test']),
  ...LAYERS.map((layer, index) =>
    restrictImports([`${layer}/**/*.{ts,tsx}`], [...LAYERS.slice(0, index), 'dev', 'test']),
  ),
]);
