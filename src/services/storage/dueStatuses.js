import {getDueRules, getDueStatus, getTestId} from 'domain/index';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import {selectForAll} from 'services/database/sql';
import {readHistories} from './history';
import {parseBody} from './reads';
import {dueStatus} from './tables/dueStatus';

const pickRecords = (versions, wanted) =>
  new Map(
    versions
      .filter(({type}) => type === wanted)
      .map(({record}) => [record.id, record]),
  );

async function readAuthorityIds(db, siteIds) {
  const rows = await selectForAll(
    db,
    'SELECT id, authorityId FROM sites WHERE id IN (?)',
    siteIds,
  );
  return new Map(rows.map(row => [row.id, row]));
}

async function readAuthorities(db, ids) {
  const rows = await selectForAll(
    db,
    'SELECT id, body FROM authorities WHERE id IN (?)',
    ids,
  );
  return new Map(rows.map(row => [row.id, parseBody(row)]));
}

/** The ids of the stored devices that new sites and authorities put under other rules. */
async function listDevicesWithNewRules(db, versions) {
  const sites = pickRecords(versions, 'site');
  const authorities = pickRecords(versions, 'authority');
  const [oldSites, oldAuthorities] = await Promise.all([
    readAuthorityIds(db, [...sites.keys()]),
    readAuthorities(db, [...authorities.keys()]),
  ]);
  const movedSites = [...sites.values()].filter(
    ({id, authorityId}) =>
      authorityId !== (oldSites.get(id)?.authorityId ?? null),
  );
  const changedAuthorities = [...authorities.values()].filter(
    it => !isEqual(getDueRules(it), getDueRules(oldAuthorities.get(it.id))),
  );
  const found = await Promise.all([
    selectForAll(
      db,
      'SELECT id FROM devices WHERE siteId IN (?)',
      movedSites.map(site => site.id),
    ),
    selectForAll(
      db,
      'SELECT d.id FROM sites s CROSS JOIN devices d ON d.siteId = s.id WHERE s.authorityId IN (?)',
      changedAuthorities.map(authority => authority.id),
    ),
  ]);
  return found.flat().map(row => row.id);
}

/** Gives a function from a device to its authority. An unstored record comes before a stored one. */
async function readAuthorityFinder(db, devices, unstored) {
  const listStored = ids => uniq(ids).filter(id => id && !unstored.has(id));
  const sites = await readAuthorityIds(
    db,
    listStored(devices.map(it => it.siteId)),
  );
  const getAuthorityId = ({siteId}) =>
    (unstored.get(siteId) ?? sites.get(siteId))?.authorityId;
  const authorities = await readAuthorities(
    db,
    listStored(devices.map(getAuthorityId)),
  );
  return device => {
    const id = getAuthorityId(device);
    return unstored.get(id) ?? authorities.get(id);
  };
}

/**
 * The columns of `dueStatus`, by device id, of the devices that new versions bear
 * on, as they will be once all that is `unstored` is stored. `changed` is what
 * `readHistoriesAfter` gives.
 */
export async function computeDueStatuses(db, versions, changed, unstored) {
  const underNewRules = await listDevicesWithNewRules(db, versions);
  const histories = new Map([
    ...(await readHistories(db, underNewRules, unstored)),
    ...changed,
  ]);
  const added = pickRecords(versions, 'device');
  const stored = await selectForAll(
    db,
    `SELECT ${dueStatus.columns}, body FROM devices WHERE id IN (?)`,
    [...histories.keys()].filter(id => !unstored.records.has(id)),
  );
  const rows = [
    ...[...added.values()].map(device => ({device})),
    ...stored.map(row => ({device: parseBody(row), before: row})),
  ];
  const findAuthority = await readAuthorityFinder(
    db,
    rows.map(row => row.device),
    unstored.records,
  );
  const dueStatuses = new Map();
  for (const {device, before} of rows) {
    const history = histories.get(device.id);
    const columns = dueStatus.copy({
      ...getDueStatus(device, history, findAuthority(device)),
      lastTestId: getTestId(history.findTest(history.latest?.id)),
    });
    // An older report changes nothing, and its device need not be written.
    if (
      !before ||
      dueStatus.columns.some(name => before[name] !== columns[name])
    ) {
      dueStatuses.set(device.id, columns);
    }
  }
  return dueStatuses;
}
