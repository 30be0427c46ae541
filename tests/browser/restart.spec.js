import {makeCsv, deviceRows} from '../support/deviceList.js';
import {newFolder, removeFolder} from '../support/serverProcess.js';
import {expect, test} from './fixtures.js';
import {today} from './tester.js';
import {startUpgradingProxy} from './upgradingProxy.js';

test.use({serviceWorkers: 'allow'});

const listCachedWorkers = page =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = await (await caches.open(name)).keys();
    return requests.map(it => it.url).filter(url => url.includes('worker.web'));
  });

test('a report and a draft are there after the browser restarts with no server', async ({
  playwright,
  launchOptions,
  server,
  makeTester,
}) => {
  const profile = newFolder();
  async function launch() {
    const context = await playwright.chromium.launchPersistentContext(
      profile,
      launchOptions,
    );
    return makeTester(context.pages()[0]);
  }

  const before = await launch();
  await before.signInSeeded();
  await before.startTest();
  await before.page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await before.recordPass();
  await before.home();
  await before.startTest();
  await before.reading('Check valve 1').fill('6,5');
  await before.reading('Relief valve').fill('2.6');
  await before.tap('Back');
  await before.tap('Back');
  await expect(before.button('Draft tests: 1')).toBeVisible();
  await before.page.context().close();

  const after = await launch();
  await after.home();
  await after.tap('Draft tests: 1');
  await after.open('A4471');
  await expect(after.reading('Check valve 1')).toHaveValue('6,5');
  await after.page.reload();
  await expect(after.reading('Relief valve')).toHaveValue('2.6');
  await after.home();
  await after.tap('Customers');
  for (const row of ['Harbor Laundry', '14 Dock St', 'A4471', 'Pass']) {
    await after.open(row);
  }
  await after.sees('6.0 psi');
  await after.page.context().close();
  removeFolder(profile);
});

test('a second tab offers to use the app here, and the first asks before it drops what was typed', async ({
  tester,
  page,
  context,
  makeTester,
}) => {
  await tester.signInSeeded();
  await tester.startTest();
  await tester.reading('Check valve 1').fill('6.3');
  const second = makeTester(await context.newPage());
  await second.page.goto(tester.url);
  await second.sees('open in another tab');
  await expect(second.text('cannot start')).toHaveCount(0);
  await second.tap('Use it here');
  await second.tap('Customers');
  await second.tap('Add customer');
  await second.fill({'Customer name': 'Ashby Dental'});

  const question = second.page.waitForEvent('dialog');
  await tester.tap('Use it here');
  await (await question).dismiss();
  await expect(second.field('Customer name')).toHaveValue('Ashby Dental');
  await second.page.close();
  await page.reload();
  await expect(tester.reading('Check valve 1')).toHaveValue('6.3');
});

test('a second tab that was opened after an upgrade reaches Home once the first is closed', async ({
  tester,
  context,
  makeTester,
}) => {
  const proxy = await startUpgradingProxy(tester.url);
  try {
    tester.url = proxy.url;
    await tester.signUp();
    await tester.page.evaluate(() => navigator.serviceWorker.ready);

    proxy.upgraded = true;
    const second = makeTester(await context.newPage());
    await second.page.goto(proxy.url);
    await second.sees('open in another tab');
    await second.page.evaluate(async () =>
      (await navigator.serviceWorker.ready).update(),
    );
    await expect
      .poll(() => listCachedWorkers(second.page))
      .toEqual([expect.stringContaining('.next.js')]);
    await tester.page.close();
    await second.tap('Use it here');
    await second.sees('Add your first customer to begin');
  } finally {
    proxy.stop();
  }
});

/** Limits the site's storage to this many bytes, or with none given, lifts the limit. */
const setQuota = (browser, {url}, quotaSize) =>
  browser.send('Storage.overrideQuotaForOrigin', {origin: url, quotaSize});

test('a write that finds storage full says so and what to do, and works once there is room', async ({
  tester,
  page,
  context,
}) => {
  await tester.signUp();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(makeCsv(deviceRows(2000, today())));
  const browser = await context.newCDPSession(page);
  await setQuota(browser, tester, 1);
  await tester.tap('Import 2,000 devices');
  await tester.sees('Storage is full. Free some space');

  await setQuota(browser, tester);
  await tester.tap('Import 2,000 devices');
  await tester.sees('2,000 devices imported');
});

test('a start that finds storage full says so, and deletes no unsent record', async ({
  tester,
  page,
  context,
  server,
}) => {
  await tester.signUp();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await tester.sees('Synced');
  await server.stop();
  await tester.tap('Customers');
  await tester.tap('Add customer');
  await tester.fill({'Customer name': 'Harbor Laundry'});
  await tester.tap('Save');
  await tester.sees('No sites yet');

  const browser = await context.newCDPSession(page);
  await setQuota(browser, tester, 1);
  await page.goto(tester.url);
  await tester.sees('Storage is full');

  await setQuota(browser, tester);
  await tester.tap('Retry');
  await tester.tap('Customers');
  await tester.sees('Harbor Laundry');
});

test('after signing out, another account starts empty and the first keeps its records', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.addPlace();
  await tester.signOut();
  await tester.signUp('second@example.com');
  await tester.sees('Add your first customer to begin');
  await tester.signOut();
  await tester.signIn();
  await tester.tap('Customers');
  await tester.sees('Harbor Laundry');
});

test('an address that names no record says so', async ({tester, page}) => {
  await tester.signUp();
  for (const path of [
    'customers/x',
    'sites/x',
    'devices/x',
    'reports/x',
    'test-form/x',
    'site-form',
    'device-form',
  ]) {
    await page.goto(`${tester.url}/${path}`);
    await tester.sees('This record is not here');
  }
  await tester.tap('Back');
  await tester.sees('Add your first customer to begin');
});
