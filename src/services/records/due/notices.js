import {
  getDeadline,
  getSiteContact,
  inSlices,
  isNoticeOf,
  listPostalLines,
  MAX_NOTICE_DEVICES,
} from 'domain/index';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import {selectForAll} from 'services/database/sql';
import {readListedByIds} from 'services/records/entry/devices';
import {readOpenNotices} from 'services/records/sending/noticeSends';
import {planQueuing} from 'services/records/sending/sending';
import {readTester} from 'services/records/settings/tester';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {DEVICE_BOOKINGS, IS_AWAITED} from './conditions';
import {selectLastContact} from './contacts';
import {listSuggested} from './dueSite';
import {listDueSiteIds} from './lists';

/**
 * Up to 500 devices as `readListed` gives them, each with its last `contact`,
 * the day that it is `bookedFor`, and what a notice stores of it.
 */
export async function readDueDevices(db, ids, today) {
  const [devices, lastContacts, contacts, visits] = await Promise.all([
    readListedByIds(db, ids),
    ...[
      `SELECT id, (${selectLastContact('d')}) AS body FROM devices d WHERE id IN (?)`,
      'SELECT body FROM contacts WHERE deviceId IN (?)',
      `SELECT b.id, b.bookedFor, d.id AS deviceId, ${IS_AWAITED} AS isAwaited
      FROM ${DEVICE_BOOKINGS} WHERE d.id IN (?) ORDER BY b.timeKey`,
    ].map(sql => selectForAll(db, sql, ids)),
  ]);
  const lastContactOf = keyBy(lastContacts, 'id');
  const contactsOf = groupBy(contacts.map(parseBody), 'deviceId');
  const visitsOf = groupBy(
    visits.filter(it => it.bookedFor >= today),
    'deviceId',
  );
  return devices.map(device => {
    const dueOn = getDeadline(device);
    const coming = visitsOf[device.id] ?? [];
    const notices = contactsOf[device.id]?.filter(it => isNoticeOf(it, dueOn));
    return {
      ...device,
      dueOn,
      contact: parseBody(lastContactOf[device.id]),
      bookedFor: coming.find(it => it.isAwaited)?.bookedFor,
      knownIds: map([...coming, ...(notices ?? [])], 'id'),
    };
  });
}

const toRoundKey = ({id, dueOn}) => `${id} ${dueOn}`;

const collectRounds = notices =>
  new Set(notices.flatMap(it => it.devices).map(toRoundKey));

/** How a device's customer is told: a `way` and the lines that it goes `to`, or the `reason` for none. */
function findWay(device, isQueued, canMail) {
  const email = canMail && getSiteContact(device.site, device.customer).email;
  const to = email ? [email] : listPostalLines(device);
  const reason =
    (device.customer.noNotices && 'noNotices') ||
    (device.bookedFor && 'booked') ||
    (to.length === 0 && 'noAddress');
  const way = (isQueued && 'queued') || (email && 'email') || 'letter';
  return reason ? {way: 'none', to: [], reason} : {way, to};
}

/**
 * Who gets what: the lists `email`, `letter`, `queued` and `none` of `{id, customer, to, reason, devices}`,
 * one for each customer and address. It is for some `siteIds`, or else all that a list's filter leaves.
 */
export async function planNotices(db, {siteIds, canMail = true, ...filter}) {
  const {list, today} = filter;
  const wanted = await listSuggested(db, {
    siteIds: siteIds ?? (await listDueSiteIds(db, filter)),
    list,
    today,
  });
  const open = groupBy(await readOpenNotices(db), 'status');
  const queued = collectRounds(map(open.queued, 'notice'));
  const notices = {};
  await inSlices(map(sortBy(wanted, 'dueKey'), 'id'), async ids => {
    for (const device of await readDueDevices(db, ids, today)) {
      const {customer} = device;
      const way = findWay(device, queued.has(toRoundKey(device)), canMail);
      const id = `${customer.id} ${way.reason ?? way.to}`.toLowerCase();
      notices[id] ??= {id, customer, ...way, devices: []};
      notices[id].devices.push(device);
    }
  });
  const tester = await readTester(db);
  return {
    tester,
    email: [],
    letter: [],
    queued: [],
    none: [],
    ...groupBy(notices, 'way'),
  };
}

/**
 * Queues the emails of a plan as the tester saw it: the server leaves out what has
 * changed since. A failed notice that they make up for needs no more attention.
 */
export const queueNotices = (db, emails, onProgress) =>
  edit(
    db,
    async () => {
      const covered = collectRounds(emails);
      const madeUpFor = (await readOpenNotices(db)).filter(
        ({status, notice}) =>
          status === 'failed' &&
          notice.devices.every(it => covered.has(toRoundKey(it))),
      );
      return [
        ...madeUpFor.map(it => ({
          type: 'emailSend',
          record: {...it, dismissed: true},
        })),
        ...emails.flatMap(({customer, to, devices: all}) =>
          chunk(all, MAX_NOTICE_DEVICES).flatMap(devices =>
            planQueuing([
              {recipients: to, notice: {customerId: customer.id, devices}},
            ]),
          ),
        ),
      ];
    },
    {onProgress},
  );
