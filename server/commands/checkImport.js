import {randomUUID} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import {fold} from '../../domain/search.js';
import {
  checkFileSize,
  COLUMNS,
  MEANINGS,
  NOTHING_STORED,
  previewImport,
  readTables,
  toWordKey,
} from '../../domain/spreadsheets/index.js';

const FLAGS = {
  columns: ({column}) => `--column ${column}=HEADING`,
  dateOrder: () => '--date-order dmy or --date-order mdy',
  shortDates: () => '--short-dates year or --short-dates day',
  sizeUnit: () => '--size-unit mm or --size-unit inch',
};

/** The place of `wanted` among `names`, or an error that lists them. */
function findIndexByName(names, wanted, flag) {
  const place = names.findIndex(name => fold(name) === fold(wanted));
  if (place < 0) {
    throw new Error(`${flag}: "${wanted}" is not one of: ${names.join(', ')}`);
  }
  return place;
}

const findByName = (names, wanted, flag) =>
  wanted && names[findIndexByName(names, wanted, flag)];

const readMeanings = flags =>
  Object.entries(MEANINGS).flatMap(([topic, meanings]) =>
    (flags[`${topic}-word`] ?? []).map(pair => {
      const [word, meaning = ''] = pair.split(/[=](?=[^=]*$)/);
      const names = Object.keys(meanings);
      const place = findIndexByName(names, meaning, `--${topic}-word`);
      return [toWordKey(topic, word), names[place]];
    }),
  );

const describeWord = ({topic, text}) => ({
  word: text,
  flag: `--${topic}-word`,
  meanings: Object.keys(MEANINGS[topic]).join(', '),
});

function readChoices(flags, table) {
  const columns = (flags.column ?? []).map(pair => {
    const [column, heading] = pair.split(/[=](.*)/s);
    return [
      findByName(COLUMNS, column, '--column'),
      heading ? findIndexByName(table.headings, heading, '--column') : null,
    ];
  });
  return {
    columns: Object.fromEntries(columns),
    toNotes: flags['to-notes']?.map(heading =>
      findIndexByName(table.headings, heading, '--to-notes'),
    ),
    dateOrder: findByName(['dmy', 'mdy'], flags['date-order'], '--date-order'),
    shortDates: findByName(
      ['year', 'day'],
      flags['short-dates'],
      '--short-dates',
    ),
    meanings: Object.fromEntries(readMeanings(flags)),
    sizeUnit: findByName(['mm', 'inch'], flags['size-unit'], '--size-unit'),
  };
}

const describeDevice = ({device, site, customer, dueStatus}, authorities) => ({
  customer: customer.name,
  ...pick(site, ['label', 'address', 'city', 'region', 'postcode']),
  authority: authorities[site.authorityId]?.name ?? null,
  accountNo: device.accountNo || site.accountNo,
  ...pick(device, ['typeName', 'locationDesc', 'protects']),
  ...pick(device, ['serial', 'type', 'make', 'model', 'sizeMm']),
  ...pick(device, ['bypass', 'intervalMonths', 'archived', 'notes']),
  lastTest: dueStatus.lastTestedOn,
  ...pick(dueStatus, ['lastResult', 'nextDue']),
});

/** Prints what importing a file into an empty account would do. */
export async function run(file, flags) {
  checkFileSize((await stat(file)).size);
  const tables = await readTables(await readFile(file));
  const names = tables.map(({name}) => name);
  const table =
    tables[flags.sheet ? findIndexByName(names, flags.sheet, '--sheet') : 0];
  const preview = await previewImport(
    table,
    readChoices(flags, table),
    NOTHING_STORED,
    {now: new Date(), newId: randomUUID},
  );
  if (preview.questions.length > 0) {
    throw new Error(
      preview.questions
        .map(it => `${it.message} Answer with ${FLAGS[it.name](it)}.`)
        .join('\n'),
    );
  }
  const authorities = keyBy(preview.records.authority, 'id');
  const otherSheets = names.filter(name => name !== table.name);
  return JSON.stringify(
    {
      customers: preview.records.customer.length,
      sites: preview.records.site.length,
      ...pick(preview, ['withoutDue', 'dateOrder']),
      unusedColumns: preview.unused.map(({name}) => name),
      devices: preview.devices.map(it => describeDevice(it, authorities)),
      ...pick(preview, ['problems', 'warnings', 'sharedSerials']),
      unknownWords: preview.unknownWords.map(describeWord),
      ...(otherSheets.length > 0 && {otherSheets}),
    },
    null,
    1,
  );
}
