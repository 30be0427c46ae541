import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import {
  assignParties,
  buildHistory,
  hasArrived,
  isLocked,
  isMadeUpFor,
  isOpenFailure,
  isOutdated,
  isRepeat,
  listChoices,
  listNextAddressees,
  loadItems,
  uniqByAddress,
} from '../../domain/index.js';
import {Refusal} from '../refusal.js';
import {readKeptIds} from '../sync/keptIds.js';
import {readById, readWithdrawals} from '../sync/reads.js';
import {errors} from '../wording.js';
import {failSend} from './sends.js';

const makeSource = store => ({
  readById: (type, ids) => readById(store, type, ids),
  readKeptIds: (type, ids) => readKeptIds(store, type, ids),
  readByReport: (type, ids) => store.readRecords(type, ids, 'parentId'),
  readAuthorities: () => store.readRecords('authority', ['authority'], 'type'),
  async readHistories(ids) {
    const reports = groupBy(await store.readSummaries(ids), 'deviceId');
    const withdrawals = await readWithdrawals(store, ids);
    return new Map(
      ids.map(id => [id, buildHistory(reports[id] ?? [], withdrawals[id])]),
    );
  },
});

/** The items (see `loadItems`) of the sends' completed reports, by report id. */
async function readItems(store, sends) {
  const reports = await store.readRecords('report', map(sends, 'reportId'));
  const completed = reports.filter(it => isLocked('report', it));
  return keyBy(await loadItems(makeSource(store), completed), 'report.id');
}

function addressSend(asked, item) {
  if (!item) {
    throw new Refusal(404, errors.noReport);
  }
  if (isOutdated(asked, item.state)) {
    return failSend(asked, errors.outdatedSend, 'outdated');
  }
  // A request that names only addresses is sent whoever has the report.
  const again = !asked.addressees && !asked.roles;
  const addressees = assignParties(asked, item, listChoices(item)).map(it => ({
    again,
    ...it,
  }));
  const send = {...asked, addressees, roles: null, reportState: item.state};
  const reachable = listNextAddressees(send, item);
  if (reachable.length === 0) {
    return failSend(send, errors.noAddress);
  }
  const next = uniqByAddress([
    ...addressees.filter(it => send.delivered.includes(it.address)),
    ...reachable.filter(it => it.again || !isRepeat(it.address, item, send.id)),
  ]);
  return next.length > send.delivered.length
    ? {...send, addressees: next, recipients: map(next, 'address')}
    : failSend(send, errors.repeatedSend, 'superseded');
}

/**
 * Points each send at the addresses that its parties have by now, but for those
 * that another phone has sent it to. One with nothing left to do is closed.
 */
export async function addressReportSends(store, sends) {
  const items = await readItems(store, sends);
  return sends.map(send => addressSend(send, items[send.reportId]));
}

/** The failed sends of the same reports that these stored ones have made up for, marked so. */
export async function findSuperseded(store, sends) {
  const ids = map(sends, 'id');
  return Object.values(await readItems(store, sends)).flatMap(item => {
    const arrived = item.copies.filter(
      it => hasArrived(it) && ids.includes(it.send?.id),
    );
    return item.sends
      .filter(it => !ids.includes(it.id) && isOpenFailure(it, item.state))
      .filter(it => isMadeUpFor(it, item, arrived))
      .map(it => ({...it, failureKind: 'superseded'}));
  });
}
