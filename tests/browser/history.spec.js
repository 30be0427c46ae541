import {aReport} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {monthsAway, today} from './tester.js';

const withReport = typed => world => [
  {
    type: 'report',
    record: aReport(world, {
      testDate: today(),
      gaugeCertDate: world.gauge.lastCalibrated,
      typed,
    }),
  },
];

test('a failed device stays on Home until its retest, which shows both readings', async ({
  tester,
}) => {
  await tester.signInSeeded({}, withReport({cv1: '4.2'}));
  await tester.tap('Failed, needs retest: 1');
  await tester.open('Harbor Laundry');
  await tester.open(/^RPZ · A4471/);
  await tester.open(/\d{8}-/);
  await tester.open('Repair and retest');
  await tester.tap('Cleaned');
  await tester.recordPass();
  await tester.sees(/^Before repair: /);
  await tester.sees('Held at 4.2 psid');
  await tester.sees('Held at 6.0 psid');
  await tester.tap('Home');
  await expect(tester.button('Settings')).toBeVisible();
  await expect(tester.button('Failed, needs retest: 1')).toHaveCount(0);
});

test('a correction replaces a locked report, and both stay', async ({
  tester,
}) => {
  const {device} = await tester.signInSeeded({}, withReport());
  await tester.page.goto(`${tester.url}/devices/${device.id}`);
  await tester.open(/\d{8}-/);
  await tester.tap('Correct this report');
  await expect(tester.reading('Check valve 1')).toHaveValue('6.0');
  await tester.reading('Check valve 1').fill('6.6');
  await tester.complete();
  await tester.sees('Corrects report');
  await tester.tap('Back');
  await tester.open('Replaced');
  await tester.sees('Held at 6.0 psid');
  await tester.tap('Open the correction');
  await tester.sees('Held at 6.6 psid');
});

test('a gauge’s mistyped date is not kept as a calibration, and a past one can be removed', async ({
  tester,
}) => {
  const lastCalibrated = monthsAway(-15);
  await tester.signInSeeded({
    gauge: {lastCalibrated, pastCalibrations: ['2020-03-04']},
  });
  await tester.tap('Gauges');
  await tester.open('G-1001');
  await tester.fill({'Last calibration date': monthsAway(-12)});
  await tester.tap('Save');
  await tester.sees('Choose one');
  await tester.pick('Recalibrated');
  await tester.tap('Remove 4 Mar 2020');
  await tester.tap('Save');
  await tester.open('G-1001');
  await expect(tester.text(/^Remove /)).toHaveCount(1);
  await tester.fill({'Last calibration date': today()});
  await tester.pick('It was wrong');
  await tester.tap('Save');
  await tester.sees('Mid-West 845 · G-1001');
  await tester.tap('Back');
  await tester.startTest();
  await tester.fill({'Test date': monthsAway(-1)});
  await tester.open(/^Confirm the gauge/);
  await tester.sees('Gauge out of calibration');
  await expect(tester.text(/^Certified /)).toHaveCSS(
    'color',
    'rgb(138, 83, 0)',
  );
});

test('after a site’s last device, Next device opens the picker, with Home behind it', async ({
  tester,
}) => {
  await tester.signInSeeded();
  await tester.startTest();
  await tester.recordPass();
  await tester.tap('Next device');
  await expect(tester.page).toHaveURL(/new-test/);
  await tester.tap('Back');
  await expect(tester.button('Settings')).toBeVisible();
});

test('with large text, a report’s title and number are whole', async ({
  page,
  tester,
}) => {
  await tester.setTextSize(200);
  await page.setViewportSize({width: 360, height: 740});
  await tester.signInSeeded({}, withReport({cv1: '4.2'}));
  await tester.tap('Failed, needs retest: 1');
  await tester.open('Harbor Laundry');
  await tester.open(/^RPZ · A4471/);
  await tester.open(/\d{8}-/);
  await expect(tester.button('Repair and retest')).toBeVisible();
  const hidden = await page
    .getByRole('heading', {name: 'Report', exact: true})
    .evaluate(title =>
      [...title.parentElement.children].map(
        line =>
          line.scrollWidth -
          line.clientWidth +
          line.scrollHeight -
          line.clientHeight,
      ),
    );
  expect(hidden).toEqual([0, 0]);
});
