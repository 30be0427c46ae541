import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import pick from 'lodash/pick.js';
import {createMailer} from '../../server/mail/mailer.js';
import {startSmtp} from '../support/smtp.js';

const MESSAGE = {to: ['a@b.example', 'c@d.example'], subject: 'A', text: 'B'};

const send = (smtpUrl, message = MESSAGE) =>
  createMailer({smtpUrl, mailFrom: 'reports@firm.example'}).send(message);

async function start(t, options) {
  const smtp = await startSmtp(options);
  t.after(smtp.stop);
  return smtp;
}

for (const [fault, expected] of Object.entries({
  down: {mayHaveArrived: false, permanent: false},
  refuse: {mayHaveArrived: false, permanent: true},
  drop: {mayHaveArrived: true, permanent: false},
  hang: {mayHaveArrived: true, permanent: false},
})) {
  test(`with the fault "${fault}", the failure says ${JSON.stringify(expected)}`, async t => {
    const smtp = Object.assign(await start(t), {fault});
    await assert.rejects(
      send(`${smtp.settings.SMTP_URL}?socketTimeout=1500`),
      expected,
    );
    assert.equal(smtp.received.length, Number(expected.mayHaveArrived));
  });
}

test('a message has not arrived if the server hangs before its data', async t => {
  const smtp = await start(t, {onRcptTo() {}});
  await assert.rejects(send(`${smtp.settings.SMTP_URL}?socketTimeout=300`), {
    mayHaveArrived: false,
    permanent: false,
  });
});

test('each refused recipient has its own cause, whether or not another was accepted', async t => {
  const smtp = await start(t);
  const gone = {
    address: 'a@b.example',
    cause: '550 No such mailbox',
    permanent: true,
  };
  const full = {
    address: 'c@d.example',
    cause: '452 Mailbox is full',
    permanent: false,
  };
  smtp.refusing.add(gone.address);
  assert.deepEqual(await send(smtp.settings.SMTP_URL), [gone]);
  smtp.deferring.add(full.address);
  await assert.rejects(send(smtp.settings.SMTP_URL), {
    refused: [gone, full],
    permanent: false,
  });
  await assert.rejects(
    send(smtp.settings.SMTP_URL, {...MESSAGE, to: [gone.address]}),
    {refused: [gone], permanent: true},
  );
});

/** A server that asks for a login, and notes how each one came. */
async function startWithLogin(t, options) {
  const logins = [];
  const smtp = await start(t, {
    authOptional: false,
    allowInsecureAuth: true,
    onAuth(auth, {secure}, done) {
      logins.push({...pick(auth, 'username', 'password'), secure});
      done(null, {user: auth.username});
    },
    ...options,
  });
  return {...smtp, logins};
}

// It leads to the test's own server, but the mailer does not count it as loopback.
const ELSEWHERE = '0.0.0.0';
const LOGIN = {username: 'user', password: 'p@ss'};

test('a password goes in clear to loopback alone', async t => {
  const {port, logins} = await startWithLogin(t);
  for (const query of ['', '?ignoreTLS=true', '?requireTLS=false']) {
    await assert.rejects(
      send(`smtp://user:p%40ss@${ELSEWHERE}:${port}${query}`),
      /STARTTLS/,
    );
  }
  assert.deepEqual(logins, []);
  await send(`smtp://user:p%40ss@127.0.0.1:${port}`);
  assert.deepEqual(logins, [{...LOGIN, secure: false}]);
});

for (const scheme of ['smtp', 'smtps']) {
  test(`${scheme}:// logs in over TLS, and only to a certificate that it trusts`, async t => {
    const pem = execFileSync(
      'openssl',
      'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=mail.example'.split(
        ' ',
      ),
      {encoding: 'utf8', stdio: 'pipe'},
    );
    const {port, logins, received} = await startWithLogin(t, {
      key: pem,
      cert: pem,
      secure: scheme === 'smtps',
      disabledCommands: [],
    });
    const url = `${scheme}://user:p%40ss@${ELSEWHERE}:${port}?tls.servername=mail.example`;
    await assert.rejects(send(url), /self-signed/);
    assert.deepEqual(logins, []);
    await send(`${url}&${new URLSearchParams({'tls.ca': pem})}`);
    assert.deepEqual(logins, [{...LOGIN, secure: true}]);
    assert.equal(received.length, 1);
  });
}
