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

function addDuplicate(world) {
  const customer = aCustomer({
    name: 'Jones, Mary',
    email: null,
    phone: '555 0142',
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
