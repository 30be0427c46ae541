import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readdirSync, statSync} from 'node:fs';
import fs from 'node:fs/promises';
import net from 'node:net';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import pg from 'pg';
import {openDatabase} from '../../server/database/open.js';
import {getSqliteFile} from '../../server/database/sqlite.js';
import {DATABASE_WAITS} from '../../server/limits.js';
import {getCluster, newPostgresUrl} from '../support/postgres.js';
import {aChange, aCustomer} from '../support/samples.js';
import {serve, until} from '../support/server.js';
import {newFolder, runCommand, startServer} from '../support/serverProcess.js';
import {call, enter} from '../support/signUp.js';

const QUIET = {LOG_LEVEL: 'silent'};

const customers = count =>
  Array.from({length: count}, () =>
    aChange('customer', aCustomer({notes: 'x'.repeat(1000)})),
  );

/** Gives the answers to requests as they come. */
function collect(requests) {
  const answers = [];
  requests.forEach(request => request.then(answer => answers.push(answer)));
  return answers;
}

test('a restart of PostgreSQL during pushes gives 503s, then recovery, and loses nothing', async t => {
  const server = await startServer({DATABASE_URL: await newPostgresUrl()});
  t.after(server.remove);
  const cluster = await getCluster();
  const {token} = await enter(server.url, 'sign-up');
  const acknowledged = [];
  let codes = [];
  let writing = true;
  t.after(() => (writing = false));
  const writers = Array.from({length: 4}, async () => {
    while (writing) {
      const changes = customers(1);
      const request = {method: 'POST', token, body: {changes}};
      const {code} = await call(`${server.url}/sync`, request);
      assert.ok([200, 503].includes(code), server.log);
      codes.push(code);
      acknowledged.push(...(code === 200 ? changes : []));
    }
  });
  const awaitCode = code => {
    codes = [];
    return until(() => codes.filter(it => it === code).length > 4);
  };
  for (const mode of ['fast', 'immediate']) {
    await awaitCode(200);
    cluster.stop(mode);
    await awaitCode(503).finally(cluster.start);
  }
  await awaitCode(200);
  writing = false;
  await Promise.all(writers);
  const client = new pg.Client(server.env.DATABASE_URL);
  await client.connect();
  const {rowCount} = await client.query(
    'SELECT 1 FROM records WHERE id = ANY($1)',
    [acknowledged.map(it => it.record.id)],
  );
  await client.end();
  assert.equal(rowCount, acknowledged.length);
});

test('a PostgreSQL connection that has gone silent fails one query, and is not used again', async t => {
  const url = new URL(await newPostgresUrl());
  const {port} = url;
  const sockets = [];
  const relay = net.createServer(near => {
    const far = net.connect(port, '127.0.0.1');
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map(it => it.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = relay.address().port;
  const {statement} = DATABASE_WAITS;
  DATABASE_WAITS.statement = 500;
  const db = await openDatabase({databaseUrl: url.href});
  DATABASE_WAITS.statement = statement;
  t.after(async () => {
    sockets.forEach(socket => socket.destroy());
    relay.close();
    await db.destroy();
  });
  const query = async () => (await sql`SELECT 1 AS one`.execute(db)).rows;
  await query();
  sockets.forEach(socket => socket.unpipe());
  await assert.rejects(query(), /Query read timeout/);
  assert.deepEqual(await query(), [{one: 1}]);
});

test('while one account’s row is held in PostgreSQL, it gets a 503 and others carry on', async t => {
  const DATABASE_URL = await newPostgresUrl();
  const {signUp} = await serve(t, {DATABASE_URL, ...QUIET});
  const [held, other] = [await signUp(), await signUp('other@example.com')];
  const holder = new pg.Client(DATABASE_URL);
  await holder.connect();
  await holder.query('BEGIN');
  await holder.query('SELECT 1 FROM accounts WHERE id = $1 FOR UPDATE', [
    held.account.id,
  ]);
  const retries = Array.from({length: 30}, () => held.push(customers(1)));
  const answers = collect(retries);
  const countWaiting = async () =>
    (await holder.query('SELECT 1 FROM pg_locks WHERE NOT granted')).rowCount;
  await until(countWaiting);
  assert.equal((await other.push(customers(1))).code, 200);
  assert.ok((await countWaiting()) <= 1);
  await until(() => answers.length > 0);
  assert.match(`${answers[0].code} ${answers[0].message}`, /^503 .*busy/);
  await holder.end();
  await Promise.all(retries);
  assert.equal((await held.push(customers(1))).code, 200);
});

test('while another process holds SQLite’s write lock, reads carry on and a push waits', async t => {
  const {url, env, signUp} = await serve(t, QUIET);
  const {push, pull} = await signUp();
  const holder = new Database(getSqliteFile({dataDir: env.DATA_DIR}));
  holder.exec('BEGIN IMMEDIATE');
  const answers = collect([push(customers(1))]);
  let reads = 0;
  while (answers.length === 0) {
    assert.equal((await pull()).code, 200);
    assert.equal((await call(`${url}/health`)).code, 200);
    reads += 1;
  }
  assert.ok(reads > 5);
  assert.equal(answers[0].code, 503);
  const waiting = push(customers(1));
  await pull();
  holder.close();
  assert.equal((await waiting).code, 200);
});

const FILL_DISK = {
  SQLite: db => sql`PRAGMA max_page_count = 1`.execute(db),
  PostgreSQL: db =>
    sql`CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
      CREATE TRIGGER fail BEFORE INSERT ON records EXECUTE FUNCTION fail()`.execute(
      db,
    ),
};

for (const [name, fill] of Object.entries(FILL_DISK)) {
  test(`once ${name} has found the disk full, a push and /health say so`, async t => {
    const {url, db, signUp} = await serve(t, {
      DATABASE_URL: name === 'SQLite' ? '' : await newPostgresUrl(),
      ...QUIET,
    });
    const {push} = await signUp();
    await fill(db);
    for (const {code, message} of [
      await push(customers(200)),
      await call(`${url}/health`),
    ]) {
      assert.match(`${code} ${message}`, /^503 .*disk is full/);
    }
  });
}

test('/health sees SQLite’s disk run out before any write does', async t => {
  const {url} = await serve(t);
  const full = t.mock.method(fs, 'statfs', () => ({bavail: 9, bsize: 4096}));
  assert.match((await call(`${url}/health`)).message, /disk is full/);
  full.mock.restore();
  assert.equal((await call(`${url}/health`)).code, 200);
});

test('an interrupted backup leaves no partial file that others can read', async t => {
  const {db, env} = await serve(t);
  await sql`CREATE TABLE ballast AS SELECT randomblob(60000000)`.execute(db);
  const folder = newFolder();
  t.after(() => fs.rm(folder, {recursive: true}));
  const listFiles = () =>
    readdirSync(folder).map(name => [
      name,
      statSync(`${folder}/${name}`).mode.toString(8).slice(-3),
    ]);
  async function interrupt(name, signal) {
    const child = execFile(
      process.execPath,
      ['server/cli.js', 'backup', `${folder}/${name}`],
      {env: {DATA_DIR: env.DATA_DIR}},
    );
    const closed = once(child, 'close');
    await until(() => readdirSync(folder).some(it => it.startsWith(name)));
    child.kill(signal);
    await closed;
  }
  await interrupt('first', 'SIGTERM');
  assert.deepEqual(listFiles(), [['first', '600']]);
  await interrupt('second', 'SIGKILL');
  assert.ok(listFiles().every(([, mode]) => mode === '600'));
  await runCommand(['backup', `${folder}/second`], env);
  assert.ok(existsSync(`${folder}/second`));
  assert.equal(listFiles().length, 2);
});
