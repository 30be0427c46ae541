import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {listParents, RECORD_TYPES} from '../../domain/index.js';
import {everyType} from '../support/everyType.js';
import {aChange, aCustomer} from '../support/samples.js';
import {onBothDatabases, serve, serveWithMail} from '../support/server.js';
import {call} from '../support/signUp.js';

onBothDatabases('the API', fresh => {
  test('one tester cannot read, change, attach to or mail another’s records', async t => {
    const server = await serveWithMail(t, await fresh());
    const owner = await server.signUp('owner@example.com', {verified: true});
    const other = await server.signUp('other@example.com', {verified: true});
    const {changes, report, send} = everyType(owner.account.id);
    const {results: stored} = await owner.push(changes);
    assert.deepEqual(
      stored.filter(it => it.status !== 200),
      [],
    );
    const before = (await owner.pull()).changes;
    assert.equal(before.length, changes.length);
    assert.deepEqual((await other.pull()).changes, []);

    for (const id of [randomUUID(), send.id]) {
      const mailed = await other.post(`/reports/${report.id}/email`, {
        id,
        recipients: ['a@b.example'],
        requestId: randomUUID(),
      });
      assert.equal(mailed.code, 404);
    }
    for (const {type, record} of changes.filter(
      it => listParents(it).length > 0,
    )) {
      const {results} = await other.push([
        aChange(type, {
          ...record,
          id: RECORD_TYPES[type].fixedId?.(record) ?? randomUUID(),
        }),
      ]);
      assert.match(results[0].message, /has not reached the server/, type);
    }
    for (const fields of [
      {updatedAt: 1},
      {updatedAt: Date.now()},
      {updatedAt: Date.now(), deleted: true},
    ]) {
      const theirs = changes.map(({type, record}) =>
        aChange(type, record, {...fields, accountId: owner.account.id}),
      );
      const answer = JSON.stringify(await other.push(theirs));
      assert.ok(changes.every(({changeId}) => !answer.includes(changeId)));
    }
    assert.deepEqual((await owner.pull()).changes, before);
    assert.ok(
      server.smtp.received.every(mail => !mail.subject.includes('report')),
    );
  });

  test('the server keeps the version that lost, whichever came first', async t => {
    const server = await serve(t, await fresh());
    const {push} = await server.signUp();
    const customer = aCustomer();
    for (const [from, updatedAt] of [
      ['a', 2],
      ['b', 3],
      ['c', 1],
    ]) {
      await push(
        [aChange('customer', {...customer, name: from}, {updatedAt})],
        {from},
      );
    }
    const lost = await server.db
      .selectFrom('lostVersions')
      .select('body')
      .orderBy('source')
      .execute();
    assert.deepEqual(
      lost.map(row => JSON.parse(row.body).name),
      ['a', 'c'],
    );
  });

  test('a reader misses no row while four phones write', async t => {
    const {push, pull} = await (await serve(t, await fresh())).signUp();
    let writing = true;
    const writers = Array.from({length: 4}, async () => {
      for (let count = 0; count < 40; count++) {
        await push([aChange('customer', aCustomer())]);
      }
    });
    const done = Promise.all(writers).finally(() => (writing = false));
    let [seen, since, last] = [0, 0, false];
    while (!last) {
      last = !writing;
      const page = await pull(since);
      [seen, since] = [seen + page.changes.length, page.cursor];
    }
    await done;
    assert.equal(seen, 160);
  });
});

test('every endpoint that the OpenAPI description secures refuses a stranger', async t => {
  const {url} = await serve(t);
  const {paths} = await call(`${url}/openapi.json`);
  const answers = {};
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method] of Object.entries(methods).filter(
      ([, it]) => it.security,
    )) {
      answers[`${method} ${path}`] = (
        await call(url + path.replace('{id}', randomUUID()), {
          method,
          token: 'guess',
        })
      ).code;
    }
  }
  assert.deepEqual(answers, {
    'get /session': 401,
    'delete /session': 204,
    'post /session/refresh': 401,
    'post /account/verification': 401,
    'post /account/email': 401,
    'post /account/password': 401,
    'post /account/deletion': 401,
    'get /sync': 401,
    'get /sync/snapshot': 401,
    'post /sync': 401,
    'post /notices': 401,
    'post /reports/{id}/email': 401,
  });
});

test('a malformed or oversized request gets a 4xx that names the cause', async t => {
  const server = await serve(t);
  const {post, pull} = await server.signUp();
  const gzip = {'content-encoding': 'gzip'};
  const mail = body =>
    post(`/reports/${randomUUID()}/email`, {id: randomUUID(), ...body});
  for (const [answer, code, cause] of [
    [post('/sync', '{"changes": ['), 400, /not valid JSON/],
    [post('/sync', {changes: 5}), 400, /changes.*expected array/],
    [post('/sync', {changes: Array(501).fill(0)}), 400, /<=500/],
    [post('/sync', {changes: []}, {'x-device-id': ''}), 400, /x-device-id/],
    [
      post('/sync', 'changes', {'content-type': 'text/csv'}),
      415,
      /Unsupported Media Type/,
    ],
    [post('/sync', Buffer.from('not gzip'), gzip), 400, /decompress/],
    [post('/sync', gzipSync(' '.repeat(9e6)), gzip), 413, /limit is 8 MB/],
    [post('/sync', '['.repeat(1e5) + ']'.repeat(1e5)), 413, /24 levels/],
    [mail({message: ' '.repeat(70_000)}), 413, /limit is 64 KB/],
    [
      mail({recipients: ['a@b.example\r\nBcc: c@d.example']}),
      400,
      /recipients/,
    ],
    [mail({recipients: Array(11).fill('a@b.example')}), 400, /10 addresses/],
    [pull('yesterday'), 400, /since/],
    [call(`${server.url}/nowhere`), 404, /nothing at this address/],
  ]) {
    const {code: actual, message} = await answer;
    assert.match(
      `${actual} ${message}`,
      new RegExp(`^${code} .*${cause.source}`),
    );
  }
});

test('an account’s requests are throttled, with the limit named, and no other’s', async t => {
  const {signUp} = await serve(t);
  const [busy, other] = [await signUp(), await signUp('other@example.com')];
  for (let round = 0; round < 24; round++) {
    await Promise.all(Array.from({length: 50}, () => busy.pull()));
  }
  const {code, message} = await busy.pull();
  assert.match(
    `${code} ${message}`,
    /^429 .*1200 requests for one account in 1 minute/,
  );
  assert.equal((await other.pull()).code, 200);
});
