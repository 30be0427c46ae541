import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {pruneExpired} from '../../server/accounts/pruning.js';
import {aChange, aCustomer} from '../support/samples.js';
import {
  onBothDatabases,
  serve,
  serveWithMail,
  until,
} from '../support/server.js';
import {
  assertPage,
  call,
  codeIn,
  confirmAddress,
  enter,
  FROM_PHONE,
  PASSWORD,
  postForm,
  readEnding,
  submitPage,
  VERIFIER,
} from '../support/signUp.js';

const EMAIL = 'tester@example.com';
const DAY = 24 * 3600_000;

const whoIs = (url, token) => call(`${url}/session`, {token});
const refresh = (url, token) =>
  call(`${url}/session/refresh`, {method: 'POST', token});

onBothDatabases('accounts', fresh => {
  test('a tester signs up, signs in with the address in any case, and signs out', async t => {
    const {url, db} = await serve(t, await fresh());
    const first = await enter(url, 'sign-up');
    const second = await enter(url, 'sign-in', ' Tester@Example.COM ');
    assert.deepEqual(second.account, {
      id: first.account.id,
      createdAt: first.account.createdAt,
      email: EMAIL,
      pendingEmail: null,
      verified: false,
    });
    assert.equal(
      (await call(`${url}/session`, {method: 'DELETE', token: first.token}))
        .code,
      204,
    );
    const codes = [
      whoIs(url, first.token),
      refresh(url, first.token),
      whoIs(url, second.token),
    ];
    assert.deepEqual(
      (await Promise.all(codes)).map(it => it.code),
      [401, 401, 200],
    );
    const stored = JSON.stringify([
      await db.selectFrom('accounts').selectAll().execute(),
      await db.selectFrom('sessions').selectAll().execute(),
    ]);
    assert.ok(
      stored.includes('$argon2id$') &&
        !stored.includes(second.token) &&
        !stored.includes(PASSWORD),
    );
  });

  test('a sign-in code works once, and only with the app’s own secret', async t => {
    const {url} = await serve(t, await fresh());
    const response = await submitPage(url, 'sign-up', {
      email: EMAIL,
      password: PASSWORD,
    });
    assert.match(
      response.headers.get('location'),
      /^backflowrecorder:\/\/signed-in\?code=[\w-]+$/,
    );
    const swap = async verifier =>
      (
        await call(`${url}/session`, {
          method: 'POST',
          body: {code: codeIn(response), verifier},
        })
      ).code;
    assert.deepEqual(
      [await swap('x'.repeat(64)), await swap(VERIFIER), await swap(VERIFIER)],
      [401, 200, 401],
    );
  });

  test('an expired token refreshes, again if the reply was lost, until the new one is used', async t => {
    const {url, db} = await serve(t, await fresh());
    const {token} = await enter(url, 'sign-up');
    const age = days =>
      db
        .updateTable('sessions')
        .set({issuedAt: Date.now() - days * DAY})
        .execute();
    await age(8);
    assert.equal((await whoIs(url, token)).code, 401);
    await refresh(url, token);
    const renewed = await refresh(url, token);
    assert.equal((await whoIs(url, renewed.token)).code, 200);
    assert.equal((await refresh(url, token)).code, 401);
    await age(401);
    assert.equal((await refresh(url, renewed.token)).code, 401);
    await pruneExpired(db);
    assert.equal(await readEnding(url, renewed), 'ended');
    assert.equal(
      await readEnding(url, {token, account: {id: randomUUID()}}),
      'unknown',
    );
  });

  test('a bad entry is explained, and what was typed stays text', async t => {
    const {url} = await serve(t, await fresh());
    await enter(url, 'sign-up');
    await assertPage(
      await submitPage(url, 'sign-up', {
        email: EMAIL,
        password: 'not the same password',
      }),
      409,
      /already has an account/,
    );
    await assertPage(
      await submitPage(url, 'sign-up', {
        email: 'b@example.com',
        password: 'short',
      }),
      422,
      /value="b@example.com".*Use 10 to 200/s,
    );
    await assertPage(
      await submitPage(url, 'sign-in', {email: EMAIL, password: 'wrong'}),
      401,
      /email or password is wrong/,
    );
    await assertPage(
      await submitPage(url, 'sign-in', {email: '"><script>', password: 'x'}),
      422,
      /value="&quot;&gt;&lt;script&gt;"/,
    );
    await assertPage(
      await fetch(`${url}/sign-in?client=https://elsewhere.example`),
      400,
      /start signing in from there/,
    );
  });

  test('ten wrong passwords pause an account’s sign-in, and no other’s', async t => {
    const {url} = await serve(t, await fresh());
    await Promise.all([
      enter(url, 'sign-up'),
      enter(url, 'sign-up', 'other@example.com'),
    ]);
    await Promise.all(
      Array.from({length: 10}, () =>
        submitPage(url, 'sign-in', {email: EMAIL, password: 'wrong'}),
      ),
    );
    await assertPage(
      await submitPage(url, 'sign-in', {email: EMAIL, password: PASSWORD}),
      429,
      /10 wrong passwords in 15 minutes. Try again in 15 min/,
    );
    assert.ok((await enter(url, 'sign-in', 'other@example.com')).token);
  });

  test('a double tap on Create account signs in twice, and mails one link', async t => {
    const {url, db} = await serveWithMail(t, await fresh());
    const [first, second] = await Promise.all([
      enter(url, 'sign-up'),
      enter(url, 'sign-up'),
    ]);
    assert.deepEqual(second.account, first.account);
    const readCodes = () => db.selectFrom('codes').select('purpose').execute();
    await until(async () => (await readCodes()).length > 0);
    assert.deepEqual(await readCodes(), [{purpose: 'verify'}]);
  });

  test('an unconfirmed address changes at once, and the id and the records stay', async t => {
    const {url, signUp, readLink, requestReset} = await serveWithMail(
      t,
      await fresh(),
    );
    const {account, post, push, pull} = await signUp(EMAIL);
    await signUp('taken@example.com');
    await push([aChange('customer', aCustomer())]);
    const oldLinks = [
      await readLink('verify', EMAIL),
      await requestReset(EMAIL),
    ];
    const change = (email, password = PASSWORD) =>
      post('/account/email', {email, password});
    assert.equal((await change('new@example.com', 'wrong')).code, 403);
    assert.equal((await change('taken@example.com')).code, 409);

    const changed = {...account, email: 'new@example.com'};
    assert.deepEqual((await change(' New@Example.com')).account, changed);
    assert.deepEqual(
      (await enter(url, 'sign-in', changed.email)).account,
      changed,
    );
    assert.equal((await pull()).changes.length, 1);
    for (const link of oldLinks) {
      await assertPage(postForm(link, {password: PASSWORD}), 410, /expired/);
    }
    await assertPage(
      confirmAddress(await readLink('verify', changed.email)),
      200,
      /Address confirmed/,
    );

    const newcomer = await signUp(EMAIL);
    assert.notEqual(newcomer.account.id, account.id);
    assert.deepEqual((await newcomer.pull()).changes, []);
  });

  test('a confirmed address is told of a change, and holds through resets until the new one is confirmed', async t => {
    const {url, smtp, signUp, readLink, requestReset} = await serveWithMail(
      t,
      await fresh(),
    );
    const {account, post} = await signUp(EMAIL, {verified: true});
    const [email, password] = ['new@example.com', 'the new password'];
    const waiting = {...account, verified: true, pendingEmail: email};
    const asked = await post('/account/email', {email, password: PASSWORD});
    assert.deepEqual(asked.account, waiting);
    const link = await readLink('verify', email);
    const mailsTo = to => smtp.received.filter(it => it.recipients[0] === to);
    await until(() => mailsTo(EMAIL).some(it => it.text.includes(email)));

    await submitPage(url, 'forgot', {email});
    await postForm(await requestReset(EMAIL), {password});
    const signIn = async as =>
      (await enter(url, 'sign-in', as, password)).account;
    assert.deepEqual(await signIn(EMAIL), waiting);
    assert.equal(mailsTo(email).length, 1);

    await assertPage(confirmAddress(link), 401, /password is wrong/);
    const oldReset = await requestReset(EMAIL);
    for (const tap of [1, 2].map(() => confirmAddress(link, password))) {
      await assertPage(tap, 200, /Address confirmed/);
    }
    assert.deepEqual(await signIn(email), {...account, email, verified: true});
    await assertPage(fetch(oldReset), 410, /expired/);
  });

  test('a change of address can be cancelled, and does not keep the address from its owner', async t => {
    const {url, signUp, readLink} = await serveWithMail(t, await fresh());
    const {token, account, post} = await signUp(EMAIL, {verified: true});
    const change = email => post('/account/email', {email, password: PASSWORD});
    await change('new@example.com');
    const link = await readLink('verify', 'new@example.com');
    await signUp('new@example.com');
    await assertPage(confirmAddress(link), 409, /Another account has/);
    await change(EMAIL);
    await assertPage(confirmAddress(link), 410, /expired/);
    assert.deepEqual((await whoIs(url, token)).account, {
      ...account,
      verified: true,
    });
  });

  test('a changed password ends the other sessions and the reset links', async t => {
    const {url, signUp, requestReset} = await serveWithMail(t, await fresh());
    const {token, post} = await signUp();
    const other = await enter(url, 'sign-in');
    const link = await requestReset(EMAIL);
    const change = (password, newPassword) =>
      post('/account/password', {password, newPassword});
    assert.equal((await change('wrong', 'the new password')).code, 403);
    assert.match((await change(PASSWORD, 'short')).message, /Use 10 to 200/);
    assert.equal((await change(PASSWORD, 'the new password')).code, 204);
    assert.equal((await whoIs(url, token)).code, 200);
    assert.equal((await refresh(url, other.token)).code, 401);
    await assertPage(fetch(link), 410, /expired/);
    assert.ok((await enter(url, 'sign-in', EMAIL, 'the new password')).token);
  });

  test('SIGN_UP closes sign-up, or limits addresses to a list', async t => {
    const database = await fresh();
    const listed = await serve(t, {
      ...database,
      SIGN_UP: 'Tester@example.com, @firm.example',
    });
    const {post} = await listed.signUp(EMAIL);
    assert.ok((await listed.signUp('pat@firm.example')).token);
    for (const email of ['b@example.com', 'pat@not-firm.example']) {
      const fields = {email, password: PASSWORD};
      await assertPage(
        submitPage(listed.url, 'sign-up', fields),
        403,
        /is not allowed/,
      );
      assert.equal((await post('/account/email', fields)).code, 403);
    }
    const {url} = await serve(t, {...database, SIGN_UP: 'closed'});
    await assertPage(
      fetch(`${url}/sign-up?${FROM_PHONE}`),
      403,
      /closed to new accounts/,
    );
    await assertPage(
      submitPage(url, 'sign-up', {email: 'b@example.com', password: PASSWORD}),
      403,
      /closed to new accounts/,
    );
    assert.ok((await enter(url, 'sign-in')).token);
  });
});

for (const [TRUST_PROXY, statusOfAnother] of [
  ['loopback', 422],
  ['', 429],
]) {
  test(`an address is throttled; a forwarded one counts ${TRUST_PROXY ? 'from a trusted proxy' : 'for nothing otherwise'}`, async t => {
    const {url} = await serve(t, {TRUST_PROXY});
    const from = async client =>
      (await submitPage(url, 'sign-up', {}, {'x-forwarded-for': client}))
        .status;
    await Promise.all(Array.from({length: 60}, () => from('127.0.0.2')));
    assert.deepEqual(
      [await from('127.0.0.2'), await from('127.0.0.3')],
      [429, statusOfAnother],
    );
    await assertPage(
      submitPage(url, 'sign-up', {}, {'x-forwarded-for': '127.0.0.2'}),
      429,
      /60 tries from one network address in 10 minutes/,
    );
  });
}
