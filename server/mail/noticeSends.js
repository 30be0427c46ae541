import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import {v5} from 'uuid';
import {
  getDeadline,
  getSiteContact,
  getWording,
  includesAddress,
  isNoticeOf,
  writeNotice,
} from '../../domain/index.js';
import {readDueDevices} from '../reminders/targets.js';
import {getDayInZone} from '../reminders/timeZone.js';
import {withAccountLock} from '../sync/accountLock.js';
import {readKeptIds} from '../sync/keptIds.js';
import {readTester} from '../sync/reads.js';
import {errors} from '../wording.js';
import {failSend, writeRecords, writeSends} from './sends.js';

/** The devices of a notice that are still as the tester saw them, soonest due first. */
async function readUnchanged(store, {id: sendId, notice}, today) {
  const named = map(notice.devices, 'id');
  const getDeviceId = await readKeptIds(store, 'device', named);
  const getCustomerId = await readKeptIds(store, 'customer', [
    notice.customerId,
  ]);
  const asked = keyBy(notice.devices, it => getDeviceId(it.id));
  const ids = Object.keys(asked);
  const devices = await readDueDevices(store, ids);
  const contacts = groupBy(
    await store.readRecords('contact', ids, 'parentId'),
    'deviceId',
  );
  const bookings = groupBy(
    await store.readRecords('booking', map(devices, 'siteId'), 'parentId'),
    'siteId',
  );
  return sortBy(devices, getDeadline, 'locationDesc', 'serial').filter(
    device => {
      const {dueOn, lastTestedOn, knownIds} = asked[device.id];
      const notices = (contacts[device.id] ?? []).filter(
        it => isNoticeOf(it, dueOn) && it.sendId !== sendId,
      );
      const visits = (bookings[device.siteId] ?? []).filter(
        it => it.bookedFor >= today && it.deviceIds?.includes(device.id),
      );
      return (
        device.customer.id === getCustomerId(notice.customerId) &&
        !device.customer.noNotices &&
        getDeadline(device) === dueOn &&
        device.lastTestedOn === lastTestedOn &&
        [...notices, ...visits].every(it => knownIds.includes(it.id))
      );
    },
  );
}

const getReader = ({site, customer}) => getSiteContact(site, customer);

function getDelivery({status, failureKind}) {
  if (failureKind === 'mayHaveArrived') {
    return 'unknown';
  }
  return status === 'sent' ? 'sent' : 'failed';
}

/**
 * Writes a notice as things are at the moment of sending (see `deliverNext`), or closes it.
 * Its contacts are stored before it goes, so that another phone's notice finds them.
 */
export const prepareNotice = (db, account, [send]) =>
  withAccountLock(db, account.id, async store => {
    const today = getDayInZone(account.timeZone, Date.now());
    const unchanged = await readUnchanged(store, send, today);
    const reader = unchanged.map(getReader).find(it => it.email);
    if (!reader) {
      await writeSends(store, [
        unchanged.length > 0
          ? failSend(send, errors.noAddress)
          : failSend(send, errors.droppedNotice, 'dropped'),
      ]);
      return null;
    }
    const recipients = [reader.email];
    const devices = unchanged.filter(it =>
      includesAddress(recipients, getReader(it).email ?? ''),
    );
    const contacts = devices.map(device => ({
      id: v5(`${send.id} ${device.id}`, v5.URL),
      deviceId: device.id,
      dueOn: getDeadline(device),
      way: 'email',
      contactedOn: today,
      sendId: send.id,
      delivery: 'unknown',
    }));
    await writeRecords(store, 'contact', contacts);
    const tester = await readTester(store);
    const {subject, body} = writeNotice(
      {way: 'email', tester, devices, today},
      getWording(tester.locale),
    );
    return {
      sends: [{...send, recipients}],
      mail: {subject, text: body},
      allowance: 'notices',
      async finish(locked, [tried]) {
        // A device may have been merged or deleted while the mail server answered.
        const stored = await locked.readRecords('contact', map(contacts, 'id'));
        const delivery = getDelivery(tried);
        await writeRecords(
          locked,
          'contact',
          stored.map(it => ({...it, delivery})),
        );
      },
    };
  });
