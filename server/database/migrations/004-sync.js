const SUMMARY_FIELDS = [
  'status',
  'testDate',
  'completedAt',
  'result',
  'replacesId',
  'retestOfId',
];

async function addSummaries(db) {
  await db.schema.alterTable('records').addColumn('summary', 'text').execute();
  for (const {id: accountId} of await db
    .selectFrom('accounts')
    .select('id')
    .execute()) {
    const key = {accountId, type: 'report'};
    const readAfter = id =>
      db
        .selectFrom('records')
        .select(['id', 'body'])
        .where(eb => eb.and(key))
        .where('id', '>', id)
        .orderBy('id')
        .limit(1000)
        .execute();
    let rows = await readAfter('');
    while (rows.length > 0) {
      for (const {id, body} of rows) {
        await db
          .updateTable('records')
          .set({summary: JSON.stringify(JSON.parse(body), SUMMARY_FIELDS)})
          .where(eb => eb.and({...key, id}))
          .execute();
      }
      rows = await readAfter(rows.at(-1).id);
    }
  }
}

export async function up(db) {
  await addSummaries(db);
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
