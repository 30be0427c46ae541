import {confirmSignUp} from '../support/mailedLinks.js';
import {aCustomer, aDevice, aReport, aSite} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

const moreDevices = (world, count, fields) =>
  Array.from({length: count}, (_, place) =>
    aDevice({
      siteId: world.site.id,
      serial: `B${place + 10}`,
      locationDesc: `Room ${place + 10}`,
      ...fields,
    }),
  );

const asEdits = (type, records) => records.map(record => ({type, record}));

const withReports = (count, fields) => world => {
  const devices = moreDevices(world, count, fields);
  const reports = devices.map((device, place) =>
    aReport({...world, device}, {testDate: daysAway(-3 * place - 1)}),
  );
  return [...asEdits('device', devices), ...asEdits('report', reports)];
};

test('21 devices are tested and their reports sent to both parties in at most 145 taps', async ({
  tester,
  smtp,
}) => {
  await tester.signInSeeded({device: {locationDesc: 'Basement'}}, world =>
    asEdits('device', moreDevices(world, 20)),
  );
  await confirmSignUp(smtp);
  tester.taps = 0;
  await tester.startTest();
  for (let done = 1; done <= 21; done++) {
    await tester.recordPass();
    if (done < 21) {
      await tester.tap('Next device');
    }
  }
  await tester.open('Email 21 reports');
  await tester.tap('Send');
  await tester.sees('Authority has it');
  expect(tester.taps).toBeLessThanOrEqual(145);
  expect(
    smtp.received
      .slice(1)
      .map(mail => [...mail.recipients, mail.attachments.length]),
  ).toEqual([
    ['office@harbor.example', 21],
    ['backflow@water.example', 21],
  ]);
});

test('reports for an authority with only a portal are marked filed together', async ({
  tester,
}) => {
  await tester.signInSeeded(
    {authority: {reportEmail: null, filingDays: 5}},
    withReports(3),
  );
  await tester.tap('To file: 3');
  await tester.sees('2 days late');
  await tester.open('Eastport Water');
  await expect(tester.text('Not filed')).toHaveCount(0);
  await tester.tap('Choose all');
  await tester.touch(tester.page.getByRole('checkbox', {name: 'RPZ · B10'}));
  await tester.tap('Mark filed');
  await tester.fill({'Confirmation number': 'EW-8841'});
  await tester.tap('Mark filed', tester.sheet);
  await tester.sees('4 days left');
  await expect(tester.text('RPZ · B11')).toHaveCount(0);
  await tester.home();
  await expect(tester.button('To file: 1')).toBeVisible();
  await tester.tap('Reports');
  await tester.fill({Search: 'b12'});
  await expect(tester.text('Not filed')).toHaveCount(0);
  await tester.open('B12');
  await tester.sees('EW-8841');
  await tester.tap('Withdraw this report');
  await tester.fill({Reason: 'Wrong device'});
  await tester.tap('Withdraw', tester.sheet);
  await tester.tap('Mark told');
  await tester.sees('You have told Eastport Water');
});

test('a first email waits for the address to be confirmed, and whoever has it is not ticked again', async ({
  tester,
  smtp,
}) => {
  await tester.signInSeeded({}, withReports(1));
  await tester.tap('Reports');
  await tester.open('B10');
  await tester.tap('Email');
  const chip = name => tester.page.getByRole('checkbox', {name});
  await tester.touch(chip(/^Customer/));
  await tester.tap('Send');
  await tester.sees('Waiting for you to confirm your own address');
  await confirmSignUp(smtp);
  await tester.page.reload();
  await tester.sees('Authority has it');
  await tester.tap('Email');
  await expect(chip(/^Authority.*has it/)).not.toBeChecked();
  await expect(chip(/^Customer/)).toBeChecked();
  await tester.sees('This report is not signed');
});

test('withdrawing cancels a waiting email, and nobody is then ticked for the report', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded({}, withReports(1));
  await tester.tap('Reports');
  await tester.open('B10');
  await tester.tap('Email');
  await tester.tap('Send');
  await tester.tap('Withdraw this report');
  await tester.sees('That will be cancelled');
  await tester.fill({Reason: 'Wrong device'});
  await tester.tap('Withdraw', tester.sheet);
  await tester.sees('Cancelled', {exact: true});
  await expect(tester.button('Mark filed')).toHaveCount(0);
  await tester.tap('Email');
  await expect(tester.sheet.getByText(/^Withdrawn on/)).toBeVisible();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(0);
});

test('a day of 15 houses goes out in at most 4 taps, and a fixed address is offered its report again', async ({
  tester,
  smtp,
}) => {
  const addresses = Array.from(
    {length: 14},
    (_, place) => `owner${place}@home.example`,
  );
  await tester.signInSeeded({}, world =>
    [...addresses, null].flatMap((email, place) => {
      const customer = aCustomer({name: `Owner ${place + 10}`, email});
      const site = aSite({customerId: customer.id});
      const device = aDevice({siteId: site.id});
      const report = aReport(
        {...world, customer, site, device, authority: null},
        {testDate: daysAway(0)},
      );
      return Object.entries({customer, site, device, report}).map(
        ([type, record]) => ({type, record}),
      );
    }),
  );
  await confirmSignUp(smtp);
  const listMailed = () => smtp.received.slice(1).flatMap(it => it.recipients);
  tester.taps = 0;
  await tester.tap('Reports');
  await tester.tap('Email unsent reports');
  await tester.sees('No email address for Owner 24.');
  await tester.tap('Send');
  expect(tester.taps).toBeLessThanOrEqual(4);
  await expect.poll(() => listMailed().sort()).toEqual(addresses.sort());
  await tester.tap('Email unsent reports');
  await tester.sees('Nobody to email');
  await tester.tap('OK');

  await tester.home();
  await tester.tap('Customers');
  await tester.open('Owner 10');
  await tester.tap('Edit');
  await tester.fill({Email: 'fixed@home.example'});
  await tester.tap('Save');
  await tester.tap('Send again');
  await expect
    .poll(() => listMailed().slice(14))
    .toEqual(['fixed@home.example']);
});

test('once an authority’s reports are queued, Email all offers no Send', async ({
  tester,
}) => {
  await tester.signInSeeded({}, withReports(1));
  await tester.tap('To file: 1');
  await tester.open('Eastport Water');
  await tester.tap('Email all');
  await tester.tap('Send');
  await tester.sees('Authority: queued');
  await tester.tap('Email all');
  await tester.sees('already sent or queued');
});

test('after a restart, Mark filed takes only the report that was shared', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded({}, withReports(3));
  await tester.tap('To file: 3');
  await tester.open('Eastport Water');
  await tester.touch(page.getByRole('checkbox', {name: 'RPZ · B11'}));
  await Promise.all([page.waitForEvent('download'), tester.tap(/^Share/)]);
  await page.reload();
  await tester.tap('Mark filed');
  await tester.tap('Mark filed', tester.sheet);
  await expect(tester.text('RPZ · B11')).toHaveCount(0);
  await expect(
    page.getByRole('checkbox', {name: /^RPZ/, checked: false}),
  ).toHaveCount(2);
});

test('a portal’s values are on one desk screen, a tap copies one, and the next report follows', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded(
    {authority: {reportEmail: null}},
    withReports(2, {
      type: 'RPDA',
      bypass: {make: 'Watts', model: '009', serial: 'BY-1', sizeMm: 20},
    }),
  );
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({width: 1280, height: 720});
  await tester.tap('To file: 2');
  await tester.open('Eastport Water');
  await tester.tap('Copy to portal');
  await expect(tester.button(/^Gauge certification date/)).toBeInViewport({
    ratio: 1,
  });
  await tester.tap(/^Serial number/);
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('B11');
  await tester.fill({'Confirmation number': '1'.repeat(201)});
  await tester.tap('Mark filed and next');
  await tester.sees('200 characters');
  await tester.fill({'Confirmation number': 'EW-1'});
  await tester.field('Confirmation number').press('Enter');
  await tester.sees('Report 2 of 2');
  await tester.tap('Mark filed and next');
  await tester.sees('Nothing to file');
});
