import {toRecordKey, parseVersion, RECORD_TYPES} from '../../domain/index.js';
import {withAccountLock} from '../sync/accountLock.js';
import {RecordStore} from '../sync/store.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {insertAccount, updateAccount} from './accounts.js';
import {eraseAccount} from './deletion.js';

// An account whose address was never confirmed may have been made by someone who
// mistyped it. When the address's owner claims it, they get a new account. The
// old one is set aside with its records: nobody can sign in to it.

const PAGE = 500;

/** By `formerId`, a phone that holds the old account's records finds them again. */
export async function setAside(trx, {id, email}, passwordHash) {
  await updateAccount(trx, id, {
    email: `set aside ${id}`,
    setAsideFrom: email,
    passwordHash: '',
  });
  await insertAccount(trx, {
    email,
    passwordHash,
    verifiedAt: Date.now(),
    formerId: id,
  });
}

/** The latest set-aside account with that `id`, or `setAsideFrom` that address. */
export const findSetAside = (db, columns) =>
  db
    .selectFrom('accounts')
    .select(['id', 'createdAt'])
    .where('setAsideFrom', 'is not', null)
    .where(eb => eb.and(columns))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();

async function addMissing(store, rows) {
  const versions = rows.map(parseVersion).map(({record, ...version}) => {
    const id = RECORD_TYPES[version.type].fixedId?.(record, store.accountId);
    return {
      ...version,
      record: {...record, id: id ?? record.id},
      source: 'server',
    };
  });
  const held = await store.readStates(
    versions.map(({type, record}) => ({type, id: record.id})),
  );
  const keys = new Set(held.map(({type, id}) => toRecordKey(type, id)));
  await store.write(
    versions.filter(
      ({type, record}) => !keys.has(toRecordKey(type, record.id)),
    ),
  );
}

/** Moves a set-aside account's records to another, whose own stay as they are. Safe to repeat. */
export async function recoverRecords(db, fromId, toId) {
  const from = new RecordStore(db, fromId);
  let rows = await from.readAfter(0, PAGE);
  while (rows.length > 0) {
    await withAccountLock(db, toId, store => addMissing(store, rows));
    await yieldToRequests();
    rows = await from.readAfter(rows.at(-1).stamp, PAGE);
  }
  await eraseAccount(db, fromId);
}
