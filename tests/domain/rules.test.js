import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {before, describe, test} from 'node:test';
import isPlainObject from 'lodash/isPlainObject.js';
import pick from 'lodash/pick.js';
import * as domain from '../../domain/index.js';

const CASES = JSON.parse(
  readFileSync(new URL('cases/rules.json', import.meta.url)),
);

const JANUARY_OFFSETS = {
  UTC: 0,
  'America/Los_Angeles': 480,
  'Pacific/Auckland': -780,
};

for (const [zone, offset] of Object.entries(JANUARY_OFFSETS)) {
  describe(`in ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
      assert.equal(new Date(2027, 0, 6).getTimezoneOffset(), offset);
    });

    for (const {why, call, args, expect} of CASES) {
      test(`${call}: ${why}`, () => {
        const answer = domain[call](...args);
        assert.deepEqual(
          isPlainObject(expect) ? pick(answer, Object.keys(expect)) : answer,
          expect,
        );
      });
    }

    test('days step through clock changes as they do in UTC', () => {
      for (let step = 0; step < 800; step++) {
        const expected = new Date(Date.UTC(2027, 0, 1 + step))
          .toISOString()
          .slice(0, 10);
        assert.equal(domain.plusDays('2027-01-01', step), expected);
        assert.equal(domain.daysUntil(expected, '2027-01-01'), step);
      }
      assert.equal(domain.formatDay('2027-03-15'), '15 Mar 2027');
    });
  });
}

test('only real dates are days', () => {
  const days = ['2028-02-29', '2027-12-31', '1900-01-01', '2000-02-29'];
  const others = [
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '2027-01-00',
    '0027-01-06',
    '2027-1-6',
    '',
    null,
  ];
  assert.deepEqual([...days, ...others].filter(domain.isDay), days);
});

test('the limits in kPa follow from those in psi, and back', () => {
  assert.deepEqual(domain.limitsFor({deviceType: 'RPZ', unit: 'kPa'}), {
    cv1: 34.5,
    relief: 13.8,
    cv2: 6.9,
  });
  assert.deepEqual(
    [34.5, 13.8, 6.9].map(kPa => domain.convertLimit(kPa, 'kPa', 'psi')),
    [5, 2, 1],
  );
});
