import {forAll} from 'services/database/sql';

// `devices.listed` is 1 for a device that lists and reminders count: one that is in
// service, at a site and of a customer that are not former ones.

const AT_FORMER_PLACE = `EXISTS (SELECT 1 FROM sites s LEFT JOIN customers c ON c.id = s.customerId
  WHERE s.id = devices.siteId AND (s.former OR c.former))`;

const DEVICES_OF = {
  customer: 'siteId IN (SELECT id FROM sites WHERE customerId IN (?))',
  site: 'siteId IN (?)',
  device: 'id IN (?)',
};

/** The statements that bring the column in line, once the versions are stored. A row that is right is not written. */
export const listedStatements = versions =>
  Object.entries(DEVICES_OF).flatMap(([type, devices]) =>
    forAll(
      `UPDATE devices SET listed = NOT listed
      WHERE ${devices} AND inService AND +listed = ${AT_FORMER_PLACE}`,
      versions.filter(it => it.type === type).map(it => it.record.id),
    ),
  );
