import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {zipSync} from 'fflate';
import pick from 'lodash/pick.js';
import {
  matchColumns,
  MAX_ROWS,
  NOTHING_STORED,
  previewImport,
  readTables,
} from '../../domain/sheets/index.js';
import {newFolder, removeFolder, runCommand} from '../support/serverProcess.js';
import {workbookOf} from '../support/workbook.js';

const caseFile = name =>
  fileURLToPath(new URL(`cases/${name}`, import.meta.url));

async function preview(file, choices = {}) {
  const [table] = await readTables(
    typeof file === 'string' ? Buffer.from(file) : file,
  );
  return previewImport(table, choices, NOTHING_STORED, {
    today: '2027-01-06',
    newId: randomUUID,
  });
}

/** What one more column gives for each of its cells: the value, or 'problem'. */
async function column(heading, field, cells, choices) {
  const lines = cells.map(
    (cell, place) =>
      `Acme\tS${place}\t${heading === 'Type' ? '' : 'RPZ'}\t${cell}`,
  );
  const file = [
    `Customer\tSerial\t${heading === 'Type' ? 'Other' : 'Type'}\t${heading}`,
    ...lines,
  ].join('\n');
  const {added, questions} = await preview(file, choices);
  return (
    questions[0]?.name ??
    cells.map(
      (cell, place) =>
        (added.find(it => it.row === place + 2) ?? {[field]: 'problem'})[field],
    )
  );
}

const dates = (cells, choices) => column('Next due', 'nextDue', cells, choices);
const sizes = (cells, heading = 'Size', choices) =>
  column(heading, 'size', cells, choices);

for (const name of ['typed-by-hand', 'us-export']) {
  const expected = JSON.parse(readFileSync(caseFile(`${name}.expected.json`)));

  test(`check-import reads ${name}.csv`, async () => {
    const {code, stdout} = await runCommand([
      'check-import',
      caseFile(`${name}.csv`),
    ]);
    const {devices, problems} = JSON.parse(stdout);
    assert.equal(code, 0);
    assert.deepEqual(
      devices.map(device => pick(device, Object.keys(expected.devices[0]))),
      expected.devices,
    );
    assert.deepEqual(
      problems.map(({row}) => row),
      expected.problemRows,
    );
  });
}

test('check-import names the flag that answers a question', async t => {
  const folder = newFolder();
  t.after(() => removeFolder(folder));
  const file = `${folder}/list.csv`;
  writeFileSync(file, 'Who,Serial,Type,Size,Due\nAcme,1,RP,10,03/04/2027');
  const asked = await runCommand(['check-import', file]);
  assert.equal(asked.code, 1);
  assert.match(
    asked.stderr,
    /--column customer=HEADING.*“03\/04\/2027” \(row 2\).*--date-order.*--size-unit/s,
  );
  const {stdout} = await runCommand([
    'check-import',
    file,
    '--column',
    'customer=who',
    '--date-order',
    'mdy',
    '--size-unit',
    'inch',
  ]);
  assert.deepEqual(
    pick(JSON.parse(stdout).devices[0], ['customer', 'sizeMm', 'nextDue']),
    {customer: 'Acme', sizeMm: 250, nextDue: '2027-03-04'},
  );
});

const CLEAN =
  'Customer,Address,Serial,Type,Size,Last test\nCafé Élan,3 Wharf Rd,00123,RPZ,25,2026-02-23\nHill Dairy,80 Ridge Ln,77810,DC,50,2026-03-05\n';
const [HEAD, ...BODY] = CLEAN.trim().split('\n');

for (const [form, file] of Object.entries({
  semicolons: CLEAN.replaceAll(',', ';'),
  'tabs and CRLF': CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n'),
  'a byte order mark before a quoted heading': `\uFEFF"Customer"${CLEAN.slice(8)}`,
  'a sep line': `sep=|\n${CLEAN.replaceAll(',', '|')}`,
  'a title with commas over semicolons': `Register, north, 2026\n\n${CLEAN.replaceAll(',', ';')}`,
  'empty rows and repeated headings': [
    HEAD,
    '',
    BODY[0],
    ',,,,,',
    HEAD,
    '  ',
    BODY[1],
  ].join('\n'),
  'other headings': [
    'CLIENT NAME,site_address,Serial #,AssemblyType,DN,Date of last test',
    ...BODY,
  ].join('\n'),
  'numbering columns before the real ones': [
    `Customer No.,Site #,Test Number,${HEAD.replace('Customer', 'Customer Name')}`,
    ...BODY.map(row => `1041,2,3,${row}`),
  ].join('\n'),
  'no-break spaces and guarded text': CLEAN.replace('3 W', '3\u00a0W')
    .replace('00123', "'00123")
    .replace('77810', '="77810"'),
  XLSX: workbookOf({
    Notes: [
      ['Read', 'me', 'first'],
      ['a', 'b', 'c'],
    ],
    Devices: [
      ['Register'],
      [],
      HEAD.split(','),
      ['Café Élan', '3 Wharf Rd', '00123', 'RPZ', 25, new Date('2026-02-23')],
      ['Hill Dairy', '80 Ridge Ln', 77810, 'DC', 50, new Date('2026-03-05')],
    ],
  }),
})) {
  test(`a file with ${form} reads as the clean one does`, async () => {
    const {added, problems} = await preview(file);
    assert.deepEqual(problems, []);
    assert.deepEqual(
      added.map(it => [
        it.customer,
        it.address,
        it.serial,
        it.type,
        it.size,
        it.nextDue,
      ]),
      [
        ['Café Élan', '3 Wharf Rd', '00123', 'RPZ', 25, '2027-02-23'],
        ['Hill Dairy', '80 Ridge Ln', '77810', 'DC', 50, '2027-03-05'],
      ],
    );
  });
}

test('a date is read in any spelling that has one meaning', async () => {
  const spellings = [
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '4 Mar 2027',
    '04-MAR-27',
    'March 4th, 2027',
    'Thu, 4 March 2027',
    '4Mar27',
    '2027-03-04T00:00:00Z',
    '46450',
  ];
  assert.deepEqual(
    await dates(spellings),
    spellings.map(() => '2027-03-04'),
  );
  assert.deepEqual(
    await dates(['31/02/2027', 'March 2027', '4/3', 'soon', 'n/a', '1 Jan 98']),
    ['problem', 'problem', 'problem', 'problem', null, '1998-01-01'],
  );
});

test('day and month order comes from the column, or is asked', async () => {
  assert.deepEqual(await dates(['03/04/27', '13.04.2027']), [
    '2027-04-03',
    '2027-04-13',
  ]);
  assert.deepEqual(await dates(['3/4/2027 9:00 AM', '4/13/2027']), [
    '2027-03-04',
    '2027-04-13',
  ]);
  assert.deepEqual(await dates(['04/04/2027']), ['2027-04-04']);
  assert.equal(await dates(['03/04/2027']), 'dateOrder');
  assert.equal(await dates(['13/04/2027', '04/13/2027']), 'dateOrder');
  assert.deepEqual(
    await dates(['13/04/2027', '04/13/2027'], {dateOrder: 'dmy'}),
    ['2027-04-13', 'problem'],
  );
  assert.deepEqual(await column('Last test', 'nextDue', ['2027-01-07']), [
    'problem',
  ]);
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
    [25, 50, 20, 32, 65, 40, 20, 'problem'],
  );
  assert.deepEqual(await sizes(['10', '1'], 'Size (mm)'), [10, 'problem']);
  assert.deepEqual(await sizes(['10'], 'Size, inches'), [250]);
  assert.deepEqual(await sizes(['10', '25']), [10, 25]);
  assert.deepEqual(await sizes(['10', '3/4']), [250, 20]);
  assert.equal(await sizes(['8', '10']), 'sizeUnit');
  assert.equal(await sizes(['12', '25']), 'sizeUnit');
});

test('a type is known by its aliases, and never guessed', async () => {
  const types = {
    RPZ: [
      'rp',
      'R.P.Z.',
      'RPZD',
      'RPBA',
      'Reduced Pressure Zone Assembly',
      'RPZ (reduced pressure zone)',
    ],
    DC: ['DCV', 'dcva', 'Double check valve'],
    PVB: ['Pressure vacuum breaker'],
    SVB: ['SPVB', 'Spill-resistant', 'Spill resistant pressure vacuum breaker'],
    problem: [
      'RPDA',
      'DCDA',
      'Double check detector',
      'Dual check',
      'AVB',
      'Air gap',
      'RP/DC',
      '()',
    ],
  };
  for (const [type, names] of Object.entries(types)) {
    assert.deepEqual(
      await column('Type', 'type', names),
      names.map(() => type),
    );
  }
});

test('a problem names its row and cause, and no blank is filled from above', async () => {
  const {added, problems} = await preview(
    'Customer,Serial,Type,Email\nAcme,1,RP,\n,2,RP,\nAcme, Inc,3,RP,a@b.example\nACME,1,rpz,\nAcme,#REF!,RP,\nAcme,5,RP,nope\n',
  );
  assert.equal(added.length, 1);
  const causes = [
    /^3 Customer is blank/,
    /^4 It has more cells/,
    /^5 .*same device as row 2/,
    /^6 .*spreadsheet/,
    /^7 Email “nope”/,
  ];
  assert.equal(problems.length, causes.length);
  problems.forEach(({row, message}, place) =>
    assert.match(`${row} ${message}`, causes[place]),
  );
});

test('a workbook’s rows keep their numbers, and a rounded serial is a problem', async () => {
  const {problems} = await preview(
    workbookOf({
      A: [
        [],
        ['Customer', 'Serial', 'Type'],
        [],
        ['Acme', 1234567890123456e3, 'RP'],
      ],
    }),
  );
  assert.match(
    `${problems[0].row} ${problems[0].message}`,
    /^4 Serial number “1.234567890123456e\+18”/,
  );
});

test('a workbook’s cell reads as it shows: with its leading zeros, or as its error', async () => {
  const {added, problems} = await preview(
    workbookOf({
      A: [
        ['Customer', 'Type', 'Serial', 'Zip', 'Size', 'Next due'],
        [
          ...['Acme', 'RP', {number: 77, format: '"R&D-"0000'}],
          ...[
            {number: 2138, format: '00000'},
            {number: 0.75, format: '0.0'},
          ],
        ],
        ['Acme', 'RP', {number: 12345, format: '#,##0'}],
        ['Acme', 'RP', 'S3', '', '', {error: '#N/A'}],
      ],
    }),
  );
  assert.deepEqual(
    added.map(it => [it.serial, it.postcode, it.size]),
    [
      ['R&D-0077', '02138', 20],
      ['12345', '', null],
    ],
  );
  assert.match(
    `${problems[0].row} ${problems[0].message}`,
    /^4 Next due “#N\/A”/,
  );
});

test('"number" in a heading tells a phone from a contact, and an id from a name', () => {
  assert.deepEqual(
    matchColumns([
      'Contact No.',
      'Contact',
      'Client #',
      'Meter',
      'Model no',
      'Ser. Nr',
      'Phone 2',
    ]),
    {phone: 0, contactName: 1, meterNo: 3, model: 4, serial: 5},
  );
});

for (const [why, file, message] of [
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), /not UTF-8/],
  ['an empty file', '', /No table was found/],
  ['headings alone', HEAD, /no rows/],
  [
    'an open quote',
    CLEAN.replace('Hill', '"Hill'),
    /Row 3 has a quotation mark/,
  ],
  [
    'an archive that is no workbook',
    zipSync({'a.txt': new Uint8Array(1)}),
    /workbook cannot be read/,
  ],
  [
    'too many rows',
    `${HEAD}\n${'a,b,c\n'.repeat(MAX_ROWS + 1)}`,
    /more than 60000 rows/,
  ],
  [
    'a stray cell at the foot of a workbook',
    workbookOf({A: [HEAD.split(','), ...Array(200_000).fill([]), ['x']]}),
    /Cell A200002 is past/,
  ],
  ['too many bytes', Buffer.alloc(30e6 + 1), /more than 30 MB/],
]) {
  test(`${why} is refused with its cause`, () =>
    assert.rejects(preview(file), message));
}
