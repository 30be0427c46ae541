import last from 'lodash/last.js';
import sumBy from 'lodash/sumBy.js';
import {printed, terms} from '../../wording/index.js';
import {PRINT_COLORS} from '../colors.js';
import {layOutHead} from './head.js';
import {
  boxRow,
  gap,
  HAIRLINE,
  keepTogether,
  PADDING,
  setLines,
  stackLines,
  STYLES,
  sumHeights,
} from './strips.js';

// The report's parts as strips. `sheet` is `{width, measure(text, style)}`.

const SECTION_GAP = 8;

/** Facts sit on a grid of this many columns, and take as many as they need. */
const GRID = 6;

const COLUMN_SHARES = {
  label: 0.27,
  value: 0.27,
  limit: 0.16,
  mark: 0.18,
  verdict: 0.12,
};

const SIGNATURE = {width: 230, height: 36};

const wideRow = (paragraph, {width, measure}, look) =>
  boxRow([{width, paragraph}], measure, look);

const heading = (text, sheet) => [
  gap(SECTION_GAP),
  ...wideRow({text, style: STYLES.heading}, sheet, {
    ground: PRINT_COLORS.shade,
    inset: 1.5,
  }).map(strip => ({...strip, keepWithNext: true})),
];

const caution = (text, sheet) =>
  wideRow({text, style: STYLES.strong, color: PRINT_COLORS.caution}, sheet, {
    ground: PRINT_COLORS.cautionGround,
    border: PRINT_COLORS.caution,
  });

const listWarnings = warnings =>
  warnings.length > 0 ? [`${printed.warnings}: ${warnings.join('. ')}.`] : [];

/** Fills rows in order. Columns that are left over go to a row's boxes in turn. */
function packFacts(rows, {width, measure}) {
  const packed = [[]];
  for (const {label, value} of rows) {
    const needed = Math.max(
      measure(label, STYLES.label),
      ...value.split('\n').map(line => measure(line, STYLES.body)),
    );
    const span = Math.min(
      GRID,
      Math.ceil(((needed + 2 * PADDING) * GRID) / width),
    );
    if (sumBy(last(packed), 'span') + span > GRID) {
      packed.push([]);
    }
    last(packed).push({label, value, span});
  }
  return packed.map(row => {
    const spare = GRID - sumBy(row, 'span');
    return row.map((fact, i) => ({
      ...fact,
      span: fact.span + Math.ceil((spare - i) / row.length),
    }));
  });
}

const facts = ({title, rows}, sheet) => [
  ...heading(title, sheet),
  ...packFacts(rows, sheet).flatMap(row =>
    boxRow(
      row.map(({label, value, span}) => ({
        width: (sheet.width * span) / GRID,
        label,
        paragraph: {text: value, style: STYLES.body},
      })),
      sheet.measure,
    ),
  ),
];

const tableRow = (makeParagraph, {width, measure}) =>
  boxRow(
    Object.entries(COLUMN_SHARES).map(([key, share]) => ({
      width: width * share,
      paragraph: makeParagraph(key),
    })),
    measure,
    {inset: 1.25},
  );

const readingCell = (row, key) =>
  key === 'verdict'
    ? {
        text: terms.results[row.verdict],
        style: STYLES.strong,
        color: PRINT_COLORS[row.verdict],
      }
    : {text: row[key], style: key === 'value' ? STYLES.strong : STYLES.body};

const readings = ({title, rows, note, warnings}, sheet) =>
  keepTogether([
    ...heading(title, sheet),
    ...tableRow(
      key => ({text: printed.readingColumns[key], style: STYLES.label}),
      sheet,
    ),
    ...rows.flatMap(row => tableRow(key => readingCell(row, key), sheet)),
    ...(note ? wideRow({text: note, style: STYLES.note}, sheet) : []),
    ...listWarnings(warnings).flatMap(text => caution(text, sheet)),
  ]);

/** The statement, beside the signature on its line. */
function certify({statement, signed, signaturePath}, {width, measure}) {
  const box = {x: width - SIGNATURE.width, width: SIGNATURE.width};
  const left = setLines(
    {text: statement, style: STYLES.body},
    {x: 0, width: box.x - 4 * PADDING},
    measure,
  );
  const caption = setLines(
    {text: signed ?? printed.signHere, style: STYLES.label},
    box,
    measure,
  );
  const line = SIGNATURE.height;
  return {
    height: Math.max(sumHeights(left), line + 2 + sumHeights(caption)),
    marks: [
      ...stackLines(left, Math.max(0, line - sumHeights(left))),
      signaturePath && {signature: signaturePath, ...box, y: 0, height: line},
      {fill: PRINT_COLORS.ink, ...box, y: line, height: HAIRLINE},
      ...stackLines(caption, line + 2),
    ].filter(Boolean),
  };
}

/** `describeReport`'s result as strips, from the top of the page down. */
export function layOutForm(description, sheet) {
  const {notices, warnings, tables, certification} = description;
  const {place, device, test, remarks, tester} = description.sections;
  return [
    ...layOutHead(description, sheet),
    ...[...notices, ...listWarnings(warnings)].flatMap(text => [
      gap(SECTION_GAP),
      ...caution(text, sheet),
    ]),
    ...[place, device, test].flatMap(section => facts(section, sheet)),
    ...tables.flatMap(table => readings(table, sheet)),
    ...facts(remarks, sheet),
    // The signature never stands alone on a page.
    ...keepTogether([
      ...facts(tester, sheet),
      gap(SECTION_GAP),
      certify(certification, sheet),
    ]),
  ];
}
