import * as z from 'zod';
import {TYPE_NAMES} from '../../domain/index.js';
import {readCheckpoint} from './checkpoints.js';

// A snapshot is all of an account's records, a type at a time, by ranges of ids.
// A page's place is `cursor.type.after`: the account's last stamp as the snapshot
// began, the type, and the last id sent.

// A phone stores a few large pages faster than many small ones.
const PAGE_SIZE = 2000;

const HISTORY_TYPES = ['report', 'withdrawal'];

async function readType(store, type, after) {
  const range = await store.limitRange(type, 'id', {after}, PAGE_SIZE);
  return {...range, rows: await store.readRange(type, 'id', range)};
}

/** A device comes with its history, so that it can be tested at once, and its due date is right and is worked out once. */
async function readDevicesWith(store, historyTypes, after) {
  const range = await store.limitRange(
    'report',
    'parentId',
    await store.limitRange('device', 'id', {after}, PAGE_SIZE),
    PAGE_SIZE,
  );
  const rows = await store.readRange('device', 'id', range);
  for (const type of historyTypes) {
    rows.push(...(await store.readRange(type, 'parentId', range)));
  }
  return {...range, rows};
}

const PLACE = new RegExp(
  `^(\\d{1,16})\\.(${TYPE_NAMES.join('|')})\\.([\\w.-]{0,200})$`,
);

export const placeSchema = z
  .string()
  .regex(PLACE, 'has to be the `next` of the page before')
  .transform(place => {
    const [, cursor, type, after] = PLACE.exec(place);
    return {cursor: Number(cursor), type, after};
  })
  .describe('The `next` of the page before');

/** The page at a `place`, or the first. */
export async function readSnapshot(store, {types, place}) {
  const historyTypes = HISTORY_TYPES.filter(
    name => types.includes('device') && types.includes(name),
  );
  const order = TYPE_NAMES.filter(
    name => types.includes(name) && !historyTypes.includes(name),
  );
  const cursor =
    place?.cursor ?? (await readCheckpoint(store.db, store.accountId));
  let {type, after} = place ?? {type: order[0], after: ''};
  const rows = [];
  while (type && rows.length < PAGE_SIZE) {
    const page = await (type === 'device'
      ? readDevicesWith(store, historyTypes, after)
      : readType(store, type, after));
    rows.push(...page.rows);
    after = page.upTo ?? '';
    type = after ? type : order[order.indexOf(type) + 1];
  }
  return {
    cursor,
    next: type ? [cursor, type, after].join('.') : null,
    ...(!place && {total: await store.countRecords(types)}),
    rows,
  };
}
