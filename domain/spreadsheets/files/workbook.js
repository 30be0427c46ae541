import {words} from '../wording.js';
import {createBudget, FileError} from './limits.js';
import {readNumberFormats} from './numberFormats.js';
import {createTextCollector, readWorksheet} from './worksheet.js';
import {isTrue, openXmlArchive} from './xmlArchive.js';

const MAX_SHEETS = 250;

export const isWorkbook = bytes =>
  [0x50, 0x4b, 3, 4].every((byte, place) => bytes[place] === byte);

/** The workbook's `sheets`, whether its dates count `from1904`, and whether it `awaitsCalculation`. */
async function readContents(readPart, path) {
  const contents = {sheets: [], from1904: false};
  const found = await readPart(path, {
    open(name, getAttribute) {
      if (name === 'workbookPr') {
        contents.from1904 ||= isTrue(getAttribute('date1904'));
      } else if (name === 'calcPr') {
        contents.awaitsCalculation = isTrue(getAttribute('fullCalcOnLoad'));
      } else if (name === 'sheet') {
        const sheet = {
          name: getAttribute('name'),
          id: getAttribute('id'),
          hidden: /hidden/i.test(getAttribute('state')),
        };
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

function resolvePath(source, target) {
  const steps = target.startsWith('/') ? [] : source.split('/').slice(0, -1);
  for (const step of target.split('/')) {
    if (step === '..') {
      steps.pop();
    } else if (step && step !== '.') {
      steps.push(step);
    }
  }
  return steps.join('/');
}

/** The path of each part that `source` names, by its id and by its kind, such as "styles". */
async function readPaths(readPart, source) {
  const paths = new Map();
  await readPart(source.replace(/[^/]*$/, '_rels/$&.rels'), {
    open(name, getAttribute) {
      if (name === 'Relationship') {
        const path = resolvePath(source, getAttribute('Target'));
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
  const main =
    (await readPaths(readPart, '')).get('officeDocument') ?? 'xl/workbook.xml';
  const {sheets, from1904, awaitsCalculation} = await readContents(
    readPart,
    main,
  );
  const paths = await readPaths(readPart, main);
  const workbook = {
    awaitsCalculation,
    strings: await readSharedStrings(readPart, paths.get('sharedStrings')),
    showNumber: await readNumberFormats(
      readPart,
      paths.get('styles'),
      from1904,
    ),
    budget: createBudget(),
  };
  const read = [];
  for (const {id, ...sheet} of sheets) {
    read.push({
      ...sheet,
      from1904,
      ...(await readWorksheet(readPart, paths.get(id), workbook)),
    });
  }
  return read;
}

/** The sheets of an .xlsx file, each `{name, hidden, from1904, rows, width}`. */
export async function readWorkbook(bytes) {
  try {
    return await readSheets(bytes);
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError(words.file.notWorkbook(error.message.slice(0, 80)));
  }
}
