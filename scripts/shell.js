import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command in the project's folder, and says whether it succeeded. */
export const succeeds = (command, args = [], env = {}) =>
  spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: {...process.env, ...env},
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32',
  }).status === 0;

export function mustRun(command, args) {
  if (!succeeds(command, args)) {
    console.error(`"${[command, ...args].join(' ')}" failed.`);
    process.exit(1);
  }
}
