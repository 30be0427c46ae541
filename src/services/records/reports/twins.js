import {toRecordKey} from 'domain/index';
import {readKeptId} from 'services/storage/merges';
import {readFirst, readRecords} from 'services/storage/reads';
import {TWINS} from 'services/storage/twins';
import {readVersions} from 'services/storage/versions';

/** The twins of a draft or report that the tester has yet to settle. */
export const readTwins = (db, id) =>
  readRecords(
    db,
    'report',
    `AND id IN (SELECT t.id FROM reports r CROSS JOIN ${TWINS} AND r.id = ?
      AND EXISTS (SELECT 1 FROM conflicts WHERE reportId IN (r.id, t.id)))`,
    [id],
  );

/** The report that was made of a draft which is now gone, or null. */
export async function readCompletion(db, id) {
  const versions = await readVersions(db, [{type: 'report', id}]);
  const draft = versions.get(toRecordKey('report', id))?.record;
  return draft
    ? readFirst(
        db,
        'report',
        "AND deviceId = ? AND draftId = ? AND +state IN ('standing', 'replaced')",
        [await readKeptId(db, draft.deviceId), draft.draftId ?? id],
      )
    : null;
}
