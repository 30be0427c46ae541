import {csvOf, deviceRows, serialOf} from '../support/deviceList.js';
import {workbookOf} from '../support/workbook.js';
import {expect, test} from './fixtures.js';
import {today} from './tester.js';

test('1,500 devices are imported, and one is found by part of its serial and tested', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.setUp();
  const rows = deviceRows(1500, today());
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(csvOf(rows));
  await tester.tap('Import 1,500 devices');
  await tester.sees('1,500 devices imported');

  const serial = serialOf(rows.findLastIndex(row => row.includes('RPZ')) - 1);
  await tester.tap('New test');
  await tester.fill({Search: serial.slice(3)});
  await tester.open(serial);
  await tester.recordPass();
  await tester.sees(serial, {exact: true});

  await tester.page.goto(`${tester.url}/import`);
  await tester.chooseFile(workbookOf({Devices: rows}));
  await tester.sees('Devices already here');
  await tester.sees('1,500', {exact: true});
  await expect(
    tester.page.getByRole('button', {name: /^Import \d/}),
  ).toHaveCount(0);
});

test('a long list keeps only some rows on the page, and reads more as it scrolls', async ({
  tester,
  page,
}) => {
  await tester.signUp();
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(
    csvOf([
      ['Customer', 'Serial', 'Type'],
      ...Array.from({length: 150}, (_, n) => [`Firm ${1000 + n}`, n, 'RP']),
    ]),
  );
  await tester.tap('Import 150 devices');
  await tester.tap('Customers');
  await tester.text('Firm 1000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(tester.text('Firm 1149')).toBeVisible({timeout: 200});
  }).toPass({intervals: [50]});
  await expect(tester.text('Firm 1050')).toHaveCount(0);
});

test('the tester matches a column, settles the dates, and sees each problem', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(
    Buffer.from('Who,Serial,Type,Due\nAcme,1,RP,03/04/2030\nAcme,2,RPDA,\n'),
  );
  await tester.sees('Which column holds “Customer”?');
  await tester.choose('Customer', 'Who');
  await expect(tester.text('Which column holds')).toHaveCount(0);
  await tester.pick('Month first');
  await tester.sees('Due 4 Mar 2030');
  await tester.sees('Row 3');
  await tester.sees('“RPDA”: not supported');
  await tester.tap('Import 1 device');
  await tester.sees('1 device imported');
});
