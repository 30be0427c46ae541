import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {describeReport, printed, terms} from 'domain/index';
import {reportPdf} from 'domain/print/pdf/index';
import fc from 'fast-check';
import {
  readPdfContent,
  readPdfLayout,
  readPdfPages,
  readPdfText,
} from '../support/pdf.js';
import {
  aFullWorld,
  describeSample,
  describeSamples,
} from '../support/printSamples.js';
import {SEEDED} from '../support/random.js';

const samples = describeSamples();

const PAPERS = {Letter: [612, 792], A4: [595.28, 841.89]};

const MARGIN = 28;

const oneLine = text => text.replace(/\s+/g, ' ').trim();

const listPhrases = description => [
  ...Object.values(description.letterhead),
  description.title,
  description.number,
  `Result: ${terms.results[description.result]}`,
  ...description.notices,
  ...description.warnings,
  ...description.tables.flatMap(table => [
    table.title,
    table.note,
    ...table.warnings,
    ...table.rows.map(({label, value, limit, mark, verdict}) =>
      [label, value, limit, mark, terms.results[verdict]].join(' '),
    ),
  ]),
  ...Object.values(description.sections).flatMap(({title, rows}) => [
    title,
    ...rows.map(({label, value}) => `${label} ${value}`),
  ]),
  description.certification.statement,
  description.certification.signed ?? printed.signHere,
];

const overlap = (one, other, min, max) =>
  Math.min(one[max], other[max]) - Math.max(one[min], other[min]) > 1;

/** No word covers another, and all would print unscaled on either paper. */
function assertLegible(bytes) {
  for (const {width, words} of readPdfLayout(bytes)) {
    const side = (width - PAPERS.A4[0]) / 2 + MARGIN;
    words.forEach((word, i) => {
      assert.ok(word.xMin >= side && word.xMax <= width - side, word.text);
      assert.ok(word.yMin >= MARGIN, word.text);
      assert.ok(word.yMax <= PAPERS.Letter[1] - MARGIN, word.text);
      const covered = words
        .slice(i + 1)
        .find(
          other =>
            overlap(word, other, 'xMin', 'xMax') &&
            overlap(word, other, 'yMin', 'yMax'),
        );
      assert.equal(covered, undefined, word.text);
    });
  }
}

async function assertWholeOnOnePage(description) {
  const bytes = await reportPdf(description);
  const [text, ...morePages] = readPdfPages(bytes);
  assert.deepEqual(morePages, []);
  assert.deepEqual(
    listPhrases(description).filter(it => !text.includes(oneLine(it))),
    [],
  );
  assertLegible(bytes);
  return text;
}

for (const [name, description] of Object.entries(samples)) {
  test(`the PDF of the sample "${name}" says all of its description on one page`, async () => {
    assert.doesNotMatch(await assertWholeOnOnePage(description), /cannot draw/);
  });
}

test('the reports of release 0.1.0 print whole, with a line to sign on', async () => {
  const dump = new URL('releases/0.1.0/phone.sql', import.meta.url);
  const bodies = new Database(':memory:')
    .exec(readFileSync(dump, 'utf8'))
    .prepare("SELECT body FROM reports WHERE status = 'complete'")
    .pluck()
    .all();
  assert.equal(bodies.length, 3);
  for (const body of bodies) {
    const text = await assertWholeOnOnePage(describeReport(JSON.parse(body)));
    assert.match(text, /Tester’s signature and date/);
    assert.doesNotMatch(text, /Signed|Next test due|Retest by/);
  }
});

test('a report in psi is on Letter, and one in kPa on A4', async () => {
  const sizes = [];
  for (const description of [samples.RPZ, samples.longNames]) {
    const [{width, height}] = readPdfLayout(await reportPdf(description));
    sizes.push([width, height]);
  }
  assert.deepEqual(sizes, [PAPERS.Letter, PAPERS.A4]);
});

test('a signed PDF draws every point of the signature, and another draws none', async () => {
  const points = samples.RPZ.certification.signaturePath.match(/\d+ \d+/g);
  const listDrawn = async description =>
    readPdfContent(await reportPdf(description)).match(
      /^\d+ \d+(?= [ml]$)/gm,
    ) ?? [];
  assert.deepEqual(
    (await listDrawn(samples.RPZ)).slice(-points.length),
    points,
  );
  assert.ok((await listDrawn(samples.bare)).length < 10);
});

test('long remarks run on to numbered pages, and the signature stays with the tester', async () => {
  const numbered = (word, count) =>
    Array.from({length: count}, (_, i) => `${word}${i}`);
  const [repairs, comments] = [numbered('fix', 290), numbered('note', 120)];
  const description = describeSample(aFullWorld('RPDA'), {
    repairs: repairs.join(' '),
    comments: comments.join('\n'),
  });
  const bytes = await reportPdf(description);
  const pages = readPdfPages(bytes);
  assert.ok(pages.length > 2);
  assert.deepEqual(pages.join(' ').match(/(fix|note)\d+/g), [
    ...repairs,
    ...comments,
  ]);
  pages.forEach((page, i) =>
    assert.ok(
      page.endsWith(
        `Page ${i + 1} of ${pages.length} · Report number: ${description.number}`,
      ),
    ),
  );
  assert.match(pages.at(-1), /Gauge and tester.*Signed electronically/);
  assertLegible(bytes);
});

test('a character that the font lacks is marked, explained, and still there to copy', async () => {
  const world = aFullWorld('DC', {customer: {name: 'Élan 株式会社 😀 Ltd'}});
  const text = readPdfText(await reportPdf(describeSample(world)));
  assert.match(text, /Élan 株式会社 😀 Ltd/);
  assert.match(text, /□ stands for a character that this PDF cannot draw/);
});

test('accents typed apart, odd spaces and invisible characters print as the plain text does', async () => {
  const name = `${'Nguyễn'.normalize('NFD')}\u00A0Th\u200Bị\t⅜″ ≥ 5 ✓\uFE0F`;
  const world = aFullWorld('DC', {customer: {name}});
  const text = readPdfText(await reportPdf(describeSample(world)));
  assert.match(text, /Customer Nguyễn Thị ⅜″ ≥ 5 ✓ /);
  assert.doesNotMatch(text, /cannot draw/);
});

test('text of any length and shape is never lost, cut off or overprinted', async () => {
  // No fixed word of the report has these letters.
  const LETTERS = /[ЖЩЯ]/g;
  const text = maxLength =>
    fc
      .string({
        unit: fc.constantFrom(...'ЖЩЯЖЩЯ()\\W ', '\n', 'Щ'.repeat(30)),
        maxLength,
        size: 'max',
      })
      .map(it => `Я${it}`.slice(0, maxLength));
  const fields = fc.record({
    name: text(200),
    address: text(400),
    serial: text(200),
    companyAddress: text(400),
    repairs: text(2000),
    comments: text(100),
  });
  await fc.assert(
    fc.asyncProperty(fields, async typed => {
      const {name, address, serial, companyAddress, ...remarks} = typed;
      const world = aFullWorld('RPZ', {
        customer: {name, address},
        device: {serial},
        tester: {companyAddress},
      });
      const bytes = await reportPdf(describeSample(world, remarks));
      assert.deepEqual(
        readPdfText(bytes).match(LETTERS).sort(),
        Object.values(typed).join('').match(LETTERS).sort(),
      );
      assertLegible(bytes);
    }),
    {...SEEDED, numRuns: 15},
  );
});
