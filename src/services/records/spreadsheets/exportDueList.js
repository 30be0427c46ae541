import {inSlices} from 'domain/index';
import {dueListExport} from 'domain/spreadsheets/index';
import {listDueDeviceIds} from 'services/records/due/lists';
import {readDueDevices} from 'services/records/due/notices';

/** A due list as it is narrowed, with a row for each device. */
export async function exportDueList(db, filter) {
  const lines = [];
  await inSlices(await listDueDeviceIds(db, filter), async ids =>
    lines.push(
      ...dueListExport.toLines(await readDueDevices(db, ids, filter.today)),
    ),
  );
  return dueListExport.toCsv(lines);
}
