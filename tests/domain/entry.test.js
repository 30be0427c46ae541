import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  customerFormSchema,
  formatSite,
  formatSiteDetail,
  formatSiteInFull,
  getArchiveWarning,
  guessFromSearch,
  makeDeviceFormSchema,
  splitAddress,
  splitSearch,
  toSearchText,
} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';
import {aCustomer, aWorld} from '../support/samples.js';

const TODAY = '2027-01-06';

test('a billing address is split into street, town, region and postcode', () => {
  const expected = {
    '14 Dock St, Eastport, MA 02138': ['14 Dock St', 'Eastport', 'MA', '02138'],
    '9 Pitt St, Lane Cove NSW 2066': ['9 Pitt St', 'Lane Cove', 'NSW', '2066'],
    '2 Elm Rd, PORT RYE': ['2 Elm Rd', 'PORT RYE', '', ''],
    'Unit 4\n3 Wharf Rd\nNorthbay\n2060': [
      'Unit 4, 3 Wharf Rd',
      'Northbay',
      '',
      '2060',
    ],
    'PO Box 1234': ['PO Box 1234', '', '', ''],
  };
  for (const [text, parts] of Object.entries(expected)) {
    assert.deepEqual(Object.values(splitAddress(text)), parts);
  }
});

test('a site’s street is named once, with a label, without one, or as its label', () => {
  for (const label of ['', 'Main plant', '14 Dock St', '14 DOCK ST.']) {
    const site = {label, address: '14 Dock St', city: 'Eastport', region: 'MA'};
    const twoLines = `${formatSite(site)} ${formatSiteDetail(site)}`;
    for (const text of [twoLines, formatSiteInFull(site)]) {
      assert.equal(text.match(/dock st/gi).length, 1, text);
      assert.match(text, /Eastport MA$/);
    }
  }
});

test('a search is carried into the field that it belongs in', () => {
  const expected = {
    ' harbor  laundry ': {customer: {name: 'Harbor Laundry'}},
    'McKay & co': {customer: {name: 'McKay & co'}},
    '24 hour fitness': {customer: {name: '24 Hour Fitness'}},
    '7-Eleven': {customer: {name: '7-Eleven'}},
    '(555) 010-2200': {customer: {phone: '(555) 010-2200'}},
    '555 0100': {customer: {phone: '555 0100'}},
    'dana@mill.example': {customer: {email: 'dana@mill.example'}},
    'h-20179': {device: {serial: 'H-20179'}},
    '14 dock st, eastport': {
      site: {address: '14 Dock St', city: 'Eastport', region: '', postcode: ''},
    },
  };
  for (const [search, guess] of Object.entries(expected)) {
    assert.deepEqual(guessFromSearch(search), guess);
  }
});

test('a value is found however it, or the search, is punctuated and spaced', () => {
  const gap = fc.constantFrom(
    '',
    ' ',
    '-',
    '.',
    "'",
    '’',
    '/',
    ' (',
    '–',
    ', ',
    '#',
  );
  const piece = fc.stringMatching(/^[a-zA-Z0-9éÑж水]{1,4}$/);
  fc.assert(
    fc.property(fc.array(fc.tuple(piece, gap, gap), {minLength: 1}), pieces => {
      const stored = toSearchText([
        pieces.map(([it, one]) => it + one).join(''),
      ]);
      const words = splitSearch(
        pieces.map(([it, , other]) => it + other).join(''),
      );
      assert.ok(words.length > 0 && words.every(word => stored.includes(word)));
    }),
    SEEDED,
  );
});

test('blank and repeated email addresses are dropped, and a bad one is named by its place', () => {
  const parse = (email, otherEmails) =>
    customerFormSchema.safeParse({...aCustomer(), email, otherEmails});
  const {data} = parse('', [' a@x.example', '', 'A@x.example', 'b@x.example']);
  assert.deepEqual(
    [data.email, data.otherEmails],
    ['a@x.example', ['b@x.example']],
  );
  assert.deepEqual(parse('a@x.example', ['', 'b@']).error.issues[0].path, [
    'otherEmails',
    1,
  ]);
});

test('an install date can be today, and no later', () => {
  const parse = installDate =>
    makeDeviceFormSchema(TODAY).safeParse({...aWorld().device, installDate});
  assert.ok(parse(TODAY).success && parse(null).success);
  assert.match(parse('2027-01-07').error.issues[0].message, /in the future/);
});

test('a bypass is kept only on a detector assembly, and only if it says something', () => {
  const parse = (type, bypass) =>
    makeDeviceFormSchema(TODAY).parse({...aWorld().device, type, bypass})
      .bypass;
  assert.equal(parse('DCDA', {serial: 'B1'}).serial, 'B1');
  assert.equal(parse('DCDA', {serial: ' '}), null);
  assert.equal(parse('DC', {serial: 'B1'}), null);
});

test('archiving is questioned for a failed or an overdue device only', () => {
  const concern = (lastResult, nextDue) =>
    getArchiveWarning({lastResult, nextDue}, TODAY);
  assert.deepEqual(
    [
      concern('fail', '2027-11-02'),
      concern('pass', '2027-01-05'),
      concern('pass', TODAY),
      concern(null, null),
    ],
    ['failed', 'overdue', null, null],
  );
});
