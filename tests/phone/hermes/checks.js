import {readdirSync, readFileSync} from 'node:fs';
import range from 'lodash/range.js';
import {DEVICE_TYPES, plusDays} from '../../../domain/index.js';
import {deviceRows} from '../../support/deviceList.js';
import {readPdfText} from '../../support/pdf.js';
import {describeSamples} from '../../support/printSamples.js';
import {aChange, aDraft, aWorld, toEdits} from '../../support/samples.js';
import {makeWorkbook} from '../../support/workbook.js';

// A check is `calls`, each a name from calls.js with its arguments. It may name
// a time `zone`, and a way to `read` each answer before the two are compared.

const CASES = 'tests/domain/cases';
const TODAY = '2027-01-06';
const NOW = Date.parse('2027-01-06T15:30:00Z');
const HOUR = 3600_000;

const TEXTS = [
  'Café Élan & Søn',
  'İSTANBUL ıslak',
  'Straße 12/4',
  'Nguyễn Thị Phương',
  'Πλυντήρια Λιμανιού',
  '株式会社 ①',
  'O’Neil — “pit” 🚰',
];

const world = aWorld();
const samples = describeSamples();

const toImport = bytes => [
  'importFile',
  Buffer.from(bytes).toString('base64'),
  NOW,
];

const dateCalls = [
  ...range(0, 730, 7).flatMap(step => [
    ['plusDays', TODAY, step],
    ['plusMonths', plusDays(TODAY, step), 12],
    ['daysUntil', plusDays(TODAY, step), TODAY],
    ['formatDay', plusDays(TODAY, step)],
    ['findLocalDay', NOW + step * 25 * HOUR],
  ]),
  [
    'planNotificationsAt',
    NOW,
    {
      groups: range(-10, 300, 15).map(days => ({
        kind: 'test',
        dueOn: plusDays(TODAY, days),
        remindedOn: '',
      })),
      leadDays: 30,
    },
  ],
];

export const CHECKS = {
  'the cases of the rules': {
    calls: JSON.parse(readFileSync(`${CASES}/rules.json`)).map(
      ({call, args}) => [call, ...args],
    ),
  },

  ...Object.fromEntries(
    ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'].map(zone => [
      `days and reminder times in ${zone}`,
      {zone, calls: dateCalls},
    ]),
  ),

  'schemas, and what they say of a bad record': {
    calls: toEdits(world).flatMap(({type, record}) => [
      ['checkRecord', type, record],
      ['checkRecord', type, {...record, id: 'x'}],
      ['checkRecord', type, {...record, email: 'a@', name: '', serial: ''}],
    ]),
  },

  'completing and printing a pass and a fail of each type': {
    calls: DEVICE_TYPES.flatMap(type => {
      const typed = aWorld({device: {type}, customer: {name: TEXTS.join(' ')}});
      return [{}, {cv1: '0,4', cv: '0,4'}].map(readings => [
        'completeAndPrint',
        aDraft(typed, {typed: readings}),
        typed,
        NOW,
      ]);
    }),
  },

  'search keys and file names in other alphabets': {
    calls: [
      ...TEXTS.flatMap(text => [
        ['toSearchKey', text],
        ['toNameKey', text],
        ['splitSearch', text],
      ]),
      ['listFileNames', Object.values(samples)],
    ],
  },

  'reconciling two versions, and the hashes of sync and sign-in': {
    calls: [
      [
        'reconcileVersions',
        aChange('customer', {...world.customer, phone: '555 0100'}),
        aChange('customer', {...world.customer, notes: 'Dog'}),
      ],
      ['copyVersion', aChange('customer', world.customer)],
      ['makeChallenge', 'a secret'],
    ],
  },

  'phone numbers': {
    calls: [
      '+61 (0)2 5550 1234',
      '+1 202-555-0100 ext. 4',
      '+44 20 7946 0000 or 555 0100',
      '＋６４ ９ ５５５ ０１００',
      'ask at the desk',
    ].flatMap(phone =>
      ['toDialable', 'listNational', 'toLocalDigits'].map(name => [
        name,
        phone,
      ]),
    ),
  },

  'importing files as people keep them': {
    calls: readdirSync(`${CASES}/import`)
      .filter(name => !name.endsWith('.json'))
      .map(name => toImport(readFileSync(`${CASES}/import/${name}`))),
  },

  'importing a workbook of 300 devices': {
    calls: [toImport(makeWorkbook({Devices: deviceRows(300, TODAY)}))],
  },

  'making PDFs': {
    calls: ['RPZ', 'detectorRetest', 'longNames'].map(name => [
      'makePdf',
      samples[name],
    ]),
    read: base64 => readPdfText(Buffer.from(base64, 'base64')),
  },
};
