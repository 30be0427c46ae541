import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

test.beforeEach(({tester}) => tester.signUp());

test('a bad entry is explained beside its field, and leaving asks first', async ({
  tester,
  page,
}) => {
  await tester.tap('Add customer');
  await tester.open(/^Contact details/);
  await tester.fill({Email: 'office@', 'Serial number': 'A4471'});
  await tester.tap('Save');
  await tester.sees('Fill this in');
  await tester.sees('Enter an address such as');
  await expect(tester.field('Customer name')).toBeFocused();
  await tester.tap('Back');
  await tester.tap('Keep editing');
  await page.goBack();
  await tester.tap('Keep editing');
  await expect(tester.field('Serial number')).toHaveValue('A4471');
  await tester.tap('Back');
  await tester.tap('Discard');
  await tester.sees('Add your first customer to begin');
});

test('a customer, a site and two devices are added with little typing', async ({
  tester,
}) => {
  await tester.tap('Customers');
  await tester.tap('Add customer');
  await tester.fill({
    'Customer name': 'Harbor Laundry',
    'Billing address': '14 Dock St, Eastport 02138',
  });
  await tester.tap('Save');
  await tester.tap('Add site');
  await tester.tap('Use billing address');
  await tester.tap('Add new');
  await tester.saveSheet({'Authority name': 'Eastport Water'});
  await expect(tester.button('Water authority: Eastport Water')).toBeVisible();
  await tester.tap('Save');
  await tester.sees('14 Dock St, Eastport 02138', {exact: true});

  await tester.tap('Add device');
  await tester.choose('Device type', 'PVB');
  await tester.choose('Size', '25 mm');
  await tester.fill({
    Make: 'Febco',
    Model: '765',
    'Serial number': '00123',
    'Next test due': daysAway(-3),
  });
  await tester.tap('Save and add another');
  await expect(tester.field('Serial number')).toHaveValue('');
  await expect(tester.field('Model')).toHaveValue('765');
  await expect(tester.button('Size: 25 mm (1")')).toBeVisible();
  await tester.fill({Make: 'Wat', 'Serial number': '00123'});
  await tester.sees('Another device has this serial number');
  await tester.choose('Makes', 'Febco');
  await expect(tester.field('Make')).toHaveValue('Febco');
  await tester.tap('Save');
  await tester.sees('No due date');
  await tester.tap('Back');
  await tester.sees('3 days overdue');
});

test('a like name is pointed out, a site moves, and only then can its customer go', async ({
  tester,
}) => {
  await tester.addPlace();
  await tester.home();
  await tester.tap('Customers');
  await tester.tap('Add customer');
  await tester.fill({'Customer name': 'HARBOR LAUNDRY Ltd'});
  await tester.sees('You may have this customer already');
  await tester.tap('Save');
  await tester.sees('No sites yet');
  await tester.tap('Back');

  await tester.open(/^Harbor Laundry/);
  await tester.tap('Edit');
  await tester.tap('Delete customer');
  await tester.sees('Remove or move the sites first');
  await tester.tap('OK');
  await tester.tap('Back');
  await tester.open('14 Dock St');
  await tester.tap('More actions');
  await tester.tap('Move to another customer');
  await tester.open(/Ltd/);
  await tester.tap('Move');
  await tester.sees('Water authority');
  await tester.tap('Back');
  await tester.tap('Edit');
  await tester.tap('Delete customer');
  await tester.tap('Delete');
  await expect(tester.page.getByRole('button', {name: /harbor/i})).toHaveText([
    /Ltd/,
  ]);
});

test('a tested device keeps its type, is replaced and not deleted, and can be restored', async ({
  tester,
}) => {
  await tester.setUp();
  await tester.addPlace();
  await tester.addDevice({serial: 'A1', 'Location on site': 'Pit'});
  await tester.tap('New test');
  await tester.recordPass();
  await tester.tap('Back');
  await tester.tap('Edit');
  await tester.sees('Earlier reports keep the type');
  await tester.tap('Delete device');
  await tester.sees('can only be archived');
  await tester.tap('OK');
  await tester.tap('Back');
  await tester.tap('More actions');
  await tester.tap('Replace');
  await expect(tester.field('Location on site')).toHaveValue('Pit');
  await tester.fill({'Serial number': 'B2'});
  await tester.tap('Save');
  await tester.sees('RPZ · B2');
  await tester.tap('New test');
  await tester.recordPass();
  await tester.sees('Replaces serial number');
  await tester.home();
  await tester.tap('Customers');
  await tester.pick('Archived');
  await tester.open('A1');
  await tester.tap('Restore');
  await tester.sees('RPZ · B2 took its place');
  await tester.tap('No, archive it');
  await expect(tester.button('New test')).toBeVisible();
  await tester.tap('Back');
  await tester.sees('RPZ · B2');
});
