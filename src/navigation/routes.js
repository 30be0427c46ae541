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
  deviceForm: 'device-form',
  device: 'devices/:deviceId',
  pickDevice: 'new-test',
  quickEntry: 'new-test/customer',
  testForm: 'test-form/:reportId',
  report: 'reports/:reportId',
  drafts: 'drafts',
  due: 'due/:list',
  yearAhead: 'year-ahead',
  gauges: 'gauges',
  gaugeForm: 'gauge-form',
  importing: 'import',
  sync: 'sync-status',
  settings: 'settings',
  passLimits: 'settings/pass-limits',
  authorities: 'settings/authorities',
};

export const ROUTES = Object.fromEntries(
  Object.keys(PATHS).map(name => [name, name]),
);
