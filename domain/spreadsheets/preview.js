import {toLocalDay} from '../dates.js';
import {yieldToUi} from '../slices.js';
import {readEntries} from './entries.js';
import {listSharedSerials, unifyLogs} from './plan/logs.js';
import {planImport} from './plan/plan.js';

/** Our own export has a row for each device, so it is never a log. */
const isDeviceExport = columns =>
  ['fixedDueDates', 'replacedSerial', 'archived'].every(it => it in columns);

/**
 * `readEntries` and `planImport` as one step. A problem skips its row, and a
 * warning does not. `repeatedRows` counts those of a device that an earlier row has.
 */
export async function previewImport(table, choices, stored, context) {
  const half = start => ({
    ...context,
    today: toLocalDay(context.now),
    onProgress: done => context.onProgress?.(start + done / 2),
  });
  await yieldToUi();
  const {entries, ...reading} = await readEntries(table, choices, half(0));
  if (!isDeviceExport(reading.columns)) {
    await unifyLogs(entries);
  }
  const plan = await planImport(entries, stored, half(0.5));
  return {
    ...reading,
    ...plan,
    warnings: entries
      .filter(({warnings}) => warnings.length > 0)
      .map(({row, warnings}) => ({row, message: warnings.join('\n')})),
    sharedSerials: await listSharedSerials(plan.devices),
    repeatedRows: entries.length - plan.devices.length,
    withoutDue: plan.devices.filter(
      ({device, dueStatus}) =>
        dueStatus && !dueStatus.nextDue && !device.archived,
    ).length,
  };
}
