import {joinParts} from '../naming.js';
import {labels, printed, terms} from '../wording/index.js';

const block = (title, lines) =>
  joinParts([title.toUpperCase(), ...lines], '\n');

const readingText = ({label, value, limit, mark, verdict}) =>
  `${label}: ${joinParts([
    value,
    limit && `${printed.readingColumns.limit.toLowerCase()} ${limit}`,
    mark,
    terms.results[verdict],
  ])}`;

const readingsText = ({title, rows, note, warnings}) =>
  block(title, [...rows.map(readingText), note, ...warnings]);

const factsText = ({title, rows}) =>
  block(
    title,
    rows.map(row => `${row.label}: ${row.value}`),
  );

/** `describeReport`'s result as plain text, for mail readers that show no HTML. */
export const reportText = ({
  letterhead,
  title,
  number,
  result,
  overridden,
  notices,
  warnings,
  tables,
  sections,
  certification,
}) =>
  joinParts(
    [
      joinParts([letterhead.name, letterhead.contact], '\n'),
      block(title, [
        `${printed.number}: ${number}`,
        joinParts(
          [
            `${labels.result}: ${terms.results[result]}`,
            overridden && printed.byOverride,
          ],
          '. ',
        ),
      ]),
      ...notices,
      warnings.length > 0 && block(printed.warnings, warnings),
      ...tables.map(readingsText),
      ...Object.values(sections).map(factsText),
      certification?.statement,
      certification?.signed,
    ],
    '\n\n',
  );
