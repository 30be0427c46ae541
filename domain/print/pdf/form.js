import last from 'lodash/last.js';
import sumBy from 'lodash/sumBy.js';
import {printed, terms} from '../../wording/index.js';
import {PRINT_COLORS} from '../colors.js';
import {measureText} from './font.js';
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
import {normalizeText} from './wrap.js';

// The report's parts as strips. Each is as wide as the print area, `width`.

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

const wideRow = (paragraph, width, look) => boxRow([{width, paragraph}], look);

const layOutHeading = (text, width) => [
  gap(SECTION_GAP),
  ...wideRow({text, style: STYLES.heading}, width, {
    ground: PRINT_COLORS.shade,
    inset: 1.5,
  }).map(strip => ({...strip, keepWithNext: true})),
];

const layOutCaution = (text, width) =>
  wideRow({text, style: STYLES.strong, color: PRINT_COLORS.caution}, width, {
    ground: PRINT_COLORS.cautionGround,
    border: PRINT_COLORS.caution,
  });

const listWarnings = warnings =>
  warnings.length > 0 ? [`${printed.warnings}: ${warnings.join('. ')}.`] : [];

/** Fills rows in order. Columns that are left over go to a row's boxes in turn. */
function packFacts(rows, width) {
  const packed = [[]];
  for (const {label, value} of rows) {
    const needed = Math.max(
      measureText(label, STYLES.label),
      ...normalizeText(value)
        .split('\n')
        .map(line => measureText(line, STYLES.body)),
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

const layOutFacts = ({title, rows}, width) => [
  ...layOutHeading(title, width),
  ...packFacts(rows, width).flatMap(row =>
    boxRow(
      row.map(({label, value, span}) => ({
        width: (width * span) / GRID,
        label,
        paragraph: {text: value, style: STYLES.body},
      })),
    ),
  ),
];

const tableRow = (makeParagraph, width) =>
  boxRow(
    Object.entries(COLUMN_SHARES).map(([key, share]) => ({
      width: width * share,
      paragraph: makeParagraph(key),
    })),
    {inset: 1.25},
  );

const headingCell = key => ({
  text: printed.readingColumns[key],
  style: STYLES.label,
});

const readingCell = (row, key) =>
  key === 'verdict'
    ? {
        text: terms.results[row.verdict],
        style: STYLES.strong,
        color: PRINT_COLORS[row.verdict],
      }
    : {text: row[key], style: key === 'value' ? STYLES.strong : STYLES.body};

const layOutReadings = ({title, rows, note, warnings}, width) =>
  keepTogether([
    ...layOutHeading(title, width),
    ...(rows.length > 0 ? tableRow(headingCell, width) : []),
    ...rows.flatMap(row => tableRow(key => readingCell(row, key), width)),
    ...(note ? wideRow({text: note, style: STYLES.note}, width) : []),
    ...listWarnings(warnings).flatMap(text => layOutCaution(text, width)),
  ]);

/** The statement, beside the signature on its line. */
function layOutCertification({statement, signed, signaturePath}, width) {
  const box = {x: width - SIGNATURE.width, width: SIGNATURE.width};
  const left = setLines(
    {text: statement, style: STYLES.body},
    {x: 0, width: box.x - 4 * PADDING},
  );
  const caption = setLines(
    {text: signed ?? printed.signHere, style: STYLES.label},
    box,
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
export function layOutForm(description, width) {
  const {notices, warnings, tables, certification} = description;
  const {place, device, test, remarks, tester} = description.sections;
  return [
    ...layOutHead(description, width),
    ...[...notices, ...listWarnings(warnings)].flatMap(text => [
      gap(SECTION_GAP),
      ...layOutCaution(text, width),
    ]),
    ...[place, device, test].flatMap(section => layOutFacts(section, width)),
    ...tables.flatMap(table => layOutReadings(table, width)),
    ...layOutFacts(remarks, width),
    // The signature never stands alone on a page.
    ...keepTogether([
      ...layOutFacts(tester, width),
      gap(SECTION_GAP),
      layOutCertification(certification, width),
    ]),
  ];
}
