const path = require('node:path');
const {paths} = require('./jsconfig.json').compilerOptions;

// jsconfig.json is the one list of aliases: "common/*" → "./src/common/*".
const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    `^${name.replace('*', '(.+)')}`,
    path.join(__dirname, target).replace('*', '\\1'),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Elsewhere, `http` and `domain` are Node's own modules.
      test: ['./src', './tests/app'],
      plugins: [['module-resolver', {alias}]],
    },
  ],
};
