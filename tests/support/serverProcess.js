import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const CLI = path.resolve('server/cli.js');

export const newFolder = () => mkdtempSync(path.join(tmpdir(), 'backflow-'));

export const removeFolder = folder =>
  rmSync(folder, {recursive: true, force: true});

// Only what a test names: never the settings of the shell that runs it.
const environment = variables => ({PATH: process.env.PATH, ...variables});

/** Runs `backflow-recorder` to its end. */
export const runCommand = (args, variables) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [CLI, ...args],
      {env: environment(variables), maxBuffer: 1e9},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );

/** The real server as its own process, on loopback, with a fresh data folder. */
export async function startServer(variables = {}) {
  const env = {PORT: '0', DATA_DIR: newFolder(), ...variables};
  let child;
  const server = {
    env,
    log: '',

    /** Starts it again on the same port and data. */
    async start() {
      child = spawn(process.execPath, [CLI], {env: environment(env)});
      server.pid = child.pid;
      const address = await new Promise((resolve, reject) => {
        const hear = text => {
          server.log += text;
          const found = /is running at (\S+)/.exec(text);
          return found && resolve(found[1]);
        };
        child.stdout.on('data', hear);
        child.stderr.on('data', hear);
        child.once('exit', () => reject(new Error(server.log)));
      });
      env.PORT = new URL(address).port;
      server.url = address;
    },

    async stop(signal = 'SIGTERM') {
      if (child.exitCode === null && child.signalCode === null) {
        child.kill(signal);
        await once(child, 'close');
      }
      return child.exitCode;
    },

    async remove() {
      await server.stop('SIGKILL');
      removeFolder(env.DATA_DIR);
    },
  };
  await server.start();
  return server;
}
