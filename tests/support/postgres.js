import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, realpathSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';
import pg from 'pg';
import {findProgram} from '../../scripts/programs.js';
import {newFolder, removeFolder} from './serverProcess.js';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const idOfNobody = flag => Number(execFileSync('id', [flag, 'nobody']));
const owner = () =>
  process.getuid() === 0 ? {uid: idOfNobody('-u'), gid: idOfNobody('-g')} : {};

/** A cluster of this process's own, on loopback, which goes when the process does. */
async function startCluster() {
  const folder = newFolder();
  const user = owner();
  if (user.uid) {
    chownSync(folder, user.uid, user.gid);
  }
  const programs = path.dirname(realpathSync(findProgram('postgresql')));
  const run = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'ignore',
    });
  const port = await freePort();
  run(
    'initdb',
    '--username=tests',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const start = () =>
    run('pg_ctl', 'start', '-w', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const stop = mode => run('pg_ctl', 'stop', '-m', mode);
  start();
  process.once('exit', () => {
    stop('immediate');
    removeFolder(folder);
  });
  return {url: `postgres://tests@127.0.0.1:${port}`, start, stop};
}

let cluster;
let databases = 0;

export const getCluster = () => (cluster ??= startCluster());

/** The address of a new, empty database. */
export async function newPostgresUrl() {
  const {url: server} = await getCluster();
  const name = `test_${++databases}`;
  const client = new pg.Client(`${server}/postgres`);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`);
  await client.end();
  return `${server}/${name}`;
}
