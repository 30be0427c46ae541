import {
  toLocalDay,
  followFailure,
  listOutdatedSources,
  previewReport,
} from 'domain/index';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import {
  readDeliveries,
  withDelivery,
} from 'services/records/sending/deliveries';
import {readListedByIds} from 'services/records/entry/devices';
import {readTestSettings} from './testing';

/** What a draft would come to as it stands. Of its authority, only the limits have a say in that. */
const getDraftResult = (draft, device, settings) =>
  previewReport(
    draft,
    {
      ...settings,
      device,
      site: device.site,
      customer: device.customer,
      authority: {id: device.site.authorityId},
    },
    toLocalDay(new Date()),
  ).result;

/**
 * A page of reports as `ReportRow` shows them. Each gains its listed `device`,
 * what `withDelivery` gives, whether it is a retest that is `outdated` and, if it is a draft,
 * its `result` so far. One whose device has not synced yet has no `device`.
 */
export async function toReportRows(db, reports) {
  const items = await readDeliveries(db, reports);
  const deviceIds = uniq(map(items, 'deviceId'));
  const [listed, settings] = await Promise.all([
    readListedByIds(db, deviceIds),
    reports.some(it => it.status === 'draft') && readTestSettings(db),
  ]);
  const devices = keyBy(listed, 'id');
  return items.map(item => {
    const {report, history, state} = item;
    const device = devices[item.deviceId];
    return {
      ...withDelivery(item),
      ...(state === 'draft' && followFailure(report, history)),
      device,
      result:
        report.result ?? (device && getDraftResult(report, device, settings)),
      outdated:
        state === 'standing' && listOutdatedSources(history, report).length > 0,
    };
  });
}
