import {sql} from 'kysely';

/**
 * A reminder's id came from its firing day, and now comes from its due date and
 * stage. What was sent stays sent, and all else is planned again.
 */
async function renameSentReminders(db) {
  await db.deleteFrom('reminders').where('sent', '=', 0).execute();
  // Any reminder that was sent stands for the early one. 0.1.0 could send several.
  await sql`
    INSERT INTO reminders ("accountId", id, kind, "targetId", "dueOn", "fireOn", sent)
    SELECT "accountId", kind || '.' || "targetId" || '.' || "dueOn" || '.early',
      kind, "targetId", "dueOn", min("fireOn"), 1
    FROM reminders GROUP BY "accountId", kind, "targetId", "dueOn"`.execute(db);
  await sql`
    UPDATE reminders SET id = id || '.day'
    WHERE kind = 'test' AND "fireOn" = "dueOn" AND id NOT LIKE '%.early'`.execute(
    db,
  );
  await db
    .deleteFrom('reminders')
    .where('id', 'not like', '%.early')
    .where('id', 'not like', '%.day')
    .execute();
  await db.updateTable('accounts').set({plannedStamp: 0}).execute();
}

export async function up(db) {
  await renameSentReminders(db);
  const accounts = db.schema.alterTable('accounts');
  const fromZero = column => column.notNull().defaultTo(0);
  await accounts.dropColumn('plannedLeadDays').execute();
  await accounts.addColumn('digestFailures', 'integer', fromZero).execute();
  await accounts.addColumn('digestRetryAt', 'bigint', fromZero).execute();
}
