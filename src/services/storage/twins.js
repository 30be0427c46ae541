import {forAll} from 'services/database/sql';

// Twins are drafts or reports that two phones made of one draft. The `conflicts`
// table lists those that the tester has yet to settle.

/** A test that has been corrected still counts, through its first report. */
const counts = it => `${it}.deleted = 0 AND ${it}.state != 'withdrawn'
  AND (${it}.state != 'replaced' OR ${it}.replacesId IS NULL)`;

/** The twins `t` of the report `r`, while both still count. */
export const TWINS = `reports t INDEXED BY reports_device
  WHERE t.deviceId = r.deviceId AND t.draftId = r.draftId AND t.id != r.id
  AND ${counts('t')} AND ${counts('r')}`;

/** The statements that list those of some stored versions that have a twin. */
export const twinStatements = versions =>
  forAll(
    `INSERT OR IGNORE INTO conflicts
    SELECT id, '' FROM reports r WHERE id IN (?) AND EXISTS (SELECT 1 FROM ${TWINS})`,
    versions.filter(it => it.type === 'report').map(it => it.record.id),
  );

/** A row for each set of twins. Release 0.2.0 kept no `draftId`, but a message. */
export const FROM_CONFLICTS = `FROM conflicts CROSS JOIN reports r ON r.id = reportId
  WHERE +r.deleted = 0 AND (message != '' OR EXISTS (SELECT 1 FROM ${TWINS}))
  GROUP BY r.draftId`;
