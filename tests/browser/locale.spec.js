import {NOT_US} from '../support/usEnglish.js';
import {expect, test} from './fixtures.js';

test.use({locale: 'en-US'});

test('an account made on a US phone is American, and its report stays so after Settings changes that', async ({
  tester,
  page,
}) => {
  await tester.signUp();
  await tester.tap('Settings');
  await tester.sees('License number');
  await tester.signInSeeded();
  await tester.startTest();
  await tester.confirmDates();
  await tester.enterReadings();
  await tester.open('More details');
  await tester.pick('PM');
  await tester.fill({'Time of test': ''});
  await tester.field('Time of test').pressSequentially('1201');
  await tester.complete();
  await tester.sees('12:01 PM');
  expect(await page.locator('body').innerText()).not.toMatch(NOT_US);
  const report = page.url();

  await tester.home();
  await tester.tap('Settings');
  await tester.pick('Elsewhere');
  await tester.sees('Licence number');
  await tester.tap('Back');
  await tester.sees(/^\d+ \w{3} \d{4}$/);
  await page.goto(report);
  await tester.sees('12:01 PM');
  await tester.sees('License number');
});
