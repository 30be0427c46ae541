import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// On Windows, npm and npx are batch files.
const IN_PROJECT = {cwd: ROOT, shell: process.platform === 'win32'};

/** Runs a command in the project's folder. Gives its `output`, and whether it `succeeded`. */
export async function runAndCapture(command, args, env = {}) {
  const child = spawn(command, args, {
    ...IN_PROJECT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {...process.env, ...env},
  });
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => chunks.push(chunk));
  }
  const [status] = await once(child, 'close');
  return {succeeded: status === 0, output: Buffer.concat(chunks).toString()};
}

export function mustRun(command, args) {
  if (
    spawnSync(command, args, {...IN_PROJECT, stdio: 'inherit'}).status !== 0
  ) {
    console.error(`"${[command, ...args].join(' ')}" failed.`);
    process.exit(1);
  }
}
