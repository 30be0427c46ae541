import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  continueStroke,
  describeReport,
  formatMailSubject,
  isSignature,
  listFileNames,
  newCorrection,
  reportHtml,
  reportText,
  signatureSchema,
  startStroke,
  summaryHtml,
  withDidNotOpen,
  withMark,
} from '../../domain/index.js';
import {
  aFullWorld,
  aSignature,
  describeSample,
  describeSamples,
} from '../support/printSamples.js';
import {SEEDED} from '../support/random.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const samples = describeSamples();

const assertLines = (description, expected) => {
  const lines = reportText(description).split('\n');
  assert.deepEqual(
    expected.filter(line => !lines.includes(line)),
    [],
  );
};

test('a report holds what authorities ask for', () => {
  assertLines(samples.detectorRetest, [
    'Sample Backflow Testing',
    '220 Mill Road, Northbay MA 02150 · 555-010-4400',
    'Mailing address: PO Box 1180, Eastport MA 02139',
    'Service address: 14 Dock St, Eastport MA 02138',
    'Account number: 4410-0277',
    'Authority’s device ID: EW-009312',
    'Protects: Fire',
    'Bypass serial number: B-5521',
    'Bypass meter reading: 000412',
    'Installation: Existing',
    'Properly installed: Yes',
    'Time of test: 09:40',
    'Next test due: 2 Nov 2027',
    'Comments: The pit holds water after rain. Advised the owner to drain it.',
    'Signed electronically by Sample Tester on 2 Nov 2026',
  ]);
  assertLines(describeSample(aWorld(), {properlyInstalled: false}), [
    'Properly installed: No',
  ]);
});

test('a type with no bypass prints none, whatever the device once was', () => {
  const description = describeSample(aFullWorld('RPZ'), {
    bypassMeterReading: '412',
  });
  assert.doesNotMatch(reportText(description), /Bypass/);
});

test('a failure gives its retest deadline, and a withdrawn report no due date', () => {
  assertLines(samples.fail, ['Retest by: 16 Nov 2026']);
  assert.doesNotMatch(reportText(samples.fail), /Next test due/);
  assert.doesNotMatch(reportText(samples.withdrawn), /Next test due/);
  assert.match(reportHtml(samples.withdrawn), /result muted.*Withdrawn/);
});

test('a reading says how its valve acted, as a differential', () => {
  assertLines(samples.RPZ, [
    'Check valve 1: Held at 6.0 psid, minimum 5.0 psid, Closed tight, Pass',
    'Relief valve: Opened at 2.5 psid, minimum 2.0 psid, Closed tight, Pass',
    'Line pressure: 62.0 psi',
  ]);
  assertLines(samples.longNames, [
    'Air inlet: Opened at 12.4 kPa, minimum 6.9 kPa, Closed tight, Pass',
  ]);
  const world = aWorld();
  const draft = withDidNotOpen(
    withMark(aDraft(world), 'cv2', false),
    'relief',
    true,
  );
  const text = reportText(describeReport(completed(draft, world)));
  assert.match(text, /Relief valve: Did not open, .*Fail/);
  assert.match(text, /Check valve 2: 1\.4 psid, .*Leaked, Fail/);
});

test('a report prints the RPZ options that it was judged by', () => {
  const passOptions = [
    {deviceType: 'RPZ', cv2MarkOnly: true, buffer: {value: 3, unit: 'psi'}},
  ];
  assertLines(describeSample({...aWorld(), passOptions}), [
    'Check valve 2: No reading required, Closed tight, Pass',
    'Check valve 1 has to be at least 3.0 psid above the relief valve. The difference is 3.5 psid.',
  ]);
});

test('a report that misses the buffer says by how much, for each assembly', () => {
  const world = {
    ...aWorld({device: {type: 'RPDA'}}),
    passOptions: [{deviceType: 'RPDA', buffer: {value: 3, unit: 'psi'}}],
  };
  const draft = aDraft(world, {typed: {cv1: '5.2', relief: '2.8'}});
  const getNote = each => describeReport(completed(each, world)).tables[0].note;
  assert.match(
    getNote(draft),
    /The difference is 2\.4 psid\. The bypass’s difference is 3\.8 psid\.$/,
  );
  assert.match(
    getNote(withDidNotOpen(draft, 'bypassRelief', true)),
    /2\.4 psid\.$/,
  );
});

test('a subject and a summary say that a report is a correction', () => {
  const world = aWorld();
  const report = aReport(world);
  const correction = describeReport(
    completed(newCorrection({id: randomUUID(), report}), world),
  );
  assert.match(
    formatMailSubject([correction]),
    /^Corrected backflow test report \(Pass\)/,
  );
  assert.ok(
    summaryHtml([correction, samples.DC]).includes(
      `Pass. Corrects report ${report.frozen.number}`,
    ),
  );
});

test('the HTML has the signature, or a line to sign on', () => {
  assert.ok(
    reportHtml(samples.RPZ).includes(samples.RPZ.certification.signaturePath),
  );
  const unsigned = reportHtml(
    describeReport(aReport(aWorld()), {signature: aSignature()}),
  );
  assert.doesNotMatch(unsigned, /<svg|Signed/);
  assert.match(unsigned, /Tester’s signature and date/);
});

test('markup in any field stays text in the HTML', () => {
  const evil = '<img src=x>"\'&';
  const all = (...names) => Object.fromEntries(names.map(name => [name, evil]));
  const description = describeSample(
    aFullWorld('DCDA', {
      customer: all('name', 'contactName', 'phone', 'address'),
      site: all('label', 'address', 'city', 'region', 'postcode', 'accountNo'),
      device: {
        ...all('make', 'model', 'serial', 'locationDesc', 'meterNo'),
        ...all('protects', 'authorityRef'),
        bypass: all('make', 'model', 'serial'),
      },
      tester: all('name', 'company', 'companyAddress', 'companyPhone'),
    }),
    all('repairs', 'comments', 'bypassMeterReading'),
  );
  const count = (text, part) => text.split(part).length - 1;
  const html = reportHtml(description, evil);
  assert.equal(
    count(html, '&lt;img src=x&gt;&quot;&#39;&amp;'),
    count(reportText(description), evil) + 1,
  );
  assert.doesNotMatch(html + summaryHtml([description], evil), /<img/);
});

test('a file’s name and a subject give the address, the serial and the date', () => {
  assert.deepEqual(listFileNames([samples.fail, samples.retest, samples.DC]), [
    'backflow-test_14-Dock-St_A4471_2026-11-02.pdf',
    'backflow-retest_14-Dock-St_A4471_2026-11-02.pdf',
    'backflow-test_14-Dock-St_A4471_2026-11-02_2.pdf',
  ]);
  const elsewhere = describeSample(aWorld({site: {address: '3 Quay Rd'}}), {
    testDate: '2026-10-09',
  });
  assert.deepEqual(
    [
      [samples.fail],
      [samples.withdrawn],
      [samples.fail, samples.DC],
      [samples.fail, elsewhere],
    ].map(formatMailSubject),
    [
      'Backflow test report (Fail): 14 Dock St, A4471, 2 Nov 2026',
      'Backflow test report (Withdrawn): 14 Dock St, A4471, 2 Nov 2026',
      'Backflow test reports (2): 14 Dock St, 2 Nov 2026',
      'Backflow test reports (2): 2 sites, 9 Oct 2026 to 2 Nov 2026',
    ],
  );
});

test('whatever a report holds, its file’s name is safe and its own, and its subject one line', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary', maxLength: 200, size: 'max'}),
    fc.constantFrom(
      '../../x',
      'a\r\nBcc: b',
      '\u202Efdp.exe',
      'A#1?',
      'a',
      'A',
    ),
    fc.constantFrom('', '𠀀'.repeat(100), '4471_2026-11-02_2'),
  );
  const report = fc.tuple(text, text).map(([address, serial]) => ({
    ...samples.RPZ,
    number: 'NUMBER',
    identity: {...samples.RPZ.identity, address, serial},
  }));
  fc.assert(
    fc.property(fc.array(report, {minLength: 1}), descriptions => {
      const names = listFileNames(descriptions);
      const subject = formatMailSubject(descriptions);
      for (const name of names) {
        assert.match(name, /^backflow[\p{L}\p{M}\p{N}_-]+\.pdf$/u);
        assert.ok(Buffer.byteLength(name) <= 255);
      }
      const distinct = new Set(names.map(name => name.toLowerCase()));
      assert.equal(distinct.size, names.length);
      assert.doesNotMatch(
        subject + names,
        /[\p{Cc}\p{Cf}\u2028\u2029]|NUMBER/u,
      );
    }),
    SEEDED,
  );
});

test('whatever is drawn, on the pad or off it and however long, can be stored', () => {
  const place = fc.double({min: -200, max: 1200, noNaN: true});
  const touch = fc.record({x: place, y: place, lifted: fc.boolean()});
  fc.assert(
    fc.property(
      fc.array(touch, {minLength: 1, maxLength: 3000, size: 'max'}),
      touches => {
        const path = touches.reduce(
          (drawn, at) =>
            (!drawn || at.lifted ? startStroke : continueStroke)(drawn, at),
          '',
        );
        signatureSchema.parse({...aSignature(), path});
      },
    ),
    {...SEEDED, numRuns: 20},
  );
});

test('a dot is no signature, and a signature holds nothing but strokes', () => {
  assert.deepEqual(
    ['', startStroke('', {x: 5, y: 5}), aSignature().path].map(isSignature),
    [false, false, true],
  );
  for (const path of ['', 'M1 1', 'M1 1L2 2"/><img>', 'M1 1L1e9 2']) {
    assert.ok(signatureSchema.safeParse({...aSignature(), path}).error, path);
  }
});
