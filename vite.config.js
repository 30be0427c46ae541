import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import jsconfig from './jsconfig.json' with {type: 'json'};

const here = path => fileURLToPath(new URL(path, import.meta.url));

const aliases = Object.entries(jsconfig.compilerOptions.paths).map(
  ([name, [target]]) => ({
    find: new RegExp(`^${name.replace('*', '')}`),
    replacement: here(target.replace('*', '')),
  }),
);

// Worklets are made by a Babel plugin, in our source and in reanimated's own.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.js$/, code: /['"]worklet['"]|useAnimatedStyle\(/},
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      }).then(result => ({code: result.code, map: null})),
  },
};

export default defineConfig({
  root: here('web'),
  plugins: [worklets],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...aliases,
    ],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  worker: {format: 'es'},
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    // One bundle, so that the whole app is at hand once the network is gone.
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      // "use client" means nothing outside React Server Components.
      checks: {moduleLevelDirective: false, bundlerTimings: false},
      moduleTypes: {'.js': 'jsx'},
      // The hosted pages use the fonts and the icon by name.
      output: {
        assetFileNames: ({names: [name]}) =>
          /\.(ttf|svg)$/.test(name)
            ? 'assets/[name][extname]'
            : 'assets/[name]-[hash][extname]',
      },
    },
  },
});
