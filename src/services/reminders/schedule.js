import {planNotices} from 'domain/index';
import {metaStatements, readMeta} from 'services/database/meta';
import {readTester} from 'services/records/tester';
import {wordNotices} from './noticeText';
import {coverStatement, readGroups} from './targets';

const idOf = day => `notice-${day}`;

const write = (db, statements) =>
  statements.length > 0 && db.batch(statements, {unseen: true});

const forget = day => [
  ['DELETE FROM notices WHERE day = ?', [day]],
  ['DELETE FROM noticeTargets WHERE day = ?', [day]],
];

const readNotices = db => db.select('SELECT * FROM notices ORDER BY day');

/**
 * Settles the notices whose time has passed. One that the system still holds
 * never showed (the phone was off), so its reminders are owed again.
 */
async function settlePast(db, notifier, allowed) {
  const now = Date.now();
  for (const {day} of (await readNotices(db)).filter(({at}) => at <= now)) {
    const missed = await notifier.cancel(idOf(day));
    const given = [
      [
        'INSERT OR REPLACE INTO reminded SELECT targetId, dueOn, day FROM noticeTargets WHERE day = ?',
        [day],
      ],
      ...metaStatements('lastNoticeDay', day),
    ];
    await write(db, [...(allowed && !missed ? given : []), ...forget(day)]);
  }
}

async function planFor(db) {
  const [groups, {leadDays}, lastNoticeDay] = await Promise.all([
    readGroups(db),
    readTester(db),
    readMeta(db, 'lastNoticeDay'),
  ]);
  const notices = planNotices({
    groups,
    leadDays,
    lastNoticeDay,
    now: new Date(),
  });
  return wordNotices(db, notices);
}

/**
 * Makes the phone's pending notices match the records. It touches only those
 * that differ, unless `afresh`: the system can lose notices that it still lists.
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
  const held = await readNotices(db);
  if (afresh) {
    await notifier.cancel();
  }
  const statements = [];
  for (const {day} of held.filter(
    old => !wanted.some(it => it.day === old.day),
  )) {
    await notifier.cancel(idOf(day));
    statements.push(...forget(day));
  }
  // The system first, then our note of it: a crash between may repeat a reminder, but loses none.
  for (const notice of wanted) {
    const {day, at, groups} = notice;
    const content = JSON.stringify(notice);
    const before = held.find(old => old.day === day);
    if (before && at <= Date.now()) {
      // A change of time zone has brought its hour forward.
      await notifier.cancel(idOf(day));
    }
    if (afresh || before?.content !== content) {
      await notifier.schedule({...notice, id: idOf(day)});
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
