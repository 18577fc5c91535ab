import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '{app,server}/test/**', 'e2e/**'];

/** Each layer may import only from those before it. */
const LAYERS = {
  server: ['src/core', 'src/features', 'adapters', 'entry', 'dev', 'test'],
  app: ['src/core', 'src/ui', 'src/features', 'src/navigation', 'adapters', 'entry', 'dev', 'test'],
};

/** Each feature may import only from those before it, so features form no cycles. */
const FEATURES = [
  ...['accounts', 'files', 'institute', 'notifications', 'batches', 'parents'],
  ...['study', 'classes', 'exams', 'assignments', 'doubts', 'announcements', 'chat', 'fees'],
  ...['papers', 'markSheets'],
  ...['timetable', 'performance', 'enrolment', 'privacy', 'onboarding', 'roster'],
  ...['audit', 'status', 'profile', 'home'],
].map((feature) => `src/features/${feature}`);

const oneWay = (workspace, layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: `${workspace}/${layer}`,
    from: layers.slice(index + 1).map((later) => `${workspace}/${later}`),
  }));

const zones = [
  ...Object.entries(LAYERS).flatMap(([workspace, layers]) => [
    ...oneWay(workspace, layers),
    ...oneWay(workspace, FEATURES),
  ]),
  { target: ['contract', 'app'], from: 'server' },
  { target: ['contract', 'server'], from: 'app' },
];

export default defineConfig(
  globalIgnores(['**/dist', 'app/android', 'app/ios', '**/test-results']),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.strictTypeChecked],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
);
