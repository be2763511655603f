const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer, and the layers that it must not import. */
const forbiddenLayers = {
  core: ['storage', 'ui', 'features', 'root', 'app', 'platform'],
  storage: ['ui', 'features', 'root', 'app', 'platform'],
  ui: ['storage', 'features', 'root', 'app', 'platform'],
  features: ['app', 'platform'],
  root: ['platform'],
  app: ['platform'],
};

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the root bundles every icon.",
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'dev/public', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-restricted-imports': ['error', { paths: [iconBarrel] }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**', 'server/**', 'modules/**', 'index.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './test', './bench'] },
            ...Object.entries(forbiddenLayers).map(([layer, others]) => ({
              target: `./src/${layer}`,
              from: others.map((other) => `./src/${other}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|jotai|node:)' }] }],
    },
  },
]);
