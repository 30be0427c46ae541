import {edit} from 'services/storage/edits';
import {parseBody, readRecord} from 'services/storage/reads';

/** The device in service that took an archived one's place, after any number of replacements. Or null. */
export async function readSuccessor(db, id) {
  const [row] = await db.select(
    `WITH RECURSIVE later(id) AS (SELECT ? UNION
      SELECT d.id FROM later CROSS JOIN devices d ON d.replacesId = later.id)
    SELECT body FROM later CROSS JOIN devices USING (id) WHERE inService LIMIT 1`,
    [id],
  );
  return row ? parseBody(row) : null;
}

/** Brings a device back, and archives its successor if one is given. */
export const restoreDevice = (db, id, successorId) =>
  edit(db, async () => {
    const devices = await Promise.all(
      [id, successorId].map(each => readRecord(db, 'device', each)),
    );
    return devices.filter(Boolean).map(device => ({
      type: 'device',
      record: {...device, archived: device.id !== id},
    }));
  });
