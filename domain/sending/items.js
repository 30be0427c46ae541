import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import {getReportState} from '../report/history.js';
import {toNameKey} from '../search.js';
import {listCopies} from './copies.js';
import {judgeDelivery} from './delivery.js';

const listIds = (records, path) => uniq(compact(map(records, path)));

/** The parties that a report is for. Before 0.3.0 its header had only their names. */
function findNamed({frozen: {header}}, {parties, findParty, authorities}) {
  const byName = ({name}, candidates) =>
    compact(candidates).find(party =>
      [party.name, ...(party.aliases ?? [])]
        .map(toNameKey)
        .includes(toNameKey(name)),
    );
  const find = (role, findOld) => {
    const printed = header?.[role];
    if (!printed) {
      return parties[role];
    }
    return printed.id ? findParty(printed.id) : findOld(printed);
  };
  return {
    customer: find('customer', it => byName(it, [parties.customer])),
    authority: find(
      'authority',
      it =>
        byName(it, [parties.authority, ...authorities]) ?? parties.authority,
    ),
  };
}

/** A report's place in its history: the ids of its `revisions`, and of the `retests` that print it. */
function placeReport(report, history) {
  const test = history.findTest(report.id);
  const retests = history.tests
    .flatMap(it => it.revisions)
    .filter(it => it.retestOfId === report.id);
  return {
    report,
    state: getReportState(history, report.id),
    isLatest: history.standing.every(it => it.testDate <= report.testDate),
    test,
    revisions: listIds([report, ...(test?.revisions ?? [])], 'id'),
    retests: listIds(retests, 'id'),
  };
}

function addCopies({revisions, retests, ...item}, findRecords) {
  const [copies, oldCopies] = partition(
    listCopies(findRecords(revisions), item),
    ({reportId, send}) =>
      item.test?.withdrawal?.owedToHolders
        ? send?.reportState === 'withdrawn'
        : reportId === item.report.id,
  );
  const retestCopies = listCopies(findRecords(retests), item);
  return {...item, copies, oldCopies, retestCopies};
}

/** Gives a function from one of `ids` to its party, which for a merged customer is the kept one. */
async function readPartyFinder(source, authorities, ids) {
  const getKeptId = await source.readKeptIds('customer', ids);
  const byId = {
    ...(await source.readById('customer', uniq(ids.map(id => getKeptId(id))))),
    ...keyBy(authorities, 'id'),
  };
  return id => byId[getKeptId(id)] ?? null;
}

/**
 * All that bears on sending each report, as an item:
 * - `report`, its `state`, its `sends` (newest first) and its `filing`.
 * - `parties`: its `site`, and that site's `customer` and `authority` today.
 * - `named`: the `customer` and `authority` that it was made for, if they still exist.
 * - `copies` of it as it reads now, and `oldCopies` from before a correction or withdrawal.
 * - What `judgeDelivery` makes of those.
 *
 * `source` reads a phone's records or the server's: `readById(type, ids)`, `readKeptIds(type, ids)`,
 * `readByReport(type, ids)`, `readAuthorities()` and `readHistories(deviceIds)`.
 */
export async function loadItems(source, reports) {
  const printedIds = listIds(reports, 'deviceId');
  const getDeviceId = await source.readKeptIds('device', printedIds);
  const deviceIds = uniq(printedIds.map(id => getDeviceId(id)));
  const [histories, devices, authorities] = await Promise.all([
    source.readHistories(deviceIds),
    source.readById('device', deviceIds),
    source.readAuthorities(),
  ]);
  const placed = reports.map(it =>
    placeReport(it, histories.get(getDeviceId(it.deviceId))),
  );
  const ids = uniq(placed.flatMap(it => [...it.revisions, ...it.retests]));
  const [sites, sends, filings] = await Promise.all([
    source.readById('site', listIds(devices, 'siteId')),
    source.readByReport('emailSend', ids),
    source.readByReport('filing', ids),
  ]);
  const findParty = await readPartyFinder(source, authorities, [
    ...listIds(sites, 'customerId'),
    ...listIds(reports, 'frozen.header.customer.id'),
    ...sends.flatMap(send => listIds(send.addressees, 'partyId')),
  ]);
  const sendsOf = groupBy(orderBy(sends, 'requestedAt', 'desc'), 'reportId');
  const filingOf = keyBy(filings, 'reportId');
  const findRecords = reportIds => ({
    sends: reportIds.flatMap(id => sendsOf[id] ?? []),
    filings: reportIds.flatMap(id => filingOf[id] ?? []),
  });
  return placed.map(place => {
    const {report} = place;
    // During a first sync, a report can arrive before its device, site or customer.
    const site = sites[devices[getDeviceId(report.deviceId)]?.siteId];
    const parties = {
      site,
      customer: findParty(site?.customerId),
      authority: findParty(site?.authorityId),
    };
    const known = {parties, findParty, authorities};
    const item = addCopies(
      {
        ...place,
        ...known,
        named: findNamed(report, known),
        sends: sendsOf[report.id] ?? [],
        filing: filingOf[report.id] ?? null,
      },
      findRecords,
    );
    return {...item, ...judgeDelivery(item)};
  });
}
