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

/** A report's place in its device's history: the ids of its `revisions`, and of the `retests` that print it. */
function placeReport({id}, history) {
  const test = history.findTest(id);
  const retests = history.tests.flatMap(({revisions}) =>
    revisions.filter(it => it.retestOfId === id),
  );
  return {
    test,
    revisions: test ? map(test.revisions, 'id') : [id],
    retests: map(retests, 'id'),
  };
}

/** Whether a copy says what the report says now. */
const isCurrent = ({reportId, send}, {report, test}) =>
  test?.withdrawal?.owedToHolders
    ? send?.reportState === 'withdrawn'
    : reportId === report.id;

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
 * - `deviceId` and `history`: its device's, after any merge. It is a revision of `test`.
 * - `parties`: its `site`, and that site's `customer` and `authority` today.
 * - `named`: the `customer` and `authority` that it was made for, if they still exist.
 * - `copies` of it as it reads now, and `oldCopies` from before a correction or withdrawal.
 *   `retestCopies` are those of the retests that print it.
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
  return reports.map((report, place) => {
    const {test, revisions, retests} = placed[place];
    const deviceId = getDeviceId(report.deviceId);
    const history = histories.get(deviceId);
    // During a first sync, a report can arrive before its device, site or customer.
    const site = sites[devices[deviceId]?.siteId];
    const parties = {
      site,
      customer: findParty(site?.customerId),
      authority: findParty(site?.authorityId),
    };
    const item = {
      report,
      deviceId,
      history,
      test,
      state: getReportState(history, report.id),
      isLatest: history.standing.every(it => it.testDate <= report.testDate),
      parties,
      findParty,
      authorities,
      named: findNamed(report, {parties, findParty, authorities}),
      sends: sendsOf[report.id] ?? [],
      filing: filingOf[report.id] ?? null,
    };
    const listCopiesOf = id =>
      listCopies(sendsOf[id] ?? [], filingOf[id], item);
    [item.copies, item.oldCopies] = partition(
      revisions.flatMap(listCopiesOf),
      copy => isCurrent(copy, item),
    );
    item.retestCopies = retests.flatMap(listCopiesOf);
    return Object.assign(item, judgeDelivery(item));
  });
}
