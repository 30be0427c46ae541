import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {reportMail} from '../../server/mail/reportMail.js';
import {RecordStore} from '../../server/sync/store.js';
import {readPdfContent, readPdfText} from '../support/pdf.js';
import {aSignature} from '../support/printSamples.js';
import {
  aChange,
  aDevice,
  aReport,
  aWorld,
  toChanges,
} from '../support/samples.js';
import {serve, serveWithMail} from '../support/server.js';

async function withSignedReports(server) {
  const tester = await server.signUp(undefined, {verified: true});
  const signature = aSignature();
  const world = aWorld({
    tester: {id: tester.account.id, signatureId: signature.id},
  });
  const device = aDevice({siteId: world.site.id, serial: 'B/22'});
  const reports = [
    aReport(world),
    aReport({...world, device}, {typed: {cv1: '4.2'}}),
    aReport(world),
  ];
  const withdrawal = {
    id: randomUUID(),
    deviceId: world.device.id,
    reportId: reports[2].id,
    reason: 'Recorded on the wrong device',
    withdrawnOn: '2026-11-03',
  };
  await tester.push([
    aChange('signature', signature),
    ...toChanges(world),
    aChange('device', device),
    ...reports.map(report => aChange('report', report)),
    aChange('withdrawal', withdrawal),
  ]);
  return {tester, signature, reports};
}

test('a mailed report is the body, and is attached as a signed PDF', async t => {
  const server = await serveWithMail(t);
  const {tester, signature, reports} = await withSignedReports(server);
  await tester.post(`/reports/${reports[0].id}/email`, {
    recipients: ['backflow@water.example'],
    message: 'As agreed.',
  });
  const {subject, html, attachments} = server.smtp.received.find(mail =>
    mail.recipients.includes('backflow@water.example'),
  );
  assert.equal(
    subject,
    'Backflow test report (Pass): 14 Dock St, A4471, 2 Nov 2026',
  );
  assert.match(html, /As agreed\..*Held at 6\.0 psid.*<svg/s);
  assert.deepEqual(
    attachments.map(it => [it.filename, it.contentType]),
    [['backflow-test_14-Dock-St_A4471_2026-11-02.pdf', 'application/pdf']],
  );
  const [{content}] = attachments;
  assert.match(readPdfText(content), /Held at 6\.0 psid.*Signed elec/);
  const lastPoint = signature.path.split('L').at(-1);
  assert.ok(readPdfContent(content).includes(`${lastPoint} l`));
});

test('several reports go in one mail, with a summary and a PDF each', async t => {
  const server = await serve(t);
  const {tester, reports} = await withSignedReports(server);
  const {subject, html, text, attachments} = await reportMail(
    new RecordStore(server.db, tester.account.id),
    {reportIds: reports.map(it => it.id), message: 'All of them.'},
  );
  assert.equal(subject, 'Backflow test reports (3): 14 Dock St, 2 Nov 2026');
  for (const body of [html, text]) {
    assert.match(
      body,
      /All of them\..*A4471.*Pass.*B\/22.*Fail.*A4471.*Withdrawn/s,
    );
  }
  assert.deepEqual(
    attachments.map(it => it.filename),
    [
      'backflow-test_14-Dock-St_A4471_2026-11-02.pdf',
      'backflow-test_14-Dock-St_B-22_2026-11-02.pdf',
      'withdrawn_backflow-test_14-Dock-St_A4471_2026-11-02.pdf',
    ],
  );
  const texts = attachments.map(it => readPdfText(it.content));
  reports.forEach(({frozen}, i) => assert.ok(texts[i].includes(frozen.number)));
  assert.match(texts[2], /Withdrawn on 3 Nov 2026: Recorded on the wrong/);
});
