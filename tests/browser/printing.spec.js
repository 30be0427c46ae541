import {readFileSync} from 'node:fs';
import {unzipSync} from 'fflate';
import {readPdfContent, readPdfText} from '../support/pdf.js';
import {aChange, aReport, aWorld, toChanges} from '../support/samples.js';
import {call, enter} from '../support/signUp.js';
import {expect, test} from './fixtures.js';

test.use({serviceWorkers: 'allow'});

/** Signs in to an account with reports for an authority that has no email. */
async function withReports(tester, count = 1) {
  const {token, account} = await enter(tester.url, 'sign-up');
  const world = aWorld({
    tester: {id: account.id},
    authority: {reportEmail: null},
  });
  const reports = Array.from({length: count}, () =>
    aReport(world, {gaugeCertDate: world.gauge.lastCalibrated}),
  );
  const changes = [
    ...toChanges(world),
    ...reports.map(report => aChange('report', report)),
  ];
  await call(`${tester.url}/sync`, {method: 'POST', token, body: {changes}});
  await tester.signIn();
  await tester.sees('Synced');
  return {world, reports};
}

async function download(tester, button) {
  const [file] = await Promise.all([
    tester.page.waitForEvent('download'),
    tester.tap(button),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: readFileSync(await file.path()),
  };
}

test('with no network, Share loads the PDF code and downloads the report', async ({
  tester,
  page,
  server,
}) => {
  const scripts = [];
  page.on('request', request => {
    if (request.resourceType() === 'script') {
      scripts.push(request.url());
    }
  });
  const [report] = (await withReports(tester)).reports;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await page.goto(`${tester.url}/reports/${report.id}`);
  await tester.sees('Result: Pass');
  const loadedAtStart = new Set(scripts).size;

  const {name, bytes} = await download(tester, 'Share');
  expect(new Set(scripts).size).toBeGreaterThan(loadedAtStart);
  expect(name).toBe('backflow-test_14-Dock-St_A4471_2026-11-02.pdf');
  expect(readPdfText(bytes)).toMatch(
    /Held at 6\.0 psid.*Tester’s signature and date/,
  );
});

test('a signature that is drawn once signs the next report, and no earlier one', async ({
  tester,
  page,
}) => {
  const [report] = (await withReports(tester)).reports;
  await tester.tap('Settings');
  await tester.tap('Add signature');
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await expect(tester.button('Save', tester.sheet)).toBeDisabled();
  await pad.hover();
  const {x, y, width, height} = await pad.boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 4, {steps: 4});
  await page.mouse.move(x + width + 10, y - 10, {steps: 4});
  await page.mouse.up();
  await tester.tap('Save', tester.sheet);
  await tester.sees('Completing a test signs its report');

  await page.goto(`${tester.url}/reports/${report.id}`);
  await tester.sees('Not signed');
  await tester.tap('Correct this report');
  await tester.sees('Completing signs this report');
  await tester.complete();
  await tester.sees('Signed electronically by Sample Tester');
  const {name, bytes} = await download(tester, 'Share');
  expect(name).toMatch(/^backflow-correction_/);
  expect(readPdfText(bytes)).toContain(
    'Signed electronically by Sample Tester',
  );
  // The pad is 600 by 300, and a finger that leaves it draws along its edge.
  expect(readPdfContent(bytes)).toMatch(
    /^1(49|5[01]) 1(49|5[01]) m$.*^600 0 l$/ms,
  );
});

test('several reports download as one archive, with their progress shown', async ({
  tester,
  page,
}) => {
  const {world, reports} = await withReports(tester, 4);
  await page.goto(`${tester.url}/to-file/${world.authority.id}`);
  await tester.touch(tester.text('Choose all'));
  await tester.button('Share 4 PDFs').evaluate(button => {
    window.labels = [];
    new MutationObserver(() => window.labels.push(button.textContent)).observe(
      button,
      {subtree: true, childList: true, characterData: true},
    );
  });
  const {name, bytes} = await download(tester, 'Share 4 PDFs');
  expect(name).toBe('backflow-reports.zip');
  expect(
    Object.values(unzipSync(bytes))
      .map(pdf => /Report number: (\S+)/.exec(readPdfText(pdf))[1])
      .sort(),
  ).toEqual(reports.map(it => it.frozen.number).sort());
  expect(String(await page.evaluate(() => window.labels))).toMatch(
    /Making PDF 1 of 4.*Making PDF [2-4] of 4/,
  );
});
