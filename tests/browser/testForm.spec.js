import {aDevice, aReport} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway, monthsAway} from './tester.js';

const lastYearsTest = world => ({
  type: 'report',
  record: aReport(world, {testDate: monthsAway(-12)}),
});

/** Types where the form has put the cursor, and taps only what a tester has to. */
async function passInFlow(tester, [cv1, relief, cv2]) {
  const {keyboard} = tester.page;
  await tester.confirmDates();
  await keyboard.type(cv1);
  await tester.pick('Closed tight', tester.card('Check valve 1'));
  await keyboard.type(relief);
  await tester.tap('Next', tester.card('Relief valve'));
  await keyboard.type(cv2);
  await tester.pick('Closed tight', tester.card('Check valve 2'));
  await expect(tester.reading('Line pressure')).toBeFocused();
  for (const valve of ['Check valve 1', 'Relief valve', 'Check valve 2']) {
    await expect(tester.card(valve).getByRole('heading')).toBeInViewport({
      ratio: 1,
    });
    await expect(tester.card(valve).getByText(/^Min/)).toBeInViewport({
      ratio: 1,
    });
  }
  await expect(tester.text('Result: Pass')).toBeInViewport();
  await tester.complete();
  for (const text of [
    'Result: Pass',
    `${cv1} psi`,
    `${relief} psi`,
    `${cv2} psi`,
  ]) {
    await tester.sees(text);
  }
}

test('a passing repeat RPZ takes 7 taps from Home, and the next one at the site 6', async ({
  tester,
}) => {
  await tester.signInSeeded({}, world => {
    const device = aDevice({siteId: world.site.id, serial: 'B2'});
    return [
      {type: 'device', record: device},
      lastYearsTest(world),
      lastYearsTest({...world, device}),
    ];
  });
  await tester.page.setViewportSize({width: 390, height: 844});
  tester.taps = 0;
  await tester.startTest();
  await passInFlow(tester, ['6.4', '2.6', '1.5']);
  expect(tester.taps).toBe(7);

  tester.taps = 0;
  await tester.open(/^Next device/);
  await passInFlow(tester, ['7.1', '2.9', '1.7']);
  expect(tester.taps).toBe(6);
  await tester.sees('RPZ · B2');
});

test('a reading tapped at the foot of the screen has its warning in view', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded();
  await tester.startTest();
  await tester
    .reading('Relief valve')
    .evaluate(input => input.scrollIntoView({block: 'end'}));
  await tester.reading('Relief valve').tap();
  await page.keyboard.type('1');
  await expect(tester.text('Would fail')).toBeInViewport({ratio: 1});
});

test('in the room above a keypad, a double tap on a mark or on Next does not mark the next valve', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded({device: {type: 'RPDA'}});
  await tester.startTest();
  await page.setViewportSize({width: 390, height: 360});
  // So that on a slow machine too, no time passes between the taps.
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await tester.reading('Relief valve').fill('2.5');
  await tester
    .button('Next', tester.card('Relief valve'))
    .dblclick({delay: 80});
  await expect(tester.card('Relief valve')).not.toBeInViewport({ratio: 0.5});
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);

  await page.clock.setFixedTime(now + 1000);
  await page.keyboard.type('2.2');
  await tester
    .card('Check valve 2')
    .getByRole('radio', {name: 'Closed tight'})
    .dblclick({delay: 80});
  await expect(tester.card('Check valve 2')).not.toBeInViewport({ratio: 0.5});
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(1);
});

for (const [unit, steps] of Object.entries({
  psi: [
    ['Check valve 1', '4.99', 'Would fail: below 5.0 psi'],
    ['Check valve 1', '146', 'Check entry: 0 to 145 psi'],
    ['Check valve 1', '6.5.1', 'Check entry'],
    ['Check valve 1', '5.5', 'Mark closed tight or leaked'],
    ['Relief valve', '5.5', 'Would fail: not 3.0 psi below check valve 1'],
    ['Check valve 1', '1', 'Would fail'],
    ['Relief valve', '1.5', 'Check valve 1 is not above relief'],
    ['Check valve 2', '14', 'Did you mean 1.4?'],
    ['Line pressure', '0', 'Is 0 right?'],
  ],
  kPa: [
    ['Check valve 1', '34', 'Would fail: below 34.5 kPa'],
    ['Check valve 1', '1001', 'Check entry: 0 to 1000 kPa'],
    ['Check valve 1', '40', 'Mark closed tight or leaked'],
    ['Relief valve', '30', 'not 20.7 kPa below check valve 1'],
    ['Relief valve', '245.5', 'Did you mean 24.55?'],
    ['Check valve 1', '110', 'not 20.7 kPa above relief'],
  ],
})) {
  test(`each warning in ${unit} shows as it is typed, and moves no control`, async ({
    tester,
  }) => {
    await tester.signInSeeded(
      {tester: {unit}, gauge: {lastCalibrated: daysAway(-400)}},
      () => [
        {
          type: 'passOption',
          record: {
            id: 'RPZ',
            deviceType: 'RPZ',
            buffer: {value: 3, unit: 'psi'},
          },
        },
      ],
    );
    await tester.startTest();
    const measureForm = () =>
      tester.text('Result', {exact: true}).evaluate(async label => {
        await document.fonts.ready;
        const {top} = document
          .querySelector('[role=main]:has([role=group]) > div > div')
          .getBoundingClientRect();
        return label.getBoundingClientRect().top - top;
      });
    await tester.confirmDates();
    await expect(tester.text('Gauge out of calibration')).toBeInViewport();
    const resting = await measureForm();
    await tester.tap('Complete');
    await tester.sees('5 to fix');
    for (const [valve, text, warning] of steps) {
      await tester.reading(valve).fill(text);
      await expect(tester.card(valve).locator('[aria-live]')).toContainText(
        warning,
      );
      expect(await measureForm(), warning).toBe(resting);
    }
    await tester.tap('Relief valve mark');
    await tester.pick('Did not open');
    await tester.sees('Would fail: did not open');
    expect(await measureForm()).toBe(resting);
  });
}

test('a first test needs no visit to Settings', async ({tester}) => {
  await tester.signUp();
  await tester.addPlace();
  await tester.addDevice();
  await tester.tap('New test');
  await tester.pick('psi');
  await tester.enterReadings();
  await tester.tap('Add your name and licence');
  await tester.saveSheet({
    'Tester name': 'Sample Tester',
    'Licence number': 'BF-1',
  });
  await expect(tester.field('Gauge certification date')).toHaveCount(0);
  await tester.tap('Add new');
  await tester.saveSheet({
    'Serial number': 'G-7',
    'Last calibration date': daysAway(-9),
  });
  await tester.confirmDates();
  await tester.complete();
  await tester.sees('Sample Tester certifies');
  await tester.sees('G-7');
});

test('the header corrects the device in place, and the form says whose limits it uses', async ({
  tester,
}) => {
  await tester.signInSeeded({
    authority: {licenceNo: 'EW-88'},
    device: {meterNo: 'M-7', notes: 'Key at the desk'},
  });
  await tester.tap('Settings');
  await tester.tap('Pass limits');
  await tester.choose('Limits for', 'Eastport Water');
  await tester.tap('More types');
  await tester.tap('Edit DCDA-II limits');
  await tester.saveSheet({'Bypass check valve (psi)': '1.5'});
  await tester.home();
  await tester.startTest();
  for (const text of ['Meter M-7', 'Key at the desk', 'Licence EW-88']) {
    await tester.sees(text);
  }
  await expect(tester.text('Using the limits')).toHaveCount(0);
  await tester.reading('Check valve 1').fill('2.2');
  await tester.open(/Serial A4471/);
  await tester.open(/^Device type/);
  await tester.pick('More types');
  await tester.pick('DCDA-II (Type II double check detector)');
  await tester.saveSheet({'Serial number': 'A4417'});
  await tester.sees('DCDA-II · A4417');
  await tester.sees('Using the limits of Eastport Water');
  await expect(tester.card('Bypass check valve')).toContainText('Min 1.5 psi');
  await expect(tester.reading('Check valve 1')).toHaveValue('2.2');
});

test.describe('in Auckland', () => {
  test.use({timezoneId: 'Pacific/Auckland'});

  test('"Today" at 08:00 on 15 March is 15 March, and a wrong clock is pointed out', async ({
    tester,
    page,
  }) => {
    await page.clock.install({time: '2026-03-14T19:00:00Z'});
    await tester.signInSeeded({gauge: {lastCalibrated: '2026-01-10'}});
    await tester.startTest();
    await tester.sees('This phone’s date is 15 Mar 2026');
    await tester.confirmDates();
    await expect(tester.field('Test date')).toHaveValue('2026-03-15');
    await tester.enterReadings();
    await tester.tap('Complete');
    await expect(tester.sheet).toContainText(
      'This phone’s date is 15 Mar 2026',
    );
    await tester.tap('Complete report');
    await tester.sees('Locked', {exact: true});
    await tester.sees('15 Mar 2027');
  });
});
