import memoize from 'lodash/memoize.js';
import {format, getFormatFromId, getFormatInfo, isValidFormat} from 'numfmt';
import {DAYS_FROM_1900_TO_1904} from '../cells/dates.js';

// Past 15 digits a spreadsheet has already lost the rest, so that has to show.
const showPlainly = number =>
  Math.abs(number) < 1e15
    ? String(Number(number.toPrecision(15)))
    : number.toExponential();

/**
 * How numbers of a format become text. A date is written year first, and a mask
 * such as 00000 or "SN"0000 is applied. An amount's format is left out.
 */
function makeFormatter(code, from1904) {
  const {type, grouped, maxDecimals} =
    code && isValidFormat(code) ? getFormatInfo(code) : {};
  if (type === 'date' || type === 'datetime') {
    const offset = from1904 ? DAYS_FROM_1900_TO_1904 : 0;
    return memoize(number => format('yyyy-mm-dd', number + offset));
  }
  const isMask = type === 'number' && !grouped && maxDecimals === 0;
  return number =>
    isMask && Number.isInteger(number) && number < 1e15
      ? format(code, number)
      : showPlainly(number);
}

/** Reads a workbook's styles, and gives a function from a number and its style to text. */
export async function readNumberFormats(readPart, path, from1904) {
  const codes = new Map();
  const formatIds = [];
  await readPart(path, {
    open(name, getAttribute, parent) {
      if (parent === 'numFmts') {
        codes.set(Number(getAttribute('numFmtId')), getAttribute('formatCode'));
      } else if (parent === 'cellXfs') {
        formatIds.push(Number(getAttribute('numFmtId') ?? 0));
      }
    },
  });
  const getFormatter = memoize((id = 0) =>
    makeFormatter(codes.get(id) ?? getFormatFromId(id), from1904),
  );
  return (number, style = 0) => getFormatter(formatIds[style])(number);
}
