import {strToU8, zipSync} from 'fflate';
import escape from 'lodash/escape.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';

const FORMATS = ['00000', '"R&D-"0000', '0.0', '#,##0'];

const STYLES = `<styleSheet><numFmts>${FORMATS.map((code, place) => `<numFmt numFmtId="${164 + place}" formatCode="${escape(code)}"/>`).join('')}</numFmts>
<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/>${FORMATS.map((code, place) => `<xf numFmtId="${164 + place}"/>`).join('')}</cellXfs></styleSheet>`;

function cellXml(value, column, row) {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (value instanceof Date) {
    return `<c ${at} s="1"><v>${value / 864e5 + 25569}</v></c>`;
  }
  if (value?.error) {
    return `<c ${at} t="e"><f>A0</f><v>${value.error}</v></c>`;
  }
  if (value?.format) {
    return `<c ${at} s="${FORMATS.indexOf(value.format) + 2}"><v>${value.number}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c ${at}><v>${value}</v></c>`
    : `<c ${at} t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

// As in a real workbook, an empty row is left out.
const rowXml = (cells, place) =>
  cells.length === 0
    ? ''
    : `<row r="${place + 1}">${cells.map((cell, column) => cellXml(cell, column, place + 1)).join('')}</row>`;

/**
 * An .xlsx file from rows by sheet name. A cell is text, a number, a UTC date,
 * an `{error}`, or a `{number, format}` with one of `FORMATS`. `rewrite` may
 * change the XML of its parts, which it gets by path.
 */
export function makeWorkbook(sheets, rewrite) {
  const names = Object.keys(sheets);
  const each = makeXml =>
    names.map((name, place) => makeXml(place + 1, name)).join('');
  const relation = (id, type, target) =>
    `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(n => relation(`r${n}`, 'worksheet', `worksheets/sheet${n}.xml`))}${relation('s', 'styles', 'styles.xml')}${relation('t', 'sharedStrings', '/xl/sharedStrings.xml')}</Relationships>`,
    'xl/styles.xml': STYLES,
  };
  names.forEach((name, place) => {
    parts[`xl/worksheets/sheet${place + 1}.xml`] =
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`;
  });
  rewrite?.(parts);
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}
