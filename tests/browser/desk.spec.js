import {
  aChange,
  aCustomer,
  aDevice,
  aReport,
  aSite,
} from '../support/samples.js';
import {call, enter} from '../support/signUp.js';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

test.use({viewport: {width: 1280, height: 800}, hasTouch: false});

/** A customer with a site, a device and its unfiled report. A higher `number` is due sooner. */
function aShop(world, number) {
  const customer = aCustomer({name: `Shop ${number}`});
  const site = aSite({
    customerId: customer.id,
    authorityId: world.authority.id,
  });
  const device = aDevice({siteId: site.id, serial: `B${number}`});
  const report = aReport(
    {...world, customer, site, device},
    {testDate: daysAway(-300 - number)},
  );
  return Object.entries({customer, site, device, report}).map(
    ([type, record]) => ({type, record}),
  );
}

const withShops = count => world =>
  Array.from({length: count}, (_, place) => aShop(world, 100 + place)).flat();

const row = (page, place) => page.getByRole('row').nth(place);

test('each table shows 14 rows, and sorts rows that it has not loaded', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded({}, withShops(100));
  for (const way of [
    [/^Overdue/],
    ['Customers'],
    ['Reports'],
    [/^To file/, 'Eastport Water'],
  ]) {
    for (const name of way) {
      await tester.open(name);
    }
    await expect(row(page, 14)).toBeInViewport({ratio: 1});
    const heading = page.getByRole('columnheader', {name: 'Customer'});
    await tester.tap('Customer', heading);
    if ((await heading.getAttribute('aria-sort')) === 'ascending') {
      await tester.tap('Customer', heading);
    }
    await expect(heading).toHaveAttribute('aria-sort', 'descending');
    await expect(row(page, 1)).toContainText('Shop 199');
    await tester.home();
  }
});

test('Choose all takes rows that are not loaded, and never one that arrives later', async ({
  tester,
  page,
  context,
}) => {
  const world = await tester.signInSeeded({}, withShops(100));
  await tester.open(/^To file/);
  await tester.open('Eastport Water');
  await tester.tap('Choose all');
  await tester.tap('Choose none');
  await tester.sees('0 chosen', {exact: true});
  await tester.tap('Choose all');
  await tester.sees('100 chosen');
  await expect(tester.text('Shop 100')).toHaveCount(0);

  await context.setOffline(true);
  const {token} = await enter(tester.url, 'sign-in');
  const changes = aShop(world, 200).map(({type, record}) =>
    aChange(type, record),
  );
  await call(`${tester.url}/sync`, {method: 'POST', token, body: {changes}});
  await context.setOffline(false);
  const box = name => page.getByRole('checkbox', {name});
  await expect(box('B200')).not.toBeChecked();
  await box('B200').press('ArrowDown');
  await page.keyboard.press('Space');
  await tester.sees('99 chosen');
  await tester.tap('Mark filed');
  await tester.tap('Mark filed', tester.sheet);
  await expect(page.getByRole('row')).toHaveText([/Customer/, /B200/, /B199/]);
  await tester.sees('0 chosen', {exact: true});
});

test('the keyboard alone searches, opens a row and types in a paper test', async ({
  tester,
  page,
}) => {
  const {keyboard} = page;
  const focused = page.locator(':focus');
  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (
      let tabs = 0;
      tabs < 30 && !(await control.and(focused).count());
      tabs++
    ) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  await tester.signInSeeded({}, withShops(3));
  await keyboard.press('/');
  await expect(tester.field('Search')).toBeFocused();
  await keyboard.type('shop');
  await tester.sees('B101');
  await keyboard.press('ArrowDown');
  await keyboard.press('ArrowDown');
  await expect(focused).toContainText('Shop 101');
  await keyboard.press('Enter');
  await tester.sees('Add site');
  await tabTo(tester.button('Back'));
  await keyboard.press('Enter');
  await tester.sees('Shop 102');
  await keyboard.press('ArrowDown');
  await expect(focused).toContainText('Shop 101');

  await keyboard.press('/');
  await keyboard.type('a4471');
  await expect(tester.text('Shop')).toHaveCount(0);
  await tester.sees('RPZ · A4471');
  await keyboard.press('Enter');
  await keyboard.press('Enter');
  await tabTo(tester.button('New test'));
  await keyboard.press('Enter');

  await tabTo(tester.field('Test date'));
  // The same digits, whether the browser asks for the day or the month first.
  const [year, month] = daysAway(-32).split('-');
  await keyboard.type(`${month}${month}${year.slice(2)}`);
  await tabTo(page.getByRole('button', {name: /confirm/i}).last());
  await expect(tester.field('Test date')).toHaveValue(
    `${year}-${month}-${month}`,
  );
  await expect(focused).toHaveAccessibleName(/^Confirm/);
  await keyboard.press('Enter');
  await tabTo(tester.reading('Check valve 1'));
  for (const key of '6 . 0 Tab Space 2 . 5 Enter 1 . 4 Tab Space'.split(' ')) {
    await keyboard.press(key);
  }
  await tabTo(tester.button('Complete'));
  await keyboard.press('Enter');
  await tester.sees('Locked', {exact: true});
  await tester.sees('2.5 psi');
});
