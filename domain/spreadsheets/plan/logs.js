import uniqBy from 'lodash/uniqBy.js';
import {agree, joinKeys, toCustomerKey} from '../../keys.js';
import {words} from '../wording.js';
import {describe, hasRealSerial, sortLatestFirst} from './devices.js';
import {groupEntries, mapInSlices} from './matching.js';
import {mergeFields} from './merging.js';

// A serial that repeats at one address: one device's log of tests, or two devices.

const groupBySerial = async (rows, alike) =>
  (
    await groupEntries(rows, {
      describe,
      listClues: ({serial, street, customer}) => [
        joinKeys(serial, street || customer),
      ],
      isSame: (one, other) => alike.every(key => agree(one[key], other[key])),
    })
  ).filter(({entries}) => entries.length > 1);

const getTestDate = row => row.dueStatus.lastTestedOn;

/** A failure and its retest may share a day, but then they are spelled alike. */
const haveOwnDates = rows =>
  uniqBy(rows, getTestDate).length ===
  uniqBy(rows, row => {
    const {customer, location} = describe(row);
    return joinKeys(getTestDate(row), customer, location, row.site.label);
  }).length;

const getName = row => toCustomerKey(row.customer.name);

const toEmailKey = row => joinKeys(getName(row), ...row.customer.emails);

/** Gives all of a log's rows the latest one's details. A former owner's rows fill no blank. */
function followLatest(rows) {
  const own = rows.filter(row => getName(row) === getName(rows[0]));
  const {emails} = (own.find(it => it.customer.emails[0]) ?? own[0]).customer;
  const shared = {
    customer: {
      ...mergeFields(
        own.map(it => it.customer),
        'notes',
      ),
      emails,
    },
    site: mergeFields(
      own.map(it => it.site),
      'accessNotes',
    ),
    authority: rows.find(it => it.authority)?.authority,
  };
  const {locationDesc} = mergeFields(rows.map(it => it.device));
  for (const row of rows) {
    Object.assign(row, shared, {device: {...row.device, locationDesc}});
  }
}

/** Makes the rows of each log alike, so that they give one customer, site and device. */
export async function unifyLogs(entries) {
  const tests = entries.filter(row => getTestDate(row) && row.site.address);
  const logs = (await groupBySerial(tests, ['make', 'model', 'city'])).filter(
    group => hasRealSerial(group.keys) && haveOwnDates(group.entries),
  );
  const laterEmails = new Map();
  await mapInSlices(logs, log => {
    const rows = sortLatestFirst(log.entries);
    const before = rows
      .filter(
        row => row.customer.emails[0] && getName(row) === getName(rows[0]),
      )
      .map(toEmailKey);
    followLatest(rows);
    before.forEach(key => laterEmails.set(key, rows[0].customer.emails));
  });
  // A device that was last tested under the old email would otherwise make a namesake.
  await mapInSlices(laterEmails.size > 0 ? entries : [], row => {
    row.customer.emails =
      laterEmails.get(toEmailKey(row)) ?? row.customer.emails;
  });
}

/** A `{row, message}` for each serial that several of the planned `devices` have at one address. */
export async function listSharedSerials(devices) {
  const groups = await groupBySerial(
    devices.filter(it => it.device.serial),
    ['city'],
  );
  return groups
    .filter(({entries}) => entries.some(it => it.isNew))
    .flatMap(({entries: [first, ...others]}) =>
      others
        .filter(({device}) => device.id !== first.device.id)
        .map(({row, device}) => ({
          row,
          message: words.row.sharedSerial(device.serial, first.row),
        })),
    );
}
