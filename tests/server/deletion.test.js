import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {
  deleteAccount,
  finishDeletions,
} from '../../server/accounts/deletion.js';
import {everyType} from '../support/everyType.js';
import {aChange, aCustomer} from '../support/samples.js';
import {onBothDatabases, serve, serveWithMail} from '../support/server.js';
import {
  assertPage,
  call,
  enter,
  PASSWORD,
  postForm,
  readEnding,
} from '../support/signUp.js';

const EMAIL = 'leaving@example.com';
const SECRET = 'Gate code 4471';

/** Every row of every table, as text. */
async function dump(db) {
  const rows = [];
  for (const {name} of await db.introspection.getTables()) {
    for (const row of await db.selectFrom(name).selectAll().execute()) {
      rows.push(`${name} ${JSON.stringify(row)}`);
    }
  }
  return rows;
}

/** Gives the account a row in each table that can hold one and has none. */
async function fillTables(db, accountId) {
  for (const {name, columns} of await db.introspection.getTables()) {
    const isEmpty = async () =>
      !(await db
        .selectFrom(name)
        .selectAll()
        .where('accountId', '=', accountId)
        .executeTakeFirst());
    if (columns.some(it => it.name === 'accountId') && (await isEmpty())) {
      const row = Object.fromEntries(columns.map(it => [it.name, '1']));
      await db
        .insertInto(name)
        .values({...row, accountId})
        .execute();
    }
  }
}

const listMentions = async (db, ...texts) =>
  (await dump(db)).filter(row => texts.some(text => row.includes(text)));

onBothDatabases('deleting an account', fresh => {
  test('deleting needs the password, leaves no row, and touches no other account', async t => {
    const {db, signUp, readLink} = await serveWithMail(t, await fresh());
    const staying = await signUp('staying@example.com');
    const {account, post, push, pull} = await signUp(EMAIL);
    await readLink('verify', EMAIL);
    await staying.push(everyType(staying.account.id).changes);
    await push(everyType(account.id).changes);
    await fillTables(db, account.id);
    const others = await listMentions(db, staying.account.id);

    assert.equal((await post('/account/deletion', {password: 'x'})).code, 403);
    assert.equal((await pull()).code, 200);
    const deleted = await post('/account/deletion', {password: PASSWORD});
    assert.equal(deleted.code, 204);
    assert.deepEqual(await listMentions(db, account.id, EMAIL), []);
    assert.deepEqual(await listMentions(db, staying.account.id), others);
    assert.equal((await pull()).code, 401);
    assert.deepEqual((await (await signUp(EMAIL)).pull()).changes, []);
  });

  test('a deletion that is cut short has closed the account, and is finished by a job', async t => {
    const {url, db, signUp} = await serve(t, await fresh());
    const {account, push, pull} = await signUp(EMAIL);
    await push(everyType(account.id).changes);
    const failing = db.withPlugin({
      transformQuery({node}) {
        if (node.kind === 'DeleteQueryNode') {
          assert.doesNotMatch(JSON.stringify(node.from), /"records"/);
        }
        return node;
      },
      transformResult: async ({result}) => result,
    });
    await assert.rejects(deleteAccount(failing, account.id), /records/);
    assert.equal((await pull()).code, 401);
    assert.notDeepEqual(await listMentions(db, account.id), []);
    assert.equal(await readEnding(url, {account}), 'deleted');
    await finishDeletions(db);
    assert.equal(await readEnding(url, {account}), 'deleted');
    assert.deepEqual(await listMentions(db, account.id, EMAIL), []);
  });

  test('a double tap on the page is a success, and a wrong password never is', async t => {
    const {url, signUp} = await serve(t, await fresh());
    const submit = (email, password = PASSWORD) =>
      postForm(`${url}/delete-account`, {email, password});
    await signUp(EMAIL);
    for (const tap of [submit(EMAIL), submit(EMAIL)]) {
      await assertPage(tap, 200, /Account deleted/);
    }
    await assertPage(submit(EMAIL), 200, /Account deleted/);
    await assertPage(submit('mistyped@example.com'), 401, /is wrong/);
    await signUp(EMAIL);
    await assertPage(submit(EMAIL, 'wrong'), 401, /is wrong/);
  });

  test('a set-aside account goes with the one that got its records, and not with a stranger’s', async t => {
    const {url, db, signUp, requestReset} = await serveWithMail(
      t,
      await fresh(),
    );
    const customer = aChange('customer', aCustomer({notes: SECRET}));
    await (await signUp(EMAIL)).push([customer]);
    await postForm(await requestReset(EMAIL), {password: PASSWORD});
    await postForm(`${url}/delete-account`, {email: EMAIL, password: PASSWORD});
    assert.equal((await listMentions(db, SECRET)).length, 1);

    const right = await signUp('right@example.com');
    await right.push([customer]);
    await right.post('/account/deletion', {password: PASSWORD});
    assert.deepEqual(await listMentions(db, SECRET, EMAIL), []);
  });

  test('an empty set-aside account forgets the address with its new owner’s account, and its phone keeps its work', async t => {
    const {url, db, signUp, requestReset} = await serveWithMail(
      t,
      await fresh(),
    );
    const first = await signUp(EMAIL);
    await postForm(await requestReset(EMAIL), {password: PASSWORD});
    const {token} = await enter(url, 'sign-in', EMAIL);
    await call(`${url}/account/deletion`, {
      method: 'POST',
      token,
      body: {password: PASSWORD},
    });
    assert.deepEqual(await listMentions(db, EMAIL), []);
    assert.equal(await readEnding(url, first), 'setAside');
  });
});

test('the privacy page leads to deletion without the app, which leaves no text in SQLite’s files', async t => {
  const {url, env, signUp} = await serve(t, {
    CONTACT: 'Pat <pat@firm.example>',
  });
  const {push} = await signUp(EMAIL);
  await push([aChange('customer', aCustomer({notes: SECRET}))]);
  const isOnDisk = text =>
    readdirSync(env.DATA_DIR).some(name =>
      readFileSync(path.join(env.DATA_DIR, name)).includes(text),
    );
  await assertPage(
    fetch(`${url}/privacy`),
    200,
    /Pat &lt;pat@firm.example&gt;.*href="\/delete-account"/s,
  );
  const submit = password =>
    postForm(`${url}/delete-account`, {email: EMAIL, password});
  await assertPage(submit('wrong'), 401, /first export them.*is wrong/s);
  assert.ok(isOnDisk(SECRET));
  await assertPage(submit(PASSWORD), 200, /Account deleted/);
  assert.deepEqual([SECRET, EMAIL].filter(isOnDisk), []);
});
