import {randomUUID} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';
import {dayOf, fold} from '../../domain/index.js';
import {
  checkFileSize,
  COLUMNS,
  NOTHING_STORED,
  previewImport,
  readTables,
} from '../../domain/sheets/index.js';

const FLAGS = {
  columns: ({column}) => `--column ${column}=HEADING`,
  dateOrder: () => '--date-order dmy or --date-order mdy',
  sizeUnit: () => '--size-unit mm or --size-unit inch',
};

/** The place of `wanted` among `names`, or an error that lists them. */
function placeAmong(names, wanted, flag) {
  const place = names.findIndex(name => fold(name) === fold(wanted));
  if (place < 0) {
    throw new Error(`${flag}: "${wanted}" is not one of: ${names.join(', ')}`);
  }
  return place;
}

const oneOf = (names, wanted, flag) =>
  wanted && names[placeAmong(names, wanted, flag)];

function choicesOf(flags, table) {
  const columns = (flags.column ?? []).map(pair => {
    const [column, heading] = pair.split(/[=](.*)/s);
    return [
      oneOf(COLUMNS, column, '--column'),
      heading ? placeAmong(table.headings, heading, '--column') : null,
    ];
  });
  return {
    columns: Object.fromEntries(columns),
    dateOrder: oneOf(['dmy', 'mdy'], flags['date-order'], '--date-order'),
    sizeUnit: oneOf(['mm', 'inch'], flags['size-unit'], '--size-unit'),
  };
}

/** Prints what importing a file into an empty account would do. */
export async function run(file, flags) {
  checkFileSize((await stat(file)).size);
  const tables = await readTables(await readFile(file));
  const names = tables.map(({name}) => name);
  const table =
    tables[flags.sheet ? placeAmong(names, flags.sheet, '--sheet') : 0];
  const {questions, added, records, problems} = await previewImport(
    table,
    choicesOf(flags, table),
    NOTHING_STORED,
    {
      today: dayOf(new Date()),
      newId: randomUUID,
    },
  );
  if (questions.length > 0) {
    throw new Error(
      questions
        .map(it => `${it.message} Answer with ${FLAGS[it.name](it)}.`)
        .join('\n'),
    );
  }
  const byId = new Map(
    [...records.customer, ...records.site].map(record => [record.id, record]),
  );
  const devices = records.device.map(
    ({siteId, serial, type, sizeMm, make, model}, place) => {
      const {customerId, address, city, postcode} = byId.get(siteId);
      const customer = byId.get(customerId).name;
      return {
        customer,
        address,
        city,
        postcode,
        serial,
        type,
        make,
        model,
        sizeMm,
        nextDue: added[place].nextDue,
      };
    },
  );
  const otherSheets = names.filter(name => name !== table.name);
  return JSON.stringify(
    {devices, problems, ...(otherSheets.length > 0 && {otherSheets})},
    null,
    1,
  );
}
