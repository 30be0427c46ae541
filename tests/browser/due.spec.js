import {formatShortDay} from '../../domain/index.js';
import {aCustomer, aDevice, aReport, aSite} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway, today} from './tester.js';

const dueIn = days => ({
  enteredDue: {dueOn: daysAway(days), enteredOn: daysAway(-60)},
});
const short = days => formatShortDay(daysAway(days), today());

test('from Home, texting a due customer and booking the visit takes four taps', async ({
  page,
  tester,
}) => {
  await page.addInitScript(() => {
    window.open = url => (window.opened = url);
  });
  await tester.signInSeeded({
    customer: {contactName: 'Dana', phone: '555-010-2200 / 555-010-2201'},
    device: dueIn(5),
  });
  tester.taps = 0;
  await tester.tap('Due in 30 days: 1');
  await tester.open(/^Harbor Laundry/);
  await tester.tap('Text');
  await tester.sees(`Texted ${short(0)}`);
  await tester.pick('Today');
  await tester.sees(`Booked ${short(0)}`);
  expect(tester.taps).toBe(4);
  expect(decodeURIComponent(await page.evaluate(() => window.opened))).toMatch(
    /^sms:5550102200\?&body=Hello, the backflow prevention device at 14 Dock St is due for testing on .* Sample Tester\n\nTo stop these notices, reply “No notices”\.$/,
  );

  await tester.tap('Back');
  await tester.sees(`Booked ${short(0)}`);
  await page.getByRole('checkbox', {name: 'Not booked', exact: true}).click();
  await tester.sees('No devices match');
  await tester.tap('Back');
  await tester.open(/^Harbor Laundry/);
  await tester.tap('Test RPZ · A4471');
  await tester.recordPass();
  await tester.home();
  await tester.sees('1 of 1 done');
});

const addHouses = () =>
  Array.from({length: 16}, (_, n) => {
    const customer = aCustomer({name: `Owner ${n}`});
    const site = aSite({customerId: customer.id, address: `${n + 1} Ash St`});
    const device = aDevice({siteId: site.id, ...dueIn(5)});
    return Object.entries({customer, site, device}).map(([type, record]) => ({
      type,
      record,
    }));
  }).flat();

test('booking 15 houses takes at most 20 taps from Home, and each report leads to the next', async ({
  page,
  tester,
}) => {
  await tester.signInSeeded({device: dueIn(5)}, addHouses);
  tester.taps = 0;
  await tester.tap('Due in 30 days: 17');
  await tester.tap('Choose several');
  for (let n = 0; n < 15; n++) {
    await tester.touch(page.getByRole('checkbox', {name: `Owner ${n},`}));
  }
  await tester.tap('Book 15 visits');
  await tester.pick('Today', tester.sheet);
  await tester.sees('That day is free');
  await tester.saveSheet({});
  expect(tester.taps).toBe(20);

  await tester.home();
  await tester.sees('0 of 15 done');
  await tester.open(/^Owner 0/);
  await tester.tap('Test RPZ · A4471');
  await tester.recordPass();
  await tester.sees('2 Ash St · Owner 1');
  await tester.tap('Next site');
  await tester.open(/^Booked/);
  await tester.sees('That day has 14 visits for 14 devices');
  await tester.saveSheet({'Time (optional)': '930', 'Note (optional)': 'Dog'});
  await tester.sees(`Booked ${short(0)}, 09:30`);
});

test('a site shows six devices with their notes, and whom an email goes to', async ({
  page,
  tester,
}) => {
  await page.setViewportSize({width: 390, height: 844});
  await tester.signInSeeded(
    {
      customer: {contactName: 'Dana', phone: '555-010-2200'},
      site: {
        contactName: 'Lee',
        contactEmail: 'lee@harbor.example',
        accessNotes: 'Gate 4411',
      },
      device: {locationDesc: 'Boiler', notes: 'Shut the pump off first'},
    },
    ({site}) =>
      [1, 2, 3, 4, 5].map(n => ({
        type: 'device',
        record: aDevice({
          siteId: site.id,
          locationDesc: `Room ${n}`,
          ...dueIn(5),
        }),
      })),
  );
  await tester.tap('Customers');
  await tester.open(/^Harbor Laundry/);
  await tester.open(/^14 Dock St/);
  await tester.sees('Lee · lee@harbor.example');
  await tester.sees('Shut the pump off first');
  await expect(page.getByRole('button', {name: /^Room 5/})).toBeInViewport({
    ratio: 1,
  });
  await tester.tap('Book visit');
  await tester.pick('Tomorrow', tester.sheet);
  await page.getByRole('checkbox', {name: /^Room 5/}).click();
  await tester.saveSheet({});
  await expect(page.getByRole('button', {name: /^Booked/})).toContainText(
    '5 devices',
  );
});

test('a due list shows five sites a screen, keeps a tested site in place, and starts a new order at the top', async ({
  page,
  tester,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  const addSites = ({site: first}) => [
    {
      type: 'device',
      record: aDevice({siteId: first.id, serial: 'LATE', ...dueIn(30)}),
    },
    ...Array.from({length: 40}, (_, n) => {
      const customer = aCustomer({name: `Customer ${n}`});
      const city = n % 2 ? 'Ashby' : 'Westfield';
      const site = aSite({customerId: customer.id, city});
      const device = aDevice({siteId: site.id, ...dueIn(n ? 10 : 0)});
      return Object.entries({customer, site, device}).map(([type, record]) => ({
        type,
        record,
      }));
    }).flat(),
  ];
  await tester.signInSeeded({device: dueIn(1)}, addSites);
  await tester.tap('Due in 30 days: 42');
  await tester.sees('42 devices at 41 sites');
  const rows = page.getByRole('button', {name: /\d devices?/});
  await expect(rows.nth(4)).toBeInViewport({ratio: 1});

  await tester.open(/^Harbor Laundry/);
  await tester.tap('Test RPZ · A4471');
  await tester.recordPass();
  await tester.tap('Back');
  await tester.tap('Back');
  await tester.sees('41 devices at 41 sites');
  await expect(rows.nth(1)).toHaveText(/^Harbor Laundry1 device/);

  await rows.nth(9).scrollIntoViewIfNeeded();
  await tester.pick('By suburb');
  await expect(page.getByRole('heading', {name: 'Ashby'})).toBeInViewport();
  await tester.fill({Search: 'customer 37'});
  await tester.sees('1 device at 1 site');
});

test('a failed device shows its retest deadline, and “Couldn’t test” goes into its history', async ({
  tester,
}) => {
  await tester.signInSeeded({}, world => [
    {
      type: 'report',
      record: aReport(world, {testDate: daysAway(-1), typed: {cv1: '4'}}),
    },
  ]);
  const deadline = `Failed ${short(-1)} · retest by ${short(13)}`;
  await tester.tap('Failed, needs retest: 1');
  await tester.open(deadline);
  await tester.tap('Book visit');
  await tester.pick('Today', tester.sheet);
  await tester.saveSheet({});
  await tester.tap('Couldn’t test');
  await tester.fill({Reason: 'Dog in the yard'});
  await tester.pick('Unsafe to reach', tester.sheet);
  await tester.pick('No access', tester.sheet);
  await tester.pick('In a week', tester.sheet);
  await tester.saveSheet({});
  await tester.sees(`Couldn’t test ${short(0)}`);
  await tester.open(/^RPZ · A4471/);
  await tester.sees('No access. Dog in the yard');
  await tester.sees(deadline);
  await tester.tap('Edit');
  await tester.sees('lists show its retest deadline');
  await tester.home();
  await tester.sees('1 couldn’t be tested');
  await tester.tap('Booked visits: 1');
  await tester.sees(`Booked ${short(7)}`);
});

test('with large text, a due row shows its customer’s whole name', async ({
  page,
  tester,
}) => {
  await tester.setTextSize(200);
  await tester.signInSeeded({device: dueIn(5)});
  await tester.tap('Due in 30 days: 1');
  const hidden = await tester
    .text('Harbor Laundry')
    .evaluate(name => name.scrollWidth - name.clientWidth);
  expect(hidden).toBe(0);
});

test('Home and Settings say when no reminder can come', async ({
  page,
  tester,
}) => {
  await tester.signInSeeded({device: dueIn(5)});
  await tester.sees('No reminder can reach you here');
  await tester.tap('Settings');
  await tester.sees('The daily email starts once you confirm your address');

  await page.route('**/session', async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({json: {...json, canMail: false}});
  });
  await page.reload();
  await tester.sees('so there is no daily email');
  await expect(
    page.getByRole('checkbox', {name: 'Email me what is due'}),
  ).toHaveCount(0);
});
