import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {aChange, aCustomer, aWorld, toChanges} from '../support/samples.js';
import {onBothDatabases, until} from '../support/server.js';
import {runCommand, startServer} from '../support/serverProcess.js';
import {call, confirmAddress, enter, PASSWORD} from '../support/signUp.js';
import {startSmtp} from '../support/smtp.js';

async function running(t, settings) {
  const server = await startServer(settings);
  t.after(server.remove);
  let {token, account} = await enter(server.url, 'sign-up');
  const push = (changes, {url} = server) =>
    call(`${url}/sync`, {method: 'POST', token, body: {changes}});
  async function pullAll(since = 0) {
    const {changes, more, cursor, epoch} = await call(
      `${server.url}/sync?since=${since}`,
      {token},
    );
    return {
      epoch,
      ids: [
        ...changes.map(it => it.record.id),
        ...(more ? (await pullAll(cursor)).ids : []),
      ],
    };
  }

  /** After a restore: the old token is dead, and the tester signs in again. */
  async function signInAfterRestore({stdout}) {
    assert.match(stdout, /Every session has ended.*Passwords and addresses/s);
    const refresh = {method: 'POST', token};
    assert.equal(
      (await call(`${server.url}/session/refresh`, refresh)).code,
      401,
    );
    ({token} = await enter(server.url, 'sign-in'));
  }

  return {server, token, account, push, pullAll, signInAfterRestore};
}

const customers = count =>
  Array.from({length: count}, () => aChange('customer', aCustomer()));

onBothDatabases('the server process', fresh => {
  test('SIGKILL during pushes loses no acknowledged record', async t => {
    const {server, push, pullAll} = await running(t, await fresh());
    const acknowledged = [];
    for (let round = 1; round <= 3; round++) {
      const writers = Array.from({length: 4}, async () => {
        for (let count = 0; count < 200; count++) {
          const changes = customers(20);
          assert.equal((await push(changes)).code, 200);
          acknowledged.push(...changes.map(it => it.record.id));
        }
      });
      const ended = Promise.allSettled(writers);
      await until(() => acknowledged.length >= round * 400);
      await server.stop('SIGKILL');
      assert.ok((await ended).every(({reason}) => reason instanceof TypeError));
      await server.start();
    }
    const stored = new Set((await pullAll()).ids);
    assert.deepEqual(
      acknowledged.filter(id => !stored.has(id)),
      [],
    );
  });

  test('two processes share one database, and stop cleanly', async t => {
    const {server, push, pullAll} = await running(t, await fresh());
    const second = await startServer({...server.env, PORT: '0'});
    t.after(second.remove);
    await Promise.all(
      [server, second, server, second].map(each => push(customers(50), each)),
    );
    assert.equal((await pullAll()).ids.length, 200);
    assert.deepEqual(await Promise.all([server.stop(), second.stop()]), [0, 0]);
  });

  test('mark-restored ends every session and starts a new epoch', async t => {
    const {server, pullAll, signInAfterRestore} = await running(
      t,
      await fresh(),
    );
    const {epoch} = await pullAll();
    await signInAfterRestore(await runCommand(['mark-restored'], server.env));
    assert.notEqual((await pullAll()).epoch, epoch);
  });
});

test('backup runs beside the server; restore needs it stopped, and a whole backup', async t => {
  const {server, push, pullAll, signInAfterRestore} = await running(t);
  const file = `${server.env.DATA_DIR}/backup.sqlite`;
  const run = (...args) => runCommand(args, server.env);
  await push(customers(3));
  const before = await pullAll();
  assert.equal((await run('backup', file)).code, 0);
  assert.match((await run('backup', file)).stderr, /exists already/);
  await push(customers(2));
  assert.match((await run('restore', file)).stderr, /Stop the server first/);
  await server.stop('SIGKILL');
  writeFileSync(`${file}.bad`, 'not a database');
  assert.match(
    (await run('restore', `${file}.bad`)).stderr,
    /not a whole backup/,
  );
  const restored = await run('restore', file);
  assert.match(restored.stdout, /Restored.*The old database is/);
  await server.start();
  await signInAfterRestore(restored);
  const after = await pullAll();
  assert.deepEqual(after.ids, before.ids);
  assert.notEqual(after.epoch, before.epoch);
});

test('the server runs the reminder job by itself, and logs no secret', async t => {
  const smtp = await startSmtp();
  t.after(smtp.stop);
  const {server, token, account, push} = await running(t, {
    ...smtp.settings,
    LOG_LEVEL: 'info',
  });
  await until(() => smtp.received.length > 0);
  const [, code] = /code=(\S+)/.exec(smtp.received[0].text);
  await confirmAddress(`${server.url}/verify?code=${code}`);
  await push(
    toChanges(
      aWorld({tester: {id: account.id}, gauge: {lastCalibrated: '2020-01-01'}}),
    ),
  );
  await server.stop();
  await server.start();
  await until(() => smtp.received.length > 1);
  assert.match(smtp.received[1].text, /Gauge Mid-West 845/);
  assert.ok(server.log.includes('"path":"/verify"'));
  assert.deepEqual(
    [token, code, PASSWORD].filter(secret => server.log.includes(secret)),
    [],
  );
});

test('a wrong setting, command or port is named', async t => {
  const {server} = await running(t);
  const refusal = async (args, env) =>
    (await runCommand(args, {DATA_DIR: server.env.DATA_DIR, ...env})).stderr;
  assert.match(
    await refusal([], {PORT: 'eighty'}),
    /PORT: must be a port number/,
  );
  assert.match(
    await refusal([], {SMTP_URL: 'smtp://127.0.0.1'}),
    /MAIL_FROM: is needed/,
  );
  assert.match(await refusal([], {SIGN_UP: 'no'}), /SIGN_UP: must be open/);
  assert.match(await refusal([], {PORT: server.env.PORT}), /is in use/);
  assert.match(await refusal(['frobnicate']), /no command "frobnicate"/);
  assert.match(
    await refusal(['backup']),
    /Usage: backflow-recorder backup FILE/,
  );
});
