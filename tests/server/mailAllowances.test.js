import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  checkRecipients,
  sendForAccount,
  sendLinkMail,
} from '../../server/accounts/mailAllowances.js';
import {randomFrom} from '../support/random.js';
import {aChange, aReport, aWorld, toChanges} from '../support/samples.js';
import {onBothDatabases, serveWithMail, until} from '../support/server.js';
import {submitPage} from '../support/signUp.js';

const EMAIL = 'tester@example.com';

const addresses = count =>
  Array.from({length: count}, (_, number) => `to${number}@example.com`);

const send = ({context}, email, count) =>
  sendForAccount(context, {email}, {to: addresses(count), text: 'A report'});

onBothDatabases('mail allowances', fresh => {
  test('a mailbox gets five links an hour, whatever its tags', async t => {
    const {signUp, smtp, context} = await serveWithMail(t, await fresh());
    const refused = t.mock.method(context.log, 'error', () => {}).mock;
    const [tester] = await Promise.all(
      ['pat', 'pat+1', 'Pat+2', 'p.at', 'pat+a+b', 'pa.t+3', 'pat+4'].map(
        name => signUp(`${name}@gmail.com`),
      ),
    );
    await until(() => smtp.received.length + refused.callCount() === 7);
    assert.equal(smtp.received.length, 5);
    assert.match(
      (await tester.post('/account/verification', {})).message,
      /limit is 5 links mailed to one mailbox in 1 hour/,
    );
    await sendLinkMail(context, 'other@gmail.com', {text: 'A link'});
  });

  test('recipients are counted by the sender’s mailbox', async t => {
    const server = await serveWithMail(t, await fresh());
    await send(server, 'pat+1@example.com', 490);
    await assert.rejects(send(server, 'pat+2@example.com', 11), {
      statusCode: 429,
      message: /500 recipients for one sender in 1 day/,
    });
    await send(server, 'pat@example.com', 10);
    await send(server, 'lee@example.com', 11);
  });

  test('the server’s daily cap holds for sends side by side, and leaves room for resets', async t => {
    const server = await serveWithMail(t, {
      ...(await fresh()),
      MAIL_PER_DAY: '6',
    });
    await Promise.allSettled(addresses(8).map(from => send(server, from, 2)));
    assert.equal(server.smtp.received.length, 3);

    const {account, push, post} = await server.signUp(EMAIL, {verified: true});
    const world = aWorld({tester: {id: account.id}});
    const report = aReport(world);
    await push([...toChanges(world), aChange('report', report)]);
    const {message, error} = await post(`/reports/${report.id}/email`, {
      id: randomUUID(),
      recipients: addresses(1),
    });
    assert.match(message ?? error, /6 recipients for this server in 1 day/);
    assert.ok(await server.requestReset(EMAIL));
  });

  test('only mail that was accepted, or may have been, is counted', async t => {
    const server = await serveWithMail(t, {
      ...(await fresh()),
      MAIL_PER_DAY: '6',
    });
    const {smtp, context} = server;
    for (const fault of ['down', 'refuse', 'down']) {
      smtp.fault = fault;
      await assert.rejects(send(server, EMAIL, 6), {statusCode: 502});
    }
    smtp.fault = 'drop';
    await assert.rejects(send(server, EMAIL, 2), {mayHaveArrived: true});
    smtp.fault = null;
    smtp.refusing.add(addresses(1)[0]);
    await send(server, EMAIL, 3);
    await checkRecipients(context, {email: EMAIL}, 2);
    await assert.rejects(checkRecipients(context, {email: EMAIL}, 3), {
      statusCode: 429,
    });
  });

  test('with the mail server down, a reset costs nothing, and its page is the same as for an address with no account', async t => {
    const server = await serveWithMail(t, await fresh());
    const logged = t.mock.method(server.context.log, 'error', () => {}).mock;
    await server.signUp();
    await server.readLink('verify', EMAIL);
    server.smtp.fault = 'down';
    const ask = async email => {
      const response = await submitPage(server.url, 'forgot', {email});
      return [response.status, await response.text()];
    };
    const forNobody = await ask('nobody@example.com');
    for (let tries = 1; tries <= 6; tries++) {
      assert.deepEqual(await ask(EMAIL), forNobody);
      await until(() => logged.callCount() === 2 * tries);
    }
    assert.match(
      logged.calls[0].arguments[0].message,
      /relay.internal is down/,
    );
    assert.deepEqual(
      await server.db.selectFrom('codes').select('purpose').execute(),
      [{purpose: 'verify'}],
    );
    server.smtp.fault = null;
    assert.ok(await server.requestReset(EMAIL));
  });
});

test('whatever mix of faults comes, the daily cap lets exactly its number of recipients through', async t => {
  const server = await serveWithMail(t, {MAIL_PER_DAY: '25'});
  const {smtp} = server;
  const {below, chance} = randomFrom(15);
  const countReached = () => smtp.received.flatMap(it => it.recipients).length;
  for (let round = 0; round < 60; round++) {
    const count = 1 + below(4);
    smtp.fault = [null, null, 'down', 'refuse'][below(4)];
    smtp.refusing.clear();
    addresses(count)
      .filter(() => chance(0.2))
      .forEach(address => smtp.refusing.add(address));
    const fits = countReached() + count <= 25;
    const failure = await send(server, EMAIL, count).catch(error => error);
    assert.equal(failure.statusCode === 429, !fits, `round ${round}`);
  }
  assert.equal(countReached(), 25);
});
