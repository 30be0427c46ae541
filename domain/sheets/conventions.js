import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import {readDateCell} from './dateCells.js';
import {readSizeCell, sizeUnitOfHeading} from './sizeCells.js';
import {sheetWords} from './wording.js';

// Day and month order, and the unit of a bare size, belong to a whole column.
// A cell is read both ways; one that makes sense only one way is evidence.

const DATE_COLUMNS = ['installDate', 'lastTest', 'nextDue'];

const sole = values => (values.length === 1 ? values[0] : null);

function survey(cells, read, [one, other]) {
  const evidence = new Set();
  const stated = new Set();
  let doubtful = null;
  let oneSided = null;
  for (const cell of cells) {
    const meanings = read(cell.text);
    if (meanings.unit && meanings[one]) {
      stated.add(meanings.unit);
    } else if (meanings[one] && meanings[other]) {
      doubtful ??= meanings[one] === meanings[other] ? null : cell;
    } else if (meanings[one] || meanings[other]) {
      evidence.add(meanings[one] ? one : other);
      oneSided ??= cell;
    }
  }
  // With evidence both ways, nothing in the column can be trusted unasked.
  const open = evidence.size > 1 ? (doubtful ?? oneSided) : doubtful;
  return {evidence: [...evidence], stated: [...stated], open};
}

const questionOf = (name, {text, row}) => ({
  name,
  message: sheetWords.questions[name](text, row),
});

/** `read(column, text)` gives a day or null, once there is no `question`. */
export function settleDates(cellsOf, answer, today) {
  const read = memoize(text => readDateCell(text, today));
  const surveys = DATE_COLUMNS.map(column =>
    survey(cellsOf(column), read, ['dmy', 'mdy']),
  );
  const ofFile = answer ?? sole(uniq(surveys.flatMap(each => each.evidence)));
  const orders = surveys.map(each => sole(each.evidence) ?? ofFile);
  const open = surveys.find((each, place) => each.open && !orders[place])?.open;
  return {
    question: open && questionOf('dateOrder', open),
    read: (column, text) =>
      read(text)[orders[DATE_COLUMNS.indexOf(column)] ?? 'dmy'],
  };
}

/** `read(text)` gives a size in mm or null, once there is no `question`. */
export function settleSizes(cells, heading, answer) {
  const read = memoize(readSizeCell);
  const {evidence, stated, open} = survey(cells, read, ['mm', 'inch']);
  const unit =
    sizeUnitOfHeading(heading) ??
    answer ??
    sole(evidence.length > 0 ? evidence : stated);
  return {
    question: open && !unit && questionOf('sizeUnit', open),
    read: text => read(text)[unit ?? 'mm'],
    refusal: text =>
      unit && !read(text).unit
        ? sheetWords.problems.sizeIn(unit)
        : sheetWords.problems.size,
  };
}
