import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import * as z from 'zod';
import {TYPE_NAMES} from '../../domain/index.js';
import {readCheckpoint} from './checkpoints.js';
import {findEarlierReports} from './earlierReports.js';
import {SUMMARY_COLUMNS} from './recordRows.js';

// A snapshot is all of an account's records, in the order that suits a new phone.
// It has parts, each read by ranges of ids. A page's place is `cursor.part.after`:
// the account's last stamp as the snapshot began, the part, and the last id sent.

// A phone stores a few large pages faster than many small ones. With five reports
// a device, these give about 2,000 records a page in every part.
const PAGE_SIZE = 2000;
const DEVICES_AT_ONCE = 1000;
const REPORTS_AT_ONCE = {current: 5000, earlier: 2500};

async function readType(store, {part, after}) {
  const range = await store.limitRange(part, 'id', {after}, PAGE_SIZE);
  return {...range, rows: await store.readRange(part, 'id', range)};
}

/** The next devices, and their reports in two lists: the `current` and the `earlier`. */
async function readDevices(store, {part, after}) {
  const range = await store.limitRange(
    'report',
    'parentId',
    await store.limitRange('device', 'id', {after}, DEVICES_AT_ONCE),
    REPORTS_AT_ONCE[part],
  );
  const devices = await store.readRange('device', 'id', range);
  const reports = await store.readRange(
    'report',
    'parentId',
    range,
    SUMMARY_COLUMNS,
  );
  const earlierIds = await findEarlierReports(store, devices, reports);
  const [earlier, current] = partition(
    reports.map(({id}) => ({type: 'report', id})),
    ({id}) => earlierIds.has(id),
  );
  return {range, devices, current, earlier};
}

async function readCurrent(store, place) {
  const {range, devices, current} = await readDevices(store, place);
  return {...range, rows: [...devices, ...(await store.readRows(current))]};
}

async function readEarlier(store, place) {
  const {range, current, earlier} = await readDevices(store, place);
  // After a write, there is no telling which reports were left for this part.
  const unchanged =
    place.cursor === (await readCheckpoint(store.db, store.accountId));
  const wanted = unchanged ? earlier : [...current, ...earlier];
  return {...range, rows: await store.readRows(wanted)};
}

const TOGETHER = ['device', 'report'];
const READERS = {current: readCurrent, earlier: readEarlier};

const PART_NAMES = [...TYPE_NAMES, ...Object.keys(READERS)].join('|');

export const placeSchema = z
  .string()
  .regex(
    new RegExp(`^\\d{1,16}\\.(${PART_NAMES})\\.[\\w-]{0,36}$`),
    'has to be the `next` of the page before',
  )
  .transform(place => {
    const [cursor, part, after] = place.split('.');
    return {cursor: Number(cursor), part, after};
  })
  .describe('The `next` of the page before');

/** A device comes after all that its due date depends on, and with its latest report. */
function listParts(types) {
  const known = TYPE_NAMES.filter(type => types.includes(type));
  return TOGETHER.every(type => known.includes(type))
    ? [...difference(known, TOGETHER), ...Object.keys(READERS)]
    : known;
}

/** The page at a `place`, or the first. */
export async function readSnapshot(store, {types, place}) {
  const parts = listParts(types);
  const cursor =
    place?.cursor ?? (await readCheckpoint(store.db, store.accountId));
  let {part, after} = place ?? {part: parts[0], after: ''};
  const rows = [];
  while (part && rows.length < PAGE_SIZE) {
    const read = READERS[part] ?? readType;
    const page = await read(store, {part, after, cursor});
    rows.push(...page.rows);
    after = page.upTo ?? '';
    if (after) {
      break;
    }
    part = parts[parts.indexOf(part) + 1];
  }
  return {
    cursor,
    next: part ? [cursor, part, after].join('.') : null,
    ready: !part || part === 'earlier',
    ...(!place && {total: await store.countRecords(types)}),
    rows,
  };
}
