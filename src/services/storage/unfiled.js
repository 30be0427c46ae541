import {tracksFiling} from 'domain/index';
import uniq from 'lodash/uniq';
import {forAll} from 'services/database/sql';

// `reports.unfiled` is 1 until the authority has a report, and then 0. It is NULL
// for a draft, and for a report from before the app kept track of filing.

function listReportIds({type, record}) {
  if (type === 'report') {
    return tracksFiling(record) ? [record.id] : [];
  }
  return type === 'filing' || type === 'emailSend' ? [record.reportId] : [];
}

/** The statements that bring the column in line, once the versions are stored. A row that is right is not written. */
export const unfiledStatements = versions =>
  forAll(
    `UPDATE reports SET unfiled = NOT unfiled WHERE id IN (?) AND +unfiled = (
      EXISTS (SELECT 1 FROM filings WHERE id = reports.id AND deleted = 0) OR
      EXISTS (SELECT 1 FROM emailSends WHERE reportId = reports.id AND reachedAuthority = 1))`,
    uniq(versions.flatMap(listReportIds)),
  );
