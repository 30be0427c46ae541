import {strToU8, zipSync} from 'fflate';
import escape from 'lodash/escape.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';

function cellXml(value, column, row) {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (value instanceof Date) {
    return `<c ${at} s="1"><v>${value / 864e5 + 25569}</v></c>`;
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

/** An .xlsx file from rows by sheet name. Cells are text, numbers or UTC dates. */
export function workbookOf(sheets) {
  const names = Object.keys(sheets);
  const each = xmlOf =>
    names.map((name, place) => xmlOf(place + 1, name)).join('');
  const relation = (id, type, target) =>
    `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(n => relation(`r${n}`, 'worksheet', `worksheets/sheet${n}.xml`))}${relation('s', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  names.forEach((name, place) => {
    parts[`xl/worksheets/sheet${place + 1}.xml`] =
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}
