import {words} from '../wording.js';
import {createBudget, FileError} from './limits.js';
import {readNumberFormats} from './numberFormats.js';
import {createTextCollector, readWorksheet} from './worksheet.js';
import {openXmlArchive} from './xmlArchive.js';

const MAX_SHEETS = 250;

export const isWorkbook = bytes =>
  [0x50, 0x4b, 3, 4].every((byte, place) => bytes[place] === byte);

/** The workbook's `sheets`, each `{name, id}`, and whether its dates count `from1904`. */
async function readContents(readPart) {
  const contents = {sheets: [], from1904: false};
  const found = await readPart('xl/workbook.xml', {
    open(name, getAttribute) {
      if (name === 'workbookPr') {
        contents.from1904 ||= /^(1|true)$/.test(getAttribute('date1904'));
      } else if (name === 'sheet') {
        const sheet = {name: getAttribute('name'), id: getAttribute('id')};
        if (contents.sheets.push(sheet) > MAX_SHEETS) {
          throw new FileError(words.file.tooManySheets(MAX_SHEETS));
        }
      }
    },
  });
  if (!found) {
    throw new Error(words.file.noSheets);
  }
  return contents;
}

/** The path of each part by its id, and by its kind, such as "styles". */
async function readPaths(readPart) {
  const paths = new Map();
  await readPart('xl/_rels/workbook.xml.rels', {
    open(name, getAttribute) {
      if (name === 'Relationship') {
        const target = getAttribute('Target');
        const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
        paths.set(getAttribute('Id'), path);
        paths.set(getAttribute('Type').split('/').pop(), path);
      }
    },
  });
  return paths;
}

async function readSharedStrings(readPart, path) {
  const strings = [];
  const collector = createTextCollector();
  await readPart(path, {
    open: (name, getAttribute, parent) => collector.open(name, parent),
    text: collector.add,
    close: name => name === 'si' && strings.push(collector.take()),
  });
  return strings;
}

async function readSheets(bytes) {
  const readPart = openXmlArchive(bytes);
  const {sheets, from1904} = await readContents(readPart);
  const paths = await readPaths(readPart);
  const workbook = {
    strings: await readSharedStrings(readPart, paths.get('sharedStrings')),
    showNumber: await readNumberFormats(
      readPart,
      paths.get('styles'),
      from1904,
    ),
    budget: createBudget(),
  };
  const read = [];
  for (const {name, id} of sheets) {
    read.push({
      name,
      ...(await readWorksheet(readPart, paths.get(id), workbook)),
    });
  }
  return read;
}

/** The sheets of an .xlsx file, each `{name, rows, width}`. */
export async function readWorkbook(bytes) {
  try {
    return await readSheets(bytes);
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError(words.file.notWorkbook(error.message.slice(0, 80)));
  }
}
