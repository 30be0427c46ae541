import {toLocalDay, getDefaults} from 'domain/index';
import chunk from 'lodash/chunk';
import pick from 'lodash/pick';
import range from 'lodash/range';
import {metaStatements, readMeta} from 'services/database/meta';
import {newId} from 'services/ids';

// What this phone's last imports wrote. Each entry is `{type, record}`, and has
// the `blanks` that were filled in if the record was there before.

const IMPORTS_KEPT = 5;

// Android cannot read a row of more than 2 MB.
const ENTRIES_PER_PAGE = 100;

const namePage = (id, page) => `import ${id} ${page}`;

/** The imports that can be undone, the last first. */
export const readImports = async db => (await readMeta(db, 'imports')) ?? [];

export const readLastImport = async db => (await readImports(db))[0] ?? null;

export async function readLog(db, {id, pages}) {
  const entries = [];
  for (const page of range(pages)) {
    entries.push(...(await readMeta(db, namePage(id, page))));
  }
  return entries;
}

/** The statements that leave only `kept` in the log, and drop the entries of `dropped`. */
export const trimStatements = (kept, dropped) => [
  ...metaStatements('imports', kept),
  ...dropped.map(({id}) => [
    'DELETE FROM meta WHERE name LIKE ?',
    [namePage(id, '%')],
  ]),
];

/** A record without its defaults, which the schema fills in faster than it checks them. */
function omitDefaults(type, record) {
  const defaults = getDefaults(type);
  const written = {};
  for (const field of Object.keys(record)) {
    if (record[field] !== defaults[field]) {
      written[field] = record[field];
    }
  }
  return written;
}

/** What a preview writes, as the log's entries. They serve as edits too. */
export const listEntries = ({records, filled}) => [
  ...Object.entries(records).flatMap(([type, ofType]) =>
    ofType.map(record => ({type, record: omitDefaults(type, record)})),
  ),
  ...filled.map(({type, base, fields}) => ({
    type,
    record: omitDefaults(type, {...base, ...fields}),
    blanks: pick(base, Object.keys(fields)),
  })),
];

export function logStatements(earlier, fileName, entries) {
  const pages = chunk(entries, ENTRIES_PER_PAGE);
  const summary = {
    id: newId(),
    fileName,
    importedOn: toLocalDay(new Date()),
    added: entries.filter(it => it.type === 'device' && !it.blanks).length,
    filled: entries.filter(it => it.blanks).length,
    pages: pages.length,
  };
  const all = [summary, ...earlier];
  return [
    ...trimStatements(all.slice(0, IMPORTS_KEPT), all.slice(IMPORTS_KEPT)),
    ...pages.flatMap((page, at) =>
      metaStatements(namePage(summary.id, at), page),
    ),
  ];
}
