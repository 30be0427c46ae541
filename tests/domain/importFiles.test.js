import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {zipSync} from 'fflate';
import Papa from 'papaparse';
import {MAX_ROWS, readTables} from '../../domain/spreadsheets/index.js';
import {listMessages, previewFile} from '../support/importing.js';
import {SEEDED} from '../support/random.js';
import {makeWorkbook} from '../support/workbook.js';

const CLEAN =
  'Customer,Address,Serial,Type,Size,Last test\nCafé Élan,3 Wharf Rd,00123,RPZ,25,2026-02-23\nHill Dairy,80 Ridge Ln,77810,DC,50,2026-03-05\n';
const [HEAD, ...BODY] = CLEAN.trim().split('\n');
const ROWS = [
  HEAD.split(','),
  ['Café Élan', '3 Wharf Rd', '00123', 'RPZ', 25, new Date('2026-02-23')],
  ['Hill Dairy', '80 Ridge Ln', 77810, 'DC', 50, new Date('2026-03-05')],
];

const SHEET = 'xl/worksheets/sheet1.xml';

/** The clean workbook, with replacements in its sheet's XML. */
const rewritten = (...replacements) =>
  makeWorkbook({Devices: ROWS}, parts =>
    replacements.forEach(([from, to]) => {
      parts[SHEET] = parts[SHEET].replace(from, to);
    }),
  );

const withMerges = (rows, ranges) =>
  makeWorkbook({Devices: rows}, parts => {
    const merges = ranges.map(range => `<mergeCell ref="${range}"/>`).join('');
    parts[SHEET] = parts[SHEET].replace(
      '</sheetData>',
      `</sheetData><mergeCells>${merges}</mergeCells>`,
    );
  });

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
  ],
  'a spreadsheet’s empty rows below it': CLEAN + ',,,,,\r\n'.repeat(100_000),
  'other headings': [
    'CLIENT NAME,site_address,Serial #,AssemblyType,DN,Date of last test',
    ...BODY,
  ],
  'numbering columns before the real ones': [
    `Customer No.,Site #,Test Number,${HEAD.replace('Customer', 'Customer Name')}`,
    ...BODY.map(row => `1041,2,3,${row}`),
  ],
  'no-break spaces and guarded text': CLEAN.replace('3 W', '3\u00a0W')
    .replace('00123', "'00123")
    .replace('77810', '="77810"'),
  'whole numbers with a point, and padding': CLEAN.replace(
    '77810',
    '77810.0',
  ).replace('Ln', 'Ln\0\0'),
  'accents apart from their letters': CLEAN.normalize('NFD'),
  'a name wrapped in its cell': CLEAN.replace('Hill Dairy', '"Hill\nDairy"'),
  'a workbook’s notes and title before the table': makeWorkbook({
    Notes: [
      ['Read', 'me', 'first'],
      ['a', 'b', 'c'],
    ],
    Devices: [['Register'], [], ...ROWS],
  }),
  'a workbook’s cells that do not say where they are': rewritten([
    / r="\w+"/g,
    '',
  ]),
  'a workbook’s parts elsewhere, in another case, and named by relative paths':
    makeWorkbook({Devices: ROWS}, parts => {
      const rels = 'xl/_rels/workbook.xml.rels';
      parts['_rels/.rels'] =
        '<Relationships><Relationship Id="a" Type="x/officeDocument" Target="/xl/book.xml"/></Relationships>';
      parts[rels] = parts[rels]
        .replace('"worksheets/', '"./worksheets/')
        .replace('"styles', '"../XL/styles');
      for (const [from, to] of [
        [SHEET, 'xl/Worksheets/Sheet1.XML'],
        ['xl/workbook.xml', 'xl/Book.xml'],
        [rels, 'xl/_rels/book.xml.rels'],
      ]) {
        parts[to] = parts[from];
        delete parts[from];
      }
    }),
  'a workbook’s escapes in lower case': rewritten([
    'Hill Dairy',
    'Hill_x000d_\nDairy',
  ]),
  'a workbook’s tags under a prefix': rewritten([/<(\/?)(?=\w)/g, '<$1x:']),
  'a workbook’s dates counted from 1904': makeWorkbook(
    {Devices: ROWS},
    parts => {
      parts['xl/workbook.xml'] = parts['xl/workbook.xml'].replace(
        '<sheets>',
        '<workbookPr date1904="1"/><sheets>',
      );
      parts[SHEET] = parts[SHEET].replace(/46\d{3}/g, days => days - 1462);
    },
  ),
  'a workbook’s shared text, in runs and with a phonetic guide': makeWorkbook(
    {Devices: ROWS},
    parts => {
      parts['xl/sharedStrings.xml'] =
        '<sst><si><t/></si><si>\n<r><t>Caf&#233;</t></r>\n<r><rPr><b/></rPr><t>_x0020_Élan</t></r><rPh><t>カフェ</t></rPh></si></sst>';
      parts[SHEET] = parts[SHEET].replace(
        /"inlineStr"><is><t>Café Élan<\/t><\/is>/,
        '"s"><v>1</v>',
      );
    },
  ),
})) {
  test(`a file with ${form} reads as the clean one does`, async () => {
    const {devices, problems, warnings} = await previewFile(file);
    assert.deepEqual([...problems, ...warnings], []);
    assert.deepEqual(
      devices.map(({customer, site, device, dueStatus}) => [
        ...[customer.name, site.address, device.serial],
        ...[device.type, device.sizeMm, dueStatus.nextDue],
      ]),
      [
        ['Café Élan', '3 Wharf Rd', '00123', 'RPZ', 25, '2027-02-23'],
        ['Hill Dairy', '80 Ridge Ln', '77810', 'DC', 50, '2027-03-05'],
      ],
    );
  });
}

test('a long file gives every cell and row number, wherever it is cut into pieces', async () => {
  const cell = fc.constantFrom(
    'a',
    'é𠮷',
    'b,"c"',
    'd\ne',
    '"',
    'x'.repeat(90),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell, cell), {minLength: 1}),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (pattern, newline) => {
        const body = Array.from({length: 6000}, (_, at) => [
          ...pattern[at % pattern.length],
          `row ${at + 2} of the long file`,
        ]);
        const rows = [['Customer', 'Serial', 'Type', 'Notes'], ...body];
        for (const file of [
          Papa.unparse(rows, {newline}),
          makeWorkbook({A: rows}),
        ]) {
          const [table] = await readTables(Buffer.from(file));
          assert.equal(
            JSON.stringify(table.rows.map(({row, cells}) => [row, cells])),
            JSON.stringify(body.map((cells, at) => [at + 2, cells])),
          );
        }
      },
    ),
    {...SEEDED, numRuns: 3},
  );
});

test('a merged cell stands for every row that it covers, and no other blank is filled', async () => {
  const {devices, problems} = await previewFile(
    withMerges(
      [
        ['Customer', 'Serial', 'Type', 'Next due'],
        ['', '', '', ''],
        ['Acme', 'S1', 'RP', new Date('2027-03-04')],
        ['', 'S2', 'DC'],
        ['', 'S3', 'DC'],
        ['', 'S4', 'DC'],
      ],
      ['A1:A2', 'B1:B2', 'C1:C2', 'D1:D2', 'A3:A5', 'D3:F4', 'E3:E1048576'],
    ),
  );
  assert.deepEqual(
    devices.map(it => [it.customer.name, it.dueStatus.nextDue]),
    [
      ['Acme', '2027-03-04'],
      ['Acme', '2027-03-04'],
      ['Acme', null],
    ],
  );
  assert.deepEqual(listMessages(problems), ['6 Customer is blank']);
});

for (const cell of ['r="ZZ99999"', 't="n" r="XFD1048576"']) {
  test(`a stray value at ${cell} is one problem row`, async () => {
    const row = Number(/\d+/.exec(cell));
    const {devices, problems, unused} = await previewFile(
      rewritten([
        '</sheetData>',
        `<row r="${row}"><c ${cell}><v>1</v></c></row></sheetData>`,
      ]),
    );
    assert.deepEqual(
      [devices.length, problems.map(it => it.row), unused.length],
      [2, [row], 1],
    );
  });
}

test('a workbook’s cell reads as it shows: with its leading zeros, or as its error', async () => {
  const {devices, warnings, problems} = await previewFile(
    makeWorkbook({
      A: [
        [],
        ['Customer', 'Type', 'Serial', 'Zip', 'Size', 'Next due'],
        [
          ...['Acme', 'RP', {number: 77, format: '"R&D-"0000'}],
          {number: 2138, format: '00000'},
          {number: 0.75, format: '0.0'},
        ],
        [
          'Birch',
          'RP',
          {number: 12345, format: '#,##0'},
          '',
          '',
          {error: '#REF!'},
        ],
        ['Acme', 'RP', 1234567890123456e3],
      ],
    }),
  );
  assert.deepEqual(
    devices.map(({device, site}) => [
      device.serial,
      site.postcode,
      device.sizeMm,
    ]),
    [
      ['R&D-0077', '02138', 20],
      ['12345', '', null],
    ],
  );
  assert.match(listMessages(warnings).join(), /^4 Next due “#REF!”/);
  assert.match(
    listMessages(problems).join(),
    /^5 Serial number “1.234567890123456e\+18”/,
  );
});

test('a formula that was saved without its result is not taken for a blank', async () => {
  const {warnings} = await previewFile(
    rewritten([/<v>46076<\/v>/, '<f>EDATE(A1,12)</f><v/>']),
  );
  assert.match(
    listMessages(warnings).join(),
    /^2 Last test .*never calculated/,
  );
});

test('a workbook’s boolean may be a digit or a word', async () => {
  const cells = ['1', 'true', '0', 'false'].map(
    it => `<c t="b"><v>${it}</v></c>`,
  );
  const [{rows}] = await readTables(
    rewritten(['</sheetData>', `<row>${cells.join('')}</row></sheetData>`]),
  );
  assert.deepEqual(rows.at(-1).cells, ['TRUE', 'TRUE', 'FALSE', 'FALSE']);
});

const farCells = count =>
  Array.from({length: count}, () => '<row><c r="XFD9"><v>1</v></c></row>').join(
    '',
  );

for (const [why, makeFile, message] of [
  ['Windows-1252', () => Buffer.from(CLEAN, 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['UTF-16', () => Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), /not UTF-8/],
  ['an empty file', () => '', /No table was found/],
  ['a file of headings alone', () => HEAD, /no rows/],
  [
    'an open quote',
    () => CLEAN.replace('Hill', '"Hill'),
    /Row 3 has a quotation mark/,
  ],
  [
    'an archive that is no workbook',
    () => zipSync({'a.txt': new Uint8Array(1)}),
    /workbook cannot be read/,
  ],
  [
    'a workbook that is cut short',
    () => rewritten([/<\/sheetData>.*/, '']),
    /workbook cannot be read/,
  ],
  [
    'a workbook that lacks a sheet',
    () => makeWorkbook({Devices: ROWS}, parts => delete parts[SHEET]),
    /sheets is missing/,
  ],
  [
    'a workbook whose only list is hidden',
    () =>
      makeWorkbook({Old: ROWS, New: [ROWS[0]]}, parts => {
        parts['xl/workbook.xml'] = parts['xl/workbook.xml'].replace(
          '"Old"',
          '"Old" state="hidden"',
        );
      }),
    /hidden sheet “Old”/,
  ],
  [
    'a file of too many rows',
    () => `${HEAD}\n${'a,b,c\n'.repeat(MAX_ROWS + 1)}`,
    /more than 60000 rows/,
  ],
  ['a file of too many bytes', () => Buffer.alloc(30e6 + 1), /more than 30 MB/],
  ['a file of blank lines', () => Buffer.alloc(29e6, '\n'), /more lines than/],
  ['a file of commas', () => Buffer.alloc(29e6, ','), /Row 1 has more than/],
  [
    'a workbook of far cells',
    () => rewritten(['</sheetData>', `${farCells(400)}</sheetData>`]),
    /more than 5000000 cells/,
  ],
  [
    'deeply nested markup',
    () => rewritten(['<sheetData>', '<a>'.repeat(100)]),
    /too deep/,
  ],
  [
    'an endless comment',
    () => rewritten(['<sheetData>', `<!--${'<a>'.repeat(1e6)}`]),
    /too long/,
  ],
]) {
  test(`${why} is refused with its cause`, () =>
    assert.rejects(previewFile(makeFile()), message));
}
