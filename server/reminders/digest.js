import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  describeContact,
  describeReminder,
  formatDevice,
  formatGauge,
  formatSiteInFull,
  getSiteContact,
  getUrgency,
  getWording,
  isAboutDevice,
  joinParts,
  summarizeReminders,
  URGENCIES,
} from '../../domain/index.js';
import {readById, readParents} from '../sync/reads.js';
import {digestWords as words} from './wording.js';

const MAX_DEVICES_PER_SECTION = 50;

const listTargetIds = reminders => reminders.map(it => it.targetId);

/** A paragraph for each gauge, and for the licence. */
async function describeGaugesAndLicence({store, wording}, reminders) {
  const gauges = await readById(store, 'gauge', listTargetIds(reminders));
  return reminders.map(it =>
    describeReminder(it, formatGauge(gauges[it.targetId] ?? {}), wording),
  );
}

/** A paragraph for each site: where it is, whom to call, and its devices. */
async function describeSites({store, wording}, reminders) {
  const devices = await readById(store, 'device', listTargetIds(reminders));
  const sites = await readParents(store, 'site', devices, 'siteId');
  const customers = await readParents(store, 'customer', sites, 'customerId');
  // A device may have been deleted in the moment since it was planned.
  const bySite = groupBy(
    reminders.filter(it => devices[it.targetId]),
    it => devices[it.targetId].siteId,
  );
  return Object.entries(bySite).map(([siteId, atSite]) => {
    const site = sites[siteId];
    const customer = customers[site.customerId];
    const lines = [
      joinParts([customer.name, formatSiteInFull(site)]),
      describeContact(getSiteContact(site, customer), wording),
      ...atSite.map(
        it =>
          `- ${describeReminder(it, formatDevice(devices[it.targetId]), wording)}`,
      ),
    ];
    return joinParts(lines, '\n');
  });
}

async function writeSection(context, urgency, reminders) {
  const [ofDevices, own] = partition(sortBy(reminders, 'dueOn'), isAboutDevice);
  const more = ofDevices.length - MAX_DEVICES_PER_SECTION;
  return [
    words.headings[urgency],
    ...(await describeGaugesAndLicence(context, own)),
    ...(await describeSites(
      context,
      ofDevices.slice(0, MAX_DEVICES_PER_SECTION),
    )),
    ...(more > 0 ? [words.more(more)] : []),
  ];
}

/** A failed device that is also due is named once, for its retest. */
const keepOnePerTarget = reminders =>
  uniqBy(
    sortBy(reminders, it => it.kind !== 'retest'),
    'targetId',
  );

async function writeDigest(context, due, today) {
  const reminders = keepOnePerTarget(due);
  const sections = groupBy(reminders, it => getUrgency(it.dueOn, today));
  const paragraphs = [];
  for (const urgency of URGENCIES.filter(it => sections[it])) {
    paragraphs.push(
      ...(await writeSection(context, urgency, sections[urgency])),
    );
  }
  return {
    subject: words.subject(summarizeReminders(reminders, today)),
    text: [...paragraphs, words.footer].join('\n\n'),
  };
}

/** The server's Notifier: it mails a tester the day's reminders as one digest. */
export const digestNotifier = mailer => ({
  getStatus: async ({account, tester}) =>
    mailer.configured && account.verifiedAt && tester.emailDigest
      ? 'granted'
      : 'denied',

  async schedule({account, tester, reminders, today, store}) {
    const wording = getWording(tester.locale);
    const digest = await writeDigest({store, wording}, reminders, today);
    try {
      await mailer.send({...digest, to: [account.email]});
    } catch (error) {
      // A relay that took all of it and then hung up would deliver a second one too.
      if (!error.mayHaveArrived) {
        throw error;
      }
    }
  },
});
