import {confirmSignUp} from '../support/mailedLinks.js';
import {aDraft} from '../support/samples.js';
import {call, enter} from '../support/signUp.js';
import {expect, test} from './fixtures.js';
import {monthsAway, today} from './tester.js';

const DAY = 24 * 3600_000;

async function openOtherPhone(browser, makeTester) {
  const context = await browser.newContext();
  const other = makeTester(await context.newPage());
  await other.signIn();
  await other.sees('Synced');
  return other;
}

const setOffline = ({page}, offline) => page.context().setOffline(offline);

const blankDraft = world => [
  {
    type: 'report',
    record: aDraft(world, {
      readings: {},
      testDate: today(),
      gaugeCertDate: monthsAway(-2),
    }),
  },
];

async function openDraft(tester) {
  await tester.tap('Draft tests: 1');
  await tester.open('A4471');
  await expect(tester.button('Complete')).toBeVisible();
}

async function untilOnServer({url}, isWanted) {
  const {token} = await enter(url, 'sign-in');
  const isThere = async () =>
    (await call(`${url}/sync`, {token})).changes.some(it =>
      isWanted(it.record),
    );
  await expect.poll(isThere).toBe(true);
}

/** A second phone for a seeded account, before it signs in. */
async function openNewPhone(tester, browser, makeTester) {
  await tester.signInSeeded();
  const context = await browser.newContext();
  const fresh = makeTester(await context.newPage());
  return {context, fresh};
}

test('a new phone whose first pull fails says so, and not that the account is empty', async ({
  tester,
  browser,
  makeTester,
}) => {
  const {context, fresh} = await openNewPhone(tester, browser, makeTester);
  await context.route(/\/sync[?/]/, route =>
    route.fulfill({contentType: 'text/html', body: '<p>Log in to Wi-Fi'}),
  );
  await fresh.signIn();
  await fresh.sees('Your records have not arrived yet');
  await fresh.sees('Not connected');
  await expect(fresh.text('Add your first customer')).toHaveCount(0);
  await context.unrouteAll();
  await fresh.tap('Retry');
  await fresh.sees('Synced');
  await expect(fresh.text('have not arrived')).toHaveCount(0);
});

test('a new phone that is cut off part-way says so, and not that nothing is due', async ({
  tester,
  browser,
  makeTester,
}) => {
  const {context, fresh} = await openNewPhone(tester, browser, makeTester);
  // As in a large account, the first page ends before the devices.
  await context.route(/\/sync\/snapshot/, async route => {
    if (route.request().url().includes('place=')) {
      return route.abort();
    }
    const page = await (await route.fetch()).json();
    const changes = page.changes.filter(({type}) => type !== 'device');
    const next = `${page.cursor}.device.`;
    return route.fulfill({json: {...page, changes, next}});
  });
  await fresh.signIn();
  await fresh.sees('Not connected');
  await fresh.sees('Your records have not arrived yet');
  await expect(fresh.text('Overdue')).toHaveCount(0);
  await fresh.tap('New test');
  await fresh.sees('Your records are still arriving');
  await expect(fresh.button('Add customer')).toBeVisible();
  for (const screen of ['import', 'due/overdue', 'customers']) {
    await fresh.page.goto(`${fresh.url}/${screen}`);
    await fresh.sees('Your records have not arrived yet');
  }
  await context.unrouteAll();
  await fresh.sees('Harbor Laundry');
});

test('an open customer form keeps the phone number that arrives from another phone', async ({
  tester,
  browser,
  makeTester,
}) => {
  const {customer} = await tester.signInSeeded();
  const other = await openOtherPhone(browser, makeTester);
  for (const {page, url} of [tester, other]) {
    await page.goto(`${url}/customer-form?customerId=${customer.id}`);
  }
  await other.fill({Phone: '555-010-2200'});
  await Promise.all([
    other.page.waitForResponse(answer => answer.request().method() === 'POST'),
    other.tap('Save'),
  ]);
  await setOffline(tester, true);
  await Promise.all([
    tester.page.waitForResponse(async answer =>
      (await answer.text()).includes('555-010-2200'),
    ),
    setOffline(tester, false),
  ]);
  await tester.fill({Notes: 'Ring first'});
  await tester.tap('Save');
  await tester.tap('Customers');
  await tester.open('Harbor Laundry');
  await tester.sees('555-010-2200');
  await tester.sees('Ring first');
});

test('a draft that two phones complete sends each phone’s own report, and the two are pointed out', async ({
  tester,
  browser,
  makeTester,
  smtp,
}) => {
  await tester.signInSeeded({}, blankDraft);
  await confirmSignUp(smtp);
  const other = await openOtherPhone(browser, makeTester);
  await setOffline(tester, true);
  await openDraft(other);
  await other.enterReadings();
  await other.complete();
  await other.tap('Home');
  await other.sees('Synced');

  await openDraft(tester);
  await tester.enterReadings({
    'Check valve 1': '4.2',
    'Relief valve': '2.5',
    'Check valve 2': '1.4',
  });
  await tester.complete({asked: true});
  await tester.tap('Email');
  await tester.fill({Message: 'It needs a repair.'});
  await setOffline(tester, false);
  await tester.tap('Send');
  await tester.sees('Authority has it');
  await tester.sees('Result: Fail');
  expect(smtp.received.at(-1).text).toMatch(
    /^It needs a repair.*Result: Fail/s,
  );
  await tester.tap('Compare them');
  await tester.open('Check valve 1: Held at 6.0');
  await tester.sees('Result: Pass');
  await tester.open('Withdraw this report');
  await tester.fill({Reason: 'Recorded twice'});
  await tester.tap('Withdraw');
  await tester.tap('Home');
  await tester.sees('Synced');
});

test('a draft’s view stays with its own readings when it is split, and leads to the report that another phone makes of it', async ({
  tester,
  browser,
  makeTester,
}) => {
  await tester.signInSeeded({}, blankDraft);
  const other = await openOtherPhone(browser, makeTester);
  await setOffline(tester, true);
  await openDraft(tester);
  await tester.enterReadings({'Check valve 1': '7.7'});
  await tester.tap('Save draft');
  await openDraft(other);
  await other.enterReadings();
  await other.tap('Save draft');
  await untilOnServer(tester, record => record.readings?.cv2?.closedTight);
  await setOffline(tester, false);
  await tester.sees('recorded on two phones');
  await tester.sees('Held at 7.7');

  await setOffline(other, true);
  await tester.tap('Compare them');
  await tester.open('Held at 6.0');
  await tester.tap('Edit');
  await tester.complete();
  await untilOnServer(tester, record => record.status === 'complete');
  await setOffline(other, false);
  await other.sees('The draft has been completed');
  await other.sees('Locked', {exact: true});
});

test('a wrong date is pointed out before Complete, and its refused report can be reopened', async ({
  tester,
}) => {
  await tester.page.clock.setSystemTime(Date.now() + 5 * DAY);
  await tester.signInSeeded();
  await tester.startTest();
  await tester.confirmDates();
  await tester.enterReadings();
  await tester.tap('Complete');
  await expect(tester.sheet).toContainText('by the server’s clock');
  await tester.tap('Complete report');
  await tester.tap('Home');
  await tester.open('1 needs attention');
  await tester.sees('This date is in the future');
  await tester.tap('Reopen as a draft');
  await tester.tap('Reopen');
  await expect(tester.reading('Check valve 1')).toHaveValue('6.0');
  await tester.home();
  await tester.sees('Synced');
});

test('Sync now shows progress at once while the server hangs, beside the last contact', async ({
  tester,
}) => {
  await tester.signInSeeded();
  await tester.open('Synced');
  await tester.page.context().route(/\/sync[?/]/, () => {});
  await tester.tap('Sync now');
  await expect(tester.button('Syncing')).toBeDisabled();
  await tester.sees(/\d{4}, \d\d:\d\d$/);
});
