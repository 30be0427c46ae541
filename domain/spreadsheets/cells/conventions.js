import {remember} from '../remember.js';
import {words} from '../wording.js';
import {isDayOrYear, readDateCell, readHeadingOrder} from './dates.js';
import {readHeadingUnit, readSizeCell} from './sizes.js';

// Day and month order, and the unit of a bare size, belong to a whole file.
// A cell is read both ways; one that makes sense only one way is evidence.

/** The cells that are evidence for each way, and those that read differently both ways. */
function survey(cells, read, ways) {
  const evidence = ways.map(way => ({way, cells: []}));
  const doubtful = [];
  for (const cell of cells) {
    const meanings = read(cell.text);
    const [one, other] = ways.map(way => meanings[way]);
    if (one && other && one !== other) {
      doubtful.push(cell);
    } else if (one !== other) {
      evidence[one ? 0 : 1].cells.push(cell);
    }
  }
  const [most, fewest] = evidence.sort(
    (one, other) => other.cells.length - one.cells.length,
  );
  return {way: most.way, agreeing: most.cells, strays: fewest.cells, doubtful};
}

/** A few cells against many are slips. More than that is a file that disagrees with itself. */
const isAgreed = ({agreeing, strays}) =>
  agreeing.length > 0 &&
  strays.length <= agreeing.length / 3 &&
  strays.length <= Math.max(1, agreeing.length / 20);

/**
 * A lone cell may be the slip itself. It does not decide for many others, nor
 * for some that all fall on the first of a month when read the other way.
 */
function restsOnOneCell({way, agreeing, doubtful}, read) {
  const otherWay = way === 'dmy' ? 'mdy' : 'dmy';
  const days = [...new Set(doubtful.map(({text}) => read(text)[otherWay]))];
  return (
    agreeing.length === 1 &&
    (days.length > 4 ||
      (days.length > 1 && days.every(day => day.endsWith('-01'))))
  );
}

const ask = (name, {text, row}) => ({
  name,
  message: words.questions[name](text, row),
});

/**
 * The `value` of the order, if any cell depends on it, or else a `question`.
 * `read(text)` gives `{value}` or `{cause}`.
 */
export function settleDates(cells, headings, answer, calendar) {
  const read = remember(text => readDateCell(text, calendar));
  const found = survey(cells, read, ['dmy', 'mdy']);
  const [first] = [...found.doubtful, ...found.strays, ...found.agreeing];
  const order =
    answer ??
    (isAgreed(found) && !restsOnOneCell(found, read)
      ? found.way
      : headings.map(readHeadingOrder).find(Boolean));
  return {
    value: first && order,
    question: first && !order && ask('dateOrder', first),
    read(text) {
      const {dmy, mdy, [order ?? 'dmy']: value} = read(text);
      const cause =
        dmy || mdy ? words.causes.dateOrder(order) : words.causes.date;
      return value ? {value} : {cause};
    },
  };
}

/** The same for whether "Jun-30" ends in a 'year' or a 'day'. With a day it has no year, and is not read. */
export function settleShortDates(cells, answer, dates) {
  const first = cells.find(({text}) => isDayOrYear(text));
  return {
    question: first && !answer && ask('shortDates', first),
    read: text =>
      answer === 'day' && isDayOrYear(text)
        ? {cause: words.causes.noYear}
        : dates.read(text),
  };
}

/** The same for the unit of sizes that state none. */
export function settleSizes(cells, heading, answer) {
  const read = remember(readSizeCell);
  const found = survey(cells, read, ['mm', 'inch']);
  const stated = new Set(cells.map(it => read(it.text).unit).filter(Boolean));
  const byOthers =
    found.agreeing.length === 0 && stated.size === 1 ? [...stated][0] : null;
  const unit =
    answer ??
    readHeadingUnit(heading) ??
    (isAgreed(found) ? found.way : byOthers);
  const [doubtful] = found.doubtful;
  return {
    value: (doubtful || answer) && unit,
    question: doubtful && !unit && ask('sizeUnit', doubtful),
    read(text) {
      const sizes = read(text);
      const value = unit ? sizes[unit] : (sizes.mm ?? sizes.inch);
      const cause =
        unit && !sizes.unit ? words.causes.sizeIn(unit) : words.causes.size;
      return value ? {value} : {cause};
    },
  };
}
