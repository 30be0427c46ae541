import {FIELDS_BY_TYPE} from '../devices.js';
import {convertLimit} from './pressure.js';

const DEFAULTS_PSI = {
  RPZ: {cv1: 5, relief: 2, cv2: 1},
  DC: {cv1: 1, cv2: 1},
  PVB: {airInlet: 1, cv: 1},
  SVB: {airInlet: 1, cv: 1},
};

/** The same on every phone, so that two edits of one limit meet as one record. */
export const passRuleId = (deviceType, field) => `${deviceType}.${field}`;

/** The least passing value of each field, in `unit`. */
export function limitsFor({deviceType, unit, passRules = []}) {
  return Object.fromEntries(
    FIELDS_BY_TYPE[deviceType].map(field => {
      const rule = passRules.find(
        each => each.deviceType === deviceType && each.field === field,
      ) ?? {minValue: DEFAULTS_PSI[deviceType][field], unit: 'psi'};
      return [field, convertLimit(rule.minValue, rule.unit, unit)];
    }),
  );
}
