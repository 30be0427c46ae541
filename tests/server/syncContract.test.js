import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {advanceClock, RECORD_FORMAT} from '../../domain/index.js';
import {memoryAccount} from '../support/memoryServer.js';
import {
  aChange,
  aCustomer,
  aDraft,
  aReport,
  aSite,
  aTester,
  aWorld,
  toChanges,
} from '../support/samples.js';
import {onBothDatabases, serve} from '../support/server.js';

const statuses = ({results}) => results.map(result => result.status);

function contract(open) {
  async function withWorld(t) {
    const phone = await open(t);
    const world = aWorld({tester: {id: phone.account.id}});
    const changes = toChanges(world).map(change => ({
      ...change,
      updatedAt: 1000,
    }));
    assert.deepEqual(
      statuses(await phone.push(changes)),
      changes.map(() => 200),
    );
    const stored = async id =>
      (await phone.pull()).changes.find(change => change.record.id === id);
    return {...phone, world, changes, stored};
  }

  test('a pull gives what was pushed, then only what is newer than its cursor', async t => {
    const {push, pull, changes} = await withWorld(t);
    const first = await pull();
    assert.deepEqual(first.changes, changes);
    const old = aChange(
      'customer',
      aCustomer({name: 'Café \u0000 株式会社 😀'}),
      {updatedAt: 1},
    );
    await push([old]);
    assert.deepEqual((await pull(first.cursor)).changes, [old]);
  });

  test('pulls are paged', async t => {
    const {push, pull} = await open(t);
    for (let batch = 0; batch < 3; batch++) {
      await push(
        Array.from({length: 400}, () => aChange('customer', aCustomer())),
      );
    }
    const first = await pull();
    const second = await pull(first.cursor);
    assert.deepEqual(
      [first.changes.length, first.more, second.changes.length, second.more],
      [1000, true, 200, false],
    );
  });

  test('a push gives a cursor only to a phone that has missed nothing', async t => {
    const {push, pull} = await withWorld(t);
    const since = (await pull()).cursor;
    const {cursor} = await push([aChange('customer', aCustomer())], {since});
    assert.deepEqual((await pull(cursor)).changes, []);
    assert.equal(
      (await push([aChange('customer', aCustomer())], {since})).cursor,
      null,
    );
  });

  test('the last write wins, and the loser is told what did', async t => {
    const {push, world, stored} = await withWorld(t);
    const [older, newer] = [2000, 3000].map(updatedAt =>
      aChange(
        'customer',
        {...world.customer, name: `At ${updatedAt}`},
        {updatedAt},
      ),
    );
    await push([newer]);
    assert.deepEqual((await push([older])).results, [
      {status: 200, version: newer},
    ]);
    assert.deepEqual(await stored(world.customer.id), newer);
  });

  test('edits with clocks merge field by field', async t => {
    const {push, world, stored} = await withWorld(t);
    const before = await stored(world.customer.id);
    for (const field of ['phone', 'notes']) {
      const change = aChange('customer', {...world.customer, [field]: 'New'});
      await push([
        {...change, clock: advanceClock(before, change, [field], field)},
      ]);
    }
    const {record, clock} = await stored(world.customer.id);
    assert.deepEqual(record, {...world.customer, phone: 'New', notes: 'New'});
    assert.deepEqual(Object.keys(clock.fields).sort(), ['notes', 'phone']);
  });

  test('a repeated push changes nothing, even one stamped in the future', async t => {
    const {push, pull, world, changes, stored} = await withWorld(t);
    const {cursor} = await pull();
    await push(changes);
    assert.deepEqual((await pull(cursor)).changes, []);
    const future = aChange(
      'customer',
      {...world.customer, name: 'Fast'},
      {updatedAt: Date.now() + 1e9},
    );
    const {version} = (await push([future])).results[0];
    assert.ok(version.updatedAt <= Date.now());
    await push([
      aChange(
        'customer',
        {...world.customer, name: 'Later'},
        {updatedAt: version.updatedAt + 1},
      ),
    ]);
    await push([future]);
    assert.equal((await stored(world.customer.id)).record.name, 'Later');
  });

  test('a completed report beats any draft, and then never changes', async t => {
    const {push, world, stored} = await withWorld(t);
    const {id} = aDraft(world);
    const report = aChange('report', aReport(world, {id}), {updatedAt: 1});
    await push([
      aChange('report', aDraft(world, {id}), {deleted: true}),
      report,
    ]);
    const attempts = [
      aChange('report', aDraft(world, {id})),
      aChange('report', aDraft(world, {id}), {deleted: true}),
      aChange('report', aReport(world, {id, typed: {cv1: '7'}})),
      aChange('report', report.record, {deleted: true}),
      aChange('report', report.record),
    ];
    assert.deepEqual(statuses(await push(attempts)), [409, 409, 409, 422, 200]);
    assert.deepEqual(await stored(id), report);
  });

  test('each bad change is refused with its cause, and holds up no other', async t => {
    const {push, world} = await withWorld(t);
    const {results} = await push([
      null,
      aChange('account', {}),
      aChange('customer', {...aCustomer(), name: ' '}),
      aChange('site', aSite({customerId: randomUUID()})),
      aChange('report', {
        ...aReport(world, {typed: {cv1: '4.2'}}),
        result: 'pass',
      }),
      aChange('tester', aTester()),
      aChange('tester', {...world.tester, leadDays: {toString: 1}}),
      aChange('customer', {...aCustomer(), extra: 'x'.repeat(100_000)}),
      aChange('customer', aCustomer()),
    ]);
    const causes = [
      /expected object/,
      /^type:/,
      /^name: Fill/,
      /customer has not reached/,
      /^result:/,
      /^id:/,
      /^leadDays:/,
      /at most 100000 characters/,
    ];
    causes.forEach((cause, place) =>
      assert.match(
        `${results[place].status === 422 && results[place].message}`,
        cause,
      ),
    );
    assert.deepEqual(results.at(-1), {status: 200});
  });

  test('a delete is a tombstone, and work under it brings every ancestor back', async t => {
    const {push, world, stored} = await withWorld(t);
    const types = ['device', 'site', 'customer', 'authority'];
    const deleted = () =>
      Promise.all(
        types.map(async type => (await stored(world[type].id)).deleted),
      );
    await push(types.map(type => aChange(type, world[type], {deleted: true})));
    assert.deepEqual(await deleted(), [true, true, true, true]);
    await push([aChange('report', aReport(world))]);
    assert.deepEqual(await deleted(), [false, false, false, false]);
    const {results} = await push([
      aChange('gauge', world.gauge, {deleted: true}),
    ]);
    assert.equal(results[0].version.deleted, false);
  });
}

describe('the sync contract, on the in-memory stand-in', () =>
  contract(async () => memoryAccount(randomUUID())));

onBothDatabases('the sync contract', fresh =>
  contract(async t => {
    const {account, push, pull} = await (
      await serve(t, await fresh())
    ).signUp();
    const headers = {'x-record-format': RECORD_FORMAT};
    return {
      account,
      push: (changes, options) => push(changes, {...options, headers}),
      pull: since => pull(since, headers),
    };
  }),
);

test('no value of any kind in any field fails a whole push', async t => {
  const {push, account} = await (await serve(t)).signUp();
  const world = aWorld({tester: {id: account.id}});
  const odd = [{toString: 1}, {valueOf: 1}, [[]], null, -1, 1e308, true, ''];
  for (const {type, record} of [
    ...toChanges(world),
    aChange('report', aReport(world)),
  ]) {
    const changes = Object.keys(record).flatMap(field =>
      odd.map(value => aChange(type, {...record, [field]: value})),
    );
    assert.equal((await push(changes)).results?.length, changes.length, type);
  }
});

test('a push that nests too deep is refused, and names the limit', async t => {
  const {push} = await (await serve(t)).signUp();
  const nest = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
  const pushNested = depth =>
    push([
      aChange('customer', {
        ...aCustomer({notes: '"[['.repeat(50)}),
        extra: nest(depth),
      }),
    ]);
  assert.deepEqual(statuses(await pushNested(20)), [200]);
  const {code, message} = await pushNested(21);
  assert.deepEqual(
    [code, message],
    [413, 'A push can nest at most 24 levels deep.'],
  );
});

onBothDatabases('whole records', fresh =>
  test('written in turn by two programs leave no lost versions', async t => {
    const server = await serve(t, await fresh());
    const {push, pull} = await server.signUp();
    const customer = aCustomer();
    for (let turn = 0; turn < 6; turn++) {
      const change = aChange(
        'customer',
        {...customer, notes: `${turn}`},
        {updatedAt: turn},
      );
      await push([change], {
        since: (await pull()).cursor,
        from: `phone${turn % 2}`,
      });
    }
    assert.deepEqual(
      await server.db.selectFrom('lostVersions').selectAll().execute(),
      [],
    );
  }),
);
