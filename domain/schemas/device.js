import isObject from 'lodash/isObject.js';
import * as z from 'zod';
import {
  DEVICE_TYPES,
  hasBypass,
  HAZARDS,
  isInspected,
  isNamedByTester,
  SIZES_MM,
} from '../devices.js';
import {refusals} from '../wording/index.js';
import {
  choice,
  day,
  id,
  joinedNotes,
  line,
  mergeFields,
  note,
  optional,
  wholeNumber,
} from './fields.js';
import {knownTestIds} from './knownTests.js';

const deviceFields = z.object({
  id,
  siteId: id,
  type: choice(DEVICE_TYPES),
  typeName: line,
  make: line,
  model: line,
  serial: line,
  sizeMm: optional(choice(SIZES_MM)),
  locationDesc: line,
  hazard: optional(choice(HAZARDS)),
  installDate: optional(day),
  meterNo: line,
  bypass: optional(
    z.object({
      make: line,
      model: line,
      serial: line,
      sizeMm: optional(choice(SIZES_MM)),
    }),
  ),
  protects: line,
  authorityRef: line,
  /** If blank, its reports print the site's. */
  accountNo: line,
  notes: joinedNotes,
  intervalMonths: wholeNumber(1, 120).default(12),
  /** How the spreadsheet that it came from named it, whatever is edited later. */
  importKey: line,
  importedTest: optional(
    z.object({
      testDate: optional(day),
      result: optional(choice(['pass', 'fail'])),
      /** Of a failure with no date. Its days for a repair count from this one. */
      importedOn: day.optional(),
      /** Of a failure whose file gave a deadline that does not follow from its date. */
      retestBy: day.optional(),
    }),
  ),
  enteredDue: optional(
    z.object({
      dueOn: day,
      enteredOn: day,
      /** Only 0.2.0 wrote this. */
      enteredAt: z.iso.datetime().optional(),
      knownTestIds,
      /** Of a replacement: the fixed date that its first test is for. */
      inheritedDueOn: day.nullish(),
    }),
  ),
  replacesId: optional(id),
  archived: z.boolean().default(false),
  ...mergeFields,
});

/** Asks for `field` where the type needs it, also while other fields are refused. */
const requiredFor = (needsIt, field) =>
  z.refine(device => !needsIt(device.type) || device[field], {
    path: [field],
    error: refusals.required,
    when: ({value}) => Boolean(value) && !isObject(value.type),
  });

/** What is only inspected, such as an air gap, may have no nameplate. */
const serialCheck = requiredFor(type => !isInspected(type), 'serial');

export const deviceSchema = deviceFields.check(serialCheck);

/** A form also refuses a future install date, and keeps only what the type has. */
export const makeDeviceFormSchema = today =>
  deviceFields
    .extend({
      notes: note,
      installDate: optional(
        day.refine(installed => installed <= today, refusals.future),
      ),
    })
    .check(requiredFor(isNamedByTester, 'typeName'), serialCheck)
    .transform(device => {
      const kept =
        hasBypass(device.type) &&
        Object.values(device.bypass ?? {}).some(Boolean);
      return {
        ...device,
        typeName: isNamedByTester(device.type) ? device.typeName : '',
        bypass: kept ? device.bypass : null,
      };
    });

export const NO_BYPASS = {make: '', model: '', serial: '', sizeMm: null};

export const deviceType = {
  schema: deviceSchema,
  parents: {siteId: 'site'},
  references: {replacesId: 'device'},
  parts: {
    fields: ['bypass'],
    split: ({bypass}) => bypass ?? NO_BYPASS,
    join: bypass => ({
      bypass: Object.values(bypass).some(Boolean) ? bypass : null,
    }),
  },
};
