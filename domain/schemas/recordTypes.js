import {emailSendSchema} from './email.js';
import {
  authoritySchema,
  customerSchema,
  deviceSchema,
  gaugeSchema,
  passRuleSchema,
  siteSchema,
  testerSchema,
} from './records.js';
import {reportSchema} from './report.js';

/**
 * Every type of record, parents before children. `parents` maps a field to the
 * type of the record that it names and that has to exist.
 */
export const RECORD_TYPES = {
  tester: {schema: testerSchema, parents: {}},
  passRule: {schema: passRuleSchema, parents: {}},
  authority: {schema: authoritySchema, parents: {}},
  gauge: {schema: gaugeSchema, parents: {}},
  customer: {schema: customerSchema, parents: {}},
  site: {
    schema: siteSchema,
    parents: {customerId: 'customer', authorityId: 'authority'},
  },
  device: {schema: deviceSchema, parents: {siteId: 'site'}},
  report: {
    schema: reportSchema,
    parents: {deviceId: 'device', gaugeId: 'gauge'},
  },
  emailSend: {schema: emailSendSchema, parents: {reportId: 'report'}},
};

export const TYPE_NAMES = Object.keys(RECORD_TYPES);

export const isLocked = (type, record) =>
  type === 'report' && record.status === 'complete';

/** A schema's first objection in one line, such as "serial: Fill this in". */
export function explainIssue({issues: [{path, message}]}) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
