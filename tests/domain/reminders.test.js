import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  getSiteContact,
  plusDays,
  reminderDates,
  remindersFor,
  toDialable,
} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';

const DUE = {kind: 'test', targetId: 'd', dueOn: '2027-02-05'};

const leadDays = fc.integer({min: 0, max: 180});

test('a reminder’s id comes from its due date, whatever the lead days', () => {
  fc.assert(
    fc.property(leadDays, days => {
      assert.deepEqual(
        remindersFor({...DUE, leadDays: days}).map(({id}) => id),
        ['test.d.2027-02-05.early', 'test.d.2027-02-05.day'],
      );
    }),
    SEEDED,
  );
});

test('after an early reminder, only a test’s reminder on the day is left', () => {
  fc.assert(
    fc.property(leadDays, leadDays, (before, days) => {
      const given = {...DUE, remindedOn: plusDays(DUE.dueOn, -before)};
      const left = kind => reminderDates({...given, kind, leadDays: days});
      assert.deepEqual(left('test'), before > 0 ? [DUE.dueOn] : []);
      assert.deepEqual([...left('gauge'), ...left('licence')], []);
    }),
    SEEDED,
  );
});

test('a retest deadline has a reminder on its day only', () => {
  assert.deepEqual(reminderDates({...DUE, kind: 'retest', leadDays: 30}), [
    DUE.dueOn,
  ]);
});

test('the first number in a phone field is the one that is dialled', () => {
  const dialled = {
    '555-010-2200 / Dana': '5550102200',
    '555-010-2200, 555-010-2201': '5550102200',
    '1 555 010 2200 555 010 2201': '15550102200',
    '(02) 9876 5432 ext. 12': '0298765432',
    'Unit 104: +61 412 345 678': '+61412345678',
    '+39 06 6988 4857': '+390669884857',
    '(+61) 0412 345 678': '+61412345678',
    '555-0100 (555) 010-2201': '5550100',
    '５５５－０１００': '5550100',
    'ask at the gate': '',
  };
  for (const [typed, number] of Object.entries(dialled)) {
    assert.equal(toDialable(typed), number);
  }
});

test('a contact’s name goes with their own number and address', () => {
  const customer = {contactName: 'Dana', phone: '555-0100', email: 'a@b.test'};
  assert.deepEqual(
    getSiteContact({contactName: 'Lee', contactPhone: ''}, customer),
    {name: 'Dana', phone: '555-0100', email: 'a@b.test', emailName: 'Dana'},
  );
  assert.deepEqual(
    getSiteContact({contactName: 'Lee', contactEmail: 'lee@b.test'}, customer),
    {name: 'Dana', phone: '555-0100', email: 'lee@b.test', emailName: 'Lee'},
  );
  assert.equal(
    getSiteContact({contactName: 'Lee', contactPhone: '555-0199'}, customer)
      .name,
    'Lee',
  );
});
