import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

test.beforeEach(({tester}) => tester.signUp());

/** Taps a field, as a thumb has to, and types. */
async function tapAndType(tester, label, text) {
  await tester.touch(tester.field(label));
  await tester.page.keyboard.type(text);
}

test('a customer met on site reaches the test form in 8 taps, those on fields included', async ({
  tester,
  page,
}) => {
  await tester.setUp();
  await tester.addPlace({authority: 'backflow@water.example'});
  await tester.home();

  tester.taps = 0;
  await tester.tap('New test');
  await tapAndType(tester, 'Search', 'ridge dairy');
  await tester.sees('Nothing matches');
  await tester.tap('Add customer');
  await expect(tester.field('Customer name')).toHaveValue('Ridge Dairy');
  await expect(tester.field('Street address')).toBeFocused();
  await page.keyboard.type('80 Ridge Ln');
  await tapAndType(tester, 'Suburb or city', 'Eastport');
  await expect(tester.button('Water authority: Eastport Water')).toBeVisible();
  await tester.pick('PVB');
  await tapAndType(tester, 'Serial number', 'H-20179');
  await tester.tap('Start test');
  await expect(tester.button('Complete')).toBeVisible();
  expect(tester.taps).toBeLessThanOrEqual(8);

  await tester.home();
  await tester.tap('Search');
  await page.keyboard.type('ridge');
  await tester.open(/^Ridge Dairy.*1 device/);
  await tester.sees('Same as the site');
  await expect(tester.text('80 Ridge Ln')).toHaveCount(1);
  await tester.open('80 Ridge Ln');
  await tester.sees('Eastport Water');
  await expect(tester.text('80 Ridge Ln')).toHaveText([
    '80 Ridge Ln',
    '80 Ridge Ln, Eastport',
  ]);
  await tester.open('H-20179');
  await tester.sees('Test history');
  await expect(tester.text('80 Ridge Ln')).toHaveCount(1);
});

test('a delete closes every screen of the record, however it was reached', async ({
  tester,
  page,
}) => {
  await tester.addPlace();
  await tester.addDevice();
  await tester.open('14 Dock St');
  await tester.open('A4471');
  await tester.tap('Edit');
  await tester.tap('Delete device');
  await tester.tap('Delete');
  await tester.sees('No devices yet');
  await tester.touch(page.getByRole('link', {name: 'Harbor Laundry'}));
  await tester.open('14 Dock St');
  await tester.tap('Edit');
  await tester.tap('Delete site');
  await tester.tap('Delete');
  await tester.sees('No sites yet');
  await tester.tap('Edit');
  await tester.tap('Delete customer');
  await tester.tap('Delete');
  await tester.sees('No customers yet');
  await tester.tap('Back');
  await expect(tester.button('Settings')).toBeVisible();
});

test('an overdue device is archived after a question, and search says that it is', async ({
  tester,
  page,
}) => {
  await tester.addPlace();
  await tester.addDevice({'Next test due': daysAway(-3)});
  await expect(tester.button('Archive')).toHaveCount(0);
  await tester.tap('More actions');
  await tester.tap('Archive');
  await tester.sees('Archive an overdue device?');
  await tester.tap('Cancel');
  await tester.sees('3 days overdue');
  await tester.tap('Archive');
  await tester.tap('Archive', tester.sheet);
  await expect(tester.button('Restore')).toBeVisible();
  await tester.home();
  await tester.tap('Search');
  await page.keyboard.type('a-4471');
  await tester.sees('The only match is archived');
  await tester.open('A4471');
  await expect(tester.button('Restore')).toBeVisible();
});
