export async function up(db) {
  for (const table of ['records', 'lostVersions']) {
    await db.schema.alterTable(table).addColumn('clock', 'text').execute();
  }
  await db.schema
    .alterTable('lostVersions')
    .addColumn('lostAt', 'bigint')
    .execute();
  await db.updateTable('lostVersions').set({lostAt: Date.now()}).execute();
  await db.schema
    .createIndex('records_otherParent')
    .on('records')
    .columns(['accountId', 'type', 'otherParentId'])
    .execute();
  await db.schema
    .createTable('checkpoints')
    .addColumn('accountId', 'text', column =>
      column.notNull().references('accounts.id'),
    )
    .addColumn('stamp', 'bigint', column => column.notNull())
    .addColumn('passedAt', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('checkpoints_key', ['accountId', 'stamp'])
    .execute();
}
