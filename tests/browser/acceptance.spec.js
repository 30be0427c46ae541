import {formatDay} from '../../domain/index.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {PASSWORD} from '../support/signUp.js';
import {linkIn} from '../support/smtp.js';
import {expect, test} from './fixtures.js';
import {daysAway, monthsAway, today} from './tester.js';

test.use({serviceWorkers: 'allow'});

async function confirmAddress(context, smtp) {
  const page = await context.newPage();
  await page.goto(linkIn(smtp.received.pop()));
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', {name: 'Confirm'}).click();
  await expect(page.getByText('Address confirmed')).toBeVisible();
  await page.close();
}

// The specification's acceptance checks, by their numbers.

test('1. a new account is asked to add a customer, and has no records', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.sees('Add your first customer to begin');
  await tester.tap('Customers');
  await tester.sees('No customers yet');
  await tester.pick('Devices');
  await tester.sees('No devices yet');
  await tester.tap('Back');
  await tester.tap('Gauges');
  await tester.sees('No gauges yet');
});

test('2. cv1 of 4.2 psi would fail', async ({tester}) => {
  await tester.reachTestForm();
  await tester.reading('Check valve 1').fill('4.2');
  await expect(tester.card('Check valve 1')).toContainText(
    'Would fail: below 5.0 psi',
  );
  await tester.sees('Result: Fail');
});

test('3. good readings pass, and the next test is due in 12 months', async ({
  tester,
}) => {
  await tester.reachTestForm();
  await tester.tap('Relief valve mark');
  await tester.pick('Closed tight', tester.sheet);
  await tester.recordPass();
  await tester.sees('Result: Pass');
  await tester.tap('Back');
  await tester.sees('Test history');
  await tester.sees(`Due ${formatDay(monthsAway(12))}`);
});

test('4. a new test has the header and gauge, and no dates or readings', async ({
  tester,
}) => {
  await tester.reachTestForm();
  await tester.recordPass();
  await tester.tap('New test');
  await expect(tester.button('Gauge G-1001: Date not confirmed')).toBeVisible();
  for (const text of [
    'Harbor Laundry',
    '14 Dock St, Eastport',
    'RPZ · A4471',
    'Licence BF-20417',
  ]) {
    await tester.sees(text);
  }
  await expect(tester.field('Test date')).toHaveValue('');
  await tester.tap('Gauge G-1001: Date not confirmed');
  await expect(tester.field('Gauge certification date')).toHaveValue('');
  for (const valve of ['Check valve 1', 'Relief valve', 'Check valve 2']) {
    await expect(tester.reading(valve)).toHaveValue('');
  }
  await expect(tester.page.getByRole('radio', {checked: true})).toHaveCount(0);
  await expect(tester.card('Check valve 1')).toContainText(
    'Last test: 6.0 psi',
  );
});

test('5. Complete is blocked without the certification date', async ({
  tester,
}) => {
  await tester.reachTestForm();
  await tester.tap('Today');
  await tester.enterReadings();
  await tester.tap('Complete');
  await expect(tester.text('Confirm the certification date')).toBeInViewport();
  await expect(tester.field('Gauge certification date')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await tester.tap('Back');
  await tester.sees('Draft', {exact: true});
  await tester.home();
  await expect(tester.button('Draft tests: 1')).toBeVisible();
});

test('6. a gauge calibrated 13 months ago is warned of, and printed', async ({
  tester,
}) => {
  await tester.reachTestForm({calibrated: monthsAway(-13)});
  await tester.confirmDates();
  await tester.sees('Gauge out of calibration');
  await tester.enterReadings();
  await tester.complete({asked: true});
  await tester.sees('Gauge out of calibration');
  await tester.sees('Result: Pass');
});

test('7. records made with no network reach a second device', async ({
  tester,
  context,
  browser,
  makeTester,
}) => {
  await tester.signUp();
  await tester.setUp();
  await tester.sees('Synced');
  await context.setOffline(true);
  await tester.addPlace();
  await tester.addDevice();
  await tester.tap('New test');
  await tester.recordPass();
  await tester.tap('Home');
  await tester.sees('4 pending');
  await context.setOffline(false);
  await tester.sees('Synced');

  const second = makeTester(await browser.newPage());
  await second.signIn();
  await second.tap('Customers');
  for (const row of ['Harbor Laundry', '14 Dock St', 'A4471', 'Pass']) {
    await second.open(row);
  }
  await second.sees('6.0 psi');
  await second.page.close();
});

test('8. a report is emailed to the customer and the authority', async ({
  tester,
  page,
  context,
  smtp,
}) => {
  await tester.reachTestForm({
    customer: {Email: 'office@harbor.example'},
    authority: 'backflow@water.example',
  });
  await tester.recordPass();
  await confirmAddress(context, smtp);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await tester.tap('Email');
  await tester.fill({'Other addresses': 'manager@', Message: 'As agreed.'});
  await tester.tap('Send');
  await tester.sees('“manager@” is not an email address');
  await tester.fill({'Other addresses': ''});
  await tester.tap('Send');
  await tester.sees('Queued', {exact: true});
  await page.reload();
  await tester.sees('Queued', {exact: true});

  smtp.refusing.add('backflow@water.example');
  await context.setOffline(false);
  await tester.sees('No such mailbox');
  await tester.tap('Home');
  await tester.open('1 needs attention');
  await tester.tap('Open');
  smtp.refusing.clear();
  await tester.tap('Retry');
  await tester.sees('Sent', {exact: true});
  expect(smtp.received.map(mail => mail.recipients)).toEqual([
    ['office@harbor.example'],
    ['backflow@water.example'],
  ]);
  expect(smtp.received[1].html).toMatch(
    /As agreed.*Result: Pass.*Harbor Laundry.*6\.0 psi/s,
  );
});

test('9. the reminder job hands over one reminder, and marks it sent', async ({
  tester,
  server,
}) => {
  await tester.signUp();
  await tester.addPlace();
  await tester.addDevice({'Next test due': daysAway(30)});
  await tester.home();
  await tester.sees('Synced');

  const calls = [];
  const notifier = {
    getStatus: async () => 'granted',
    schedule: async ({reminders}) => calls.push(reminders),
  };
  const {db} = server;
  await runReminderJob({db, notifier});
  await runReminderJob({db, notifier});
  const sent = await db
    .selectFrom('reminders')
    .select('fireOn')
    .where('sent', '=', 1)
    .execute();
  expect(calls).toMatchObject([[{kind: 'test', fireOn: today()}]]);
  expect(sent).toEqual([{fireOn: today()}]);
});

test('10. an override with the reason "ok" is rejected', async ({tester}) => {
  await tester.reachTestForm();
  await tester.confirmDates();
  await tester.enterReadings({
    'Check valve 1': '4.2',
    'Relief valve': '2.5',
    'Check valve 2': '1.4',
  });
  await tester.page.getByRole('checkbox', {name: 'Override to pass'}).click();
  await tester.fill({'Reason for override': 'ok'});
  await tester.tap('Complete');
  await tester.sees('Reason too short');
  await tester.sees('Result: Fail');
  await tester.fill({
    'Reason for override': 'The authority allows 4.0 psi here',
  });
  await tester.complete();
  await tester.sees('Result: Pass');
  await tester.sees('The authority allows 4.0 psi here');
});

test('11. a completed report offers New test, and no Edit', async ({
  tester,
}) => {
  await tester.reachTestForm();
  await tester.tap('Save draft');
  await tester.tap('Edit');
  await tester.recordPass();
  await expect(tester.button('Edit')).toHaveCount(0);
  await expect(tester.button('New test')).toBeVisible();
});
