const UI = ['common', 'components', 'navigation'];
const STATE = ['store', 'hooks'];
const EDGES = ['services', 'http'];
const APP = [...UI, ...STATE, ...EDGES, 'theme', 'localization'];

const folders = names => names.flatMap(name => [`/${name}/*`, `../**/${name}`]);

/** Forbids `files` to import the named folders and packages. */
const forbid = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group,
            message:
              'Imports run one way: components → store, hooks → services, http → domain; server → domain.',
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  env: {es2022: true},
  ignorePatterns: ['dist', 'android', 'ios', 'test-results', 'fontData.js'],
  rules: {
    'no-console': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    forbid(
      ['domain/**'],
      [...folders([...APP, 'src', 'server', 'web']), 'react*', 'node:*'],
    ),
    forbid(['server/**'], [...folders(['src', 'web']), 'react*']),
    forbid(['src/**'], folders(['server', 'web'])),
    forbid(['src/common/**'], folders(['server', 'components'])),
    forbid(
      ['src/store/**', 'src/hooks/**'],
      folders(['server', 'common', 'components']),
    ),
    forbid(
      ['src/services/**', 'src/http/**'],
      folders(['server', ...UI, ...STATE]),
    ),
    {
      files: ['server/**', 'scripts/**', 'tests/**', 'bench/**', '*.cjs'],
      env: {node: true},
    },
    {files: ['*.cjs'], parserOptions: {ecmaVersion: 2022}},
    {files: ['tests/app/**'], env: {jest: true}},
    {files: ['scripts/**', 'bench/**'], rules: {'no-console': 'off'}},
    {
      files: ['web/**', '*.web.js', 'tests/browser/**', 'bench/**'],
      env: {browser: true},
    },
  ],
};
