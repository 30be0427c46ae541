import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {mustRun, ROOT} from './shell.js';

// This runs before anything is installed, so it uses Node's own modules only.

function hashInputs(inputs) {
  const hash = createHash('sha256');
  const add = file =>
    statSync(file).isDirectory()
      ? readdirSync(file).forEach(name => add(path.join(file, name)))
      : hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  inputs.forEach(input => add(path.join(ROOT, input)));
  return hash.update(process.versions.modules).digest('hex');
}

/** Runs `work` unless `folder` was last made from these same inputs. Says whether it did. */
function make(folder, inputs, work) {
  const stamp = path.join(ROOT, folder, '.inputs');
  const hash = hashInputs(inputs);
  const outdated = !existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash;
  if (outdated) {
    work();
    writeFileSync(stamp, hash);
  }
  return outdated;
}

/** Installs the packages and builds the browser app, where they are out of date. */
export function setUp() {
  const packages = ['package-lock.json', 'patches'];
  const installed = make('node_modules', packages, () =>
    mustRun('npm', ['ci', '--include=dev']),
  );
  make(
    'dist',
    [...packages, 'domain', 'src', 'web', 'vite.config.js'],
    // Installing ends with a build.
    () => installed || mustRun('npm', ['run', 'build']),
  );
}
