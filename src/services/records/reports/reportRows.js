import {
  toLocalDay,
  getReportState,
  isFailureUndone,
  listOutdatedSources,
  previewReport,
} from 'domain/index';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import {addDeliveries} from 'services/records/sending/deliveries';
import {readListed} from 'services/records/entry/devices';
import {readHistories} from 'services/storage/history';
import {readKeptIds} from 'services/storage/merges';
import {readTestSettings} from './testing';

/** What a draft would come to as it stands. Its header and history have no say in that. */
const getDraftResult = (draft, device, settings) =>
  previewReport(
    draft,
    {...settings, device, site: device.site, customer: device.customer},
    toLocalDay(new Date()),
  ).result;

/**
 * A page of reports as `ReportRow` shows them. Each gains its listed `device`,
 * its `state`, what `addDeliveries` gives, whether it is a retest that is `outdated` and, if it is a draft,
 * its `result` so far. One whose device has not synced yet has no `device`.
 */
export async function toReportRows(db, reports) {
  const getKeptId = await readKeptIds(db);
  const deviceIds = uniq(map(reports, 'deviceId').map(getKeptId));
  const [delivered, listed, histories, settings] = await Promise.all([
    addDeliveries(db, reports),
    readListed(
      db,
      `SELECT id FROM devices WHERE id IN (${deviceIds.map(() => '?')})`,
      deviceIds,
    ),
    readHistories(db, deviceIds),
    reports.some(it => it.status === 'draft') && readTestSettings(db),
  ]);
  const devices = keyBy(listed, 'id');
  return delivered.map(report => {
    const device = devices[getKeptId(report.deviceId)];
    const history = histories.get(getKeptId(report.deviceId));
    const state = getReportState(history, report.id);
    return {
      ...report,
      ...(state === 'draft' &&
        isFailureUndone(history.findTest(report.retestOfId)) && {
          retestOfId: null,
        }),
      device,
      state,
      result:
        report.result ?? (device && getDraftResult(report, device, settings)),
      outdated:
        state === 'standing' && listOutdatedSources(history, report).length > 0,
    };
  });
}
