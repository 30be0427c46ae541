import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import {writeDueNotice} from 'components/SiteDetail/dueNotice';
import * as domain from '../../domain/index.js';
import {reportPdf} from '../../domain/print/pdf/index.js';
import {readPdfText} from '../support/pdf.js';
import {aFullWorld} from '../support/printSamples.js';
import {aDraft, aReport, completed} from '../support/samples.js';
import {NOT_US} from '../support/usEnglish.js';

const {joinTime, parseTime, setAppLocale, splitTime} = domain;

afterEach(() => setAppLocale());

test('days, times and labels follow the app’s locale', () => {
  const read = () => [
    domain.formatDay('2027-01-06'),
    domain.formatShortDay('2027-01-06', '2027-05-01'),
    domain.formatShortDay('2026-12-31', '2027-05-01'),
    ...['14:01', '00:05'].map(domain.formatTime),
    domain.labels.postcode,
  ];
  assert.equal(
    read().join('|'),
    '6 Jan 2027|6 Jan|31 Dec 2026|14:01|00:05|Postcode',
  );
  setAppLocale('en-US');
  assert.equal(
    read().join('|'),
    'Jan 6, 2027|Jan 6|Dec 31, 2026|2:01 PM|12:05 AM|ZIP code',
  );
});

test('a text to a US customer has a US date', () => {
  setAppLocale('en-US');
  const {site, customer, tester, device} = aFullWorld('DC');
  const named = [{...device, site, customer, nextDue: '2027-02-03'}];
  const text = writeDueNotice(
    {site, tester, named, wanted: named, visits: []},
    'text',
    '2027-01-06',
  );
  assert.match(text.body, /on Feb 3, 2027\. What day works for you\?/);
});

test('AM or PM is guessed from working hours', () => {
  assert.deepEqual(
    ['6', '930', '11:59', '12', '130', '5.59'].map(domain.guessPeriod),
    ['AM', 'AM', 'AM', 'PM', 'PM', 'PM'],
  );
});

test('digits with AM or PM give the time of day', () => {
  for (const [digits, period, time] of [
    ['230', 'PM', '14:30'],
    ['2.30', 'AM', '02:30'],
    ['1205', 'AM', '00:05'],
    ['1205', 'PM', '12:05'],
    ['1430', 'AM', '14:30'],
    ['2:30 pm', 'AM', '14:30'],
    ['930a', 'PM', '09:30'],
    ['275', 'PM', null],
    ['2', 'PM', '14:00'],
    ['12', 'PM', '12:00'],
    ['23', 'PM', null],
    ['0', 'AM', null],
  ]) {
    assert.equal(parseTime(joinTime({digits, period})), time, digits);
  }
  assert.equal(parseTime('14:30 AM'), null);
  assert.equal(joinTime({digits: '', period: 'PM'}), '');
  assert.deepEqual(splitTime('23 PM'), {digits: '23', period: 'PM'});
  assert.deepEqual(splitTime('14:01'), {digits: '2:01', period: 'PM'});
});

/** A withdrawn retest by a tester whose licence has lapsed has every kind of date. */
function makePrinter(locale) {
  const world = aFullWorld('RPZ', {
    tester: {locale, licenceExpiry: '2026-06-30'},
  });
  const failed = aReport(world, {
    typed: {cv1: '0.6'},
    testDate: '2026-10-28',
    repairs: 'Flushed.',
  });
  const retest = completed(
    domain.makeRetest(failed, aDraft(world, {testTime: '201 PM'})),
    {...world, history: domain.buildHistory([failed])},
  );
  const history = domain.buildHistory(
    [failed, retest],
    [{reportId: retest.id, withdrawnOn: '2026-11-03', reason: 'Wrong device'}],
  );
  return async appLocale => {
    setAppLocale(appLocale);
    const description = domain.describeReport(
      domain.reportSchema.parse(retest),
      {history},
    );
    return [
      domain.reportText(description),
      domain.reportHtml(description),
      readPdfText(await reportPdf(description)),
      domain.summaryText([description]),
      domain.formatMailSubject([description]),
    ];
  };
}

test('a US report is American throughout, wherever it is printed', async () => {
  const print = makePrinter('en-US');
  const texts = await print('en');
  assert.deepEqual(await print('en-US'), texts);
  for (const text of texts) {
    assert.doesNotMatch(text, NOT_US);
    assert.match(text, /Nov 2, 2026/);
  }
  for (const text of texts.slice(0, 3)) {
    assert.match(text, /2:01 PM/);
    assert.match(text, /License number/);
  }
});

test('a report that names no locale prints as before, after its tester chooses the US', async () => {
  const print = makePrinter(undefined);
  const texts = await print('en');
  assert.deepEqual(await print('en-US'), texts);
  assert.match(texts[0], /2 Nov 2026.*14:01.*Licence number/s);
});

test('a correction is a new report, worded as its tester is now', () => {
  const world = aFullWorld('DC');
  const report = aReport(world);
  const correction = completed(
    domain.newCorrection({id: aDraft(world).id, report}),
    {
      ...world,
      tester: {...world.tester, locale: 'en-US'},
      history: domain.buildHistory([report]),
    },
  );
  assert.equal(correction.frozen.locale, 'en-US');
  assert.deepEqual(domain.verifyReport(correction, '2027-01-06'), {});
});
