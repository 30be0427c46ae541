import {
  aCustomer,
  aDevice,
  aReport,
  aSite,
  toEdits,
} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

const MARY = {customer: {name: 'Mary Jones'}};

function addDuplicate(world, fields) {
  const customer = aCustomer({
    name: 'Jones, Mary',
    email: null,
    phone: '555 0142',
    ...fields,
  });
  const site = aSite({customerId: customer.id, address: '14 Dock Street'});
  const duplicate = {
    ...world,
    customer,
    site,
    device: aDevice({siteId: site.id}),
  };
  return [
    ...toEdits(duplicate).slice(-3),
    {type: 'report', record: aReport(duplicate, {testDate: daysAway(-9)})},
  ];
}

test('a duplicate customer is merged within 8 taps of Home, and can then be taken off the lists', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded(MARY, addDuplicate);
  await tester.tap('Customers');
  await tester.open(/^Jones, Mary/);
  await tester.tap('More actions');
  await tester.tap('Merge');
  await tester.open(/^Mary Jones/);
  await tester.pick('Mary Jones');
  await tester.sees('Make these two devices one');
  await tester.tap('Merge');
  await tester.sees('Merged');
  expect(tester.taps).toBeLessThanOrEqual(8);
  await tester.sees('office@harbor.example');
  await tester.sees('555 0142');
  await tester.sees('1 device');

  await tester.tap('No longer a customer');
  await tester.pick('Closed');
  await tester.tap('Take off lists');
  await tester.sees(/^Since .*: Closed/);
  await tester.tap('Back');
  await expect(page.getByRole('button', {name: /Jones/})).toHaveCount(0);
  await tester.pick('Former');
  await tester.open(/^Mary Jones/);
  await tester.tap('Bring back');
  await tester.sees('1 device');
});

test('choosing the customer who is pointed out keeps what was typed', async ({
  tester,
}) => {
  await tester.signInSeeded(MARY);
  await tester.tap('New test');
  await tester.fill({Search: '555 0142'});
  await tester.tap('Add customer');
  await tester.fill({
    'Customer name': 'M Jones',
    'Street address': '14 Dock Street',
    'Serial number': 'B2',
  });
  await tester.pick('RPZ');
  await tester.open(/Same address/);
  await tester.sees('Adding to Mary Jones');
  await tester.tap('Save');
  await tester.sees('Test history');
  await tester.home();
  await tester.tap('Customers');
  await tester.open(/^Mary Jones/);
  await tester.sees('555 0142');
  await tester.sees('2 devices');
});

test('a pair is looked at in inches and told apart, a site offers the second phone, and a move off the lists warns', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded(
    {customer: {name: 'Mary Jones', phone: '555 0100', otherPhone: '555 0177'}},
    world =>
      addDuplicate(world, {former: {since: daysAway(-1), reason: 'Sold'}}),
  );
  await tester.tap('Customers');
  await tester.tap('Duplicates');
  await tester.open(/Same name/);
  await tester.sees('¾" (20 mm)');
  await tester.tap('Back');
  await tester.tap('Not the same');
  await tester.sees('No likely duplicates');
  await tester.tap('Back');
  await tester.open(/^Mary Jones/);
  await tester.open(/^14 Dock St/);
  await expect(page.getByRole('link', {name: '555 0177'})).toBeVisible();
  await tester.open(/A4471/);
  await tester.tap('More actions');
  await tester.tap('Move to another site');
  await tester.open(/No longer a customer/);
  await tester.sees('comes off your lists and reminders');
});
