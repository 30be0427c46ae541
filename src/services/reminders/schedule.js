import {planNotifications} from 'domain/index';
import {metaStatements, readMeta} from 'services/database/meta';
import {readTester} from 'services/records/settings/tester';
import {wordNotifications} from './notificationText';
import {coverStatement, readGroups} from './targets';

const toId = day => `notice-${day}`;

const write = (db, statements) =>
  statements.length > 0 && db.batch(statements, {unseen: true});

const forget = day => [
  ['DELETE FROM notices WHERE day = ?', [day]],
  ['DELETE FROM noticeTargets WHERE day = ?', [day]],
];

const readScheduled = db => db.select('SELECT * FROM notices ORDER BY day');

/**
 * Settles the notifications whose time has passed. One that the system still holds
 * never showed (the phone was off), so its reminders are owed again.
 */
async function settlePast(db, notifier, allowed) {
  const now = Date.now();
  for (const {day} of (await readScheduled(db)).filter(({at}) => at <= now)) {
    const missed = await notifier.cancel(toId(day));
    const given = [
      [
        'INSERT OR REPLACE INTO reminded SELECT kind, targetId, dueOn, day FROM noticeTargets WHERE day = ?',
        [day],
      ],
      ...metaStatements('lastNoticeDay', day),
    ];
    await write(db, [...(allowed && !missed ? given : []), ...forget(day)]);
  }
}

async function planFor(db) {
  const [groups, {leadDays}, lastShownOn] = await Promise.all([
    readGroups(db),
    readTester(db),
    readMeta(db, 'lastNoticeDay'),
  ]);
  const planned = planNotifications({
    groups,
    leadDays,
    lastShownOn,
    now: new Date(),
  });
  return wordNotifications(db, planned);
}

/**
 * Makes the phone's pending notifications match the records. It touches only those
 * that differ, unless `afresh`: the system can lose notifications that it still lists.
 * Calls for one database must not overlap.
 */
export async function rebuildSchedule(
  db,
  notifier,
  {afresh = false, off = false} = {},
) {
  const allowed = (await notifier.getStatus()) === 'granted';
  await settlePast(db, notifier, allowed);
  const wanted = allowed && !off ? await planFor(db) : [];
  const held = await readScheduled(db);
  if (afresh) {
    await notifier.cancel();
  }
  const statements = [];
  for (const {day} of held.filter(
    old => !wanted.some(it => it.day === old.day),
  )) {
    await notifier.cancel(toId(day));
    statements.push(...forget(day));
  }
  // The system first, then our note of it: a crash between may repeat a reminder, but loses none.
  for (const notification of wanted) {
    const {day, at, groups} = notification;
    const content = JSON.stringify(notification);
    const before = held.find(old => old.day === day);
    if (before && at <= Date.now()) {
      // A change of time zone has brought its hour forward.
      await notifier.cancel(toId(day));
    }
    if (afresh || before?.content !== content) {
      await notifier.schedule({...notification, id: toId(day)});
    }
    if (before?.content !== content) {
      statements.push(
        ...forget(day),
        ['INSERT INTO notices VALUES (?, ?, ?)', [day, at, content]],
        ...groups.map(group => coverStatement(day, group)),
      );
    }
  }
  await write(db, statements);
}
