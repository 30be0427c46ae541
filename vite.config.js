import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import jsconfig from './jsconfig.json' with {type: 'json'};
import {cutFonts} from './scripts/cutFonts.js';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const aliases = Object.entries(jsconfig.compilerOptions.paths).map(
  ([name, [target]]) => ({
    find: new RegExp(`^${name.replace('*', '')}`),
    replacement: here(target.replace('*', '')),
  }),
);

// The worklets in reanimated's own source are made by a Babel plugin.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.js$/, code: /['"]worklet['"]/},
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

// A service worker keeps the app's files, so that it opens with no network.
const offline = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: 'script-defer',
  manifest: {
    name: 'Backflow Recorder',
    short_name: 'Backflow',
    description: 'Records backflow tests, with or without a signal',
    theme_color: '#FFFFFF',
    background_color: '#F6F6F6',
    icons: [192, 512].map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,ttf,svg}'],
    // A font keeps its name when its glyphs change.
    dontCacheBustURLsMatching: /^assets\/.*\.(js|css|wasm)$/,
    maximumFileSizeToCacheInBytes: 4e6,
    skipWaiting: true,
    clientsClaim: true,
    // The server's own pages.
    navigateFallbackDenylist: [
      /^\/(sign-in|sign-up|forgot|reset|verify|privacy|delete-account|health|openapi)\b/,
    ],
  },
});

export default defineConfig({
  root: here('web'),
  plugins: [worklets, cutFonts(here('.')), offline],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...aliases,
    ],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  worker: {format: 'es', rolldownOptions: {checks: {bundlerTimings: false}}},
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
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
