import {VALVES_BY_TYPE} from '../devices.js';
import {convertLimit} from './pressure.js';

/** The same on every phone, so that two edits of one limit meet as one record. */
export const passRuleId = (deviceType, field) => `${deviceType}.${field}`;

/** The least passing value of each field, in `unit`. */
export function limitsFor({deviceType, unit, passRules = []}) {
  return Object.fromEntries(
    VALVES_BY_TYPE[deviceType].map(({field, role, defaultPsi}) => {
      const rule = passRules.find(
        each => each.deviceType === deviceType && each.field === role,
      ) ?? {minValue: defaultPsi, unit: 'psi'};
      return [field, convertLimit(rule.minValue, rule.unit, unit)];
    }),
  );
}
