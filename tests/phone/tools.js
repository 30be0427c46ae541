import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const BINARIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[
  process.platform
];

export const HERMES = `node_modules/hermes-engine-cli/${BINARIES}/hermes`;
export const HERMESC = `node_modules/hermes-compiler/hermesc/${BINARIES}/hermesc`;

export const run = (command, ...args) =>
  promisify(execFile)(command, args, {maxBuffer: 1e9});

export const cli = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);

/** Has Metro write a release bundle, not minified, so that its errors can be read. */
export const makeBundle = (platform, entry, output, ...options) =>
  cli(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entry, '--bundle-output', output],
    ...options,
  );
