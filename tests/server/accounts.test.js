import assert from 'node:assert/strict';
import {test} from 'node:test';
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
      email: EMAIL,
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

  test('a changed address keeps the id and the records, and has to be confirmed', async t => {
    const {url, signUp, readLink, requestReset} = await serveWithMail(
      t,
      await fresh(),
    );
    const {account, post, push, pull} = await signUp(EMAIL, {verified: true});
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
    assert.equal((await change(EMAIL)).account.verified, true);

    const changed = {id: account.id, email: 'new@example.com', verified: false};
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
