import {plusDays} from '../../domain/index.js';
import {randomFrom} from './random.js';

const PLACES =
  'Harbor Maple Ridge Lakeside Summit Orchard Élan Granite Willow Station'.split(
    ' ',
  );
const TRADES =
  'Laundry School Dairy Clinic Brewery Hotel Nursery Bakery Marina Foundry'.split(
    ' ',
  );
const TOWNS = 'Eastport Northbay Westfield Millbrook Southgate Oakvale'.split(
  ' ',
);
const MAKES = [
  ['RP', 'Watts', '009M2'],
  ['DCVA', 'Wilkins', '350'],
  ['PVB', 'Febco', '765'],
  ['RPZ', 'Apollo', '4A'],
];

export const makeSerial = number => `SN${100000 + number * 7}`;

/** A generated spreadsheet: about two devices a site and three a customer, due over a year. */
export function deviceRows(count, today, seed = 1) {
  const {below, pick} = randomFrom(seed);
  const rows = Array.from({length: count}, (_, number) => {
    const customer = Math.floor(number / 3);
    const site = customer * 2 + Number(number % 3 === 2);
    return [
      `${PLACES[customer % 10]} ${TRADES[Math.floor(customer / 10) % 10]} ${customer + 1}`,
      `555 01${String(customer % 100).padStart(2, '0')}`,
      `${site + 1} ${PLACES[site % 7]} St`,
      TOWNS[site % TOWNS.length],
      `${TOWNS[site % TOWNS.length]} Water`,
      makeSerial(number),
      ...pick(MAKES),
      pick(['20', '25', '50', '100']),
      pick(['Boiler room', 'Pit by the gate', 'Fire riser', 'Irrigation']),
      plusDays(today, below(365) - 12),
    ];
  });
  return [
    [
      'Customer',
      'Phone',
      'Address',
      'City',
      'Purveyor',
      'Serial',
      'Type',
      'Make',
      'Model',
      'Size (mm)',
      'Location',
      'Next due',
    ],
    ...rows,
  ];
}

export const makeCsv = rows =>
  Buffer.from(rows.map(row => row.join(',')).join('\r\n'));
