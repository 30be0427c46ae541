/** A failure and its retests now move a due date once, so every pending reminder is planned again. */
export async function up(db) {
  await db.updateTable('accounts').set({plannedStamp: 0}).execute();
}
