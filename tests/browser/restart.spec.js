import {newFolder, removeFolder} from '../support/serverProcess.js';
import {expect, test} from './fixtures.js';

test('a report, and case 3: a draft, are there after the browser restarts with no server', async ({
  playwright,
  launchOptions,
  server,
  testerOf,
}) => {
  const profile = newFolder();
  async function launch() {
    const context = await playwright.chromium.launchPersistentContext(
      profile,
      launchOptions,
    );
    return testerOf(context.pages()[0]);
  }

  const before = await launch();
  await before.reachTestForm();
  await before.page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await before.recordPass();
  await before.tap('New test');
  await before.reading('Check valve 1').fill('6,5');
  await before.reading('Relief valve').fill('2.6');
  await before.tap('Back');
  await before.open('No test date');
  await before.sees('2.6 psi');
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

test('a second tab says that the app is open, and takes over once it is not', async ({
  tester,
  context,
  testerOf,
}) => {
  await tester.signUp();
  const second = testerOf(await context.newPage());
  await second.page.goto(tester.url);
  await second.sees('open in another tab');
  await tester.page.close();
  await second.tap('Retry');
  await second.sees('Add your first customer to begin');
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
