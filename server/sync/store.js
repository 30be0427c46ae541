import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {
  listChildLinks,
  parseVersion,
  RECORD_TYPES,
  serializeVersion,
  TYPE_NAMES,
} from '../../domain/index.js';
import {
  copyColumns,
  PARENT_COLUMNS,
  SUMMARY_COLUMNS,
  toRecords,
  toSummaries,
  upsertRows,
} from './recordRows.js';

const ROWS_AT_ONCE = 1000;

const PULLED_COLUMNS = [
  'type',
  'id',
  'parentId',
  'stamp',
  'updatedAt',
  'changeId',
  'deleted',
  'clock',
  'body',
];

/** One account's records in SQL. Every query here is bound to that account. */
export class RecordStore {
  constructor(db, accountId, lastStamp) {
    this.db = db;
    this.accountId = accountId;
    this.lastStamp = lastStamp;
  }

  #from(table) {
    return this.db.selectFrom(table).where('accountId', '=', this.accountId);
  }

  /** The rows whose `column` is among the refs' ids, each among its own type. */
  async #read(refs, columns, column = 'id') {
    const rows = [];
    for (const [type, ofType] of Object.entries(groupBy(refs, 'type'))) {
      for (const ids of chunk(uniq(ofType.map(ref => ref.id)), ROWS_AT_ONCE)) {
        rows.push(
          await this.#from('records')
            .select(columns)
            .where('type', '=', type)
            .where(column, 'in', ids)
            .execute(),
        );
      }
    }
    return rows.flat();
  }

  async readVersions(refs, column = 'id') {
    const rows = await this.#read(refs, [...PULLED_COLUMNS, 'source'], column);
    return rows.map(row => ({
      ...parseVersion(row),
      source: row.source,
      stamp: row.stamp,
    }));
  }

  readStates(refs) {
    return this.#read(refs, ['type', 'id', 'deleted']);
  }

  /** The records of a type that are not deleted, by `id` or by `parentId`. */
  async readRecords(type, ids, column = 'id') {
    const rows = await this.#read(
      ids.map(id => ({type, id})),
      ['deleted', 'body'],
      column,
    );
    return toRecords(type, rows);
  }

  /** Of the reports of some devices. */
  async readSummaries(deviceIds) {
    const refs = deviceIds.map(id => ({type: 'report', id}));
    return toSummaries(await this.#read(refs, SUMMARY_COLUMNS, 'parentId'));
  }

  async readLost(changes) {
    const changeIds = uniq(changes.map(change => change.changeId));
    return changeIds.length === 0
      ? []
      : this.#from('lostVersions')
          .select(['type', 'id', 'changeId'])
          .where(
            'id',
            'in',
            changes.map(change => change.record.id),
          )
          .where('changeId', 'in', changeIds)
          .execute();
  }

  async hasChildren({type, id}) {
    for (const {type: childType, field} of listChildLinks(type)) {
      const fields = Object.keys(RECORD_TYPES[childType].parents);
      const column = PARENT_COLUMNS[fields.indexOf(field)];
      const query =
        column &&
        this.#from('records')
          .select('id')
          .where(eb => eb.and({type: childType, [column]: id, deleted: 0}));
      if (await query?.limit(1).executeTakeFirst()) {
        return true;
      }
    }
    return false;
  }

  /** The rows written after a stamp, oldest first. */
  readAfter(stamp, limit, types = TYPE_NAMES) {
    return (
      this.#from('records')
        .select(PULLED_COLUMNS)
        .where('stamp', '>', stamp)
        // As an expression, it cannot tempt the planner away from the index on stamps.
        .where(sql`type || ''`, 'in', types)
        .orderBy('stamp')
        .limit(limit)
        .execute()
    );
  }

  /** A type's rows whose `column` lies `after` one id and `upTo` another, if that is given. */
  #inRange(type, column, {after, upTo}) {
    return this.#from('records')
      .where('type', '=', type)
      .where(column, '>', after)
      .$if(Boolean(upTo), query => query.where(column, '<=', upTo))
      .orderBy(column);
  }

  readRange(type, column, range) {
    return this.#inRange(type, column, range).select(PULLED_COLUMNS).execute();
  }

  /** The range, cut short at its row number `count` if it has as many. */
  async limitRange(type, column, range, count) {
    const row = await this.#inRange(type, column, range)
      .select(column)
      .limit(1)
      .offset(count - 1)
      .executeTakeFirst();
    return row ? {...range, upTo: row[column]} : range;
  }

  async countRecords(types) {
    const {count} = await this.#from('records')
      .select(eb => eb.fn.countAll().as('count'))
      .where('type', 'in', types)
      .executeTakeFirst();
    return count;
  }

  #makeRow(version, columns) {
    return Object.assign(serializeVersion(version), columns, {
      accountId: this.accountId,
      type: version.type,
      source: version.source,
    });
  }

  /** Only inside `withAccountLock`, which is what keeps stamps in order. */
  async write(versions, lost = []) {
    // A stamp is the time in microseconds, and never repeats or goes back.
    const nextStamp = () =>
      (this.lastStamp = Math.max(this.lastStamp + 1, Date.now() * 1000));
    await upsertRows(
      this.db,
      versions.map(version =>
        this.#makeRow(version, {...copyColumns(version), stamp: nextStamp()}),
      ),
    );
    for (const part of chunk(lost, ROWS_AT_ONCE)) {
      await this.db
        .insertInto('lostVersions')
        .values(
          part.map(version => this.#makeRow(version, {lostAt: Date.now()})),
        )
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  }
}
