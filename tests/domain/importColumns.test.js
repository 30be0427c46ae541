import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  COLUMNS,
  headings,
  matchColumns,
} from '../../domain/spreadsheets/index.js';
import {previewFile} from '../support/importing.js';

/** The column that each heading of a row gives, or '-'. */
function match(row) {
  const cells = row.split(',');
  const matched = matchColumns(cells);
  return cells
    .map((cell, place) => COLUMNS.find(it => matched[it] === place) ?? '-')
    .join();
}

test('every column is known by its own heading', () => {
  assert.equal(match(COLUMNS.map(it => headings[it]).join()), COLUMNS.join());
});

for (const [column, spellings] of Object.entries({
  nextDue:
    'Test Date (Next),Next Inspection,Test date - next,NEXT_TEST_DATE,Date (due),Due Date [dd/mm/yy],nexttest,Retest by',
  lastTest: 'Test Date (Last),Last Tested On,Inspection date,Tested (approx.)',
  serial: 'S/N,Ser. Nr,Assembly Serial #,Serial no (on the plate)',
  type: 'Assy Type,Assy. type',
  intervalMonths: 'Freq,Test Freq.',
  authority: 'Water Co,Water Co.,AHJ',
  otherPhone: 'Phone 2,Alternate Phone #',
  '-': 'Serial (gauge),Last test (gauge),Client #,Parent Customer,Date,Tester name',
})) {
  test(`headings such as “${spellings.split(',')[0]}” give ${column === '-' ? 'no column' : column}`, () => {
    const cells = spellings.split(',');
    assert.deepEqual(
      cells.map(match),
      cells.map(() => column),
    );
  });
}

test('"number" in a heading tells a phone from a contact', () => {
  assert.equal(
    match('Contact No.,Contact,Meter,Model no'),
    'phone,contactName,meterNo,model',
  );
});

test('of two phone columns, the less usual is the second phone', () => {
  assert.equal(match('Mobile,Phone'), 'otherPhone,phone');
});

test('the site’s address is told from the billing one, part by part', () => {
  for (const [row, columns] of [
    ['Customer Address,Customer City', 'address,city'],
    [
      'Customer Address,Customer City,Address,City',
      'billingAddress,billingCity,address,city',
    ],
    [
      'Address,City,Service Address,Service City',
      'billingAddress,billingCity,address,city',
    ],
    [
      'Address,Zip,Mailing Address,Zip',
      'address,postcode,billingAddress,billingPostcode',
    ],
    ['City,Site Address,Address 2,State', 'city,address,address2,region'],
    ['Address,Billing City', 'address,billingCity'],
  ]) {
    assert.equal(match(row), columns, row);
  }
});

test('an address in parts is put together', async () => {
  const {devices} = await previewFile([
    'Customer,Serial,Type,House No,Direction,Street Name,Street Type,Suite,Billing Address,Billing City,Billing State,Billing Zip',
    'Acme,S1,RP,12,N,Elm,St,200,PO Box 7,Seaford,DE,19973',
    'Acme,S2,RP,12,,12 Oak Rd,,Rear shop,PO Box 7,,,',
  ]);
  assert.deepEqual(
    devices.map(({site, customer}) => [site.address, customer.address]),
    [
      ['12 N Elm St, Suite 200', 'PO Box 7, Seaford DE 19973'],
      ['12 Oak Rd, Rear shop', 'PO Box 7, Seaford DE 19973'],
    ],
  );
});

test('a column of pressure units is not part of an address', async () => {
  const {devices, unused} = await previewFile(
    'Customer,Serial,Type,Address,Unit\nAcme,S1,RP,1 Elm St,psi',
  );
  assert.deepEqual(
    [devices[0].site.address, unused[0].name],
    ['1 Elm St', 'Unit'],
  );
});

for (const [head, person] of [
  ['First Name,Surname', 'Pat,Example'],
  ['Name', 'Pat Example'],
  ['Contact', 'Pat Example'],
]) {
  test(`“${head}” names a homeowner, and is a company’s contact`, async () => {
    const {records} = await previewFile([
      `Company,${head},Serial,Type`,
      `,${person},S1,RP`,
      `Oak Cafe,${person},S2,RP`,
    ]);
    assert.deepEqual(
      records.customer.map(it => [it.name, it.contactName]),
      [
        ['Pat Example', ''],
        ['Oak Cafe', 'Pat Example'],
      ],
    );
  });
}

for (const [column, head, row, place] of [
  ['type', 'Assembly', 'RP', 2],
  ['type', 'Type,Kind', 'Domestic,RP', 3],
  ['type', 'Type,Protection', 'Fire,DCDA', 3],
  ['type', 'Type,Tech', 'RP,DC', 2],
  ['type', 'State', 'DC', undefined],
  ['lastTest', 'Type,Result,Date', 'RP,Pass,2026-06-13', 4],
  ['lastTest', 'Type,Status,Done,Job', 'RP,Pass,2026-06-13,45001', 4],
  ['lastTest', 'Type,Date', 'RP,2026-06-13', undefined],
  ['lastTest', 'Type,Result,Date', 'RP,Pass,2027-06-13', undefined],
  ['lastTest', 'Type,Result,Gauge date', 'RP,Pass,2026-06-13', undefined],
  ['lastTest', 'Type,Result,A,B', 'RP,Pass,2026-06-13,2026-06-14', undefined],
]) {
  test(`“${row}” under “${head}” gives ${place ? 'a' : 'no'} ${column} column`, async () => {
    const {columns} = await previewFile([
      `Customer,Serial,${head}`,
      `Acme,S1,${row}`,
    ]);
    assert.equal(columns[column], place);
  });
}
