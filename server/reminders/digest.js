import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  formatAddress,
  formatDay,
  formatDevice,
  formatGauge,
  joinParts,
} from '../../domain/index.js';
import {mails} from '../wording.js';

const MAX_LINES = 100;

/** A function that names the target of each of these reminders. */
async function namesOf(store, reminders) {
  const read = async (type, ids) =>
    keyBy(await store.readRecords(type, ids), 'id');
  const above = (records, field) =>
    Object.values(records).map(record => record[field]);
  const ids = reminders.map(it => it.targetId);
  const gauges = await read('gauge', ids);
  const devices = await read('device', ids);
  const sites = await read('site', above(devices, 'siteId'));
  const customers = await read('customer', above(sites, 'customerId'));
  return ({kind, targetId}) => {
    if (kind === 'gauge') {
      return mails.digestGauge(formatGauge(gauges[targetId]));
    }
    const site = sites[devices[targetId].siteId];
    return joinParts([
      formatDevice(devices[targetId]),
      customers[site.customerId].name,
      formatAddress(site),
    ]);
  };
}

/** The server's Notifier: it mails a tester the day's reminders as one digest. */
export const digestNotifier = mailer => ({
  getStatus: async ({account, tester}) =>
    mailer.configured && account.verifiedAt && tester.emailDigest
      ? 'granted'
      : 'denied',

  async schedule({account, reminders, today, store}) {
    const due = sortBy(uniqBy(reminders, 'targetId'), 'dueOn');
    const listed = due.slice(0, MAX_LINES);
    const nameOf = await namesOf(store, listed);
    const lines = listed.map(it =>
      mails.digestLine(formatDay(it.dueOn), it.dueOn < today, nameOf(it)),
    );
    await mailer.send({
      to: [account.email],
      ...mails.digest(lines, due.length),
    });
  },
});
