import {randomUUID} from 'node:crypto';
import * as migration004 from './migrations/004-sync.js';
import * as migration005 from './migrations/005-accounts.js';
import * as migration006 from './migrations/006-reminders.js';
import * as migration007 from './migrations/007-mail.js';
import * as migration008 from './migrations/008-ownership.js';
import * as migration009 from './migrations/009-dueRounds.js';

// A released migration never changes: add the next number instead.
// Times are milliseconds since 1970. Secrets are stored only as hashes.

const required = column => column.notNull();
const key = column => column.primaryKey();
const account = column => column.notNull().references('accounts.id');

const createIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();

async function accounts(db) {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('verifiedAt', 'bigint')
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('previousHash', 'text')
    .addColumn('accountId', 'text', account)
    .addColumn('issuedAt', 'bigint', required)
    .execute();
  await createIndex(db, 'sessions', ['previousHash']);
  await createIndex(db, 'sessions', ['accountId']);
  await db.schema
    .createTable('codes')
    .addColumn('codeHash', 'text', key)
    .addColumn('purpose', 'text', required)
    .addColumn('accountId', 'text', account)
    .addColumn('challenge', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'codes', ['expiresAt']);
  await db.schema
    .createTable('allowances')
    .addColumn('id', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'allowances', ['expiresAt']);
}

const versionColumns = table =>
  table
    .addColumn('accountId', 'text', account)
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('changeId', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('source', 'text', required);

async function addToAccounts(db, columns) {
  for (const [name, type, initial] of columns) {
    await db.schema
      .alterTable('accounts')
      .addColumn(name, type, column => column.notNull().defaultTo(initial))
      .execute();
  }
}

async function records(db) {
  await addToAccounts(db, [['lastStamp', 'bigint', 0]]);
  await versionColumns(db.schema.createTable('records'))
    .addColumn('stamp', 'bigint', required)
    .addColumn('parentId', 'text')
    .addColumn('otherParentId', 'text')
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['accountId', 'type', 'id'])
    .execute();
  await createIndex(db, 'records', ['accountId', 'stamp']);
  await createIndex(db, 'records', ['accountId', 'type', 'parentId']);
  await versionColumns(db.schema.createTable('lostVersions'))
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('lostVersions_key', [
      'accountId',
      'id',
      'changeId',
      'type',
    ])
    .execute();
  await db.schema
    .createTable('history')
    .addColumn('epoch', 'text', key)
    .execute();
  await db.insertInto('history').values({epoch: randomUUID()}).execute();
}

async function queues(db) {
  await db.schema
    .createTable('mailQueue')
    .addColumn('accountId', 'text', account)
    .addColumn('sendId', 'text', required)
    .addColumn('leasedUntil', 'bigint', required)
    .addPrimaryKeyConstraint('mailQueue_key', ['accountId', 'sendId'])
    .execute();
  await addToAccounts(db, [
    ['timeZone', 'text', 'UTC'],
    ['plannedStamp', 'bigint', 0],
    ['plannedLeadDays', 'integer', 0],
    ['remindedOn', 'text', ''],
    ['leasedUntil', 'bigint', 0],
  ]);
  await db.schema
    .createTable('reminders')
    .addColumn('accountId', 'text', account)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('dueOn', 'text', required)
    .addColumn('fireOn', 'text', required)
    .addColumn('sent', 'integer', required)
    .addPrimaryKeyConstraint('reminders_key', ['accountId', 'id'])
    .execute();
  await createIndex(db, 'reminders', ['sent', 'fireOn', 'accountId']);
  await createIndex(db, 'reminders', ['accountId', 'sent', 'fireOn']);
  await createIndex(db, 'reminders', ['accountId', 'sent', 'targetId']);
}

export const migrations = {
  '001-accounts': {up: accounts},
  '002-records': {up: records},
  '003-queues': {up: queues},
  '004-sync': migration004,
  '005-accounts': migration005,
  '006-reminders': migration006,
  '007-mail': migration007,
  '008-ownership': migration008,
  '009-dueRounds': migration009,
};
