import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  areInConflict,
  combineRecords,
  customerSchema,
  guessFromSearch,
  makeQuickEntrySchema,
  pairDuplicates,
} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';
import {aCustomer, aDevice, aSite, aWorld} from '../support/samples.js';

const PARENTS = {customerId: randomUUID(), siteId: randomUUID()};

test('however customers are merged, no name, phone number, email address or note is lost', () => {
  const phone = fc.constantFrom(
    '',
    '555-0100',
    '555-0101',
    '(617) 555-0100',
    '555-0102 / Dana',
  );
  const email = fc.nat(30).map(number => `a${number}@x.example`);
  const customer = fc.record({
    name: fc.constantFrom('Mary Jones', 'Jones, Mary', 'Oak Dental'),
    phone,
    otherPhone: phone,
    email: fc.option(email),
    otherEmails: fc.uniqueArray(email, {maxLength: 9}),
    notes: fc.constantFrom('', 'Dog', 'Dog\nGate 44', 'Pays late'),
  });
  fc.assert(
    fc.property(
      fc.array(customer, {minLength: 2, maxLength: 4}),
      fc.subarray(['name']),
      (all, taken) => {
        const merged = all
          .map(aCustomer)
          .reduce((kept, other) =>
            combineRecords('customer', kept, other, taken),
          );
        const held = Object.values(customerSchema.parse(merged))
          .flat()
          .join('\n');
        for (const value of all.flatMap(Object.values).flat().filter(Boolean)) {
          value
            .split('\n')
            .forEach(line => assert.ok(held.includes(line), line));
        }
      },
    ),
    SEEDED,
  );
});

test('a site’s contact who loses goes into the access notes', () => {
  const [kept, other] = [
    {contactName: 'Dana', contactPhone: '555 0100', accessNotes: 'Dog'},
    {
      contactName: 'Lee',
      contactPhone: '555 0101',
      contactEmail: 'lee@x.example',
    },
  ].map(fields => aSite({...PARENTS, ...fields}));
  assert.deepEqual(
    combineRecords('site', kept, other, ['contactName', 'contactPhone']),
    {
      ...other,
      id: kept.id,
      accessNotes: 'Dog\nSite contact: Dana\nSite phone: 555 0100',
    },
  );
});

test('a blank or another spelling raises no question', () => {
  for (const [one, other, expected] of [
    ['14 Dock St', '14 dock street', false],
    ['', 'Watts', false],
    [{serial: 'B1', make: ''}, {serial: '', make: 'Ames'}, false],
    [{serial: 'B1'}, {serial: 'B2'}, true],
    ['1/14 Dock St', '114 Dock St', true],
    [20, 25, true],
  ]) {
    assert.equal(areInConflict(one, other), expected, JSON.stringify(one));
  }
});

test('duplicates are paired only where it is plain which is which', () => {
  const countPairs = (type, ...lists) =>
    pairDuplicates(
      type,
      ...lists.map(list =>
        list.map(fields =>
          ({site: aSite, device: aDevice})[type]({...PARENTS, ...fields}),
        ),
      ),
    ).length;
  assert.equal(
    countPairs('site', [{}], [{address: '14 Dock Street', city: ''}]),
    1,
  );
  assert.equal(countPairs('site', [{}], [{city: 'Ashby'}]), 0);
  assert.equal(
    countPairs('site', [{label: 'A'}, {label: 'B'}], [{label: 'b'}, {}]),
    1,
  );
  assert.equal(
    countPairs(
      'device',
      [{serial: '00123'}],
      [{serial: '123', locationDesc: 'Pit'}],
    ),
    1,
  );
  assert.equal(
    countPairs('device', [{serial: 'Unknown'}], [{serial: 'Unknown'}]),
    0,
  );
  assert.equal(
    countPairs(
      'device',
      [{type: 'AG', serial: ''}],
      [{type: 'AG', serial: ''}],
    ),
    0,
  );
  assert.equal(
    countPairs(
      'device',
      [{locationDesc: 'Roof'}],
      [{model: '909', locationDesc: 'Pit'}],
    ),
    0,
  );
});

test('a shop with digits in its name is no serial, and a house number starts a street', () => {
  assert.deepEqual(guessFromSearch('7-11'), {customer: {name: '7-11'}});
  assert.deepEqual(guessFromSearch('7 eleven'), {customer: {name: '7 Eleven'}});
  assert.equal(guessFromSearch('123 main').site.address, '123 Main');
  assert.equal(
    guessFromSearch('1200 north lamar').site.address,
    '1200 North Lamar',
  );
});

test('the all-in-one form asks for the street, as it has no label', () => {
  const {customer, site, device} = aWorld();
  const {error} = makeQuickEntrySchema('2027-01-06').safeParse({
    customer,
    site: {...site, address: ''},
    device,
  });
  assert.deepEqual(
    error.issues.map(it => [it.path, it.message]),
    [[['site', 'address'], 'Fill this in']],
  );
});

test('a form takes shorter notes than the server may join', () => {
  const {customer, site, device} = aWorld();
  const notes = 'a'.repeat(2001);
  const {error} = makeQuickEntrySchema('2027-01-06').safeParse({
    customer: {...customer, notes},
    site: {...site, accessNotes: notes},
    device: {...device, notes},
  });
  assert.deepEqual(
    error.issues.map(it => it.path.join('.')),
    ['customer.notes', 'site.accessNotes', 'device.notes'],
  );
});
