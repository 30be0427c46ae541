import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {hashSecret} from '../../server/accounts/secrets.js';
import {getSqliteFile} from '../../server/database/sqlite.js';
import {everyType} from '../support/everyType.js';
import {aChange, aCustomer} from '../support/samples.js';
import {onBothDatabases, serve, serveWithMail} from '../support/server.js';
import {newFolder, runCommand} from '../support/serverProcess.js';
import {
  assertPage,
  call,
  confirmAddress,
  enter,
  PASSWORD,
  postForm,
  readEnding,
  submitPage,
} from '../support/signUp.js';
import {linkIn} from '../support/smtp.js';

const EMAIL = 'tester@example.com';
const NEW = {password: 'the new password'};

const pull = async ({url}, {token}) =>
  (await call(`${url}/sync`, {token})).changes;

const signInAnew = ({url}, email = EMAIL) =>
  enter(url, 'sign-in', email, NEW.password);

const runResetPassword = ({env, url}, ...args) =>
  runCommand(['reset-password', ...args], {...env, PUBLIC_URL: url});

/** An unconfirmed account with records, whose address's owner then uses Forgot password. */
async function loseAddress(server) {
  const tester = await server.signUp(EMAIL);
  await tester.push(everyType(tester.account.id).changes);
  const before = await pull(server, tester);
  const link = await server.requestReset(EMAIL);
  await assertPage(fetch(link), 200, /never confirmed/);
  await assertPage(postForm(link, NEW), 200, /Password changed/);
  return {tester, before};
}

onBothDatabases('mailed links', fresh => {
  test('confirming needs the account’s password, and a double tap is a success', async t => {
    const {url, signUp, readLink} = await serveWithMail(t, await fresh());
    const {token} = await signUp();
    const isVerified = async () =>
      (await call(`${url}/session`, {token})).account.verified;
    const link = await readLink('verify', EMAIL);
    await assertPage(fetch(link), 200, /Type the password/);
    await assertPage(postForm(link, {}), 422, /Fill this in/);
    await assertPage(confirmAddress(link, 'guess'), 401, /password is wrong/);
    assert.equal(await isVerified(), false);
    for (const tap of [confirmAddress(link), confirmAddress(link)]) {
      await assertPage(tap, 200, /Address confirmed/);
    }
    assert.equal(await isVerified(), true);
    await assertPage(confirmAddress(link), 200, /Address confirmed/);
    await assertPage(fetch(link), 200, /^(?!.*<form).*Address confirmed/s);
  });

  test('a reset works once, double tap included, keeps the records and ends every session', async t => {
    const server = await serveWithMail(t, await fresh());
    const {url} = server;
    const {token, account, push} = await server.signUp(EMAIL, {verified: true});
    await push([aChange('customer', aCustomer())]);
    await assertPage(
      submitPage(url, 'forgot', {email: 'nobody@example.com'}),
      200,
      /Check your email.*href="\/sign-in\?client=phone[^"]+">Sign in/s,
    );
    const link = await server.requestReset(EMAIL);
    for (const tap of [postForm(link, NEW), postForm(link, NEW)]) {
      await assertPage(tap, 200, /Password changed/);
    }
    for (const later of [fetch(link), postForm(link, {password: PASSWORD})]) {
      await assertPage(later, 410, /^(?!.*<form).*used already.*"\/forgot"/s);
    }
    const refresh = {method: 'POST', token};
    assert.equal((await call(`${url}/session/refresh`, refresh)).code, 401);
    const session = await signInAnew(server);
    assert.equal(session.account.id, account.id);
    assert.equal((await pull(server, session)).length, 1);
  });

  test('an expired link, or one for another page, says so at once, with the next step', async t => {
    const server = await serveWithMail(t, await fresh());
    await server.signUp();
    const verify = await server.readLink('verify', EMAIL);
    const reset = await server.requestReset(EMAIL);
    await assertPage(
      postForm(verify.replace('verify', 'reset'), NEW),
      410,
      /expired/,
    );
    await server.db.updateTable('codes').set({expiresAt: 1}).execute();
    await assertPage(fetch(verify), 410, /expired.*Email me the link/s);
    await assertPage(fetch(reset), 410, /expired.*"\/forgot"/s);
    await assertPage(
      postForm(`${server.url}/forgot`, {email: EMAIL}),
      200,
      /Check your email/,
    );
  });

  test('a reset by mail confirms the address, and opens nothing stored before it was confirmed', async t => {
    const server = await serveWithMail(t, await fresh());
    const {tester} = await loseAddress(server);
    const owner = await signInAnew(server);
    assert.equal(owner.account.verified, true);
    assert.equal(await readEnding(server.url, tester), 'setAside');
    assert.deepEqual(await pull(server, owner), []);
    assert.equal((await tester.pull()).code, 401);
    await assertPage(
      submitPage(server.url, 'sign-in', {email: EMAIL, password: PASSWORD}),
      401,
      /password is wrong/,
    );
    await postForm(await server.requestReset(EMAIL), NEW);
    assert.deepEqual(await pull(server, await signInAnew(server)), []);
  });

  test('reset-password reopens a set-aside account only when told to, and can change back', async t => {
    const server = await serveWithMail(t, await fresh());
    const {tester, before} = await loseAddress(server);
    async function reset(...options) {
      const {stdout} = await runResetPassword(server, EMAIL, ...options);
      await postForm(linkIn({text: stdout}), NEW);
      return signInAnew(server);
    }
    const owner = await reset();
    assert.deepEqual(await pull(server, owner), []);
    const reopened = await reset('--from', EMAIL);
    assert.equal(reopened.account.id, tester.account.id);
    assert.deepEqual(await pull(server, reopened), before);
    assert.equal((await tester.pull()).code, 401);
    assert.equal(await readEnding(server.url, owner), 'setAside');
    assert.deepEqual((await reset('--from', EMAIL)).account, owner.account);
  });

  test('reset-password --from brings a mistyped address’s records to the right one', async t => {
    const server = await serveWithMail(t, await fresh());
    const {before} = await loseAddress(server);
    const right = 'right@example.com';
    await server.signUp(right);
    assert.match(
      (await runResetPassword(server, right, '--from', right)).stderr,
      /No account is set aside/,
    );
    const {stdout} = await runResetPassword(server, right, '--from', EMAIL);
    await postForm(linkIn({text: stdout}), NEW);
    assert.deepEqual(
      await pull(server, await signInAnew(server, right)),
      before,
    );
    assert.deepEqual(await pull(server, await signInAnew(server)), []);
  });

  test('with no mail, reset-password gives a link that keeps the records and confirms nothing', async t => {
    const server = await serve(t, await fresh());
    const {account, push} = await server.signUp();
    await push([aChange('customer', aCustomer())]);
    await assertPage(
      submitPage(server.url, 'forgot', {email: EMAIL}),
      503,
      /Ask the person who runs it/,
    );
    const {stdout} = await runResetPassword(server, 'TESTER@example.com');
    await assertPage(postForm(linkIn({text: stdout}), NEW), 200, /changed/);
    const session = await signInAnew(server);
    assert.deepEqual(session.account, account);
    assert.equal((await pull(server, session)).length, 1);
    assert.match(
      (await runResetPassword(server, 'b@example.com')).stderr,
      /No account has the address/,
    );
  });
});

test('a confirmation link that 0.1.0 mailed still works', async t => {
  const DATA_DIR = newFolder();
  const dump = new URL(
    '../services/releases/0.1.0/server.sql',
    import.meta.url,
  );
  new Database(getSqliteFile({dataDir: DATA_DIR}))
    .exec(readFileSync(dump, 'utf8'))
    .exec(
      `INSERT INTO codes SELECT '${hashSecret('old')}', 'verify', id, '', 9e12 FROM accounts`,
    )
    .close();
  const {url} = await serve(t, {DATA_DIR});
  await assertPage(confirmAddress(`${url}/verify?code=old`), 200, /confirmed/);
});
