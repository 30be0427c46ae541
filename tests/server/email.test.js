import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  completeReport,
  toLocalDay,
  describeReport,
  reportHtml,
} from '../../domain/index.js';
import {deliverNext} from '../../server/mail/delivery.js';
import {addressReportSends} from '../../server/mail/reportSends.js';
import {queueEmail} from '../../server/mail/sends.js';
import {
  aChange,
  aDraft,
  aReport,
  aWorld,
  toChanges,
} from '../support/samples.js';
import {onBothDatabases, serve, serveWithMail} from '../support/server.js';

const RECIPIENTS = ['office@harbor.example', 'backflow@water.example'];

async function withReport(
  server,
  {verified = true, fields, makeReport = aReport} = {},
) {
  const tester = await server.signUp(undefined, {verified});
  const world = aWorld({...fields, tester: {id: tester.account.id}});
  const report = makeReport(world);
  await tester.push([...toChanges(world), aChange('report', report)]);
  const request = {
    id: randomUUID(),
    recipients: RECIPIENTS,
    message: 'As agreed.',
    requestId: randomUUID(),
  };
  return {
    tester,
    report,
    request,
    send: change =>
      tester.post(`/reports/${report.id}/email`, {...request, ...change}),
    mails: () =>
      server.smtp.received.filter(mail =>
        mail.subject.startsWith('Backflow test report'),
      ),
  };
}

onBothDatabases('email', fresh => {
  test('the report goes out as HTML and text, once however often it is asked for', async t => {
    const {report, send, mails} = await withReport(
      await serveWithMail(t, await fresh()),
    );
    await Promise.all([send(), send(), send()]);
    assert.equal((await send({requestId: randomUUID()})).status, 'sent');
    const [mail, ...more] = mails();
    assert.deepEqual([mail.recipients, more], [RECIPIENTS, []]);
    assert.deepEqual(
      [mail.from.value[0].address, mail.replyTo.text],
      ['reports@firm.example', 'tester@example.com'],
    );
    assert.equal(
      mail.html.trim(),
      reportHtml(describeReport(report), 'As agreed.').trim(),
    );
    assert.match(
      mail.text,
      /^As agreed\..*Result: Pass.*Check valve 1: Held at 6\.0 psid/s,
    );
  });

  test('a failed send is tried again only by a new request', async t => {
    const server = await serveWithMail(t, await fresh());
    const {send, mails} = await withReport(server);
    RECIPIENTS.forEach(address => server.smtp.refusing.add(address));
    assert.match(
      (await send()).error,
      /^office@harbor.example: 550 No such mailbox.*\nbackflow@water.example: 550/,
    );
    server.smtp.refusing.clear();
    assert.deepEqual([(await send()).status, mails().length], ['failed', 0]);
    assert.deepEqual(
      [(await send({requestId: randomUUID()})).status, mails().length],
      ['sent', 1],
    );
  });

  test('a send that a dead process left is delivered by one of two others', async t => {
    const settings = await fresh();
    const server = await serveWithMail(t, settings);
    const second = await serve(t, {...settings, ...server.smtp.settings});
    const {tester, report, request, mails} = await withReport(server);
    await queueEmail(
      server.context,
      {...tester.account, verified: true},
      {asked: [{...request, reportId: report.id}], address: addressReportSends},
    );
    const delivered = await Promise.all(
      [server, second].map(({context}) => deliverNext(context)),
    );
    assert.deepEqual([delivered.sort(), mails().length], [[false, true], 1]);
  });

  test('an account sends to 500 addresses a day', async t => {
    const server = await serveWithMail(t, await fresh());
    const {send} = await withReport(server);
    await send();
    await server.db
      .updateTable('allowances')
      .set({used: 497})
      .where('id', 'like', 'recipients:%')
      .execute();
    const again = async recipients =>
      (await send({id: randomUUID(), recipients})).code;
    assert.deepEqual(
      [
        await again(RECIPIENTS),
        await again(RECIPIENTS),
        await again(['a@b.example']),
      ],
      [200, 429, 200],
    );
  });
});

test('a send fails with its cause when the address is unconfirmed, or there is no mail', async t => {
  const unconfirmed = await withReport(await serveWithMail(t), {
    verified: false,
  });
  assert.match((await unconfirmed.send()).error, /Confirm your own address/);
  assert.deepEqual(unconfirmed.mails(), []);
  const {status, error} = await (
    await withReport(await serve(t), {verified: false})
  ).send();
  assert.match(`${status}: ${error}`, /^failed: .*SMTP_URL/);
});

test('a send’s id cannot be turned to another report', async t => {
  const {tester, report, request, send} = await withReport(await serve(t));
  await send();
  const other = {...report, id: randomUUID()};
  await tester.push([aChange('report', other)]);
  assert.equal(
    (
      await tester.post(`/reports/${other.id}/email`, {
        ...request,
        requestId: randomUUID(),
      })
    ).code,
    400,
  );
});

test('recipients and a message are enough, and each such request is an email', async t => {
  const {send, mails} = await withReport(await serveWithMail(t));
  for (const count of [1, 2]) {
    const {status} = await send({id: undefined, requestId: undefined});
    assert.deepEqual([status, mails().length], ['sent', count]);
  }
});

test('a draft cannot be mailed', async t => {
  const {send} = await withReport(await serveWithMail(t), {makeReport: aDraft});
  assert.equal((await send()).code, 404);
});

test('a line break in a name adds no mail header', async t => {
  const {send, mails} = await withReport(await serveWithMail(t), {
    fields: {site: {address: 'Acme\r\nBcc: spy@c.example'}},
  });
  await send();
  const [mail] = mails();
  assert.deepEqual(
    [mail.recipients, mail.headers.has('bcc')],
    [RECIPIENTS, false],
  );
  assert.match(mail.subject, /Acme Bcc: spy@c.example, A4471/);
});

test('a test at 08:00 on 15 March in Auckland is 15 March to a server on UTC', async t => {
  const now = new Date('2027-03-14T19:00:00Z');
  t.mock.method(Date, 'now', () => now.getTime());
  function makeReport(world) {
    process.env.TZ = 'Pacific/Auckland';
    const report = completeReport(
      aDraft(world, {testDate: toLocalDay(now)}),
      world,
      now,
    );
    process.env.TZ = 'UTC';
    return report;
  }
  const {send, mails} = await withReport(await serveWithMail(t), {makeReport});
  assert.equal((await send()).status, 'sent');
  assert.match(
    mails()[0].text,
    /Test date: 15 Mar 2027.*Completed 15 Mar 2027/s,
  );
});
