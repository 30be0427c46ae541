import {joinParts} from '../naming.js';
import {labels, printed, terms} from '../wording/index.js';

const block = (title, lines) => [title.toUpperCase(), ...lines].join('\n');

const reading = ({label, value, limit, mark, verdict}) =>
  `${label}: ${joinParts([value, `${printed.columns.limit.toLowerCase()} ${limit}`, mark, terms.results[verdict]])}`;

/** `describeReport`'s result as plain text, for mail readers that show no HTML. */
export const reportText = ({
  title,
  number,
  result,
  overridden,
  replaced,
  warnings,
  tables,
  sections,
  statement,
}) =>
  joinParts(
    [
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
      replaced,
      warnings.length > 0 && block(printed.warnings, warnings),
      ...tables.map(table => block(table.title, table.rows.map(reading))),
      ...sections.map(section =>
        block(
          section.title,
          section.rows.map(row => `${row.label}: ${row.value}`),
        ),
      ),
      statement,
    ],
    '\n\n',
  );
