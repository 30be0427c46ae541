import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DEVICE_TYPES, isInspected, setAppLocale} from 'domain/index';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import Papa from 'papaparse';
import {saveDevice} from 'services/records/entry/devices';
import {newWithdrawal, saveWithdrawal} from 'services/records/reports/reports';
import {saveRecord} from 'services/storage/edits';
import {
  exportDevices,
  exportReports,
} from 'services/records/spreadsheets/exporting';
import {importInto, listLiving} from '../support/importedAccount.js';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {SEEDED} from '../support/random.js';
import {aDevice, aReport} from '../support/samples.js';
import {NOT_US} from '../support/usEnglish.js';

/** An export's rows, each with the cells under some headings. */
function readCells(csv, ...headings) {
  const {data} = Papa.parse(csv, {header: true, skipEmptyLines: true});
  return data.map(row => headings.map(heading => row[heading]));
}

const RISKY = [
  ...['=1+1', '+64 9 555', '-x', '@a', "'=a", "'", '="7"', 'a,"b"', '株式会社'],
  ...[
    '00123',
    '1E5',
    '1.2E+11',
    '3-4',
    '123456789012345',
    'n/a',
    "'none",
    '#REF!',
  ],
];

const text = fc.oneof(
  fc.constantFrom(...RISKY),
  fc.stringMatching(/^[a-z0-9][ -~]{0,8}[a-z]$/),
);
const note = fc.oneof(text, fc.constant('two\nlines'));
const size = fc.constantFrom(8, 10, 300);

const fields = (names, others) =>
  fc.record(
    {
      ...Object.fromEntries(names.split(' ').map(name => [name, text])),
      ...others,
    },
    {noNullPrototype: true},
  );

const always = fc.constant;

const former = fields('reason', {since: always('2026-08-09')});

const worlds = fc.record({
  customer: fields('name contactName phone otherPhone', {
    former,
    address: note,
    notes: note,
    otherEmails: always(['b@x.example', 'c@x.example']),
  }),
  site: fields(
    'label address city region postcode accountNo contactName contactPhone',
    {
      accessNotes: note,
      former,
      contactEmail: always('site@x.example'),
    },
  ),
  authority: fields('name licenceNo', {
    fixedDueDates: fc.boolean(),
    repairDays: always(7),
    filingDays: always(5),
    licenceExpiry: always('2030-03-01'),
  }),
  device: fields(
    'typeName make model serial locationDesc meterNo protects authorityRef accountNo',
    {
      type: always('DCDA'),
      bypass: fields('make model serial', {sizeMm: size}),
      notes: note,
      sizeMm: size,
      hazard: always('low'),
      installDate: always('2019-05-06'),
      intervalMonths: fc.constantFrom(1, 2, 24),
      importedTest: fc.constantFrom(
        {testDate: '2026-02-03', result: 'fail'},
        {testDate: '2026-02-03', result: 'fail', retestBy: '2026-02-05'},
      ),
      enteredDue: always({
        dueOn: '2027-03-04',
        enteredOn: '2027-01-01',
        knownTestIds: [],
      }),
      archived: fc.boolean(),
    },
  ),
});

const listWithoutIds = db =>
  listLiving(db)
    .filter(({type}) => !['tester', 'gauge'].includes(type))
    .map(({record}) =>
      JSON.parse(
        JSON.stringify(record, (key, value) =>
          /^id$|Id$|^entered(On|At)|importKey|mergedInto/.test(key)
            ? undefined
            : value,
        ),
      ),
    );

test('the device export imports back whole, and no cell of it is a formula', async () => {
  await fc.assert(
    fc.asyncProperty(worlds, async world => {
      const [source, target] = [
        await openPhoneDatabase(),
        await openPhoneDatabase(),
      ];
      await storeWorld(source, world);
      const csv = await exportDevices(source);
      assert.deepEqual(
        Papa.parse(csv)
          .data.flat()
          .filter(cell => /^[=+\-@]|^0\d+$/.test(cell)),
        [],
      );
      const {unused, warnings} = await importInto(target, csv);
      assert.deepEqual([unused, warnings], [[], []]);
      assert.deepEqual(listWithoutIds(target), listWithoutIds(source));
      // A field that is added to a record has to be added here, and so to the export.
      for (const record of listWithoutIds(source)) {
        assert.deepEqual(
          Object.keys(record).filter(key => [null, ''].includes(record[key])),
          [],
        );
      }
    }),
    {...SEEDED, numRuns: 30},
  );
});

test('the device export has the last test, and a replacement keeps its link', async () => {
  const [source, target] = [
    await openPhoneDatabase(),
    await openPhoneDatabase(),
  ];
  const world = await storeWorld(source);
  await saveRecord(source, 'report', aReport(world, {typed: {cv1: '4'}}));
  await saveDevice(
    source,
    aDevice({siteId: world.site.id, serial: 'B1', replacesId: world.device.id}),
  );
  const csv = await exportDevices(source);
  assert.deepEqual(
    readCells(
      csv,
      'Last test',
      'Last result',
      'Archived',
      'Replaces serial number',
    ),
    [
      ['2026-11-02', 'Fail', 'Yes', ''],
      ['', '', '', 'A4471'],
    ],
  );
  await importInto(target, csv);
  assert.equal(await exportDevices(target), csv);
});

test('a retest deadline is exported, and comes back though it counts from an earlier failure', async () => {
  const [source, target] = [
    await openPhoneDatabase(),
    await openPhoneDatabase(),
  ];
  const world = await storeWorld(source);
  for (const testDate of ['2026-11-02', '2026-11-09']) {
    await saveRecord(
      source,
      'report',
      aReport(world, {testDate, typed: {cv1: '4'}}),
    );
  }
  await importInto(target, await exportDevices(source));
  assert.deepEqual(
    readCells(await exportDevices(target), 'Last test', 'Retest by'),
    [['2026-11-09', '2026-11-16']],
  );
});

test('two devices with one serial at one address come back as two', async () => {
  const [source, target] = [
    await openPhoneDatabase(),
    await openPhoneDatabase(),
  ];
  const tested = (locationDesc, testDate) => ({
    locationDesc,
    importedTest: {testDate, result: 'pass'},
  });
  const {site} = await storeWorld(source, {
    device: tested('Pit', '2026-02-03'),
  });
  await saveDevice(
    source,
    aDevice({siteId: site.id, ...tested('Roof', '2026-05-06')}),
  );
  const csv = await exportDevices(source);
  assert.equal((await importInto(target, csv)).devices.length, 2);
  assert.equal(await exportDevices(target), csv);
});

test('devices are exported by customer, site and serial, with numbers in order', async () => {
  const db = await openPhoneDatabase();
  const rows = [
    ['acme', '9 Elm St', 'S2'],
    ['acme', '9 Elm St', 'S10'],
    ['acme', '10 Elm St', 'S1'],
    ['Acme Two', '1 Elm St', 'S3'],
    ['Élan', '1 Bay Ln', 'S4'],
    ['Fir', '1 Ash St', 'S5'],
  ];
  await importInto(db, [
    'Customer,Address,Serial,Type',
    ...rows.map(row => `${row},RP`).reverse(),
  ]);
  assert.deepEqual(
    readCells(
      await exportDevices(db),
      'Customer',
      'Street address',
      'Serial number',
    ),
    rows,
  );
});

test('the report export has each completed report as it was frozen, by date', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {
    device: {type: 'RPDA', bypass: {serial: 'B7'}},
  });
  const failed = aReport(world, {
    testDate: '2026-03-01',
    typed: {bypassCv1: '4,2'},
    repairs: '=HYPERLINK("x")',
  });
  const wrong = aReport(world, {testDate: '2026-01-01'});
  const correction = aReport(world, {
    testDate: '2026-03-02',
    replacesId: failed.id,
  });
  for (const report of [failed, wrong, correction]) {
    await saveRecord(db, 'report', report);
  }
  await saveRecord(db, 'withdrawal', {
    id: randomUUID(),
    deviceId: world.device.id,
    reportId: wrong.id,
    reason: 'Wrong device',
    withdrawnOn: '2026-01-02',
  });
  await saveDevice(db, {...world.device, serial: 'changed'});
  assert.deepEqual(
    readCells(
      await exportReports(db),
      ...[
        'Result',
        'Serial number',
        'Bypass serial number',
        'Bypass check valve 1',
      ],
      ...['Repairs made', 'Replaced', 'Withdrawn', 'Reason for withdrawal'],
    ),
    [
      ['Pass', 'A4471', 'B7', '6.2', '', '', 'Yes', 'Wrong device'],
      ['Fail', 'A4471', 'B7', '4.2', '\'=HYPERLINK("x")', 'Yes', '', ''],
      ['Pass', 'A4471', 'B7', '6.2', '', '', '', ''],
    ],
  );
});

test('an inspected device with no serial is exported with its report', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {device: {type: 'AG', serial: ''}});
  await saveRecord(db, 'report', aReport(world, {gap: '50', gapUnit: 'mm'}));
  assert.deepEqual(
    readCells(
      await exportReports(db),
      'Device type',
      'Result',
      'Measured gap',
      'Gauge',
    ),
    [['AG', 'Pass', '50 mm', '']],
  );
});

test('the report export says who has each report', async () => {
  const db = await openPhoneDatabase();
  const report = aReport(await storeWorld(db));
  await saveRecord(db, 'report', report);
  await saveRecord(db, 'filing', {
    id: report.id,
    reportId: report.id,
    filedOn: '2026-11-03',
    confirmation: 'C-17',
  });
  assert.deepEqual(
    readCells(
      await exportReports(db),
      'Customer has it',
      'Authority has it',
      'Filed on',
      'Confirmation number',
    ),
    [['No', 'Filed', '2026-11-03', 'C-17']],
  );
  await saveWithdrawal(db, {
    ...newWithdrawal(report),
    reason: 'The wrong device',
  });
  assert.deepEqual(
    readCells(await exportReports(db), 'Customer has it', 'Authority has it'),
    [['No', 'Got it before it was withdrawn']],
  );
});

test('a US export has US headings, and every type imports back whole in any locale', async t => {
  t.after(() => setAppLocale());
  const source = await openPhoneDatabase();
  const {site} = await storeWorld(source, {
    site: {region: 'MA'},
    device: {installDate: '2019-05-06'},
  });
  for (const type of [...DEVICE_TYPES, 'AG']) {
    const serial = isInspected(type) ? '' : `${type}-1`;
    const typeName = type === 'OTHER' ? 'Hose bib breaker' : '';
    await saveDevice(
      source,
      aDevice({siteId: site.id, type, typeName, serial}),
    );
  }
  setAppLocale('en-US');
  const csv = await exportDevices(source);
  assert.deepEqual(
    readCells(csv, 'City', 'State', 'Install date').filter(it => it[2]),
    [['Eastport', 'MA', '2019-05-06']],
  );
  assert.doesNotMatch(csv + (await exportReports(source)), NOT_US);
  for (const locale of ['en-US', 'en']) {
    setAppLocale(locale);
    const target = await openPhoneDatabase();
    await importInto(target, csv);
    const [got, wanted] = [target, source].map(db =>
      sortBy(listWithoutIds(db), 'type', 'serial'),
    );
    assert.deepEqual(got, wanted);
  }
});
