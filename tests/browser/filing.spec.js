import {confirmSignUp} from '../support/mailedLinks.js';
import {aDevice, aReport} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

const moreDevices = (world, count) =>
  Array.from({length: count}, (_, place) =>
    aDevice({
      siteId: world.site.id,
      serial: `B${place + 10}`,
      locationDesc: `Room ${place + 10}`,
    }),
  );

const asEdits = (type, records) => records.map(record => ({type, record}));

const withReports = count => world => {
  const devices = moreDevices(world, count);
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
  await tester.sees('once you have confirmed your own address');
  await confirmSignUp(smtp);
  await tester.page.reload();
  await tester.sees('Authority has it');
  await tester.tap('Email');
  await expect(chip(/^Authority.*has it/)).not.toBeChecked();
  await expect(chip(/^Customer/)).toBeChecked();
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
