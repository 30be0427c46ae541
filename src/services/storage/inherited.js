import {forAll} from 'services/database/sql';

// A device's columns that depend on its site and customer. `listed` is 1 for one that
// lists and reminders count: it is in service, and neither of them is a former one.
// `fullText` and `fullPhrases` join the text of all three, so that a search reads one index.

const PARENTS =
  'FROM sites s LEFT JOIN customers c ON c.id = s.customerId WHERE s.id = devices.siteId';

const withParents = column => `${column} || coalesce(
  (SELECT ' ' || s.${column} || ' ' || coalesce(c.${column}, '') ${PARENTS}), '')`;

const DEVICES_OF = {
  customer: 'siteId IN (SELECT id FROM sites WHERE customerId IN (?))',
  site: 'siteId IN (?)',
  device: 'id IN (?)',
};

/** The statements that bring the columns in line, once the versions are stored. */
export const inheritedStatements = versions =>
  Object.entries(DEVICES_OF).flatMap(([type, devices]) =>
    forAll(
      `UPDATE devices SET fullText = ${withParents('searchText')}, fullPhrases = ${withParents('phrases')},
        ownerId = (SELECT customerId FROM sites WHERE id = devices.siteId),
        listed = inService AND NOT EXISTS (SELECT 1 ${PARENTS} AND (s.former OR c.former))
      WHERE ${devices}`,
      versions.filter(it => it.type === type).map(it => it.record.id),
    ),
  );
