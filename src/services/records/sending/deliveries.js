import {summarizeDelivery, withRoles} from 'domain/index';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import {selectForAll} from 'services/database/sql';
import {parseBody, readRecord} from 'services/storage/reads';

async function readPartiesByDevice(db, deviceIds) {
  const rows = await selectForAll(
    db,
    `SELECT d.id, s.body AS site, c.body AS customer, a.body AS authority
    FROM devices d CROSS JOIN sites s ON s.id = d.siteId
    CROSS JOIN customers c ON c.id = s.customerId
    LEFT JOIN authorities a ON a.id = s.authorityId WHERE d.id IN (?)`,
    uniq(deviceIds),
  );
  return new Map(
    rows.map(({id, site, customer, authority}) => [
      id,
      {
        site: JSON.parse(site),
        customer: JSON.parse(customer),
        authority: JSON.parse(authority),
      },
    ]),
  );
}

/** During a first sync, a report can arrive before its device, site or customer. */
const NO_PARTIES = {
  site: {},
  customer: {name: '', otherEmails: []},
  authority: null,
};

/**
 * For each report: the `report`, its `parties`, its `sends` (newest first), its
 * `filing`, and the `delivery` that follows from them (see `summarizeDelivery`).
 */
export async function readDeliveries(db, reports) {
  const readChildren = async table =>
    (
      await selectForAll(
        db,
        `SELECT body FROM ${table} WHERE reportId IN (?) AND +deleted = 0`,
        reports.map(({id}) => id),
      )
    ).map(parseBody);
  const [partiesByDevice, allSends, allFilings] = await Promise.all([
    readPartiesByDevice(
      db,
      reports.map(({deviceId}) => deviceId),
    ),
    readChildren('emailSends'),
    readChildren('filings'),
  ]);
  const sendsByReport = groupBy(
    orderBy(allSends, 'requestedAt', 'desc'),
    'reportId',
  );
  const filings = keyBy(allFilings, 'reportId');
  return reports.map(report => {
    const parties = partiesByDevice.get(report.deviceId) ?? NO_PARTIES;
    const sends = (sendsByReport[report.id] ?? []).map(send =>
      withRoles(send, parties),
    );
    const filing = filings[report.id] ?? null;
    const delivery = summarizeDelivery(sends, filing);
    return {report, parties, sends, filing, delivery};
  });
}

export async function readDelivery(db, reportId) {
  const report = await readRecord(db, 'report', reportId);
  return report && (await readDeliveries(db, [report]))[0];
}

/** The reports, each with its `delivery`, as their rows and the export show it. */
export const addDeliveries = async (db, reports) =>
  (await readDeliveries(db, reports)).map(({report, delivery, filing}) => ({
    ...report,
    delivery,
    filing,
  }));
