import {readFileSync} from 'node:fs';
import {confirmSignUp} from '../support/mailedLinks.js';
import {makeHouses, summarize} from '../support/notices.js';
import {readPdfPages} from '../support/pdf.js';
import {formatMonth} from '../../domain/index.js';
import {expect, test} from './fixtures.js';
import {daysAway, monthsAway} from './tester.js';

async function download({page}, act) {
  const [file] = await Promise.all([page.waitForEvent('download'), act()]);
  return readFileSync(await file.path());
}

test('telling a month’s 80 sites takes at most 8 taps from Home', async ({
  page,
  smtp,
  tester,
}) => {
  const month = monthsAway(2).slice(0, 7);
  await tester.signInSeeded({}, () =>
    makeHouses(80, `${month}-15`, n => (n >= 60 ? {email: null} : {})),
  );
  await confirmSignUp(smtp);
  tester.taps = 0;
  await tester.tap('Year ahead');
  await tester.open(formatMonth(month));
  await tester.tap('Send notices');
  await tester.sees('20 by letter');
  await tester.tap('Send 60 emails');
  const pdf = await download(tester, () =>
    tester.tap('Make PDF of 20 letters'),
  );
  await tester.tap('Mark 20 letters as sent');
  await expect(tester.sheet).toHaveCount(0);
  expect(tester.taps).toBe(6);

  expect(
    readPdfPages(pdf)
      .map(text => Number(/Owner (\d+)/.exec(text)[1]))
      .sort(),
  ).toEqual(Array.from({length: 20}, (_, n) => 60 + n));
  await expect.poll(() => smtp.received.length, {timeout: 40_000}).toBe(61);
  const notices = smtp.received.slice(1);
  expect(notices.map(summarize).sort()).toEqual(
    Array.from({length: 60}, (_, n) => `owner${n}@home.example: S${n}`).sort(),
  );
  expect(new Set(notices.map(it => it.replyTo.text))).toEqual(
    new Set(['tester@example.com']),
  );
  await page.reload();
  await page.getByRole('checkbox', {name: 'Not booked', exact: true}).click();
  await page.getByRole('checkbox', {name: 'Not told'}).click();
  await tester.sees('No devices match');
  await page.getByRole('checkbox', {name: 'Told, not booked'}).click();
  await tester.sees('80 devices at 80 sites');
  const csv = await download(tester, () => tester.tap('Export'));
  expect(String(csv).trim().split('\n')).toHaveLength(81);
});

test('chosen sites get the tester’s own words, but for “No notices”, and a failure is retried', async ({
  page,
  smtp,
  tester,
}) => {
  const houses = makeHouses(3, daysAway(5));
  await tester.signInSeeded({}, () => houses);
  await confirmSignUp(smtp);
  smtp.refusing.add('owner1@home.example');
  await page.goto(`${tester.url}/customers/${houses[0].record.id}`);
  await tester.tap('More actions');
  const optOut = page.getByRole('checkbox', {name: 'No notices'});
  await optOut.click();
  await expect(optOut).toBeChecked();
  await page.goto(`${tester.url}/due/soon`);
  await tester.tap('Choose several');
  for (const name of ['Owner 0,', 'Owner 1,']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await tester.tap('Send notices');
  await tester.tap('1 gets nothing');
  await tester.sees('Asked for no notices');
  await tester.tap('Edit wording');
  await tester.fill({Closing: 'Call me, {name}.'});
  await tester.tap('Save');
  await tester.sees('Call me, Owner 1.');
  await Promise.all([
    page.waitForResponse('**/notices'),
    tester.tap('Send 1 email'),
  ]);
  await expect(async () => {
    await page.reload();
    await expect(tester.text('1 notice failed')).toBeVisible({timeout: 3000});
  }).toPass();
  await tester.tap('Details');
  await tester.sees('No such mailbox');
  smtp.refusing.clear();
  await tester.tap('Retry');
  await expect
    .poll(() => smtp.received[1]?.text)
    .toContain('Call me, Owner 1.');
});
