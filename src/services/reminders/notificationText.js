import {
  daysUntil,
  describeContact,
  describeReminder,
  formatDevice,
  formatGauge,
  formatSite,
  getSiteContact,
  isAboutDevice,
  joinParts,
  summarizeReminders,
} from 'domain/index';
import strings from 'localization/strings';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import {forAll} from 'services/database/sql';
import {readListed} from 'services/records/entry/devices';
import {readRecords} from 'services/storage/reads';

const words = strings.notifications;

const toSentences = parts =>
  parts
    .filter(Boolean)
    .map(part => part.replace(/\.?$/, '.'))
    .join(' ');

/** A failed device that is also due is counted once, for its retest. */
function countOnce(groups) {
  const retests = groupBy(
    groups.filter(({kind}) => kind === 'retest'),
    it => ['test', it.testDueOn, it.testRemindedOn],
  );
  return groups
    .map(group => {
      const {kind, dueOn, remindedOn, count} = group;
      const failed = sumBy(retests[[kind, dueOn, remindedOn]], 'count');
      return {...group, count: count - failed};
    })
    .filter(({count}) => count > 0);
}

/** The group whose first device a notification names: the one that is due soonest. */
const findFirstGroup = groups => minBy(groups.filter(isAboutDevice), 'dueOn');

const describePlace = ({customer, site}) =>
  joinParts([customer.name, formatSite(site)]);

const describeCall = ({customer, site}) =>
  describeContact(getSiteContact(site, customer));

function wordOne({day, groups: [group]}, {device, gauges}) {
  const {kind, dueOn, firstId} = group;
  const title = words.one(words.subjects[kind], daysUntil(dueOn, day));
  if (device) {
    return {
      title,
      sentences: [
        describePlace(device),
        describeReminder(group, formatDevice(device)),
        describeCall(device),
      ],
      opens: {deviceId: firstId},
    };
  }
  return {
    title,
    sentences: [describeReminder(group, formatGauge(gauges[firstId] ?? {}))],
    opens: {licence: kind === 'licence'},
  };
}

function wordMany({day, groups}, {device}) {
  const ofKind = kind => groups.filter(group => group.kind === kind);
  const [retests, gauges] = ['retest', 'gauge'].map(kind =>
    sumBy(ofKind(kind), 'count'),
  );
  return {
    title: summarizeReminders(groups, day),
    sentences: [
      device && words.first(describePlace(device)),
      device && describeCall(device),
      retests > 0 && words.retests(retests),
      gauges > 0 && words.gauges(gauges),
      ...ofKind('licence').map(group => describeReminder(group)),
    ],
    opens: {dueBy: max(groups.filter(isAboutDevice).map(it => it.dueOn))},
  };
}

async function readNamedDevices(db, notifications) {
  const ids = notifications.flatMap(
    ({groups}) => findFirstGroup(groups)?.firstId ?? [],
  );
  const found = forAll('SELECT id FROM devices WHERE id IN (?)', ids).map(
    query => readListed(db, ...query),
  );
  return keyBy((await Promise.all(found)).flat(), 'id');
}

/** Gives planned notifications their `title`, `body`, and what a tap `opens`. */
export async function wordNotifications(db, planned) {
  const notifications = planned.map(it => ({
    ...it,
    groups: countOnce(it.groups),
  }));
  const devices = await readNamedDevices(db, notifications);
  const gauges = keyBy(await readRecords(db, 'gauge'), 'id');
  return notifications.map((notification, place) => {
    const first = findFirstGroup(notification.groups);
    const device = devices[first?.firstId];
    // During a first sync, a device can be here before its site is.
    const namesOne =
      sumBy(notification.groups, 'count') === 1 && (device || !first);
    const word = namesOne ? wordOne : wordMany;
    const {sentences, ...text} = word(notification, {device, gauges});
    const isLast = place === notifications.length - 1;
    return {
      ...planned[place],
      ...text,
      body: toSentences([...sentences, isLast && words.openApp]),
    };
  });
}
