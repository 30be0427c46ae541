import {readFileSync} from 'node:fs';
import {readPdfContent, readPdfText} from '../support/pdf.js';
import {aChange, aReport, aWorld, changesOf} from '../support/samples.js';
import {call, enter} from '../support/signUp.js';
import {expect, test} from './fixtures.js';

async function withReport(tester) {
  const {token, account} = await enter(tester.url, 'sign-up');
  const world = aWorld({tester: {id: account.id}});
  const report = aReport(world);
  const changes = [...changesOf(world), aChange('report', report)];
  await call(`${tester.url}/sync`, {method: 'POST', token, body: {changes}});
  await tester.signIn();
  await tester.sees('Synced');
  return report;
}

async function share(tester) {
  const [download] = await Promise.all([
    tester.page.waitForEvent('download'),
    tester.tap('Share'),
  ]);
  const bytes = readFileSync(await download.path());
  return {name: download.suggestedFilename(), bytes, text: readPdfText(bytes)};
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
  const report = await withReport(tester);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await page.goto(`${tester.url}/reports/${report.id}`);
  await tester.sees('Result: Pass');
  const loadedAtStart = new Set(scripts).size;

  const {name, text} = await share(tester);
  expect(new Set(scripts).size).toBeGreaterThan(loadedAtStart);
  expect(name).toBe('backflow-test_14-Dock-St_A4471_2026-11-02.pdf');
  expect(text).toMatch(/Held at 6\.0 psid.*Tester’s signature and date/);
});

test('a signature that is drawn once signs the next report, and no earlier one', async ({
  tester,
  page,
}) => {
  const report = await withReport(tester);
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
  const {name, bytes, text} = await share(tester);
  expect(name).toMatch(/^backflow-correction_/);
  expect(text).toContain('Signed electronically by Sample Tester');
  // The pad is 600 by 300, and a finger that leaves it draws along its edge.
  expect(readPdfContent(bytes)).toMatch(
    /^1(49|5[01]) 1(49|5[01]) m$.*^600 0 l$/ms,
  );
});
