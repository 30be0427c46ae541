import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {RECORD_TYPES, parseVersion} from '../../domain/index.js';

const ROWS_AT_ONCE = 1000;

// A record has at most two parents. The first is indexed.
const PARENT_COLUMNS = ['parentId', 'otherParentId'];

const REPLACED_COLUMNS = [
  'stamp',
  'updatedAt',
  'changeId',
  'deleted',
  'source',
  ...PARENT_COLUMNS,
  'body',
];

const parentIdsOf = ({type, record}) => {
  const [parentId = null, otherParentId = null] = Object.keys(
    RECORD_TYPES[type].parents,
  ).map(field => record[field]);
  return {parentId, otherParentId};
};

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

  async readVersions(refs) {
    const rows = await this.#read(refs, [
      'type',
      'updatedAt',
      'changeId',
      'deleted',
      'source',
      'body',
    ]);
    return rows.map(row => ({...parseVersion(row), source: row.source}));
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
    return rows.filter(row => !row.deleted).map(row => JSON.parse(row.body));
  }

  async readSetAside(changes) {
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
    for (const [childType, {parents}] of Object.entries(RECORD_TYPES)) {
      const column = PARENT_COLUMNS[Object.values(parents).indexOf(type)];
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
  readAfter(stamp, limit) {
    return this.#from('records')
      .select([
        'type',
        'id',
        'parentId',
        'stamp',
        'updatedAt',
        'changeId',
        'deleted',
        'body',
      ])
      .where('stamp', '>', stamp)
      .orderBy('stamp')
      .limit(limit)
      .execute();
  }

  #rowOf({type, record, updatedAt, changeId, deleted, source}) {
    const {accountId} = this;
    return {
      accountId,
      type,
      id: record.id,
      updatedAt,
      changeId,
      deleted: Number(deleted),
      source,
      body: JSON.stringify(record),
    };
  }

  /** Only inside `withAccountLock`, which is what keeps stamps in order. */
  async write(versions, lost = []) {
    // A stamp is the time in microseconds, and never repeats or goes back.
    const nextStamp = () =>
      (this.lastStamp = Math.max(this.lastStamp + 1, Date.now() * 1000));
    for (const part of chunk(versions, ROWS_AT_ONCE)) {
      await this.db
        .insertInto('records')
        .values(
          part.map(version =>
            Object.assign(this.#rowOf(version), parentIdsOf(version), {
              stamp: nextStamp(),
            }),
          ),
        )
        .onConflict(conflict =>
          conflict
            .columns(['accountId', 'type', 'id'])
            .doUpdateSet(eb =>
              Object.fromEntries(
                REPLACED_COLUMNS.map(name => [
                  name,
                  eb.ref(`excluded.${name}`),
                ]),
              ),
            ),
        )
        .execute();
    }
    for (const part of chunk(lost, ROWS_AT_ONCE)) {
      await this.db
        .insertInto('lostVersions')
        .values(part.map(version => this.#rowOf(version)))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  }
}

/**
 * Runs `work(store)` in a transaction that holds the account's row. Writers of
 * one account so commit in stamp order, and a reader never skips a row.
 */
export const withAccountLock = (db, accountId, work) =>
  db.transaction().execute(async trx => {
    const account = trx.updateTable('accounts').where('id', '=', accountId);
    const {lastStamp} = await account
      .set(eb => ({lastStamp: eb.ref('lastStamp')}))
      .returning('lastStamp')
      .executeTakeFirstOrThrow();
    const store = new RecordStore(trx, accountId, lastStamp);
    const result = await work(store);
    if (store.lastStamp !== lastStamp) {
      await account.set({lastStamp: store.lastStamp}).execute();
    }
    return result;
  });
