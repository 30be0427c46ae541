import {INCHES_BY_MM, SIZES_MM} from '../../devices.js';

/** "2 1/2", "2-1/2", "2½", "2.5" and "2,5" all give 2.5. */
function parseNumber(text) {
  const spelled = text
    .replace(/[¼⅜½¾]/, sign => ` ${sign.normalize('NFKD').replace('⁄', '/')}`)
    .trim();
  const fraction = /^(?:(\d+)[\s-]+)?(\d)\/(\d)$/.exec(spelled);
  return fraction
    ? Number(fraction[1] ?? 0) + fraction[2] / fraction[3]
    : Number(/^\d*[.,]?\d+$/.exec(spelled)?.[0].replace(',', '.'));
}

const MM_BY_INCHES = new Map(
  SIZES_MM.map(mm => [parseNumber(INCHES_BY_MM[mm]), mm]),
);

const MM = /^dn|(mm|nb)$/;
const INCH = /("|''|”|″|in\.?|inch|inches)$/;

export function readHeadingUnit(heading) {
  const words = heading.toLowerCase().split(/[^a-z"]+/);
  if (words.some(word => /^(size)?(mm|dn)$/.test(word))) {
    return 'mm';
  }
  return words.some(word => /^(size)?(in|inch|inches|")$/.test(word))
    ? 'inch'
    : null;
}

/**
 * The size in mm that a cell means if bare numbers are `mm`, and if they are
 * `inch`; null where that gives no nominal size. `unit` is the one it states.
 */
export function readSizeCell(cell) {
  const text = cell
    .slice(0, 60)
    .toLowerCase()
    .replace(/\s*\(.*\)$/, '');
  const number = parseNumber(text.replace(MM, '').replace(INCH, ''));
  const sizes = {
    mm: SIZES_MM.includes(number) ? number : null,
    inch: MM_BY_INCHES.get(number) ?? null,
  };
  const inInches = INCH.test(text) || !Number.isInteger(number);
  const unit = MM.test(text) ? 'mm' : inInches && 'inch';
  return unit ? {mm: sizes[unit], inch: sizes[unit], unit} : sizes;
}
