import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import * as domain from '../../domain/index.js';
import {SEEDED} from '../support/random.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const TODAY = '2027-01-06';
const world = aWorld();
const review = (draft, lastReadings) =>
  domain.reviewReport(
    draft,
    domain.getBasis(draft, world),
    TODAY,
    lastReadings,
  );

for (const [field, text, unit, last, suggestion] of [
  ['cv2', '14', 'psi', 1.25, '1.4'],
  ['cv2', '125', 'psi', null, '1.25'],
  ['cv2', '5', 'psi', null, '0.5'],
  ['cv2', '4.99', 'psi', null],
  ['cv2', '9.99', 'psi', null, '0.99'],
  ['cv2', '6.4', 'psi', 3.21],
  ['cv2', '6.4', 'psi', 3.2, '0.64'],
  ['cv2', '64', 'psi', 6.1, '6.4'],
  ['cv2', '68', 'kPa', null, '6.8'],
  ['cv2', '34.5', 'kPa', null, '3.45'],
  ['cv2', '34.4', 'kPa', null],
  ['cv1', '24.9', 'psi', null],
  ['cv1', '62', 'psi', null, '6.2'],
  ['cv1', '08', 'psi', 8, '0.8'],
  ['cv2', '015', 'kPa', null, '0.15'],
  ['cv2', '0.8', 'psi', null],
  ['cv2', '0', 'psi', null],
  ['cv1', '14', 'psi', null, '1.4'],
  ['cv1', '10', 'psi', 7.5, '1.0'],
  ['cv1', '10', 'psi', 7.6],
  ['cv1', '9', 'psi', null],
  ['cv1', '14.', 'psi', null],
  ['cv2', '4', 'psi', 2, '0.4'],
  ['cv2', '4', 'psi', 2.1],
  ['cv2', '4', 'psi', 0.9],
  ['cv2', '4,0', 'psi', 1.4],
  ['cv1', '95', 'kPa', 45, '9.5'],
  ['cv1', '95', 'kPa', null],
]) {
  test(`${field} of ${text} ${unit}${last ? ` after ${last}` : ''} ${suggestion ? `may mean ${suggestion}` : 'is not doubted'}`, () => {
    const draft = domain.withReading({...aDraft(world), unit}, field, text);
    assert.equal(
      review(draft, {[field]: {value: last}}).doubts[field]?.suggestion,
      suggestion,
    );
  });
}

test('under twice the limit in force, only a leading zero is doubted', () => {
  const isDoubted = text =>
    domain
      .assessTest({
        deviceType: 'DC',
        unit: 'psi',
        readings: {cv1: domain.readEntry(text, 'psi')},
        passRules: [{deviceType: 'DC', field: 'cv1', minValue: 4, unit: 'psi'}],
      })
      .doubted.includes('cv1');
  assert.deepEqual(['7.9', '7', '07', '8', '14'].filter(isDoubted), [
    '07',
    '8',
    '14',
  ]);
});

test('a last reading that leaked is no measure for a whole number', () => {
  const draft = aDraft(world, {typed: {cv2: '4'}});
  const doubts = closedTight =>
    review(draft, {cv2: {value: 1.4, closedTight}}).doubts;
  assert.deepEqual(
    [doubts(true), doubts(false)],
    [{cv2: {suggestion: '0.4'}}, {}],
  );
});

test('a failing reading that lost its decimal point is doubted if it would pass', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        ...domain.DEVICE_TYPES.filter(type => !domain.isInspected(type)),
      ),
      fc.constantFrom(...domain.UNITS),
      fc.nat(),
      fc.double({min: 0.5, max: 0.99, noNaN: true}),
      (deviceType, unit, place, share) => {
        const fields = domain.FIELDS_BY_TYPE[deviceType];
        const field = fields[place % fields.length];
        const tenths = Math.ceil(
          domain.limitsFor({deviceType, unit})[field] * 10 * share,
        );
        const {fields: assessed} = domain.assessTest({
          deviceType,
          unit,
          readings: {[field]: domain.readEntry(String(tenths), unit)},
        });
        assert.equal(Number(assessed[field].doubt.suggestion), tenths / 10);
      },
    ),
    SEEDED,
  );
});

test('a low line pressure is doubted', () => {
  const doubt = (text, unit) =>
    domain.doubtLinePressure(domain.readEntry(text, unit), unit);
  assert.deepEqual(
    [
      doubt('6.5', 'psi'),
      doubt('45', 'kPa'),
      doubt('14.9', 'psi'),
      doubt('0', 'psi'),
    ],
    [
      {suggestion: '65'},
      {suggestion: '450'},
      {suggestion: null},
      {suggestion: null},
    ],
  );
  assert.deepEqual(
    [doubt('15', 'psi'), doubt('100', 'kPa'), doubt('', 'psi')],
    [null, null, null],
  );
});

test('an answer ends a doubt, until the reading is typed anew', () => {
  const draft = aDraft(world, {typed: {cv2: '14'}});
  const kept = domain.withDoubtAnswered(draft, 'cv2', '14');
  const taken = domain.withDoubtAnswered(draft, 'cv2', '1.4');
  assert.deepEqual([review(kept).doubts, review(taken).doubts], [{}, {}]);
  assert.deepEqual(
    [kept.readings.cv2.value, taken.readings.cv2.value],
    [14, 1.4],
  );
  assert.deepEqual(review(domain.withMark(kept, 'cv2', false)).doubts, {});
  assert.ok(review(domain.withReading(kept, 'cv2', '13')).doubts.cv2);
});

test('a doubt changes no result, and is not printed', () => {
  const draft = aDraft(world, {typed: {cv2: '14'}});
  const [open, kept] = [
    draft,
    domain.withDoubtAnswered(draft, 'cv2', '14'),
  ].map(each => completed(each, world));
  assert.deepEqual([open.result, open.frozen.warnings], ['pass', []]);
  assert.deepEqual(domain.describeReport(open), domain.describeReport(kept));
});

test('a test date over 60 days back is doubted, unless a correction keeps it', () => {
  const doubt = draft => domain.doubtTestDate(draft, TODAY);
  const daysAgo = days =>
    aDraft(world, {testDate: domain.plusDays(TODAY, -days)});
  assert.deepEqual([doubt(daysAgo(60)), doubt(daysAgo(61))], [null, 61]);
  const correction = domain.newCorrection({
    id: randomUUID(),
    report: aReport(world, {testDate: '2026-01-06'}),
  });
  assert.equal(doubt(correction), null);
  assert.equal(doubt({...correction, testDate: '2026-01-07'}), 364);
});

test('a pass limit that is far off is refused until it is answered for', () => {
  const schema = domain.typedCriteriaSchema(
    'kPa',
    domain.getDefaultCriteria('DC', 'kPa'),
  );
  const parse = cv1 =>
    schema.safeParse({
      limits: {cv1, cv2: {text: '6.9'}},
      cv2MarkOnly: false,
      buffer: null,
    });
  for (const [text, suggestion] of [
    ['690', '6.9'],
    ['69', '6.9'],
    ['0.69', '6.9'],
    ['0.3', '3.0'],
  ]) {
    assert.equal(
      parse({text}).error.issues[0].message,
      domain.refusals.unanswered,
    );
    assert.deepEqual(domain.doubtLimit(domain.readEntry(text, 'kPa'), 6.9), {
      suggestion,
    });
    assert.equal(parse({text, kept: true}).data.limits.cv1, Number(text));
  }
  assert.equal(parse({text: '10,3'}).data.limits.cv1, 10.3);
  assert.match(
    parse({text: '0', kept: true}).error.issues[0].message,
    /above 0/,
  );
});

test('no limit becomes zero in the other unit', () => {
  assert.equal(domain.convertLimit(0.3, 'kPa', 'psi'), 0.1);
});
