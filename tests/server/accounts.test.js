import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  onBothDatabases,
  serve,
  serveWithMail,
  until,
} from '../support/server.js';
import {runCommand} from '../support/serverProcess.js';
import {
  call,
  codeIn,
  enter,
  FROM_PHONE,
  PASSWORD,
  postForm,
  VERIFIER,
} from '../support/signUp.js';
import {linkIn} from '../support/smtp.js';

const EMAIL = 'tester@example.com';
const DAY = 24 * 3600_000;

const whoIs = (url, token) => call(`${url}/session`, {token});
const refresh = (url, token) =>
  call(`${url}/session/refresh`, {method: 'POST', token});
const submit = (url, page, fields, headers) =>
  postForm(`${url}/${page}?${FROM_PHONE}`, fields, headers);

async function assertPage(response, status, text) {
  assert.equal(response.status, status);
  assert.match(await response.text(), text);
}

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
    const response = await submit(url, 'sign-up', {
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
      await submit(url, 'sign-up', {email: EMAIL, password: PASSWORD}),
      409,
      /already has an account/,
    );
    await assertPage(
      await submit(url, 'sign-up', {email: 'b@example.com', password: 'short'}),
      422,
      /value="b@example.com".*Use 10 to 200/s,
    );
    await assertPage(
      await submit(url, 'sign-in', {email: EMAIL, password: 'wrong'}),
      401,
      /email or password is wrong/,
    );
    await assertPage(
      await submit(url, 'sign-in', {email: '"><script>', password: 'x'}),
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
        submit(url, 'sign-in', {email: EMAIL, password: 'wrong'}),
      ),
    );
    await assertPage(
      await submit(url, 'sign-in', {email: EMAIL, password: PASSWORD}),
      429,
      /10 wrong passwords in 15 minutes. Try again in 15 min/,
    );
    assert.ok((await enter(url, 'sign-in', 'other@example.com')).token);
  });

  test('the mailed link confirms the address, by its button alone', async t => {
    const {url, smtp} = await serveWithMail(t, await fresh());
    const {token} = await enter(url, 'sign-up');
    await until(() => smtp.received.length > 0);
    const link = linkIn(smtp.received[0]).replace('localhost', '127.0.0.1');
    await assertPage(await fetch(link), 200, /Confirm/);
    assert.equal((await whoIs(url, token)).account.verified, false);
    await assertPage(await postForm(link, {}), 200, /Address confirmed/);
    assert.equal((await whoIs(url, token)).account.verified, true);
  });

  test('a reset by mail works once, and ends other sessions', async t => {
    const {url, smtp} = await serveWithMail(t, await fresh());
    const {token} = await enter(url, 'sign-up');
    await assertPage(
      await submit(url, 'forgot', {email: 'nobody@example.com'}),
      200,
      /Check your email/,
    );
    await assertPage(
      await submit(url, 'forgot', {email: EMAIL}),
      200,
      /Check your email/,
    );
    const link = linkIn(
      smtp.received.find(mail => mail.subject.includes('new password')),
    ).replace('localhost', '127.0.0.1');
    await assertPage(
      await postForm(link, {password: 'the new password'}),
      200,
      /Password changed/,
    );
    await assertPage(
      await postForm(link, {password: 'another password'}),
      410,
      /used already/,
    );
    assert.equal((await refresh(url, token)).code, 401);
    assert.ok((await enter(url, 'sign-in', EMAIL, 'the new password')).token);
  });

  test('with no mail, reset-password gives the link', async t => {
    const {url, env} = await serve(t, await fresh());
    await enter(url, 'sign-up');
    await assertPage(
      await submit(url, 'forgot', {email: EMAIL}),
      503,
      /Ask the person who runs it/,
    );
    const {stdout} = await runCommand(
      ['reset-password', 'TESTER@example.com'],
      {...env, PUBLIC_URL: url},
    );
    await assertPage(
      await postForm(linkIn({text: stdout}), {password: 'the new password'}),
      200,
      /Password changed/,
    );
    assert.match(
      (await runCommand(['reset-password', 'b@example.com'], env)).stderr,
      /No account has the address/,
    );
  });
});

for (const [TRUST_PROXY, statusOfAnother] of [
  ['loopback', 422],
  ['', 429],
]) {
  test(`an address is throttled; a forwarded one counts ${TRUST_PROXY ? 'from a trusted proxy' : 'for nothing otherwise'}`, async t => {
    const {url} = await serve(t, {TRUST_PROXY});
    const from = async client =>
      (await submit(url, 'sign-up', {}, {'x-forwarded-for': client})).status;
    await Promise.all(Array.from({length: 60}, () => from('127.0.0.2')));
    assert.deepEqual(
      [await from('127.0.0.2'), await from('127.0.0.3')],
      [429, statusOfAnother],
    );
  });
}
