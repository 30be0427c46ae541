import {metaStatements, readMeta} from 'services/database/meta';

/** Android says "denied" before anyone was asked, so the app remembers asking. */
export async function readPermission(db, notifier) {
  const status = await notifier.getStatus();
  return status === 'denied' && !(await readMeta(db, 'noticesAsked'))
    ? 'unasked'
    : status;
}

export async function askPermission(db, notifier) {
  await notifier.requestPermission();
  await db.batch(metaStatements('noticesAsked', true), {unseen: true});
}
