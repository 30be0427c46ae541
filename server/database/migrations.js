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

export const migrations = {
  '001-accounts': {up: accounts},
};
