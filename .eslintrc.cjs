const UI = ['common', 'containers', 'components', 'navigation'];
const STATE = ['store', 'hooks'];
const EDGES = ['services', 'http'];
const APP = [...UI, ...STATE, ...EDGES, 'theme', 'localization'];
const ABOVE_SERVICES = ['server', ...UI, ...STATE];

/** Each may import only those after it. */
const DATA_LAYERS = ['sync', 'records', 'storage', 'database'].map(
  name => `services/${name}`,
);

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
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const LABEL_READ_AT_LOAD = {
  selector:
    'MemberExpression[object.name=/^(labels|headings)$/][property.name=/^(city|region|postcode|licence.*)$/]:not(:function *)',
  message: 'This label follows the locale, so read it inside a function.',
};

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
    forbid(['src/containers/**'], folders(['server', 'components'])),
    forbid(
      ['src/common/**'],
      [
        ...folders([
          'server',
          'components',
          'containers',
          'store',
          ...DATA_LAYERS,
        ]),
        ...['useRead', 'useWrite', 'useDatabase'].map(it => `/hooks/${it}`),
      ],
    ),
    forbid(
      ['src/store/**', 'src/hooks/**'],
      folders(['server', 'common', 'containers', 'components']),
    ),
    forbid(['src/services/**', 'src/http/**'], folders(ABOVE_SERVICES)),
    ...DATA_LAYERS.map((layer, place) =>
      forbid(
        [`src/${layer}/**`],
        folders([...ABOVE_SERVICES, ...DATA_LAYERS.slice(0, place)]),
      ),
    ),
    {
      files: ['server/**', 'domain/print/**', 'domain/report/*Description.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'ImportSpecifier[imported.name=/^(format(Day|ShortDay|Time)|setAppLocale)$/]',
            message:
              'Use getReportWording(report) or getWording(tester.locale), not the app’s locale.',
          },
        ],
      },
    },
    {
      files: ['server/**', 'scripts/**', 'tests/**', 'bench/**', '*.cjs'],
      env: {node: true},
    },
    {
      files: ['src/**'],
      rules: {'no-restricted-syntax': ['error', LABEL_READ_AT_LOAD]},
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
