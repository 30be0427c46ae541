import {readFileSync} from 'node:fs';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

const FAILING = {
  'Check valve 1': '4,2',
  'Relief valve': '2.5',
  'Check valve 2': '1.4',
};

test('a passing repeat RPZ test takes 10 taps or fewer from Home', async ({
  tester,
  page,
}) => {
  await tester.reachTestForm();
  await tester.recordPass();
  await tester.tap('Home');
  tester.taps = 0;

  await tester.tap('New test');
  await tester.open('A4471');
  await tester.confirmDates();
  await tester.touch(tester.reading('Check valve 1'));
  await page.keyboard.type('6.4');
  await tester.pick('Closed tight', tester.card('Check valve 1'));
  await page.keyboard.type('2.6');
  await tester.tap('Next', tester.card('Relief valve'));
  await page.keyboard.type('1.5');
  await tester.pick('Closed tight', tester.card('Check valve 2'));
  await tester.complete();

  expect(tester.taps).toBe(9);
  for (const text of ['Result: Pass', '6.4 psi', '2.6 psi', '1.5 psi']) {
    await tester.sees(text);
  }
});

test('a reading tapped at the foot of the screen has its warning in view', async ({
  tester,
  page,
}) => {
  await tester.reachTestForm();
  await tester
    .reading('Check valve 1')
    .evaluate(input => input.scrollIntoView({block: 'end'}));
  await tester.reading('Check valve 1').tap();
  await page.keyboard.type('4');
  await expect(tester.text('Would fail')).toBeInViewport({ratio: 1});
});

test('a double tap on a mark does not mark the next valve', async ({
  tester,
  page,
}) => {
  await tester.reachTestForm({device: {type: 'Double check'}});
  // So that a slow machine still makes the two taps one.
  await page.clock.setFixedTime(Date.now());
  await tester.reading('Check valve 1').fill('2.2');
  await tester
    .card('Check valve 1')
    .getByRole('radio', {name: 'Closed tight'})
    .dblclick({delay: 80});
  await expect(tester.card('Check valve 1')).not.toBeInViewport({ratio: 0.5});
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(1);
});

for (const [type, readings] of Object.entries({
  'Double check': {'Check valve 1': '2.2', 'Check valve 2': '2.4'},
  PVB: {'Air inlet': '1.8', 'Check valve': '1.6'},
  SVB: {'Air inlet': '1.0', 'Check valve': '1.0'},
})) {
  test(`a ${type} has its own readings`, async ({tester, page}) => {
    await tester.reachTestForm({device: {type}});
    await expect(page.getByRole('group', {name: / reading$/})).toHaveCount(2);
    await tester.confirmDates();
    await tester.enterReadings(readings);
    await tester.complete();
    await tester.sees('Result: Pass');
  });
}

test('each warning shows as it is typed, and moves no control', async ({
  tester,
  page,
}) => {
  await tester.reachTestForm({calibrated: daysAway(-400)});
  const offsetOfOverride = () =>
    tester.text('Computed result').evaluate(async label => {
      await document.fonts.ready;
      const top = document
        .querySelector('[role=main]:has([role=group]) > div > div')
        .getBoundingClientRect().top;
      return label.getBoundingClientRect().top - top;
    });
  const resting = await offsetOfOverride();
  await tester.tap('Complete');
  await tester.sees('7 to fix');
  expect(await offsetOfOverride()).toBe(resting);
  await tester.confirmDates();
  for (const [valve, text, warning] of [
    ['Check valve 1', '4.99', 'Would fail: below 5.0 psi'],
    ['Check valve 1', '146', 'Check entry: 0 to 145 psi'],
    ['Check valve 1', '6.5.1', 'Check entry'],
    ['Check valve 1', '5.5', 'Mark closed tight or leaked'],
    ['Relief valve', '5.5', 'Check valve 1 is not above relief'],
    ['Relief valve', '25', 'Unusually high'],
  ]) {
    await tester.reading(valve).fill(text);
    await expect(tester.card(valve).locator('[aria-live]')).toContainText(
      warning,
    );
    expect(await offsetOfOverride(), warning).toBe(resting);
  }
  await page.getByRole('checkbox', {name: 'Did not open'}).click();
  await expect(tester.reading('Relief valve')).toHaveValue('');
  await tester.sees('Would fail: did not open');
});

test('a failed device stays on Home until its retest, which prints both readings', async ({
  tester,
  page,
}) => {
  await tester.reachTestForm();
  await tester.confirmDates();
  await tester.enterReadings(FAILING);
  await tester.complete({asked: true});
  await tester.tap('Home');
  await tester.tap('Failed, needs retest: 1');
  await tester.open('RPZ · A4471');
  await tester.open(/\d{8}-/);
  await tester.open('Repair and retest');
  await tester.sees('Before repair: 4.2 psi');
  await tester.tap('Cleaned');
  await tester.tap('New disc');
  await tester.pick(
    'Leaked',
    page.getByRole('radiogroup', {name: 'Shut-off valve 2'}),
  );
  await tester.confirmDates();
  await tester.enterReadings();
  await tester.complete({asked: true});

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tester.tap('Save a copy to print'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /Shut-off valve 2 leaked.*Before repair.*4\.2 psi.*After repair.*6\.0 psi.*Cleaned\. New disc\./s,
  );
  await tester.tap('Home');
  await expect(tester.button('Failed, needs retest: 0')).toBeVisible();
});

test('a correction replaces a locked report, and both stay', async ({
  tester,
}) => {
  await tester.reachTestForm();
  await tester.recordPass();
  await tester.tap('Correct this report');
  await expect(tester.reading('Check valve 1')).toHaveValue('6.0');
  await tester.reading('Check valve 1').fill('6.6');
  await tester.complete();
  await tester.sees('Corrects report');
  await tester.tap('Back');
  await tester.open('Replaced');
  await tester.sees('6.0 psi');
  await tester.tap('Open the correction');
  await tester.sees('6.6 psi');
});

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

test('an edited limit is the one used', async ({tester}) => {
  await tester.reachTestForm();
  await tester.home();
  await tester.tap('Settings');
  await tester.tap('Pass limits');
  await tester.pick('kPa');
  await tester.sees('34.5 kPa');
  await tester.tap('Edit RPZ limits');
  await tester.fill({'Check valve 1 (kPa)': '0'});
  await tester.tap('Save');
  await tester.sees('Enter a number above 0');
  await tester.saveSheet({'Check valve 1 (kPa)': '35'});
  await tester.home();
  await tester.tap('New test');
  await tester.open('A4471');
  await tester.reading('Check valve 1').fill('5');
  await tester.sees('Would fail: below 5.1 psi');
});

test.describe('in Auckland', () => {
  test.use({timezoneId: 'Pacific/Auckland'});

  test('case 2: "Today" at 08:00 on 15 March is 15 March on the form and the report', async ({
    tester,
    page,
  }) => {
    await page.clock.install({time: '2026-03-14T19:00:00Z'});
    await tester.reachTestForm({calibrated: '2026-01-10'});
    await tester.confirmDates();
    await expect(tester.field('Test date')).toHaveValue('2026-03-15');
    await tester.enterReadings();
    await tester.complete();
    await tester.sees('15 Mar 2026', {exact: true});
    await tester.sees('Due 15 Mar 2027');
  });
});
