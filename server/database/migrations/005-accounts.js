export async function up(db) {
  for (const [table, column, type] of [
    ['accounts', 'setAsideFrom', 'text'],
    ['accounts', 'formerId', 'text'],
    ['accounts', 'deletedAt', 'bigint'],
    ['codes', 'email', 'text'],
    ['codes', 'recoverFrom', 'text'],
    ['codes', 'usedAt', 'bigint'],
  ]) {
    await db.schema.alterTable(table).addColumn(column, type).execute();
  }
  await db
    .updateTable('codes')
    .set(eb => ({
      email: eb
        .selectFrom('accounts')
        .select('accounts.email')
        .whereRef('accounts.id', '=', 'codes.accountId'),
    }))
    .execute();
}
