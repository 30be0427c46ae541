/** A queued email can carry several sends. `sendId` names the first. */
export const up = db =>
  db.schema
    .alterTable('mailQueue')
    .addColumn('otherSendIds', 'text', column =>
      column.notNull().defaultTo('[]'),
    )
    .execute();
