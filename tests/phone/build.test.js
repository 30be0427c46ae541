import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {after, describe, test} from 'node:test';
import {newFolder, removeFolder} from '../support/serverProcess.js';
import {cli, HERMESC, makeBundle, run} from './tools.js';

// What can be checked of a phone build without Apple's or Google's SDK.

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-svg',
  'react-native-worklets',
];

const folder = newFolder();
after(() => removeFolder(folder));

for (const platform of ['android', 'ios']) {
  describe(platform, () => {
    test('the release bundle builds, holds no browser or server code, and compiles to Hermes bytecode', async () => {
      const bundle = `${folder}/${platform}.js`;
      await makeBundle(
        platform,
        'index.js',
        bundle,
        '--sourcemap-output',
        `${bundle}.map`,
      );
      const {sources} = JSON.parse(readFileSync(`${bundle}.map`));
      assert.ok(
        sources.some(source =>
          source.endsWith('src/services/database/driver.js'),
        ),
      );
      assert.deepEqual(
        sources.filter(source =>
          /\.web\.js$|node_modules\/(react-native-web|fastify|@sqlite\.org)\//.test(
            source,
          ),
        ),
        [],
      );
      await run(
        HERMESC,
        // Optimising finds no more errors, and takes seven times as long.
        '-O0',
        '-w',
        '-emit-binary',
        '-out',
        `${bundle}.hbc`,
        bundle,
      );
      assert.equal(
        readFileSync(`${bundle}.hbc`).toString('hex', 0, 8),
        'c61fbc03c103191f',
      );
    });

    test('every native library is autolinked', async () => {
      const {dependencies} = JSON.parse(
        (await cli('config', '--platform', platform)).stdout,
      );
      const linked = Object.values(dependencies).filter(
        library => library.platforms[platform],
      );
      assert.deepEqual(
        linked.map(library => library.name).sort(),
        NATIVE_LIBRARIES,
      );
      for (const {sourceDir} of linked.map(
        library => library.platforms[platform],
      )) {
        const gradle = `${sourceDir}/build.gradle`;
        assert.ok(
          !existsSync(gradle) ||
            !readFileSync(gradle, 'utf8').includes('jcenter()'),
          `Gradle 9 has no jcenter(): ${gradle}`,
        );
      }
    });

    test('codegen passes', async () => {
      const output = `${folder}/codegen-${platform}`;
      await run(
        process.execPath,
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '-p',
        '.',
        '-t',
        platform,
        '-o',
        output,
      );
      const made = readdirSync(output, {recursive: true}).join();
      for (const library of [
        'rnclipboard',
        'rnscreens',
        'rnsvg',
        'RNShare',
        'rnreanimated',
        'safeareacontext',
        'RNDateTimePicker',
      ]) {
        assert.ok(made.includes(library), library);
      }
    });
  });
}
