import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEVICE_TYPES, terms} from '../../domain/index.js';
import {listMessages, previewFile} from '../support/importing.js';

const WARNING = 'warning';

/** What one more column gives for each of its cells: a value, a warning or 'problem'. Or a question's name. */
async function readColumn(heading, getValue, cells, choices) {
  const typeHeading = heading === 'Type' ? 'Other' : 'Type';
  const {devices, questions, warnings} = await previewFile(
    [
      `Customer\tSerial\t${typeHeading}\t${heading}`,
      ...cells.map((cell, at) => `Firm ${at}\tS${at}\tRPZ\t${cell}`),
    ],
    choices,
  );
  return (
    questions[0]?.name ??
    cells.map((cell, at) => {
      const found = devices.find(({row}) => row === at + 2);
      if (warnings.some(({row}) => row === at + 2)) {
        assert.ok(found.device.notes.endsWith(`: ${cell}`), found.device.notes);
        return WARNING;
      }
      return found ? getValue(found) : 'problem';
    })
  );
}

/** Takes `[expected, ...cells]` rows. */
async function assertColumn(heading, getValue, table) {
  assert.deepEqual(
    await readColumn(
      heading,
      getValue,
      table.flatMap(([, ...cells]) => cells),
    ),
    table.flatMap(([expected, ...cells]) => cells.map(() => expected)),
  );
}

const getDue = it => it.dueStatus.nextDue;
const getField = field => it => it.device[field];

const dates = (cells, choices, heading = 'Next due') =>
  readColumn(heading, getDue, cells, choices);
const sizes = (cells, heading = 'Size', choices) =>
  readColumn(heading, getField('sizeMm'), cells, choices);

test('a date is read in any spelling that has one meaning', () =>
  assertColumn('Next due', getDue, [
    [
      '2027-03-04',
      '2027-03-04',
      '2027/3/4',
      '20270304',
      '4 Mar 2027',
      '04-MAR-27',
    ],
    ['2027-03-04', 'March 4th, 2027', 'Thu, 4 March 2027', '4Mar27', '46450'],
    ['2027-03-04', '2027-03-04T00:00:00Z', "'2027-03-04"],
    ['2027-03-01', 'March 2027', 'Mar. 2027', '3/2027', '2027-03'],
    [null, 'n/a', 'Not Yet', 'TBD', '--', 'never'],
    [WARNING, '31/02/2027', '4/3', 'Mar 27', '2027', 'soon', '#REF!'],
  ]));

test('a date that cannot be true is a warning', async () => {
  await assertColumn('Next due', getDue, [
    ['2037-01-06', '2037-01-06'],
    ['2017-01-06', '2017-01-06'],
    [WARNING, '2037-01-07', '2017-01-05', '1900-01-01'],
  ]);
  await assertColumn('Last test', getDue, [
    ['2028-01-06', '2027-01-06'],
    [WARNING, '2027-01-07', '1970-01-01'],
  ]);
  await assertColumn('Installed', getField('installDate'), [
    ['1975-01-01', '1 Jan 75'],
    [WARNING, '1 Jan 28', '1900-01-01'],
  ]);
});

test('a due date that is not read gives way to the last test plus the interval', async () => {
  const {devices, withoutDue} = await previewFile([
    'Customer,Serial,Type,Last test,Frequency,Due,Status',
    'Acme,S1,RP,2026-03-04,2 years,2072-03-04,',
    'Acme,S2,RP,2026-03-04,,soon,',
    'Acme,S3,RP,,,soon,',
    'Acme,S4,RP,,,,Removed',
  ]);
  assert.deepEqual(devices.map(getDue), [
    '2028-03-04',
    '2027-03-04',
    null,
    null,
  ]);
  assert.equal(withoutDue, 1);
});

test('day and month order is what the dates agree on, and a stray one is a warning', async () => {
  assert.deepEqual(await dates(['03/04/27', '13.04.2027']), [
    '2027-04-03',
    '2027-04-13',
  ]);
  assert.deepEqual(await dates(['3/4/2027 9:00 AM', '4/13/2027']), [
    '2027-03-04',
    '2027-04-13',
  ]);
  assert.deepEqual(await dates(['04/04/2027']), ['2027-04-04']);
  assert.deepEqual(await dates(['3/4/2027'], {}, 'Due (mm/dd/yyyy)'), [
    '2027-03-04',
  ]);
  assert.deepEqual(
    await dates(['3/4/27', '3/14/27', '3/15/27', '3/16/27', '17/3/27']),
    ['2027-03-04', '2027-03-14', '2027-03-15', '2027-03-16', WARNING],
  );
});

test('the order is asked where dates disagree, or one cell alone would decide for many', async () => {
  const repeat = (cell, count) => Array(count).fill(cell);
  for (const cells of [
    ['03/04/2027'],
    ['13/04/2027', '04/13/2027'],
    [...repeat('4/13/27', 30), ...repeat('13/4/27', 8), '3/4/27'],
    ['3/1/27', '4/1/27', '30/1/27'],
    ['2/3/27', '2/4/27', '2/5/27', '2/6/27', '2/7/27', '30/1/27'],
  ]) {
    assert.equal(await dates(cells), 'dateOrder', cells.join());
  }
});

test('the tester’s order holds against the dates and the heading', async () => {
  assert.deepEqual(
    await dates(['3/4/2027', '4/13/2027'], {dateOrder: 'dmy'}, 'Due (m/d/y)'),
    ['2027-04-03', WARNING],
  );
});

test('a size’s unit comes from the cell, the heading, the column, or is asked', async () => {
  assert.deepEqual(
    await sizes([
      '25mm',
      'DN50',
      '3/4"',
      '1 1/4 in',
      '2½',
      '1,5',
      '.75',
      '22mm',
    ]),
    [25, 50, 20, 32, 65, 40, 20, WARNING],
  );
  assert.deepEqual(await sizes(['10', '1'], 'Size (mm)'), [10, WARNING]);
  assert.deepEqual(await sizes(['10'], 'Size, inches'), [250]);
  assert.deepEqual(await sizes(['10'], 'Size (mm)', {sizeUnit: 'inch'}), [250]);
  assert.deepEqual(await sizes(['10', '25']), [10, 25]);
  assert.deepEqual(await sizes(['10', '3/4']), [250, 20]);
  assert.deepEqual(await sizes(['2', '25']), [50, 25]);
  assert.equal(await sizes(['8', '10']), 'sizeUnit');
  assert.equal(await sizes(['8', '12', '25']), 'sizeUnit');
});

test('a type is known by its aliases, and never guessed', () =>
  assertColumn('Type', getField('type'), [
    [
      'RPZ',
      'rp',
      'R.P.Z.',
      'RPBA',
      'Reduced Pressure Zone Assembly',
      'RPZ (reduced pressure zone)',
    ],
    ['DC', 'DCV', 'dcva', 'Double check valve'],
    ['PVB', 'Pressure vacuum breaker'],
    [
      'SVB',
      'SPVB',
      'Spill-resistant',
      'Spill resistant pressure vacuum breaker',
    ],
    ['DCDA', 'DCDA', 'BF-DCDA', 'Double check detector assembly', 'DDC'],
    ['RPDA', 'rpda', 'RPDA (reduced pressure detector)'],
    ['DCDA2', 'DCDA-II', 'DCDA (Type II)', 'Type 2 double check detector'],
    ['RPDA2', 'RPDA Type II', 'RPDA - II'],
    ['OTHER', 'Dual check'],
    ...DEVICE_TYPES.map(type => [
      type,
      type,
      terms.deviceTypes[type],
      terms.shortDeviceTypes[type],
    ]),
    [
      'problem',
      'RP Type II',
      'Single check (non-testable)',
      'RP/DC',
      'DCDA bypass',
      '()',
      'n/a',
    ],
  ]));

test('a frequency gives the months between tests', async () => {
  const getMonths = getField('intervalMonths');
  await assertColumn('Testing Frequency', getMonths, [
    [12, 'Annually', 'yearly', '1', '12', '1 yr', ''],
    [24, 'Every 2 years', 'Biennial', '24 months', '2-yearly'],
    [6, 'Semi-Annually', '6 mo', '6'],
    [WARNING, 'Biannual', '2', '0', '365', 'as needed'],
  ]);
  await assertColumn('Test interval (months)', getMonths, [
    [1, '1'],
    [2, '2'],
  ]);
  await assertColumn('Frequency (years)', getMonths, [
    [24, '2'],
    [WARNING, '12'],
  ]);
});

test('a result and a status are read by their words', async () => {
  await assertColumn('Result', it => it.dueStatus.lastResult, [
    ['pass', 'PASSED.', 'P', 'Pass after repair'],
    ['fail', 'Failed', 'f'],
    [null, 'Not tested'],
    [WARNING, 'No access'],
  ]);
  await assertColumn('Status', getField('archived'), [
    [false, 'Active', 'In service', 'Overdue', ''],
    [true, 'Removed', 'inactive', 'Out of service'],
    [WARNING, 'Winterised'],
  ]);
  await assertColumn('Result', getField('archived'), [[true, 'Removed']]);
  await assertColumn('Active', getField('archived'), [
    [false, 'Y'],
    [true, 'No'],
  ]);
  await assertColumn('Status', it => it.dueStatus.lastResult, [
    ['pass', 'Pass'],
    ['fail', 'Fail'],
    [null, 'Active', 'Active', 'Active'],
  ]);
});

test('an email cell may hold several addresses, or a name beside one', () =>
  assertColumn(
    'Email',
    ({customer}) => [customer.email, ...customer.otherEmails].join(),
    [
      [
        'a@x.example,b@x.example',
        'a@x.example; b@x.example',
        'a@x.example, A@X.example / b@x.example',
      ],
      [
        'a@x.example',
        'Front desk <a@x.example>',
        'a@x.example (Dana)',
        'mailto:a@x.example',
      ],
      ["o'neil@x.example", "o'neil@x.example."],
      ['', 'none', 'No email'],
      [WARNING, 'ask at the counter', 'a@x', 'a@x.example; b@'],
    ],
  ));

test('a bypass is read for a detector, and noted for any other type', async () => {
  const {devices, warnings} = await previewFile([
    'Customer,Type,Serial,Serial (bypass),Bypass Manufacturer,By-pass size',
    'Acme,DCDA,S1,B1,Ames,3/4',
    'Acme,DC,S2,B2,n/a,',
  ]);
  assert.deepEqual(
    devices.map(({device}) => [device.bypass, device.notes]),
    [
      [{make: 'Ames', model: '', serial: 'B1', sizeMm: 20}, ''],
      [null, 'Bypass serial number: B2'],
    ],
  );
  assert.match(listMessages(warnings).join(), /^3 Bypass serial number “B2”/);
});

test('only a row with no usable customer, serial or type is left out', async () => {
  const {devices, problems, warnings} = await previewFile([
    'Customer,Serial,Type,Make',
    `Acme,1,RP,${'x'.repeat(201)}`,
    ',2,RP,',
    'Acme, Inc,3,RP,Watts',
    'Acme,#REF!,RP,',
    'Acme,,RP,',
    'Acme,unknown,RP,n/a',
    'Acme,N/A,RP,',
    'Acme,N/A,Air gap,',
  ]);
  assert.deepEqual(
    devices.map(({device}) => [device.serial, device.make]),
    [
      ['1', ''],
      ['unknown', ''],
      ['N/A', ''],
      ['', ''],
    ],
  );
  assert.match(
    listMessages(warnings).join(),
    /^2 Make “x+”: use 200 characters/,
  );
  assert.match(
    listMessages(problems).join('|'),
    /^3 Customer is blank\|4 It has more cells.*\|5 .*spreadsheet.*\|6 Serial number is blank$/,
  );
});

test('the columns that hold data and are not used are named, and can go into the notes', async () => {
  const file = [
    'Customer,Serial,Type,Route,Empty,,Notes',
    'Acme,S1,RP,West,n/a,Key 7,Under the stairs',
    'Acme,S2,RP,,,,',
  ];
  const {unused} = await previewFile(file);
  assert.deepEqual(
    unused.map(it => it.name),
    ['Route', 'Column 6'],
  );
  const {records} = await previewFile(file, {
    toNotes: unused.map(it => it.place),
  });
  assert.deepEqual(
    records.device.map(it => it.notes),
    ['Under the stairs\nRoute: West\nColumn 6: Key 7', ''],
  );
});

test('“Jun-30” is asked about, since it may end in a day or a year', async () => {
  const cells = ['Jun-30', '2027-05-01'];
  assert.equal(await dates(cells), 'shortDates');
  assert.deepEqual(await dates(cells, {shortDates: 'year'}), [
    '2030-06-01',
    '2027-05-01',
  ]);
  assert.deepEqual(await dates(cells, {shortDates: 'day'}), [
    WARNING,
    '2027-05-01',
  ]);
  await assertColumn('Installed', getField('installDate'), [
    ['1998-06-01', 'Jun-98'],
  ]);
});

test('each unknown type or result word is asked once, and its answer holds for every row', async () => {
  const file = [
    'Customer,Serial,Type,Result,Status',
    'Acme,S1,Unit 7X,Faild,',
    'Acme,S2,UNIT  7x,Pass,Gone',
    'Acme,S3,Foot valve,,faild',
    'Acme,S4,Dual check,,',
  ];
  const {unknownWords, problems} = await previewFile(file);
  assert.deepEqual(
    unknownWords.map(it => `${it.topic} ${it.text}`),
    ['type Unit 7X', 'result Faild', 'result Gone', 'type Foot valve'],
  );
  assert.equal(problems.length, 3);
  const answers = ['DC', 'fail', 'removed', 'OTHER'];
  const {devices, warnings} = await previewFile(file, {
    meanings: Object.fromEntries(
      unknownWords.map((it, at) => [it.key, answers[at]]),
    ),
  });
  assert.deepEqual(warnings, []);
  assert.deepEqual(
    devices.map(({device, dueStatus}) => [
      device.type,
      device.typeName,
      dueStatus.lastResult,
      device.archived,
    ]),
    [
      ['DC', '', 'fail', false],
      ['DC', '', 'pass', true],
      ['OTHER', 'Foot valve', 'fail', false],
      ['OTHER', 'Dual check', null, false],
    ],
  );
});

test('a hazard that is no rating is what the device protects', () =>
  assertColumn('Hazard', ({device}) => `${device.hazard} ${device.protects}`, [
    ['high ', 'High', 'Severe', 'Hi'],
    ['null Lawn', 'Lawn'],
    ['null Health clinic', 'Health clinic'],
    [WARNING, 'Hgih', 'Meduim risk', 'Loww', 'Helth', 'High - irrigation'],
    ['null Irrigation', 'Irrigation'],
    [WARNING, '3', '#REF!'],
  ]));
