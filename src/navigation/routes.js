/** Each screen's name, and the path that it has in a browser. */
export const PATHS = {
  signIn: 'welcome',
  home: '',
  search: 'search',
  customers: 'customers',
  customerForm: 'customer-form',
  customer: 'customers/:customerId',
  siteForm: 'site-form',
  site: 'sites/:siteId',
  moveSite: 'sites/:siteId/move',
  moveDevice: 'devices/:deviceId/move',
  duplicates: 'duplicates',
  pickDuplicate: 'merge/:type/:keptId',
  merge: 'merge/:type/:keptId/:otherId',
  deviceForm: 'device-form',
  device: 'devices/:deviceId',
  pickDevice: 'new-test',
  quickEntry: 'new-test/customer',
  testForm: 'test-form/:reportId',
  reports: 'reports',
  report: 'reports/:reportId',
  toFile: 'to-file',
  toFileWith: 'to-file/:authorityId',
  portal: 'to-file/:authorityId/portal',
  drafts: 'drafts',
  due: 'due/:list',
  notices: 'due-notices',
  yearAhead: 'year-ahead',
  gauges: 'gauges',
  gaugeForm: 'gauge-form',
  importing: 'import',
  sync: 'sync-status',
  settings: 'settings',
  passLimits: 'settings/pass-limits',
  deleteAccount: 'settings/delete-account',
  authorities: 'settings/authorities',
};

export const ROUTES = Object.fromEntries(
  Object.keys(PATHS).map(name => [name, name]),
);

/** A device arrives with all of its reports, so a test can be recorded at once. */
export const OPEN_DURING_FIRST_SYNC = [
  ROUTES.signIn,
  ROUTES.home,
  ROUTES.pickDevice,
  ROUTES.quickEntry,
  ROUTES.testForm,
  ROUTES.report,
  ROUTES.sync,
  ROUTES.settings,
];
