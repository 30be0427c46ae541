export async function up(db) {
  for (const column of ['pendingEmail', 'lastSessions']) {
    await db.schema.alterTable('accounts').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('accounts').dropColumn('formerId').execute();
  await db.schema
    .createTable('deletedAccounts')
    .addColumn('idHash', 'text', column => column.primaryKey())
    .execute();
}
