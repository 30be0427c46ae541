import {dayOf} from 'domain/index';
import {
  deviceSheet,
  NOTHING_STORED,
  previewImport,
  reportSheet,
} from 'domain/sheets/index';
import keyBy from 'lodash/keyBy';
import {newId} from 'services/ids';
import {readListed} from './devices';
import {edit} from './edits';
import {bodyOf, readRecords} from './reads';
import {REPLACED} from './reports';

const PAGE = 'LIMIT 500';

/** Reads a whole table a page at a time, so that the screen keeps answering. */
async function eachPage(readAfter, take) {
  let page = await readAfter('');
  while (page.length > 0) {
    take(page);
    page = await readAfter(page[page.length - 1].id);
  }
}

async function readStored(db) {
  const stored = {};
  for (const type of Object.keys(NOTHING_STORED)) {
    stored[type] = [];
    await eachPage(
      id => readRecords(db, type, `AND id > ? ORDER BY id ${PAGE}`, [id]),
      page => stored[type].push(...page),
    );
  }
  return stored;
}

/** What importing a table would do to this account. It changes nothing. */
export async function previewTable(db, table, choices, onProgress) {
  const revision = db.revision();
  const context = {today: dayOf(new Date()), newId, onProgress};
  const preview = await previewImport(
    table,
    choices,
    await readStored(db),
    context,
  );
  return {...preview, table, choices, revision};
}

/** Saves all that a preview adds, in one write. It plans again if records changed since. */
export const importPreview = (db, preview, onProgress) =>
  edit(
    db,
    async () => {
      const {records} =
        preview.revision === db.revision()
          ? preview
          : await previewTable(db, preview.table, preview.choices);
      return Object.entries(records).flatMap(([type, ofType]) =>
        ofType.map(record => ({type, record})),
      );
    },
    {onProgress},
  );

async function csvOf(sheet, readAfter) {
  const parts = [sheet.head];
  await eachPage(readAfter, page => parts.push(sheet.body(page)));
  return parts.join('');
}

export async function exportDevices(db) {
  const authorities = keyBy(await readRecords(db, 'authority'), 'id');
  const chosen = `SELECT id FROM devices WHERE +deleted = 0 AND id > ? ORDER BY id ${PAGE}`;
  return csvOf(deviceSheet, async id =>
    (await readListed(db, chosen, [id], 'd.id')).map(device => ({
      ...device,
      authority: authorities[device.site.authorityId],
    })),
  );
}

export const exportReports = db =>
  csvOf(reportSheet, async id => {
    const rows = await db.select(
      `SELECT body, ${REPLACED} AS replaced FROM reports r WHERE +status = 'complete' AND id > ? ORDER BY id ${PAGE}`,
      [id],
    );
    return rows.map(row => ({...bodyOf(row), replaced: row.replaced}));
  });
