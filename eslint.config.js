import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SERVER = 'apps/server/src';
const APP = 'apps/mobile/src';

/** In each list, a folder may import only those before it, so no cycle can form. */
const SERVER_LAYERS = ['platform', 'features', 'app.ts', 'demo', 'cli'];
const SERVER_FEATURES = [
  'members',
  'places',
  'sessions',
  'profiles',
  'photos',
  'accounts',
  'billing',
  'likes',
  'flirts',
  'chat',
  'discovery',
  'safety',
  'moderation',
  'privacy',
  'realtime',
  'push',
  'pages',
];
const APP_LAYERS = [
  'constants',
  'i18n',
  'services',
  'store',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const oneWay = (root, folders) =>
  folders.slice(0, -1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(index + 1).map((later) => `${root}/${later}`),
    message: `${folder} may import only what comes before it in eslint.config.js.`,
  }));

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

const TESTS = ['**/*.test.{ts,tsx}', 'apps/*/test/**', 'e2e/**', '*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data*', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type checker and the bundlers already prove these, and they are slow here.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // React Navigation learns the app's routes from an interface that only extends another.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'packages/core', from: 'apps' },
            { target: 'apps/server', from: 'apps/mobile' },
            { target: 'apps/mobile', from: 'apps/server' },
            ...oneWay(SERVER, SERVER_LAYERS),
            ...oneWay(`${SERVER}/features`, SERVER_FEATURES),
            ...oneWay(APP, APP_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    extends: [typescript.configs.recommended],
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: forbidImports(['node:*', 'react*'], 'Core does no I/O.'),
  },
  {
    files: [`${APP}/services/**`],
    ignores: TESTS,
    rules: forbidImports(['react'], 'Services know nothing of React.'),
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/constants/**`, ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in the design tokens.',
        },
      ],
    },
  },
);
