import escape from 'lodash/escape.js';
import unescape from 'lodash/unescape.js';
import {format, getFormatInfo} from 'numfmt';

// The workbook reader gives an error such as #REF! as a blank, and a number
// without its format, so that the postcode 02138 is 2138. Such cells are
// rewritten here as the text that they show, before the reader sees them.

const attribute = (tag, name) =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** The opening tags called `name` inside the one element called `list`. */
function tagsIn(xml, list, name) {
  const [, inside = ''] = xml.split(list);
  return inside.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*`, 'g')) ?? [];
}

/** A format that sets out digits, as 00000 or "SN"0000 do, and not an amount. */
function isDigitMask(code) {
  const {type, grouped, maxDecimals} = getFormatInfo(code);
  return type === 'number' && !grouped && maxDecimals === 0;
}

/** The digit mask of each cell style, by its number; undefined where it has none. */
export function digitMasksOf(stylesXml) {
  const masks = new Map(
    tagsIn(stylesXml, 'numFmts', 'numFmt')
      .map(tag => [
        attribute(tag, 'numFmtId'),
        unescape(attribute(tag, 'formatCode')),
      ])
      .filter(([, code]) => isDigitMask(code)),
  );
  return tagsIn(stylesXml, 'cellXfs', 'xf').map(tag =>
    masks.get(attribute(tag, 'numFmtId')),
  );
}

// A cell's attributes, then its formula if it has one, then its value.
const CELL =
  /(<(?:\w+:)?c)(\s[^<>]*)(>\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>\s*)?)?<(?:\w+:)?v>)([^<]*)/g;

export function withCellsAsShown(sheetXml, masks) {
  return sheetXml.replace(CELL, (cell, open, attributes, upToValue, value) => {
    const asText = text =>
      `${open}${attributes.replace(/\st="\w+"/, '')} t="str"${upToValue}${text}`;
    const type = attribute(attributes, 't') ?? 'n';
    if (type === 'e') {
      return asText(value);
    }
    const mask = type === 'n' && masks[attribute(attributes, 's')];
    return mask && /^\d{1,15}$/.test(value)
      ? asText(escape(format(mask, Number(value))))
      : cell;
  });
}
