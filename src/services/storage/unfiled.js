import {tracksFiling} from 'domain/index';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import {forAll} from 'services/database/sql';

// `reports.unfiled` indexes what `judgeDelivery` says of the site's authority:
//   0     it is filed
//   1     no authority has the report
//   2     only an authority that the site has since left has it
//   NULL  it is a draft, or from before the app kept track of filing

/** Whether the report, or a retest that prints it, has a send or filing whose `reached` fits. */
const hasReached = condition => `EXISTS (SELECT 1 FROM reports p
  WHERE p.deviceId = reports.deviceId AND reports.id IN (p.id, p.retestOfId) AND (
    EXISTS (SELECT 1 FROM filings WHERE id = p.id AND deleted = 0 AND (${condition})) OR
    EXISTS (SELECT 1 FROM emailSends WHERE reportId = p.id AND (${condition}))))`;

const UNFILED = `(SELECT CASE
    WHEN ${hasReached(
      `instr(reached, ' authority:' || coalesce(a.id, '')) OR instr(reached, ' authority: ')
      OR instr(reached, ' ' || a.emailKey || ' ')`,
    )} THEN 0
    WHEN ${hasReached("instr(reached, ' authority:')")} THEN 2 ELSE 1 END
  FROM (SELECT 1) LEFT JOIN devices d ON d.id = reports.deviceId
  LEFT JOIN sites s ON s.id = d.siteId LEFT JOIN authorities a ON a.id = s.authorityId)`;

const OF_DEVICE = 'deviceId IN (?)';
const OF_SAME_DEVICE =
  'deviceId IN (SELECT deviceId FROM reports WHERE id IN (?))';

/** By type, the reports that storing a record bears on, and the ids that find them. */
const SCOPES = {
  report: {
    where: OF_DEVICE,
    listIds: it => (tracksFiling(it) ? it.deviceId : []),
  },
  filing: {where: OF_SAME_DEVICE},
  emailSend: {where: OF_SAME_DEVICE, listIds: it => it.reportId ?? []},
  device: {where: OF_DEVICE, listIds: it => it.mergedInto ?? it.id},
  site: {
    where: 'deviceId IN (SELECT id FROM devices WHERE siteId IN (?))',
    listIds: it => it.mergedInto ?? it.id,
  },
  authority: {
    where: `deviceId IN (SELECT d.id FROM sites s CROSS JOIN devices d ON d.siteId = s.id
      WHERE s.authorityId IN (?))`,
  },
};

/** The statements that bring the column in line, once the versions are stored. A row that is right is not written. */
export function unfiledStatements(versions) {
  const bearing = versions.filter(({type}) => SCOPES[type]);
  const listIds = ({type, record}) =>
    SCOPES[type].listIds?.(record) ?? record.id;
  return Object.entries(groupBy(bearing, it => SCOPES[it.type].where)).flatMap(
    ([where, ofScope]) =>
      forAll(
        `UPDATE reports SET unfiled = ${UNFILED} WHERE ${where} AND +unfiled != ${UNFILED}`,
        uniq(ofScope.flatMap(listIds)),
      ),
  );
}
