import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import {authorityType} from './authority.js';
import {bookingType} from './booking.js';
import {contactType} from './contact.js';
import {customerType} from './customer.js';
import {deviceType} from './device.js';
import {distinctPairType} from './distinctPair.js';
import {emailSendType} from './email.js';
import {filingType} from './filing.js';
import {gaugeType} from './gauge.js';
import {passOptionType} from './passOption.js';
import {passRuleType} from './passRule.js';
import {reportType} from './report.js';
import {signatureType} from './signature.js';
import {siteType} from './site.js';
import {skipType} from './skip.js';
import {testerType} from './tester.js';
import {withdrawalType} from './withdrawal.js';

// No record names its owner: that is the account whose database holds it.

/**
 * Every type of record, parents before children. Each has a `schema`, and may have:
 * - `parents`: by field, the type of the record that it names and that has to exist.
 * - `references`: the same for other fields whose id, or list of ids, follows a merge.
 * - `goesWithParent`: it is deleted with its parent, where others prevent that, and
 *   comes back with it.
 * - `fixedId(record, accountId)`: the id that it has on every phone.
 * - `fieldGroups`: fields that only make sense together, and so change as one.
 * - `parts`: `fields` that hold several inputs, with how to `split` and `join` them.
 * - `outranks(stored, sent)`: whether the server's record stays, however late the other.
 * - `writtenWhole`: an edit replaces all of it.
 */
export const RECORD_TYPES = mapValues(
  {
    signature: signatureType,
    tester: testerType,
    passRule: passRuleType,
    passOption: passOptionType,
    authority: authorityType,
    gauge: gaugeType,
    customer: customerType,
    distinctPair: distinctPairType,
    site: siteType,
    device: deviceType,
    visit: skipType,
    report: reportType,
    withdrawal: withdrawalType,
    booking: bookingType,
    contact: contactType,
    filing: filingType,
    emailSend: emailSendType,
  },
  ({schema, ...type}) => ({
    parents: {},
    fieldGroups: [],
    schema: type.goesWithParent
      ? schema.safeExtend({deletedWithParent: z.boolean().optional()})
      : schema,
    ...type,
  }),
);

export const TYPE_NAMES = Object.keys(RECORD_TYPES);

/** The `{type, id}` of each record that this one names. */
export const listParents = ({type, record}) =>
  Object.entries(RECORD_TYPES[type].parents)
    .filter(([field]) => record[field])
    .map(([field, parentType]) => ({type: parentType, id: record[field]}));

/** The ids of the completed reports that a record is about, corrects or follows. */
export const listNamedReports = ({type, record}) =>
  (type === 'report'
    ? [record.replacesId, record.retestOfId]
    : [RECORD_TYPES[type].parents.reportId && record.reportId]
  ).filter(Boolean);

/** Each `{type, field}` by which a record can name one of `parentType`. */
export const listChildLinks = parentType =>
  TYPE_NAMES.flatMap(type =>
    Object.entries(RECORD_TYPES[type].parents)
      .filter(([, named]) => named === parentType)
      .map(([field]) => ({type, field})),
  );

export const isLocked = (type, record) =>
  type === 'report' && record.status === 'complete';

/** A schema's first objection in one line, such as "serial: Fill this in". */
export function explainIssue({issues: [{path, message}]}) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
