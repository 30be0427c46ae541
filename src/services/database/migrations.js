import strings from 'localization/strings';

// A released migration never changes: add the next one instead. The SQL has to
// run on SQLite 3.9, the oldest that a supported phone may have.

/** A record is the JSON in `body`. Other columns are copies, for queries. */
const recordTable = (name, ...columns) =>
  `CREATE TABLE ${name} (${[
    'id TEXT PRIMARY KEY NOT NULL',
    'updatedAt INTEGER NOT NULL',
    'changeId TEXT NOT NULL',
    'deleted INTEGER NOT NULL',
    ...columns.map(column =>
      column.includes(' ') ? column : `${column} TEXT`,
    ),
    'body TEXT NOT NULL',
  ].join(', ')})`;

/** Makes a table of reminders again, with the kind of each and a new key. */
const addReminderKind = (table, dayColumn, key) => [
  `ALTER TABLE ${table} RENAME TO old`,
  `CREATE TABLE ${table} (
    kind TEXT NOT NULL, targetId TEXT NOT NULL, dueOn TEXT NOT NULL,
    ${dayColumn} TEXT NOT NULL, PRIMARY KEY (${key})) WITHOUT ROWID`,
  `INSERT INTO ${table} SELECT
    CASE WHEN targetId IN (SELECT id FROM gauges) THEN 'gauge' ELSE 'test' END,
    targetId, dueOn, ${dayColumn} FROM old`,
  'DROP TABLE old',
];

const MIGRATIONS = [
  [
    'CREATE TABLE meta (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
    `CREATE TABLE unsent (
      id TEXT NOT NULL, type TEXT NOT NULL, changeId TEXT NOT NULL,
      position INTEGER NOT NULL, problem TEXT, PRIMARY KEY (id, type)) WITHOUT ROWID`,
    'CREATE INDEX unsent_order ON unsent (position, id)',
    'CREATE TABLE dismissedSends (changeId TEXT PRIMARY KEY NOT NULL)',
    'CREATE TABLE conflicts (reportId TEXT PRIMARY KEY NOT NULL, message TEXT NOT NULL)',
    recordTable('testers'),
    recordTable('passRules'),
    recordTable('authorities', 'sortKey'),
    recordTable('gauges', 'sortKey', 'active INTEGER', 'calDue'),
    recordTable('customers', 'sortKey', 'nameKey', 'searchText'),
    'CREATE INDEX customers_name ON customers (nameKey, deleted)',
    'CREATE INDEX customers_listed ON customers (deleted, sortKey, id, searchText)',
    recordTable(
      'sites',
      'customerId',
      'authorityId',
      'sortKey',
      'cityKey',
      'searchText',
    ),
    'CREATE INDEX sites_customer ON sites (customerId, deleted, id, searchText)',
    recordTable(
      'devices',
      'siteId',
      'listed INTEGER',
      'dueKey',
      'lastResult',
      'serialKey',
      'make',
      'model',
      'searchText',
    ),
    'CREATE INDEX devices_due ON devices (listed, dueKey, id, siteId, searchText)',
    'CREATE INDEX devices_site ON devices (siteId, listed, dueKey)',
    'CREATE INDEX devices_result ON devices (lastResult, listed)',
    'CREATE INDEX devices_serial ON devices (serialKey)',
    'CREATE INDEX devices_make ON devices (deleted, make, model)',
    recordTable(
      'reports',
      'deviceId',
      'gaugeId',
      'status',
      'testDate',
      'completedAt',
      'result',
      'replacesId',
      'retestOfId',
    ),
    'CREATE INDEX reports_device ON reports (deviceId)',
    'CREATE INDEX reports_status ON reports (status, deleted, completedAt)',
    recordTable('emailSends', 'reportId', 'status'),
    'CREATE INDEX emailSends_report ON emailSends (reportId)',
    'CREATE INDEX emailSends_status ON emailSends (status)',
    'CREATE TABLE notices (day TEXT PRIMARY KEY NOT NULL, at INTEGER NOT NULL, content TEXT NOT NULL)',
    `CREATE TABLE noticeTargets (
      day TEXT NOT NULL, targetId TEXT NOT NULL, dueOn TEXT NOT NULL,
      PRIMARY KEY (day, targetId)) WITHOUT ROWID`,
    `CREATE TABLE reminded (
      targetId TEXT PRIMARY KEY NOT NULL, dueOn TEXT NOT NULL, remindedOn TEXT NOT NULL) WITHOUT ROWID`,
  ],
  // From here on, record tables follow their declarations; see storage/layout.js.
  [
    `UPDATE meta SET name = 'syncState', value =
      '{"types":["tester","passRule","authority","gauge","customer","site","device","report","emailSend"],'
      || substr(value, 2) WHERE name = 'link'`,
    // A device can now have a retest deadline beside its due date.
    ...addReminderKind('noticeTargets', 'day', 'day, kind, targetId'),
    ...addReminderKind('reminded', 'remindedOn', 'targetId, kind, dueOn'),
  ],
  [
    // The server does not know the place of a snapshot that 0.2.0 left unfinished.
    `UPDATE meta SET value = replace(value, '"place":', '"oldPlace":') WHERE name = 'syncState'`,
    `CREATE TABLE bookedDevices (
      bookingId TEXT NOT NULL, deviceId TEXT NOT NULL, PRIMARY KEY (bookingId, deviceId)) WITHOUT ROWID`,
    'CREATE INDEX bookedDevices_device ON bookedDevices (deviceId)',
    // Set once the server has been asked for an email, which can then not be cancelled.
    'ALTER TABLE unsent ADD COLUMN requested INTEGER',
  ],
];

/** A report takes just over half of a default page, and so would have one to itself. */
const MIN_PAGE_BYTES = 16384;

async function enlargePages(driver) {
  const [{page_size: size}] = await driver.select('PRAGMA page_size');
  if (size < MIN_PAGE_BYTES) {
    await driver.select(`PRAGMA page_size = ${MIN_PAGE_BYTES}`);
    // Android has put a table of its own in the new file already.
    await driver.select('VACUUM');
  }
}

/** Brings the schema up to date, all at once or not at all. */
export async function migrate(driver) {
  const [{user_version: version}] = await driver.select('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(strings.startup.newerData);
  }
  if (version === 0) {
    await enlargePages(driver);
  }
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await driver.batch(steps.map(sql => [sql, []]));
  }
}
